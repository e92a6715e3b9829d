import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { Role } from '../../theme/roles';
import { useTheme } from '../../theme/theme-scope';

type ProgressBarProps = {
  /** From 0 to 1. */
  progress: SharedValue<number>;
  color: Role;
  trackColor: Role;
  height: number;
};

export function ProgressBar({ progress, color, trackColor, height }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  // A transform animates without a layout pass.
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${100 * (progress.get() - 1)}%` }],
  }));
  return (
    <View className="overflow-hidden rounded-full" style={{ backgroundColor: colors[trackColor] }}>
      <Animated.View
        style={[{ height, borderRadius: height, backgroundColor: colors[color] }, fillStyle]}
      />
    </View>
  );
}
