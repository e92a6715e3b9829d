import type { Rectangle } from '../../../src/lib/geometry';
import { FRAME_SIZE } from '../camera-source';

/** The viewBox of presenter.svg. */
export const DRAWING_SIZE = { width: 720, height: 1280 };

/** One group of presenter.svg as a bitmap. `bounds` is in the drawing's coordinates. */
export type Layer = { bitmap: ImageBitmap; bounds: Rectangle };

export type Layers = Record<'room' | 'presenter' | 'eyes' | 'mouth', Layer>;

// Requested at page load, so that the camera still opens after the browser goes offline.
const drawingRequest = fetch('/presenter.svg').then((response) => response.text());

async function rasterizeGroup(svg: string, groupId: string, bounds: Rectangle): Promise<Layer> {
  const { x, y, width, height } = bounds;
  const scale = FRAME_SIZE.width / DRAWING_SIZE.width;
  const groupSvg = svg.replace(
    /viewBox=[^>]*>/,
    `viewBox="${x} ${y} ${width} ${height}" width="${width * scale}" height="${height * scale}">
     <style>g[id] { visibility: hidden } #${groupId} { visibility: visible }</style>`,
  );
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(groupSvg)}`;
  await image.decode();
  return { bitmap: await createImageBitmap(image), bounds };
}

/** Rasterizes the drawing once, since its gradients and blur are too slow to draw per frame. */
export async function loadLayers(): Promise<Layers> {
  const svg = await drawingRequest;
  const [room, presenter, eyes, mouth] = await Promise.all([
    rasterizeGroup(svg, 'room', { x: 0, y: 0, ...DRAWING_SIZE }),
    rasterizeGroup(svg, 'presenter', { x: 36, y: 216, width: 648, height: 1064 }),
    rasterizeGroup(svg, 'eyes', { x: 296, y: 422, width: 128, height: 32 }),
    rasterizeGroup(svg, 'mouth', { x: 316, y: 544, width: 88, height: 44 }),
  ]);
  return { room, presenter, eyes, mouth };
}
