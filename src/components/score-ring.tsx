import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import type { Role } from '../theme/roles';
import { useTheme } from '../theme/theme-scope';
import { getScoreTone } from '../theme/tones';
import { useAnimatedValue } from './ui/use-animated-value';

/** Shown in place of a score or a grade that does not exist. */
export const NO_SCORE = '—';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

type ScoreRingProps = {
  /** Null draws only the track. */
  score: number | null;
  size: number;
  strokeWidth: number;
  trackColor: Role;
  /** How long the arc takes to reach a new score. */
  durationMs: number;
  children: ReactNode;
};

export function ScoreRing(props: ScoreRingProps): ReactNode {
  const { score, size, strokeWidth } = props;
  const { colors } = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  const progress = useAnimatedValue((score ?? 0) / 100, props.durationMs);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
  }));

  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View className="absolute" style={{ transform: [{ rotate: '-90deg' }] }}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors[props.trackColor]} />
          {score !== null && (
            <AnimatedCircle
              {...circle}
              stroke={colors[getScoreTone(score)]}
              strokeDasharray={[circumference, circumference]}
              strokeLinecap="round"
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      {props.children}
    </View>
  );
}
