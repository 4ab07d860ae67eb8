import type { Resource } from 'i18next';
import englishCommon from './en/common.json';
import englishWidgets from './en/widgets.json';
import russianCommon from './ru/common.json';
import russianWidgets from './ru/widgets.json';

/** What widgets and the crash screen need without startup; `useTranslationLoading` adds the rest. */
export const bundledTranslations: Resource = {
  en: { common: englishCommon, widgets: englishWidgets },
  ru: { common: russianCommon, widgets: russianWidgets },
};
