import { useCallback, useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { FilterChip } from '../../components/ui/filter-chip';
import { usePageLimit } from '../../components/use-page-limit';
import { useQuery } from '../../components/use-query';
import { useTranslation } from '../../i18n/use-translation';
import type { TakeFilter } from '../../storage/models';
import type { Repository } from '../../storage/repository';
import { ALL_TAKES, serializeFilter } from './take-filter';

type FilterBarProps = { filter: TakeFilter; onChange: (filter: TakeFilter) => void };

export function FilterBar({ filter, onChange }: FilterBarProps): ReactNode {
  const { t } = useTranslation();
  const [limit, loadMore] = usePageLimit();
  // The remembered script comes first, so that its chip is in view when the screen opens.
  const [pinnedId] = useState(filter.kind === 'script' ? filter.scriptId : null);
  const { data: scripts = [] } = useQuery(
    useCallback(
      async (repository: Repository) => {
        const pinned = pinnedId === null ? null : await repository.getScript(pinnedId);
        const others = (await repository.listScripts(limit)).filter(({ id }) => id !== pinnedId);
        return pinned === null ? others : [pinned, ...others];
      },
      [limit, pinnedId],
    ),
  );

  const options: { label: string; filter: TakeFilter }[] = [
    { label: t('takes.all'), filter: ALL_TAKES },
    { label: t('common.noScript'), filter: { kind: 'noScript' } },
    ...scripts.map(({ id, title }) => ({
      label: title,
      filter: { kind: 'script' as const, scriptId: id },
    })),
  ];

  return (
    <View role="radiogroup">
      <FlatList
        horizontal
        data={options}
        keyExtractor={(option) => serializeFilter(option.filter)}
        renderItem={({ item }) => (
          <FilterChip
            label={item.label}
            isSelected={serializeFilter(item.filter) === serializeFilter(filter)}
            onPress={() => onChange(item.filter)}
          />
        )}
        onEndReached={() => loadMore(scripts.length)}
        initialNumToRender={6}
        windowSize={5}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ paddingHorizontal: 16, gap: 8 }}
      />
    </View>
  );
}
