import type { Size } from '../lib/geometry';
import { computeSum } from '../lib/math';
import type { ScriptLine } from './parse-script';
import { findSentenceStarts } from './sentences';
import { splitSegments, type Segment } from './stage-directions';
import { breakWideWords, countFittingTokens, measureWords, type Token } from './text-layout';
import { countUnits, countWordEquivalents } from './word-count';

export const LINE_HEIGHT_RATIO = 1.25;

/** A line of up to this many words shrinks to fit instead of being paged. */
const MAX_UNPAGED_WORD_COUNT = 14;
const MIN_FONT_SIZE = 11;
/** A sentence or clause end is used only when the page before it is at least this full. */
const MIN_PAGE_FILL = 0.35;
const CLAUSE_END = /[,;:—–、，；：]["'”’」』)）]*\s*$/;

export type Page = {
  segments: Segment[];
  fontSize: number;
  /** The line's progress, from 0 to 1, at which the page appears. */
  startProgress: number;
};

/** `area` is the space for the text, in points, and `fontSize` the preferred size. */
type PageLayout = { area: Size; fontSize: number; isJapanese: boolean };

function countRows(area: Size, fontSize: number): number {
  return Math.max(1, Math.floor(area.height / (fontSize * LINE_HEIGHT_RATIO)));
}

function findFittingFontSize(text: string, { area, fontSize }: PageLayout): number | null {
  const words = measureWords(text);
  const totalWidth = computeSum(words.map(({ width }) => width));
  for (let size = fontSize; size >= MIN_FONT_SIZE; size--) {
    const rowWidth = area.width / size;
    const rowCount = countRows(area, size);
    // Wrapping a very long word at every size is slow, and the total rules most sizes out.
    if (totalWidth > rowWidth * rowCount) continue;
    const tokens = breakWideWords(words, rowWidth);
    if (countFittingTokens(tokens, 0, rowWidth, rowCount) === tokens.length) return size;
  }
  return null;
}

/** Returns the end offset of each page of `text`. */
function findPageEnds(text: string, { area, fontSize }: PageLayout): number[] {
  const rowWidth = area.width / fontSize;
  const tokens = breakWideWords(measureWords(text), rowWidth);
  const sentenceStarts = new Set([...findSentenceStarts(text), text.length]);
  const endsSentence = (token: Token): boolean => sentenceStarts.has(token.end);
  const endsClause = (token: Token): boolean => CLAUSE_END.test(token.text);

  const pageEnds: number[] = [];
  for (let startIndex = 0; startIndex < tokens.length;) {
    const fittingCount = countFittingTokens(
      tokens,
      startIndex,
      rowWidth,
      countRows(area, fontSize),
    );
    const firstCandidateIndex = startIndex + Math.floor(fittingCount * MIN_PAGE_FILL);
    const candidates = tokens.slice(firstCandidateIndex, startIndex + fittingCount);
    const lastToken =
      candidates.findLast(endsSentence) ?? candidates.findLast(endsClause) ?? candidates.at(-1);
    if (lastToken === undefined) break;
    pageEnds.push(lastToken.end);
    startIndex = firstCandidateIndex + candidates.indexOf(lastToken) + 1;
  }
  return pageEnds;
}

/** A page that holds only a stage direction still gets the time of one word. */
function computePageWeight(segments: readonly Segment[], isJapanese: boolean): number {
  const speech = segments.map(({ text, isDirection }) => (isDirection ? ' ' : text)).join('');
  return Math.max(1, countWordEquivalents(countUnits(speech), isJapanese));
}

/** Splits a line into pages that fit `layout.area` and share the line's time by word count. */
export function paginateLine({ text, wordCount }: ScriptLine, layout: PageLayout): Page[] {
  const fittingSize =
    wordCount <= MAX_UNPAGED_WORD_COUNT ? findFittingFontSize(text, layout) : null;
  const pageEnds = fittingSize === null ? findPageEnds(text, layout) : [text.length];
  const pageSegments = splitSegments(text, pageEnds);
  const weights = pageSegments.map((segments) => computePageWeight(segments, layout.isJapanese));
  const totalWeight = computeSum(weights);
  let startWeight = 0;
  return pageSegments.map((segments, index) => {
    const startProgress = startWeight / totalWeight;
    startWeight += weights[index] ?? 0;
    return { segments, fontSize: fittingSize ?? layout.fontSize, startProgress };
  });
}

export function findPageIndex(pages: readonly Page[], lineProgress: number): number {
  return pages.findLastIndex(({ startProgress }) => startProgress <= lineProgress);
}
