import * as fc from 'fast-check';

import { arbitrarySteps } from '../../test/builders/arbitrary-steps';
import { repeat } from '../../test/builders/repeat';
import {
  analyzeSteps,
  buildFace,
  buildSpeech,
  NO_READINGS,
  PAUSE,
  type Step,
} from '../../test/builders/sensors';
import type { AnalyzerOptions } from './analyzer';

const NOISE = { peakDbfs: -29, rmsDbfs: -40 };
const CLAP: Step = { windows: buildSpeech(0) };
const QUIET: Step = { windows: buildSpeech(-28) };
const SILENT: Step = { windows: PAUSE };
const DARK: Step = { face: buildFace({ meanLuminance: 0.1 }) };
const NO_FACE: Step = { face: null };

/** Returns each event as `code@tMs`. */
function listEvents(steps: Step[], options?: Partial<AnalyzerOptions>): string[] {
  return analyzeSteps(steps, options).flatMap(({ events }) =>
    events.map(({ code, tMs }) => `${code}@${tMs}`),
  );
}

/** Returns the codes that are on screen after each sample. */
function listMessages(steps: Step[]): string[] {
  return analyzeSteps(steps).map(({ messages }) => messages.map(({ code }) => code).join());
}

describe.each<[string, string, Step, Step]>([
  ['noFace', 'no face', NO_FACE, {}],
  [
    'tooDark',
    'luminance below 0.30',
    { face: buildFace({ meanLuminance: 0.299 }) },
    { face: buildFace({ meanLuminance: 0.3 }) },
  ],
  [
    'tooBright',
    'luminance above 0.80',
    { face: buildFace({ meanLuminance: 0.801 }) },
    { face: buildFace({ meanLuminance: 0.8 }) },
  ],
  [
    'tooBright',
    'over 5% clipped pixels',
    { face: buildFace({ clippedRatio: 0.051 }) },
    { face: buildFace({ clippedRatio: 0.05 }) },
  ],
  [
    'tooClose',
    'a height above 0.50',
    { face: buildFace({ height: 0.501 }) },
    { face: buildFace({ height: 0.5 }) },
  ],
  [
    'tooFar',
    'a height below 0.17',
    { face: buildFace({ height: 0.169 }) },
    { face: buildFace({ height: 0.17 }) },
  ],
  [
    'eyesHigh',
    'eyes above 0.22',
    { face: buildFace({ eyeLine: 0.219 }) },
    { face: buildFace({ eyeLine: 0.221 }) },
  ],
  [
    'eyesLow',
    'eyes below 0.44',
    { face: buildFace({ eyeLine: 0.441 }) },
    { face: buildFace({ eyeLine: 0.439 }) },
  ],
  [
    'offCenter',
    'a center left of 0.22',
    { face: buildFace({ centerX: 0.219 }) },
    { face: buildFace({ centerX: 0.221 }) },
  ],
  [
    'offCenter',
    'a center right of 0.78',
    { face: buildFace({ centerX: 0.781 }) },
    { face: buildFace({ centerX: 0.779 }) },
  ],
  [
    'clipping',
    'a peak above -1 dBFS',
    { windows: buildSpeech(-0.9) },
    { windows: buildSpeech(-1) },
  ],
  [
    'tooQuiet',
    'a voice below -24 dBFS',
    { windows: buildSpeech(-24.1) },
    { windows: buildSpeech(-24) },
  ],
  [
    'noisyRoom',
    'noise above -45 dBFS',
    { windows: repeat(5, { ...NOISE, rmsDbfs: -44.9 }) },
    { windows: repeat(5, { ...NOISE, rmsDbfs: -45 }) },
  ],
])('%s for %s', (code, _condition, pastLimit, withinLimit) => {
  test('fires after 1.5 s and repeats after 10 s', () => {
    expect(listEvents(repeat(23, pastLimit), { getPrompterStatus: getStoppedStatus })).toEqual([
      `${code}@1500`,
      `${code}@11500`,
    ]);
  });

  test('does not fire within the limit', () => {
    expect(listEvents(repeat(6, withinLimit))).toEqual([]);
  });
});

function getStoppedStatus() {
  return { prompterRunning: false, lineIndex: null };
}

