import { repeat } from '../../test/builders/repeat';
import { buildSpeech, NO_READINGS, PAUSE, type Windows } from '../../test/builders/sensors';
import { createAudioSampler } from './audio-sampler';

function sampleAudio(...samples: Windows[]) {
  const sampler = createAudioSampler();
  return samples.map((windows) => {
    windows.forEach(sampler.addWindow);
    return sampler.closeSample();
  });
}

function buildWindows(...peaks: number[]): Windows {
  return peaks.map((peakDbfs) => ({ peakDbfs, rmsDbfs: peakDbfs - 11 }));
}

test('the peak is that of the highest window', () => {
  expect(sampleAudio(buildWindows(-30, -9, -20, -12, -40))[0]?.peakDbfs).toBe(-9);
});

test('the level holds a peak for 2 s', () => {
  const samples = sampleAudio(buildSpeech(-8), ...repeat(4, PAUSE));

  expect(samples.map((sample) => sample?.levelDbfs)).toEqual([-8, -8, -8, -8, -59]);
});

test.each([
  [1, false, buildWindows(-59, -59, -59, -59, -8)],
  [2, true, buildWindows(-59, -59, -59, -8, -8)],
])('with %p voiced windows, voiced is %p', (_count, expected, windows) => {
  expect(sampleAudio(PAUSE, PAUSE, windows).at(-1)?.voiced).toBe(expected);
});

test('room tone in the hangover of a word is not a voiced sample', () => {
  expect(sampleAudio(PAUSE, PAUSE, buildSpeech(-8), PAUSE).at(-1)?.voiced).toBe(false);
});

test.each([
  [-45, false],
  [-44.9, true],
])('with a noise floor of %p, noisy is %p', (rmsDbfs, expected) => {
  expect(sampleAudio(repeat(5, { peakDbfs: -30, rmsDbfs }))[0]?.noisy).toBe(expected);
});

test.each([-100, -160, NaN, Infinity])('a peak of %p is no reading', (peakDbfs) => {
  expect(sampleAudio(PAUSE, buildWindows(peakDbfs))[1]?.peakDbfs).toBeNull();
});

test('the meter is lost after 2 s without a reading, and returns with the next one', () => {
  const samples = sampleAudio(PAUSE, ...repeat(5, NO_READINGS), PAUSE);

  expect(samples.map((sample) => sample === null)).toEqual([
    false,
    false,
    false,
    false,
    true,
    true,
    false,
  ]);
});
