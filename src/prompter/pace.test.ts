import { estimateDurationMs, getLineDurationMs } from './pace';

test('280 words at 140 wpm take 2 minutes', () => {
  expect(estimateDurationMs(280, 140)).toBe(120_000);
});

test.each([
  [14, 6000],
  [1, 1000],
  [0, 1000],
])('a line of %p words lasts %p ms at 140 wpm', (wordCount, expected) => {
  expect(getLineDurationMs(wordCount, 140)).toBe(expected);
});
