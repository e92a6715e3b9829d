import type { PrompterStatus } from '../analysis/types';
import type { ScriptLine } from './parse-script';
import { createTimeline, type TimelinePosition } from './timeline';

/** With voice pacing, a shorter gap between voiced windows does not hold the prompter. */
const VOICE_GRACE_MS = 600;

export type PrompterControls = {
  wpm: number;
  isVisible: boolean;
  isPaused: boolean;
  voicePacing: boolean;
};

/** `ready` is before the take, `waiting` is a voice-pacing hold, and `ended` holds the last line. */
type PrompterMode = 'ready' | 'running' | 'paused' | 'waiting' | 'ended';

export type PrompterView = TimelinePosition & { mode: PrompterMode };

/** Every `nowMs` is a reading of one monotonic clock. A reading in the past moves nothing. */
export type Prompter = {
  start: (nowMs: number) => void;
  setControls: (controls: PrompterControls, nowMs: number) => void;
  skipLines: (lineOffset: number, nowMs: number) => void;
  reportVoice: (nowMs: number) => void;
  getView: (nowMs: number) => PrompterView;
  getStatus: (nowMs: number) => PrompterStatus;
};

/** Position follows elapsed time rather than timer ticks, so late timers cause no drift. */
export function createPrompter(
  lines: readonly ScriptLine[],
  initialControls: PrompterControls,
): Prompter {
  const timeline = createTimeline(lines);
  let controls = initialControls;
  let hasStarted = false;
  let updatedMs = -Infinity;
  let voiceDeadlineMs = -Infinity;

  function isRunning(): boolean {
    return hasStarted && controls.isVisible && !controls.isPaused && !timeline.hasEnded();
  }

  function advanceTo(nowMs: number): void {
    const endMs = controls.voicePacing ? Math.min(nowMs, voiceDeadlineMs) : nowMs;
    if (isRunning() && endMs > updatedMs) timeline.advance(endMs - updatedMs, controls.wpm);
    updatedMs = Math.max(updatedMs, nowMs);
  }

  function getMode(): PrompterMode {
    if (!hasStarted) return 'ready';
    if (timeline.hasEnded()) return 'ended';
    if (!isRunning()) return 'paused';
    return controls.voicePacing && updatedMs >= voiceDeadlineMs ? 'waiting' : 'running';
  }

  return {
    start(nowMs) {
      advanceTo(nowMs);
      hasStarted = true;
    },
    setControls(nextControls, nowMs) {
      advanceTo(nowMs);
      controls = nextControls;
    },
    skipLines(lineOffset, nowMs) {
      advanceTo(nowMs);
      timeline.moveToLine(timeline.getPosition(controls.wpm).lineIndex + lineOffset);
    },
    reportVoice(nowMs) {
      advanceTo(nowMs);
      voiceDeadlineMs = nowMs + VOICE_GRACE_MS;
    },
    getView(nowMs) {
      advanceTo(nowMs);
      return { ...timeline.getPosition(controls.wpm), mode: getMode() };
    },
    getStatus(nowMs) {
      advanceTo(nowMs);
      const isShown = controls.isVisible && lines.length > 0;
      const lineIndex = isShown ? timeline.getPosition(controls.wpm).lineIndex : null;
      return { prompterRunning: isRunning(), lineIndex };
    },
  };
}
