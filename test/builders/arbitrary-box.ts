import * as fc from 'fast-check';

import type { Rectangle } from '../../src/lib/geometry';

function drawThousandths(min: number, max: number): fc.Arbitrary<number> {
  return fc.integer({ min, max }).map((value) => value / 1000);
}

/** A normalized box, which can lie partly outside the frame. */
export const arbitraryBox: fc.Arbitrary<Rectangle> = fc.record({
  x: drawThousandths(-50, 900),
  y: drawThousandths(-50, 900),
  width: drawThousandths(60, 900),
  height: drawThousandths(60, 900),
});
