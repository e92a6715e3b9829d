import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTranslation } from '../../i18n/use-translation';

const PULSE_MS = 900;

type SkeletonProps = { rowCount: number; hasThumbnail?: boolean };

/** Pulsing placeholders for the rows of a list that is loading. */
export function Skeleton({ rowCount, hasThumbnail = false }: SkeletonProps): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_MS }), -1, true));
  }, [opacity]);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={style}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View
          key={index}
          className="mb-3 flex-row items-center gap-3 rounded-card bg-surface-1 p-4"
        >
          {hasThumbnail && <View className="h-20 w-16 rounded-field bg-surface-3" />}
          <View className="flex-1 gap-3">
            <View className="h-4 w-1/2 rounded-full bg-surface-3" />
            <View className="h-3 w-5/6 rounded-full bg-surface-3" />
            <View className="h-3 w-1/3 rounded-full bg-surface-3" />
          </View>
        </View>
      ))}
    </Animated.View>
  );
}
