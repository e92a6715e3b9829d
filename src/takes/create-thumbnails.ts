import type { AppServices } from '../services/app-services';
import type { Highlight } from '../storage/models';
import { deleteThumbnails } from './delete-takes';
import { getThumbnailPath } from './take-paths';

function getMiddleMs({ startMs, endMs }: Highlight): number {
  return Math.floor((startMs + endMs) / 2);
}

/**
 * Creates the thumbnails of a take and of its highlights. Never rejects: after a failure the
 * placeholders stay, and the next launch tries again.
 */
export async function createThumbnails(services: AppServices, takeId: string): Promise<void> {
  const { repository, media } = services;
  try {
    const take = await repository.getTake(takeId);
    if (take === null) return;

    const highlights: Highlight[] = [];
    for (const highlight of await repository.listHighlights(takeId)) {
      const thumbPath = getThumbnailPath(takeId, highlight.rank);
      await media.createThumbnail(take.filePath, getMiddleMs(highlight), thumbPath);
      highlights.push({ ...highlight, thumbPath });
    }

    const thumbPath = getThumbnailPath(takeId);
    const timeMs = highlights[0] ? getMiddleMs(highlights[0]) : Math.floor(take.durationMs / 2);
    await media.createThumbnail(take.filePath, timeMs, thumbPath);
    await repository.updateTake(takeId, { thumbPath }, highlights);

    const wasDeletedMeanwhile = (await repository.getTake(takeId)) === null;
    if (wasDeletedMeanwhile) await deleteThumbnails(services, takeId);
  } catch {
    // No row refers to a partial set of thumbnails.
    await Promise.allSettled([deleteThumbnails(services, takeId)]);
  }
}
