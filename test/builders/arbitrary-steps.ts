import * as fc from 'fast-check';

import { repeat } from './repeat';
import { buildFace, buildSpeech, NO_READINGS, PAUSE, type Step } from './sensors';

function drawRatio(minimum: number, maximum: number): fc.Arbitrary<number> {
  return fc.integer({ min: minimum * 100, max: maximum * 100 }).map((percent) => percent / 100);
}

const face = fc
  .record({
    centerX: drawRatio(0, 1),
    eyeLine: drawRatio(0, 1),
    height: drawRatio(0.05, 0.9),
    meanLuminance: drawRatio(0, 1),
    clippedRatio: drawRatio(0, 0.1),
  })
  .map(buildFace);

const windows = fc.oneof(
  fc.integer({ min: -45, max: 0 }).map((peakDbfs) => buildSpeech(peakDbfs)),
  fc.constantFrom(PAUSE, NO_READINGS, repeat(5, { peakDbfs: -27, rmsDbfs: -38 })),
);

/** A take of up to two minutes, in which each state of the sensors lasts up to 12 s. */
export const arbitrarySteps: fc.Arbitrary<Step[]> = fc
  .array(fc.tuple(fc.integer({ min: 1, max: 24 }), fc.record({ face: fc.option(face), windows })), {
    minLength: 1,
    maxLength: 10,
  })
  .map((runs) => runs.flatMap(([count, step]) => repeat(count, step)));
