import type { CoachingEvent, Sample } from '../analysis/types';
import type {
  Highlight,
  Script,
  ScriptSummary,
  Settings,
  Take,
  TakeFile,
  TakeFilter,
  TakeSummary,
} from './models';

type TakeChanges = Partial<Omit<Take, 'id' | 'scriptId' | 'filePath' | 'createdAt'>>;

/** Calls run in the order they are made. Each is atomic: a rejected write changes nothing. */
export type Repository = {
  /** Newest edit first. */
  listScripts: (limit: number) => Promise<ScriptSummary[]>;
  countScripts: () => Promise<number>;
  getScript: (id: string) => Promise<Script | null>;
  upsertScript: (script: Script) => Promise<void>;
  /** Keeps the script's takes and sets their `scriptId` to null. */
  deleteScript: (id: string) => Promise<void>;

  /** Newest first. Reads no samples. */
  listTakes: (filter: TakeFilter, limit: number) => Promise<TakeSummary[]>;
  /** Every take, oldest first, with only the fields that recovery and bulk deletion need. */
  listTakeFiles: () => Promise<(TakeFile & Pick<Take, 'state' | 'thumbPath'>)[]>;
  getTake: (id: string) => Promise<TakeSummary | null>;
  getStorageUsage: () => Promise<{ takeCount: number; sizeBytes: number }>;
  createTake: (take: Take) => Promise<void>;
  /** When `highlights` is given, it replaces the stored ones. Does nothing for an unknown `id`. */
  updateTake: (id: string, changes: TakeChanges, highlights?: Highlight[]) => Promise<void>;
  appendAnalysis: (takeId: string, samples: Sample[], events: CoachingEvent[]) => Promise<void>;
  listSamples: (takeId: string) => Promise<Sample[]>;
  listCoachingEvents: (takeId: string) => Promise<CoachingEvent[]>;
  /** Ordered by rank. */
  listHighlights: (takeId: string) => Promise<Highlight[]>;

  /** Deletes a take that has no video. Leaves no tombstone, so a file written later is imported. */
  discardTake: (id: string) => Promise<void>;
  /**
   * Deletes the takes with their samples, highlights and events, and leaves a tombstone for each.
   * A tombstone tells recovery to delete the take's files instead of importing them again.
   */
  deleteTakes: (ids: string[]) => Promise<void>;
  /** Ordered by id. */
  listTombstones: () => Promise<TakeFile[]>;
  deleteTombstone: (id: string) => Promise<void>;

  /** Returns null until settings are first written. */
  readSettings: () => Promise<Settings | null>;
  writeSettings: (settings: Settings) => Promise<void>;
};
