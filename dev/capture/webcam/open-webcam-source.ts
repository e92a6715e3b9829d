import { AUDIO_WINDOW_MS } from '../../../src/analysis/types';
import { getCoverRectangle } from '../../../src/lib/geometry';
import type { CaptureOptions } from '../../../src/services/capture';
import { FRAME_SIZE, type CameraSource } from '../camera-source';
import { loadFaceDetector } from './load-face-detector';

const VIDEO_CONSTRAINTS = { facingMode: 'user', width: 1280, height: 720 };
const AUDIO_CONSTRAINTS = {
  autoGainControl: false,
  echoCancellation: false,
  noiseSuppression: false,
};

const SAMPLE_RATE = 48_000;
const WINDOW_SAMPLE_COUNT = (SAMPLE_RATE * AUDIO_WINDOW_MS) / 1000;
/** The smallest power of two that holds one window. */
const ANALYSER_SAMPLE_COUNT = 8192;

/** The computer's camera and microphone, cropped to the center of the picture. */
export async function openWebcamSource({
  hasMicrophone,
  onInterruption,
}: CaptureOptions): Promise<CameraSource> {
  const detectFace = await loadFaceDetector();
  const stream = await navigator.mediaDevices.getUserMedia({
    video: VIDEO_CONSTRAINTS,
    audio: hasMicrophone && AUDIO_CONSTRAINTS,
  });
  for (const track of stream.getVideoTracks()) track.onended = onInterruption;

  // Chromium lets a page that is capturing start an AudioContext without a user gesture.
  const audioContext = new AudioContext({ sampleRate: SAMPLE_RATE });
  const analyser = new AnalyserNode(audioContext, { fftSize: ANALYSER_SAMPLE_COUNT });
  const samples = new Float32Array(ANALYSER_SAMPLE_COUNT);
  if (hasMicrophone) audioContext.createMediaStreamSource(stream).connect(analyser);

  const video = Object.assign(document.createElement('video'), { srcObject: stream, muted: true });
  await video.play();

  return {
    drawFrame(context) {
      const videoSize = { width: video.videoWidth, height: video.videoHeight };
      const { x, y, width, height } = getCoverRectangle(videoSize, FRAME_SIZE);
      context.drawImage(video, x, y, width, height);
    },

    detectFace,

    readAudioSamples() {
      if (audioContext.state !== 'running') return null;
      analyser.getFloatTimeDomainData(samples);
      return samples.subarray(-WINDOW_SAMPLE_COUNT);
    },

    prepareRecording: async () => stream.getAudioTracks(),

    async close() {
      for (const track of stream.getTracks()) track.stop();
      await audioContext.close();
    },
  };
}
