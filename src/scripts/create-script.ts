import type { Services } from '../services/services';
import { useSettingsStore } from '../settings/settings-store';
import type { Script } from '../storage/models';

/** Returns a script that is not stored yet, empty and at the default pace unless `fields` differ. */
export function createScript(
  { createId }: Services,
  fields: Partial<Pick<Script, 'title' | 'body' | 'wpm' | 'isSample'>> = {},
): Script {
  const now = Date.now();
  const wpm = useSettingsStore.getState().defaultWpm;
  const defaults = { title: '', body: '', wpm, isSample: false };
  return { id: createId(), ...defaults, ...fields, createdAt: now, updatedAt: now };
}
