import type { CameraOutputConfiguration } from 'react-native-vision-camera';

import type { FaceMeasurement } from '../analysis/types';
import type { Size } from '../lib/geometry';
import type { CaptureOptions } from '../services/capture';
import { createFaceSource } from './face-source';
import type { FaceSourceOptions } from './face-source-types';
import { getPortraitSize, mapAnalyzedToRecorded } from './frame-geometry';
import { createFrameSampler } from './frame-sampler';
import { getFrameStream } from './frame-stream';

type FaceTrackingOptions = FaceSourceOptions & {
  resolution: Size;
  onFrame: CaptureOptions['onFrame'];
};

type FaceTracking = {
  /** Add these to the camera session. */
  outputs: CameraOutputConfiguration[];
  stop: () => void;
};

/** Connects the frame stream, the platform's face source and `onFrame`. */
export function startFaceTracking(options: FaceTrackingOptions): FaceTracking {
  const stream = getFrameStream(options.resolution);
  const faceSource = createFaceSource(options);
  let isStopped = false;

  function handleSample(face: FaceMeasurement | null, bufferSize: Size): void {
    // A sample can already be queued for the JS thread when tracking stops.
    if (isStopped) return;
    const box =
      face && mapAnalyzedToRecorded(face.box, getPortraitSize(bufferSize), options.getFrameSize());
    options.onFrame(box && { ...face, box });
  }

  stream.setCallback(createFrameSampler(faceSource.findFaceBox, handleSample));

  return {
    outputs: [{ output: stream.output, mirrorMode: 'off' }, ...faceSource.outputs],
    stop() {
      isStopped = true;
      stream.setCallback(undefined);
      faceSource.release();
    },
  };
}
