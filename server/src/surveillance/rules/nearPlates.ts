import { readingKey } from '@mining-permits/contract/plates';

const NUMBER_LENGTH = 4;

/** A key pads its number, which may have been read a digit short. */
const spellingsOf = (key: string): string[] => [
  ...new Set([key, key.replace(/(?<=\D)0(?=\d{3}$)/, '')]),
];

function oneApart(one: string, other: string): boolean {
  let same = 0;
  while (same < one.length && one[same] === other[same]) same++;
  const [rest, otherRest] = [one.slice(same), other.slice(same)];
  return (
    rest.slice(1) === otherRest.slice(1) ||
    rest.slice(1) === otherRest ||
    rest === otherRest.slice(1)
  );
}

/** The keys that one character changed, added or dropped in the number gives. */
export function numberVariants(key: string): string[] {
  const variants = new Set<string>();
  for (const text of spellingsOf(key)) {
    for (
      let index = Math.max(0, text.length - NUMBER_LENGTH - 1);
      index <= text.length;
      index++
    ) {
      const [head, tail] = [text.slice(0, index), text.slice(index)];
      variants.add(readingKey(head + tail.slice(1)));
      for (const digit of '0123456789') {
        variants.add(head + digit + tail.slice(1)).add(head + digit + tail);
      }
    }
  }
  return [...variants];
}

export const nearPlateAmong = (key: string, plates: string[]): string | null =>
  plates.find(plate =>
    spellingsOf(key).some(text =>
      spellingsOf(plate).some(other => oneApart(text, other))
    )
  ) ?? null;
