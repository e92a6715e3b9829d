import { SAMPLE_INTERVAL_MS } from '../../src/analysis/types';
import type {
  CaptureOptions,
  CaptureSession,
  Recording,
  RecordingOptions,
} from '../../src/services/capture';
import { createCanvasContext } from '../canvas';
import { FRAME_SIZE, type CameraSource } from './camera-source';
import { createPreview } from './create-preview';
import { measureAudioLevel } from './measure-audio-level';
import { measureFace } from './measure-face';

const FRAMES_PER_SECOND = 20;
const ANALYSIS_SIZE = { width: 180, height: 320 };

/** Draws `source` on one canvas, which the preview shows, the analysis reads and a take records. */
export function createSession(
  source: CameraSource,
  { hasMicrophone, onFrame, onInterruption }: CaptureOptions,
  recordStream: (stream: MediaStream, options: RecordingOptions) => Promise<Recording>,
): CaptureSession {
  const frameContext = createCanvasContext(FRAME_SIZE, { alpha: false });
  const analysisContext = createCanvasContext(ANALYSIS_SIZE, { willReadFrequently: true });
  const frame = frameContext.canvas;
  let isAnalyzing = false;
  let isClosed = false;

  async function analyzeFrame(): Promise<void> {
    if (isAnalyzing) return;
    isAnalyzing = true;
    analysisContext.drawImage(frame, 0, 0, ANALYSIS_SIZE.width, ANALYSIS_SIZE.height);
    const box = await source.detectFace(analysisContext.canvas);
    isAnalyzing = false;
    if (!isClosed) onFrame(box && measureFace(analysisContext, box));
  }

  source.drawFrame(frameContext);
  const drawTimer = setInterval(() => source.drawFrame(frameContext), 1000 / FRAMES_PER_SECOND);
  const analysisTimer = setInterval(() => analyzeFrame().catch(onInterruption), SAMPLE_INTERVAL_MS);

  return {
    Preview: createPreview(frame),
    frameSize: FRAME_SIZE,
    hasFrames: true,
    hasMeter: hasMicrophone,

    readAudioLevel() {
      const samples = hasMicrophone ? source.readAudioSamples() : null;
      return samples && measureAudioLevel(samples);
    },

    async startRecording(options) {
      const audioTracks = await source.prepareRecording();
      const videoTracks = frame.captureStream().getVideoTracks();
      const stream = new MediaStream([...videoTracks, ...audioTracks]);
      const recording = await recordStream(stream, options);
      void recording.finished.then(() => videoTracks.forEach((track) => track.stop()));
      return recording;
    },

    async close() {
      if (isClosed) return;
      isClosed = true;
      clearInterval(drawTimer);
      clearInterval(analysisTimer);
      await source.close();
    },
  };
}
