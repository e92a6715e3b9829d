import { estimateDurationMs, getLineDurationMs } from './pace';
import type { ScriptLine } from './parse-script';

export type TimelinePosition = {
  lineIndex: number;
  /** From 0 to 1. It reaches 1 only on the last line, which then holds. */
  lineProgress: number;
  remainingMs: number;
};

type Timeline = {
  /** Moves on by `elapsedMs` of reading at `wpm`, across as many lines as that takes. */
  advance: (elapsedMs: number, wpm: number) => void;
  /** Moves to the start of a line. A negative index means 0, and one past the end does nothing. */
  moveToLine: (lineIndex: number) => void;
  getPosition: (wpm: number) => TimelinePosition;
  hasEnded: () => boolean;
};

/** Absorbs floating-point error when many small steps add up to exactly one line. */
const TOLERANCE_MS = 1e-6;

/** Progress is kept as a share of the line, so a change of pace keeps the progress made. */
export function createTimeline(lines: readonly ScriptLine[]): Timeline {
  const lastIndex = Math.max(0, lines.length - 1);
  const laterWordCounts = new Float64Array(lines.length);
  for (let index = lastIndex; index > 0; index--) {
    laterWordCounts[index - 1] = (laterWordCounts[index] ?? 0) + getWordCount(index);
  }
  let lineIndex = 0;
  let lineProgress = 0;

  function getWordCount(index: number): number {
    return lines[index]?.wordCount ?? 0;
  }

  function hasEnded(): boolean {
    return lines.length === 0 || lineProgress === 1;
  }

  return {
    advance(elapsedMs, wpm) {
      let pendingMs = elapsedMs;
      while (pendingMs > 0 && !hasEnded()) {
        const lineMs = getLineDurationMs(getWordCount(lineIndex), wpm);
        const restOfLineMs = (1 - lineProgress) * lineMs;
        if (pendingMs < restOfLineMs - TOLERANCE_MS) {
          lineProgress += pendingMs / lineMs;
        } else if (lineIndex === lastIndex) {
          lineProgress = 1;
        } else {
          lineIndex++;
          lineProgress = 0;
        }
        pendingMs -= restOfLineMs;
      }
    },

    moveToLine(index) {
      if (index > lastIndex) return;
      lineIndex = Math.max(0, index);
      lineProgress = 0;
    },

    getPosition(wpm) {
      const wordCount =
        (1 - lineProgress) * getWordCount(lineIndex) + (laterWordCounts[lineIndex] ?? 0);
      return { lineIndex, lineProgress, remainingMs: estimateDurationMs(wordCount, wpm) };
    },

    hasEnded,
  };
}
