import type { Language } from '../enums';

/**
 * One sentence in every language, with `{{name}}` placeholders. A placeholder
 * may name a format: `{{kg, tonnes}}`, `{{paise, rupees}}`, `{{key, plate}}`,
 * `{{at, moment}}`, `{{day, day}}`, `{{name, district}}`, `{{key, mineral}}`
 * or `{{key, phrase}}`.
 */
export type Phrase = Record<Language, string>;

/** A phrase that answers a request, with its HTTP status. */
export type RefusalPhrase = Phrase & { status: number };

export type Phrases = Record<string, Phrase>;
export type Refusals = Record<string, RefusalPhrase>;
