import { native } from '../../test/fakes/native';
import { openSession, waitForResult } from '../../test/fakes/native/capture-harness';
import { DOCUMENT_PATH } from '../../test/fakes/native/expo-file-system';
import { FINALIZE_DELAY_MS } from '../../test/fakes/native/vision-camera-recorder';
import type { RecordingOptions } from '../services/capture';
import { files } from './files';
import { FINISH_TIMEOUT_MS, START_TIMEOUT_MS } from './recording';

const OPTIONS: RecordingOptions = {
  path: 'takes/a.mov',
  maxDurationMs: 1_800_000,
  maxFileBytes: 320e6,
};

async function startRecording(options = OPTIONS) {
  const session = await openSession();
  return waitForResult(session.startRecording(options));
}

/** Returns a mock that receives the error of a start that the recorder does not confirm. */
async function startHangingRecording() {
  native.recorderStart = 'hangs';
  const session = await openSession();
  const onRejected = jest.fn();
  session.startRecording(OPTIONS).catch(onRejected);
  await jest.advanceTimersByTimeAsync(100);
  return onRejected;
}

describe('starting', () => {
  test('passes a decoded absolute path, seconds and bytes to the recorder', async () => {
    await startRecording();
    expect(native.recorder!.settings).toEqual({
      filePath: `${DOCUMENT_PATH}/takes/a.mov`,
      maxDuration: 1800,
      maxFileSize: 320e6,
    });
  });

  test('sets no size limit when free space is unknown', async () => {
    await startRecording({ ...OPTIONS, maxFileBytes: null });
    expect(native.recorder!.settings.maxFileSize).toBeUndefined();
  });

  test('keeps recording past the start timeout', async () => {
    await startRecording();
    await jest.advanceTimersByTimeAsync(START_TIMEOUT_MS);
    expect(native.recorder!.isRecording).toBe(true);
  });

  test("rejects with the recorder's error", async () => {
    native.recorderStart = 'fails';
    await expect(startRecording()).rejects.toThrow('No valid data.');
  });

  test('rejects at the timeout when the start never settles', async () => {
    const onRejected = await startHangingRecording();
    expect(onRejected).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(START_TIMEOUT_MS);
    expect(onRejected).toHaveBeenCalledTimes(1);
  });

  test('rejects at once when the recording ends before its start event', async () => {
    const onRejected = await startHangingRecording();
    native.recorder!.emitFinish();
    await jest.advanceTimersByTimeAsync(0);
    expect(onRejected).toHaveBeenCalledTimes(1);
  });

  test('stops a recording that starts after the timeout', async () => {
    await startHangingRecording();
    await jest.advanceTimersByTimeAsync(START_TIMEOUT_MS + 1000);
    native.recorder!.emitStart();
    await jest.advanceTimersByTimeAsync(1000);
    expect(native.recorder!.isRecording).toBe(false);
  });
});

describe('finishing', () => {
  test('waits for the file to be final, not for the stop call', async () => {
    const recording = await startRecording();
    const onFinished = jest.fn();
    void recording.finished.then(onFinished);
    recording.stop();
    await jest.advanceTimersByTimeAsync(FINALIZE_DELAY_MS / 2);
    expect(onFinished).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(FINALIZE_DELAY_MS);
    expect(onFinished).toHaveBeenCalledWith({ reason: 'stopped' });
  });

  test.each([
    ['max-duration-reached', 'durationLimit'],
    ['max-file-size-reached', 'sizeLimit'],
    ['stopped', 'stopped'],
  ] as const)('reports %s as %s', async (nativeReason, reason) => {
    const recording = await startRecording();
    native.recorder!.emitFinish(nativeReason);
    expect(await recording.finished).toEqual({ reason });
  });

  test('keeps the file when the recorder reports an error after a stop', async () => {
    native.recorderStop = 'reportsError';
    const recording = await startRecording();
    recording.stop();
    expect(await waitForResult(recording.finished)).toEqual({ reason: 'error' });
    expect(files.getInfo(OPTIONS.path)!.sizeBytes).toBeGreaterThan(0);
  });

  test('reports an error at the timeout when no callback follows the stop', async () => {
    native.recorderStop = 'hangs';
    const recording = await startRecording();
    recording.stop();
    await jest.advanceTimersByTimeAsync(FINISH_TIMEOUT_MS);
    expect(await recording.finished).toEqual({ reason: 'error' });
  });

  test('stops the recorder once when stop is called twice', async () => {
    const recording = await startRecording();
    recording.stop();
    recording.stop();
    expect(native.recorder!.stopCallCount).toBe(1);
  });

  test('does not stop a recorder that has already finished', async () => {
    const recording = await startRecording();
    native.recorder!.emitFinish('max-duration-reached');
    recording.stop();
    expect(native.recorder!.stopCallCount).toBe(0);
  });

  test('reports the limit when a stop races it and is rejected', async () => {
    const recording = await startRecording();
    native.recorder!.isRecording = false;
    recording.stop();
    await jest.advanceTimersByTimeAsync(100);
    native.recorder!.emitFinish('max-file-size-reached');
    expect(await recording.finished).toEqual({ reason: 'sizeLimit' });
  });

  test('leaves no timer running', async () => {
    const recording = await startRecording();
    recording.stop();
    await waitForResult(recording.finished);
    expect(jest.getTimerCount()).toBe(0);
  });
});
