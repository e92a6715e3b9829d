import type { Rectangle, Size } from '../../src/lib/geometry';

/** A phone's portrait 9:16 frame, small enough to draw and encode without a GPU. */
export const FRAME_SIZE: Size = { width: 540, height: 960 };

/** The part of a camera stand-in that differs between the simulation and the webcam. */
export type CameraSource = {
  /** Fills a context of FRAME_SIZE with the current unmirrored picture. */
  drawFrame: (context: CanvasRenderingContext2D) => void;
  /** Returns the normalized box of the largest face in `frame`, a copy of the last drawn frame. */
  detectFace: (frame: HTMLCanvasElement) => Promise<Rectangle | null>;
  /** Returns the last 100 ms of audio, or null when there is no reading. */
  readAudioSamples: () => Float32Array | null;
  /** Called just before the recorder starts. Returns the audio tracks to record, if any. */
  prepareRecording: () => Promise<MediaStreamTrack[]>;
  close: () => Promise<void>;
};
