import { Mutex } from 'async-mutex';

import type { SampleResult } from '../analysis/analyzer';
import { SAMPLE_INTERVAL_MS } from '../analysis/types';
import type { Take } from '../storage/models';
import type { Repository } from '../storage/repository';

/** Losing more of a take's samples than a crash can would misstate its scores. */
const MAX_LOST_SAMPLE_COUNT = 2000 / SAMPLE_INTERVAL_MS;

type TakeEnding = Pick<Take, 'stopReason' | 'durationMs' | 'sizeBytes'>;

type TakeWriter = {
  add: (results: SampleResult[]) => void;
  /** Writes in the background. After a failure, the unwritten rows wait for the next flush. */
  flush: () => void;
  /**
   * Writes what remains and returns the take as `analyzing`, or as `failed` when too many samples
   * are lost. Rejects when the take's row cannot be written.
   */
  finish: (ending: TakeEnding) => Promise<Take>;
  /** Deletes the take's row in the background. After a failure, recovery deletes it. */
  discard: () => void;
};

/** Buffers a take's row, samples and events, so that the recording never waits for the database. */
export function createTakeWriter(repository: Repository, take: Take): TakeWriter {
  const mutex = new Mutex();
  const pending: SampleResult[] = [];
  let hasRow = false;

  /** Inserts the row once, so that a take that the user has deleted stays deleted. */
  async function writeRow(): Promise<void> {
    if (!hasRow) await repository.createTake(take);
    hasRow = true;
  }

  async function writeSamples(): Promise<void> {
    const batch = [...pending];
    if (batch.length === 0) return;
    const samples = batch.map(({ sample }) => sample);
    const events = batch.flatMap((result) => result.events);
    await repository.appendAnalysis(take.id, samples, events);
    pending.splice(0, batch.length);
  }

  function runInBackground(write: () => Promise<void>): void {
    void Promise.allSettled([mutex.runExclusive(write)]);
  }

  return {
    add: (results) => void pending.push(...results),

    flush: () => runInBackground(() => writeRow().then(writeSamples)),

    finish: (ending) =>
      mutex.runExclusive(async () => {
        await writeRow();
        await Promise.allSettled([writeSamples()]);
        const state = pending.length > MAX_LOST_SAMPLE_COUNT ? 'failed' : 'analyzing';
        await repository.updateTake(take.id, { ...ending, state });
        return { ...take, ...ending, state };
      }),

    discard: () => runInBackground(() => repository.discardTake(take.id)),
  };
}
