import {
  AudioModule,
  AudioQuality,
  IOSOutputFormat,
  setAudioModeAsync,
  type AudioRecorder,
  type RecordingOptionsAndroid,
  type RecordingOptionsIos,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { AudioLevel } from '../analysis/types';
import { deleteIfPresent } from './files';
import { convertStatusToLevel, createFrozenLevelFilter } from './meter-level';
import { createTeardown, type Teardown } from './teardown';

/** Before Android 10, a second capture takes the microphone from the video. */
const MIN_ANDROID_API_LEVEL = 29;

/**
 * expo-video sets the iOS audio category to playback on a background queue, which takes up to
 * 70 ms and has no completion event. A change that completes after the meter's ends all audio input.
 */
const PLAYER_RELEASE_DELAY_MS = 250;

const IOS_OPTIONS: RecordingOptionsIos = {
  outputFormat: IOSOutputFormat.MPEG4AAC,
  audioQuality: AudioQuality.MEDIUM,
};

const ANDROID_OPTIONS: RecordingOptionsAndroid = {
  // CameraX records from the same source, so that both captures share one input.
  audioSource: 'camcorder',
  outputFormat: 'mpeg4',
  audioEncoder: 'aac',
};

/** The constructor takes the platform's options flattened, as `useAudioRecorder` passes them. */
const RECORDER_OPTIONS = {
  isMeteringEnabled: true,
  extension: '.m4a',
  sampleRate: 48_000,
  numberOfChannels: 1,
  bitRate: 64_000,
  ...(Platform.OS === 'ios' ? IOS_OPTIONS : ANDROID_OPTIONS),
};

type Meter = {
  /** On Android each call resets the peak. */
  readLevel: () => AudioLevel | null;
  /** Never rejects. */
  stop: () => Promise<void>;
};

/** Android needs no mode to record, and setting one there turns the speakerphone on. */
async function enableIosRecording(teardown: Teardown): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve, PLAYER_RELEASE_DELAY_MS));
  teardown.add(() => setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true }));
  await setAudioModeAsync({
    allowsRecording: true,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
}

/** expo-audio meters only while it records, so this writes a scratch file. */
async function startScratchRecording(teardown: Teardown): Promise<AudioRecorder> {
  // eslint-disable-next-line import/namespace -- AudioModule is a native object, not a namespace.
  const recorder = new AudioModule.AudioRecorder(RECORDER_OPTIONS);
  teardown.add(() => recorder.release());
  teardown.add(() => recorder.uri && deleteIfPresent(new File(recorder.uri)));
  await recorder.prepareToRecordAsync();
  teardown.add(() => recorder.stop());
  recorder.record();
  // On iOS `record` ignores a refusal, such as during a call.
  if (!recorder.isRecording) throw new Error('The audio recorder did not start.');
  return recorder;
}

/** Returns null, holding nothing, when the meter cannot run. */
export async function startMeter(): Promise<Meter | null> {
  if (Platform.OS === 'android' && Platform.Version < MIN_ANDROID_API_LEVEL) return null;

  const teardown = createTeardown();
  try {
    if (Platform.OS === 'ios') await enableIosRecording(teardown);
    const recorder = await startScratchRecording(teardown);
    const filterFrozenLevel = createFrozenLevelFilter();
    // A released recorder throws on every access.
    let isStopped = false;
    teardown.add(() => (isStopped = true));

    return {
      readLevel() {
        // On iOS the status's `isRecording` is only expo-audio's own flag.
        if (isStopped || !recorder.isRecording) return null;
        const level = convertStatusToLevel(recorder.getStatus());
        return level && filterFrozenLevel(level);
      },
      stop: teardown.run,
    };
  } catch (error) {
    console.warn('The meter failed to start.', error);
    await teardown.run();
    return null;
  }
}
