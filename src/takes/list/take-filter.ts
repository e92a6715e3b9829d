import { useEffect, useState } from 'react';

import { runWithErrorToast } from '../../components/ui/toast-store';
import { useAppServices, type AppServices } from '../../services/app-services';
import type { TakeFilter } from '../../storage/models';

const FILTER_KEY = 'takeFilter';
const SCRIPT_PREFIX = 'script:';

export const ALL_TAKES: TakeFilter = { kind: 'all' };

export function serializeFilter(filter: TakeFilter): string {
  return filter.kind === 'script' ? SCRIPT_PREFIX + filter.scriptId : filter.kind;
}

/** Returns the remembered filter, or all takes when its script is gone. */
async function loadFilter({ keyValueStore, repository }: AppServices): Promise<TakeFilter> {
  const value = await keyValueStore.getItem(FILTER_KEY);
  if (value === 'noScript') return { kind: 'noScript' };
  if (!value?.startsWith(SCRIPT_PREFIX)) return ALL_TAKES;
  const scriptId = value.slice(SCRIPT_PREFIX.length);
  return (await repository.getScript(scriptId)) === null ? ALL_TAKES : { kind: 'script', scriptId };
}

/** The filter is null until the remembered one has loaded. */
export function useTakeFilter(): [TakeFilter | null, (filter: TakeFilter) => void] {
  const services = useAppServices();
  const [filter, setFilter] = useState<TakeFilter | null>(null);

  useEffect(() => {
    loadFilter(services).then(setFilter, () => setFilter(ALL_TAKES));
  }, [services]);

  function changeFilter(nextFilter: TakeFilter): void {
    setFilter(nextFilter);
    void runWithErrorToast(() =>
      services.keyValueStore.setItem(FILTER_KEY, serializeFilter(nextFilter)),
    );
  }

  return [filter, changeFilter];
}
