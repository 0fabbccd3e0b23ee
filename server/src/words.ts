import { districtNamed } from '@mining-permits/contract/districts';
import type { Language, Mineral } from '@mining-permits/contract/enums';
import {
  PHRASES,
  type PhraseKey,
} from '@mining-permits/contract/phrases/catalogue';
import { MINERAL_NAMES } from '@mining-permits/contract/phrases/minerals';
import { formatPlate } from '@mining-permits/contract/plates';
import {
  formatNumber,
  formatRupees,
  toRupees,
  toTonnes,
} from '@mining-permits/contract/quantities';
import type { Remark } from '@mining-permits/contract/schemas/common';
import {
  formatDay,
  formatMoment,
  MINUTE_MS,
} from '@mining-permits/contract/time';
import { recent } from './recent';

export type Params = Record<string, string | number | Date | null>;

const TONNE = { en: 't', hi: 'टन' };

export const districtIn = (name: string, language: Language): string =>
  language === 'hi' ? districtNamed(name).hi : name;

const moments = recent<string>();

/** Intl is the dearest part of a verdict or an alert, and minutes recur. */
function recentMoment(at: Date | string | number, language: Language): string {
  const key = `${language}${Math.floor(+new Date(at) / MINUTE_MS)}`;
  return moments(key, () => formatMoment(new Date(at), language));
}

const formats: Record<string, (value: never, language: Language) => string> = {
  tonnes: (kg: number, language) =>
    `${formatNumber(toTonnes(kg))} ${TONNE[language]}`,
  rupees: (paise: number) => formatRupees(toRupees(paise)),
  plate: formatPlate,
  moment: recentMoment,
  day: formatDay,
  district: districtIn,
  mineral: (mineral: Mineral, language) => MINERAL_NAMES[mineral][language],
  phrase: (key: PhraseKey, language) => PHRASES[key][language],
};

const BLANK = /\{\{(\w+)(?:, (\w+))?\}\}/g;

export const say = (
  language: Language,
  key: PhraseKey,
  params?: Params
): string =>
  PHRASES[key][language].replace(BLANK, (_, name: string, format?: string) => {
    const value = params?.[name] ?? '';
    return format && value !== ''
      ? formats[format]!(value as never, language)
      : String(value);
  });

/** A phrase named `group.kind`, as `{kind, message}`. */
export const remark = (
  language: Language,
  key: PhraseKey,
  params?: Params
): Remark => ({
  kind: key.slice(key.indexOf('.') + 1),
  message: say(language, key, params),
});
