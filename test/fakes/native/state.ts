import { Platform } from 'react-native';
import type { CameraSessionConnection, PermissionStatus, Size } from 'react-native-vision-camera';

import type { FakeAudioRecorder } from './expo-audio';
import type { FakeCameraSession } from './vision-camera-session';
import type { FakeRecorder } from './vision-camera-recorder';

export const IS_IOS = Platform.OS === 'ios';

/** The time that each asynchronous native call takes. */
export const NATIVE_DELAY_MS = 10;

export function waitForNative(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, NATIVE_DELAY_MS));
}

/** The simulated phone. Tests set its conditions and read its state. */
class NativeState {
  /** Changes to the camera and the microphone, in order. */
  events: string[] = [];

  permissions: Record<'camera' | 'microphone', PermissionStatus> = {
    camera: 'authorized',
    microphone: 'authorized',
  };
  grantsPrompts = true;

  supportsConnection: (connection: CameraSessionConnection) => boolean = () => true;
  failsCameraStart = false;
  failsCameraStop = false;
  failsFaceDetection = false;
  isPreviewConnected = true;
  /** The time that a worklet's result takes to reach the JS thread. */
  sampleDelayMs = 0;
  /** In the sensor's orientation. Null grants the requested resolution. */
  videoResolution: Size | null = null;
  /** The session that has the camera. */
  session: FakeCameraSession | null = null;

  recorderStart: 'succeeds' | 'fails' | 'hangs' = 'succeeds';
  recorderStop: 'succeeds' | 'reportsError' | 'hangs' = 'succeeds';
  recorder: FakeRecorder | null = null;

  audioCategory: 'playback' | 'playAndRecord' = 'playback';
  isSpeakerphoneOn = false;
  meterStart: 'succeeds' | 'throws' | 'isRefused' = 'succeeds';
  /** Null makes the status omit its metering fields. */
  microphoneLevel: { peakDbfs: number; rmsDbfs: number } | null = { peakDbfs: -8, rmsDbfs: -21 };
  /** The audio recorders that have not been released. */
  audioRecorders = new Set<FakeAudioRecorder>();

  /** By absolute path. */
  files = new Map<string, { size: number; lastModified: number }>();
  directories = new Set<string>();
  freeBytes: number | null = 10e9;

  galleryAccess: 'none' | 'addOnly' | 'full' = 'none';
  galleryUris: string[] = [];
  thumbnailTimesMs: (number | undefined)[] = [];
}

export const native = new NativeState();

export function resetNativeState(): void {
  Object.assign(native, new NativeState());
}
