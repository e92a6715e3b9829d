import { scoreRamp } from './ramp';
import type { Luminance } from './types';

const LUMINANCE = { zeroBelow: 0.05, minimum: 0.35, maximum: 0.75, zeroAbove: 0.95 };
const MAX_CLIPPED_RATIO = 0.05;
const CLIPPED_PIXELS_PENALTY = 20;

export function isUnderexposed(meanLuminance: number): boolean {
  return meanLuminance < LUMINANCE.minimum;
}

export function hasClippedPixels({ clippedRatio }: Luminance): boolean {
  return clippedRatio > MAX_CLIPPED_RATIO;
}

export function scoreExposure(meanLuminance: number): number {
  return isUnderexposed(meanLuminance)
    ? scoreRamp(meanLuminance, LUMINANCE.zeroBelow, LUMINANCE.minimum)
    : scoreRamp(meanLuminance, LUMINANCE.zeroAbove, LUMINANCE.maximum);
}

export function scoreLighting(luminance: Luminance): number {
  const penalty = hasClippedPixels(luminance) ? CLIPPED_PIXELS_PENALTY : 0;
  return Math.round(Math.max(0, scoreExposure(luminance.meanLuminance) - penalty));
}
