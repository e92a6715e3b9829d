import type { CameraVideoOutput, RecordingFinishedReason } from 'react-native-vision-camera';

import type { Recording, RecordingOptions, RecordingResult } from '../services/capture';
import { getDocumentFile } from './files';

export const START_TIMEOUT_MS = 8_000;
export const FINISH_TIMEOUT_MS = 15_000;

const FINISH_REASONS: Record<RecordingFinishedReason, RecordingResult['reason']> = {
  stopped: 'stopped',
  'max-duration-reached': 'durationLimit',
  'max-file-size-reached': 'sizeLimit',
};

/** The recorder takes an absolute path, not a URI. It creates the parent directories. */
function getAbsolutePath(path: string): string {
  return decodeURIComponent(getDocumentFile(path).uri.replace('file://', ''));
}

export async function startRecording(
  videoOutput: CameraVideoOutput,
  { path, maxDurationMs, maxFileBytes }: RecordingOptions,
): Promise<Recording> {
  const recorder = await videoOutput.createRecorder({
    filePath: getAbsolutePath(path),
    maxDuration: maxDurationMs / 1000,
    maxFileSize: maxFileBytes ?? undefined,
  });

  let state: 'starting' | 'timedOut' | 'recording' | 'stopping' | 'finished' = 'starting';
  let timeout: ReturnType<typeof setTimeout>;
  let resolveFinished: (result: RecordingResult) => void;
  const finished = new Promise<RecordingResult>((resolve) => (resolveFinished = resolve));

  function finishRecording(reason: RecordingResult['reason']): void {
    state = 'finished';
    clearTimeout(timeout);
    resolveFinished({ reason });
  }

  function stopRecorder(): void {
    // Android rejects when the recording has just ended by itself. Its callback still arrives.
    recorder.stopRecording().catch(() => {});
  }

  function stop(): void {
    // On iOS all recorders share one output, so a late call would stop the next recording.
    if (state !== 'recording') return;
    state = 'stopping';
    timeout = setTimeout(() => finishRecording('error'), FINISH_TIMEOUT_MS);
    stopRecorder();
  }

  return new Promise((resolve, reject) => {
    function handleStart(): void {
      // iOS ignores a stop that precedes the start, so the timeout's stop is repeated.
      if (state === 'timedOut') stopRecorder();
      if (state === 'starting') {
        state = 'recording';
        clearTimeout(timeout);
        resolve({ stop, finished });
      }
    }

    function handleStartError(error: unknown): void {
      reject(error);
      finishRecording('error');
    }

    function handleEnd(reason: RecordingResult['reason']): void {
      // Android never settles the start promise when it loses the camera before the first frame.
      if (state === 'starting') reject(new Error('The recording ended before it started.'));
      finishRecording(reason);
    }

    timeout = setTimeout(() => {
      state = 'timedOut';
      stopRecorder();
      reject(new Error(`The recorder did not start within ${START_TIMEOUT_MS} ms.`));
    }, START_TIMEOUT_MS);

    recorder
      .startRecording(
        (_filePath, reason) => handleEnd(FINISH_REASONS[reason]),
        () => handleEnd('error'),
      )
      .then(handleStart, handleStartError);
  });
}
