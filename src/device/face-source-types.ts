import type { CameraOutputConfiguration, Frame, PreviewView } from 'react-native-vision-camera';

import type { Rectangle, Size } from '../lib/geometry';

export type FaceSourceOptions = {
  /** Returns null until the preview is mounted and laid out. */
  getPreview: () => { view: PreviewView; size: Size } | null;
  /** Returns the upright size of the recorded frame. */
  getFrameSize: () => Size;
};

export type FaceSource = {
  /** The outputs that this source adds to the camera session. */
  outputs: CameraOutputConfiguration[];
  /** A worklet, called once per sample. Returns the largest face as an upright box. */
  findFaceBox: (frame: Frame) => Rectangle | null;
  release: () => void;
};
