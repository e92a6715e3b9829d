import { scoreLighting } from './lighting';

test.each([
  [0, 0],
  [0.05, 0],
  [0.2, 50],
  [0.35, 100],
  [0.75, 100],
  [0.85, 50],
  [0.95, 0],
  [1, 0],
])('a mean luminance of %p scores %p', (meanLuminance, expected) => {
  expect(scoreLighting({ meanLuminance, clippedRatio: 0 })).toBe(expected);
});

test.each([
  [0.05, 100],
  [0.051, 80],
])('a clipped ratio of %p scores %p', (clippedRatio, expected) => {
  expect(scoreLighting({ meanLuminance: 0.5, clippedRatio })).toBe(expected);
});

test('the clipping penalty stops at 0', () => {
  expect(scoreLighting({ meanLuminance: 0.94, clippedRatio: 0.5 })).toBe(0);
});
