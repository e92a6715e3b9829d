import { replayTrace } from './replay-trace';
import type { Trace } from './trace';

const FACE = { x: 0.3, y: 0.21, width: 0.4, height: 0.3 };

/** A well-framed speaker. Every fifth window is a gap at the level of the room. */
function buildTrace(durationMs: number, speechDbfs = -8, roomDbfs = -60): Trace {
  return {
    script: 'line one\nline two',
    wpm: 140,
    durationMs,
    frames: Array.from({ length: Math.ceil(durationMs / 500) }, (_, index) => ({
      tMs: index * 500,
      face: FACE,
      meanLuminance: 0.5,
      clippedRatio: 0,
    })),
    audioWindows: Array.from({ length: durationMs / 100 }, (_, index) => {
      const peakDbfs = index % 5 === 0 ? roomDbfs : speechDbfs;
      return { tMs: index * 100, peakDbfs, rmsDbfs: peakDbfs - 11 };
    }),
  };
}

test('reports the script, samples, events, highlights and scores', () => {
  const result = replayTrace(buildTrace(6000));

  expect({ ...result, samples: result.samples.length }).toEqual({
    script: { lineCount: 2, wordCount: 4, estimatedDurationMs: 1714 },
    samples: 12,
    coachingEvents: [],
    highlights: [
      { startMs: 500, endMs: 5500, score: 100, rank: 1, thumbPath: null, scriptLine: 'line two' },
    ],
    take: { framing: 100, lighting: 100, audio: 100, delivery: 100, totalScore: 100, grade: 'A' },
  });
});

test('the prompter runs from time zero until its last line has had its time', () => {
  const { samples } = replayTrace(buildTrace(2500));

  expect(samples.map(({ lineIndex, prompterRunning }) => [lineIndex, prompterRunning])).toEqual([
    [0, true],
    [0, true],
    [1, true],
    [1, true],
    [1, false],
  ]);
});

test('an input on a boundary belongs to the later sample', () => {
  const trace = {
    ...buildTrace(1000),
    audioWindows: [
      { tMs: 400, peakDbfs: -20, rmsDbfs: -30 },
      { tMs: 500, peakDbfs: -5, rmsDbfs: -15 },
    ],
  };

  expect(replayTrace(trace).samples.map(({ dbfs }) => dbfs)).toEqual([-20, -5]);
});

test.each([
  [300, 1],
  [1400, 2],
])('a trace of %p ms has %p samples', (durationMs, expected) => {
  expect(replayTrace({ ...buildTrace(5000), durationMs }).samples).toHaveLength(expected);
});

test('the order of the inputs does not matter', () => {
  const trace = buildTrace(3000, -28);
  const reversed = {
    ...trace,
    frames: [...trace.frames].reverse(),
    audioWindows: [...(trace.audioWindows ?? [])].reverse(),
  };

  expect(replayTrace(reversed)).toEqual(replayTrace(trace));
});

test('a gap in the windows replays like a silenced meter', () => {
  const trace = buildTrace(8000);
  const windows = trace.audioWindows ?? [];
  const isInGap = ({ tMs }: { tMs: number }) => tMs >= 2000 && tMs < 5000;
  const silenced = windows.map((window) =>
    isInGap(window) ? { ...window, peakDbfs: -160, rmsDbfs: -160 } : window,
  );

  expect(
    replayTrace({ ...trace, audioWindows: windows.filter((window) => !isInGap(window)) }),
  ).toEqual(replayTrace({ ...trace, audioWindows: silenced }));
});

test.each([
  ['tooQuiet', 2000, buildTrace(4000, -28)],
  ['noisyRoom', 1500, buildTrace(4000, -8, -25)],
])('reports %s at %p ms', (code, tMs, trace) => {
  expect(replayTrace(trace).coachingEvents).toMatchObject([{ role: 'sound', code, tMs }]);
});

test('without a microphone, audio and delivery are null', () => {
  expect(replayTrace({ ...buildTrace(2000), audioWindows: null }).take).toMatchObject({
    audio: null,
    delivery: null,
    totalScore: 100,
  });
});
