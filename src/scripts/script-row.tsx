import { router } from 'expo-router';
import { memo, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { getCameraRoute, getScriptRoute } from '../components/routes';
import { Badge } from '../components/ui/badge';
import { showDialog } from '../components/ui/dialog-store';
import { SwipeRow } from '../components/ui/swipe-row';
import { Text } from '../components/ui/text';
import { formatEditDate } from '../i18n/format';
import { useTranslation } from '../i18n/use-translation';
import { formatDuration } from '../lib/format-time';
import { estimateDurationMs } from '../prompter/pace';
import { parseScript } from '../prompter/parse-script';
import { useAppServices } from '../services/app-services';
import type { ScriptSummary } from '../storage/models';
import { getScoreTone } from '../theme/tones';
import { confirmScriptDeletion } from './confirm-script-deletion';
import { findOpeningLine, truncateText } from './text-limits';

/** More than a row can show. It spares the text layout a line of 20,000 characters. */
const MAX_PREVIEW_LENGTH = 120;

type ScriptRowProps = { script: ScriptSummary; now: number };

export const ScriptRow = memo(function ScriptRow({ script, now }: ScriptRowProps): ReactNode {
  const { t, language } = useTranslation();
  const { repository } = useAppServices();
  const { lines, wordCount } = useMemo(() => parseScript(script.body), [script.body]);
  const openingLine = findOpeningLine(lines.map(({ text }) => text)) ?? t('scripts.noText');
  const details = [
    t('scripts.lineCount', { count: lines.length }),
    formatDuration(estimateDurationMs(wordCount, script.wpm)),
    formatEditDate(language, script.updatedAt, now),
  ];

  function confirmDeletion(): void {
    confirmScriptDeletion(t, script.title, () => repository.deleteScript(script.id));
  }

  function showMenu(): void {
    const openCamera = (): void => router.navigate(getCameraRoute(script.id));
    showDialog({
      title: script.title,
      items: [
        { icon: 'videoCamera', label: t('common.record'), onPress: openCamera },
        { icon: 'trash', label: t('common.delete'), isDestructive: true, onPress: confirmDeletion },
      ],
    });
  }

  return (
    <View className="pb-3">
      <SwipeRow
        testID="script-row"
        onPress={() => router.navigate(getScriptRoute(script.id))}
        onLongPress={showMenu}
        onDelete={confirmDeletion}
      >
        <View className="flex-row items-center gap-3">
          <Text variant="headline" numberOfLines={1} className="flex-1">
            {script.title}
          </Text>
          {script.bestScore !== null && (
            <Badge
              tone={getScoreTone(script.bestScore)}
              label={t('scripts.bestScore', { score: script.bestScore })}
            />
          )}
        </View>
        <Text color="on-surface-variant" numberOfLines={1}>
          {truncateText(openingLine, MAX_PREVIEW_LENGTH)}
        </Text>
        <Text variant="caption" color="on-surface-variant">
          {details.join(' · ')}
        </Text>
      </SwipeRow>
    </View>
  );
});
