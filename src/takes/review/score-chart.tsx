import { useEffect, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import type { ScorePoint } from '../../analysis/downsample';
import type { CoachingEvent } from '../../analysis/types';
import { Text } from '../../components/ui/text';
import { useLayoutSize } from '../../components/ui/use-layout-size';
import { useTranslation } from '../../i18n/use-translation';
import { formatTimestamp } from '../../lib/format-time';
import type { Highlight } from '../../storage/models';
import { createChartScale, PLOT, type ChartScale } from './chart-geometry';
import { ChartPlot } from './chart-plot';
import type { Playback, PlaybackState } from './playback';

/** A drag must be this horizontal before it seeks, so that the page still scrolls. */
const DRAG_THRESHOLD = 8;

function Playhead({ playback, scale }: { playback: Playback; scale: ChartScale }): ReactNode {
  const x = useSharedValue(PLOT.left);
  useEffect(() => {
    const movePlayhead = ({ positionMs }: PlaybackState): void => x.set(scale.getX(positionMs));
    movePlayhead(playback.store.getState());
    return playback.store.subscribe(movePlayhead);
  }, [playback, scale, x]);
  const style = useAnimatedStyle(() => ({ transform: [{ translateX: x.get() }] }));

  return (
    <Animated.View style={[{ position: 'absolute', top: -5, left: -4 }, style]}>
      <View className="items-center">
        <View className="h-2 w-2 rounded-full bg-on-surface" />
        <View className="w-0.5 bg-on-surface" style={{ height: PLOT.bottom - 3 }} />
      </View>
    </Animated.View>
  );
}

type ScoreChartProps = {
  /** At least one point. */
  points: ScorePoint[];
  highlights: Highlight[];
  events: CoachingEvent[];
  durationMs: number;
  playback: Playback;
};

export function ScoreChart({ playback, ...plotProps }: ScoreChartProps): ReactNode {
  const { t } = useTranslation();
  const { points, durationMs } = plotProps;
  const [{ width }, handleLayout] = useLayoutSize();
  const lowest = points.reduce((best, point) => (point.live < best.live ? point : best));
  const highest = points.reduce((best, point) => (point.live > best.live ? point : best));
  const scale = useMemo(
    () => createChartScale(width, durationMs, lowest.live),
    [width, durationMs, lowest.live],
  );

  const gesture = useMemo(() => {
    const seekToTouch = ({ x }: { x: number }): void => playback.seekTo(scale.getTimeMs(x));
    const pan = Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-2 * DRAG_THRESHOLD, 2 * DRAG_THRESHOLD])
      .onUpdate(seekToTouch);
    const tap = Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(seekToTouch);
    return Gesture.Race(pan.withTestId('chart-drag'), tap.withTestId('chart-tap'));
  }, [playback, scale]);

  const summary = t('review.chartSummary', {
    high: highest.live,
    highTime: formatTimestamp(highest.tMs),
    low: lowest.live,
    lowTime: formatTimestamp(lowest.tMs),
  });

  return (
    <View className="gap-3 rounded-card bg-surface-1 p-4 pb-3">
      <Text variant="header" role="heading">
        {t('review.chart')}
      </Text>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={summary}
          collapsable={false}
          onLayout={handleLayout}
        >
          <ChartPlot {...plotProps} scale={scale} />
          <Playhead playback={playback} scale={scale} />
        </View>
      </GestureDetector>
    </View>
  );
}
