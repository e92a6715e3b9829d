import type { CoachingEvent, Sample } from '../../src/analysis/types';
import type { Highlight, Script, Take } from '../../src/storage/models';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Rows by table name, parents first. */
export type DemoRows = {
  scripts: Script[];
  takes: Take[];
  samples?: (Sample & { takeId: string })[];
  coachingEvents?: (CoachingEvent & { takeId: string })[];
  highlights?: (Highlight & { takeId: string })[];
};
