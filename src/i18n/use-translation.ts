import { createContext, useContext, useMemo } from 'react';

import type { Language } from './languages';
import { translate, type Translate } from './translate';

export const LanguageContext = createContext<Language>('en');

export function useTranslation(): { t: Translate; language: Language } {
  const language = useContext(LanguageContext);
  return useMemo(
    () => ({ language, t: (key, values) => translate(language, key, values) }),
    [language],
  );
}
