import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { getTakeRoute } from '../../components/routes';
import { NO_SCORE, ScoreRing } from '../../components/score-ring';
import { Thumbnail } from '../../components/thumbnail';
import { Badge } from '../../components/ui/badge';
import { Text } from '../../components/ui/text';
import { Touchable } from '../../components/ui/touchable';
import { formatTimeOfDay } from '../../i18n/format';
import { useTranslation } from '../../i18n/use-translation';
import { formatDuration } from '../../lib/format-time';
import type { TakeSummary } from '../../storage/models';

export const TakeRow = memo(function TakeRow({ take }: { take: TakeSummary }): ReactNode {
  const { t, language } = useTranslation();
  const { totalScore } = take;
  const scoreText =
    totalScore === null ? t('takes.unscored') : t('takes.score', { score: totalScore });

  return (
    <Touchable
      testID="take-row"
      onPress={() => router.navigate(getTakeRoute(take.id))}
      className="mb-3 flex-row items-center gap-3 rounded-card bg-surface-1 p-2.5 pr-4"
    >
      <Thumbnail path={take.thumbPath} className="h-[88px] w-[68px]">
        {take.durationMs > 0 && (
          <View className="absolute bottom-1 right-1 rounded-full bg-panel px-1.5 py-0.5">
            <Text variant="micro" color="on-panel" maxFontSizeMultiplier={1.3}>
              {formatDuration(take.durationMs)}
            </Text>
          </View>
        )}
      </Thumbnail>
      <View className="flex-1 gap-0.5">
        <Text variant="headline" numberOfLines={2}>
          {take.scriptTitle ?? t('common.noScript')}
        </Text>
        <Text variant="caption" color="on-surface-variant">
          {`${formatTimeOfDay(language, take.createdAt)} · ${scoreText}`}
        </Text>
        {(take.isBest || take.savedToGallery) && (
          <View className="flex-row flex-wrap gap-1.5 pt-1">
            {take.isBest && <Badge tone="accent" icon="star" label={t('takes.best')} />}
            {take.savedToGallery && <Badge icon="checkCircle" label={t('review.saved')} />}
          </View>
        )}
      </View>
      <ScoreRing score={totalScore} size={48} strokeWidth={4} trackColor="surface-3" durationMs={0}>
        <Text variant="headline" allowFontScaling={false}>
          {take.grade ?? NO_SCORE}
        </Text>
      </ScoreRing>
    </Touchable>
  );
});
