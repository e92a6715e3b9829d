/** Chinese and Japanese keyboards type the full-width and lenticular forms for the bracket keys. */
export const STAGE_DIRECTION = /[[［【][^[\]［］【】]*[\]］】]/g;

export type Segment = { text: string; isDirection: boolean };

/** Splits `line.slice(start, end)` into speech and stage directions, judged on the whole line. */
export function splitSegments(line: string, start = 0, end = line.length): Segment[] {
  const segments: Segment[] = [];
  let offset = 0;

  function addSegment(segmentEnd: number, isDirection: boolean): void {
    const text = line.slice(Math.max(offset, start), Math.min(segmentEnd, end));
    if (text !== '') segments.push({ text, isDirection });
    offset = segmentEnd;
  }

  for (const match of line.matchAll(STAGE_DIRECTION)) {
    addSegment(match.index, false);
    addSegment(match.index + match[0].length, true);
  }
  addSegment(line.length, false);
  return segments;
}
