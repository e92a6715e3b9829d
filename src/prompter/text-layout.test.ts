import { breakWideWords, countFittingTokens, measureWords } from './text-layout';

test.each([
  ['English at spaces', 'Hello, big world', ['Hello, ', 'big ', 'world']],
  ['Korean at spaces', '3개월 만에 완성했습니다', ['3개월 ', '만에 ', '완성했습니다']],
  ['Chinese between characters', '我用iPhone拍', ['我', '用', 'iPhone', '拍']],
  ['no mark away from its character', '「ちょっと」好,吗？', ['「ちょっ', 'と」', '好,', '吗？']],
])('wraps %s', (_name, line, expected) => {
  expect(measureWords(line).map(({ text }) => text)).toEqual(expected);
});

test('a word wider than the row breaks between graphemes', () => {
  const tokens = breakWideWords(measureWords('a 👨‍👩‍👧👍🏽 b'), 2);

  expect(tokens.map(({ text }) => text)).toEqual(['a ', '👨‍👩‍👧', '👍🏽 ', 'b']);
});

test('a word wider than the row starts on a new row', () => {
  const tokens = breakWideWords(measureWords('가 나다라마바'), 4);

  expect(countFittingTokens(tokens, 0, 4, 1)).toBe(1);
});

test('three rows of 4.5 ems hold twelve Han characters', () => {
  expect(countFittingTokens(measureWords('字'.repeat(20)), 2, 4.5, 3)).toBe(12);
});
