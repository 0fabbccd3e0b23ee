const DEVANAGARI_ZERO = 0x0966;

/** Undoes what keyboards vary: Devanagari digits, width and outer spaces. */
export const plainText = (typed: string): string =>
  typed
    .normalize('NFKC')
    .replace(/[०-९]/g, digit => String(digit.charCodeAt(0) - DEVANAGARI_ZERO))
    .trim();

/** Only the letters and digits, in upper case. */
export const squeeze = (typed: string): string =>
  plainText(typed)
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');

/** The ten digits of an Indian mobile number, or null if it is not one. */
export function mobileKey(typed: string): string | null {
  const digits = plainText(typed).replace(/[\s().\p{Pd}]/gu, '');
  return /^(?:\+91|0091|91)?0?([6-9]\d{9})$/.exec(digits)?.[1] ?? null;
}

const PLAIN_NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)$/;
const GROUPED_NUMBER = /^[+-]?[1-9]\d{0,2}(,\d{2,3})*,\d{3}(\.\d*)?$/;

/**
 * A typed quantity or price. Commas count only as digit grouping
 * (1,25,000.50), so "20,5" is null rather than a guess.
 */
export function parseNumber(typed: string): number | null {
  const text = plainText(typed).replace(/[\s₹]/g, '').replace('−', '-');
  return PLAIN_NUMBER.test(text) || GROUPED_NUMBER.test(text)
    ? Number(text.replace(/,/g, ''))
    : null;
}
