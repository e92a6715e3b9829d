import * as fc from 'fast-check';

const WORDS = [
  'Hello',
  'the',
  'Dr.',
  'e.g.',
  '3.5',
  'internationalization',
  'https://example.com/a/very/long/path?with=query',
  '大家好',
  '𠮷野家',
  '今日は',
  'ちょっと',
  '안녕하세요',
  'שלום',
  'สวัสดีครับ',
  'cafe\u0301',
  '👨‍👩‍👧',
  '👍🏽',
  '🇰🇷',
  '[pause here]',
  '【笑】',
];
const PUNCTUATION = [...'.!?…。！？，、,"“”「」()[]*—'];
const SPACES = [' ', ' ', ' ', ' ', '\u00A0', '\u3000', '\t'];

function drawText(fragments: readonly string[]): fc.Arbitrary<string> {
  return fc
    .array(fc.constantFrom(...fragments), { maxLength: 120, size: 'max' })
    .map((parts) => parts.join(''));
}

/** Words of many writing systems, punctuation and spaces, in any order. */
export const arbitraryLine = drawText([...WORDS, ...PUNCTUATION, ...SPACES, ...SPACES]);

export const arbitraryBody = drawText([
  ...WORDS,
  ...PUNCTUATION,
  ...SPACES,
  '\n',
  '\r\n',
  '\u2028',
]);
