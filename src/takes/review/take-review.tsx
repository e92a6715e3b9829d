import { useCallback, useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { Button } from '../../components/ui/button';
import { Text } from '../../components/ui/text';
import { useLayoutSize } from '../../components/ui/use-layout-size';
import { useQuery } from '../../components/use-query';
import { useTranslation } from '../../i18n/use-translation';
import { clamp } from '../../lib/math';
import type { Highlight, TakeSummary } from '../../storage/models';
import type { Repository } from '../../storage/repository';
import { BestMoments } from './best-moments';
import { CoachingNote } from './coaching-note';
import { NextTakeCard } from './next-take-card';
import { ReviewActions } from './review-actions';
import { ScoreCard } from './score-card';
import { ScoreChart } from './score-chart';
import { computeTakeInsights } from './take-insights';
import { TakePlayer } from './take-player';
import { TakeStatus } from './take-status';
import { usePlayback } from './use-playback';

/** The player gets the height that the moments, the scores, the fix and the action bar leave. */
const FIRST_SCREEN_CONTENT_HEIGHT = 516;
const PLAYER_HEIGHT = { minimum: 180, maximum: 340 };
const MIN_WIDTH_FOR_ICONS = 380;

type TakeReviewProps = { take: TakeSummary; highlights: Highlight[] };

export function TakeReview({ take, highlights }: TakeReviewProps): ReactNode {
  const { t } = useTranslation();
  const [size, handleLayout] = useLayoutSize();
  const playback = usePlayback(take);
  const [hasFile] = useState(playback.store.getState().status !== 'error');
  const { id, durationMs } = take;
  const isReady = take.state === 'ready';
  const hasAudio = take.audio !== null;

  const {
    data: details,
    hasFailed,
    reload,
  } = useQuery(
    useCallback(
      async (repository: Repository) => {
        if (!isReady) return null;
        const insights = computeTakeInsights(await repository.listSamples(id), hasAudio);
        return { ...insights, events: await repository.listCoachingEvents(id) };
      },
      [id, isReady, hasAudio],
    ),
    { isLive: false },
  );

  const listHeader = (
    <View className="gap-3">
      <View>
        <TakeStatus take={take} />
        {isReady && <BestMoments take={take} highlights={highlights} playback={playback} />}
      </View>
      <ScoreCard take={take} deductions={details?.deductions} />
      {hasFailed && <Button label={t('common.retry')} variant="tonal" onPress={reload} />}
      {details && details.points.length > 0 && (
        <>
          <NextTakeCard fix={details.fix} />
          <ScoreChart
            points={details.points}
            events={details.events}
            highlights={highlights}
            durationMs={durationMs}
            playback={playback}
          />
          <View className="gap-1 rounded-t-card bg-surface-1 px-4 pb-1 pt-4">
            <Text variant="header" role="heading">
              {t('review.notes')}
            </Text>
            {details.events.length === 0 && (
              <Text color="on-surface-variant">{t('review.noNotes')}</Text>
            )}
          </View>
        </>
      )}
    </View>
  );
  const { minimum, maximum } = PLAYER_HEIGHT;

  return (
    <View className="flex-1" onLayout={handleLayout}>
      <TakePlayer
        playback={playback}
        durationMs={durationMs}
        thumbPath={take.thumbPath}
        height={clamp(size.height - FIRST_SCREEN_CONTENT_HEIGHT, minimum, maximum)}
      />
      <FlatList
        data={details?.events}
        keyExtractor={({ tMs, role }) => `${tMs}:${role}`}
        renderItem={({ item }) => <CoachingNote event={item} playback={playback} />}
        ListHeaderComponent={listHeader}
        ListFooterComponent={
          details?.points.length ? <View className="h-3 rounded-b-card bg-surface-1" /> : null
        }
        windowSize={7}
        contentContainerStyle={{ paddingHorizontal: 16, paddingTop: 4, paddingBottom: 16 }}
      />
      <ReviewActions take={take} hasFile={hasFile} hasIcons={size.width >= MIN_WIDTH_FOR_ICONS} />
    </View>
  );
}
