import type { AppServices } from '../services/app-services';
import type { Highlight, Take } from '../storage/models';
import { deleteThumbnails } from './delete-takes';
import { getThumbnailPath } from './take-paths';

function getMiddleMs({ startMs, endMs }: Highlight): number {
  return Math.floor((startMs + endMs) / 2);
}

/** Returns `outputPath`, or null when the frame cannot be decoded. */
function extractFrame(
  { media }: AppServices,
  take: Take,
  timeMs: number,
  outputPath: string,
): Promise<string | null> {
  return media.createThumbnail(take.filePath, timeMs, outputPath).then(
    () => outputPath,
    () => null,
  );
}

async function storeThumbnails(services: AppServices, takeId: string): Promise<void> {
  const { repository, files } = services;
  const take = await repository.getTake(takeId);
  if (take === null) return;
  const highlights = await repository.listHighlights(takeId);

  // A recovered video can end before its last samples, so the first frame is the fallback.
  const timeMs = highlights[0] ? getMiddleMs(highlights[0]) : Math.floor(take.durationMs / 2);
  const thumbPath =
    (await extractFrame(services, take, timeMs, getThumbnailPath(takeId))) ??
    (await extractFrame(services, take, 0, getThumbnailPath(takeId)));
  if (thumbPath === null) return;

  for (const highlight of highlights) {
    const outputPath = getThumbnailPath(takeId, highlight.rank);
    highlight.thumbPath = await extractFrame(services, take, getMiddleMs(highlight), outputPath);
  }

  const wasDeletedMeanwhile = files.getInfo(take.filePath) === null;
  if (wasDeletedMeanwhile) await deleteThumbnails(services, takeId);
  else await repository.updateTake(takeId, { thumbPath }, highlights);
}

/**
 * Creates the thumbnails of a take and of its highlights. Never rejects: after a failure the
 * placeholder stays, and the next launch tries again.
 */
export async function createThumbnails(services: AppServices, takeId: string): Promise<void> {
  await Promise.allSettled([storeThumbnails(services, takeId)]);
}

/** Covers recovered takes, and takes that ended in the background, where no decoder runs. */
export async function createMissingThumbnails(services: AppServices): Promise<void> {
  for (const { id, filePath, state, thumbPath } of await services.repository.listTakeFiles()) {
    const isFinished = state === 'ready' || state === 'failed';
    if (isFinished && thumbPath === null && services.files.getInfo(filePath) !== null) {
      await createThumbnails(services, id);
    }
  }
}
