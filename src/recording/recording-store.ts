import { createStore, type StoreApi } from 'zustand';

import type { CoachingMessage, Sample } from '../analysis/types';
import type { Overlay } from '../components/domain-icons';
import type { Rectangle } from '../lib/geometry';
import type { PrompterView } from '../prompter/prompter';
import type { CaptureSession } from '../services/capture';

/**
 * starting → setup → countdown → preparing → recording → stopping → finished. `preparing` waits
 * for the recorder to start, and `unavailable` means that the camera failed or was taken away.
 */
export type RecordingPhase =
  | 'starting'
  | 'unavailable'
  | 'setup'
  | 'countdown'
  | 'preparing'
  | 'recording'
  | 'stopping'
  | 'finished';

/** What the user sets on the Camera screen for this visit. */
export type Controls = Record<Overlay, boolean> & { wpm: number; isPaused: boolean };

/** What the sensors report. It is reset when the camera closes. */
type LiveState = {
  face: Rectangle | null;
  /** The peak of the latest 100 ms window. */
  peakDbfs: number | null;
  sample: Sample | null;
  messages: CoachingMessage[];
  isMeterLost: boolean;
};

export type RecordingState = LiveState & {
  phase: RecordingPhase;
  session: CaptureSession | null;
  controls: Controls;
  prompter: PrompterView;
  countdownSeconds: number;
  elapsedSeconds: number;
  /** Once `finished`, the take to review. Null when it could not be stored yet. */
  takeId: string | null;
};

export type RecordingStore = StoreApi<RecordingState>;

export const INITIAL_LIVE_STATE: LiveState = {
  face: null,
  peakDbfs: null,
  sample: null,
  messages: [],
  isMeterLost: false,
};

export function createRecordingStore(controls: Controls): RecordingStore {
  return createStore<RecordingState>(() => ({
    ...INITIAL_LIVE_STATE,
    phase: 'starting',
    session: null,
    controls,
    prompter: { mode: 'ready', lineIndex: 0, lineProgress: 0, remainingMs: 0 },
    countdownSeconds: 0,
    elapsedSeconds: 0,
    takeId: null,
  }));
}

export function isTakeActive({ phase }: RecordingState): boolean {
  return phase === 'preparing' || phase === 'recording' || phase === 'stopping';
}
