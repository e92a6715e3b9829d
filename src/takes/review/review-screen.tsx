import { router, Stack } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';

import { NotFoundScreen } from '../../components/not-found-screen';
import { QueryPlaceholder } from '../../components/query-placeholder';
import { showDialog } from '../../components/ui/dialog-store';
import { HeaderActions } from '../../components/ui/header-actions';
import { IconButton } from '../../components/ui/icon-button';
import { ScrollScreen } from '../../components/ui/scroll-screen';
import { runWithErrorToast } from '../../components/ui/toast-store';
import { useQuery } from '../../components/use-query';
import { useTranslation } from '../../i18n/use-translation';
import { useAppServices } from '../../services/app-services';
import type { Take } from '../../storage/models';
import type { Repository } from '../../storage/repository';
import { deleteTakes } from '../delete-takes';
import { TakeReview } from './take-review';

export function ReviewScreen({ takeId }: { takeId: string }): ReactNode {
  const { t } = useTranslation();
  const services = useAppServices();
  // A take that the user has just deleted is not reported as "not found".
  const [isDeleting, setIsDeleting] = useState(false);
  const query = useQuery(
    useCallback(
      async (repository: Repository) => {
        const take = await repository.getTake(takeId);
        return take && { take, highlights: await repository.listHighlights(takeId) };
      },
      [takeId],
    ),
  );

  async function deleteTake(take: Take): Promise<void> {
    setIsDeleting(true);
    if (await runWithErrorToast(() => deleteTakes(services, [take]))) router.back();
    else setIsDeleting(false);
  }

  function confirmDeletion(take: Take): void {
    showDialog({
      title: t('review.deleteTitle'),
      message: t('review.deleteMessage'),
      action: {
        label: t('common.delete'),
        isDestructive: true,
        onPress: () => void deleteTake(take),
      },
    });
  }

  if (query.data === undefined) {
    return <ScrollScreen>{query.hasFailed && <QueryPlaceholder query={query} />}</ScrollScreen>;
  }
  if (query.data === null) {
    return (
      !isDeleting && (
        <NotFoundScreen
          icon="filmStrip"
          title={t('review.notFoundTitle')}
          message={t('review.notFoundMessage')}
        />
      )
    );
  }

  const { take, highlights } = query.data;
  return (
    <>
      <Stack.Screen options={{ title: take.scriptTitle ?? t('common.noScript') }} />
      <HeaderActions>
        <IconButton
          icon="trash"
          label={t('review.deleteLabel')}
          onPress={() => confirmDeletion(take)}
        />
      </HeaderActions>
      <TakeReview take={take} highlights={highlights} />
    </>
  );
}
