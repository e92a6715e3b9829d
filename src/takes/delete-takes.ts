import { MAX_MOMENT_COUNT } from '../analysis/moments';
import type { AppServices } from '../services/app-services';
import type { TakeFile } from '../storage/models';
import { getThumbnailPath } from './take-paths';

export async function deleteThumbnails({ files }: AppServices, takeId: string): Promise<void> {
  await files.deleteFile(getThumbnailPath(takeId));
  for (let rank = 1; rank <= MAX_MOMENT_COUNT; rank++) {
    await files.deleteFile(getThumbnailPath(takeId, rank));
  }
}

/** Deletes the files of takes whose rows are gone. A failure leaves its tombstone for a retry. */
export async function purgeTombstones(services: AppServices, takes: TakeFile[]): Promise<void> {
  await Promise.allSettled(
    takes.map(async ({ id, filePath }) => {
      await services.files.deleteFile(filePath);
      await deleteThumbnails(services, id);
      await services.repository.deleteTombstone(id);
    }),
  );
}

/** Rows go first, so an interruption leaves tombstones for recovery rather than broken takes. */
export async function deleteTakes(services: AppServices, takes: TakeFile[]): Promise<void> {
  await services.repository.deleteTakes(takes.map(({ id }) => id));
  await purgeTombstones(services, takes);
}
