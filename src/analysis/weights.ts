import type { Category, Grade } from './types';

export const CATEGORIES = ['framing', 'lighting', 'audio', 'delivery'] as const;

/** Integer percentages, so that a weighted score that ends in exactly .5 always rounds up. */
type Weights = Record<Category, number>;

export const TOTAL_WEIGHTS: Weights = { framing: 30, lighting: 20, audio: 25, delivery: 25 };
const LIVE_WEIGHTS: Weights = { framing: 40, lighting: 30, audio: 30, delivery: 0 };
const SILENT_WEIGHTS: Weights = { framing: 60, lighting: 40, audio: 0, delivery: 0 };

export const GRADE_MINIMUMS = [
  ['A', 90],
  ['B', 80],
  ['C', 70],
  ['D', 60],
] as const;

type CategoryScores = Partial<Record<Category, number | null>>;

function applyWeights(scores: CategoryScores, weights: Weights): number {
  return CATEGORIES.reduce((sum, category) => sum + weights[category] * (scores[category] ?? 0), 0);
}

export function getTotalWeights(hasAudio: boolean): Weights {
  return hasAudio ? TOTAL_WEIGHTS : SILENT_WEIGHTS;
}

/** Returns one sample's unsmoothed live score in hundredths of a point. */
export function computeLiveHundredths(
  scores: Record<Exclude<Category, 'delivery'>, number | null>,
): number {
  return applyWeights(scores, scores.audio === null ? SILENT_WEIGHTS : LIVE_WEIGHTS);
}

export function computeTotal(scores: Record<Category, number | null>): number {
  return Math.round(applyWeights(scores, getTotalWeights(scores.audio !== null)) / 100);
}

export function getGrade(score: number): Grade {
  return GRADE_MINIMUMS.find(([, minimum]) => score >= minimum)?.[0] ?? 'F';
}
