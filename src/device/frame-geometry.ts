import type { CameraOrientation } from 'react-native-vision-camera';

import { getCoverRectangle, type Rectangle, type Size } from '../lib/geometry';

// An "upright" box is normalized to the frame as the viewer sees it: portrait and unmirrored.

/** The app is locked to portrait, and cameras report sizes in the sensor's orientation. */
export function getPortraitSize({ width, height }: Size): Size {
  return { width: Math.min(width, height), height: Math.max(width, height) };
}

/**
 * Maps an upright box to the unrotated pixel buffer, still normalized. The buffer becomes upright
 * after a clockwise rotation of 90 degrees for `left`, 180 for `down` and 270 for `right`.
 */
export function mapUprightToBuffer(box: Rectangle, orientation: CameraOrientation): Rectangle {
  'worklet';
  const { x, y, width, height } = box;
  switch (orientation) {
    case 'up':
      return box;
    case 'left':
      return { x: y, y: 1 - x - width, width: height, height: width };
    case 'down':
      return { x: 1 - x - width, y: 1 - y - height, width, height };
    case 'right':
      return { x: 1 - y - height, y: x, width: height, height: width };
  }
}

/** Maps points in the mirrored, cropped preview to an upright box. */
export function mapPreviewToUpright(box: Rectangle, frame: Size, view: Size): Rectangle {
  const cover = getCoverRectangle(frame, view);
  return {
    x: 1 - (box.x + box.width - cover.x) / cover.width,
    y: (box.y - cover.y) / cover.height,
    width: box.width / cover.width,
    height: box.height / cover.height,
  };
}

/**
 * Maps an upright box from the analyzed frame to the recorded frame. Android picks each stream's
 * size separately, so their aspect ratios can differ. Both are centered crops of the sensor that
 * keep its long side. Returns null when the box is outside the recorded frame.
 */
export function mapAnalyzedToRecorded(
  box: Rectangle,
  analyzed: Size,
  recorded: Size,
): Rectangle | null {
  const scale = analyzed.width / analyzed.height / (recorded.width / recorded.height);
  const x = 0.5 + (box.x - 0.5) * scale;
  const width = box.width * scale;
  return x < 1 && x + width > 0 ? { ...box, x, width } : null;
}
