import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { isClipping, scoreLevel, TARGET_PEAK_DBFS } from '../../analysis/audio-score';
import { Text } from '../../components/ui/text';
import { useTranslation } from '../../i18n/use-translation';
import { clamp } from '../../lib/math';
import { useTheme } from '../../theme/theme-scope';
import { getScoreTone } from '../../theme/tones';
import { useController, useRecordingState } from '../controller-context';

const FLOOR_DBFS = -60;
const SCALE_MARKS = [0, TARGET_PEAK_DBFS.minimum, -30, FLOOR_DBFS];
const RISE_MS = 60;
const FALL_MS = 450;
const CLIP_HOLD_MS = 1500;

/** Returns how far up the scale a level is, from 0 to 1. */
function getScaleRatio(dbfs: number): number {
  return clamp(1 - dbfs / FLOOR_DBFS, 0, 1);
}

function formatDecibels(dbfs: number): string {
  return String(Math.round(clamp(dbfs, FLOOR_DBFS, 0))).replace('-', '−');
}

function ClipMarker(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { store } = useController();
  const [isLit, setIsLit] = useState(false);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = store.subscribe(({ peakDbfs }) => {
      if (!isClipping(peakDbfs)) return;
      setIsLit(true);
      clearTimeout(timer);
      timer = setTimeout(() => setIsLit(false), CLIP_HOLD_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [store]);

  return (
    <View accessible={isLit} aria-label={isLit ? t('camera.clipMarker') : undefined}>
      <Svg width={16} height={16}>
        <Circle
          cx={8}
          cy={8}
          r={isLit ? 7 : 4.5}
          stroke={colors[isLit ? 'record' : 'danger']}
          strokeWidth={1.5}
          fill={isLit ? colors.record : 'none'}
        />
      </Svg>
    </View>
  );
}

/** Follows the store through shared values, so that motion causes no React render. */
function LevelBar({ height }: { height: number }): ReactNode {
  const { colors } = useTheme();
  const { store } = useController();
  const ratio = useSharedValue(0);
  const color = useSharedValue(colors.success);

  useEffect(() => {
    let lastRatio = 0;
    return store.subscribe(({ peakDbfs, sample }, previous) => {
      if (peakDbfs !== previous.peakDbfs) {
        const nextRatio = getScaleRatio(peakDbfs ?? FLOOR_DBFS);
        const duration = nextRatio > lastRatio ? RISE_MS : FALL_MS;
        lastRatio = nextRatio;
        ratio.set(withTiming(nextRatio, { duration, easing: Easing.linear }));
        if (isClipping(peakDbfs)) color.set(colors.record);
      }
      if (sample !== null && sample !== previous.sample) {
        const tone = getScoreTone(sample.audio ?? scoreLevel(sample.dbfs ?? FLOOR_DBFS));
        color.set(colors[sample.voiced ? tone : 'on-panel-variant']);
      }
    });
  }, [store, ratio, color, colors]);

  const style = useAnimatedStyle(() => ({
    backgroundColor: color.get(),
    transform: [{ translateY: (1 - ratio.get()) * height }],
  }));
  const targetTop = (1 - getScaleRatio(TARGET_PEAK_DBFS.maximum)) * height;
  const targetBottom = getScaleRatio(TARGET_PEAK_DBFS.minimum) * height;

  return (
    <View className="mx-[3px] w-2.5 overflow-hidden rounded-full bg-panel-track" style={{ height }}>
      <View
        className="absolute inset-x-0 bg-success opacity-40"
        style={{ top: targetTop, bottom: targetBottom }}
      />
      <Animated.View style={[{ height, borderRadius: 5 }, style]} />
    </View>
  );
}

function LevelReadout(): ReactNode {
  const { t } = useTranslation();
  const text = useRecordingState(({ sample }) => formatDecibels(sample?.dbfs ?? FLOOR_DBFS));
  return (
    <View accessible aria-label={t('camera.meter')} aria-valuetext={`${text} dB`} className="pt-2">
      <Text variant="tag" color="on-panel" allowFontScaling={false} className="text-center">
        {text}
      </Text>
    </View>
  );
}

export function LevelMeter({ height }: { height: number }): ReactNode {
  const isShown = useRecordingState(
    ({ session, isMeterLost }) => session?.hasMeter && !isMeterLost,
  );
  if (!isShown) return null;

  return (
    <View className="rounded-card bg-panel px-1.5 py-2">
      <View className="items-end pb-1">
        <ClipMarker />
      </View>
      <View className="flex-row">
        <View aria-hidden className="w-6">
          {SCALE_MARKS.map((dbfs) => (
            <Text
              key={dbfs}
              variant="micro"
              color="on-panel-variant"
              allowFontScaling={false}
              className="absolute right-0"
              style={{ top: (1 - getScaleRatio(dbfs)) * height - 7 }}
            >
              {formatDecibels(dbfs)}
            </Text>
          ))}
        </View>
        <LevelBar height={height} />
      </View>
      <LevelReadout />
    </View>
  );
}
