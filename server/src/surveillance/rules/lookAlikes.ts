import { formatPlate } from '@mining-permits/contract/plates';
import { squeeze } from '@mining-permits/contract/typing';

const DIGIT_FOR: Record<string, string> = {
  O: '0',
  I: '1',
  B: '8',
  S: '5',
  Z: '2',
};

const fold = (text: string): string =>
  text.replace(/[OIBSZ]/g, letter => DIGIT_FOR[letter]!);

/** Matches the plate's folded text, however its numbers are zero-padded. */
const spellingsOf = (plate: string): RegExp =>
  new RegExp(
    `^${formatPlate(plate)
      .split(' ')
      .map(group =>
        /^\d/.test(group) ? `0{0,${group.length}}${Number(group)}` : fold(group)
      )
      .join('')}$`
  );

/** The one registered plate that look-alike swaps turn a reading into. */
export function soleLookAlike(
  reading: string,
  registered: readonly string[]
): string | null {
  const folded = fold(squeeze(reading));
  const matches = registered.filter(plate => spellingsOf(plate).test(folded));
  return matches.length === 1 ? matches[0]! : null;
}
