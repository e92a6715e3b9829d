import * as fc from 'fast-check';

import { repeat } from '../../test/builders/repeat';
import { buildSamples } from '../../test/builders/samples';
import { scoreTake } from './summary';

const UNMETERED = { audio: null, dbfs: null, voiced: false };

test('each category is the rounded mean of its samples', () => {
  const samples = buildSamples([
    { framing: 80, lighting: 50, audio: 10 },
    { framing: 91, lighting: 70, audio: 70 },
  ]);

  expect(scoreTake(samples)).toEqual({
    framing: 86,
    lighting: 60,
    audio: 40,
    delivery: 100,
    totalScore: 73,
    grade: 'C',
  });
});

test('the total weighs the categories 0.30, 0.20, 0.25 and 0.25, and a half rounds up', () => {
  const score = fc.integer({ min: 0, max: 100 });

  fc.assert(
    fc.property(score, score, score, fc.boolean(), (framing, lighting, audio, voiced) => {
      const total = 0.3 * framing + 0.2 * lighting + 0.25 * audio + 0.25 * (voiced ? 100 : 70);

      expect(scoreTake(buildSamples([{ framing, lighting, audio, voiced }])).totalScore).toBe(
        Math.round(total + 1e-9),
      );
    }),
    { numRuns: 500 },
  );
});

test.each([
  [100, 'A'],
  [90, 'A'],
  [89, 'B'],
  [80, 'B'],
  [79, 'C'],
  [70, 'C'],
  [69, 'D'],
  [60, 'D'],
  [59, 'F'],
  [0, 'F'],
])('a total of %p is graded %s', (score, expected) => {
  expect(scoreTake(buildSamples([{ ...UNMETERED, framing: score, lighting: score }])).grade).toBe(
    expected,
  );
});

test('without a microphone the total weighs framing 0.6 and lighting 0.4', () => {
  expect(scoreTake(buildSamples([{ ...UNMETERED, framing: 50 }]))).toMatchObject({
    audio: null,
    delivery: null,
    totalScore: 70,
  });
});

test('a meter that worked for half of the take scores that half', () => {
  const samples = buildSamples(repeat(10, { audio: 80 }), repeat(10, UNMETERED));

  expect(scoreTake(samples)).toMatchObject({ audio: 80, delivery: 100 });
});

test('the 1.5 s before a meter counts as lost do not add to its coverage', () => {
  const samples = buildSamples(repeat(9, {}), repeat(3, { dbfs: null }), repeat(8, UNMETERED));

  expect(scoreTake(samples)).toMatchObject({ audio: null, delivery: null });
});

test('a take without samples throws', () => {
  expect(() => scoreTake([])).toThrow('samples must hold at least one sample.');
});
