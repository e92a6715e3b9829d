import type { Sample } from '../analysis/types';
import type { AppServices } from '../services/app-services';
import type { Take } from '../storage/models';
import { computeTakeResult, type TakeResult } from './take-result';

/** Returns 0 for a missing file. Only a take whose video has 0 bytes may be discarded. */
export function getVideoBytes({ files }: AppServices, { filePath }: Take): number {
  return files.getInfo(filePath)?.sizeBytes ?? 0;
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
  if (result === null) return repository.updateTake(take.id, { state: 'failed' });
  await repository.updateTake(take.id, { state: 'ready', ...result.scores }, result.highlights);
}
