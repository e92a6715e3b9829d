import type { CoachingEvent, Sample } from '../analysis/types';
import type { Highlight, Script, Settings, Take } from './models';

/** SQLite stores a `boolean` column as 0 or 1, and a `value` column as it is. */
type ColumnKind = 'value' | 'boolean';

/** Has one column for each field of `Model`. No other field of an object reaches a statement. */
export type Table<Model> = { name: string; columns: Record<keyof Model, ColumnKind> };

export const SCRIPTS: Table<Script> = {
  name: 'scripts',
  columns: {
    id: 'value',
    title: 'value',
    body: 'value',
    wpm: 'value',
    isSample: 'boolean',
    createdAt: 'value',
    updatedAt: 'value',
  },
};

export const TAKES: Table<Take> = {
  name: 'takes',
  columns: {
    id: 'value',
    scriptId: 'value',
    filePath: 'value',
    thumbPath: 'value',
    durationMs: 'value',
    sizeBytes: 'value',
    state: 'value',
    stopReason: 'value',
    totalScore: 'value',
    grade: 'value',
    framing: 'value',
    lighting: 'value',
    audio: 'value',
    delivery: 'value',
    savedToGallery: 'boolean',
    createdAt: 'value',
  },
};

export const SAMPLES: Table<Sample> = {
  name: 'samples',
  columns: {
    tMs: 'value',
    framing: 'value',
    lighting: 'value',
    audio: 'value',
    live: 'value',
    faceFound: 'boolean',
    faceX: 'value',
    faceY: 'value',
    faceW: 'value',
    faceH: 'value',
    meanLuminance: 'value',
    dbfs: 'value',
    voiced: 'boolean',
    noisy: 'boolean',
    prompterRunning: 'boolean',
    lineIndex: 'value',
  },
};

export const HIGHLIGHTS: Table<Highlight> = {
  name: 'highlights',
  columns: {
    rank: 'value',
    startMs: 'value',
    endMs: 'value',
    score: 'value',
    thumbPath: 'value',
    scriptLine: 'value',
  },
};

export const COACHING_EVENTS: Table<CoachingEvent> = {
  name: 'coachingEvents',
  columns: { tMs: 'value', role: 'value', code: 'value', messageKey: 'value' },
};

export const SETTINGS: Table<Settings> = {
  name: 'settings',
  columns: {
    language: 'value',
    defaultWpm: 'value',
    showBrackets: 'boolean',
    showEyeline: 'boolean',
    showGrid: 'boolean',
    showPrompter: 'boolean',
    directorOn: 'boolean',
    soundOn: 'boolean',
    countdownSeconds: 'value',
    prompterTextSize: 'value',
    voicePacing: 'boolean',
  },
};

/** Returns the fields of `model` that are columns of `table` and are not undefined. */
export function pickColumns<Model, Fields extends Partial<Model>>(
  table: Table<Model>,
  model: Fields,
): Fields {
  const entries = Object.entries(model).filter(
    ([field, value]) => field in table.columns && value !== undefined,
  );
  return Object.fromEntries(entries) as Fields;
}

export function listBooleanColumns<Model>({ columns }: Table<Model>): string[] {
  return Object.entries(columns).flatMap(([column, kind]) => (kind === 'boolean' ? column : []));
}
