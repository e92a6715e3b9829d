import * as fc from 'fast-check';

import { repeat } from '../../test/builders/repeat';
import { createPrompter, type Prompter, type PrompterControls } from './prompter';

const CONTROLS: PrompterControls = {
  wpm: 140,
  isVisible: true,
  isPaused: false,
  voicePacing: false,
};
/** Each line lasts 6 s at 140 wpm. */
const TEN_LINES = repeat(10, 14);

function buildPrompter(wordCounts = TEN_LINES, controls = CONTROLS): Prompter {
  return createPrompter(
    wordCounts.map((wordCount) => ({ text: 'line', wordCount })),
    controls,
  );
}

function startPrompter(wordCounts = TEN_LINES, controls = CONTROLS): Prompter {
  const prompter = buildPrompter(wordCounts, controls);
  prompter.start(0);
  return prompter;
}

function listLineIndexes(prompter: Prompter, times: number[]): number[] {
  return times.map((timeMs) => prompter.getView(timeMs).lineIndex);
}

describe('timing', () => {
  test('shows line 1 before the take, without moving', () => {
    expect(buildPrompter().getView(90_000)).toEqual({
      mode: 'ready',
      lineIndex: 0,
      lineProgress: 0,
      remainingMs: 60_000,
    });
  });

  test('counts from its start, not from its creation', () => {
    const prompter = buildPrompter();
    prompter.getView(1000);
    prompter.start(20_000);

    expect(prompter.getView(23_000)).toEqual({
      mode: 'running',
      lineIndex: 0,
      lineProgress: 0.5,
      remainingMs: 57_000,
    });
  });

  test('a line of 14 words advances every 6 s at 140 wpm', () => {
    expect(listLineIndexes(startPrompter(), [5999, 6000, 11_999, 12_000])).toEqual([0, 1, 1, 2]);
  });

  test('a line without words lasts 1 s', () => {
    expect(listLineIndexes(startPrompter([0, 14]), [999, 1000])).toEqual([0, 1]);
  });

  test('a line of 300 words lasts 128.6 s', () => {
    expect(listLineIndexes(startPrompter([300, 1]), [128_500, 128_600])).toEqual([0, 1]);
  });

  test('the last line stays 20 s past the end', () => {
    expect(startPrompter().getView(80_000)).toEqual({
      mode: 'ended',
      lineIndex: 9,
      lineProgress: 1,
      remainingMs: 0,
    });
  });

  test('a clock reading in the past moves nothing', () => {
    const prompter = startPrompter();
    const expected = prompter.getView(3000);

    expect([prompter.getView(1000), prompter.getView(3000)]).toEqual([expected, expected]);
  });

  test('drifts under 1 ms in 30 minutes, however late its timer fires', () => {
    const arbitraryWordCounts = fc.array(fc.integer({ min: 0, max: 40 }), { minLength: 1 });
    const arbitraryDelays = fc.array(
      fc.oneof(
        fc.double({ min: 100, max: 400, noNaN: true }),
        fc.integer({ min: 100, max: 20_000 }),
      ),
      { minLength: 1 },
    );

    fc.assert(
      fc.property(
        arbitraryWordCounts,
        arbitraryDelays,
        fc.integer({ min: 80, max: 220 }),
        (pattern, delays, wpm) => {
          const wordCounts = repeat(2000, pattern).flat();
          const prompter = startPrompter(wordCounts, { ...CONTROLS, wpm });
          for (let tick = 0, nowMs = 0; nowMs < 1_800_000; tick++) {
            prompter.getView(nowMs);
            nowMs += delays[tick % delays.length] ?? NaN;
          }

          const { lineIndex, lineProgress } = prompter.getView(1_800_000);
          const positionMs = wordCounts
            .slice(0, lineIndex + 1)
            .map((wordCount) => Math.max(1000, (wordCount * 60_000) / wpm))
            .reduce(
              (sum, lineMs, index) => sum + lineMs * (index < lineIndex ? 1 : lineProgress),
              0,
            );
          expect(Math.abs(positionMs - 1_800_000)).toBeLessThan(1);
        },
      ),
      { numRuns: 25 },
    );
  });
});

