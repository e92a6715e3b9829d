import { selectLanguage } from './languages';

function createLocale(
  languageCode: string | null,
  languageScriptCode: string | null = null,
  languageRegionCode: string | null = null,
) {
  return { languageCode, languageScriptCode, languageRegionCode };
}

test.each(['en', 'ko', 'ja'])('selects %s in any region', (languageCode) => {
  expect(selectLanguage([createLocale(languageCode, null, 'TW')])).toBe(languageCode);
});

test.each(['TW', 'HK', 'MO'])(
  'selects Traditional Chinese for zh-%s without a script',
  (region) => {
    expect(selectLanguage([createLocale('zh', null, region)])).toBe('zh-Hant');
  },
);

test.each(['CN', 'SG', null])(
  'selects Simplified Chinese for region %s without a script',
  (region) => {
    expect(selectLanguage([createLocale('zh', null, region)])).toBe('zh-Hans');
  },
);

test.each([
  ['Hans', 'HK'],
  ['Hant', 'CN'],
])('prefers the script to the region in zh-%s-%s', (script, region) => {
  expect(selectLanguage([createLocale('zh', script, region)])).toBe(`zh-${script}`);
});

test('selects the first supported locale after an unsupported one', () => {
  expect(selectLanguage([createLocale('fr'), createLocale('ja'), createLocale('ko')])).toBe('ja');
});

test('falls back to English when no locale is supported', () => {
  expect(selectLanguage([createLocale('fr'), createLocale(null)])).toBe('en');
});

test('falls back to English when there are no locales', () => {
  expect(selectLanguage([])).toBe('en');
});
