import type { AudioLevel, FaceMeasurement } from '../../src/analysis/types';
import type {
  Capture,
  CaptureOptions,
  CaptureSession,
  Recording,
  RecordingOptions,
  RecordingResult,
} from '../../src/services/capture';
import type { FakeDisk } from './fake-disk';

export const GOOD_FACE: FaceMeasurement = {
  box: { x: 0.3, y: 0.21, width: 0.4, height: 0.3 },
  meanLuminance: 0.5,
  clippedRatio: 0,
};

export const ROOM_TONE: AudioLevel = { peakDbfs: -55, rmsDbfs: -65 };

/** Returns the level of each window of speech that pauses for 400 ms in every 2 s. */
export function createSpeech(peakDbfs: number): (windowIndex: number) => AudioLevel {
  return (windowIndex) =>
    windowIndex % 20 < 4 || windowIndex < 8 ? ROOM_TONE : { peakDbfs, rmsDbfs: peakDbfs - 11 };
}

/** A camera, a meter and a recorder on Jest's timers. Tests read and set the fields. */
export class FakeCamera {
  face: FaceMeasurement | null = GOOD_FACE;
  getLevel: (windowIndex: number) => AudioLevel | null = createSpeech(-8);
  hasFrames = true;
  failsToOpen = false;
  failsToRecord = false;
  /** What the recorder leaves on disk, and what it reports after `stop`. */
  recordedBytes = 5_000_000;
  stopReason: RecordingResult['reason'] = 'stopped';
  /** How long opening, starting, stopping and closing each take. */
  latencyMs = 0;

  readonly openSessions = new Set<CaptureOptions>();
  readonly recordings: RecordingOptions[] = [];
  /** Ends the running recording from the recorder's side. Null while none is running. */
  endRecording: ((reason: RecordingResult['reason']) => void) | null = null;

  readonly capture: Capture = {
    videoExtension: 'mp4',
    openSession: (options) => this.openSession(options),
  };

  constructor(private readonly disk: FakeDisk) {}

  interrupt(): void {
    for (const { onInterruption } of this.openSessions) onInterruption();
  }

  private async waitForLatency(): Promise<void> {
    if (this.latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, this.latencyMs));
  }

  private async openSession(options: CaptureOptions): Promise<CaptureSession> {
    await this.waitForLatency();
    if (this.failsToOpen) throw new Error('The camera is in use.');
    this.openSessions.add(options);
    const frameTimer = setInterval(() => this.hasFrames && options.onFrame(this.face), 500);
    let windowIndex = 0;
    return {
      Preview: () => null,
      frameSize: { width: 1080, height: 1920 },
      hasFrames: this.hasFrames,
      hasMeter: options.hasMicrophone,
      readAudioLevel: () => this.getLevel(windowIndex++),
      startRecording: (recordingOptions) => this.startRecording(recordingOptions),
      close: async () => {
        clearInterval(frameTimer);
        await this.waitForLatency();
        this.openSessions.delete(options);
      },
    };
  }

  private async startRecording(options: RecordingOptions): Promise<Recording> {
    await this.waitForLatency();
    if (this.failsToRecord) throw new Error('The recorder did not start.');
    this.recordings.push(options);
    this.disk.writeFile(options.path, this.recordedBytes);

    let endRecording: (reason: RecordingResult['reason']) => void;
    const finished = new Promise<RecordingResult>((resolve) => {
      endRecording = (reason) => {
        if (this.endRecording === endRecording) this.endRecording = null;
        resolve({ reason });
      };
      this.endRecording = endRecording;
    });
    const stop = (): void => void this.waitForLatency().then(() => endRecording(this.stopReason));
    return { finished, stop };
  }
}
