import type { Category, CoachRole } from '../analysis/types';
import type { IconName } from './ui/icons';

export const ROLE_ICONS: Record<CoachRole, IconName> = { director: 'filmSlate', sound: 'waveform' };

export const CATEGORY_ICONS: Record<Category, IconName> = {
  framing: 'userFocus',
  lighting: 'sun',
  audio: 'microphone',
  delivery: 'chatCircleText',
};

export const CATEGORY_ROLES: Record<Category, CoachRole> = {
  framing: 'director',
  lighting: 'director',
  audio: 'sound',
  delivery: 'sound',
};

export const OVERLAY_ICONS = {
  showBrackets: 'cornersOut',
  showEyeline: 'eye',
  showGrid: 'gridNine',
  showPrompter: 'textAlignCenter',
} as const satisfies Record<string, IconName>;

export type Overlay = keyof typeof OVERLAY_ICONS;

export const OVERLAYS = Object.keys(OVERLAY_ICONS) as Overlay[];
