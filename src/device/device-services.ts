import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';

import type { Services } from '../services/services';
import type { Repository } from '../storage/repository';
import { capture } from './capture';
import { openRepository } from './database';
import { files } from './files';
import { media } from './media';
import { permissions } from './permissions';

const HAPTIC_STYLES = {
  recordingStarted: ImpactFeedbackStyle.Medium,
  recordingStopped: ImpactFeedbackStyle.Heavy,
};

export function createDeviceServices(): Services {
  let repository: Repository | undefined;

  return {
    // A retry after a render error must not put a second call queue on the same connection.
    openRepository: async () => (repository ??= await openRepository()),
    keyValueStore: AsyncStorage,
    capture,
    permissions,
    files,
    media,
    createId: randomUUID,
    getMonotonicMs: () => performance.now(),
    getLocales,

    addAppStateListener(listener) {
      const subscription = AppState.addEventListener('change', listener);
      return () => subscription.remove();
    },

    keepScreenAwake() {
      // One tag per call, so that a closing screen cannot release the next screen's lock.
      const tag = randomUUID();
      activateKeepAwakeAsync(tag).catch(console.warn);
      return () => void deactivateKeepAwake(tag).catch(console.warn);
    },

    playHaptic: (event) => void impactAsync(HAPTIC_STYLES[event]).catch(console.warn),
  };
}
