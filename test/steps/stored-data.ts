import { SAMPLE_INTERVAL_MS, type CoachingEvent, type Sample } from '../../src/analysis/types';
import { DEFAULT_SETTINGS } from '../../src/settings/settings-store';
import type { Script, Settings, Take } from '../../src/storage/models';
import { getThumbnailPath } from '../../src/takes/take-paths';
import { computeTakeResult } from '../../src/takes/take-result';
import { buildEvent, buildSample, buildScript, buildTake } from '../builders/models';
import { buildSamples } from '../builders/samples';
import type { FakePhone } from '../fakes/fake-phone';

export const VIDEO_BYTES = 5_000_000;
/** The duration of a line from `createLine` at 140 wpm. */
const LINE_MS = 6000;

/** Returns a line of 14 words, which lasts 6 s at 140 wpm. */
export function createLine(lineNumber: number): string {
  return `Line ${lineNumber} is one of many and we read it out at our pace`;
}

export function createBody(lineCount: number): string {
  return Array.from({ length: lineCount }, (_, index) => createLine(index + 1)).join('\n');
}

export async function storeSettings(phone: FakePhone, changes: Partial<Settings>) {
  await phone.repository.writeSettings({ ...DEFAULT_SETTINGS, ...changes });
}

/** By default, ten lines of 14 words at 140 wpm. */
export async function storeScript(phone: FakePhone, fields: Partial<Script> = {}) {
  const script = buildScript(phone.services.createId(), {
    title: 'Channel intro',
    body: createBody(10),
    createdAt: Date.now(),
    updatedAt: Date.now(),
    ...fields,
  });
  await phone.repository.upsertScript(script);
  return script;
}

export type TakeFields = Partial<Take> & {
  /** Returns how the sample at `tMs` differs from a perfect one. */
  getSampleChanges?: (tMs: number) => Partial<Sample>;
  events?: CoachingEvent[];
};

/** Stores a scored take with its files: by default 60 s long, perfect and without a script. */
export async function storeTake(phone: FakePhone, fields: TakeFields = {}) {
  const { repository, disk } = phone;
  const { getSampleChanges, events = [], ...overrides } = fields;
  const { scriptId = null, durationMs = 60_000 } = overrides;
  const id = phone.services.createId();
  const samples = buildSamples(
    Array.from({ length: durationMs / SAMPLE_INTERVAL_MS }, (_, index) => {
      const tMs = index * SAMPLE_INTERVAL_MS;
      return { lineIndex: Math.floor(tMs / LINE_MS), ...getSampleChanges?.(tMs) };
    }),
  );
  const script = scriptId === null ? null : await repository.getScript(scriptId);
  const result = computeTakeResult(samples, durationMs, script?.body ?? '');
  const highlights = result.highlights.map((highlight) => ({
    ...highlight,
    thumbPath: getThumbnailPath(id, highlight.rank),
  }));
  const take = buildTake(id, {
    scriptId,
    createdAt: Date.now(),
    ...result.scores,
    state: 'ready',
    stopReason: 'user',
    thumbPath: getThumbnailPath(id),
    durationMs,
    sizeBytes: VIDEO_BYTES,
    ...overrides,
  });

  disk.writeFile(take.filePath, take.sizeBytes);
  for (const { thumbPath } of [take, ...highlights]) if (thumbPath) disk.writeFile(thumbPath, 1);
  await repository.createTake(take);
  await repository.appendAnalysis(id, samples, events);
  await repository.updateTake(id, {}, highlights);
  return take;
}

/** Stores a take that has a video and no scores. */
export async function storeFailedTake(phone: FakePhone) {
  const take = buildTake(phone.services.createId(), {
    createdAt: Date.now(),
    state: 'failed',
    stopReason: 'user',
    durationMs: 60_000,
    sizeBytes: VIDEO_BYTES,
  });
  phone.disk.writeFile(take.filePath, VIDEO_BYTES);
  await phone.repository.createTake(take);
  return take;
}

/** Stores a take with 10 s of samples, one event and a 1000-byte video, but no scores. */
export async function storeUnscoredTake(phone: FakePhone, id: string, fields: Partial<Take> = {}) {
  const take = buildTake(id, fields);
  const samples = Array.from({ length: 20 }, (_, index) => buildSample(index * SAMPLE_INTERVAL_MS));
  await phone.repository.createTake(take);
  await phone.repository.appendAnalysis(id, samples, [buildEvent(1500)]);
  phone.disk.writeFile(take.filePath, 1000);
  return take;
}

export function listStoredScripts(phone: FakePhone) {
  return phone.repository.listScripts(Infinity);
}

/** Newest first. */
export function listStoredTakes(phone: FakePhone) {
  return phone.repository.listTakes({ kind: 'all' }, Infinity);
}

/** The coaching events of the newest take. */
export async function listStoredEvents(phone: FakePhone) {
  const [take] = await listStoredTakes(phone);
  return phone.repository.listCoachingEvents(take.id);
}
