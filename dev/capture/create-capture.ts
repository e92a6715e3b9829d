import type { Capture, CaptureOptions } from '../../src/services/capture';
import { waitForever } from '../delays';
import type { PreviewParameters } from '../parameters';
import type { FileStore } from '../services/create-file-store';
import type { CameraSource } from './camera-source';
import { createSession } from './create-session';
import { openSimulatedSource } from './simulated/open-simulated-source';
import { SCENES } from './simulated/scenes';
import { startRecorder } from './start-recorder';
import { openWebcamSource } from './webcam/open-webcam-source';

async function openSource(
  { camera, scene }: PreviewParameters,
  options: CaptureOptions,
): Promise<CameraSource> {
  switch (camera) {
    case 'simulated':
      return openSimulatedSource(SCENES[scene], options);
    case 'webcam':
      return openWebcamSource(options);
    case 'starting':
      return waitForever();
    case 'error':
      throw new Error('The camera URL parameter simulates this failure.');
  }
}

export function createCapture(parameters: PreviewParameters, files: FileStore): Capture {
  return {
    videoExtension: 'mp4',
    async openSession(options) {
      const source = await openSource(parameters, options);
      return createSession(source, options, (stream, recordingOptions) =>
        startRecorder(stream, recordingOptions, parameters, files),
      );
    },
  };
}
