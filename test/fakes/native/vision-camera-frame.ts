import type * as Library from 'react-native-vision-camera';

import { IS_IOS, native } from './state';
import { FakeFrameOutput, FakeObjectOutput } from './vision-camera-outputs';

/** What the camera sees. Sizes and boxes are in whole pixels of the upright, unmirrored frame. */
export type Scene = {
  timeMs: number;
  size: Library.Size;
  faces: (Library.BoundingBox & { luma: number })[];
  /** Of the sensor. Physical buffer rotation makes the frame `up`. */
  orientation: Library.CameraOrientation;
  rowPadding: number;
  pixelFormat: Library.PixelFormat;
};

export const DEFAULT_SCENE: Scene = {
  timeMs: 0,
  size: { width: 90, height: 160 },
  faces: [],
  orientation: 'right',
  rowPadding: 6,
  pixelFormat: 'yuv-420-8-bit-full',
};

/** Both differ from any face, so that a misplaced read changes the measurement. */
const BACKGROUND_LUMA = 0;
const PADDING_LUMA = 255;

/** CameraX's rotationDegrees, divided by 90. */
const CLOCKWISE_TURNS_TO_UPRIGHT = { up: 0, left: 1, down: 2, right: 3 };

function drawUprightRows({ size, faces }: Scene): number[][] {
  const rows = Array.from({ length: size.height }, () => Array(size.width).fill(BACKGROUND_LUMA));
  for (const { x, y, width, height, luma } of faces) {
    for (const row of rows.slice(Math.max(0, y), Math.max(0, y + height))) {
      row.fill(luma, Math.max(0, x), Math.max(0, x + width));
    }
  }
  return rows;
}

function rotateCounterclockwise(rows: number[][]): number[][] {
  return (rows[0] ?? []).map((_, column) => rows.map((row) => row[column] ?? 0)).reverse();
}

type FrameMembers = 'timestamp' | 'width' | 'height' | 'orientation' | 'pixelFormat' | 'dispose';
type FakePlane = Pick<Library.FramePlane, 'width' | 'bytesPerRow' | 'getPixelBuffer'>;

export class FakeFrame implements Pick<Library.Frame, FrameMembers | 'isValid' | 'bytesPerRow'> {
  isValid = true;
  readonly bytesPerRow = 0;
  readonly timestamp: number;
  readonly width: number;
  readonly height: number;
  readonly pixelFormat: Library.PixelFormat;
  private readonly rows: number[][];

  constructor(
    readonly scene: Scene,
    readonly orientation: Library.CameraOrientation,
  ) {
    this.rows = drawUprightRows(scene);
    for (let turn = 0; turn < CLOCKWISE_TURNS_TO_UPRIGHT[orientation]; turn++) {
      this.rows = rotateCounterclockwise(this.rows);
    }
    this.width = this.rows[0]?.length ?? 0;
    this.height = this.rows.length;
    this.timestamp = IS_IOS ? scene.timeMs / 1e3 : scene.timeMs * 1e6;
    this.pixelFormat = scene.pixelFormat;
  }

  getPlanes(): FakePlane[] {
    if (!this.isValid) throw new Error('This Frame has already been disposed!');
    const bytesPerRow = this.width + this.scene.rowPadding;
    const pixels = new Uint8Array(bytesPerRow * this.height).fill(PADDING_LUMA);
    this.rows.forEach((row, index) => pixels.set(row, index * bytesPerRow));
    const width = IS_IOS ? this.width : bytesPerRow;
    return [{ width, bytesPerRow, getPixelBuffer: () => pixels.buffer }];
  }

  dispose(): void {
    this.isValid = false;
  }
}

/** Sends one frame through the outputs of the running session, and returns it. */
export function emitFrame(overrides: Partial<Scene>): FakeFrame {
  const scene = { ...DEFAULT_SCENE, ...overrides };
  const output = native.session?.isRunning && native.session.findOutput(FakeFrameOutput);
  if (!output) throw new Error('No running session has a frame output.');
  if (output.options.pixelFormat !== 'yuv') throw new Error('Only yuv frames have a Y plane.');

  native.session?.findOutput(FakeObjectOutput)?.reportFaces(scene.faces, scene.size);
  const isRotated = output.options.enablePhysicalBufferRotation;
  const frame = new FakeFrame(scene, isRotated ? 'up' : scene.orientation);
  try {
    output.onFrame?.(frame as unknown as Library.Frame);
  } catch (error) {
    // The library logs the error and does not dispose the frame.
    console.error(error);
  }
  return frame;
}
