import { findBestFix, listDeductions, type Deduction, type Fix } from '../../analysis/deductions';
import { downsampleScores, type ScorePoint } from '../../analysis/downsample';
import type { Sample } from '../../analysis/types';

/** About one bucket for every three points of a phone's chart. */
const CHART_BUCKET_COUNT = 100;

type TakeInsights = { points: ScorePoint[]; deductions: Deduction[]; fix: Fix | null };

/** Reduces a take's samples to what the review shows, so that the screen need not keep them. */
export function computeTakeInsights(samples: readonly Sample[], hasAudio: boolean): TakeInsights {
  const deductions = listDeductions(samples, hasAudio);
  return {
    points: downsampleScores(samples, CHART_BUCKET_COUNT),
    deductions,
    fix: findBestFix(deductions, hasAudio),
  };
}
