import { router } from 'expo-router';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { QueryPlaceholder } from '../../components/query-placeholder';
import { getCameraRoute } from '../../components/routes';
import { Button } from '../../components/ui/button';
import { EmptyState } from '../../components/ui/empty-state';
import { SectionLabel } from '../../components/ui/list-group';
import { useScreenContentStyle } from '../../components/ui/scroll-screen';
import { usePageLimit } from '../../components/use-page-limit';
import { useQuery } from '../../components/use-query';
import { formatDay } from '../../i18n/format';
import { useTranslation } from '../../i18n/use-translation';
import { countDaysBetween } from '../../lib/calendar';
import type { TakeFilter, TakeSummary } from '../../storage/models';
import type { Repository } from '../../storage/repository';
import { FilterBar } from './filter-bar';
import { ALL_TAKES, useTakeFilter } from './take-filter';
import { TakeRow } from './take-row';

type TakeListProps = { filter: TakeFilter; onFilterChange: (filter: TakeFilter) => void };

function NoTakes({ filter, onFilterChange }: TakeListProps): ReactNode {
  const { t } = useTranslation();
  const isFiltered = filter.kind !== 'all';
  const scriptId = filter.kind === 'script' ? filter.scriptId : null;
  return (
    <EmptyState
      icon="filmStrip"
      title={t(isFiltered ? 'takes.noMatchTitle' : 'takes.emptyTitle')}
      message={t(isFiltered ? 'takes.noMatchMessage' : 'takes.emptyMessage')}
    >
      <Button
        label={t('common.record')}
        icon="videoCamera"
        onPress={() => router.navigate(getCameraRoute(scriptId))}
      />
      {isFiltered && (
        <Button
          label={t('takes.showAll')}
          variant="link"
          onPress={() => onFilterChange(ALL_TAKES)}
        />
      )}
    </EmptyState>
  );
}

function TakeList({ filter, onFilterChange }: TakeListProps): ReactNode {
  const { language } = useTranslation();
  const contentStyle = useScreenContentStyle();
  const [limit, loadMore] = usePageLimit();
  const query = useQuery(
    useCallback(
      async (repository: Repository) => {
        const takes = await repository.listTakes(filter, limit);
        const hasAnyTake =
          takes.length > 0 || (await repository.listTakes(ALL_TAKES, 1)).length > 0;
        return { takes, hasAnyTake, now: Date.now() };
      },
      [filter, limit],
    ),
  );
  const { takes = [], hasAnyTake = false, now = 0 } = query.data ?? {};

  function renderTake({ item, index }: { item: TakeSummary; index: number }): ReactElement {
    const previous = takes[index - 1];
    const startsDay = !previous || countDaysBetween(item.createdAt, previous.createdAt) !== 0;
    return (
      <View>
        {startsDay && (
          <View className="py-2">
            <SectionLabel>{formatDay(language, item.createdAt, now)}</SectionLabel>
          </View>
        )}
        <TakeRow take={item} />
      </View>
    );
  }

  return (
    <View className="flex-1">
      {hasAnyTake && <FilterBar filter={filter} onChange={onFilterChange} />}
      <FlatList
        data={takes}
        keyExtractor={({ id }) => id}
        renderItem={renderTake}
        ListEmptyComponent={
          query.data === undefined ? (
            <QueryPlaceholder query={query} hasThumbnail />
          ) : (
            <NoTakes filter={hasAnyTake ? filter : ALL_TAKES} onFilterChange={onFilterChange} />
          )
        }
        onEndReached={() => loadMore(takes.length)}
        onEndReachedThreshold={1}
        initialNumToRender={8}
        windowSize={7}
        contentContainerStyle={contentStyle}
      />
    </View>
  );
}

export function TakesScreen(): ReactNode {
  const [filter, changeFilter] = useTakeFilter();
  return filter && <TakeList filter={filter} onFilterChange={changeFilter} />;
}
