import * as fc from 'fast-check';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import {
  limitEdit,
  limitTitleEdit,
  MAX_BODY_LENGTH,
  resolveTitle,
  truncateText,
} from './text-limits';

const FAMILY = '👨‍👩‍👧';
const arbitraryGraphemes = fc.array(
  fc.constantFrom('a', 'b', ' ', '\n', '字', '𠮷', '👍', '👍🏽', '👨', FAMILY, '🇰🇷', '🇰🇵'),
  { maxLength: 20 },
);

describe('truncateText', () => {
  test.each([
    [9, `a${FAMILY}`],
    [8, 'a'],
    [0, ''],
  ])('to %p code units keeps %p', (maxLength, expected) => {
    expect(truncateText(`a${FAMILY}b`, maxLength)).toBe(expected);
  });
});

describe('limitEdit', () => {
  test('leaves an edit within the limit untouched, so that composition goes on', () => {
    const edited = '한\r\n'.normalize('NFD');

    expect(limitEdit('', edited, 5)).toEqual({ text: edited, isTruncated: false });
  });

  test('cuts a 25,000-character paste before the emoji that crosses the limit', () => {
    const kept = `Typed. ${'x'.repeat(19_990)}`;
    const edited = (kept + FAMILY).padEnd(25_000, 'y');

    expect(limitEdit('Typed. ', edited, MAX_BODY_LENGTH)).toEqual({
      text: kept,
      isTruncated: true,
    });
  });

  test.each([
    ['in the middle', 'one two', 'one 1234567890two', 'one 12345two'],
    ['at the start, beginning like the text', 'The end', 'This is it The end', 'This The end'],
    ['at the end, ending like the text', 'Go on.', 'Go on. Then go on.', 'Go on. Then '],
    [
      'at a line, beginning like that line',
      'a\nThe end',
      'a\nThis is it\nThe end',
      'a\nThiThe end',
    ],
    ['over a selection', 'one two six', 'one 1234567890 six', 'one 1234 six'],
    [
      'over an emoji with the same high surrogate',
      'abcdefghij👍',
      'abcdefghij👎👎',
      'abcdefghij👎',
    ],
    ['that would extend the last emoji', 'abcdefghi👨', `abcdefghi${FAMILY}`, 'abcdefghi👨'],
  ])('shortens a paste %s', (_name, previous, edited, expected) => {
    expect(limitEdit(previous, edited, 12)).toEqual({ text: expected, isTruncated: true });
  });

  test('keeps a paste that fits once it is composed and has LF line ends', () => {
    expect(limitEdit('', '한\r\n글'.normalize('NFD'), 3)).toEqual({
      text: '한\n글',
      isTruncated: false,
    });
  });

  test('lets text that is already too long be shortened', () => {
    expect(limitEdit('aaaaaa', 'aaaaa', 3)).toEqual({ text: 'aaaaa', isTruncated: false });
  });

  test('removes NUL characters', () => {
    expect(limitEdit('', 'a\0b', 10).text).toBe('ab');
  });

  describe('for any paste', () => {
    function assertForAll(
      check: (text: string, previous: string, edited: string[], maxLength: number) => void,
    ): void {
      fc.assert(
        fc.property(
          arbitraryGraphemes,
          arbitraryGraphemes,
          arbitraryGraphemes,
          fc.nat(12),
          (before, pasted, after, freeLength) => {
            const previous = [...before, ...after].join('');
            const edited = [...before, ...pasted, ...after];
            const maxLength = previous.length + freeLength;
            check(
              limitEdit(previous, edited.join(''), maxLength).text,
              previous,
              edited,
              maxLength,
            );
          },
        ),
        { numRuns: 300 },
      );
    }

    test('the result fits', () => {
      assertForAll((text, _previous, _edited, maxLength) => {
        expect(text.length).toBeLessThanOrEqual(maxLength);
      });
    });

    test('no grapheme is cut', () => {
      assertForAll((text, _previous, edited) => {
        expect(edited).toEqual(expect.arrayContaining([...splitGraphemes(text)]));
      });
    });

    test('the earlier text surrounds what is kept of the paste', () => {
      assertForAll((text, previous) => {
        const keptLength = text.length - previous.length;
        const remainders = Array.from(
          { length: previous.length + 1 },
          (_, offset) => text.slice(0, offset) + text.slice(offset + keptLength),
        );

        expect(remainders).toContain(previous);
      });
    });
  });
});

describe('limitTitleEdit', () => {
  test('joins pasted lines', () => {
    expect(limitTitleEdit('', 'one\r\ntwo').text).toBe('one two');
  });

  test('stops at 80 characters', () => {
    expect(limitTitleEdit('', 'x'.repeat(81))).toEqual({ text: 'x'.repeat(80), isTruncated: true });
  });
});

test.each([
  ['the typed title', ' My title ', 'Body', 'My title'],
  ['the first line when none is typed', ' \u200B', '\nFirst\nSecond', 'First'],
  ['the first spoken line', '', '[smile]\nHello', 'Hello'],
  ['a stage direction when nothing is spoken', '', '[smile]', '[smile]'],
  ['80 characters of a long line', '', 'x'.repeat(100), 'x'.repeat(80)],
  ['undefined for an empty script', '', ' \n', undefined],
])('resolveTitle gives %s', (_name, typedTitle, body, expected) => {
  expect(resolveTitle(typedTitle, body)).toBe(expected);
});
