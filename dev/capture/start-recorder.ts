import type { Recording, RecordingOptions, RecordingResult } from '../../src/services/capture';
import { skipTime } from '../clock';
import { simulateSlowOperation } from '../delays';
import type { PreviewParameters } from '../parameters';
import type { FileStore } from '../services/create-file-store';

const CHUNK_INTERVAL_MS = 1000;

const RECORDER_OPTIONS = {
  // A WebM recorded in chunks has no duration; an MP4 has.
  mimeType: 'video/mp4',
  videoBitsPerSecond: 1_200_000,
  // The MP4 muxer emits a chunk only at a keyframe.
  videoKeyFrameIntervalDuration: CHUNK_INTERVAL_MS,
};

/** Records `stream` in memory, and writes the file when the recording ends. */
export async function startRecorder(
  stream: MediaStream,
  { path, maxDurationMs, maxFileBytes }: RecordingOptions,
  parameters: PreviewParameters,
  files: FileStore,
): Promise<Recording> {
  const recorder = new MediaRecorder(stream, RECORDER_OPTIONS);
  const chunks: Blob[] = [];
  let sizeBytes = 0;
  // A recorder that stops without a call to stopRecorder has failed.
  let reason: RecordingResult['reason'] = 'error';

  function stopRecorder(stopReason: RecordingResult['reason']): void {
    if (recorder.state === 'inactive') return;
    reason = stopReason;
    recorder.stop();
  }

  recorder.ondataavailable = ({ data }) => {
    chunks.push(data);
    sizeBytes += data.size;
    // Leaves room for one more chunk, which the recorder emits as it stops.
    if (maxFileBytes !== null && sizeBytes + 2 * data.size >= maxFileBytes) {
      stopRecorder('sizeLimit');
    }
  };

  const stopped = new Promise((resolve) => (recorder.onstop = resolve));
  recorder.start(CHUNK_INTERVAL_MS);
  const durationTimer = setTimeout(() => stopRecorder('durationLimit'), maxDurationMs);
  if (parameters.recorder === 'lastMinute')
    setTimeout(() => skipTime(maxDurationMs - 60_000), 1000);

  async function finishRecording(): Promise<RecordingResult> {
    await stopped;
    clearTimeout(durationTimer);
    await files.writeFile(path, new Blob(chunks));
    if (parameters.recorder === 'slowStop') await simulateSlowOperation();
    return { reason };
  }

  return {
    stop: () => stopRecorder('stopped'),
    finished: finishRecording().catch(() => ({ reason: 'error' })),
  };
}
