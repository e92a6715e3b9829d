import { Mutex } from 'async-mutex';

import { showToast } from '../components/ui/toast-store';
import { parseScript, type ParsedScript } from '../prompter/parse-script';
import type { AppServices } from '../services/app-services';
import type { CaptureSession } from '../services/capture';
import { useSettingsStore } from '../settings/settings-store';
import type { Script, StopReason } from '../storage/models';
import { createCountdown } from './countdown';
import { MIN_FREE_BYTES } from './limits';
import { startLiveAnalysis, type LiveAnalysis } from './live-analysis';
import { createPaceSaver } from './pace-saver';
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

type Camera = { session: CaptureSession; analysis: LiveAnalysis };

/** Drives one visit to the Camera screen, which ends with at most one take. */
export function createRecordingController(options: ControllerOptions): RecordingController {
  const { services, script, hasMicrophone } = options;
  const { showBrackets, showEyeline, showGrid, showPrompter, defaultWpm } =
    useSettingsStore.getState();
  const overlays = { showBrackets, showEyeline, showGrid, showPrompter };
  const wpm = script?.wpm ?? defaultWpm;
  const store = createRecordingStore({ ...overlays, wpm, isPaused: false });
  const parsedScript = parseScript(script?.body ?? '');
  const savePace = createPaceSaver(services.repository, script, store);

  // Opening, starting and closing are queued, so each sees the result of the one before.
  const mutex = new Mutex();
  const countdown = createCountdown(store, () => void mutex.runExclusive(startTake));
  let camera: Camera | null = null;
  let recorder: TakeRecorder | null = null;
  let latestSessionId = 0;
  let lastPressMs = -Infinity;
  let isActive = false;
  let isInBackground = false;

  function hasPhase(...phases: RecordingPhase[]): boolean {
    return phases.includes(store.getState().phase);
  }

  async function openCamera(): Promise<void> {
    if (!isActive || isInBackground || camera !== null || hasPhase('finished')) return;
    store.setState({ phase: 'starting' });
    const sessionId = ++latestSessionId;
    try {
      const session = await services.capture.openSession({
        hasMicrophone,
        onFrame: (face) => camera?.analysis.addFrame(face),
        onInterruption: () => requestClose(sessionId, 'interruption'),
      });
      const { getMonotonicMs } = services;
      const { lines } = parsedScript;
      camera = { session, analysis: startLiveAnalysis({ session, store, lines, getMonotonicMs }) };
      store.setState({ session, phase: 'setup' });
    } catch {
      store.setState({ phase: 'unavailable' });
    }
  }

  async function closeIdleCamera(
    { session, analysis }: Camera,
    phase: RecordingPhase,
  ): Promise<void> {
    countdown.cancel();
    analysis.stop();
    store.setState({ ...INITIAL_LIVE_STATE, session: null, phase });
    await session.close();
  }

  async function finishTake(
    { session }: Camera,
    takeRecorder: TakeRecorder,
    stopReason: StopReason,
  ): Promise<void> {
    store.setState({ phase: 'stopping' });
    await takeRecorder.stop();
    services.playHaptic('recordingStopped');
    await session.close();
    const outcome = await takeRecorder.storeTake(stopReason);

    if (outcome === 'empty') {
      showToast('camera.nothingRecorded', 'error');
      store.setState({ ...INITIAL_LIVE_STATE, session: null, phase: 'starting' });
      return openCamera();
    }
    if (outcome === 'deferred') showToast('errors.takeDeferred', 'error');
    store.setState({
      phase: 'finished',
      takeId: outcome === 'stored' ? takeRecorder.takeId : null,
    });
  }

  /** Keeps the running take, or moves to `idlePhase` when there is none. */
  async function closeCamera(
    stopReason: StopReason,
    idlePhase: RecordingPhase = 'unavailable',
  ): Promise<void> {
    const [closingCamera, takeRecorder] = [camera, recorder];
    if (closingCamera === null) return;
    camera = null;
    recorder = null;
    if (takeRecorder === null) await closeIdleCamera(closingCamera, idlePhase);
    else await finishTake(closingCamera, takeRecorder, stopReason);
  }

  async function startTake(): Promise<void> {
    if (camera === null || !hasPhase('preparing')) return;
    const sessionId = latestSessionId;
    recorder = createTakeRecorder({
      ...camera,
      services,
      scriptId: script?.id ?? null,
      onForcedStop: (stopReason) => requestClose(sessionId, stopReason),
    });
    services.playHaptic('recordingStarted');
    if (await recorder.start()) store.setState({ phase: 'recording' });
    else await closeCamera('interruption');
  }

  function requestOpen(): void {
    void mutex.runExclusive(openCamera);
  }

  /** Ignores a late event of an earlier session, which must not close the current one. */
  function requestClose(sessionId: number, stopReason: StopReason): void {
    void mutex.runExclusive(async () => {
      if (sessionId === latestSessionId) await closeCamera(stopReason);
    });
  }

  /** Closes the camera until the next `requestOpen`, without reporting it as unavailable. */
  function requestSuspend(): void {
    void mutex.runExclusive(() => closeCamera('interruption', 'starting'));
  }

  function stopTake(): void {
    void mutex.runExclusive(async () => {
      if (recorder !== null) await closeCamera('user');
    });
  }

  return {
    store,
    parsedScript,
    retryCamera: requestOpen,
    stopTake,
    savePace,

    activate() {
      isActive = true;
      isInBackground = false;
      const allowSleep = services.keepScreenAwake();
      const removeListener = services.addAppStateListener((status) => {
        if (status !== 'active' && status !== 'background') return;
        isInBackground = status === 'background';
        if (isInBackground) requestSuspend();
        else requestOpen();
      });
      requestOpen();

      return () => {
        isActive = false;
        removeListener();
        allowSleep();
        savePace();
        requestSuspend();
      };
    },

    pressRecordButton() {
      const nowMs = services.getMonotonicMs();
      if (!isActive || nowMs - lastPressMs < DOUBLE_TAP_MS) return;
      lastPressMs = nowMs;

      if (hasPhase('countdown')) return countdown.cancel();
      if (hasPhase('preparing', 'recording')) return stopTake();
      if (!hasPhase('setup')) return;
      const freeBytes = services.files.getFreeBytes() ?? Infinity;
      if (freeBytes < MIN_FREE_BYTES) options.onLowStorage();
      else countdown.start(useSettingsStore.getState().countdownSeconds);
    },

    setControls(changes) {
      store.setState(({ controls }) => ({ controls: { ...controls, ...changes } }));
      camera?.analysis.syncPrompter();
    },

    skipLines: (lineOffset) => camera?.analysis.skipLines(lineOffset),
  };
}
