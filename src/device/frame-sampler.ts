import { Platform } from 'react-native';
import type { Frame } from 'react-native-vision-camera';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';

import { measureLuminance } from '../analysis/luminance';
import { SAMPLE_INTERVAL_MS, type FaceMeasurement } from '../analysis/types';
import type { Rectangle, Size } from '../lib/geometry';
import type { FaceSource } from './face-source-types';
import { mapUprightToBuffer } from './frame-geometry';

/** `Frame.timestamp` is in seconds on iOS and in nanoseconds on Android. */
const MS_PER_TIMESTAMP_UNIT = Platform.OS === 'ios' ? 1e3 : 1e-6;

function measureFace(frame: Frame, box: Rectangle): FaceMeasurement | null {
  'worklet';
  const lumaPlane = frame.getPlanes()[0];
  if (lumaPlane === undefined) return null;
  const luminance = measureLuminance(
    {
      pixels: new Uint8Array(lumaPlane.getPixelBuffer()),
      // On Android the plane's width includes row padding, and the frame's bytesPerRow is 0.
      width: frame.width,
      height: frame.height,
      bytesPerRow: lumaPlane.bytesPerRow,
      isVideoRange: frame.pixelFormat === 'yuv-420-8-bit-video',
    },
    mapUprightToBuffer(box, frame.orientation),
  );
  if (luminance === null) return null;
  return { box, meanLuminance: luminance.meanLuminance, clippedRatio: luminance.clippedRatio };
}

/**
 * Returns a worklet that measures the first frame of each sample interval and disposes every frame.
 * `onSample` runs on the JS thread. Its `face.box` is normalized to the analyzed frame.
 */
export function createFrameSampler(
  findFaceBox: FaceSource['findFaceBox'],
  onSample: (face: FaceMeasurement | null, bufferSize: Size) => void,
): (frame: Frame) => void {
  const lastIntervalIndex = createSynchronizable(-1);

  return (frame) => {
    'worklet';
    try {
      const timestampMs = frame.timestamp * MS_PER_TIMESTAMP_UNIT;
      const intervalIndex = Math.floor(timestampMs / SAMPLE_INTERVAL_MS);
      if (intervalIndex === lastIntervalIndex.getBlocking()) return;
      lastIntervalIndex.setBlocking(intervalIndex);

      const box = findFaceBox(frame);
      const face = box === null ? null : measureFace(frame, box);
      scheduleOnRN(onSample, face, { width: frame.width, height: frame.height });
    } finally {
      // The camera stalls once its few buffers are all held.
      frame.dispose();
    }
  };
}
