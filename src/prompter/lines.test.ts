import { splitLines } from './lines';

test.each([
  ['LF', '\n'],
  ['CRLF', '\r\n'],
  ['CR', '\r'],
  ['VT', '\v'],
  ['FF', '\f'],
  ['NEL', '\u0085'],
  ['U+2028', '\u2028'],
  ['U+2029', '\u2029'],
])('%s ends a line', (_name, separator) => {
  expect(splitLines(`one${separator}two`)).toEqual(['one', 'two']);
});

test.each([
  ['spaces', ' \t\u00A0\u3000'],
  ['zero-width characters', '\u200B\u200C\u200D\u2060\uFEFF'],
  ['direction marks', '\u200E\u202B\u202C'],
  ['Hangul fillers', '\u3164\u115F\uFFA0'],
  ['an image placeholder', '\uFFFC'],
])('a line of %s is empty', (_name, line) => {
  expect(splitLines(`one\n${line}\ntwo`)).toEqual(['one', 'two']);
});

test.each([
  ['runs of white space', ' one \u00A0 two\tthree ', 'one two three'],
  ['soft hyphens from a PDF', 'tele\u00ADprompter', 'teleprompter'],
  ['a byte order mark', '\uFEFFone', 'one'],
  ['decomposed letters', '한글 café'.normalize('NFD'), '한글 café'],
  ['a bullet from Word', '\uF0B7\tone', '• one'],
])('normalizes %s', (_name, body, expected) => {
  expect(splitLines(body)).toEqual([expected]);
});

test.each(['👨‍👩‍👧', '❤️', 'می\u200Cخواهم'])('keeps the joiners and selectors of %s', (line) => {
  expect(splitLines(line)).toEqual([line]);
});
