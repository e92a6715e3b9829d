import * as fc from 'fast-check';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { arbitraryLine } from '../../test/builders/arbitrary-text';
import { findPageIndex, LINE_HEIGHT_RATIO, paginateLine, type Page } from './pages';
import { parseScript } from './parse-script';
import { breakWideWords, countFittingTokens, measureWords } from './text-layout';

/** The three text sizes on a large phone and on a small one. */
const LAYOUTS = [
  ...[21, 27, 33].map((fontSize) => ({ area: { width: 337, height: 131 }, fontSize })),
  ...[17, 21, 27].map((fontSize) => ({ area: { width: 264, height: 79 }, fontSize })),
];
/** Three rows of 12.5 ems. */
const MEDIUM_LAYOUT = { area: { width: 337, height: 131 }, fontSize: 27 };
const arbitraryLayout = fc.constantFrom(...LAYOUTS);

function paginateBody(body: string, layout = MEDIUM_LAYOUT): Page[] {
  const { lines, isJapanese } = parseScript(body);
  return lines.flatMap((line) => paginateLine(line, { ...layout, isJapanese }));
}

function getText({ segments }: Page): string {
  return segments.map(({ text }) => text).join('');
}

describe('any line', () => {
  test('keeps every grapheme, whole and in order', () => {
    fc.assert(
      fc.property(arbitraryLine, arbitraryLayout, (body, layout) => {
        const graphemes = paginateBody(body, layout).flatMap((page) => [
          ...splitGraphemes(getText(page)),
        ]);

        expect(graphemes).toEqual([...splitGraphemes(parseScript(body).lines[0]?.text ?? '')]);
      }),
    );
  });

  test('has no page that exceeds the area', () => {
    fc.assert(
      fc.property(arbitraryLine, arbitraryLayout, (body, layout) => {
        for (const page of paginateBody(body, layout)) {
          const rowWidth = layout.area.width / page.fontSize;
          const rowCount = Math.floor(layout.area.height / (page.fontSize * LINE_HEIGHT_RATIO));
          const tokens = breakWideWords(measureWords(getText(page)), rowWidth);

          expect(countFittingTokens(tokens, 0, rowWidth, rowCount)).toBe(tokens.length);
        }
      }),
    );
  });

  test('shows each page for part of its time', () => {
    fc.assert(
      fc.property(arbitraryLine, arbitraryLayout, (body, layout) => {
        const pages = paginateBody(body, layout);

        expect(pages.map(({ startProgress }) => findPageIndex(pages, startProgress))).toEqual(
          pages.map((_, index) => index),
        );
      }),
    );
  });
});

describe('a short line', () => {
  test('keeps the preferred size when it fits', () => {
    expect(paginateBody('Hello there')).toEqual([
      { segments: [{ text: 'Hello there', isDirection: false }], fontSize: 27, startProgress: 0 },
    ]);
  });

  test('of 14 words is never paged', () => {
    const words = fc.array(fc.stringMatching(/^[A-Za-z][a-z]{0,9}$/), {
      minLength: 14,
      maxLength: 14,
    });

    fc.assert(
      fc.property(words, arbitraryLayout, (line, layout) => {
        expect(paginateBody(line.join(' '), layout)).toHaveLength(1);
      }),
    );
  });

  test.each([
    ['Chinese', '字'.repeat(22)],
    ['Japanese', 'あ'.repeat(35)],
    ['Korean', '가나다라 '.repeat(7)],
  ])('of 14 word equivalents in %s is never paged', (_language, line) => {
    expect(LAYOUTS.map((layout) => paginateBody(line, layout).length)).toEqual([1, 1, 1, 1, 1, 1]);
  });

  test('of mixed directions stays one segment', () => {
    expect(paginateBody('שלום New York היום')[0]?.segments).toEqual([
      { text: 'שלום New York היום', isDirection: false },
    ]);
  });

  test('that is unreadable at any size is paged', () => {
    expect(paginateBody('สวัสดีครับ'.repeat(100))[1]?.fontSize).toBe(27);
  });
});

describe('a long line', () => {
  test.each(LAYOUTS)(
    'of 300 words shows each word in its own share of the time at %j',
    (layout) => {
      const words = Array.from({ length: 300 }, (_, index) => `w${index}`);
      const pages = paginateBody(words.join(' '), layout);
      const pageWords = pages.map((page) => getText(page).split(' '));

      expect(
        words.filter(
          (word, index) => !pageWords[findPageIndex(pages, (index + 0.5) / 300)]?.includes(word),
        ),
      ).toEqual([]);
    },
  );

  test.each([
    [
      'a sentence end before a clause end',
      'We will start with the light today. Then, if we can, we move on to the sound and the frame',
      'We will start with the light today. ',
    ],
    [
      'a clause end',
      'When the light is good enough, we can move on to the sound and then to the frame',
      'When the light is good enough, ',
    ],
    ['a Chinese sentence end', `${'字'.repeat(20)}。${'字'.repeat(30)}`, `${'字'.repeat(20)}。`],
    [
      'the last row, rather than after a very short sentence',
      `好。${'字'.repeat(50)}`,
      `好。${'字'.repeat(34)}`,
    ],
  ])('breaks at %s', (_name, line, expected) => {
    expect(paginateBody(line).map(getText)[0]).toBe(expected);
  });

  test('stays on its last page at the end', () => {
    expect(findPageIndex(paginateBody('字'.repeat(100)), 1)).toBe(2);
  });

  test.each(['a', '.', '“', '[a]', '字'])('of 20,000 characters of %p loses none', (unit) => {
    const line = unit.repeat(20_000 / unit.length);

    expect(paginateBody(line).map(getText).join('')).toBe(line);
  });
});
