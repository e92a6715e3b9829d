import { create } from 'zustand';

import type { Repository } from './repository';

/** `revision` increases after each change to scripts or takes, so that screens can reload. */
export const useRevisionStore = create(() => ({ revision: 0 }));

function publishAfter<Arguments extends unknown[]>(
  write: (...parameters: Arguments) => Promise<void>,
): (...parameters: Arguments) => Promise<void> {
  return async (...parameters) => {
    await write(...parameters);
    useRevisionStore.setState(({ revision }) => ({ revision: revision + 1 }));
  };
}

export function publishRevisions(repository: Repository): Repository {
  return {
    ...repository,
    upsertScript: publishAfter(repository.upsertScript),
    deleteScript: publishAfter(repository.deleteScript),
    createTake: publishAfter(repository.createTake),
    updateTake: publishAfter(repository.updateTake),
    discardTake: publishAfter(repository.discardTake),
    deleteTakes: publishAfter(repository.deleteTakes),
  };
}
