import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useAnimatedValue } from './use-animated-value';

const SLIDE_MS = 200;

type SlideInProps = { distance?: number; style?: ViewStyle; children: ReactNode };

/** Slides its children up into place when it mounts. Change its `key` to repeat the motion. */
export function SlideIn({ distance = 12, style, children }: SlideInProps): ReactNode {
  const progress = useAnimatedValue(1, SLIDE_MS);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 0.3 + 0.7 * progress.get(),
    transform: [{ translateY: distance * (1 - progress.get()) }],
  }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
