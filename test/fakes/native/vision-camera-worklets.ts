import type { RuntimeThread } from 'react-native-vision-camera';

import type { FakeFrameOutput } from './vision-camera-outputs';
import { copyToRuntime } from './worklets';

type FakeRuntimeThread = {
  setOnFrameCallback: (
    output: FakeFrameOutput,
    onFrame: Parameters<RuntimeThread['setOnFrameCallback']>[1],
  ) => void;
};

export const provider = {
  createRuntimeForThread: (): FakeRuntimeThread => ({
    setOnFrameCallback(output, onFrame) {
      output.onFrame = copyToRuntime(onFrame);
    },
  }),
};
