/** Chinese and Japanese keyboards type the full-width and lenticular forms for the bracket keys. */
export const STAGE_DIRECTION = /[[［【][^[\]［］【】]*[\]］】]/g;

export type Segment = { text: string; isDirection: boolean };

/** Cuts `line` at `partEnds`, and each part into speech and stage directions. */
export function splitSegments(line: string, partEnds: readonly number[]): Segment[][] {
  // A direction can span parts, so it is found on the whole line.
  const edges = [...line.matchAll(STAGE_DIRECTION)].flatMap(({ 0: text, index }) => [
    index,
    index + text.length,
  ]);
  let edgeIndex = 0;
  let offset = 0;

  return partEnds.map((partEnd) => {
    const segments: Segment[] = [];
    while (offset < partEnd) {
      const edge = edges[edgeIndex] ?? Infinity;
      const text = line.slice(offset, Math.min(edge, partEnd));
      if (text !== '') segments.push({ text, isDirection: edgeIndex % 2 === 1 });
      offset = Math.min(edge, partEnd);
      if (offset === edge) edgeIndex++;
    }
    return segments;
  });
}
