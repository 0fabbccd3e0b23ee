/** Every state and union territory, with the codes that older plates carry. */
const STATE_CODES =
  'AN AP AR AS BR CG CH DD DL DN GA GJ HP HR JH JK KA KL LA LD MH ML MN MP MZ NL OD OR PB PY RJ SK TG TN TR TS UA UK UP WB'.split(
    ' '
  );
const STATE = `(?:${STATE_CODES.join('|')})`;
const STATE_INITIAL = `[${STATE_CODES.map(code => code[0]).join('')}]`;
/** I and O are never issued, since they look like digits. */
const SERIES = '[A-HJ-NP-Z]';
const OFFICE = '(?:[1-9]\\d?|0[1-9])';
/** Printed at the left of a high-security plate. */
const COUNTRY_MARK = /^IND/;

const whole = (pattern: string): RegExp => new RegExp(`^(?:${pattern})$`);

const BEGINNING = whole(
  [
    `IN?|${STATE_INITIAL}?`,
    `${STATE}(?:0|${OFFICE}${SERIES}{0,3}\\d{0,4})?`,
    `2(?:\\d(?:B(?:H(?:\\d{0,3}|\\d{4}${SERIES}{0,2}))?)?)?`,
  ].join('|')
);

const USUAL = whole(
  [
    `${STATE}${OFFICE}${SERIES}{1,2}\\d{4}`,
    `DL${OFFICE}${SERIES}{3}\\d{4}`,
    `2\\dBH\\d{4}${SERIES}{1,2}`,
  ].join('|')
);

/** Lawful, but also what a usual plate looks like with a character hidden. */
const SHORT = whole(`${STATE}(?:${OFFICE}${SERIES}{1,2}\\d{3}|(?!00)\\d{6})`);
const SHORT_ODDS = 0.03;

export const withoutCountryMark = (text: string): string =>
  text.replace(COUNTRY_MARK, '');

export const canBeginPlate = (text: string): boolean =>
  BEGINNING.test(withoutCountryMark(text));

export const isUsualPlate = (text: string): boolean => USUAL.test(text);

/** How much a text's form counts for it: 1 if usual, 0 if it is no plate. */
export function formOdds(text: string): number {
  if (isUsualPlate(text)) return 1;
  return SHORT.test(text) ? SHORT_ODDS : 0;
}
