import { createAnalyzer, type SampleResult } from '../../src/analysis/analyzer';
import {
  COACH_ROLES,
  type CoachingEvent,
  type Sample,
  type TakeScores,
} from '../../src/analysis/types';
import { estimateDurationMs } from '../../src/prompter/pace';
import { parseScript } from '../../src/prompter/parse-script';
import { createPrompter } from '../../src/prompter/prompter';
import type { Highlight } from '../../src/storage/models';
import { computeTakeResult } from '../../src/takes/take-result';
import { listSensorInputs } from './sensor-inputs';
import type { Trace } from './trace';

export type ReplayResult = {
  script: { lineCount: number; wordCount: number; estimatedDurationMs: number };
  samples: Sample[];
  coachingEvents: CoachingEvent[];
  highlights: Highlight[];
  take: TakeScores;
};

/** Runs recorded sensor input through the app's analyzer, prompter and summary. */
export function replayTrace(trace: Trace): ReplayResult {
  const { wpm, durationMs } = trace;
  const { lines, wordCount } = parseScript(trace.script);
  const prompter = createPrompter(lines, {
    wpm,
    isVisible: true,
    isPaused: false,
    voicePacing: false,
  });
  const analyzer = createAnalyzer({
    hasMeter: trace.audioWindows !== null,
    roles: COACH_ROLES,
    getPrompterStatus: prompter.getStatus,
  });
  prompter.start(0);
  analyzer.startTake();

  const results: SampleResult[] = [];
  for (const input of listSensorInputs(trace)) {
    results.push(...analyzer.collectSamples(input.tMs));
    if ('face' in input) analyzer.addFrame(input.face);
    else analyzer.addAudioWindow(input.level);
  }
  results.push(...analyzer.finishTake(durationMs));

  const samples = results.map(({ sample }) => sample);
  const { scores, highlights } = computeTakeResult(samples, durationMs, trace.script);
  return {
    script: {
      lineCount: lines.length,
      wordCount,
      estimatedDurationMs: Math.round(estimateDurationMs(wordCount, wpm)),
    },
    samples,
    coachingEvents: results.flatMap(({ events }) => events),
    highlights,
    take: scores,
  };
}
