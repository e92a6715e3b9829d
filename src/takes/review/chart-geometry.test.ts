import * as fc from 'fast-check';

import { buildEvent } from '../../../test/builders/models';
import { createChartScale, createLinePath, createMarkPath, PLOT } from './chart-geometry';

/** The plot is 300 points wide, so each point is 200 ms. */
const WIDTH = PLOT.left + 300 + PLOT.right;
const scale = createChartScale(WIDTH, 60_000, 40);

test.each([
  [40, 40],
  [39, 0],
])('with a lowest score of %p, the axis runs from %p to 100', (lowest, floor) => {
  const { ticks, getY } = createChartScale(WIDTH, 60_000, lowest);

  expect([ticks[0], getY(floor), getY(100)]).toEqual([floor, PLOT.bottom, PLOT.top]);
});

test('a tap on the position of a time gives that time', () => {
  fc.assert(
    fc.property(fc.nat(60_000), (timeMs) => {
      expect(scale.getTimeMs(scale.getX(timeMs))).toBe(timeMs);
    }),
  );
});

test('a drag past the plot stays inside the take', () => {
  expect([scale.getTimeMs(-50), scale.getTimeMs(WIDTH + 50)]).toEqual([0, 60_000]);
});

test('a take without a duration has finite positions', () => {
  expect(createChartScale(WIDTH, 0, 100).getX(0)).toBe(PLOT.left);
});

test('the line holds its last score until the end', () => {
  const points = [
    { tMs: 0, live: 100 },
    { tMs: 30_000, live: 70 },
  ];

  expect(createLinePath(points, 60_000, scale)).toBe('M28.0 8.0L178.0 68.0H328.0');
});

test('marks that would overlap are drawn once', () => {
  const events = [0, 800, 2000].map((tMs) => buildEvent(tMs));
  expect(createMarkPath(events, 140, scale)).toBe('M28.0 140h0.01M38.0 140h0.01');
});
