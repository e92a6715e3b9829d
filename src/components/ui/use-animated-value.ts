import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

/** Animates from 0 to `target` on mount, then follows it. Reduced motion makes it jump. */
export function useAnimatedValue(target: number, durationMs: number): SharedValue<number> {
  const value = useSharedValue(0);
  useEffect(() => {
    value.set(withTiming(target, { duration: durationMs }));
  }, [value, target, durationMs]);
  return value;
}
