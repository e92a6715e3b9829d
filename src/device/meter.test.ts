import { Platform } from 'react-native';

import { native } from '../../test/fakes/native';
import { openSession, waitForResult } from '../../test/fakes/native/capture-harness';
import type { CaptureSession } from '../services/capture';

function readLevels(session: CaptureSession, count: number) {
  return Array.from({ length: count }, () => session.readAudioLevel());
}

function setApiLevel(apiLevel: number) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

describe('readings', () => {
  test('measures the RMS on iOS and estimates it from the peak on Android', async () => {
    const session = await openSession();
    native.microphoneLevel = { peakDbfs: -6, rmsDbfs: -24 };
    const rmsDbfs = Platform.select({ ios: -24, android: -17 });
    expect(session.readAudioLevel()).toEqual({ peakDbfs: -6, rmsDbfs });
  });

  test.each([
    ['missing', null],
    ['not a number', { peakDbfs: NaN, rmsDbfs: NaN }],
    ['infinite', { peakDbfs: -Infinity, rmsDbfs: -Infinity }],
  ])('returns null for a level that is %s', async (_name, level) => {
    const session = await openSession();
    native.microphoneLevel = level;
    expect(session.readAudioLevel()).toBeNull();
  });

  test('passes -160 dBFS on to the analyzer', async () => {
    const session = await openSession();
    native.microphoneLevel = { peakDbfs: -160, rmsDbfs: -160 };
    expect(session.readAudioLevel()!.peakDbfs).toBe(-160);
  });

  test('returns null once a level has been frozen for 2 s', async () => {
    const levels = readLevels(await openSession(), 25);
    expect(levels.indexOf(null)).toBe(20);
    expect(levels.at(-1)).toBeNull();
  });

  test('recovers when a frozen level changes', async () => {
    const session = await openSession();
    readLevels(session, 25);
    native.microphoneLevel = { peakDbfs: -9, rmsDbfs: -20 };
    expect(session.readAudioLevel()!.peakDbfs).toBe(-9);
  });

  test('does not treat sustained clipping as a frozen level', async () => {
    const session = await openSession();
    native.microphoneLevel = { peakDbfs: 0, rmsDbfs: -3 };
    expect(readLevels(session, 25)).not.toContain(null);
  });

  test('returns null after close', async () => {
    const session = await openSession();
    await waitForResult(session.close());
    expect(session.readAudioLevel()).toBeNull();
  });
});

describe.each(['throws', 'isRefused'] as const)('when the recorder %s', (meterStart) => {
  beforeEach(() => {
    jest.spyOn(console, 'warn').mockImplementation();
    native.meterStart = meterStart;
  });

  test('runs the camera without a meter', async () => {
    const session = await openSession();
    expect(session.hasMeter).toBe(false);
    expect(native.session!.isRunning).toBe(true);
  });

  test('leaves no recorder or scratch file', async () => {
    await openSession();
    expect([native.audioRecorders.size, native.files.size]).toEqual([0, 0]);
  });
});

test('deletes the scratch file and releases the recorder on close', async () => {
  const session = await openSession();
  expect([native.audioRecorders.size, native.files.size]).toEqual([1, 1]);
  await waitForResult(session.close());
  expect([native.audioRecorders.size, native.files.size]).toEqual([0, 0]);
});

if (Platform.OS === 'ios') {
  describe('on iOS', () => {
    test("starts after a released player's late change of the audio category", async () => {
      setTimeout(() => (native.audioCategory = 'playback'), 70);
      const session = await openSession();
      expect(session.readAudioLevel()).not.toBeNull();
    });

    test('returns null when the system has stopped the recorder', async () => {
      const session = await openSession();
      native.audioCategory = 'playback';
      expect(session.readAudioLevel()).toBeNull();
    });

    test('restores the playback category on close', async () => {
      const session = await openSession();
      await waitForResult(session.close());
      expect(native.audioCategory).toBe('playback');
    });
  });
}

if (Platform.OS === 'android') {
  describe('on Android', () => {
    test.each([
      [28, false],
      [29, true],
    ])('at API level %i, hasMeter is %s', async (apiLevel, hasMeter) => {
      setApiLevel(apiLevel);
      expect((await openSession()).hasMeter).toBe(hasMeter);
    });

    test("uses the video's audio source", async () => {
      await openSession();
      expect([...native.audioRecorders][0].options).toHaveProperty('audioSource', 'camcorder');
    });

    test('leaves the speakerphone off', async () => {
      const session = await openSession();
      await waitForResult(session.close());
      expect(native.isSpeakerphoneOn).toBe(false);
    });
  });
}
