import type * as Library from 'react-native-vision-camera';

import { IS_IOS, native, NATIVE_DELAY_MS, waitForNative } from './state';

/** The time from `stopRecording` resolving to the file being final. */
export const FINALIZE_DELAY_MS = 200;

type RecorderMembers = 'isRecording' | 'startRecording' | 'stopRecording';
type StartParameters = Parameters<Library.Recorder['startRecording']>;

export class FakeRecorder implements Pick<Library.Recorder, RecorderMembers> {
  isRecording = false;
  stopCallCount = 0;
  private resolveStart = (): void => {};
  private onFinished: StartParameters[0] = () => {};
  private onError: StartParameters[1] = () => {};

  constructor(readonly settings: Library.RecorderSettings) {}

  startRecording(...[onFinished, onError]: StartParameters): Promise<void> {
    this.onFinished = onFinished;
    this.onError = onError;
    if (native.recorderStart === 'fails') return Promise.reject(new Error('No valid data.'));
    if (native.recorderStart === 'succeeds') setTimeout(() => this.emitStart(), NATIVE_DELAY_MS);
    return new Promise((resolve) => (this.resolveStart = resolve));
  }

  async stopRecording(): Promise<void> {
    this.stopCallCount++;
    await waitForNative();
    if (!this.isRecording) {
      if (IS_IOS) return;
      throw new Error('Not currently recording!');
    }
    this.isRecording = false;
    if (native.recorderStop === 'succeeds') setTimeout(() => this.emitFinish(), FINALIZE_DELAY_MS);
    if (native.recorderStop === 'reportsError')
      setTimeout(() => this.emitError(), FINALIZE_DELAY_MS);
  }

  emitStart(): void {
    this.isRecording = true;
    native.files.set(this.settings.filePath ?? '', { size: 1_000_000, lastModified: Date.now() });
    this.resolveStart();
  }

  emitFinish(reason: Library.RecordingFinishedReason = 'stopped'): void {
    this.isRecording = false;
    this.onFinished(this.settings.filePath ?? '', reason);
  }

  /** The file stays valid, as it does after a call on iOS. */
  emitError(): void {
    this.isRecording = false;
    this.onError(new Error('Recording stopped.'));
  }
}
