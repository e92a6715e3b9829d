import type { Moment, TakeScores } from '../analysis/types';
import type { Language } from '../i18n/languages';

/** Dates in every model are epoch milliseconds. */
export type Script = {
  id: string;
  title: string;
  body: string;
  wpm: number;
  isSample: boolean;
  createdAt: number;
  updatedAt: number;
};

export type ScriptSummary = Script & { bestScore: number | null };

type TakeState = 'recording' | 'analyzing' | 'ready' | 'failed';

export type StopReason = 'user' | 'durationLimit' | 'storage' | 'interruption' | 'recovered';

/** Scores are null until the take is `ready`. Paths are relative to the document directory. */
export type Take = { [Field in keyof TakeScores]: TakeScores[Field] | null } & {
  id: string;
  scriptId: string | null;
  filePath: string;
  thumbPath: string | null;
  durationMs: number;
  sizeBytes: number;
  state: TakeState;
  /** Null while recording. */
  stopReason: StopReason | null;
  savedToGallery: boolean;
  createdAt: number;
};

export type TakeSummary = Take & {
  scriptTitle: string | null;
  /** The total of the script's preceding scored take. */
  previousScore: number | null;
  /** True for the highest of a script's two or more scored takes; the earliest wins a tie. */
  isBest: boolean;
};

export type TakeFile = Pick<Take, 'id' | 'filePath'>;

export type TakeFilter =
  { kind: 'all' } | { kind: 'noScript' } | { kind: 'script'; scriptId: string };

export type Highlight = Omit<Moment, 'lineIndex'> & {
  thumbPath: string | null;
  /** A copy of the script line, so that later edits to the script change nothing. */
  scriptLine: string | null;
};

export const COUNTDOWN_OPTIONS = [0, 3, 5, 10] as const;
export const PROMPTER_TEXT_SIZES = ['small', 'medium', 'large'] as const;

export type Settings = {
  language: Language;
  defaultWpm: number;
  showBrackets: boolean;
  showEyeline: boolean;
  showGrid: boolean;
  showPrompter: boolean;
  directorOn: boolean;
  soundOn: boolean;
  countdownSeconds: (typeof COUNTDOWN_OPTIONS)[number];
  prompterTextSize: (typeof PROMPTER_TEXT_SIZES)[number];
  voicePacing: boolean;
};

/** Returns a take in the `recording` state, with no file contents or scores yet. */
export function createPendingTake(
  fields: Pick<Take, 'id' | 'scriptId' | 'filePath' | 'createdAt'>,
): Take {
  return {
    ...fields,
    thumbPath: null,
    durationMs: 0,
    sizeBytes: 0,
    state: 'recording',
    stopReason: null,
    savedToGallery: false,
    framing: null,
    lighting: null,
    audio: null,
    delivery: null,
    totalScore: null,
    grade: null,
  };
}
