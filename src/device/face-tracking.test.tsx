import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { native } from '../../test/fakes/native';
import { openSession, waitForResult } from '../../test/fakes/native/capture-harness';
import { emitFrame, type Scene } from '../../test/fakes/native/vision-camera-frame';
import { mapUprightToPreview, type Rectangle } from '../lib/geometry';

const VIEW_SIZE = { width: 393, height: 852 };

/** In pixels of the default 90 x 160 scene. A luma of 153 is a luminance of 0.6. */
const FACE = { x: 9, y: 32, width: 27, height: 40, luma: 153 };
const FACE_BOX = { x: 0.1, y: 0.2, width: 0.3, height: 0.25 };

const onFrame = jest.fn();

async function openPreview() {
  onFrame.mockClear();
  const session = await openSession({ onFrame });
  render(<session.Preview />);
  fireEvent(screen.getByTestId('native-preview'), 'layout', { nativeEvent: { layout: VIEW_SIZE } });
  return session;
}

/** Emits `scene` and returns what `onFrame` received for it. */
function measureScene(scene: Partial<Scene>) {
  onFrame.mockClear();
  emitFrame(scene);
  jest.runOnlyPendingTimers();
  expect(onFrame).toHaveBeenCalledTimes(1);
  return onFrame.mock.calls[0][0];
}

function matchBox(box: Rectangle, digitCount = 6) {
  const entries = Object.entries(box);
  return Object.fromEntries(
    entries.map(([key, value]) => [key, expect.closeTo(value, digitCount)]),
  );
}

describe('sampling', () => {
  test('measures one frame in 500 ms of a 30 fps stream', async () => {
    await openPreview();
    for (let index = 0; index < 90; index++) emitFrame({ timeMs: 7_000_010 + (index * 1000) / 30 });
    jest.runOnlyPendingTimers();
    expect(onFrame).toHaveBeenCalledTimes(6);
  });

  test('disposes measured and skipped frames', async () => {
    await openPreview();
    const frames = [0, 33].map((timeMs) => emitFrame({ timeMs, faces: [FACE] }));
    expect(frames.map((frame) => frame.isValid)).toEqual([false, false]);
  });

  test('drops a sample that arrives after close', async () => {
    const session = await openPreview();
    native.sampleDelayMs = 500;
    emitFrame({ faces: [FACE] });
    await waitForResult(session.close());
    expect(onFrame).not.toHaveBeenCalled();
  });

  test("sends a retake's frames to the retake alone", async () => {
    const onPreviousFrame = jest.fn();
    const previous = await openSession({ onFrame: onPreviousFrame });
    await waitForResult(previous.close());
    await openPreview();
    expect(measureScene({ faces: [FACE] })).not.toBeNull();
    expect(onPreviousFrame).not.toHaveBeenCalled();
  });
});

describe('the face box', () => {
  test('is null without a face', async () => {
    await openPreview();
    expect(measureScene({ faces: [] })).toBeNull();
  });

  test('is null in the sample after the face leaves', async () => {
    await openPreview();
    measureScene({ timeMs: 0, faces: [FACE] });
    expect(measureScene({ timeMs: 500, faces: [] })).toBeNull();
  });

  test('is normalized, upright and unmirrored', async () => {
    await openPreview();
    expect(measureScene({ faces: [FACE] }).box).toEqual(matchBox(FACE_BOX));
  });

  test('belongs to the largest face', async () => {
    await openPreview();
    const smallFace = { x: 60, y: 100, width: 20, height: 20, luma: 50 };
    const faces = [smallFace, FACE, { ...smallFace, y: 10 }];
    expect(measureScene({ faces }).box).toEqual(matchBox(FACE_BOX));
  });

  test('is found for a face of 11% of the width', async () => {
    await openPreview();
    expect(measureScene({ faces: [{ ...FACE, width: 10, height: 12 }] })).not.toBeNull();
  });

  test('lands on an off-center face in a rotated 640 x 480 buffer with padded rows', async () => {
    native.videoResolution = { width: 640, height: 480 };
    const session = await openPreview();
    const face = measureScene({
      size: { width: 480, height: 640 },
      orientation: 'right',
      rowPadding: 64,
      faces: [{ x: 110, y: 128, width: 100, height: 160, luma: 153 }],
    });

    // The preview scales by 852 / 640, crops 123 points from each side, and mirrors.
    const brackets = { x: 236.44, y: 170.4, width: 133.125, height: 213 };
    expect(mapUprightToPreview(face.box, session.frameSize, VIEW_SIZE)).toEqual(
      matchBox(brackets, 1),
    );
    expect(face.meanLuminance).toBeCloseTo(0.6, 6);
  });
});

describe('the luminance', () => {
  test.each(['up', 'left', 'down', 'right'] as const)(
    "is the face's with orientation %s",
    async (orientation) => {
      await openPreview();
      expect(measureScene({ orientation, faces: [FACE] }).meanLuminance).toBeCloseTo(0.6, 6);
    },
  );

  test.each([
    ['top left', { x: -10, y: -15 }],
    ['bottom right', { x: 75, y: 140 }],
  ])('covers the visible part of a face that overlaps the %s corner', async (_name, position) => {
    await openPreview();
    expect(measureScene({ faces: [{ ...FACE, ...position }] }).meanLuminance).toBeCloseTo(0.6, 6);
  });

  test('treats 235 as clipped white in video range', async () => {
    await openPreview();
    const scene: Partial<Scene> = {
      pixelFormat: 'yuv-420-8-bit-video',
      faces: [{ ...FACE, luma: 235 }],
    };
    expect(measureScene(scene)).toMatchObject({ meanLuminance: 1, clippedRatio: 1 });
  });
});

if (Platform.OS === 'ios') {
  describe('on iOS', () => {
    test('reports no face before the preview is mounted', async () => {
      await openSession({ onFrame });
      expect(measureScene({ faces: [FACE] })).toBeNull();
    });

    test('reports no face while the preview layer cannot convert it', async () => {
      await openPreview();
      native.isPreviewConnected = false;
      expect(measureScene({ faces: [FACE] })).toBeNull();
    });
  });
}

if (Platform.OS === 'android') {
  describe('on Android', () => {
    test('disposes the frame when detection throws', async () => {
      jest.spyOn(console, 'error').mockImplementation();
      await openPreview();
      native.failsFaceDetection = true;
      expect(emitFrame({ faces: [FACE] }).isValid).toBe(false);
    });

    test('maps a face in a 4:3 frame to the 16:9 video', async () => {
      await openPreview();
      // The video shows the middle 90 of these 120 columns.
      const scene = { size: { width: 120, height: 160 }, faces: [{ ...FACE, x: FACE.x + 15 }] };
      expect(measureScene(scene).box).toEqual(matchBox(FACE_BOX));
    });
  });
}
