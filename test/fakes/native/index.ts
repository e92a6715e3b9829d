// Replaces the native libraries under src/device. Import this module before any of src/device.
import { afterEach, beforeEach, jest } from '@jest/globals';

import { resetNativeState } from './state';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-audio', () => jest.requireActual('./expo-audio'));
jest.mock('expo-file-system', () => jest.requireActual('./expo-file-system'));
jest.mock('expo-media-library', () => jest.requireActual('./expo-media-library'));
jest.mock('expo-video-thumbnails', () => jest.requireActual('./expo-video-thumbnails'));
jest.mock('react-native-nitro-modules', () =>
  jest.requireActual('react-native-nitro-modules/src/views/callback'),
);
jest.mock('react-native-vision-camera', () => jest.requireActual('./vision-camera'));
jest.mock('react-native-vision-camera-face-detector', () => jest.requireActual('./face-detector'));
jest.mock('react-native-vision-camera-worklets', () =>
  jest.requireActual('./vision-camera-worklets'),
);
jest.mock('react-native-worklets', () => jest.requireActual('./worklets'));

beforeEach(() => {
  jest.useFakeTimers();
  resetNativeState();
});

afterEach(() => {
  jest.restoreAllMocks();
});

export { native } from './state';
