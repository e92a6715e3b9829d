import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '../../components/ui/badge';
import { useTranslation } from '../../i18n/use-translation';
import { formatDuration } from '../../lib/format-time';
import type { ParsedScript } from '../../prompter/parse-script';

type ScriptStatisticsProps = { parsed: ParsedScript; durationMs: number };

export function ScriptStatistics({ parsed, durationMs }: ScriptStatisticsProps): ReactNode {
  const { t } = useTranslation();
  const duration = formatDuration(durationMs);
  const lengthLabel = parsed.cjk
    ? t('editor.characterCount', { count: parsed.cjk.characterCount })
    : t('editor.wordCount', { count: Math.round(parsed.wordCount) });
  return (
    <View className="flex-row flex-wrap gap-1">
      <Badge
        icon="listNumbers"
        isIconFilled={false}
        label={t('scripts.lineCount', { count: parsed.lines.length })}
      />
      <Badge icon="textAa" isIconFilled={false} label={lengthLabel} />
      <Badge
        icon="timer"
        isIconFilled={false}
        tone="accent"
        label={duration}
        accessibilityLabel={t('editor.duration', { duration })}
      />
    </View>
  );
}
