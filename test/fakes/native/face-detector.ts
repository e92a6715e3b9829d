import type { Face, FaceDetectorOptions } from 'react-native-vision-camera-face-detector';

import { IS_IOS, native } from './state';
import type { FakeFrame } from './vision-camera-frame';

if (IS_IOS) throw new Error('FaceDetectorFactory is not linked on iOS.');

class FakeFaceDetector {
  constructor(private readonly options: FaceDetectorOptions) {}

  detectFaces({ scene }: FakeFrame): Pick<Face, 'bounds' | 'frameWidth' | 'frameHeight'>[] {
    if (native.failsFaceDetection) throw new Error('Face detection failed.');
    const { width: frameWidth, height: frameHeight } = scene.size;
    return scene.faces
      .filter((face) => face.width / frameWidth >= (this.options.minFaceSize ?? 0.15))
      .map((bounds) => ({ bounds, frameWidth, frameHeight }));
  }
}

export function createFaceDetector(options: FaceDetectorOptions): FakeFaceDetector {
  return new FakeFaceDetector(options);
}
