import * as fc from 'fast-check';

import { formatDuration, formatTimestamp } from './format-time';

function parseSeconds(timestamp: string) {
  return timestamp.split(':').reduce((total, field) => total * 60 + Number(field), 0);
}

describe('formatTimestamp', () => {
  test.each([
    [0, '0:00'],
    [5_000, '0:05'],
    [60_000, '1:00'],
    [3_599_999, '59:59'],
    [3_600_000, '1:00:00'],
    [3_905_000, '1:05:05'],
  ])('formats %i ms as %s', (timeMs, expected) => {
    expect(formatTimestamp(timeMs)).toBe(expected);
  });

  test('clamps a negative time to zero', () => {
    expect(formatTimestamp(-1_500)).toBe('0:00');
  });

  test('rounds any time down to a whole second', () => {
    fc.assert(
      fc.property(fc.nat(36_000_000), (timeMs) => {
        expect(parseSeconds(formatTimestamp(timeMs))).toBe(Math.floor(timeMs / 1000));
      }),
    );
  });
});

describe('formatDuration', () => {
  test.each([
    [499, '0:00'],
    [500, '0:01'],
    [59_500, '1:00'],
    [3_599_500, '1:00:00'],
  ])('rounds %i ms to %s', (durationMs, expected) => {
    expect(formatDuration(durationMs)).toBe(expected);
  });
});
