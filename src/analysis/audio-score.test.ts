import { scoreAudio, type AudioSample } from './audio-score';

const CLEAR_SPEECH: AudioSample = { peakDbfs: -8, levelDbfs: -8, voiced: true, noisy: false };

test.each([
  [-60, 0],
  [-40, 0],
  [-26, 50],
  [-12, 100],
  [-3, 100],
  [-1, 100],
  [-0.9, 70],
])('a peak of %p dBFS scores %p', (dbfs, expected) => {
  expect(scoreAudio({ ...CLEAR_SPEECH, peakDbfs: dbfs, levelDbfs: dbfs })).toBe(expected);
});

test('clipping in an earlier sample costs nothing', () => {
  expect(scoreAudio({ ...CLEAR_SPEECH, levelDbfs: 0 })).toBe(100);
});

test('noise costs 25', () => {
  expect(scoreAudio({ ...CLEAR_SPEECH, noisy: true })).toBe(75);
});

test('the penalties add up', () => {
  expect(scoreAudio({ ...CLEAR_SPEECH, peakDbfs: 0, noisy: true })).toBe(45);
});

test('the penalties stop at 0', () => {
  expect(scoreAudio({ ...CLEAR_SPEECH, levelDbfs: -38, noisy: true })).toBe(0);
});
