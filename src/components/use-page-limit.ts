import { useState } from 'react';

export const FIRST_PAGE_SIZE = 20;

/**
 * Returns a list's row limit, and a function that raises it once `loadedCount` rows fill it.
 * Doubling keeps the total work linear although each load reads from the first row.
 */
export function usePageLimit(): [limit: number, loadMore: (loadedCount: number) => void] {
  const [limit, setLimit] = useState(FIRST_PAGE_SIZE);
  return [limit, (loadedCount) => setLimit(loadedCount >= limit ? limit * 2 : limit)];
}
