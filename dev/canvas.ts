import type { Size } from '../src/lib/geometry';

/** Returns the 2D context of a new, detached canvas. */
export function createCanvasContext(
  { width, height }: Size,
  settings?: CanvasRenderingContext2DSettings,
): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', settings);
  if (context === null) throw new Error(`Failed to create a ${width} x ${height} canvas context.`);
  return context;
}
