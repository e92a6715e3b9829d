import { useCallback, type ReactNode } from 'react';

import { NotFoundScreen } from '../../components/not-found-screen';
import { QueryPlaceholder } from '../../components/query-placeholder';
import { NEW_SCRIPT_ID } from '../../components/routes';
import { ScrollScreen } from '../../components/ui/scroll-screen';
import { useQuery } from '../../components/use-query';
import { useTranslation } from '../../i18n/use-translation';
import { useAppServices } from '../../services/app-services';
import type { Repository } from '../../storage/repository';
import { ThemeScope, useTheme } from '../../theme/theme-scope';
import { createScript } from '../create-script';
import { ScriptForm } from './script-form';

/** The controls around the script cannot scroll, so only the script's own text grows further. */
const MAX_FONT_SCALE = 1.3;

export function EditorScreen({ scriptId }: { scriptId: string }): ReactNode {
  const { t } = useTranslation();
  const { scheme } = useTheme();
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
  return (
    <ThemeScope scheme={scheme} maxFontScale={MAX_FONT_SCALE}>
      <ScriptForm script={query.data} isStored={!isNew} />
    </ThemeScope>
  );
}
