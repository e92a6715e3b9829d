import * as fc from 'fast-check';

import { translate } from './translate';

describe('plurals', () => {
  test.each([
    [0, '0 scripts'],
    [1, '1 script'],
    [2, '2 scripts'],
    [21, '21 scripts'],
  ])('selects the English form for a count of %i', (count, expected) => {
    expect(translate('en', 'scripts.count', { count })).toBe(expected);
  });

  test.each([
    ['ko', '줄'],
    ['ja', '行'],
    ['zh-Hans', ' 行'],
    ['zh-Hant', ' 行'],
  ] as const)('uses one form for every count in %s', (language, unit) => {
    const counts = [0, 1, 2, 21];
    expect(counts.map((count) => translate(language, 'scripts.lineCount', { count }))).toEqual(
      counts.map((count) => `${count}${unit}`),
    );
  });

  test('ignores a count when the message has no plural forms', () => {
    expect(translate('en', 'evidence.tooFar', { count: 1, amount: '1 second' })).toBe(
      'Too far away for 1 second',
    );
  });
});

describe('interpolation', () => {
  test('fills each placeholder by name when a language reorders them', () => {
    const values = { high: 92, highTime: '0:10', low: 41, lowTime: '0:35' };
    expect(translate('ja', 'review.chartSummary', values)).toBe(
      'スコアの推移。最高は0:10の92点、最低は0:35の41点。',
    );
  });

  test.each(['%{count}', '%{title}', '$&', '$1', '$$', '{{x}}'])('keeps %s as text', (title) => {
    expect(translate('en', 'scripts.deleteTitle', { title, count: 3 })).toBe(`Delete “${title}”?`);
  });

  test('does not fill a placeholder that arrives inside another value', () => {
    const values = { time: '%{message}', role: 'Sound', message: 'Speak up' };
    expect(translate('en', 'review.note', values)).toBe('%{message}, Sound: Speak up');
  });

  test('inserts any text unchanged', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (text) => {
        expect(translate('ja', 'common.quotation', { text })).toBe(`「${text}」`);
      }),
    );
  });
});
