import type { ReactNode } from 'react';

import type { Role } from '../theme/roles';
import { getScoreTone } from '../theme/tones';
import { ProgressBar } from './ui/progress-bar';
import { useAnimatedValue } from './ui/use-animated-value';

type ScoreBarProps = { score: number | null; height: number; trackColor: Role; durationMs: number };

export function ScoreBar({ score, durationMs, ...barProps }: ScoreBarProps): ReactNode {
  const progress = useAnimatedValue((score ?? 0) / 100, durationMs);
  return <ProgressBar progress={progress} color={getScoreTone(score ?? 0)} {...barProps} />;
}
