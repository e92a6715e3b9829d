import type { Rectangle, Size } from '../lib/geometry';
import type { Luminance } from './types';

/** An 8-bit Y plane. `bytesPerRow` includes row padding. */
export type LumaPlane = Size & {
  pixels: Uint8Array;
  bytesPerRow: number;
  /** True when black is 16 and white is 235, rather than 0 and 255. */
  isVideoRange: boolean;
};

const GRID_SIZE = 32;
const CLIPPED_LUMINANCE = 0.98;

/**
 * Samples a 32 x 32 grid over the part of `box` that lies inside the plane. `box` is normalized to
 * the plane. Returns null when no pixel of `box` is inside.
 */
export function measureLuminance(plane: LumaPlane, box: Rectangle): Luminance | null {
  'worklet';
  const { pixels, width, height, bytesPerRow, isVideoRange } = plane;
  const left = Math.max(0, box.x) * width;
  const top = Math.max(0, box.y) * height;
  const columnStep = (Math.min(1, box.x + box.width) * width - left) / GRID_SIZE;
  const rowStep = (Math.min(1, box.y + box.height) * height - top) / GRID_SIZE;
  if (!(columnStep * GRID_SIZE >= 1 && rowStep * GRID_SIZE >= 1)) return null;

  const black = isVideoRange ? 16 : 0;
  const range = isVideoRange ? 219 : 255;
  const clippedValue = black + CLIPPED_LUMINANCE * range;
  let sum = 0;
  let clippedCount = 0;
  for (let row = 0.5; row < GRID_SIZE; row++) {
    const rowOffset = Math.floor(top + row * rowStep) * bytesPerRow;
    for (let column = 0.5; column < GRID_SIZE; column++) {
      const value = pixels[rowOffset + ((left + column * columnStep) | 0)] ?? 0;
      sum += value;
      if (value >= clippedValue) clippedCount++;
    }
  }

  const pointCount = GRID_SIZE * GRID_SIZE;
  return {
    meanLuminance: Math.min(1, Math.max(0, (sum / pointCount - black) / range)),
    clippedRatio: clippedCount / pointCount,
  };
}
