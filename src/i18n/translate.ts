import { I18n } from 'i18n-js';

import { LANGUAGES, type Language } from './languages';
import en from './locales/en.json';
import ja from './locales/ja.json';
import ko from './locales/ko.json';
import zhHans from './locales/zh-Hans.json';
import zhHant from './locales/zh-Hant.json';

type Plural = { other: string };

/** The shape of every table. Only English has a singular form. */
type Table<Source> = Source extends string
  ? string
  : Source extends Plural
    ? Plural
    : { [Key in keyof Source]: Table<Source[Key]> };

type KeyPath<Source> = {
  [Key in keyof Source & string]: Source[Key] extends string | Plural
    ? Key
    : `${Key}.${KeyPath<Source[Key]>}`;
}[keyof Source & string];

export type TranslationKey = KeyPath<typeof en>;
export type TranslationValues = Record<string, string | number>;
export type Translate = (key: TranslationKey, values?: TranslationValues) => string;

export const TABLES: Record<Language, Table<typeof en>> = {
  en,
  ko,
  ja,
  'zh-Hans': zhHans,
  'zh-Hant': zhHant,
};

const i18n = new I18n(TABLES);

// A language with no rule of its own would get the English one, which asks for a singular form.
for (const language of LANGUAGES) {
  i18n.pluralization.register(language, (_i18n, count) => [
    language === 'en' && count === 1 ? 'one' : 'other',
  ]);
}

/** All five languages group digits in threes with commas. */
function formatValue(value: unknown): string {
  return typeof value === 'number' && value >= 1000 ? value.toLocaleString('en') : String(value);
}

// One pass, so that a placeholder or a `$` pattern inside a user's text stays text.
i18n.interpolate = (_i18n, message, values) =>
  message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) => formatValue(values[name]));

export function translate(
  language: Language,
  key: TranslationKey,
  values?: TranslationValues,
): string {
  return i18n.t(key, { ...values, locale: language });
}
