import { create } from 'zustand';

import { runWithErrorToast } from '../components/ui/toast-store';
import { selectLanguage } from '../i18n/languages';
import { DEFAULT_WPM } from '../prompter/pace';
import type { AppServices } from '../services/app-services';
import type { Settings } from '../storage/models';
import type { Repository } from '../storage/repository';

const FIRST_RUN_KEY = 'hasCompletedFirstRun';

export const DEFAULT_SETTINGS: Settings = {
  language: 'en',
  defaultWpm: DEFAULT_WPM,
  showBrackets: true,
  showEyeline: true,
  showGrid: true,
  showPrompter: true,
  directorOn: true,
  soundOn: true,
  countdownSeconds: 3,
  prompterTextSize: 'medium',
  voicePacing: false,
};

export const useSettingsStore = create<Settings>(() => DEFAULT_SETTINGS);

/** The settings as last read or written, which a failed write falls back to. */
let storedSettings = DEFAULT_SETTINGS;

/** Fills the store. On the first run, the language follows the device. */
export async function loadSettings(services: AppServices): Promise<void> {
  const { repository, keyValueStore } = services;
  const deviceLanguage = selectLanguage(services.getLocales());
  storedSettings = (await repository.readSettings()) ?? {
    ...DEFAULT_SETTINGS,
    language: deviceLanguage,
  };
  useSettingsStore.setState(storedSettings);

  await runWithErrorToast(async () => {
    if ((await keyValueStore.getItem(FIRST_RUN_KEY)) !== null) return;
    await repository.writeSettings(storedSettings);
    await keyValueStore.setItem(FIRST_RUN_KEY, 'true');
  });
}

/** Applies `changes` at once, and reverts them with a toast when they cannot be stored. */
export async function updateSettings(
  repository: Repository,
  changes: Partial<Settings>,
): Promise<void> {
  useSettingsStore.setState(changes);
  const settings = useSettingsStore.getState();
  const isStored = await runWithErrorToast(() => repository.writeSettings(settings));
  if (isStored) storedSettings = settings;
  else if (useSettingsStore.getState() === settings) useSettingsStore.setState(storedSettings);
}
