import { Mutex } from 'async-mutex';

import { runWithErrorToast, showToast } from '../components/ui/toast-store';
import { parseScript, type ParsedScript } from '../prompter/parse-script';
import type { AppServices } from '../services/app-services';
import type { CaptureSession } from '../services/capture';
import { useSettingsStore } from '../settings/settings-store';
import type { Script, StopReason } from '../storage/models';
import { MIN_FREE_BYTES } from './limits';
import { startLiveAnalysis, type LiveAnalysis } from './live-analysis';
import {
  createRecordingStore,
  INITIAL_LIVE_STATE,
  type Controls,
  type RecordingPhase,
  type RecordingStore,
} from './recording-store';
import { createTakeRecorder, type TakeRecorder } from './take-recorder';

/** A second press within this time belongs to a double tap and is ignored. */
const DOUBLE_TAP_MS = 500;

export type RecordingController = {
  store: RecordingStore;
  parsedScript: ParsedScript;
  /** Opens the camera. The returned function keeps any running take and releases everything. */
  activate: () => () => void;
  retryCamera: () => void;
  /** Starts the countdown, cancels it, or stops the take, depending on the phase. */
  pressRecordButton: () => void;
  stopTake: () => void;
  setControls: (changes: Partial<Controls>) => void;
  skipLines: (lineOffset: number) => void;
  savePace: () => void;
};

type ControllerOptions = {
  services: AppServices;
  script: Script | null;
  hasMicrophone: boolean;
  onLowStorage: () => void;
};

/** Drives one visit to the Camera screen, which ends with at most one take. */
export function createRecordingController(options: ControllerOptions): RecordingController {
  const { services, script, hasMicrophone } = options;
  const { showBrackets, showEyeline, showGrid, showPrompter, defaultWpm } =
    useSettingsStore.getState();
  const overlays = { showBrackets, showEyeline, showGrid, showPrompter };
  let savedWpm = script?.wpm ?? defaultWpm;
  const store = createRecordingStore({ ...overlays, wpm: savedWpm, isPaused: false });
  const parsedScript = parseScript(script?.body ?? '');

  // Opening, starting and closing are queued, so each sees the result of the one before.
  const mutex = new Mutex();
  let camera: { session: CaptureSession; analysis: LiveAnalysis } | null = null;
  let recorder: TakeRecorder | null = null;
  let countdownTimer: ReturnType<typeof setTimeout> | undefined;
  let lastPressMs = -Infinity;
  let isActive = false;
  let isInBackground = false;

  function hasPhase(...phases: RecordingPhase[]): boolean {
    return phases.includes(store.getState().phase);
  }

  async function openCamera(): Promise<void> {
    if (!isActive || isInBackground || camera !== null || hasPhase('finished')) return;
    store.setState({ phase: 'starting' });
    try {
      const session = await services.capture.openSession({
        hasMicrophone,
        onFrame: (face) => camera?.analysis.addFrame(face),
        onInterruption: () => requestClose('interruption'),
      });
      const { getMonotonicMs } = services;
      const { lines } = parsedScript;
      camera = { session, analysis: startLiveAnalysis({ session, store, lines, getMonotonicMs }) };
      store.setState({ session, phase: 'setup' });
    } catch {
      store.setState({ phase: 'unavailable' });
    }
  }

  async function closeCamera(stopReason: StopReason): Promise<void> {
    if (camera === null) return;
    const { session, analysis } = camera;
    const take = recorder;
    camera = null;
    recorder = null;
    cancelCountdown();

    if (take === null) {
      analysis.stop();
      const phase = isInBackground ? 'starting' : 'unavailable';
      store.setState({ ...INITIAL_LIVE_STATE, session: null, phase });
      return session.close();
    }

    store.setState({ phase: 'stopping' });
    await take.stop();
    services.playHaptic('recordingStopped');
    await session.close();
    const outcome = await take.store(stopReason);

    if (outcome === 'empty') {
      showToast('camera.nothingRecorded', 'error');
      store.setState({ ...INITIAL_LIVE_STATE, session: null, phase: 'starting' });
      return openCamera();
    }
    if (outcome === 'deferred') showToast('errors.takeDeferred', 'error');
    store.setState({ phase: 'finished', takeId: outcome === 'stored' ? take.takeId : null });
  }

  async function startTake(): Promise<void> {
    if (camera === null || !hasPhase('preparing')) return;
    const take = createTakeRecorder({
      ...camera,
      services,
      scriptId: script?.id ?? null,
      onForcedStop: (stopReason) => {
        if (recorder === take) requestClose(stopReason);
      },
    });
    recorder = take;
    services.playHaptic('recordingStarted');
    if (await take.start()) store.setState({ phase: 'recording' });
    else await closeCamera('interruption');
  }

  function requestOpen(): void {
    void mutex.runExclusive(openCamera);
  }

  function requestClose(stopReason: StopReason): void {
    cancelCountdown();
    void mutex.runExclusive(() => closeCamera(stopReason));
  }

  function stopTake(): void {
    void mutex.runExclusive(() => (recorder === null ? undefined : closeCamera('user')));
  }

  function countDown(seconds: number): void {
    if (seconds > 0) {
      store.setState({ phase: 'countdown', countdownSeconds: seconds });
      countdownTimer = setTimeout(() => countDown(seconds - 1), 1000);
    } else {
      store.setState({ phase: 'preparing' });
      void mutex.runExclusive(startTake);
    }
  }

  function cancelCountdown(): void {
    clearTimeout(countdownTimer);
    if (hasPhase('countdown')) store.setState({ phase: 'setup' });
  }

  function savePace(): void {
    const { wpm } = store.getState().controls;
    if (script === null || wpm === savedWpm) return;
    savedWpm = wpm;
    void runWithErrorToast(() => services.repository.upsertScript({ ...script, wpm }));
  }

  return {
    store,
    parsedScript,
    retryCamera: requestOpen,
    stopTake,
    savePace,

    activate() {
      isActive = true;
      const allowSleep = services.keepScreenAwake();
      const removeListener = services.addAppStateListener((status) => {
        if (status !== 'active' && status !== 'background') return;
        isInBackground = status === 'background';
        if (isInBackground) requestClose('interruption');
        else requestOpen();
      });
      requestOpen();

      return () => {
        isActive = false;
        removeListener();
        allowSleep();
        savePace();
        requestClose('interruption');
      };
    },

    pressRecordButton() {
      const nowMs = services.getMonotonicMs();
      if (!isActive || nowMs - lastPressMs < DOUBLE_TAP_MS) return;
      lastPressMs = nowMs;

      if (hasPhase('countdown')) return cancelCountdown();
      if (hasPhase('preparing', 'recording')) return stopTake();
      if (!hasPhase('setup')) return;
      const freeBytes = services.files.getFreeBytes() ?? Infinity;
      if (freeBytes < MIN_FREE_BYTES) options.onLowStorage();
      else countDown(useSettingsStore.getState().countdownSeconds);
    },

    setControls(changes) {
      store.setState(({ controls }) => ({ controls: { ...controls, ...changes } }));
      camera?.analysis.syncPrompter();
    },

    skipLines: (lineOffset) => camera?.analysis.skipLines(lineOffset),
  };
}
