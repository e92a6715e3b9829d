import { createElement, useEffect, useState, type ComponentProps, type ReactElement } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import type * as Library from 'react-native-vision-camera';

import { IS_IOS, native, waitForNative } from './state';
import {
  FakeFrameOutput,
  FakeObjectOutput,
  FakePreviewOutput,
  FakePreviewView,
  FakeVideoOutput,
} from './vision-camera-outputs';
import { FakeCameraSession } from './vision-camera-session';

export { CommonDynamicRanges } from 'react-native-vision-camera/lib/utils/CommonDynamicRanges';
export { CommonResolutions } from 'react-native-vision-camera/lib/utils/CommonResolutions';

async function showPrompt(name: 'camera' | 'microphone'): Promise<boolean> {
  // Android offers its prompt again after a first refusal.
  const refusedStatus = IS_IOS ? 'denied' : 'not-determined';
  native.permissions[name] = native.grantsPrompts ? 'authorized' : refusedStatus;
  return native.grantsPrompts;
}

export const VisionCamera = {
  get cameraPermissionStatus(): Library.PermissionStatus {
    return native.permissions.camera;
  },
  get microphonePermissionStatus(): Library.PermissionStatus {
    return native.permissions.microphone;
  },
  requestCameraPermission: () => showPrompt('camera'),
  requestMicrophonePermission: () => showPrompt('microphone'),

  async createCameraSession(): Promise<FakeCameraSession> {
    await waitForNative();
    return new FakeCameraSession();
  },
  createPreviewOutput: () => new FakePreviewOutput(),
  createVideoOutput: (options: Library.VideoOutputOptions) => new FakeVideoOutput(options),
  createFrameOutput: (options: Library.FrameOutputOptions) => new FakeFrameOutput(options),
  createObjectOutput(options: Library.ObjectOutputOptions): FakeObjectOutput {
    if (!IS_IOS) throw new Error('CameraObjectOutput is not available on Android!');
    return new FakeObjectOutput(options);
  },
} satisfies Partial<Record<keyof Library.CameraFactory, unknown>>;

export function NativePreviewView({
  hybridRef,
  onLayout,
}: ComponentProps<typeof Library.NativePreviewView>): ReactElement {
  const [view] = useState(() => new FakePreviewView());
  useEffect(() => hybridRef?.f?.(view as unknown as Library.PreviewView), [hybridRef, view]);

  function handleLayout(event: LayoutChangeEvent): void {
    view.setSize(event.nativeEvent.layout);
    onLayout?.(event);
  }

  return createElement(View, { testID: 'native-preview', onLayout: handleLayout });
}
