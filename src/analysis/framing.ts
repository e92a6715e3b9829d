import type { Rectangle } from '../lib/geometry';
import { scoreRamp } from './ramp';

export const TARGET_EYE_LINE = 1 / 3;

const EYE_OFFSET_RATIO = 0.4;
const FACE_HEIGHT = { zeroBelow: 0.05, minimum: 0.2, maximum: 0.45, zeroAbove: 0.8 };
const POSITION_TOLERANCE = 0.08;
const EYE_LINE_ZERO_DISTANCE = 0.3;
const PLACEMENT_ZERO_DISTANCE = 0.35;
const PLACEMENT_TARGETS = [1 / 3, 1 / 2, 2 / 3];

export function getEyeLine(box: Rectangle): number {
  return box.y + EYE_OFFSET_RATIO * box.height;
}

export function getCenterX(box: Rectangle): number {
  return box.x + box.width / 2;
}

export function isFaceSmall(box: Rectangle): boolean {
  return box.height < FACE_HEIGHT.minimum;
}

export function scoreFaceHeight(box: Rectangle): number {
  return isFaceSmall(box)
    ? scoreRamp(box.height, FACE_HEIGHT.zeroBelow, FACE_HEIGHT.minimum)
    : scoreRamp(box.height, FACE_HEIGHT.zeroAbove, FACE_HEIGHT.maximum);
}

export function scoreEyeLine(box: Rectangle): number {
  const distance = Math.abs(getEyeLine(box) - TARGET_EYE_LINE);
  return scoreRamp(distance, EYE_LINE_ZERO_DISTANCE, POSITION_TOLERANCE);
}

export function scorePlacement(box: Rectangle): number {
  const centerX = getCenterX(box);
  const distance = Math.min(...PLACEMENT_TARGETS.map((target) => Math.abs(centerX - target)));
  return scoreRamp(distance, PLACEMENT_ZERO_DISTANCE, POSITION_TOLERANCE);
}

export function scoreFraming(box: Rectangle | null): number {
  if (box === null) return 0;
  return Math.round((scoreFaceHeight(box) + scoreEyeLine(box) + scorePlacement(box)) / 3);
}