describe('timing', () => {
  test('an event names its role, code and translation key', () => {
    expect(analyzeSteps(repeat(3, DARK))[2]?.events).toEqual([
      { tMs: 1500, role: 'director', code: 'tooDark', messageKey: 'coaching.tooDark' },
    ]);
  });

  test('one good sample restarts the hold time', () => {
    expect(listEvents([DARK, DARK, {}, DARK, DARK, DARK])).toEqual(['tooDark@3000']);
  });

  test('the Director speaks in order of priority, 4 s apart', () => {
    const pose = { height: 0.6, eyeLine: 0.6, centerX: 0.1 };
    const steps = [
      ...repeat(3, { face: buildFace({ ...pose, meanLuminance: 0.1 }) }),
      ...repeat(16, { face: buildFace(pose) }),
    ];

    expect(listEvents(steps)).toEqual(['tooDark@1500', 'tooClose@5500', 'eyesLow@9500']);
  });

  test('the eye line comes before placement', () => {
    const steps = repeat(11, { face: buildFace({ eyeLine: 0.1, centerX: 0.1 }) });

    expect(listEvents(steps)).toEqual(['eyesHigh@1500', 'offCenter@5500']);
  });

  test.each([
    ['clipping', 0],
    ['tooQuiet', -25],
  ])('%s comes before noise', (code, peakDbfs) => {
    const room = { peakDbfs: -35, rmsDbfs: -44 };
    const speech = [...buildSpeech(peakDbfs, room).slice(3), room, room, room];

    expect(listEvents(repeat(11, { windows: speech }))).toEqual([`${code}@1500`, 'noisyRoom@5500']);
  });

  test('the roles do not wait for each other', () => {
    expect(listEvents(repeat(3, { ...DARK, ...QUIET }))).toEqual(['tooDark@1500', 'tooQuiet@1500']);
  });

  test('no role speaks twice in 4 s, and no code repeats in 10 s', () => {
    fc.assert(
      fc.property(arbitrarySteps, (steps) => {
        const events = analyzeSteps(steps).flatMap((result) => result.events);
        const violations = events.filter((event, index) =>
          events
            .slice(0, index)
            .some(
              ({ role, code, tMs }) =>
                (role === event.role && event.tMs - tMs < 4000) ||
                (code === event.code && event.tMs - tMs < 10_000),
            ),
        );

        expect(violations).toEqual([]);
      }),
    );
  });
});

describe('clipping', () => {
  test('one clap is enough', () => {
    expect(listEvents([CLAP, ...repeat(30, {})])).toEqual(['clipping@1500']);
  });

  test('a second clap within 10 s gives no event, then or later', () => {
    expect(listEvents([CLAP, ...repeat(10, {}), CLAP, ...repeat(30, {})])).toEqual([
      'clipping@1500',
    ]);
  });

  test('stays pending through the 4 s gap after another Sound message', () => {
    expect(listEvents([...repeat(3, QUIET), CLAP, ...repeat(10, {})])).toEqual([
      'tooQuiet@1500',
      'clipping@5500',
    ]);
  });

  test('its message stays for 2.5 s', () => {
    expect(listMessages([CLAP, ...repeat(7, {})])).toEqual(['', '', ...repeat(5, 'clipping'), '']);
  });
});

describe('a quiet voice', () => {
  test('a pause neither counts nor resets', () => {
    // The word comes first in its sample, so its hangover does not reach the next one.
    const word: Step = { windows: [{ peakDbfs: -28, rmsDbfs: -39 }, ...PAUSE.slice(1)] };

    expect(listEvents([word, word, ...repeat(6, SILENT), word])).toEqual(['tooQuiet@4500']);
  });

  test('its message is removed after a pause of 2 s', () => {
    expect(listMessages([...repeat(3, QUIET), ...repeat(5, SILENT)]).at(-1)).toBe('');
  });

  test('its message is removed when the meter is lost', () => {
    expect(listMessages([...repeat(3, QUIET), ...repeat(4, { windows: NO_READINGS })]).at(-1)).toBe(
      '',
    );
  });
});

describe('no voice', () => {
  test('for 5 s while the prompter runs is tooQuiet with the noVoice message', () => {
    const events = analyzeSteps([{}, SILENT, ...repeat(10, SILENT)]).flatMap(
      (result) => result.events,
    );

    expect(events).toEqual([
      { tMs: 5500, role: 'sound', code: 'tooQuiet', messageKey: 'coaching.noVoice' },
    ]);
  });

  test('is accepted while the prompter is not running', () => {
    expect(listEvents(repeat(30, SILENT), { getPrompterStatus: getStoppedStatus })).toEqual([]);
  });

  test('is not reported for a lost meter', () => {
    expect(listEvents(repeat(30, { windows: NO_READINGS }))).toEqual([]);
  });

  test('is not reported without a microphone', () => {
    expect(listEvents(repeat(30, SILENT), { hasMeter: false })).toEqual([]);
  });
});

describe('messages', () => {
  test('a message is removed when its condition clears', () => {
    expect(listMessages([...repeat(4, DARK), {}])).toEqual(['', '', 'tooDark', 'tooDark', '']);
  });

  test('no face is shown even while the rate limits suppress its event', () => {
    const steps = [...repeat(3, DARK), ...repeat(3, NO_FACE)];

    expect([listEvents(steps), listMessages(steps).at(-1)]).toEqual([['tooDark@1500'], 'noFace']);
  });

  test('a role that is off shows and stores nothing, and changes no score', () => {
    const steps = repeat(4, { ...NO_FACE, ...CLAP });
    const expected = analyzeSteps(steps).map((result) => ({ ...result, events: [], messages: [] }));

    expect(analyzeSteps(steps, { roles: [] })).toEqual(expected);
  });
});
