import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { CATEGORIES } from '../../analysis/weights';
import { Thumbnail } from '../../components/thumbnail';
import { Button } from '../../components/ui/button';
import { Icon } from '../../components/ui/icon';
import { Notice } from '../../components/ui/notice';
import { Text } from '../../components/ui/text';
import { Touchable } from '../../components/ui/touchable';
import { useLayoutSize } from '../../components/ui/use-layout-size';
import { useTranslation } from '../../i18n/use-translation';
import { formatTimestamp } from '../../lib/format-time';
import type { Highlight, Take } from '../../storage/models';
import { containsPosition, type Playback, type PlaybackState } from './playback';

/** In a narrower row, a chip stacks its text under its thumbnail. */
const MIN_SIDE_BY_SIDE_WIDTH = 340;

type MomentChipProps = {
  highlight: Highlight;
  isCurrent: boolean;
  isStacked: boolean;
  isDisabled: boolean;
  onPress: () => void;
};

function MomentChip(props: MomentChipProps): ReactNode {
  const { t } = useTranslation();
  const { highlight, isCurrent, isStacked } = props;
  const { rank, score } = highlight;
  const time = formatTimestamp(highlight.startMs);
  const color = isCurrent ? 'on-accent-container' : 'on-surface';
  return (
    <Touchable
      aria-label={t('review.moment', { rank, time, score })}
      aria-selected={isCurrent}
      disabled={props.isDisabled}
      onPress={props.onPress}
      className={`max-w-[50%] flex-1 items-center rounded-tile border-2 p-1 ${isStacked ? 'gap-1' : 'flex-row gap-2'} ${isCurrent ? 'border-accent bg-accent-container' : 'border-surface-1 bg-surface-1'}`}
    >
      <Thumbnail
        path={highlight.thumbPath}
        className={isStacked ? 'h-12 w-full' : 'h-[52px] w-10'}
      />
      <View className={isStacked ? 'items-center' : 'shrink'}>
        <View className="flex-row items-center gap-0.5">
          <Icon
            name={isCurrent ? 'waveform' : 'play'}
            size={11}
            color="accent"
            isFilled={!isCurrent}
          />
          <Text variant="label" color={color} maxFontSizeMultiplier={1.1}>
            {time}
          </Text>
        </View>
        <Text variant="caption" color={color} maxFontSizeMultiplier={1.1}>
          {`#${rank} · ${score}`}
        </Text>
      </View>
    </Touchable>
  );
}

function NoMoments({ take }: { take: Take }): ReactNode {
  const { t } = useTranslation();
  const weakest = CATEGORIES.reduce((lowest, category) =>
    (take[category] ?? Infinity) < (take[lowest] ?? Infinity) ? category : lowest,
  );
  return <Notice message={t('review.noMoments', { category: t(`categories.${weakest}`) })} />;
}

/** A video at rest on its first frame has not been sent to a moment, even one that starts there. */
function findCurrent(highlights: Highlight[], state: PlaybackState): Highlight | undefined {
  if (!state.isPlaying && state.positionMs === 0) return undefined;
  const matches = highlights.filter((highlight) => containsPosition(highlight, state.positionMs));
  return matches.sort((a, b) => b.startMs - a.startMs)[0];
}

type BestMomentsProps = { take: Take; highlights: Highlight[]; playback: Playback };

export function BestMoments({ take, highlights, playback }: BestMomentsProps): ReactNode {
  const { t } = useTranslation();
  const [{ width }, handleLayout] = useLayoutSize();
  const current = useStore(playback.store, (state) => findCurrent(highlights, state));
  const isPlayingAll = useStore(playback.store, ({ queue }) => queue.length > 0);
  const canPlay = useStore(playback.store, ({ status }) => status !== 'error');
  const line = current?.scriptLine;
  // Space for a line of two rows is reserved, so that the scores do not move as moments play.
  const hasScriptLines = highlights.some(({ scriptLine }) => scriptLine !== null);

  return (
    <View onLayout={handleLayout}>
      <View className="min-h-11 flex-row items-center justify-between">
        <Text variant="header" role="heading" className="shrink">
          {t('review.moments')}
        </Text>
        {canPlay && highlights.length > 1 && (
          <Button
            label={t(isPlayingAll ? 'review.stopAll' : 'review.playAll')}
            variant="link"
            onPress={() => playback.playRanges(isPlayingAll ? [] : highlights)}
          />
        )}
      </View>
      {highlights.length === 0 && <NoMoments take={take} />}
      <View className="flex-row gap-2">
        {highlights.map((highlight) => (
          <MomentChip
            key={highlight.rank}
            highlight={highlight}
            isCurrent={highlight === current}
            isStacked={width < MIN_SIDE_BY_SIDE_WIDTH}
            isDisabled={!canPlay}
            onPress={() => playback.playFrom(highlight.startMs)}
          />
        ))}
      </View>
      {canPlay && highlights.length > 0 && (
        <View className={`justify-center px-1 pt-2 ${hasScriptLines ? 'min-h-11' : ''}`}>
          <Text
            variant={line ? 'tag' : 'caption'}
            color={line ? 'on-surface' : 'on-surface-variant'}
            numberOfLines={2}
            className="text-center"
          >
            {line ? t('common.quotation', { text: line }) : t('review.momentHint')}
          </Text>
        </View>
      )}
    </View>
  );
}
