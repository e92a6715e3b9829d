import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getCameraRoute, getTakeRoute } from '../components/routes';
import { ScoreChange } from '../components/score-change';
import { Thumbnail } from '../components/thumbnail';
import { Badge } from '../components/ui/badge';
import { Button } from '../components/ui/button';
import { Text } from '../components/ui/text';
import { useTranslation } from '../i18n/use-translation';
import type { TakeSummary } from '../storage/models';
import { getScoreTone } from '../theme/tones';

export function LatestTakeCard({ take }: { take: TakeSummary }): ReactNode {
  const { t } = useTranslation();
  const { totalScore, grade } = take;
  return (
    <View className="gap-3.5 rounded-hero bg-accent-container p-4">
      <View className="flex-row items-center gap-3.5">
        <Thumbnail path={take.thumbPath} className="h-24 w-[72px]" />
        <View className="flex-1 gap-1">
          <Text variant="overline" color="on-accent-container">
            {t('scripts.latestTake')}
          </Text>
          <Text variant="header" color="on-accent-container" numberOfLines={2}>
            {take.scriptTitle ?? t('common.noScript')}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            {totalScore === null || grade === null ? (
              <Badge label={t('takes.unscored')} />
            ) : (
              <Badge
                tone={getScoreTone(totalScore)}
                label={`${totalScore} ${grade}`}
                accessibilityLabel={t('score.label', { score: totalScore, grade })}
              />
            )}
            <ScoreChange take={take} color="on-accent-container" />
          </View>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('scripts.recordAgain')}
          icon="videoCamera"
          className="grow-[3]"
          onPress={() => router.navigate(getCameraRoute(take.scriptId))}
        />
        <Button
          label={t('scripts.review')}
          variant="raised"
          className="grow"
          onPress={() => router.navigate(getTakeRoute(take.id))}
        />
      </View>
    </View>
  );
}
