import * as fc from 'fast-check';

import { measureLuminance, type LumaPlane } from './luminance';

const WHOLE_PLANE = { x: 0, y: 0, width: 1, height: 1 };

/** A 64 x 48 plane whose row padding is white. */
function buildPlane(getPixel: (column: number, row: number) => number): LumaPlane {
  const pixels = new Uint8Array(80 * 48).map((_, index) =>
    index % 80 < 64 ? getPixel(index % 80, Math.floor(index / 80)) : 255,
  );
  return { pixels, width: 64, height: 48, bytesPerRow: 80, isVideoRange: false };
}

test('reads only the pixels inside the box', () => {
  const plane = buildPlane((column, row) => (column >= 32 && row < 24 ? 51 : 255));

  expect(measureLuminance(plane, { x: 0.5, y: 0, width: 0.5, height: 0.5 })).toEqual({
    meanLuminance: 0.2,
    clippedRatio: 0,
  });
});

test('averages a gradient to within 0.01', () => {
  const plane = buildPlane((column, row) => column + 2 * row);

  expect(measureLuminance(plane, WHOLE_PLANE)?.meanLuminance).toBeCloseTo((31.5 + 47) / 255, 2);
});

test.each([
  [10, 0],
  [16, 0],
  [89, 1 / 3],
  [235, 1],
  [250, 1],
])('the video-range value %p is a luminance of %p', (value, expected) => {
  const plane = { ...buildPlane(() => value), isVideoRange: true };

  expect(measureLuminance(plane, WHOLE_PLANE)?.meanLuminance).toBeCloseTo(expected);
});

test('a pixel is clipped from a luminance of 0.98', () => {
  const plane = buildPlane((column) => (column < 16 ? 250 : 249));

  expect(measureLuminance(plane, WHOLE_PLANE)?.clippedRatio).toBe(0.25);
});

test('a box that crosses the edge reads neither padding nor outside the plane', () => {
  const plane = buildPlane(() => 51);
  const position = fc.double({ min: -0.4, max: 0.9, noNaN: true });

  fc.assert(
    fc.property(position, position, (x, y) => {
      expect(measureLuminance(plane, { x, y, width: 0.5, height: 0.5 })?.meanLuminance).toBe(0.2);
    }),
  );
});

test.each([
  ['outside the plane', { ...WHOLE_PLANE, x: 1.2 }],
  ['without a width', { ...WHOLE_PLANE, width: 0 }],
  ['with a NaN position', { ...WHOLE_PLANE, y: NaN }],
])('a box %s has no luminance', (_name, box) => {
  expect(
    measureLuminance(
      buildPlane(() => 51),
      box,
    ),
  ).toBeNull();
});
