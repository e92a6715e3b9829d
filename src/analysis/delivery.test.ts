import { repeat } from '../../test/builders/repeat';
import { buildSamples } from '../../test/builders/samples';
import { analyzeDelivery } from './delivery';
import type { Sample } from './types';

const SILENT = { voiced: false, dbfs: -60 };
const SPEECH = repeat(10, {});

function scoreDelivery(...runs: Partial<Sample>[][]): number {
  return analyzeDelivery(buildSamples(...runs)).score;
}

describe('silence', () => {
  test.each([
    [4, 100],
    [5, 92],
    [15, 92],
  ])('a run of %p unvoiced samples scores %p', (count, expected) => {
    expect(scoreDelivery(SPEECH, repeat(count, SILENT), SPEECH)).toBe(expected);
  });

  test.each([
    [2, 84],
    [5, 60],
    [7, 60],
  ])('%p silences score %p', (count, expected) => {
    expect(scoreDelivery(...repeat(count, [...SPEECH, ...repeat(5, SILENT)]))).toBe(expected);
  });

  test('pausing the prompter ends a run', () => {
    const paused = [{ ...SILENT, prompterRunning: false }];

    expect(scoreDelivery(SPEECH, repeat(4, SILENT), paused, repeat(4, SILENT))).toBe(100);
  });
});

test.each([
  [6, 100],
  [10, 94],
  [26, 70],
  [40, 70],
])('a loudness spread of %p dB scores %p', (spreadDb, expected) => {
  expect(scoreDelivery([{ dbfs: -2 }, { dbfs: -2 - 2 * spreadDb }])).toBe(expected);
});

test.each([
  [40, 100],
  [39, 70],
])('speaking for %p%% of the take scores %p', (percent, expected) => {
  const paused = { ...SILENT, prompterRunning: false };

  expect(scoreDelivery(repeat(percent, {}), repeat(100 - percent, paused))).toBe(expected);
});

test('all three penalties together score 0', () => {
  const phrase = [{ dbfs: -2 }, { dbfs: -70 }, ...repeat(8, SILENT)];

  expect(scoreDelivery(...repeat(6, phrase))).toBe(0);
});

test('samples of a lost meter cost nothing', () => {
  expect(scoreDelivery(SPEECH, repeat(30, { audio: null, dbfs: null, voiced: false }))).toBe(100);
});
