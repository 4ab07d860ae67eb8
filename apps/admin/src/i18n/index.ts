import { languageSchema } from '@tarelka/core/platform/common/language';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { readStoredValue } from '../storedValues';
import english from './en.json';
import russian from './ru.json';

const i18n = createInstance();

i18n.on('languageChanged', (language) => {
  document.documentElement.lang = language;
  document.title = i18n.t('title');
});

void i18n
  .use(initReactI18next)
  .init({
    resources: { en: { translation: english }, ru: { translation: russian } },
    lng: languageSchema
      .catch('en')
      .parse(readStoredValue('language') ?? navigator.language.slice(0, 2)),
    initAsync: false,
    interpolation: { escapeValue: false },
  });
