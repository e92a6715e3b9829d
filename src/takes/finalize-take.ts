import type { Sample } from '../analysis/types';
import type { AppServices } from '../services/app-services';
import type { Take } from '../storage/models';
import { computeTakeResult, type TakeResult } from './take-result';

/**
 * Stores a take whose recording has ended, whether or not it has a row yet. Returns false, and
 * removes the row, when the file is missing or empty. The file itself is never deleted here.
 */
export async function storeStoppedTake(services: AppServices, take: Take): Promise<boolean> {
  const { repository, files } = services;
  const { id, state, stopReason, durationMs } = take;
  const sizeBytes = files.getInfo(take.filePath)?.sizeBytes ?? 0;

  if (sizeBytes === 0) {
    await repository.deleteTakes([id]);
    await repository.deleteTombstone(id);
    return false;
  }
  if ((await repository.getTake(id)) === null) await repository.createTake({ ...take, sizeBytes });
  else await repository.updateTake(id, { state, stopReason, durationMs, sizeBytes });
  return true;
}

function tryComputeResult(samples: Sample[], take: Take, scriptBody: string): TakeResult | null {
  try {
    return computeTakeResult(samples, take.durationMs, scriptBody);
  } catch {
    return null;
  }
}

/**
 * Moves an `analyzing` take to `ready`, or to `failed` when its samples cannot be scored. Rejects
 * on a database error, which leaves the take for recovery at the next launch.
 */
export async function analyzeTake({ repository }: AppServices, take: Take): Promise<void> {
  const samples = await repository.listSamples(take.id);
  const script = take.scriptId === null ? null : await repository.getScript(take.scriptId);
  const result = tryComputeResult(samples, take, script?.body ?? '');
  if (result === null) await repository.updateTake(take.id, { state: 'failed' });
  else
    await repository.updateTake(take.id, { state: 'ready', ...result.scores }, result.highlights);
}
