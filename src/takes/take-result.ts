import { findBestMoments } from '../analysis/moments';
import { scoreTake } from '../analysis/summary';
import type { Sample, TakeScores } from '../analysis/types';
import { splitLines } from '../prompter/lines';
import type { Highlight } from '../storage/models';

export type TakeResult = { scores: TakeScores; highlights: Highlight[] };

/** Throws when `samples` is empty. The highlights have no thumbnails yet. */
export function computeTakeResult(
  samples: readonly Sample[],
  durationMs: number,
  scriptBody: string,
): TakeResult {
  const lines = splitLines(scriptBody);
  return {
    scores: scoreTake(samples),
    highlights: findBestMoments(samples, durationMs).map(({ lineIndex, ...moment }) => ({
      ...moment,
      thumbPath: null,
      scriptLine: lineIndex === null ? null : (lines[lineIndex] ?? null),
    })),
  };
}
