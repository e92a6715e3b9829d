import * as fc from 'fast-check';

import { repeat } from '../../test/builders/repeat';
import { buildSamples } from '../../test/builders/samples';
import { findBestMoments } from './moments';
import type { Sample } from './types';

const POOR = repeat(10, { live: 0 });

function findMoments(...runs: Partial<Sample>[][]) {
  const samples = buildSamples(...runs);
  return findBestMoments(samples, samples.length * 500);
}

/** Ranks every window, then takes each one that overlaps no better window already taken. */
function searchExhaustively(samples: Sample[]) {
  const windows = samples.slice(0, -9).map(({ tMs }, index) => {
    const members = samples.slice(index, index + 10);
    const mean = members.reduce((sum, { live }) => sum + live, 0) / 10;
    return { startMs: tMs, mean, voicedCount: members.filter(({ voiced }) => voiced).length };
  });
  windows.sort((a, b) => b.mean - a.mean || b.voicedCount - a.voicedCount || a.startMs - b.startMs);
  const chosen: typeof windows = [];
  for (const window of windows) {
    const isFree = chosen.every(({ startMs }) => Math.abs(startMs - window.startMs) >= 5000);
    if (isFree && window.mean >= 60) chosen.push(window);
  }
  return chosen.slice(0, 3).map(({ startMs, mean }, index) => ({
    startMs,
    endMs: startMs + 5000,
    score: Math.round(mean),
    rank: index + 1,
  }));
}

test.each([
  ['varied scores', fc.integer({ min: 30, max: 100 })],
  ['ties around the minimum', fc.constantFrom(59, 60, 61)],
])('matches an exhaustive search on %s', (_name, live) => {
  const arbitraryRun = fc.array(fc.record({ live, voiced: fc.boolean() }), {
    minLength: 10,
    maxLength: 120,
    size: 'max',
  });

  fc.assert(
    fc.property(arbitraryRun, (run) => {
      expect(findMoments(run)).toMatchObject(searchExhaustively(buildSamples(run)));
    }),
    { numRuns: 300 },
  );
});

test('an even take gives three adjacent moments from its start', () => {
  expect(findMoments(repeat(60, {})).map(({ startMs }) => startMs)).toEqual([0, 5000, 10_000]);
});

test('a tie goes to the window with more voice', () => {
  expect(findMoments(repeat(10, { voiced: false }), repeat(10, {}))[0]?.startMs).toBe(5000);
});

test('one more point outweighs any amount of voice', () => {
  const silent = [...repeat(9, { live: 80, voiced: false }), { live: 81, voiced: false }];

  expect(findMoments(repeat(10, { live: 80 }), POOR, silent)[0]?.startMs).toBe(10_000);
});

test.each([
  [60, 1],
  [59, 0],
])('nine scores of 60 and one of %p give %p moments', (live, expected) => {
  expect(findMoments(repeat(9, { live: 60 }), [{ live }])).toHaveLength(expected);
});

test('a take under 5 s is one moment, whatever its score', () => {
  expect(findBestMoments(buildSamples(repeat(9, { live: 12 })), 4900)).toEqual([
    { startMs: 0, endMs: 4900, score: 12, rank: 1, lineIndex: 0 },
  ]);
});

test('a moment has the line that was shown for most of it', () => {
  const [moment] = findMoments(
    repeat(3, { lineIndex: 4 }),
    repeat(5, { lineIndex: 5 }),
    repeat(2, { lineIndex: 6 }),
  );

  expect(moment?.lineIndex).toBe(5);
});

test('a take without samples has no moments', () => {
  expect(findMoments()).toEqual([]);
});
