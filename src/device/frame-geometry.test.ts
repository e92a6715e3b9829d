import * as fc from 'fast-check';

import { arbitraryBox } from '../../test/builders/arbitrary-box';
import { DEFAULT_SCENE, FakeFrame } from '../../test/fakes/native/vision-camera-frame';
import { mapUprightToPreview, type Rectangle, type Size } from '../lib/geometry';
import {
  getPortraitSize,
  mapAnalyzedToRecorded,
  mapPreviewToUpright,
  mapUprightToBuffer,
} from './frame-geometry';

const FACE_LUMA = 200;

const arbitrarySize = fc.record({
  width: fc.integer({ min: 200, max: 4000 }),
  height: fc.integer({ min: 200, max: 4000 }),
});

function expectBoxesToMatch(actual: Rectangle | null, expected: Rectangle) {
  for (const key of ['x', 'y', 'width', 'height'] as const)
    expect(actual?.[key]).toBeCloseTo(expected[key], 8);
}

/** Returns the normalized bounds of the face's pixels. */
function findFacePixels(frame: FakeFrame) {
  const [plane] = frame.getPlanes();
  const indexes = [...new Uint8Array(plane.getPixelBuffer()).entries()]
    .filter(([, luma]) => luma === FACE_LUMA)
    .map(([index]) => index);
  const [first, last] = [indexes[0], indexes[indexes.length - 1]];
  const [left, top] = [first % plane.bytesPerRow, Math.floor(first / plane.bytesPerRow)];
  const [right, bottom] = [last % plane.bytesPerRow, Math.floor(last / plane.bytesPerRow)];
  return {
    x: left / frame.width,
    y: top / frame.height,
    width: (right + 1 - left) / frame.width,
    height: (bottom + 1 - top) / frame.height,
  };
}

describe('mapUprightToBuffer', () => {
  test.each(['up', 'left', 'down', 'right'] as const)(
    'matches a pixel array rotated for %s',
    (orientation) => {
      const size = { width: 24, height: 40 };
      const faces = fc.record({
        x: fc.nat(12),
        y: fc.nat(20),
        width: fc.integer({ min: 1, max: 12 }),
        height: fc.integer({ min: 1, max: 20 }),
        luma: fc.constant(FACE_LUMA),
      });
      fc.assert(
        fc.property(faces, fc.nat(16), (face, rowPadding) => {
          const frame = new FakeFrame(
            { ...DEFAULT_SCENE, size, faces: [face], rowPadding },
            orientation,
          );
          const box = {
            x: face.x / size.width,
            y: face.y / size.height,
            width: face.width / size.width,
            height: face.height / size.height,
          };
          expectBoxesToMatch(mapUprightToBuffer(box, orientation), findFacePixels(frame));
        }),
      );
    },
  );
});

describe('mapPreviewToUpright', () => {
  test('inverts mapUprightToPreview', () => {
    fc.assert(
      fc.property(arbitraryBox, arbitrarySize, arbitrarySize, (box, frame, view) => {
        const previewBox = mapUprightToPreview(box, frame, view);
        expectBoxesToMatch(mapPreviewToUpright(previewBox, frame, view), box);
      }),
    );
  });
});

describe('mapAnalyzedToRecorded', () => {
  test('keeps a box when the aspect ratios are equal', () => {
    fc.assert(
      fc.property(arbitraryBox, arbitrarySize, (box, size) => {
        const doubleSize = { width: size.width * 2, height: size.height * 2 };
        expectBoxesToMatch(mapAnalyzedToRecorded(box, size, doubleSize), box);
      }),
    );
  });

  test("keeps a box's shape in pixels", () => {
    const getShape = (box: Rectangle, size: Size) =>
      (box.width * size.width) / (box.height * size.height);
    fc.assert(
      fc.property(arbitraryBox, arbitrarySize, arbitrarySize, (box, analyzed, recorded) => {
        const mapped = mapAnalyzedToRecorded(box, analyzed, recorded);
        fc.pre(mapped !== null);
        expect(getShape(mapped, recorded)).toBeCloseTo(getShape(box, analyzed), 8);
      }),
    );
  });

  test.each([0, 0.9])('returns null for a box at x = %d, in the cropped margin', (x) => {
    const box = { x, y: 0.3, width: 0.1, height: 0.1 };
    const [analyzed, recorded] = [
      { width: 480, height: 640 },
      { width: 1080, height: 1920 },
    ];
    expect(mapAnalyzedToRecorded(box, analyzed, recorded)).toBeNull();
  });
});

test.each([
  [1920, 1080],
  [1080, 1920],
])('getPortraitSize makes %i x %i upright', (width, height) => {
  expect(getPortraitSize({ width, height })).toEqual({ width: 1080, height: 1920 });
});
