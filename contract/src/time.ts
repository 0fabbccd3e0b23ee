import type { Language } from './enums';
import { plainText } from './typing';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// India has one zone and no summer time.
const INDIAN_OFFSET = '+05:30';
const INDIAN_OFFSET_MS = 330 * MINUTE_MS;

/** "2027-01-06 14:05:09" in Indian time, which a spreadsheet reads as a date. */
export const indianTimestamp = (at: Date): string =>
  new Date(at.getTime() + INDIAN_OFFSET_MS)
    .toISOString()
    .slice(0, 19)
    .replace('T', ' ');

/** The Indian calendar day of an instant, as YYYY-MM-DD. */
export const indianDay = (at: Date): string => indianTimestamp(at).slice(0, 10);

export const indianYear = (at: Date): number =>
  new Date(at.getTime() + INDIAN_OFFSET_MS).getUTCFullYear();

export const dayStart = (day: string): Date =>
  new Date(`${day}T00:00:00${INDIAN_OFFSET}`);

/** The first instant after the day. */
export const dayEnd = (day: string): Date =>
  new Date(dayStart(day).getTime() + DAY_MS);

/** `new Date` would take 30 February for a day in March. */
const realDay = (day: string): string | null =>
  new Date(`${day}T00:00:00Z`).getUTCDate() === Number(day.slice(8))
    ? day
    : null;

const ISO_INSTANT =
  /^([12]\d{3}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?) ?(?:(Z)|([+-]\d\d)(?::?(\d\d))?)?$/;

/** An ISO 8601 time, Indian if it has no offset; null if it is not one. */
export function parseInstant(text: string): Date | null {
  const [, day, time, utc, hours, minutes = '00'] =
    ISO_INSTANT.exec(text.trim().toUpperCase()) ?? [];
  if (!day || !realDay(day)) return null;
  const offset = hours ? `${hours}:${minutes}` : (utc ?? INDIAN_OFFSET);
  const at = new Date(`${day}T${time}${offset}`);
  return Number.isNaN(at.getTime()) ? null : at;
}

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

/**
 * A typed date as YYYY-MM-DD, or null. Takes the day first, as India does
 * (31/03/2030, 31.3.2030, 31 Mar 2030), or the year first (2030-03-31).
 */
export function parseDay(typed: string): string | null {
  const parts = plainText(typed)
    .toLowerCase()
    .split(/[\s/.,\p{Pd}]+/u);
  if (parts.length !== 3) return null;
  if (parts[0]?.length !== 4) parts.reverse();
  const [year = '', month = '', day = ''] = parts;
  const monthNumber = /^\d+$/.test(month)
    ? month
    : String(MONTHS.indexOf(month.slice(0, 3)) + 1);
  return /^[12]\d{3}$/.test(year)
    ? realDay(`${year}-${monthNumber.padStart(2, '0')}-${day.padStart(2, '0')}`)
    : null;
}

function formatter(
  options: Intl.DateTimeFormatOptions
): (at: Date | string, language: Language) => string {
  const formats: Partial<Record<Language, Intl.DateTimeFormat>> = {};
  return (at, language) =>
    (formats[language] ??= new Intl.DateTimeFormat(`${language}-IN`, {
      ...options,
      timeZone: 'Asia/Kolkata',
    })).format(new Date(at));
}

const DAY_AND_MONTH = { day: 'numeric', month: 'short' } as const;
const CLOCK = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } as const;

/** "6 Jan 2027", from an instant or a YYYY-MM-DD day. */
export const formatDay = formatter({ ...DAY_AND_MONTH, year: 'numeric' });
/** "6 Jan, 14:05". */
export const formatMoment = formatter({ ...DAY_AND_MONTH, ...CLOCK });
/** "6 Jan 2027, 14:05". */
export const formatInstant = formatter({
  ...DAY_AND_MONTH,
  year: 'numeric',
  ...CLOCK,
});
