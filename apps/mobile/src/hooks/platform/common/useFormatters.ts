import { useSyncExternalStore } from 'react';
import { getLanguage, i18n } from '../../../i18n';
import { formattersByLanguage, type Formatters } from '../../../i18n/formatters';

function subscribeToLanguage(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

/** Returns the current language and its number, unit and date formatters. */
export function useFormatters(): Formatters {
  return formattersByLanguage[useSyncExternalStore(subscribeToLanguage, getLanguage)];
}
