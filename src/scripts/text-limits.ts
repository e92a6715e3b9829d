import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { LINE_BREAK, splitLines } from '../prompter/lines';
import { STAGE_DIRECTION } from '../prompter/stage-directions';
import { diffEdit } from './diff-edit';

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

type LimitedText = { text: string; isTruncated: boolean };

/** Fits an edit into `maxLength` by shortening what it inserted, so no earlier text is lost. */
export function limitEdit(previous: string, edited: string, maxLength: number): LimitedText {
  // SQLite ends a string at NUL, which would drop the rest of the text.
  const next = edited.replaceAll('\0', '');
  if (next.length <= maxLength) return { text: next, isTruncated: false };

  const { before, insertion, after } = diffEdit(previous, next);
  const head = before + insertion.normalize('NFC').replaceAll('\r\n', '\n');
  // The insertion can extend the last grapheme of `before`, so the two are cut together.
  const keptLength = Math.max(before.length, truncateText(head, maxLength - after.length).length);
  return { text: head.slice(0, keptLength) + after, isTruncated: keptLength < head.length };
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
