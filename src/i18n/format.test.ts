import {
  formatDate,
  formatDay,
  formatEditDate,
  formatNumber,
  formatSeconds,
  formatSize,
  formatTimeOfDay,
} from './format';
import { LANGUAGES } from './languages';

const NOW = new Date(2027, 2, 10, 0, 5).getTime();
const YESTERDAY = new Date(2027, 2, 9, 23, 55).getTime();
const TWO_DAYS_AGO = new Date(2027, 2, 8, 15, 7).getTime();
const LAST_YEAR = new Date(2026, 11, 31, 12).getTime();

describe('dates', () => {
  // The space before "PM" and the Korean day period differ between ICU versions.
  test.each([
    ['en', /^3:07\sPM$/],
    ['ko', /^(오후|PM) 3:07$/],
    ['ja', /^15:07$/],
    ['zh-Hans', /^15:07$/],
    ['zh-Hant', /^下午3:07$/],
  ] as const)('formats the time of day in %s', (language, expected) => {
    expect(formatTimeOfDay(language, TWO_DAYS_AGO)).toMatch(expected);
  });

  test.each([
    ['en', 'Mar 8'],
    ['ko', '3월 8일'],
    ['ja', '3月8日'],
    ['zh-Hans', '3月8日'],
    ['zh-Hant', '3月8日'],
  ] as const)('omits the current year in %s', (language, expected) => {
    expect(formatDate(language, TWO_DAYS_AGO, NOW)).toBe(expected);
  });

  test.each([
    ['en', 'Dec 31, 2026'],
    ['ko', '2026년 12월 31일'],
    ['ja', '2026年12月31日'],
    ['zh-Hans', '2026年12月31日'],
    ['zh-Hant', '2026年12月31日'],
  ] as const)('includes another year in %s', (language, expected) => {
    expect(formatDate(language, LAST_YEAR, NOW)).toBe(expected);
  });

  test.each([
    ['en', ['Today', 'Yesterday', 'Mar 8']],
    ['ko', ['오늘', '어제', '3월 8일']],
    ['ja', ['今日', '昨日', '3月8日']],
    ['zh-Hans', ['今天', '昨天', '3月8日']],
    ['zh-Hant', ['今天', '昨天', '3月8日']],
  ] as const)('names only today and yesterday in %s', (language, expected) => {
    const times = [NOW, YESTERDAY, TWO_DAYS_AGO];
    expect(times.map((time) => formatDay(language, time, NOW))).toEqual(expected);
  });

  test('shows the date of a day after now', () => {
    expect(formatDay('en', NOW, YESTERDAY)).toBe('Mar 10');
  });

  test.each([
    ['en', ['Edited today', 'Edited yesterday', 'Edited Mar 8']],
    ['ko', ['오늘 수정', '어제 수정', '3월 8일 수정']],
    ['ja', ['今日編集', '昨日編集', '3月8日に編集']],
    ['zh-Hans', ['今天编辑', '昨天编辑', '3月8日编辑']],
    ['zh-Hant', ['今天編輯', '昨天編輯', '3月8日編輯']],
  ] as const)('formats the edit date in %s', (language, expected) => {
    const times = [NOW, YESTERDAY, TWO_DAYS_AGO];
    expect(times.map((time) => formatEditDate(language, time, NOW))).toEqual(expected);
  });
});

describe('numbers and sizes', () => {
  test.each(LANGUAGES)('groups thousands and keeps one decimal in %s', (language) => {
    expect(formatNumber(language, 20_000.26)).toBe('20,000.3');
  });

  test.each([
    [0, '0 MB'],
    [1, '1 MB'],
    [1_000_000, '1 MB'],
    [999_000_000, '999 MB'],
    [999_000_001, '1 GB'],
    [12_340_000_000, '12.3 GB'],
  ])('formats %i bytes as %s', (sizeBytes, expected) => {
    expect(formatSize('en', sizeBytes)).toBe(expected);
  });

  test.each(LANGUAGES)('writes the size unit in Latin letters in %s', (language) => {
    expect(formatSize(language, 1_500_000_000)).toBe('1.5 GB');
  });
});

describe('lengths of time', () => {
  test('rounds a fraction of a second up', () => {
    expect(formatSeconds('en', 0.5)).toBe('1 second');
  });

  test.each([
    ['en', '90 seconds'],
    ['ko', '90초'],
    ['ja', '90秒'],
    ['zh-Hans', '90 秒'],
    ['zh-Hant', '90 秒'],
  ] as const)('uses seconds up to 90 s in %s', (language, expected) => {
    expect(formatSeconds(language, 90)).toBe(expected);
  });

  test.each([
    ['en', '1 min 31 s'],
    ['ko', '1분 31초'],
    ['ja', '1分31秒'],
    ['zh-Hans', '1 分 31 秒'],
    ['zh-Hant', '1 分 31 秒'],
  ] as const)('uses minutes and seconds above 90 s in %s', (language, expected) => {
    expect(formatSeconds(language, 91)).toBe(expected);
  });
});
