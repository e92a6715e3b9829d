import type { Detection, FaceDetection } from '@mediapipe/face_detection';

import { findLargestBox, type Rectangle } from '../../../src/lib/geometry';
import { createCanvasContext } from '../../canvas';
import type { CameraSource } from '../camera-source';

type DetectFace = CameraSource['detectFace'];

/** face_detection.js has no module exports under Metro; as a classic script it defines a global. */
function loadDetectorClass(): Promise<typeof FaceDetection> {
  return new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = '/mediapipe/face_detection.js';
    script.onload = () => resolve(Reflect.get(window, 'FaceDetection'));
    script.onerror = () => reject(new Error(`Failed to load ${script.src}.`));
    document.head.append(script);
  });
}

function getDetectionBox({ boundingBox }: Detection): Rectangle {
  const { xCenter, yCenter, width, height } = boundingBox;
  return { x: xCenter - width / 2, y: yCenter - height / 2, width, height };
}

async function createFaceDetector(): Promise<DetectFace> {
  const Detector = await loadDetectorClass();
  const detector = new Detector({ locateFile: (fileName) => `/mediapipe/${fileName}` });
  let box: Rectangle | null = null;
  detector.setOptions({ model: 'short', minDetectionConfidence: 0.5 });
  detector.onResults(({ detections }) => {
    box = findLargestBox(detections.map(getDetectionBox));
  });
  // The first detection compiles shaders and blocks the page, so it runs before a session starts.
  await detector.send({ image: createCanvasContext({ width: 16, height: 16 }).canvas });

  return async (frame) => {
    await detector.send({ image: frame });
    return box;
  };
}

let detectorRequest: Promise<DetectFace> | undefined;

/** Loads MediaPipe's detector on the first call, and shares it between sessions. */
export function loadFaceDetector(): Promise<DetectFace> {
  return (detectorRequest ??= createFaceDetector());
}
