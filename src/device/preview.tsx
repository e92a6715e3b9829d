import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, type LayoutChangeEvent } from 'react-native';
import { callback } from 'react-native-nitro-modules';
import {
  NativePreviewView,
  VisionCamera,
  type CameraPreviewOutput,
  type PreviewView,
} from 'react-native-vision-camera';

import type { Size } from '../lib/geometry';
import type { FaceSourceOptions } from './face-source-types';

type CameraPreview = Pick<FaceSourceOptions, 'getPreview'> & {
  output: CameraPreviewOutput;
  Preview: ComponentType;
};

export function createCameraPreview(): CameraPreview {
  const output = VisionCamera.createPreviewOutput();
  let view: PreviewView | null = null;
  let size: Size | null = null;

  const hybridRef = callback((mountedView: PreviewView) => {
    view = mountedView;
  });

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    size = layout.width > 0 && layout.height > 0 ? layout : null;
  }

  function Preview(): ReactElement {
    return (
      <NativePreviewView
        style={StyleSheet.absoluteFill}
        previewOutput={output}
        resizeMode="cover"
        // A TextureView on Android, which clips and layers like any other view.
        implementationMode="compatible"
        hybridRef={hybridRef}
        onLayout={handleLayout}
      />
    );
  }

  return { output, Preview, getPreview: () => view && size && { view, size } };
}
