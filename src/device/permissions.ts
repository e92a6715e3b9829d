import { Linking } from 'react-native';
import { VisionCamera, type PermissionStatus as CameraStatus } from 'react-native-vision-camera';

import type { Permissions, PermissionStatus } from '../services/permissions';

const STATUSES: Record<CameraStatus, PermissionStatus> = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
};

export const permissions: Permissions = {
  getStatus: (name) => STATUSES[VisionCamera[`${name}PermissionStatus`]],

  async request(name) {
    if (name === 'camera') await VisionCamera.requestCameraPermission();
    else await VisionCamera.requestMicrophonePermission();
  },

  openSystemSettings: () => Linking.openSettings(),
};
