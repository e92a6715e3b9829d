import * as fc from 'fast-check';

import { arbitrarySteps } from '../../test/builders/arbitrary-steps';
import { repeat } from '../../test/builders/repeat';
import { buildSamples } from '../../test/builders/samples';
import { analyzeSteps, buildFace, buildSpeech, type Step } from '../../test/builders/sensors';
import { computeSum } from '../lib/math';
import { findBestFix, listDeductions } from './deductions';
import { scoreTake } from './summary';
import type { Sample } from './types';
import { CATEGORIES } from './weights';

const SILENT = { voiced: false };

function recordSamples(steps: Step[]): Sample[] {
  return analyzeSteps(steps).map(({ sample }) => sample);
}

/** Returns the rounded points of each cause. */
function getLosses(samples: Sample[]): Record<string, number> {
  return Object.fromEntries(
    listDeductions(samples, true).map(({ cause, points }) => [cause, Math.round(points)]),
  );
}

describe('listDeductions', () => {
  test('a perfect take has none', () => {
    expect(getLosses(recordSamples(repeat(4, {})))).toEqual({});
  });

  test.each<[Record<string, number>, Step]>([
    [{ tooFar: 17 }, { face: buildFace({ height: 0.125 }) }],
    [{ tooClose: 17 }, { face: buildFace({ height: 0.625 }) }],
    [{ eyesHigh: 17 }, { face: buildFace({ eyeLine: 1 / 3 - 0.19 }) }],
    [{ eyesLow: 17 }, { face: buildFace({ eyeLine: 1 / 3 + 0.19 }) }],
    [{ offCenter: 17 }, { face: buildFace({ centerX: 2 / 3 + 0.215 }) }],
    [{ tooDark: 50 }, { face: buildFace({ meanLuminance: 0.2 }) }],
    [{ tooBright: 50 }, { face: buildFace({ meanLuminance: 0.85 }) }],
    [{ clipping: 30 }, { windows: buildSpeech(0) }],
    [{ tooQuiet: 50 }, { windows: buildSpeech(-26) }],
  ])('attributes %j', (expected, step) => {
    expect(getLosses(recordSamples(repeat(4, step)))).toEqual(expected);
  });

  test('clipped pixels on a dim face are not attributed to low light', () => {
    const face = buildFace({ meanLuminance: 0.32, clippedRatio: 0.1 });

    expect(getLosses(recordSamples([{ face }]))).toEqual({ tooBright: 20, tooDark: 10 });
  });

  test('noise is distinguished from a low level', () => {
    expect(getLosses(buildSamples([{ audio: 65, noisy: true }]))).toEqual({
      noisyRoom: 25,
      tooQuiet: 10,
    });
  });

  test('a low level 2 s after the last voice is silence, not a quiet voice', () => {
    const samples = buildSamples(repeat(6, {}), repeat(3, SILENT), [{ ...SILENT, audio: 0 }]);

    expect(getLosses(samples)).toEqual({ silence: 10 });
  });

  test.each<[string, number, Sample[]]>([
    ['clipping', 1.5, buildSamples(repeat(3, { audio: 70, dbfs: 0 }), repeat(7, {}))],
    ['longPauses', 2, buildSamples(...repeat(2, [...repeat(5, SILENT), ...repeat(5, {})]))],
    ['unevenVolume', 10, buildSamples([{ dbfs: -5 }, { dbfs: -25 }])],
    ['littleSpeech', 25, buildSamples([{}], repeat(3, SILENT))],
  ])('the evidence for %s is %p', (cause, amount, samples) => {
    expect(listDeductions(samples, true)).toMatchObject([{ cause, amount }]);
  });

  test('unscored audio and delivery have none', () => {
    expect(listDeductions(buildSamples(repeat(6, { ...SILENT, audio: 0 })), false)).toEqual([]);
  });

  test('add up to the lost points of each category, apart from rounding', () => {
    fc.assert(
      fc.property(arbitrarySteps, (steps) => {
        const samples = recordSamples(steps);
        const scores = scoreTake(samples);
        const deductions = listDeductions(samples, scores.audio !== null);

        for (const category of CATEGORIES) {
          const points = deductions.map((deduction) =>
            deduction.category === category ? deduction.points : 0,
          );
          expect(Math.abs(100 - (scores[category] ?? 100) - computeSum(points))).toBeLessThan(1);
        }
      }),
    );
  });
});

describe('findBestFix', () => {
  function findFix(samples: Sample[], hasAudio = true) {
    return findBestFix(listDeductions(samples, hasAudio), hasAudio);
  }

  test('gains as much as the best repair of one fault in the recording', () => {
    const faults: Step[] = [
      { face: buildFace({ meanLuminance: 0.1 }) },
      { face: buildFace({ height: 0.8 }) },
      { face: buildFace({ eyeLine: 0.7 }) },
      { windows: buildSpeech(0) },
    ];
    const counts = fc.array(fc.integer({ min: 4, max: 15 }), { minLength: 4, maxLength: 4 });

    fc.assert(
      fc.property(counts, (runLengths) => {
        const recordWithout = (repaired?: Step) =>
          recordSamples(
            faults.flatMap((fault, index) =>
              repeat(runLengths[index] ?? 0, fault === repaired ? {} : fault),
            ),
          );
        const samples = recordWithout();
        const bestTotal = Math.max(
          ...faults.map((fault) => scoreTake(recordWithout(fault)).totalScore),
        );
        const promisedTotal = scoreTake(samples).totalScore + (findFix(samples)?.gain ?? 0);

        expect(Math.abs(bestTotal - promisedTotal)).toBeLessThan(1.5);
      }),
      { numRuns: 30 },
    );
  });

  test('compares causes by their weight in the total', () => {
    const samples = buildSamples([{ lighting: 50, meanLuminance: 0.2, audio: 56 }]);

    expect(findFix(samples)).toMatchObject({ cause: 'tooQuiet', gain: 11 });
  });

  test('adds up a cause that costs two categories', () => {
    const samples = buildSamples([
      { faceFound: false, framing: 0, lighting: 0, meanLuminance: null },
    ]);

    expect(findFix(samples)).toMatchObject({ cause: 'noFace', gain: 50 });
  });

  test('uses the weights of a take without audio', () => {
    expect(findFix(buildSamples([{ lighting: 50, meanLuminance: 0.2 }]), false)?.gain).toBe(20);
  });

  test('suggests nothing that gains under 2 points', () => {
    expect(findFix(buildSamples([{ audio: 93 }]))).toBeNull();
  });
});
