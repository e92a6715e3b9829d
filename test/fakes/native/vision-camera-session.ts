import type * as Library from 'react-native-vision-camera';

import { IS_IOS, native, waitForNative } from './state';
import { FakeVideoOutput } from './vision-camera-outputs';

type SessionMembers =
  | 'isRunning'
  | 'configure'
  | 'start'
  | 'stop'
  | 'dispose'
  | 'addOnErrorListener'
  | 'addOnInterruptionStartedListener';

const sessionsByOutput = new WeakMap<object, FakeCameraSession>();

function subscribe<Listener>(
  listeners: Set<Listener>,
  listener: Listener,
): Library.ListenerSubscription {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
}

export class FakeCameraSession implements Pick<Library.CameraSession, SessionMembers> {
  isRunning = false;
  isDisposed = false;
  outputs: Library.CameraOutputConfiguration[] = [];
  private errorListeners = new Set<(error: Error) => void>();
  private interruptionListeners = new Set<(reason: Library.InterruptionReason) => void>();

  async configure(connections: Library.CameraSessionConnection[]): Promise<[]> {
    await waitForNative();
    this.releaseCamera();
    for (const { output } of this.outputs) sessionsByOutput.delete(output);
    this.outputs = [];

    const [connection] = connections;
    native.events.push(connection ? 'camera configured' : 'camera detached');
    if (connection === undefined) return [];

    // As on iOS, the outputs stay attached when a later step fails.
    for (const configuration of connection.outputs) this.attachOutput(configuration);
    const needsAudio = this.findOutput(FakeVideoOutput)?.options.enableAudio;
    if (IS_IOS && needsAudio && native.permissions.microphone !== 'authorized') {
      throw new Error('Audio Permission not yet granted!');
    }
    if (!native.supportsConnection(connection)) throw new Error('Unsupported output combination.');
    native.session = this;
    return [];
  }

  async start(): Promise<void> {
    await waitForNative();
    if (native.failsCameraStart) return this.emitError();
    this.isRunning = true;
    native.events.push('camera started');
  }

  async stop(): Promise<void> {
    await waitForNative();
    if (native.failsCameraStop) throw new Error('The session failed to stop.');
    this.isRunning = false;
    native.events.push('camera stopped');
  }

  dispose(): void {
    this.isDisposed = true;
    this.releaseCamera();
  }

  addOnErrorListener(listener: (error: Error) => void): Library.ListenerSubscription {
    return subscribe(this.errorListeners, listener);
  }

  addOnInterruptionStartedListener(
    listener: (reason: Library.InterruptionReason) => void,
  ): Library.ListenerSubscription {
    return subscribe(this.interruptionListeners, listener);
  }

  emitError(): void {
    for (const listener of this.errorListeners) listener(new Error('The camera failed.'));
  }

  emitInterruption(): void {
    for (const listener of this.interruptionListeners) listener('unknown');
  }

  findOutput<Output>(outputClass: new (...parameters: never[]) => Output): Output | undefined {
    const outputs: unknown[] = this.outputs.map(({ output }) => output);
    return outputs.find((output): output is Output => output instanceof outputClass);
  }

  private attachOutput(configuration: Library.CameraOutputConfiguration): void {
    if (IS_IOS && sessionsByOutput.has(configuration.output)) {
      throw new Error('The given Output is already connected to a different Camera Session!');
    }
    sessionsByOutput.set(configuration.output, this);
    this.outputs.push(configuration);
  }

  /** Android calls `unbindAll`, which takes the camera from any session. */
  private releaseCamera(): void {
    if (!IS_IOS || native.session === this) native.session = null;
  }
}
