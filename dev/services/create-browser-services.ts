import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';

import { selectLanguage, type DeviceLocale } from '../../src/i18n/languages';
import type { Services } from '../../src/services/services';
import { createCapture } from '../capture/create-capture';
import { getMonotonicMs } from '../clock';
import type { PreviewParameters } from '../parameters';
import { createFileStore } from './create-file-store';
import { createMedia } from './create-media';
import { createPermissions } from './create-permissions';
import { openBrowserRepository } from './open-browser-repository';

function parseLocale(languageTag: string): DeviceLocale {
  const { language, script, region } = new Intl.Locale(languageTag);
  return {
    languageCode: language,
    languageScriptCode: script ?? null,
    languageRegionCode: region ?? null,
  };
}

export function createBrowserServices(parameters: PreviewParameters): Services {
  const files = createFileStore(parameters);
  const locales = parameters.languageTags.map(parseLocale);

  return {
    async openRepository() {
      // The app reads files synchronously, and only after it has the repository.
      await files.loadFiles();
      return openBrowserRepository(parameters, files, selectLanguage(locales));
    },
    keyValueStore: AsyncStorage,
    capture: createCapture(parameters, files),
    permissions: createPermissions(parameters),
    files,
    media: createMedia(parameters, files),
    createId: () => crypto.randomUUID(),
    getMonotonicMs,
    getLocales: () => locales,
    addAppStateListener(listener) {
      // react-native-web derives the app state from the document's visibilitychange event.
      const subscription = AppState.addEventListener('change', listener);
      return () => subscription.remove();
    },
    // The preview leaves the display's sleep settings alone and has no haptics.
    keepScreenAwake: () => () => {},
    playHaptic: () => {},
  };
}
