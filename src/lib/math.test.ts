import * as fc from 'fast-check';

import { apportion, clamp, computeMean, computeStandardDeviation, computeSum } from './math';

test.each([
  [-1, 0],
  [4, 4],
  [11, 10],
])('clamping %p between 0 and 10 gives %p', (value, expected) => {
  expect(clamp(value, 0, 10)).toBe(expected);
});

test('the mean divides the sum by the count', () => {
  expect(computeMean([1, 2, 6])).toBe(3);
});

test('the standard deviation is that of the population', () => {
  expect(computeStandardDeviation([2, 4, 4, 4, 5, 5, 7, 9])).toBe(2);
});

test('the standard deviation of no values is 0', () => {
  expect(computeStandardDeviation([])).toBe(0);
});

describe('apportion', () => {
  const arbitraryWeights = fc.array(fc.double({ min: 0.001, max: 100, noNaN: true }), {
    minLength: 1,
  });

  test('the shares add up to the total', () => {
    fc.assert(
      fc.property(fc.nat(100), arbitraryWeights, (total, weights) => {
        expect(computeSum(apportion(total, weights))).toBe(total);
      }),
    );
  });

  test('each share is within 1 of its exact proportion', () => {
    fc.assert(
      fc.property(fc.nat(100), arbitraryWeights, (total, weights) => {
        const shares = apportion(total, weights);
        const errors = weights.map((weight, index) =>
          Math.abs((shares[index] ?? NaN) - (total * weight) / computeSum(weights)),
        );

        expect(Math.max(...errors)).toBeLessThanOrEqual(1);
      }),
    );
  });
});
