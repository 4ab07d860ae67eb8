import type { Resource } from 'i18next';
import englishCommon from './en/platform/common.json';
import englishWidgets from './en/shell/widgets.json';
import russianCommon from './ru/platform/common.json';
import russianWidgets from './ru/shell/widgets.json';

/** What widgets and the crash screen need without startup; `useTranslationLoading` adds the rest. */
export const bundledTranslations: Resource = {
  en: { common: englishCommon, widgets: englishWidgets },
  ru: { common: russianCommon, widgets: russianWidgets },
};
