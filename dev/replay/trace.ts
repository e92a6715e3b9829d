import { z } from 'zod';

import { DEFAULT_WPM, MAX_WPM, MIN_WPM } from '../../src/prompter/pace';

const timeMs = z.number().nonnegative();
const ratio = z.number().min(0).max(1);
const box = z.object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() });

export const traceSchema = z.object({
  script: z.string().default(''),
  wpm: z.number().min(MIN_WPM).max(MAX_WPM).default(DEFAULT_WPM),
  durationMs: z.number().positive(),
  frames: z.array(
    z.union([
      z.object({ tMs: timeMs, face: z.null() }),
      z.object({ tMs: timeMs, face: box, meanLuminance: ratio, clippedRatio: ratio.default(0) }),
    ]),
  ),
  /** Null when there is no microphone. */
  audioWindows: z
    .array(z.object({ tMs: timeMs, peakDbfs: z.number(), rmsDbfs: z.number() }))
    .nullable(),
});

export type Trace = z.infer<typeof traceSchema>;
