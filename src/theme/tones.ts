import { getGrade } from '../analysis/weights';
import type { Role } from './roles';

/** A tonal container: its background class and the role of what is drawn on it. */
export const TONES = {
  neutral: { className: 'bg-surface-3', content: 'on-surface' },
  accent: { className: 'bg-accent-container', content: 'on-accent-container' },
  director: { className: 'bg-accent-container', content: 'on-accent-container' },
  sound: { className: 'bg-sound-container', content: 'on-sound-container' },
  directorInverse: { className: 'bg-on-accent-container', content: 'accent-container' },
  soundInverse: { className: 'bg-on-sound-container', content: 'sound-container' },
  success: { className: 'bg-success-container', content: 'on-success-container' },
  warning: { className: 'bg-warning-container', content: 'on-warning-container' },
  danger: { className: 'bg-danger-container', content: 'on-danger-container' },
  panel: { className: 'bg-panel', content: 'on-panel' },
} as const satisfies Record<string, { className: string; content: Role }>;

export type Tone = keyof typeof TONES;

const GRADE_TONES = { A: 'success', B: 'success', C: 'warning', D: 'danger', F: 'danger' } as const;

/** The result names both a tone and a role. */
export function getScoreTone(score: number): 'success' | 'warning' | 'danger' {
  return GRADE_TONES[getGrade(score)];
}
