import { router } from 'expo-router';
import { useHeaderHeight } from 'expo-router/react-navigation';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { PaceCard } from '../../components/pace-card';
import { getCameraRoute } from '../../components/routes';
import { Button } from '../../components/ui/button';
import { IconButton } from '../../components/ui/icon-button';
import { Notice, type NoticeProps } from '../../components/ui/notice';
import { Text } from '../../components/ui/text';
import { TextField } from '../../components/ui/text-field';
import { useLayoutSize } from '../../components/ui/use-layout-size';
import { formatNumber } from '../../i18n/format';
import { useTranslation } from '../../i18n/use-translation';
import { estimateDurationMs } from '../../prompter/pace';
import { parseScript } from '../../prompter/parse-script';
import { MAX_TAKE_MS } from '../../recording/limits';
import type { Script } from '../../storage/models';
import { DEFAULT_MAX_FONT_SCALE } from '../../theme/theme-scope';
import { MAX_BODY_LENGTH } from '../text-limits';
import { EditorHeaderActions } from './editor-header-actions';
import { ScriptStatistics } from './script-statistics';
import { TitleField } from './title-field';
import { useScriptDraft } from './use-script-draft';
import { useTextEdits } from './use-text-edits';
import { useTypingState } from './use-typing-state';

const COUNTER_THRESHOLD = 0.9 * MAX_BODY_LENGTH;
/** While typing in less than these heights, the pace card and then the statistics are hidden. */
const MIN_HEIGHTS = { paceCard: 560, statistics: 300 };

export function ScriptForm({ script, isStored }: { script: Script; isStored: boolean }): ReactNode {
  const { t, language } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const headerHeight = useHeaderHeight();
  const [{ height }, handleLayout] = useLayoutSize();
  const { isTyping, focusHandlers } = useTypingState();

  const draft = useScriptDraft(script, isStored);
  const { title, body, wpm, status } = useStore(draft.store);
  const edits = useTextEdits(draft);
  const deferredBody = useDeferredValue(body);
  const parsed = useMemo(() => parseScript(deferredBody), [deferredBody]);
  const durationMs = estimateDurationMs(parsed.wordCount, wpm);

  async function openCamera(): Promise<void> {
    Keyboard.dismiss();
    if (!(await draft.flush())) return;
    const hasRow = draft.store.getState().status !== 'unstored';
    router.navigate(getCameraRoute(hasRow ? draft.id : null));
  }

  function getNotice(): NoticeProps | null {
    if (status === 'failed') {
      const action = { label: t('common.retry'), onPress: () => void draft.flush() };
      return { tone: 'danger', icon: 'warning', message: t('editor.saveFailed'), action };
    }
    if (edits.notice !== null || durationMs <= MAX_TAKE_MS) return edits.notice;
    return { tone: 'warning', icon: 'timer', message: t('editor.tooLong') };
  }

  const notice = getNotice();
  const isShort = height < MIN_HEIGHTS.paceCard;
  const isCompact = isTyping && isShort;
  const maxTitleRowCount = isShort ? 2 : 3;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight - bottom}
      style={{ flex: 1 }}
    >
      <EditorHeaderActions draft={draft} onSplit={edits.splitSentences} />
      <View
        className="flex-1 gap-2.5 px-4"
        style={{ paddingBottom: bottom + 12 }}
        onLayout={handleLayout}
      >
        <TitleField
          title={title}
          maxRowCount={isCompact ? 1 : maxTitleRowCount}
          onChangeText={edits.changeTitle}
          {...focusHandlers}
        />
        {(!isTyping || height >= MIN_HEIGHTS.statistics) && (
          <ScriptStatistics parsed={parsed} durationMs={durationMs} />
        )}
        {notice && <Notice {...notice} />}

        {/* The field scrolls inside a frame that ends above the keyboard, so the caret stays visible. */}
        <View className="flex-1 overflow-hidden rounded-card bg-surface-1">
          <TextField
            label={t('editor.bodyLabel')}
            placeholder={t('editor.bodyPlaceholder')}
            variant="reading"
            maxFontSizeMultiplier={DEFAULT_MAX_FONT_SCALE}
            value={body}
            onChangeText={edits.changeBody}
            className="flex-1 px-4 py-3"
            {...focusHandlers}
          />
          {body.length >= COUNTER_THRESHOLD && (
            <Text variant="tag" color="on-surface-variant" className="px-4 py-1.5 text-right">
              {`${formatNumber(language, body.length)} / ${formatNumber(language, MAX_BODY_LENGTH)}`}
            </Text>
          )}
        </View>

        {!isCompact && (
          <PaceCard
            wpm={wpm}
            charactersPerWord={parsed.cjk?.charactersPerWord}
            onChange={(nextWpm) => draft.edit({ wpm: nextWpm })}
          />
        )}
        <View className="flex-row items-center gap-2">
          <Button
            label={t('common.record')}
            icon="videoCamera"
            className="flex-1"
            onPress={() => void openCamera()}
          />
          {isTyping && (
            <IconButton
              icon="caretDown"
              variant="large"
              label={t('editor.hideKeyboard')}
              onPress={Keyboard.dismiss}
            />
          )}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}
