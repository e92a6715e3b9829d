import { measureLuminance } from '../../src/analysis/luminance';
import type { FaceMeasurement } from '../../src/analysis/types';
import type { Rectangle } from '../../src/lib/geometry';

/** Converts the canvas to a BT.709 Y plane, as a camera delivers, and measures `box` in it. */
export function measureFace(
  context: CanvasRenderingContext2D,
  box: Rectangle,
): FaceMeasurement | null {
  const { width, height } = context.canvas;
  const rgba = context.getImageData(0, 0, width, height).data;
  const pixels = new Uint8Array(width * height).map((_, index) => {
    const red = rgba[4 * index] ?? 0;
    const green = rgba[4 * index + 1] ?? 0;
    const blue = rgba[4 * index + 2] ?? 0;
    return Math.round(0.2126 * red + 0.7152 * green + 0.0722 * blue);
  });

  const plane = { pixels, width, height, bytesPerRow: width, isVideoRange: false };
  const luminance = measureLuminance(plane, box);
  return luminance && { ...luminance, box };
}
