import { createAnalyzer, type SampleResult } from '../analysis/analyzer';
import { isValidLevel } from '../analysis/audio-sampler';
import {
  AUDIO_WINDOW_MS,
  COACH_ROLES,
  type AudioLevel,
  type CoachRole,
  type FaceMeasurement,
} from '../analysis/types';
import type { ScriptLine } from '../prompter/parse-script';
import { createPrompter, type PrompterControls } from '../prompter/prompter';
import type { CaptureSession } from '../services/capture';
import { useSettingsStore } from '../settings/settings-store';
import type { RecordingStore } from './recording-store';

export type LiveAnalysis = {
  addFrame: (face: FaceMeasurement | null) => void;
  /** Applies the store's controls to the prompter at this instant. */
  syncPrompter: () => void;
  skipLines: (lineOffset: number) => void;
  /** Makes this instant time zero, and hands each batch of new samples to `onSamples`. */
  startTake: (onSamples: (results: SampleResult[], elapsedMs: number) => void) => void;
  /** Stops the timer. Returns the take's duration and its last samples. Call it once. */
  stop: () => { durationMs: number; results: SampleResult[] };
};

type LiveAnalysisOptions = {
  session: CaptureSession;
  store: RecordingStore;
  lines: readonly ScriptLine[];
  getMonotonicMs: () => number;
};

function listEnabledRoles(): CoachRole[] {
  const settings = useSettingsStore.getState();
  return COACH_ROLES.filter((role) => settings[`${role}On`]);
}

/** Runs the meter, the analyzer and the prompter from one timer, and publishes to `store`. */
export function startLiveAnalysis(options: LiveAnalysisOptions): LiveAnalysis {
  const { session, store, lines, getMonotonicMs } = options;
  let originMs = getMonotonicMs();
  let onSamples: Parameters<LiveAnalysis['startTake']>[0] | null = null;

  const prompter = createPrompter(lines, getPrompterControls());
  const analyzer = createAnalyzer({
    hasMeter: session.hasMeter,
    roles: listEnabledRoles(),
    getPrompterStatus: (timeMs) => prompter.getStatus(originMs + timeMs),
  });
  const timer = setInterval(processWindow, AUDIO_WINDOW_MS);

  function getPrompterControls(): PrompterControls {
    const { controls, isMeterLost } = store.getState();
    const canHearVoice = session.hasMeter && !isMeterLost;
    return {
      wpm: controls.wpm,
      isPaused: controls.isPaused,
      isVisible: controls.showPrompter,
      voicePacing: canHearVoice && useSettingsStore.getState().voicePacing,
    };
  }

  function syncPrompter(): void {
    const nowMs = getMonotonicMs();
    prompter.setControls(getPrompterControls(), nowMs);
    store.setState({ prompter: prompter.getView(nowMs) });
  }

  /** Without frames nothing can be scored, and the take is stored without samples. */
  function filterScorable(results: SampleResult[]): SampleResult[] {
    return session.hasFrames ? results : [];
  }

  /** An exception in the timer would end the process, so a failed read is a missing reading. */
  function readAudioLevel(): AudioLevel | null {
    try {
      return session.hasMeter ? session.readAudioLevel() : null;
    } catch {
      return null;
    }
  }

  function processWindow(): void {
    const nowMs = getMonotonicMs();
    const elapsedMs = nowMs - originMs;
    const level = readAudioLevel();
    const isVoiced = analyzer.addAudioWindow(level);
    const results = filterScorable(analyzer.collectSamples(elapsedMs));
    if (isVoiced) prompter.reportVoice(nowMs);

    const latest = results.at(-1);
    store.setState({
      peakDbfs: isValidLevel(level) ? level.peakDbfs : null,
      elapsedSeconds: onSamples === null ? 0 : Math.floor(elapsedMs / 1000),
      ...(latest && {
        sample: latest.sample,
        messages: latest.messages,
        isMeterLost: latest.isMeterLost,
      }),
    });
    syncPrompter();
    onSamples?.(results, elapsedMs);
  }

  syncPrompter();

  return {
    syncPrompter,

    addFrame(face) {
      analyzer.addFrame(face);
      store.setState({ face: face?.box ?? null });
    },

    skipLines(lineOffset) {
      prompter.skipLines(lineOffset, getMonotonicMs());
      syncPrompter();
    },

    startTake(listener) {
      originMs = getMonotonicMs();
      onSamples = listener;
      prompter.start(originMs);
      analyzer.startTake();
      syncPrompter();
    },

    stop() {
      clearInterval(timer);
      if (onSamples === null) return { durationMs: 0, results: [] };
      const durationMs = Math.round(getMonotonicMs() - originMs);
      return { durationMs, results: filterScorable(analyzer.finishTake(durationMs)) };
    },
  };
}
