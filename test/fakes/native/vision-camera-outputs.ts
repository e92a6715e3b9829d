import type * as Library from 'react-native-vision-camera';

import { IS_IOS, native, waitForNative } from './state';
import { FakeRecorder } from './vision-camera-recorder';

type Size = Library.Size;

export class FakePreviewOutput {}

export class FakeVideoOutput implements Pick<Library.CameraVideoOutput, 'currentResolution'> {
  constructor(readonly options: Library.VideoOutputOptions) {}

  /** In the sensor's orientation, which is landscape. */
  get currentResolution(): Size {
    const { width, height } = this.options.targetResolution;
    return native.videoResolution ?? { width: height, height: width };
  }

  async createRecorder(settings: Library.RecorderSettings): Promise<FakeRecorder> {
    await waitForNative();
    native.recorder = new FakeRecorder(settings);
    return native.recorder;
  }
}

export class FakeFrameOutput {
  onFrame: ((frame: Library.Frame) => void) | undefined;

  constructor(readonly options: Library.FrameOutputOptions) {}
}

/** Its box is in pixels of the upright, unmirrored frame until the preview view converts it. */
type FakeScannedObject = Pick<Library.ScannedObject, 'boundingBox'> & { frameSize: Size };

export class FakeObjectOutput {
  private onObjectsScanned: ((objects: FakeScannedObject[]) => void) | undefined;

  constructor(readonly options: Library.ObjectOutputOptions) {}

  setOnObjectsScannedCallback(callback: typeof this.onObjectsScanned): void {
    this.onObjectsScanned = callback;
  }

  /** As on iOS, a frame without faces causes no callback. */
  reportFaces(faces: Library.BoundingBox[], frameSize: Size): void {
    if (faces.length === 0 || !this.options.enabledObjectTypes.includes('face')) return;
    this.onObjectsScanned?.(faces.map((boundingBox) => ({ boundingBox, frameSize })));
  }
}

export class FakePreviewView {
  private size: Size = { width: 0, height: 0 };

  setSize(size: Size): void {
    this.size = size;
  }

  convertScannedObjectCoordinatesToViewCoordinates({
    boundingBox: { x, y, width, height },
    frameSize,
  }: FakeScannedObject): Pick<Library.ScannedObject, 'boundingBox'> {
    if (!IS_IOS || !native.isPreviewConnected) throw new Error("PreviewView isn't ready yet!");
    const scale = Math.max(this.size.width / frameSize.width, this.size.height / frameSize.height);
    return {
      boundingBox: {
        x: this.size.width / 2 + (frameSize.width / 2 - x - width) * scale,
        y: this.size.height / 2 + (y - frameSize.height / 2) * scale,
        width: width * scale,
        height: height * scale,
      },
    };
  }
}
