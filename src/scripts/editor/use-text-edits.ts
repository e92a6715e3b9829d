import { useMemo, useState } from 'react';

import type { NoticeProps } from '../../components/ui/notice';
import { formatNumber } from '../../i18n/format';
import type { Language } from '../../i18n/languages';
import type { Translate } from '../../i18n/translate';
import { useTranslation } from '../../i18n/use-translation';
import { splitLines } from '../../prompter/lines';
import { splitIntoSentences } from '../../prompter/sentences';
import { limitEdit, limitTitleEdit, MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from '../text-limits';
import type { ScriptDraft } from './script-draft';

type TextEdits = {
  changeTitle: (title: string) => void;
  changeBody: (body: string) => void;
  splitSentences: () => void;
};

function createTextEdits(
  draft: ScriptDraft,
  { t, language }: { t: Translate; language: Language },
  setNotice: (notice: NoticeProps | null) => void,
): TextEdits {
  function createLimitNotice(
    key: 'titleLimit' | 'bodyLimit' | 'splitTooLong',
    limit: number,
  ): NoticeProps {
    const message = t(`editor.${key}`, { limit: formatNumber(language, limit) });
    return { tone: 'warning', icon: 'warning', message };
  }

  function changeTitle(edited: string): void {
    const { text, isTruncated } = limitTitleEdit(draft.store.getState().title, edited);
    draft.edit({ title: text });
    setNotice(isTruncated ? createLimitNotice('titleLimit', MAX_TITLE_LENGTH) : null);
  }

  function changeBody(edited: string): void {
    const { text, isTruncated } = limitEdit(draft.store.getState().body, edited, MAX_BODY_LENGTH);
    draft.edit({ body: text });
    setNotice(isTruncated ? createLimitNotice('bodyLimit', MAX_BODY_LENGTH) : null);
  }

  function splitSentences(): void {
    const { body } = draft.store.getState();
    const split = splitIntoSentences(body);
    if (splitLines(split).length === splitLines(body).length) {
      setNotice({ message: t('editor.splitUnchanged') });
    } else if (split.length > MAX_BODY_LENGTH) {
      setNotice(createLimitNotice('splitTooLong', MAX_BODY_LENGTH));
    } else {
      draft.edit({ body: split });
      const action = { label: t('common.undo'), onPress: () => changeBody(body) };
      setNotice({ tone: 'accent', icon: 'scissors', message: t('editor.splitDone'), action });
    }
  }

  return { changeTitle, changeBody, splitSentences };
}

/** `notice` is what the last edit has to tell the user. The functions keep their identity. */
export function useTextEdits(draft: ScriptDraft): TextEdits & { notice: NoticeProps | null } {
  const translation = useTranslation();
  const [notice, setNotice] = useState<NoticeProps | null>(null);
  const edits = useMemo(() => createTextEdits(draft, translation, setNotice), [draft, translation]);
  return { ...edits, notice };
}
