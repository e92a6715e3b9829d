import type { AppStateStatus } from 'react-native';

import type { DeviceLocale } from '../../src/i18n/languages';
import type { PermissionName, PermissionStatus } from '../../src/services/permissions';
import type { Services } from '../../src/services/services';
import { FakeCamera } from './fake-camera';
import { FakeDisk } from './fake-disk';
import { createMemoryRepository } from './memory-repository';

/** A freshly installed app's platform. Its stored data outlives a restart of the app. */
export class FakePhone {
  readonly repository = createMemoryRepository();
  readonly disk = new FakeDisk();
  readonly camera = new FakeCamera(this.disk);
  readonly keyValues = new Map<string, string>();
  readonly appStateListeners = new Set<(status: AppStateStatus) => void>();
  readonly permissionStatuses: Record<PermissionName, PermissionStatus> = {
    camera: 'granted',
    microphone: 'granted',
  };
  /** The status that each permission has after its prompt. */
  readonly promptAnswers = { ...this.permissionStatuses };
  readonly promptedPermissions: PermissionName[] = [];
  readonly haptics: string[] = [];
  locale: DeviceLocale = { languageCode: 'en', languageScriptCode: null, languageRegionCode: 'US' };
  systemSettingsOpenCount = 0;
  keepAwakeCount = 0;
  private idCount = 0;

  readonly services: Services = {
    openRepository: async () => this.repository,
    keyValueStore: {
      getItem: async (key) => this.keyValues.get(key) ?? null,
      setItem: async (key, value) => void this.keyValues.set(key, value),
    },
    capture: this.camera.capture,
    files: this.disk.files,
    media: this.disk.media,
    permissions: {
      getStatus: (name) => this.permissionStatuses[name],
      request: async (name) => {
        this.promptedPermissions.push(name);
        this.permissionStatuses[name] = this.promptAnswers[name];
      },
      openSystemSettings: async () => void this.systemSettingsOpenCount++,
    },
    createId: () => `id-${++this.idCount}`,
    getMonotonicMs: () => Date.now(),
    getLocales: () => [this.locale],
    addAppStateListener: (listener) => {
      this.appStateListeners.add(listener);
      return () => this.appStateListeners.delete(listener);
    },
    keepScreenAwake: () => {
      this.keepAwakeCount++;
      return () => this.keepAwakeCount--;
    },
    playHaptic: (event) => void this.haptics.push(event),
  };

  setAppState(status: AppStateStatus): void {
    for (const listener of [...this.appStateListeners]) listener(status);
  }
}
