import { create } from 'zustand';

import type { TranslationKey } from '../../i18n/translate';

type Toast = { messageKey: TranslationKey; kind: 'success' | 'error' };

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(messageKey: TranslationKey, kind: Toast['kind']): void {
  useToastStore.setState({ toast: { messageKey, kind } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Runs `task` and shows an error toast if it throws. Returns whether it succeeded. */
export async function runWithErrorToast(
  task: () => Promise<unknown>,
  messageKey: TranslationKey = 'errors.write',
): Promise<boolean> {
  try {
    await task();
    return true;
  } catch {
    showToast(messageKey, 'error');
    return false;
  }
}
