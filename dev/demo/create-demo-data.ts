import { createPendingTake, type Take } from '../../src/storage/models';
import { getThumbnailPath, getVideoPath } from '../../src/takes/take-paths';
import { SCENE_DURATION_MS } from '../capture/simulated/scene';
import type { FileStore } from '../services/create-file-store';
import { extractThumbnail } from '../services/extract-thumbnail';
import type { DemoScripts } from './create-demo-scripts';
import type { DemoRows } from './demo-rows';
import { DEMO_TAKES } from './demo-takes';
import { replayScene } from './replay-scene';

const POSTER_TIME_MS = 1000;

/** Writes the files of DEMO_TAKES, which share one video, and returns their rows. */
export async function createDemoData(
  scripts: DemoScripts,
  files: FileStore,
  now: number,
): Promise<DemoRows> {
  const video = await (await fetch('/demo-take.mp4')).blob();
  const videoUri = URL.createObjectURL(video);
  const thumbnails = new Map<number, Promise<Blob>>();
  const fileWrites: Promise<void>[] = [];

  /** Starts writing a thumbnail and returns its path. */
  function writeThumbnail(takeId: string, takeTimeMs: number, rank?: number): string {
    const path = getThumbnailPath(takeId, rank);
    const timeMs = takeTimeMs % SCENE_DURATION_MS;
    const thumbnail = thumbnails.get(timeMs) ?? extractThumbnail(videoUri, timeMs);
    thumbnails.set(timeMs, thumbnail);
    fileWrites.push(thumbnail.then((jpeg) => files.writeFile(path, jpeg)));
    return path;
  }

  const rows: Required<DemoRows> = {
    scripts: Object.values(scripts),
    takes: [],
    samples: [],
    coachingEvents: [],
    highlights: [],
  };

  for (const demoTake of DEMO_TAKES) {
    const { id, scriptName, ageMs, durationMs, scene, hasMicrophone, isFileMissing } = demoTake;
    const script = scriptName && scripts[scriptName];
    const result = scene && replayScene(scene, script, durationMs, hasMicrophone);
    const filePath = getVideoPath(id, 'mp4');
    const posterTimeMs = result?.highlights[0]?.startMs ?? POSTER_TIME_MS;
    if (!isFileMissing) fileWrites.push(files.writeFile(filePath, video));

    const take: Take = {
      ...createPendingTake({ id, scriptId: script?.id ?? null, filePath, createdAt: now - ageMs }),
      ...result?.take,
      thumbPath: isFileMissing ? null : writeThumbnail(id, posterTimeMs),
      durationMs,
      sizeBytes: video.size,
      state: 'ready',
      stopReason: 'user',
      ...demoTake.fields,
    };
    rows.takes.push(take);
    if (!result) continue;

    rows.samples.push(...result.samples.map((sample) => ({ ...sample, takeId: id })));
    rows.coachingEvents.push(...result.coachingEvents.map((event) => ({ ...event, takeId: id })));
    for (const highlight of result.highlights) {
      const thumbPath = isFileMissing
        ? null
        : writeThumbnail(id, highlight.startMs, highlight.rank);
      rows.highlights.push({ ...highlight, thumbPath, takeId: id });
    }
  }

  await Promise.all(fileWrites);
  URL.revokeObjectURL(videoUri);
  return rows;
}
