import { parseTrace } from './trace';

const FACE = { x: 0.3, y: 0.2, width: 0.4, height: 0.3 };
const MINIMAL_TRACE = { durationMs: 1000, frames: [{ tMs: 0, face: null }], audioWindows: null };

function parseWith(overrides: object) {
  return parseTrace(JSON.stringify({ ...MINIMAL_TRACE, ...overrides }));
}

test('the script and the pace are optional', () => {
  expect(parseWith({})).toEqual({ ...MINIMAL_TRACE, script: '', wpm: 140 });
});

test('a face may reach outside the frame', () => {
  const frames = [{ tMs: 0, face: { ...FACE, x: -0.1 }, meanLuminance: 0.5 }];

  expect(parseWith({ frames }).frames).toEqual(frames);
});

test.each([
  ['a missing duration', { durationMs: undefined }, /expected number.*\n.*at durationMs/],
  ['a pace out of range', { wpm: 300 }, /<=220\n.*at wpm/],
  [
    'a face without luminance',
    { frames: [{ tMs: 0, face: FACE }] },
    /Required in a frame with a face\n.*at frames\[0\]\.meanLuminance/,
  ],
  [
    'luminance in 8-bit values',
    { frames: [{ tMs: 0, face: FACE, meanLuminance: 128 }] },
    /<=1\n.*at frames\[0\]\.meanLuminance/,
  ],
  [
    'a face in pixels',
    { frames: [{ tMs: 0, face: { ...FACE, width: 320 }, meanLuminance: 0.5 }] },
    /not pixels\n.*at frames\[0\]\.face\.width/,
  ],
  [
    'a level as a string',
    { audioWindows: [{ tMs: 0, peakDbfs: '-8', rmsDbfs: -19 }] },
    /at audioWindows\[0\]\.peakDbfs/,
  ],
])('the error for %s names the field', (_name, overrides, expected) => {
  expect(() => parseWith(overrides)).toThrow(expected);
});

test('a fault in every frame is counted, and listed five times', () => {
  const frames = Array.from({ length: 100 }, () => ({ face: null }));

  expect(() => parseWith({ frames })).toThrow(/problems: 100\)(\n.*\n.*at frames\[\d\]\.tMs){5}$/);
});
