import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Notice } from '../../components/ui/notice';
import { Text } from '../../components/ui/text';
import { useTranslation } from '../../i18n/use-translation';
import type { Take } from '../../storage/models';
import { useTheme } from '../../theme/theme-scope';

/** Says why a take stopped, unless the user stopped it, and why it has no scores. */
export function TakeStatus({ take: { state, stopReason } }: { take: Take }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasStoppedEarly = stopReason !== null && stopReason !== 'user';
  if (state === 'ready' && !hasStoppedEarly) return null;

  return (
    <View className="gap-2 pt-2">
      {hasStoppedEarly && <Notice tone="warning" message={t(`review.stopped.${stopReason}`)} />}
      {state === 'failed' && (
        <Notice title={t('review.failedTitle')} message={t('review.failedMessage')} />
      )}
      {(state === 'recording' || state === 'analyzing') && (
        <View className="min-h-11 flex-row items-center gap-3 px-1">
          <ActivityIndicator color={colors.accent} />
          <Text variant="headline">{t('review.analyzing')}</Text>
        </View>
      )}
    </View>
  );
}
