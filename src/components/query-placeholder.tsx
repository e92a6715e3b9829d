import type { ReactNode } from 'react';

import { useTranslation } from '../i18n/use-translation';
import { Button } from './ui/button';
import { EmptyState } from './ui/empty-state';
import { Skeleton } from './ui/skeleton';
import type { Query } from './use-query';

type QueryPlaceholderProps = { query: Query<unknown>; hasThumbnail?: boolean };

/** What a screen shows until its query has data: a skeleton, or the read error with a retry. */
export function QueryPlaceholder({ query, hasThumbnail }: QueryPlaceholderProps): ReactNode {
  const { t } = useTranslation();
  if (!query.hasFailed) return <Skeleton rowCount={4} hasThumbnail={hasThumbnail} />;
  return (
    <EmptyState
      icon="warning"
      tone="warning"
      title={t('errors.readTitle')}
      message={t('errors.readMessage')}
    >
      <Button label={t('common.retry')} icon="arrowCounterClockwise" onPress={query.reload} />
    </EmptyState>
  );
}
