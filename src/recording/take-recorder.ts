import type { SampleResult } from '../analysis/analyzer';
import { runWithErrorToast } from '../components/ui/toast-store';
import type { AppServices } from '../services/app-services';
import type { CaptureSession, Recording, RecordingResult } from '../services/capture';
import { createPendingTake, type StopReason, type Take } from '../storage/models';
import { createThumbnails } from '../takes/create-thumbnails';
import { analyzeTake, storeStoppedTake } from '../takes/finalize-take';
import { getVideoPath } from '../takes/take-paths';
import { MAX_TAKE_MS, RESERVED_BYTES } from './limits';
import type { LiveAnalysis } from './live-analysis';
import { createTakeWriter } from './take-writer';

/** How often samples are written and free space is read. */
const CHECKPOINT_INTERVAL_MS = 1000;

/** `deferred` means that the database failed, and the next launch recovers the file. */
export type TakeOutcome = 'stored' | 'empty' | 'deferred';

export type TakeRecorder = {
  takeId: string;
  /** Starts the recorder. Resolves to false when it fails; `stop` and `store` still apply. */
  start: () => Promise<boolean>;
  /** Ends the recording and the analysis, and waits until the file is final. */
  stop: () => Promise<void>;
  /** Stores the stopped take and starts to score it in the background. */
  store: (stopReason: StopReason) => Promise<TakeOutcome>;
};

type TakeRecorderOptions = {
  services: AppServices;
  session: CaptureSession;
  analysis: LiveAnalysis;
  scriptId: string | null;
  /** Called, possibly more than once, when the take has to end without the user asking. */
  onForcedStop: (stopReason: StopReason) => void;
};

/** Records one take: its video file, its rows, and its limits of time and space. */
export function createTakeRecorder(options: TakeRecorderOptions): TakeRecorder {
  const { services, session, analysis, scriptId, onForcedStop } = options;
  const id = services.createId();
  const filePath = getVideoPath(id, services.capture.videoExtension);
  const take = createPendingTake({ id, scriptId, filePath, createdAt: Date.now() });
  const writer = createTakeWriter(services.repository, take);
  let recording: Recording | null = null;
  let lastCheckpointMs = 0;
  let durationMs = 0;

  function isStorageExhausted(): boolean {
    return (services.files.getFreeBytes() ?? Infinity) < RESERVED_BYTES;
  }

  function handleSamples(results: SampleResult[], elapsedMs: number): void {
    writer.add(results);
    if (elapsedMs >= MAX_TAKE_MS) return onForcedStop('durationLimit');
    if (elapsedMs - lastCheckpointMs < CHECKPOINT_INTERVAL_MS) return;
    lastCheckpointMs = elapsedMs;
    void writer.flush();
    if (isStorageExhausted()) onForcedStop('storage');
  }

  function getStopReason({ reason }: RecordingResult): StopReason {
    if (reason === 'durationLimit') return 'durationLimit';
    return reason === 'sizeLimit' || isStorageExhausted() ? 'storage' : 'interruption';
  }

  async function scoreInBackground(stopped: Take): Promise<void> {
    if (stopped.state === 'analyzing') await analyzeTake(services, stopped);
    await createThumbnails(services, id);
  }

  return {
    takeId: id,

    async start() {
      await writer.flush();
      try {
        const freeBytes = services.files.getFreeBytes();
        recording = await session.startRecording({
          path: filePath,
          maxDurationMs: MAX_TAKE_MS,
          maxFileBytes: freeBytes === null ? null : Math.max(1, freeBytes - RESERVED_BYTES),
        });
      } catch {
        return false;
      }
      analysis.startTake(handleSamples);
      void recording.finished.then((result) => onForcedStop(getStopReason(result)));
      return true;
    },

    async stop() {
      recording?.stop();
      const ending = analysis.stop();
      durationMs = Math.min(ending.durationMs, MAX_TAKE_MS);
      writer.add(ending.results.filter(({ sample }) => sample.tMs < MAX_TAKE_MS));
      await Promise.all([writer.flush(), recording?.finished]);
    },

    async store(stopReason) {
      // Scores from only the samples that reached the database would misstate the take.
      const state = (await writer.flush()) ? 'analyzing' : 'failed';
      const stopped: Take = { ...take, state, stopReason, durationMs };
      try {
        if (!(await storeStoppedTake(services, stopped))) return 'empty';
      } catch {
        return 'deferred';
      }
      void runWithErrorToast(() => scoreInBackground(stopped), 'errors.takeDeferred');
      return 'stored';
    },
  };
}
