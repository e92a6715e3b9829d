import { SAMPLE_INTERVAL_MS } from '../analysis/types';
import type { AppServices } from '../services/app-services';
import { createPendingTake } from '../storage/models';
import { purgeTombstones } from './delete-takes';
import { analyzeTake, getVideoBytes } from './finalize-take';
import { isVideoPath, VIDEO_DIRECTORY } from './take-paths';

async function finalizeUnfinishedTake(services: AppServices, id: string): Promise<void> {
  const { repository, files } = services;
  const take = await repository.getTake(id);
  if (take === null) return;
  const sizeBytes = getVideoBytes(services, take);
  if (sizeBytes === 0) {
    await files.deleteFile(take.filePath);
    return repository.discardTake(id);
  }

  const samples = await repository.listSamples(id);
  const durationMs = take.durationMs || samples.length * SAMPLE_INTERVAL_MS;
  const stopReason = take.stopReason ?? 'recovered';
  await repository.updateTake(id, { state: 'analyzing', stopReason, durationMs, sizeBytes });
  await analyzeTake(services, { ...take, durationMs });
}

async function importVideoFile(services: AppServices, filePath: string): Promise<void> {
  const info = services.files.getInfo(filePath);
  if (info === null) return;
  if (info.sizeBytes === 0) return services.files.deleteFile(filePath);
  const id = services.createId();
  await services.repository.createTake({
    ...createPendingTake({ id, scriptId: null, filePath, createdAt: info.modifiedAt }),
    state: 'failed',
    stopReason: 'recovered',
    sizeBytes: info.sizeBytes,
  });
}

/**
 * Completes what a previous run left unfinished: deletions, unscored takes, videos without a row
 * and scratch files. Run it before any recording can start. When one take cannot be recovered,
 * it rejects after recovering the others.
 */
export async function recoverTakes(services: AppServices): Promise<void> {
  const { repository, files } = services;
  // Deletions come first, since the writes below can fail on a full disk. Their failures put no
  // take at risk, and the next launch retries them.
  await Promise.allSettled([files.clearScratchFiles()]);
  const tombstones = await repository.listTombstones();
  await purgeTombstones(services, tombstones);

  const takes = await repository.listTakeFiles();
  const knownPaths = new Set([...takes, ...tombstones].map(({ filePath }) => filePath));
  const unfinished = takes.filter(({ state }) => state === 'recording' || state === 'analyzing');
  const orphanPaths = files
    .listFiles(VIDEO_DIRECTORY)
    .filter((path) => isVideoPath(path) && !knownPaths.has(path));

  const results = await Promise.allSettled([
    ...unfinished.map(({ id }) => finalizeUnfinishedTake(services, id)),
    ...orphanPaths.map((path) => importVideoFile(services, path)),
  ]);
  const failure = results.find((result) => result.status === 'rejected');
  if (failure !== undefined) throw failure.reason;
}
