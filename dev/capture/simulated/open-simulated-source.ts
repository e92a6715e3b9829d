import { AUDIO_WINDOW_MS } from '../../../src/analysis/types';
import type { CaptureOptions } from '../../../src/services/capture';
import type { CameraSource } from '../camera-source';
import { drawScene } from './draw-scene';
import { loadLayers } from './load-layers';
import { getFaceBox, getSceneState, SCENE_DURATION_MS, type Scene } from './scene';
import { SAMPLE_RATE, synthesizeAudio } from './synthesize-audio';

/** Loops the scene's sound into a media stream. Nothing is connected to the speakers. */
async function streamSceneAudio(context: AudioContext, scene: Scene): Promise<MediaStreamTrack[]> {
  // Without a gesture, resume() would never settle.
  if (!navigator.userActivation.hasBeenActive) throw new Error('Recording needs a user gesture.');
  const buffer = context.createBuffer(1, (SCENE_DURATION_MS / 1000) * SAMPLE_RATE, SAMPLE_RATE);
  buffer.copyToChannel(synthesizeAudio(scene, 0, SCENE_DURATION_MS), 0);
  const player = new AudioBufferSourceNode(context, { buffer, loop: true });
  const destination = context.createMediaStreamDestination();
  player.connect(destination);
  await context.resume();
  player.start();
  return destination.stream.getAudioTracks();
}

/** An animated presenter with a synthesized voice. The scene's episodes restart with each take. */
export async function openSimulatedSource(
  scene: Scene,
  { hasMicrophone }: CaptureOptions,
): Promise<CameraSource> {
  const layers = await loadLayers();
  let activeScene: Scene = { ...scene, episodes: [] };
  let originMs = performance.now();
  let drawnState = getSceneState(activeScene, 0);
  let audioContext: AudioContext | undefined;

  const getTimeMs = (): number => Math.round(performance.now() - originMs);

  return {
    drawFrame(context) {
      const timeMs = getTimeMs();
      drawnState = getSceneState(activeScene, timeMs);
      drawScene(context, layers, drawnState, timeMs);
    },

    detectFace: async () => getFaceBox(drawnState),

    // Computed rather than tapped from an AudioContext, which cannot run before a user gesture.
    readAudioSamples() {
      if (scene.isMeterLost) return null;
      const startMs = Math.max(0, getTimeMs() - AUDIO_WINDOW_MS);
      return synthesizeAudio(activeScene, startMs, AUDIO_WINDOW_MS);
    },

    async prepareRecording() {
      await audioContext?.close();
      audioContext = hasMicrophone ? new AudioContext() : undefined;
      const audioTracks = audioContext ? await streamSceneAudio(audioContext, scene) : [];
      activeScene = scene;
      originMs = performance.now();
      return audioTracks;
    },

    close: async () => audioContext?.close(),
  };
}
