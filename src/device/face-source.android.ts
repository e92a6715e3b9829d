// Importing the detector creates native objects, and iOS does not link it.
import { createFaceDetector, type FaceDetector } from 'react-native-vision-camera-face-detector';

import { findLargestBox } from '../lib/geometry';
import type { FaceSource } from './face-source-types';

/** A share of the frame's width. The default of 0.15 misses faces that still get a score. */
const MIN_FACE_SIZE = 0.1;

/** Never disposed, because a detection can still be running when its session closes. */
let sharedDetector: FaceDetector | undefined;

export function createFaceSource(): FaceSource {
  sharedDetector ??= createFaceDetector({
    performanceMode: 'fast',
    minFaceSize: MIN_FACE_SIZE,
    autoMode: false,
  });
  const detector = sharedDetector;

  return {
    outputs: [],
    findFaceBox: (frame) => {
      'worklet';
      // Without autoMode, `bounds` is in pixels of the upright frame.
      const boxes = detector.detectFaces(frame).map(({ bounds, frameWidth, frameHeight }) => ({
        x: bounds.x / frameWidth,
        y: bounds.y / frameHeight,
        width: bounds.width / frameWidth,
        height: bounds.height / frameHeight,
      }));
      return findLargestBox(boxes);
    },
    release: () => {},
  };
}
