import { LINE_BREAK } from './lines';
import { STAGE_DIRECTION } from './stage-directions';
import { HAN, KANA } from './word-count';

const CLOSERS = `"'”’»)）」』`;
const SENTENCE_END = new RegExp(
  [
    `[。｡！？][。｡！？!?]*[${CLOSERS}]*\\s*`,
    `[.!?…．]+[${CLOSERS}]*\\s+`,
    // Chinese and Japanese typed with ASCII marks have no space after them.
    `[!?．]+(?=[${HAN}${KANA}])`,
  ].join('|'),
  'gu',
);
/** Text whose following period ends no sentence: a title, an initial or a dotted abbreviation. */
const ABBREVIATION = /(?:^|[\s(])(?:(?:mrs?|ms|dr|prof|st|vs|jr|sr|approx)|(?:[a-z]\.)+[a-z])$/i;
const INITIAL = /(?:^|\s)[A-HJ-Z]$/;
const LIST_NUMBER = /^\s*\d+$/;
/** After a quotation or an ellipsis, these continue the sentence. */
const CONTINUATION = /^(?:\p{Ll}|[とっ、，]|라고|하고)/u;
const SOFT_ENDING = new RegExp(`[${CLOSERS}…]|\\.\\.`);
const CONTEXT_LENGTH = 12;

/** Returns the offset at which each sentence of `line` after the first one starts. */
export function findSentenceStarts(line: string): number[] {
  const speech = line.replace(STAGE_DIRECTION, (direction) => '_'.repeat(direction.length));
  const starts: number[] = [];
  for (const { 0: ending, index } of speech.matchAll(SENTENCE_END)) {
    const start = index + ending.length;
    const before = speech.slice(Math.max(0, index - CONTEXT_LENGTH), index);
    const isAbbreviation =
      ending.trim() === '.' && [ABBREVIATION, INITIAL, LIST_NUMBER].some((re) => re.test(before));
    const isContinued =
      SOFT_ENDING.test(ending) && CONTINUATION.test(speech.slice(start, start + CONTEXT_LENGTH));
    if (start < line.length && !isAbbreviation && !isContinued) starts.push(start);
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
