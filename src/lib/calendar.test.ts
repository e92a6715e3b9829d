import * as fc from 'fast-check';

import { countDaysBetween, getStartOfDay } from './calendar';

/** Returns a local time in 2027. `day` may overflow into later months. */
function getLocalTime(day: number, hour = 0, minute = 0) {
  return new Date(2027, 0, day, hour, minute).getTime();
}

test('returns local midnight for the last millisecond of a day', () => {
  expect(getStartOfDay(getLocalTime(11) - 1)).toBe(getLocalTime(10));
});

test('returns local midnight unchanged', () => {
  expect(getStartOfDay(getLocalTime(10))).toBe(getLocalTime(10));
});

test('counts no days within one calendar day', () => {
  expect(countDaysBetween(getLocalTime(10), getLocalTime(10, 23, 59))).toBe(0);
});

test('counts one day for two minutes across midnight', () => {
  expect(countDaysBetween(getLocalTime(10, 23, 59), getLocalTime(11, 0, 1))).toBe(1);
});

test('returns a negative count when the arguments are reversed', () => {
  expect(countDaysBetween(getLocalTime(12), getLocalTime(10))).toBe(-2);
});

test('counts the calendar days between any dates, whatever their hours', () => {
  const day = fc.integer({ min: 1, max: 1000 });
  const hour = fc.integer({ min: 0, max: 23 });
  fc.assert(
    fc.property(day, hour, day, hour, (startDay, startHour, endDay, endHour) => {
      const start = getLocalTime(startDay, startHour);
      expect(countDaysBetween(start, getLocalTime(endDay, endHour))).toBe(endDay - startDay);
    }),
  );
});
