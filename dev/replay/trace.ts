import { z } from 'zod';

import { DEFAULT_WPM, MAX_WPM, MIN_WPM } from '../../src/prompter/pace';

const timeMs = z.number().nonnegative();
const ratio = z.number().min(0).max(1);
const NOT_NORMALIZED_MESSAGE = 'Expected a fraction of the frame, not pixels';
// A face at the edge of the frame has a box that reaches outside it.
const position = z.number().min(-1, NOT_NORMALIZED_MESSAGE).max(1, NOT_NORMALIZED_MESSAGE);
const length = z.number().positive().max(2, NOT_NORMALIZED_MESSAGE);

const frameSchema = z
  .object({
    tMs: timeMs,
    face: z.object({ x: position, y: position, width: length, height: length }).nullable(),
    meanLuminance: ratio.nullish(),
    clippedRatio: ratio.nullish(),
  })
  .refine(({ face, meanLuminance }) => face === null || typeof meanLuminance === 'number', {
    path: ['meanLuminance'],
    message: 'Required in a frame with a face',
  });

const traceSchema = z.object({
  script: z.string().default(''),
  wpm: z.number().min(MIN_WPM).max(MAX_WPM).default(DEFAULT_WPM),
  durationMs: z.number().positive(),
  frames: z.array(frameSchema),
  /** Null when there is no microphone. */
  audioWindows: z
    .array(z.object({ tMs: timeMs, peakDbfs: z.number(), rmsDbfs: z.number() }))
    .nullable(),
});

export type Trace = z.infer<typeof traceSchema>;

/** An error in a recorded value usually repeats in every frame or window. */
const MAX_REPORTED_ISSUE_COUNT = 5;

/** Throws an error that names the path of each invalid field. */
export function parseTrace(json: string): Trace {
  const result = traceSchema.safeParse(JSON.parse(json));
  if (result.success) return result.data;
  const { issues } = result.error;
  const details = z.prettifyError({ issues: issues.slice(0, MAX_REPORTED_ISSUE_COUNT) });
  throw new Error(`Invalid trace (problems: ${issues.length})\n${details}`);
}
