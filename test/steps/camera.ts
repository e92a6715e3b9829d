import { screen } from 'expo-router/testing-library';

import type { AudioLevel, FaceMeasurement } from '../../src/analysis/types';
import type { Script } from '../../src/storage/models';
import { GOOD_FACE } from '../fakes/fake-camera';
import type { FakePhone } from '../fakes/fake-phone';
import { advanceTime, renderApp } from '../render-app';
import { pressButton, readText } from './interactions';

const DEFAULT_COUNTDOWN_MS = 3000;
const CLAP: AudioLevel = { peakDbfs: 0, rmsDbfs: -10 };

export const DARK_FACE: FaceMeasurement = { ...GOOD_FACE, meanLuminance: 0.2 };

/** Launches the app on the Camera screen, above the Scripts screen. */
export async function openCamera(phone: FakePhone, script?: Script) {
  await renderApp(phone, script ? `/camera?scriptId=${script.id}` : '/camera');
}

/** Returns at time zero of the take. */
export async function startTake() {
  await pressButton('Start recording');
  await advanceTime(DEFAULT_COUNTDOWN_MS);
}

export async function stopTake() {
  await pressButton('Stop recording');
}

export async function recordTake(durationMs: number) {
  await startTake();
  await advanceTime(durationMs);
  await stopTake();
}

/** Clips one 100 ms audio window. */
export async function clapHands({ camera }: FakePhone) {
  const { getLevel } = camera;
  camera.getLevel = () => CLAP;
  await advanceTime(100);
  camera.getLevel = getLevel;
}

export function readCurrentLine(): string {
  return readText(screen.getByTestId('current-line'));
}

export function readNextLine(): string {
  return readText(screen.getByTestId('next-line'));
}
