import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { useAppServices } from '../services/app-services';
import type { Repository } from '../storage/repository';
import { useRevisionStore } from '../storage/revision-store';
import { showToast } from './ui/toast-store';

export type Query<Data> = {
  /** The last result. It stays in place while a reload runs or after one fails. */
  data: Data | undefined;
  hasFailed: boolean;
  reload: () => void;
};

/**
 * Runs `load` whenever the screen gains focus or `load` changes, and, unless `isLive` is false,
 * after each stored change while it has focus. `load` must be memoized.
 */
export function useQuery<Data>(
  load: (repository: Repository) => Promise<Data>,
  { isLive = true } = {},
): Query<Data> {
  const { repository } = useAppServices();
  const [result, setResult] = useState<Omit<Query<Data>, 'reload'>>({
    data: undefined,
    hasFailed: false,
  });
  const latestRequestId = useRef(0);

  const reload = useCallback(() => {
    const requestId = ++latestRequestId.current;
    load(repository).then(
      (data) => {
        if (requestId === latestRequestId.current) setResult({ data, hasFailed: false });
      },
      () => {
        if (requestId !== latestRequestId.current) return;
        showToast('errors.read', 'error');
        setResult(({ data }) => ({ data, hasFailed: true }));
      },
    );
  }, [load, repository]);

  useFocusEffect(
    useCallback(() => {
      reload();
      return isLive ? useRevisionStore.subscribe(reload) : undefined;
    }, [reload, isLive]),
  );

  return { ...result, reload };
}
