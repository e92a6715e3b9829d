import type { CoachingEvent, Sample } from '../../src/analysis/types';
import type { Highlight, Script, Take } from '../../src/storage/models';

/** Rows by table name, parents first. */
export type DemoRows = {
  scripts: Script[];
  takes: Take[];
  samples?: (Sample & { takeId: string })[];
  coachingEvents?: (CoachingEvent & { takeId: string })[];
  highlights?: (Highlight & { takeId: string })[];
};
