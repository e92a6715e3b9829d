export const LANGUAGES = ['en', 'ko', 'ja', 'zh-Hans', 'zh-Hant'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each language is named in itself, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  ko: '한국어',
  ja: '日本語',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
};

/** The fields of expo-localization's Locale that select a language. */
export type DeviceLocale = {
  languageCode: string | null;
  languageScriptCode: string | null;
  languageRegionCode: string | null;
};

const TRADITIONAL_CHINESE_REGIONS = ['TW', 'HK', 'MO'];

function matchLanguage(locale: DeviceLocale): Language | undefined {
  if (locale.languageCode !== 'zh') return LANGUAGES.find((code) => code === locale.languageCode);
  // Android can omit the script, which leaves only the language's region.
  const isTraditional = locale.languageScriptCode
    ? locale.languageScriptCode === 'Hant'
    : TRADITIONAL_CHINESE_REGIONS.includes(locale.languageRegionCode ?? '');
  return isTraditional ? 'zh-Hant' : 'zh-Hans';
}

/** Returns the first supported language of `locales`, or English. */
export function selectLanguage(locales: readonly DeviceLocale[]): Language {
  return locales.map(matchLanguage).find((language) => language !== undefined) ?? 'en';
}
