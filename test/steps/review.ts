import { screen } from 'expo-router/testing-library';

import type { Sample } from '../../src/analysis/types';
import type { Take } from '../../src/storage/models';
import { FakeVideoPlayer } from '../fakes/expo-video';
import type { FakePhone } from '../fakes/fake-phone';
import { advanceTime, renderApp } from '../render-app';
import { getButton } from './interactions';

/** Three 5 s peaks in a 60 s take, best first. */
const PEAKS = [
  { startMs: 32_500, live: 95 },
  { startMs: 10_000, live: 90 },
  { startMs: 50_000, live: 85 },
];

/** Gives a sample the live score of its peak, or 70 between the peaks. */
export function getPeakSampleChanges(tMs: number): Partial<Sample> {
  const peak = PEAKS.find(({ startMs }) => tMs >= startMs && tMs < startMs + 5000);
  return { live: peak?.live ?? 70 };
}

/** Launches the app on the review of `take`, above the Scripts screen. */
export async function openReview(phone: FakePhone, take: Take) {
  await renderApp(phone, `/take/${take.id}`);
  await advanceTime();
}

/** Throws unless exactly one player exists. */
export function getPlayer(): FakeVideoPlayer {
  const players = [...FakeVideoPlayer.instances];
  if (players.length !== 1) throw new Error(`Expected 1 video player, found ${players.length}.`);
  return players[0];
}

export function readCategoryScore(name: string): number {
  return Number(getButton(new RegExp(`^${name}: \\d+$`)).props.accessibilityLabel.split(': ')[1]);
}

export function readTotal(): { score: number; grade: string } {
  const pattern = /^Score (\d+), grade ([A-F])$/;
  const { props } = screen.getByLabelText(pattern);
  const [, score, grade] = (props['aria-label'] ?? props.accessibilityLabel).match(pattern);
  return { score: Number(score), grade };
}
