// Hermes has no `Intl.PluralRules`, which i18next requires.
import 'intl-pluralrules';
import type { Language } from '@tarelka/core/platform/common/language';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { english } from './en';
import { russian } from './ru';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof english;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: english, ru: russian },
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React renders text as text, so HTML escaping would only garble it.
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return i18n.language === 'ru' ? 'ru' : 'en';
}
