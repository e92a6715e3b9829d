import { create } from 'zustand';

import type { ColorScheme } from '../../theme/roles';
import type { IconName } from './icons';

export type DialogAction = { label: string; onPress: () => void; isDestructive?: boolean };

type Confirmation = {
  title: string;
  message: string;
  action: DialogAction;
  /** Overrides the system's scheme, for a dialog over the viewfinder. */
  scheme?: ColorScheme;
};

type Menu = { title: string; items: (DialogAction & { icon: IconName })[] };

/** One dialog at a time: iOS cannot present a modal while another one is being dismissed. */
export const useDialogStore = create<{ dialog: Confirmation | Menu | null }>(() => ({
  dialog: null,
}));

export function showDialog(dialog: Confirmation | Menu): void {
  useDialogStore.setState({ dialog });
}

export function closeDialog(): void {
  useDialogStore.setState({ dialog: null });
}
