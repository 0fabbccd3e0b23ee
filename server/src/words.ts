import { districtNamed } from '@mining-permits/contract/districts';
import {
  LANGUAGES,
  type Language,
  type Mineral,
} from '@mining-permits/contract/enums';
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
import { formatDay, formatMoment } from '@mining-permits/contract/time';
import { createInstance } from 'i18next';

export type Params = Record<string, string | number | Date | null>;

const i18n = createInstance();
void i18n.init({
  initAsync: false,
  showSupportNotice: false,
  keySeparator: false,
  nsSeparator: false,
  interpolation: { escapeValue: false },
  resources: Object.fromEntries(
    LANGUAGES.map(language => [
      language,
      {
        translation: Object.fromEntries(
          Object.entries(PHRASES).map(([key, said]) => [key, said[language]])
        ),
      },
    ])
  ),
});

const TONNE = { en: 't', hi: 'टन' };

export const districtIn = (name: string, language: Language): string =>
  language === 'hi' ? districtNamed(name).hi : name;

const formats: Record<string, (value: never, language: Language) => string> = {
  tonnes: (kg: number, language) =>
    `${formatNumber(toTonnes(kg))} ${TONNE[language]}`,
  rupees: (paise: number) => formatRupees(toRupees(paise)),
  plate: formatPlate,
  moment: formatMoment,
  day: formatDay,
  district: districtIn,
  mineral: (mineral: Mineral, language) => MINERAL_NAMES[mineral][language],
  phrase: (key: PhraseKey, language) => PHRASES[key][language],
};
for (const [name, format] of Object.entries(formats)) {
  i18n.services.formatter?.add(name, (value, language) =>
    format(value as never, language as Language)
  );
}

export const say = (
  language: Language,
  key: PhraseKey,
  params?: Params
): string =>
  params
    ? i18n.t(key, { lng: language, replace: params })
    : PHRASES[key][language];

/** A phrase named `group.kind`, as `{kind, message}`. */
export const remark = (
  language: Language,
  key: PhraseKey,
  params?: Params
): Remark => ({
  kind: key.slice(key.indexOf('.') + 1),
  message: say(language, key, params),
});
