import { Mutex } from 'async-mutex';

import type { SampleResult } from '../analysis/analyzer';
import type { Take } from '../storage/models';
import type { Repository } from '../storage/repository';

export type TakeWriter = {
  add: (results: SampleResult[]) => void;
  /** Resolves to false when the database fails. The unwritten rows then wait for the next flush. */
  flush: () => Promise<boolean>;
};

/** Buffers a running take's row, samples and events, so that no database error reaches it. */
export function createTakeWriter(repository: Repository, take: Take): TakeWriter {
  const mutex = new Mutex();
  const pending: SampleResult[] = [];
  let hasRow = false;

  async function writePending(): Promise<void> {
    if (!hasRow) await repository.createTake(take);
    hasRow = true;

    const batch = [...pending];
    if (batch.length === 0) return;
    const samples = batch.map(({ sample }) => sample);
    const events = batch.flatMap((result) => result.events);
    await repository.appendAnalysis(take.id, samples, events);
    pending.splice(0, batch.length);
  }

  return {
    add: (results) => void pending.push(...results),
    flush: () =>
      mutex.runExclusive(writePending).then(
        () => true,
        () => false,
      ),
  };
}
