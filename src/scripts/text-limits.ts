import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { LINE_BREAK, splitLines } from '../prompter/lines';
import { STAGE_DIRECTION } from '../prompter/stage-directions';

/** Both limits are in UTF-16 code units. */
export const MAX_TITLE_LENGTH = 80;
export const MAX_BODY_LENGTH = 20_000;

/** Cuts `text` to at most `maxLength` code units, never inside a grapheme cluster. */
export function truncateText(text: string, maxLength: number): string {
  let length = 0;
  for (const grapheme of splitGraphemes(text)) {
    if (length + grapheme.length > maxLength) break;
    length += grapheme.length;
  }
  return text.slice(0, length);
}

function isLowSurrogate(text: string, index: number): boolean {
  return (text.charCodeAt(index) & 0xfc00) === 0xdc00;
}

/** Splits `next` around the part that an edit of `previous` inserted. */
function splitAroundInsertion(previous: string, next: string): [string, string, string] {
  const sharedLength = Math.min(previous.length, next.length);
  let start = 0;
  while (start < sharedLength && previous[start] === next[start]) start++;
  let suffixLength = 0;
  while (
    suffixLength < sharedLength - start &&
    previous.at(-1 - suffixLength) === next.at(-1 - suffixLength)
  ) {
    suffixLength++;
  }
  let end = next.length - suffixLength;
  if (isLowSurrogate(next, start)) start--;
  if (isLowSurrogate(next, end)) end++;
  return [next.slice(0, start), next.slice(start, end), next.slice(end)];
}

export type LimitedText = { text: string; isTruncated: boolean };

/** Fits an edit into `maxLength` by shortening what it inserted, so no earlier text is lost. */
export function limitEdit(previous: string, edited: string, maxLength: number): LimitedText {
  // SQLite ends a string at NUL, which would drop the rest of the text.
  const next = edited.replaceAll('\0', '');
  if (next.length <= maxLength) return { text: next, isTruncated: false };

  const [before, insertion, after] = splitAroundInsertion(previous, next);
  const compact = insertion.normalize('NFC').replaceAll('\r\n', '\n');
  const kept = truncateText(compact, maxLength - before.length - after.length);
  return { text: before + kept + after, isTruncated: kept.length < compact.length };
}

export function limitTitleEdit(previous: string, edited: string): LimitedText {
  return limitEdit(previous, edited.split(LINE_BREAK).join(' '), MAX_TITLE_LENGTH);
}

/** Returns the first line that is more than a stage direction, or else the first line. */
export function findOpeningLine(lines: readonly string[]): string | undefined {
  return lines.find((line) => line.replace(STAGE_DIRECTION, '').trim() !== '') ?? lines[0];
}

/** Returns the typed title, or else the body's opening line, or else undefined. */
export function resolveTitle(typedTitle: string, body: string): string | undefined {
  const title = splitLines(typedTitle)[0] ?? findOpeningLine(splitLines(body));
  return title === undefined
    ? undefined
    : truncateText(title, MAX_TITLE_LENGTH).trim() || undefined;
}
