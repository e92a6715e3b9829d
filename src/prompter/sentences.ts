import { LINE_BREAK } from './lines';
import { STAGE_DIRECTION } from './stage-directions';
import { HAN, KANA } from './word-count';

const TERMINAL_MARKS = '.!?…．。｡！？؟।';
/** Closing quotes and brackets, and Markdown's emphasis marks. */
const CLOSING_MARKS = `"'”’»)）」』*_`;
const EMOJI_PARTS = '\\p{Extended_Pictographic}\\p{Emoji_Modifier}\\p{M}\\u200D';
/** Nothing after the marks is required, so a long run of them causes no backtracking. */
const ENDING = new RegExp(`[${TERMINAL_MARKS}]+[${CLOSING_MARKS}]*[\\s${EMOJI_PARTS}]*`, 'gu');
const ENDING_WITH_BREAK = /[\s。｡！？]/;
/** Chinese and Japanese typed with these marks have no space after them. */
const ENDING_BEFORE_CJK = /[!?．]$/;
const CJK_START = new RegExp(`^[${HAN}${KANA}]`, 'u');

/** Text whose following period ends no sentence: a title or a dotted abbreviation. */
const ABBREVIATION = /(?:^|[\s(])(?:mrs?|ms|dr|prof|st|vs|jr|sr|approx|(?:[a-z]\.)+[a-z])$/i;
const INITIAL = /(?:^|\s)[A-HJ-Z]$/;
/** Like a quotation or an ellipsis, these abbreviations may or may not end their sentence. */
const FINAL_ABBREVIATION = /\s(?:etc|inc|ltd|co|corp)$/i;
const SOFT_ENDING = new RegExp(`[${CLOSING_MARKS}…]|\\.\\.`);
const CONTINUATION = /^(?:\p{Ll}|[とっ、，]|라고|하고)/u;
const LETTER = /\p{L}/u;
const CONTEXT_LENGTH = 12;

function isSentenceEnd(before: string, ending: string, after: string): boolean {
  if (ending.trim() === '.' && (ABBREVIATION.test(before) || INITIAL.test(before))) return false;
  const isSoft = SOFT_ENDING.test(ending) || FINAL_ABBREVIATION.test(before);
  if (isSoft && CONTINUATION.test(after)) return false;
  return (
    ENDING_WITH_BREAK.test(ending) || (ENDING_BEFORE_CJK.test(ending) && CJK_START.test(after))
  );
}

/** Returns the offset at which each sentence of `line` after the first one starts. */
export function findSentenceStarts(line: string): number[] {
  const speech = line.replace(STAGE_DIRECTION, (direction) => '#'.repeat(direction.length));
  const starts: number[] = [];
  let offset = 0;
  // A sentence needs a letter, so a list number stays with its item.
  let hasLetter = false;
  for (const { 0: ending, index } of speech.matchAll(ENDING)) {
    hasLetter ||= LETTER.test(speech.slice(offset, index));
    offset = index + ending.length;
    const before = speech.slice(Math.max(0, index - CONTEXT_LENGTH), index);
    const after = speech.slice(offset, offset + CONTEXT_LENGTH);
    if (hasLetter && after !== '' && isSentenceEnd(before, ending, after)) {
      starts.push(offset);
      hasLetter = false;
    }
  }
  return starts;
}

/** Puts each sentence on its own line. Only white space changes. */
export function splitIntoSentences(body: string): string {
  return body
    .split(LINE_BREAK)
    .flatMap((line) => {
      const starts = [0, ...findSentenceStarts(line)];
      return starts.map((start, index) =>
        index + 1 < starts.length
          ? line.slice(start, starts[index + 1]).trimEnd()
          : line.slice(start),
      );
    })
    .join('\n');
}