describe('controls', () => {
  test.each([{ isPaused: true }, { isVisible: false }])(
    'with %j 2 s into a 6 s line, it advances 4 s after resuming',
    (hold) => {
      const prompter = startPrompter();
      prompter.setControls({ ...CONTROLS, ...hold }, 2000);
      prompter.setControls(CONTROLS, 30_000);

      expect(listLineIndexes(prompter, [33_999, 34_000])).toEqual([0, 1]);
    },
  );

  test('a pause is shown as paused', () => {
    expect(startPrompter(TEN_LINES, { ...CONTROLS, isPaused: true }).getView(1000).mode).toBe(
      'paused',
    );
  });

  test('a change of pace keeps the progress made', () => {
    const prompter = startPrompter();
    prompter.setControls({ ...CONTROLS, wpm: 210 }, 3000);

    expect(listLineIndexes(prompter, [4999, 5000])).toEqual([0, 1]);
  });

  test.each([
    ['forward starts the next line', 9000, 1, { lineIndex: 2, lineProgress: 0 }],
    ['back starts the previous line', 9000, -1, { lineIndex: 0, lineProgress: 0 }],
    ['back on the first line restarts it', 3000, -1, { lineIndex: 0, lineProgress: 0 }],
    ['forward on the last line keeps its progress', 57_000, 1, { lineIndex: 9, lineProgress: 0.5 }],
    ['forward after the end stays ended', 70_000, 1, { mode: 'ended' }],
    ['back after the end runs again', 70_000, -1, { lineIndex: 8, mode: 'running' }],
  ])('skipping %s', (_name, nowMs, lineOffset, expected) => {
    const prompter = startPrompter();
    prompter.skipLines(lineOffset, nowMs);

    expect(prompter.getView(nowMs)).toMatchObject(expected);
  });
});

describe('voice pacing', () => {
  const VOICE_PACING = { ...CONTROLS, voicePacing: true };

  test('waits for the first word', () => {
    expect(startPrompter(TEN_LINES, VOICE_PACING).getView(5000)).toMatchObject({
      mode: 'waiting',
      lineProgress: 0,
    });
  });

  test('goes on for 600 ms after the last voice, then holds', () => {
    const prompter = startPrompter(TEN_LINES, VOICE_PACING);
    prompter.reportVoice(5000);

    expect(prompter.getView(20_000)).toMatchObject({ mode: 'waiting', lineProgress: 0.1 });
  });

  test('short pauses between words do not hold it', () => {
    const prompter = startPrompter(TEN_LINES, VOICE_PACING);
    for (let nowMs = 0; nowMs < 6000; nowMs += 500) prompter.reportVoice(nowMs);

    expect(prompter.getView(6000)).toMatchObject({ mode: 'running', lineIndex: 1 });
  });
});

test.each([
  ['a line is shown', startPrompter(), 7000, true, 1],
  [
    'it waits for a voice',
    startPrompter(TEN_LINES, { ...CONTROLS, voicePacing: true }),
    7000,
    true,
    0,
  ],
  ['the take has not started', buildPrompter(), 7000, false, 0],
  ['it is paused', startPrompter(TEN_LINES, { ...CONTROLS, isPaused: true }), 7000, false, 0],
  ['it is hidden', startPrompter(TEN_LINES, { ...CONTROLS, isVisible: false }), 7000, false, null],
  ['the script is empty', startPrompter([]), 0, false, null],
  ['the last line has had its time', startPrompter(), 60_000, false, 9],
])('the status when %s', (_name, prompter, nowMs, prompterRunning, lineIndex) => {
  expect(prompter.getStatus(nowMs)).toEqual({ prompterRunning, lineIndex });
});
