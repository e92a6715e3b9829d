import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useStore } from 'zustand';

import { getScriptRoute } from '../../components/routes';
import { showDialog } from '../../components/ui/dialog-store';
import { HeaderActions } from '../../components/ui/header-actions';
import { Icon } from '../../components/ui/icon';
import { IconButton } from '../../components/ui/icon-button';
import { Text } from '../../components/ui/text';
import { runWithErrorToast, showToast } from '../../components/ui/toast-store';
import { useTranslation } from '../../i18n/use-translation';
import { useAppServices } from '../../services/app-services';
import { confirmScriptDeletion } from '../confirm-script-deletion';
import { createScript } from '../create-script';
import { MAX_TITLE_LENGTH, truncateText } from '../text-limits';
import type { ScriptDraft } from './script-draft';

const STATUS_APPEARANCE = {
  pending: { key: 'editor.saving', icon: null, color: 'on-surface-variant' },
  saved: { key: 'editor.saved', icon: 'check', color: 'on-surface-variant' },
  failed: { key: 'editor.notSaved', icon: 'warning', color: 'danger' },
} as const;

type EditorHeaderActionsProps = { draft: ScriptDraft; onSplit: () => void };

/** Memoized, since each render updates the native header and the form renders on every keystroke. */
export const EditorHeaderActions = memo(function EditorHeaderActions({
  draft,
  onSplit,
}: EditorHeaderActionsProps): ReactNode {
  const { t } = useTranslation();
  const services = useAppServices();
  const status = useStore(draft.store, (state) => state.status);
  const appearance = status === 'unstored' ? null : STATUS_APPEARANCE[status];

  async function duplicateScript(): Promise<void> {
    if (!(await draft.flush())) return;
    const { body, wpm } = draft.store.getState();
    const suffix = t('editor.copySuffix');
    const title = truncateText(draft.getTitle(), MAX_TITLE_LENGTH - suffix.length) + suffix;
    const copy = createScript(services, { title, body, wpm });
    await services.repository.upsertScript(copy);
    router.replace(getScriptRoute(copy.id));
    showToast('editor.duplicated', 'success');
  }

  function confirmDeletion(): void {
    confirmScriptDeletion(t, draft.getTitle(), async () => {
      await draft.deleteScript();
      router.dismissTo('/');
    });
  }

  function showMenu(): void {
    Keyboard.dismiss();
    const handleDuplicate = (): void => void runWithErrorToast(duplicateScript);
    showDialog({
      title: draft.getTitle(),
      items: [
        { icon: 'scissors', label: t('editor.split'), onPress: onSplit },
        { icon: 'copy', label: t('editor.duplicate'), onPress: handleDuplicate },
        { icon: 'trash', label: t('common.delete'), isDestructive: true, onPress: confirmDeletion },
      ],
    });
  }

  return (
    <HeaderActions>
      {appearance && (
        <View className="flex-row items-center gap-1 px-1">
          {appearance.icon && <Icon name={appearance.icon} size={14} color={appearance.color} />}
          <Text variant="caption" color={appearance.color} maxFontSizeMultiplier={1.3}>
            {t(appearance.key)}
          </Text>
        </View>
      )}
      <IconButton
        icon="dotsThree"
        label={t('editor.more')}
        isDisabled={status === 'unstored'}
        onPress={showMenu}
      />
    </HeaderActions>
  );
});
