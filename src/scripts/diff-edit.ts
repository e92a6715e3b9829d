import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { LINE_BREAK } from '../prompter/lines';

/** `before` and `after` are the whole graphemes that an edit kept on each side of `insertion`. */
type Edit = { before: string; insertion: string; after: string };

function listGraphemeBoundaries(text: string): number[] {
  let offset = 0;
  return [0, ...Array.from(splitGraphemes(text), (grapheme) => (offset += grapheme.length))];
}

function countMatches(maxCount: number, isMatch: (index: number) => boolean): number {
  let count = 0;
  while (count < maxCount && isMatch(count)) count++;
  return count;
}

/** People paste at an end of the text, or else at the edge of a line, or else of a word. */
function selectCaretOffset(text: string, offsets: readonly number[]): number | undefined {
  const isBeside = (pattern: RegExp, offset: number): boolean =>
    pattern.test(text.slice(offset - 1, offset + 1));
  return (
    offsets.findLast((offset) => offset === text.length || offset === 0) ??
    offsets.findLast((offset) => isBeside(LINE_BREAK, offset)) ??
    offsets.findLast((offset) => isBeside(/\s/, offset)) ??
    offsets.at(-1)
  );
}

/** Infers the one insertion or replacement that turned `previous` into `next`. */
export function diffEdit(previous: string, next: string): Edit {
  const maxLength = Math.min(previous.length, next.length);
  const prefixLength = countMatches(maxLength, (index) => previous[index] === next[index]);
  const suffixLength = countMatches(
    maxLength,
    (index) => previous.at(-1 - index) === next.at(-1 - index),
  );
  const boundaries = listGraphemeBoundaries(previous);

  // When pasted text starts or ends like its neighbor, several caret offsets explain the edit.
  const suffixStart = previous.length - suffixLength;
  const caretOffsets = boundaries.filter(
    (offset) => offset >= suffixStart && offset <= prefixLength,
  );
  const start =
    selectCaretOffset(previous, caretOffsets) ??
    boundaries.findLast((offset) => offset <= prefixLength) ??
    0;
  const deletedLength = Math.max(0, previous.length - next.length);
  const minEnd = Math.max(suffixStart, start + deletedLength);
  const after = previous.slice(boundaries.find((offset) => offset >= minEnd));
  return {
    before: previous.slice(0, start),
    insertion: next.slice(start, next.length - after.length),
    after,
  };
}
