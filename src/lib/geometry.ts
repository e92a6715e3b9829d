export type Size = { width: number; height: number };
export type Rectangle = Size & { x: number; y: number };

/** Returns the bounds of a frame in a view that it covers, centered and cropped. */
export function getCoverRectangle(frame: Size, view: Size): Rectangle {
  const scale = Math.max(view.width / frame.width, view.height / frame.height);
  const width = frame.width * scale;
  const height = frame.height * scale;
  return { x: (view.width - width) / 2, y: (view.height - height) / 2, width, height };
}

/** Maps a normalized, upright, unmirrored rectangle to points in the mirrored preview. */
export function mapUprightToPreview(box: Rectangle, frame: Size, view: Size): Rectangle {
  const cover = getCoverRectangle(frame, view);
  return {
    x: cover.x + (1 - box.x - box.width) * cover.width,
    y: cover.y + box.y * cover.height,
    width: box.width * cover.width,
    height: box.height * cover.height,
  };
}

export function findLargestBox(boxes: Rectangle[]): Rectangle | null {
  'worklet';
  let largest: Rectangle | null = null;
  for (const box of boxes) {
    if (largest === null || box.width * box.height > largest.width * largest.height) largest = box;
  }
  return largest;
}
