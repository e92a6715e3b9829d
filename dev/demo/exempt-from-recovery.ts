import type { Repository } from '../../src/storage/repository';
import { ANALYZING_TAKE_ID } from './demo-takes';

/** Reports the analyzing demo take as ready to launch recovery, which would otherwise finish it. */
export function exemptFromRecovery(repository: Repository): Repository {
  return {
    ...repository,
    async listTakeFiles() {
      const takes = await repository.listTakeFiles();
      return takes.map((take) =>
        take.id === ANALYZING_TAKE_ID ? { ...take, state: 'ready' } : take,
      );
    },
  };
}
