import { repeat } from '../../test/builders/repeat';
import { createVoiceDetector } from './voice-detector';

function detectVoice(...runs: (number | null)[][]) {
  const detector = createVoiceDetector();
  const voiced = runs.flat().map(detector.addWindow);
  return { voiced, isLastVoiced: voiced.at(-1), noiseFloor: detector.getNoiseFloor() };
}

describe('voicing', () => {
  test.each([
    [-34, false],
    [-33.9, true],
  ])('over a -40 dBFS baseline, voicing at %p is %p', (level, expected) => {
    expect(detectVoice(repeat(20, -40), [level]).isLastVoiced).toBe(expected);
  });

  test.each([
    [-55, false],
    [-54.9, true],
  ])('in a silent room, voicing at %p is %p', (level, expected) => {
    expect(detectVoice(repeat(20, -80), [level]).isLastVoiced).toBe(expected);
  });

  test('lasts three windows past the last loud one', () => {
    const { voiced } = detectVoice(repeat(20, -70), [-20], repeat(4, -70));

    expect(voiced.slice(-5)).toEqual([true, true, true, true, false]);
  });

  test('steady noise is never a voice', () => {
    expect(detectVoice(repeat(200, -30)).voiced).not.toContain(true);
  });

  test('noise that starts later joins the baseline within 10 s', () => {
    expect(detectVoice(repeat(100, -70), repeat(100, -30)).isLastVoiced).toBe(false);
  });

  test('a fade-in does not turn room tone into a voice', () => {
    expect(detectVoice([-95, -90, -80, -70, -60], repeat(20, -48)).voiced).not.toContain(true);
  });

  test.each([-100, -160, null, NaN])('a reading of %p stays out of the baseline', (reading) => {
    expect(detectVoice(repeat(20, -48), repeat(20, reading), [-48]).isLastVoiced).toBe(false);
  });
});

describe('noise floor', () => {
  test('is the lowest unvoiced level', () => {
    expect(detectVoice(repeat(10, -50), [-53], repeat(10, -50)).noiseFloor).toBe(-53);
  });

  test.each([
    [99, -70],
    [100, -40],
  ])('%p windows after one of -70 dBFS, it is %p', (count, expected) => {
    expect(detectVoice([-70], repeat(count, -40)).noiseFloor).toBe(expected);
  });

  test('ignores invalid readings', () => {
    expect(detectVoice(repeat(10, -40), [-100, null]).noiseFloor).toBe(-40);
  });

  test('is null after 10 s of continuous speech', () => {
    expect(detectVoice(...repeat(40, [-20, -20, -20, -38])).noiseFloor).toBeNull();
  });
});
