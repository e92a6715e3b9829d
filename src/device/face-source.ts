// The iOS face source. Android resolves face-source.android.ts instead.
import { VisionCamera, type ScannedObject } from 'react-native-vision-camera';
import { createSynchronizable } from 'react-native-worklets';

import { findLargestBox, type Rectangle } from '../lib/geometry';
import type { FaceSource, FaceSourceOptions } from './face-source-types';
import { mapPreviewToUpright } from './frame-geometry';

/**
 * Uses the system's face detector, because ML Kit uploads usage metrics and iOS has no permission
 * that blocks them.
 */
export function createFaceSource({ getPreview, getFrameSize }: FaceSourceOptions): FaceSource {
  const latestBox = createSynchronizable<Rectangle | null>(null);

  // The preview layer knows the sensor's rotation and mirroring, so it does the conversion.
  function getUprightBoxes(face: ScannedObject): Rectangle[] {
    const preview = getPreview();
    if (preview === null) return [];
    try {
      const { boundingBox } = preview.view.convertScannedObjectCoordinatesToViewCoordinates(face);
      return [mapPreviewToUpright(boundingBox, getFrameSize(), preview.size)];
    } catch {
      // The conversion throws while the preview layer is not connected.
      return [];
    }
  }

  const output = VisionCamera.createObjectOutput({ enabledObjectTypes: ['face'] });
  output.setOnObjectsScannedCallback((faces) => {
    latestBox.setBlocking(findLargestBox(faces.flatMap(getUprightBoxes)));
  });

  return {
    outputs: [{ output, mirrorMode: 'auto' }],
    findFaceBox: () => {
      'worklet';
      // The callback stops when no face is visible, so each box serves one sample only.
      const box = latestBox.getBlocking();
      latestBox.setBlocking(null);
      return box;
    },
    release: () => output.setOnObjectsScannedCallback(undefined),
  };
}
