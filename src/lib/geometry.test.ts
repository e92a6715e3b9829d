import * as fc from 'fast-check';

import { arbitraryBox } from '../../test/builders/arbitrary-box';
import { findLargestBox, getCoverRectangle, mapUprightToPreview, type Rectangle } from './geometry';

const FRAME = { width: 900, height: 1600 };

test('a taller view crops the sides of the frame', () => {
  expect(getCoverRectangle(FRAME, { width: 400, height: 800 })).toEqual({
    x: -25,
    y: 0,
    width: 450,
    height: 800,
  });
});

test('a wider view crops the top and bottom of the frame', () => {
  expect(getCoverRectangle(FRAME, { width: 450, height: 600 })).toEqual({
    x: 0,
    y: -100,
    width: 450,
    height: 800,
  });
});

test('a box at the left of the frame is at the right of the cropped preview', () => {
  const box = { x: 0.25, y: 0.25, width: 0.25, height: 0.5 };

  expect(mapUprightToPreview(box, FRAME, { width: 400, height: 800 })).toEqual({
    x: 200,
    y: 200,
    width: 112.5,
    height: 400,
  });
});

describe('findLargestBox', () => {
  test('returns a box with the largest area', () => {
    const getArea = (box: Rectangle) => box.width * box.height;
    fc.assert(
      fc.property(fc.array(arbitraryBox, { minLength: 1 }), (candidates) => {
        expect(getArea(findLargestBox(candidates)!)).toBe(Math.max(...candidates.map(getArea)));
      }),
    );
  });

  test('returns null for no boxes', () => {
    expect(findLargestBox([])).toBeNull();
  });
});
