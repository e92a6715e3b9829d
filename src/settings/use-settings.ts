import { useAppServices } from '../services/app-services';
import type { Settings } from '../storage/models';
import { updateSettings, useSettingsStore } from './settings-store';

export function useSettings(): [Settings, (changes: Partial<Settings>) => void] {
  const { repository } = useAppServices();
  return [useSettingsStore(), (changes) => void updateSettings(repository, changes)];
}
