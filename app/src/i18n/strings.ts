import type { Language } from '@mining-permits/contract/enums';
import type { Phrase } from '@mining-permits/contract/phrases/phrase';

/** Phrases, each in every language, in groups as deep as is useful. */
export interface Strings {
  [key: string]: Phrase | Strings;
}

export type InOneLanguage<Group> = {
  [Key in keyof Group]: Group[Key] extends Phrase
    ? string
    : InOneLanguage<Group[Key]>;
};

const isPhrase = (entry: Phrase | Strings): entry is Phrase =>
  typeof entry.en === 'string';

export const inLanguage = (group: Strings, language: Language): object =>
  Object.fromEntries(
    Object.entries(group).map(([key, entry]) => [
      key,
      isPhrase(entry) ? entry[language] : inLanguage(entry, language),
    ])
  );
