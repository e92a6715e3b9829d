import { Platform } from 'react-native';
import { CommonResolutions } from 'react-native-vision-camera';

import type { Size } from '../lib/geometry';

export type CameraProfile = {
  videoResolution: Size;
  /** Null records without analysis. */
  frameResolution: Size | null;
};

const { FHD_16_9, HD_16_9 } = CommonResolutions;

/** In order of preference. All are 16:9, so that the outputs share a field of view. */
export const CAMERA_PROFILES: CameraProfile[] = [
  // On iOS all outputs share one format, which a smaller frame resolution would pull down.
  { videoResolution: FHD_16_9, frameResolution: Platform.OS === 'ios' ? FHD_16_9 : HD_16_9 },
  { videoResolution: HD_16_9, frameResolution: HD_16_9 },
  { videoResolution: HD_16_9, frameResolution: null },
];
