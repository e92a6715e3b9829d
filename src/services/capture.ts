import type { ComponentType } from 'react';

import type { AudioLevel, FaceMeasurement } from '../analysis/types';
import type { Size } from '../lib/geometry';

export type CaptureOptions = {
  /** False records a silent video and starts no meter. */
  hasMicrophone: boolean;
  /** Called about every 500 ms with the largest face, or with null when the frame has none. */
  onFrame: (face: FaceMeasurement | null) => void;
  /** Called when a call, another app or a camera error ends the session's video. */
  onInterruption: () => void;
};

export type RecordingOptions = {
  /** Relative to the document directory. */
  path: string;
  maxDurationMs: number;
  /** Null when free space is unknown. */
  maxFileBytes: number | null;
};

export type RecordingResult = {
  /** `error` includes a timeout. It does not imply that the file is unusable. */
  reason: 'stopped' | 'durationLimit' | 'sizeLimit' | 'error';
};

export type Recording = {
  /** Idempotent, and harmless after the recording has ended. */
  stop: () => void;
  /** Resolves once the file is final, or at a timeout after `stop`. Never rejects. */
  finished: Promise<RecordingResult>;
};

export type CaptureSession = {
  /** Fills its parent with the mirrored preview, cropped to cover it. */
  Preview: ComponentType;
  /** The upright size of the recorded frame. Only its aspect ratio is used. */
  frameSize: Size;
  /** False when the camera cannot analyze frames while it records. */
  hasFrames: boolean;
  /** False without a microphone, or when the meter could not start. */
  hasMeter: boolean;
  /** Call from one 100 ms timer only. Returns null for a missing or frozen reading. */
  readAudioLevel: () => AudioLevel | null;
  /** Resolves at the recorder's time zero. Rejects on a failure or a timeout. */
  startRecording: (options: RecordingOptions) => Promise<Recording>;
  /** Releases the camera and the meter. Call after `Recording.finished`. Never rejects. */
  close: () => Promise<void>;
};

export type Capture = {
  videoExtension: 'mov' | 'mp4';
  /** Starts the meter and the front camera. Rejects, holding nothing, when the camera fails. */
  openSession: (options: CaptureOptions) => Promise<CaptureSession>;
};
