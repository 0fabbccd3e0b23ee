import { LANGUAGES } from '@mining-permits/contract/enums';
import { createInstance, type ParseKeys } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { catalogue } from './catalogue';
import { inLanguage, type InOneLanguage } from './strings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: InOneLanguage<typeof catalogue> };
  }
}

export type TextKey = ParseKeys;

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  initAsync: false,
  showSupportNotice: false,
  // React escapes what it draws.
  interpolation: { escapeValue: false },
  resources: Object.fromEntries(
    LANGUAGES.map(language => [
      language,
      { translation: inLanguage(catalogue, language) },
    ])
  ),
});
