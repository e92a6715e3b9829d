import { showDialog } from '../components/ui/dialog-store';
import { runWithErrorToast } from '../components/ui/toast-store';
import type { Translate } from '../i18n/translate';

export function confirmScriptDeletion(
  t: Translate,
  title: string,
  deleteScript: () => Promise<void>,
): void {
  showDialog({
    title: t('scripts.deleteTitle', { title }),
    message: t('scripts.deleteMessage'),
    action: {
      label: t('common.delete'),
      isDestructive: true,
      onPress: () => void runWithErrorToast(deleteScript),
    },
  });
}
