import * as fc from 'fast-check';

import { arbitraryBody } from '../../test/builders/arbitrary-text';
import { computeSum } from '../lib/math';
import { parseScript } from './parse-script';

test.each([
  ['line separators from a word processor', 'A\r\nB\rC\u000bD\u2028E\u2029F', 6, 6],
  ['lines of invisible characters are empty', 'one\n\u00A0\n\u200B\n\u3000\ntwo', 2, 2],
  ['blank lines are skipped', 'one\ntwo\n\nthree', 3, 3],
  ['bullet with non-breaking spaces', '●\tfirst\u00A0things\u00A0first', 1, 3],
  ['stage direction and emoji', '[smile] Hello 👨‍👩‍👧', 1, 1],
  ['apostrophes, hyphens and a lone dash', "It’s well-known — isn't it?", 1, 4],
  ['right-to-left text around Latin words', 'שלום New York היום', 1, 4],
  ['Chinese without spaces', '大家好，欢迎来到我的频道吧。谢谢观看', 1, 10],
  ['Japanese kanji and kana', '今日は料理をします。', 1, 4.8],
  ['Korean syllables', '안녕하세요 여러분', 1, 4],
  ['Latin word inside Chinese', '我用iPhone拍摄每天的事', 1, 6],
  ['an empty script', '', 0, 0],
  ['only a stage direction', '[take a breath]', 1, 0],
  ['stage directions in full-width brackets', '［笑］【停顿】大家好啊', 1, 2.5],
  ['an unclosed bracket', 'one [two three', 1, 3],
  ['a bracket that closes on the next line', '[one\ntwo]', 2, 2],
  ['Markdown', '# My title\n\n- **first** point\n> a _quote_\n---', 4, 6],
  ['a list from Google Docs', '\uFEFF* One thing\r\n\r\n   * Another\r\n', 2, 3],
  ['a URL and an address', 'See https://example.com/a?b=c or me@example.com', 1, 4],
  ['numbers', '$1,200.50 is 15% of 8k', 1, 5],
  ['emoji that are built on digits and letters', '1️⃣ ℹ️ 🇰🇷 go', 1, 1],
  ['full-width Latin', 'Ｈｅｌｌｏ\u3000２０２７', 1, 2],
  ['Thai, by its spaces', 'สวัสดีครับ ยินดีต้อนรับ', 1, 2],
  ['Arabic', 'مرحبا بكم، كيف حالكم؟', 1, 4],
  ['small kana, っ and ー', 'ちょっとコーヒー', 1, 2.8],
  ['half-width katakana', 'ｶﾞｲﾄﾞ', 1, 1.2],
  ['Han outside the Basic Multilingual Plane', '𠮷𠮷', 1, 1.25],
  ['Kangxi radicals from a PDF', '\u2F24\u2F08', 1, 1.25],
  ['a digit before Hangul', '3개월 만에 완성했습니다', 1, 6],
  ['a kanji-only line of a Japanese script', '料理\nです', 2, 2.2],
  ['10% kana, which is Japanese', `${'字'.repeat(9)}の`, 1, 6.7],
  ['under 10% kana, which is Chinese', `${'字'.repeat(10)}の`, 1, 6.65],
  ['20,000 opening brackets', '['.repeat(20_000), 1, 0],
  ['one word of 20,000 letters', 'a'.repeat(20_000), 1, 1],
])('counts %s', (_name, body, lineCount, wordCount) => {
  const script = parseScript(body);

  expect([script.lines.length, script.wordCount]).toEqual([lineCount, wordCount]);
});

test('the lines add up to the word count of the script', () => {
  fc.assert(
    fc.property(arbitraryBody, (body) => {
      const { lines, wordCount } = parseScript(body);

      expect(computeSum(lines.map((line) => line.wordCount))).toBeCloseTo(wordCount, 6);
    }),
  );
});

test('decomposed text parses like composed text', () => {
  const body = 'がんばって\n안녕하세요\nDéjà vu';

  expect(parseScript(body.normalize('NFD'))).toEqual(parseScript(body));
});

test.each([
  ['Chinese', '大家好啊', { characterCount: 4, charactersPerWord: 1.6 }],
  ['Korean', '안녕하세요', { characterCount: 5, charactersPerWord: 2 }],
  ['mostly English', 'We say 你好 to everyone', null],
])('the character statistics of %s text', (_name, body, expected) => {
  expect(parseScript(body).cjk).toEqual(expected);
});
