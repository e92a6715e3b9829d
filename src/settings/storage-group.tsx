import type { ReactNode } from 'react';

import { showDialog } from '../components/ui/dialog-store';
import { ListGroup } from '../components/ui/list-group';
import { ListRow } from '../components/ui/list-row';
import { runWithErrorToast, showToast } from '../components/ui/toast-store';
import { useQuery } from '../components/use-query';
import { formatSize } from '../i18n/format';
import { useTranslation } from '../i18n/use-translation';
import { useAppServices } from '../services/app-services';
import type { Repository } from '../storage/repository';
import { deleteTakes } from '../takes/delete-takes';

function loadUsage(repository: Repository): ReturnType<Repository['getStorageUsage']> {
  return repository.getStorageUsage();
}

export function StorageGroup(): ReactNode {
  const { t, language } = useTranslation();
  const services = useAppServices();
  const { data: usage, hasFailed, reload } = useQuery(loadUsage);

  async function deleteAllTakes(): Promise<void> {
    await deleteTakes(services, await services.repository.listTakeFiles());
    showToast('settings.deletedAll', 'success');
  }

  function confirmDeletion(): void {
    showDialog({
      title: t('settings.deleteAllTitle'),
      message: t('settings.deleteAllMessage'),
      action: {
        label: t('common.delete'),
        isDestructive: true,
        onPress: () => void runWithErrorToast(deleteAllTakes),
      },
    });
  }

  return (
    <ListGroup title={t('settings.storage')}>
      {usage === undefined ? (
        <ListRow
          icon="hardDrives"
          title={t(hasFailed ? 'common.retry' : 'common.loading')}
          onPress={reload}
        />
      ) : (
        <ListRow
          icon="hardDrives"
          title={t(usage.takeCount === 0 ? 'settings.nothingStored' : 'settings.takeCount', {
            count: usage.takeCount,
          })}
          value={formatSize(language, usage.sizeBytes)}
        />
      )}
      <ListRow
        icon="trash"
        tone="danger"
        title={t('settings.deleteAll')}
        isDisabled={!usage?.takeCount}
        onPress={confirmDeletion}
      />
    </ListGroup>
  );
}
