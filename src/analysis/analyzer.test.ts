import * as fc from 'fast-check';

import { arbitrarySteps } from '../../test/builders/arbitrary-steps';
import { repeat } from '../../test/builders/repeat';
import {
  analyzeSteps,
  buildAnalyzer,
  buildFace,
  buildSpeech,
  feedSteps,
  NO_READINGS,
  PAUSE,
} from '../../test/builders/sensors';
import type { SampleResult } from './analyzer';
import type { Sample } from './types';

function listValues<Key extends keyof Sample>(results: SampleResult[], key: Key): Sample[Key][] {
  return results.map(({ sample }) => sample[key]);
}

describe('sampling', () => {
  test('a sample holds the measurements and scores of its interval', () => {
    const face = {
      box: { x: 0.3, y: 0.21, width: 0.4, height: 0.3 },
      meanLuminance: 0.2,
      clippedRatio: 0,
    };

    expect(analyzeSteps([{ face, windows: buildSpeech(-19) }])[0]?.sample).toEqual({
      tMs: 0,
      framing: 100,
      lighting: 50,
      audio: 75,
      live: 78,
      faceFound: true,
      faceX: 0.3,
      faceY: 0.21,
      faceW: 0.4,
      faceH: 0.3,
      meanLuminance: 0.2,
      dbfs: -19,
      voiced: true,
      noisy: false,
      prompterRunning: true,
      lineIndex: 0,
    });
  });

  test('a late timer collects every sample that has ended', () => {
    expect(listValues(buildAnalyzer().collectSamples(1999), 'tMs')).toEqual([0, 500, 1000]);
  });

  test.each([
    [0, []],
    [300, [0]],
    [500, [0]],
    [1499, [0, 500]],
  ])('a take of %p ms has the samples %p', (durationMs, expected) => {
    expect(listValues(buildAnalyzer().finishTake(durationMs), 'tMs')).toEqual(expected);
  });

  test('a sample stores the prompter status at its start', () => {
    const results = analyzeSteps(repeat(3, {}), {
      getPrompterStatus: (timeMs) => ({ prompterRunning: true, lineIndex: timeMs < 1000 ? 0 : 1 }),
    });

    expect(listValues(results, 'lineIndex')).toEqual([0, 0, 1]);
  });

  test('a stalled frame stream counts as no face after 1.5 s', () => {
    const analyzer = buildAnalyzer();
    analyzer.addFrame(buildFace());

    expect(listValues(analyzer.collectSamples(2000), 'faceFound')).toEqual([
      true,
      true,
      true,
      false,
    ]);
  });
});

describe('without a face', () => {
  test('framing drops to 0 at once', () => {
    expect(listValues(analyzeSteps([{}, { face: null }, {}]), 'framing')).toEqual([100, 0, 100]);
  });

  test('lighting keeps its last value for 2 s', () => {
    const results = analyzeSteps([
      { face: buildFace({ meanLuminance: 0.2 }) },
      ...repeat(5, { face: null }),
    ]);

    expect(listValues(results, 'lighting')).toEqual([50, 50, 50, 50, 50, 0]);
  });

  test('lighting is 0 until it has been measured', () => {
    expect(listValues(feedSteps(buildAnalyzer(), [{ face: null }]), 'lighting')).toEqual([0]);
  });
});

describe('live score', () => {
  test('is the mean weighted score of up to six samples', () => {
    fc.assert(
      fc.property(arbitrarySteps, (steps) => {
        const samples = analyzeSteps(steps).map(({ sample }) => sample);
        const tenths = samples.map(({ framing, lighting, audio }) =>
          audio === null ? 6 * framing + 4 * lighting : 4 * framing + 3 * lighting + 3 * audio,
        );
        const expected = tenths.map((_, index) => {
          const recent = tenths.slice(Math.max(0, index - 5), index + 1);
          return Math.round(recent.reduce((sum, value) => sum + value) / (10 * recent.length));
        });

        expect(samples.map(({ live }) => live)).toEqual(expected);
      }),
    );
  });

  test('weighs framing 0.6 and lighting 0.4 without a microphone', () => {
    const [result] = analyzeSteps([{ face: buildFace({ meanLuminance: 0.2 }) }], {
      hasMeter: false,
    });

    expect(result).toMatchObject({
      sample: { live: 80, audio: null, dbfs: null },
      isMeterLost: false,
    });
  });
});

describe('set-up check', () => {
  test('leaves audio unscored until a voice is heard', () => {
    const results = feedSteps(buildAnalyzer(), [
      ...repeat(2, { windows: PAUSE }),
      {},
      { windows: PAUSE },
    ]);

    expect(listValues(results, 'audio')).toEqual([null, null, 100, 100]);
  });

  test('a take scores audio before any voice is heard', () => {
    const analyzer = buildAnalyzer();
    analyzer.startTake();

    expect(listValues(feedSteps(analyzer, [{ windows: PAUSE }]), 'audio')).toEqual([0]);
  });

  test('seeds the voice baseline of the take', () => {
    const analyzer = buildAnalyzer();
    feedSteps(analyzer, repeat(4, { windows: PAUSE }));
    analyzer.startTake();
    const results = feedSteps(analyzer, [{ windows: repeat(5, { peakDbfs: -8, rmsDbfs: -19 }) }]);

    expect(results[0]?.sample).toMatchObject({ voiced: true, noisy: false });
  });

  test('its scores stay out of the live score of the take', () => {
    const analyzer = buildAnalyzer();
    feedSteps(analyzer, repeat(6, { face: null }));
    analyzer.startTake();

    expect(listValues(feedSteps(analyzer, [{}]), 'live')).toEqual([100]);
  });

  test('a clap just before time zero stays out of the first sample', () => {
    const analyzer = buildAnalyzer();
    analyzer.addAudioWindow({ peakDbfs: 0, rmsDbfs: -15 });
    analyzer.startTake();

    expect(listValues(feedSteps(analyzer, [{}]), 'dbfs')).toEqual([-8]);
  });

  test('its rate limits end when the take starts', () => {
    const analyzer = buildAnalyzer();
    const listEventTimes = () =>
      feedSteps(analyzer, repeat(4, { face: null })).flatMap(({ events }) =>
        events.map(({ tMs }) => tMs),
      );
    const setupTimes = listEventTimes();
    analyzer.startTake();

    expect([setupTimes, listEventTimes()]).toEqual([[1500], [1500]]);
  });
});

describe('meter loss', () => {
  const steps = [{}, ...repeat(4, { windows: NO_READINGS }), {}];

  test('is reported after 2 s, until the next reading', () => {
    expect(analyzeSteps(steps).map(({ isMeterLost }) => isMeterLost)).toEqual([
      false,
      false,
      false,
      false,
      true,
      false,
    ]);
  });

  test('leaves audio unscored', () => {
    expect(listValues(analyzeSteps(steps), 'audio')).toEqual([100, 100, 100, 100, null, 100]);
  });
});
