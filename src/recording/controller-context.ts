import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { RecordingController } from './recording-controller';
import type { RecordingState } from './recording-store';

export const ControllerContext = createContext<RecordingController | null>(null);

export function useController(): RecordingController {
  const controller = useContext(ControllerContext);
  if (controller === null) throw new Error('useController requires a ControllerContext provider.');
  return controller;
}

/** The store changes ten times a second, so select a value that changes at most twice a second. */
export function useRecordingState<Value>(selector: (state: RecordingState) => Value): Value {
  return useStore(useController().store, selector);
}
