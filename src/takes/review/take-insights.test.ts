import { repeat } from '../../../test/builders/repeat';
import { buildSamples } from '../../../test/builders/samples';
import { computeTakeInsights } from './take-insights';

describe('a 30-minute take', () => {
  const samples = buildSamples(repeat(1801, {}), [{ live: 7 }], repeat(1798, {}));

  test('is charted with about 200 points', () => {
    expect(computeTakeInsights(samples, true).points.length).toBeLessThanOrEqual(202);
  });

  test('keeps a dip of one sample', () => {
    expect(computeTakeInsights(samples, true).points).toContainEqual({ tMs: 900_500, live: 7 });
  });
});

test('explains the lost points and names the fix', () => {
  const samples = buildSamples(...repeat(2, [...repeat(5, {}), ...repeat(5, { voiced: false })]));
  const deduction = { category: 'delivery', cause: 'longPauses', points: 16, amount: 2 };

  expect(computeTakeInsights(samples, true)).toMatchObject({
    deductions: [deduction],
    fix: { ...deduction, gain: 4 },
  });
});

test('a take without samples has no insights', () => {
  expect(computeTakeInsights([], false)).toEqual({ points: [], deductions: [], fix: null });
});
