import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { HAN, HANGUL, KANA } from './word-count';

/** Widths are in ems, estimated slightly above those of the bold faces in use. */
const CHARACTER_WIDTHS: readonly (readonly [RegExp, number])[] = [
  [new RegExp(`[${HAN}${KANA}${HANGUL}\\u3000-\\u303F\\uFF00-\\uFF60…—]`, 'u'), 1],
  [/\p{Extended_Pictographic}|[\u{1F1E6}-\u{1F1FF}]/u, 1.3],
  [/^[ .,:;'’!|ijlI]/, 0.32],
  [/^[frt()[\]/]/, 0.39],
  [/^[WЖШЩЮ]/, 1.12],
  [/^[mwM@%жшщюыф]/, 0.95],
  [/^[\p{Lu}&]/u, 0.78],
];
const DEFAULT_CHARACTER_WIDTH = 0.605;

const OPENING_MARKS = '「『（【“';
const TRAILING_MARKS =
  '\\p{M}ーぁぃぅぇぉっゃゅょァィゥェォッャュョ、。，．！？：；」』）】”’…,.!?:;)\\]';

/** One Han or kana character with its opening and trailing marks, or one space-delimited word. */
const WORD = new RegExp(
  `[${OPENING_MARKS}]*[${HAN}${KANA}][${TRAILING_MARKS}]*\\s*|[^\\s${HAN}${KANA}]+\\s*|\\s+`,
  'gu',
);

/** A run of text that is not broken across rows or pages. */
export type Token = {
  text: string;
  /** The end offset in the line. */
  end: number;
  width: number;
  /** A word that is wider than a row moves to a new row before it breaks. */
  startsRow: boolean;
};

function estimateGraphemeWidth(grapheme: string): number {
  for (const [pattern, width] of CHARACTER_WIDTHS) if (pattern.test(grapheme)) return width;
  return DEFAULT_CHARACTER_WIDTH;
}

function estimateWidth(text: string): number {
  if (text.length === 1) return estimateGraphemeWidth(text);
  let width = 0;
  for (const grapheme of splitGraphemes(text)) width += estimateGraphemeWidth(grapheme);
  return width;
}

/** Splits `line` at its wrap opportunities. */
export function measureWords(line: string): Token[] {
  let end = 0;
  return (line.match(WORD) ?? []).map((text) => ({
    text,
    end: (end += text.length),
    width: estimateWidth(text),
    startsRow: false,
  }));
}

/** Splits each word that is wider than `rowWidth` ems into its graphemes. */
export function breakWideWords(words: readonly Token[], rowWidth: number): Token[] {
  return words.flatMap((word) => {
    if (word.width <= rowWidth) return word;
    // The trailing space stays with the last grapheme, so that no page starts with it.
    const graphemes = [...splitGraphemes(word.text.trimEnd())];
    let end = word.end - word.text.length;
    return graphemes.map((grapheme, index) => {
      const isLast = index === graphemes.length - 1;
      const text = isLast ? word.text.slice(end - word.end) : grapheme;
      return {
        text,
        end: (end += text.length),
        width: estimateWidth(text),
        startsRow: index === 0,
      };
    });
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
    const { width = 0, startsRow = false } = tokens[index] ?? {};
    if (usedWidth > 0 && (startsRow || usedWidth + width > rowWidth)) {
      if (++usedRowCount > rowCount) return index - startIndex;
      usedWidth = 0;
    }
    usedWidth += width;
  }
  return tokens.length - startIndex;
}
