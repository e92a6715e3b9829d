import type { CoachingEvent, Sample } from '../../src/analysis/types';
import { DEFAULT_SETTINGS } from '../../src/settings/settings-store';
import { createPendingTake, type Script, type Settings, type Take } from '../../src/storage/models';
import { getThumbnailPath, getVideoPath } from '../../src/takes/take-paths';
import { computeTakeResult } from '../../src/takes/take-result';
import { GOOD_FACE } from '../fakes/fake-camera';
import type { FakePhone } from '../fakes/fake-phone';

export const VIDEO_BYTES = 5_000_000;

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
  const script: Script = {
    id: phone.services.createId(),
    title: 'Channel intro',
    body: createBody(10),
    wpm: 140,
    isSample: false,
    createdAt: Date.now(),
    updatedAt: Date.now(),
    ...fields,
  };
  await phone.repository.upsertScript(script);
  return script;
}

function createPerfectSample(tMs: number): Sample {
  const { box, meanLuminance } = GOOD_FACE;
  return {
    tMs,
    framing: 100,
    lighting: 100,
    audio: 100,
    live: 100,
    faceFound: true,
    faceX: box.x,
    faceY: box.y,
    faceW: box.width,
    faceH: box.height,
    meanLuminance,
    dbfs: -8,
    voiced: true,
    noisy: false,
    prompterRunning: true,
    lineIndex: Math.floor(tMs / 6000),
  };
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
  const samples = Array.from({ length: durationMs / 500 }, (_, index) => ({
    ...createPerfectSample(index * 500),
    ...getSampleChanges?.(index * 500),
  }));
  const script = scriptId === null ? null : await repository.getScript(scriptId);
  const result = computeTakeResult(samples, durationMs, script?.body ?? '');
  const highlights = result.highlights.map((highlight) => ({
    ...highlight,
    thumbPath: getThumbnailPath(id, highlight.rank),
  }));
  const take: Take = {
    ...createPendingTake({
      id,
      scriptId,
      filePath: getVideoPath(id, 'mp4'),
      createdAt: Date.now(),
    }),
    ...result.scores,
    state: 'ready',
    stopReason: 'user',
    thumbPath: getThumbnailPath(id),
    durationMs,
    sizeBytes: VIDEO_BYTES,
    ...overrides,
  };

  disk.writeFile(take.filePath, take.sizeBytes);
  for (const { thumbPath } of [take, ...highlights]) if (thumbPath) disk.writeFile(thumbPath, 1);
  await repository.createTake(take);
  await repository.appendAnalysis(id, samples, events);
  await repository.updateTake(id, {}, highlights);
  return take;
}

/** Stores a take that has a video and no scores. */
export async function storeFailedTake(phone: FakePhone) {
  const id = phone.services.createId();
  const filePath = getVideoPath(id, 'mp4');
  const take: Take = {
    ...createPendingTake({ id, scriptId: null, filePath, createdAt: Date.now() }),
    state: 'failed',
    stopReason: 'user',
    durationMs: 60_000,
    sizeBytes: VIDEO_BYTES,
  };
  phone.disk.writeFile(filePath, VIDEO_BYTES);
  await phone.repository.createTake(take);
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
