import { countDaysBetween } from '../lib/calendar';
import type { Language } from './languages';
import { translate } from './translate';

const DATE_FORMATS = {
  time: { hour: 'numeric', minute: '2-digit' },
  day: { month: 'short', day: 'numeric' },
  dayWithYear: { year: 'numeric', month: 'short', day: 'numeric' },
} as const;

// On Android each Intl constructor crosses into Java, which is too slow to do for every list row.
const dateFormatters = new Map<string, Intl.DateTimeFormat>();

function formatDateTime(
  language: Language,
  format: keyof typeof DATE_FORMATS,
  time: number,
): string {
  const key = `${language} ${format} ${new Date().getTimezoneOffset()}`;
  const formatter =
    dateFormatters.get(key) ?? new Intl.DateTimeFormat(language, DATE_FORMATS[format]);
  dateFormatters.set(key, formatter);
  return formatter.format(time);
}

export function formatTimeOfDay(language: Language, time: number): string {
  return formatDateTime(language, 'time', time);
}

/** Names the year only when it is not that of `now`. */
export function formatDate(language: Language, time: number, now: number): string {
  const isSameYear = new Date(time).getFullYear() === new Date(now).getFullYear();
  return formatDateTime(language, isSameYear ? 'day' : 'dayWithYear', time);
}

export function formatDay(language: Language, time: number, now: number): string {
  const dayCount = countDaysBetween(time, now);
  if (dayCount === 0) return translate(language, 'common.today');
  if (dayCount === 1) return translate(language, 'common.yesterday');
  return formatDate(language, time, now);
}

export function formatEditDate(language: Language, time: number, now: number): string {
  const dayCount = countDaysBetween(time, now);
  if (dayCount === 0) return translate(language, 'scripts.editedToday');
  if (dayCount === 1) return translate(language, 'scripts.editedYesterday');
  return translate(language, 'scripts.editedOn', { date: formatDate(language, time, now) });
}

export function formatNumber(language: Language, value: number): string {
  return value.toLocaleString(language, { maximumFractionDigits: 1 });
}

/** A megabyte is 1,000,000 bytes. A non-empty size never rounds to zero. */
export function formatSize(language: Language, sizeBytes: number): string {
  const megabytes = Math.ceil(sizeBytes / 1e6);
  return megabytes < 1000
    ? `${formatNumber(language, megabytes)} MB`
    : `${formatNumber(language, sizeBytes / 1e9)} GB`;
}

/** Spells out a length of time for use in a sentence. */
export function formatSeconds(language: Language, seconds: number): string {
  const count = Math.ceil(seconds);
  if (count <= 90) return translate(language, 'duration.seconds', { count });
  const values = { minutes: Math.floor(count / 60), seconds: count % 60 };
  return translate(
    language,
    values.seconds === 0 ? 'duration.wholeMinutes' : 'duration.minutes',
    values,
  );
}

/** States the pace of a CJK script in characters a minute. */
export function formatCharacterPace(
  language: Language,
  wpm: number,
  charactersPerWord: number,
): string {
  const value = Math.round(wpm * charactersPerWord);
  return translate(language, 'pace.charactersPerMinute', { value });
}
