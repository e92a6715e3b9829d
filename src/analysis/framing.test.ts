import { buildBox } from '../../test/builders/sensors';
import { scoreEyeLine, scoreFaceHeight, scoreFraming, scorePlacement } from './framing';

test.each([
  [0.02, 0],
  [0.05, 0],
  [0.125, 50],
  [0.2, 100],
  [0.45, 100],
  [0.625, 50],
  [0.8, 0],
  [1, 0],
])('a face height of %p scores %p', (height, expected) => {
  expect(scoreFaceHeight(buildBox({ height }))).toBeCloseTo(expected);
});

test.each([
  [0.08, 100],
  [-0.08, 100],
  [0.19, 50],
  [-0.19, 50],
  [0.3, 0],
  [0.5, 0],
])('an eye line %p from the upper third scores %p', (offset, expected) => {
  expect(scoreEyeLine(buildBox({ eyeLine: 1 / 3 + offset }))).toBeCloseTo(expected);
});

test.each([
  ['the center', 0.5, 100],
  ['0.08 outside the left third', 1 / 3 - 0.08, 100],
  ['0.08 outside the right third', 2 / 3 + 0.08, 100],
  ['0.215 outside the left third', 1 / 3 - 0.215, 50],
  ['0.35 outside the right third', 2 / 3 + 0.35, 0],
])('placement at %s', (_name, centerX, expected) => {
  expect(scorePlacement(buildBox({ centerX }))).toBeCloseTo(expected);
});

test('framing is the rounded mean of the three checks', () => {
  expect(scoreFraming(buildBox({ height: 0.125, eyeLine: 1 / 3 + 0.19 }))).toBe(67);
});

test('framing is 0 without a face', () => {
  expect(scoreFraming(null)).toBe(0);
});
