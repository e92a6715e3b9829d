import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CameraScreen } from '../recording/camera-screen';

export default function CameraRoute(): ReactNode {
  const { scriptId } = useLocalSearchParams<{ scriptId?: string }>();
  return <CameraScreen scriptId={scriptId ?? null} />;
}
