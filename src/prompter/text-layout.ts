import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { computeSum } from '../lib/math';
import { HAN, HANGUL, KANA } from './word-count';

/** Widths are in ems, estimated slightly above those of the bold faces in use. */
const CHARACTER_WIDTHS: readonly (readonly [RegExp, number])[] = [
  [new RegExp(`[${HAN}${KANA}${HANGUL}\\u3000-\\u303F\\uFF00-\\uFF60…—]`, 'u'), 1],
  [/\p{Extended_Pictographic}|[\u{1F1E6}-\u{1F1FF}]/u, 1.3],
  [/^[ .,:;'’!|ijlIft]/, 0.32],
  [/^[mwMW@%]/, 0.98],
  [/^\p{Lu}/u, 0.73],
];
const DEFAULT_CHARACTER_WIDTH = 0.59;

/** One Han or kana character with the marks that cling to it, or one space-delimited word. */
const TOKEN = new RegExp(
  `[「『（【“]*[${HAN}${KANA}][\\p{M}ーぁぃぅぇぉっゃゅょァィゥェォッャュョ、。，．！？：；」』）】”…]*\\s*` +
    `|[^\\s${HAN}${KANA}]+\\s*|\\s+`,
  'gu',
);

/** A run of text that is not broken across rows or pages. `end` is its end offset in the line. */
export type Token = { text: string; end: number; width: number };

function estimateGraphemeWidth(grapheme: string): number {
  const match = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(grapheme));
  return match?.[1] ?? DEFAULT_CHARACTER_WIDTH;
}

function estimateWidth(text: string): number {
  return computeSum([...splitGraphemes(text)].map(estimateGraphemeWidth));
}

/** Splits `line` at its wrap opportunities. A word wider than `rowWidth` splits into graphemes. */
export function splitTokens(line: string, rowWidth: number): Token[] {
  let end = 0;
  return (line.match(TOKEN) ?? []).flatMap((word) => {
    const width = estimateWidth(word);
    if (width <= rowWidth) return { text: word, end: (end += word.length), width };
    return [...splitGraphemes(word)].map((text) => ({
      text,
      end: (end += text.length),
      width: estimateGraphemeWidth(text),
    }));
  });
}

/** Returns how many tokens, from `startIndex` on, wrap into `rowCount` rows of `rowWidth` ems. */
export function countFittingTokens(
  tokens: readonly Token[],
  startIndex: number,
  rowWidth: number,
  rowCount: number,
): number {
  let usedRowCount = 1;
  let usedWidth = 0;
  for (let index = startIndex; index < tokens.length; index++) {
    const width = tokens[index]?.width ?? 0;
    if (usedWidth > 0 && usedWidth + width > rowWidth) {
      if (++usedRowCount > rowCount) return index - startIndex;
      usedWidth = 0;
    }
    usedWidth += width;
  }
  return tokens.length - startIndex;
}
