import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';

import type { Capture, CaptureOptions, CaptureSession } from '../services/capture';
import { configureCamera } from './camera-configuration';
import { startCamera } from './camera-start';
import { startMeter } from './meter';
import { startRecording } from './recording';
import { createTeardown } from './teardown';

/**
 * Held from a session's open to the end of its close. Sessions share process-wide state: on Android
 * a teardown unbinds every session's camera, and on iOS it resets the audio category.
 */
const sessionMutex = new Mutex();

async function openSession(options: CaptureOptions): Promise<CaptureSession> {
  const teardown = createTeardown();
  teardown.add(await sessionMutex.acquire());
  try {
    // The meter starts first, so that the camera's audio configuration overrides the meter's.
    const meter = options.hasMicrophone ? await startMeter() : null;
    teardown.add(() => meter?.stop());

    const camera = await configureCamera(options);
    teardown.add(camera.release);
    await startCamera(camera.session, options.onInterruption, teardown);

    return {
      Preview: camera.Preview,
      frameSize: camera.getFrameSize(),
      hasFrames: camera.hasFrames,
      hasMeter: meter !== null,
      readAudioLevel: () => meter?.readLevel() ?? null,
      startRecording: (recordingOptions) => startRecording(camera.videoOutput, recordingOptions),
      close: teardown.run,
    };
  } catch (error) {
    await teardown.run();
    throw error;
  }
}

export const capture: Capture = {
  // iOS writes fragmented QuickTime, which loses its audio after 10 s under an .mp4 name.
  videoExtension: Platform.OS === 'ios' ? 'mov' : 'mp4',
  openSession,
};
