import { LANGUAGES } from './languages';
import nativeEn from './native/en.json';
import nativeJa from './native/ja.json';
import nativeKo from './native/ko.json';
import nativeZhHans from './native/zh-Hans.json';
import nativeZhHant from './native/zh-Hant.json';
import { TABLES } from './translate';

const CJK_LANGUAGES = LANGUAGES.filter((language) => language !== 'en');
const NATIVE_TABLES = {
  ko: nativeKo,
  ja: nativeJa,
  'zh-Hans': nativeZhHans,
  'zh-Hant': nativeZhHant,
};
const PLACEHOLDER = /%\{\w+\}/g;
/** The name, units and loanwords that CJK apps write in Latin letters. */
const ALLOWED_LATIN_WORDS = ['Takelumi', 'MB', 'dB', 'OK', 'App'];

/** Returns the `[dotted key, message]` entries of a nested table. */
function listEntries(table: object, prefix = ''): string[][] {
  return Object.entries(table).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function listKeys(table: object) {
  return listEntries(table)
    .map(([key]) => key)
    .sort();
}

function getPlaceholdersByKey(table: object) {
  return Object.fromEntries(
    listEntries(table)
      .filter(([key]) => !key.endsWith('.one'))
      .map(([key, message]) => [key, (message.match(PLACEHOLDER) ?? []).sort()]),
  );
}

function listEnglishEntries(table: object) {
  return listEntries(table).filter(([, message]) => {
    const latinWords = message.replace(PLACEHOLDER, '').match(/[A-Za-z]+/g) ?? [];
    return latinWords.some((word) => !ALLOWED_LATIN_WORDS.includes(word));
  });
}

test.each(LANGUAGES)('has no empty message in %s', (language) => {
  expect(listEntries(TABLES[language]).filter(([, message]) => message.trim() === '')).toEqual([]);
});

test.each(Object.entries(TABLES.en.coaching))(
  'keeps the English coaching message %s to five words',
  (_code, message) => {
    expect(message.split(' ').length).toBeLessThanOrEqual(5);
  },
);

describe.each(CJK_LANGUAGES)('%s', (language) => {
  const table = TABLES[language];

  test('has exactly the English keys, without singular forms', () => {
    expect(listKeys(table)).toEqual(listKeys(TABLES.en).filter((key) => !key.endsWith('.one')));
  });

  test('has exactly the English placeholders in each message', () => {
    expect(getPlaceholdersByKey(table)).toEqual(getPlaceholdersByKey(TABLES.en));
  });

  test('leaves no message in English', () => {
    expect(listEnglishEntries(table)).toEqual([]);
  });

  test('has exactly the English keys in its native table', () => {
    expect(listKeys(NATIVE_TABLES[language])).toEqual(listKeys(nativeEn));
  });

  test('leaves no permission text in English', () => {
    expect(listEnglishEntries(NATIVE_TABLES[language])).toEqual([]);
  });

  test.each([
    ['camera.chips.', 4],
    ['categories.', 4],
    ['coaching.', 12],
    ['prompter.paused', 11],
    ['prompter.waiting', 11],
    ['review.retake', 4],
    ['roles.', 3],
  ])('keeps %s within %i characters for a 320-point screen', (keyPrefix, maxLength) => {
    const lengths = listEntries(table)
      .filter(([key]) => key.startsWith(keyPrefix))
      .map(([, message]) => message.length);
    expect(lengths).not.toHaveLength(0);
    expect(Math.max(...lengths)).toBeLessThanOrEqual(maxLength);
  });
});
