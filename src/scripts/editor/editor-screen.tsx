import { useCallback, type ReactNode } from 'react';

import { NotFoundScreen } from '../../components/not-found-screen';
import { QueryPlaceholder } from '../../components/query-placeholder';
import { NEW_SCRIPT_ID } from '../../components/routes';
import { ScrollScreen } from '../../components/ui/scroll-screen';
import { useQuery } from '../../components/use-query';
import { useTranslation } from '../../i18n/use-translation';
import { useAppServices } from '../../services/app-services';
import type { Repository } from '../../storage/repository';
import { createScript } from '../create-script';
import { ScriptForm } from './script-form';

export function EditorScreen({ scriptId }: { scriptId: string }): ReactNode {
  const { t } = useTranslation();
  const services = useAppServices();
  const isNew = scriptId === NEW_SCRIPT_ID;
  const query = useQuery(
    useCallback(
      async (repository: Repository) =>
        isNew ? createScript(services) : repository.getScript(scriptId),
      [isNew, services, scriptId],
    ),
    { isLive: false },
  );

  if (query.data === undefined) {
    return <ScrollScreen>{query.hasFailed && <QueryPlaceholder query={query} />}</ScrollScreen>;
  }
  if (query.data === null) {
    return (
      <NotFoundScreen
        icon="fileText"
        title={t('editor.notFoundTitle')}
        message={t('editor.notFoundMessage')}
      />
    );
  }
  return <ScriptForm script={query.data} isStored={!isNew} />;
}
