import { Platform } from 'react-native';
import type { CameraSessionConnection } from 'react-native-vision-camera';

import { native } from '../../test/fakes/native';
import {
  openSession,
  requestSession,
  waitForResult,
} from '../../test/fakes/native/capture-harness';
import {
  FakeFrameOutput,
  FakePreviewOutput,
  FakeVideoOutput,
} from '../../test/fakes/native/vision-camera-outputs';
import { capture } from './capture';

function getMirrorMode(outputClass: typeof FakePreviewOutput | typeof FakeVideoOutput) {
  return native.session!.outputs.find(({ output }) => output instanceof outputClass)!.mirrorMode;
}

function hasFrameOutput({ outputs }: CameraSessionConnection) {
  return outputs.some(({ output }) => output instanceof FakeFrameOutput);
}

function isHd({ outputs }: CameraSessionConnection) {
  return outputs.some(
    ({ output }) =>
      output instanceof FakeVideoOutput && output.options.targetResolution.width === 720,
  );
}

describe('opening', () => {
  test('starts the meter before it configures the camera', async () => {
    await openSession();
    expect(native.events).toEqual(['meter started', 'camera configured', 'camera started']);
  });

  test('has frames, a meter and a portrait Full HD frame on a capable phone', async () => {
    expect(await openSession()).toMatchObject({
      hasFrames: true,
      hasMeter: true,
      frameSize: { width: 1080, height: 1920 },
    });
  });

  test('mirrors the preview and not the video', async () => {
    await openSession();
    expect([FakePreviewOutput, FakeVideoOutput].map(getMirrorMode)).toEqual(['auto', 'off']);
  });

  test('records audio with a microphone', async () => {
    await openSession();
    expect(native.session!.findOutput(FakeVideoOutput)!.options.enableAudio).toBe(true);
  });

  test('opens without audio or a meter when the microphone is denied', async () => {
    native.permissions.microphone = 'denied';
    const session = await openSession({ hasMicrophone: false });
    expect(native.session!.findOutput(FakeVideoOutput)!.options.enableAudio).toBe(false);
    expect(session.hasMeter).toBe(false);
  });

  test('sets a bit rate on Android only', async () => {
    await openSession();
    const { targetBitRate } = native.session!.findOutput(FakeVideoOutput)!.options;
    expect(targetBitRate).toBe(Platform.select({ ios: undefined, android: 8e6 }));
  });

  test('names the container that the platform writes', () => {
    expect(capture.videoExtension).toBe(Platform.select({ ios: 'mov', android: 'mp4' }));
  });

  test('keeps frames at HD when the camera rejects Full HD', async () => {
    native.supportsConnection = isHd;
    expect(await openSession()).toMatchObject({
      hasFrames: true,
      frameSize: { width: 720, height: 1280 },
    });
  });

  test('runs without frames when the camera rejects the frame output', async () => {
    native.supportsConnection = (connection) => !hasFrameOutput(connection);
    const session = await openSession();
    expect(session.hasFrames).toBe(false);
    expect(native.session!.isRunning).toBe(true);
  });
});

describe.each([
  ['every configuration is rejected', { supportsConnection: () => false }],
  ['the start resolves after an error event', { failsCameraStart: true }],
])('when %s', (_name, conditions) => {
  test('rejects and holds neither the camera nor the microphone', async () => {
    Object.assign(native, conditions);
    await expect(openSession()).rejects.toThrow();
    expect(native.session).toBeNull();
    expect(native.audioRecorders.size).toBe(0);
  });

  test('opens with frames on a retry', async () => {
    const original = { ...native };
    Object.assign(native, conditions);
    await expect(openSession()).rejects.toThrow();
    Object.assign(native, original);
    expect(await openSession()).toMatchObject({ hasFrames: true, frameSize: { width: 1080 } });
  });
});

describe('interruptions', () => {
  test.each(['emitInterruption', 'emitError'] as const)(
    'calls onInterruption after %s',
    async (method) => {
      const onInterruption = jest.fn();
      await openSession({ onInterruption });
      native.session![method]();
      expect(onInterruption).toHaveBeenCalledTimes(1);
    },
  );

  test('reports none after close', async () => {
    const onInterruption = jest.fn();
    const session = await openSession({ onInterruption });
    const cameraSession = native.session;
    await waitForResult(session.close());
    cameraSession!.emitInterruption();
    cameraSession!.emitError();
    expect(onInterruption).not.toHaveBeenCalled();
  });
});

describe('closing', () => {
  const CLOSE_EVENTS = ['camera stopped', 'camera detached', 'meter stopped'];

  test('releases the camera before the meter', async () => {
    const session = await openSession();
    native.events = [];
    await waitForResult(session.close());
    expect(native.events).toEqual(CLOSE_EVENTS);
  });

  test('releases once when called twice', async () => {
    const session = await openSession();
    native.events = [];
    await waitForResult(Promise.all([session.close(), session.close()]));
    expect(native.events).toEqual(CLOSE_EVENTS);
  });

  test('disposes the native session', async () => {
    const session = await openSession();
    const cameraSession = native.session;
    await waitForResult(session.close());
    expect(cameraSession!.isDisposed).toBe(true);
  });

  test('releases the rest when the camera fails to stop', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const session = await openSession();
    native.failsCameraStop = true;
    await waitForResult(session.close());
    expect(native.session).toBeNull();
    expect(native.audioRecorders.size).toBe(0);
  });
});

describe('retake', () => {
  test('keeps the camera and the meter when it opens during the previous teardown', async () => {
    const previous = await openSession();
    void previous.close();
    const retake = await openSession();
    expect(native.session!.isRunning).toBe(true);
    expect(retake.hasFrames).toBe(true);
    expect(retake.readAudioLevel()).not.toBeNull();
  });

  test('leaves the previous session alone until it closes', async () => {
    const previous = await openSession();
    native.events = [];
    const retake = requestSession();
    await jest.advanceTimersByTimeAsync(5000);
    expect(native.events).toEqual([]);

    await waitForResult(Promise.all([previous.close(), retake]));
    expect(native.session!.isRunning).toBe(true);
  });
});
