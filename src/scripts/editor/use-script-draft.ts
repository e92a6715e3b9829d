import { useFocusEffect, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { showDialog } from '../../components/ui/dialog-store';
import { runWithErrorToast } from '../../components/ui/toast-store';
import { useTranslation } from '../../i18n/use-translation';
import { useAppServices } from '../../services/app-services';
import type { Script } from '../../storage/models';
import { createScriptDraft, type ScriptDraft } from './script-draft';

/** Returns a draft of `script` that is stored when the user leaves the screen or the app. */
export function useScriptDraft(script: Script, isStored: boolean): ScriptDraft {
  const { t } = useTranslation();
  const { repository, addAppStateListener } = useAppServices();
  const navigation = useNavigation();
  const [draft] = useState(() =>
    createScriptDraft({ repository, script, isStored, fallbackTitle: t('scripts.untitled') }),
  );
  const isDirty = useStore(
    draft.store,
    ({ status }) => status === 'pending' || status === 'failed',
  );

  useEffect(() => {
    const removeListener = addAppStateListener(() => void draft.flush());
    return () => {
      removeListener();
      void draft.flush();
    };
  }, [addAppStateListener, draft]);

  useFocusEffect(
    useCallback(() => {
      void runWithErrorToast(draft.reloadPace, 'errors.read');
    }, [draft]),
  );

  usePreventRemove(isDirty, async ({ data }) => {
    if (await draft.flush()) return navigation.dispatch(data.action);
    showDialog({
      title: t('editor.discardTitle'),
      message: t('editor.discardMessage'),
      action: {
        label: t('editor.discard'),
        isDestructive: true,
        onPress: () => {
          draft.discardEdits();
          navigation.dispatch(data.action);
        },
      },
    });
  });

  return draft;
}
