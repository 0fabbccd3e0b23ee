import { plainText, squeeze } from './typing';

const WITH_SERIES = /^([A-Z]{2})0*(\d{1,2})([A-Z]{1,3})0*(\d{1,4})$/;
const WITHOUT_SERIES = /^([A-Z]{2})(\d{2})(\d{1,4})$/;
const OFFICE_SET_APART = /^([A-Z]{2})[^A-Z\d]*(\d)[^A-Z\d]+(\d{1,4})$/;
const BHARAT = /^(\d{2})BH0*(\d{1,4})([A-Z]{1,2})$/;
const THREE_LETTER = /^([A-Z]{3})0*(\d{1,4})$/;

/** Already a key, as most of what gates send is. */
const USUAL_KEY = /^[A-Z]{2}\d{2}[A-Z]{1,3}\d{4}$/;

const pad = (digits: string | undefined, width: number): string =>
  (digits ?? '').padStart(width, '0');

/** A plate's printed groups, zero-padded, or null if it is no Indian plate. */
function groupsOf(typed: string): string[] | null {
  const text = squeeze(typed);
  let match = WITH_SERIES.exec(text);
  if (match) return [match[1]!, pad(match[2], 2), match[3]!, pad(match[4], 4)];
  match =
    OFFICE_SET_APART.exec(plainText(typed).toUpperCase()) ??
    WITHOUT_SERIES.exec(text);
  if (match) return [match[1]!, pad(match[2], 2), pad(match[3], 4)];
  match = BHARAT.exec(text);
  if (match) return [match[1]!, 'BH', pad(match[2], 4), match[3]!];
  match = THREE_LETTER.exec(text);
  return match && [match[1]!, pad(match[2], 4)];
}

/** The one key of a plate however it is spelled, or null if it is no plate. */
export const plateKey = (typed: string): string | null =>
  USUAL_KEY.test(typed) ? typed : (groupsOf(typed)?.join('') ?? null);

/** The key of a camera's reading, which need not be a well-formed plate. */
export const readingKey = (reading: string): string =>
  plateKey(reading) ?? squeeze(reading);

/** Part of a plate with the zeros that its key has: "AB 41" is "AB0041". */
export const paddedPart = (typed: string): string =>
  squeeze(typed)
    .replace(/^([A-Z]{2})(\d[A-Z])/, (_, state, rest) => `${state}0${rest}`)
    .replace(/(?<=[A-Z])[1-9]\d*$/, number => pad(number, 4));

/** As painted on the truck: "UP 32 AB 0041". */
export const formatPlate = (key: string): string =>
  groupsOf(key)?.join(' ') ?? key;
