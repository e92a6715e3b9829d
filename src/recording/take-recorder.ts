import type { SampleResult } from '../analysis/analyzer';
import { runWithErrorToast } from '../components/ui/toast-store';
import type { AppServices } from '../services/app-services';
import type { CaptureSession, Recording, RecordingResult } from '../services/capture';
import { createPendingTake, type StopReason, type Take } from '../storage/models';
import { createThumbnails } from '../takes/create-thumbnails';
import { analyzeTake, getVideoBytes } from '../takes/finalize-take';
import { getVideoPath } from '../takes/take-paths';
import { MAX_TAKE_MS, RESERVED_BYTES } from './limits';
import type { LiveAnalysis } from './live-analysis';
import { createTakeWriter } from './take-writer';

/** How often samples are written and free space is read. */
export const CHECKPOINT_INTERVAL_MS = 1000;

/** The Camera screen cannot be left while a take is stored, so the wait is bounded. */
export const STORE_TIMEOUT_MS = 10_000;

/** `deferred` means that the database failed or timed out, and the next launch recovers the file. */
type TakeOutcome = 'stored' | 'empty' | 'deferred';

export type TakeRecorder = {
  takeId: string;
  /** Starts the recorder. Resolves to false when it fails; `stop` and `storeTake` still apply. */
  start: () => Promise<boolean>;
  /** Ends the recording and the analysis, and waits only until the file is final. */
  stop: () => Promise<void>;
  /** Stores the stopped take and starts to score it in the background. Never rejects. */
  storeTake: (stopReason: StopReason) => Promise<TakeOutcome>;
};

type TakeRecorderOptions = {
  services: AppServices;
  session: CaptureSession;
  analysis: LiveAnalysis;
  scriptId: string | null;
  /** Called, possibly more than once, when the take has to end without the user asking. */
  onForcedStop: (stopReason: StopReason) => void;
};

const FORCED_STOP_REASONS: Record<RecordingResult['reason'], StopReason> = {
  durationLimit: 'durationLimit',
  sizeLimit: 'storage',
  stopped: 'interruption',
  error: 'interruption',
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

  function addSamples(results: SampleResult[]): void {
    writer.add(results.filter(({ sample }) => sample.tMs < MAX_TAKE_MS));
  }

  function handleSamples(results: SampleResult[], elapsedMs: number): void {
    addSamples(results);
    if (elapsedMs >= MAX_TAKE_MS) return onForcedStop('durationLimit');
    if (elapsedMs - lastCheckpointMs < CHECKPOINT_INTERVAL_MS) return;
    lastCheckpointMs = elapsedMs;
    writer.flush();
    if (isStorageExhausted()) onForcedStop('storage');
  }

  async function scoreInBackground(stopped: Take): Promise<void> {
    if (stopped.state === 'analyzing') await analyzeTake(services, stopped);
    await createThumbnails(services, id);
  }

  async function writeTakeEnding(stopReason: StopReason): Promise<TakeOutcome> {
    const sizeBytes = getVideoBytes(services, take);
    if (sizeBytes === 0) {
      writer.discard();
      return 'empty';
    }
    // A full disk can surface as a recorder error or as a camera error.
    const isDiskFull = stopReason === 'interruption' && isStorageExhausted();
    const stopped = await writer.finish({
      stopReason: isDiskFull ? 'storage' : stopReason,
      durationMs,
      sizeBytes,
    });
    void runWithErrorToast(() => scoreInBackground(stopped), 'errors.takeDeferred');
    return 'stored';
  }

  return {
    takeId: id,

    async start() {
      writer.flush();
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
      void recording.finished.then(({ reason }) => onForcedStop(FORCED_STOP_REASONS[reason]));
      return true;
    },

    async stop() {
      recording?.stop();
      const ending = analysis.stop();
      durationMs = Math.min(ending.durationMs, MAX_TAKE_MS);
      addSamples(ending.results);
      writer.flush();
      await recording?.finished;
    },

    storeTake(stopReason) {
      // After the timeout the write continues, and the take is still scored if it completes.
      let timer: ReturnType<typeof setTimeout>;
      const timeout = new Promise<TakeOutcome>((resolve) => {
        timer = setTimeout(() => resolve('deferred'), STORE_TIMEOUT_MS);
      });
      const outcome = writeTakeEnding(stopReason).catch((): TakeOutcome => 'deferred');
      return Promise.race([outcome, timeout]).finally(() => clearTimeout(timer));
    },
  };
}
