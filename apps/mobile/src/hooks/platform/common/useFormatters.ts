import { useTranslation } from 'react-i18next';
import { formattersByLanguage, type Formatters } from '../../../i18n/formatters';

/** Returns the current language and its number, unit and date formatters. */
export function useFormatters(): Formatters {
  const { i18n } = useTranslation();
  return formattersByLanguage[i18n.language === 'ru' ? 'ru' : 'en'];
}
