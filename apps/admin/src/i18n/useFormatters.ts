import type { Member } from '@tarelka/core/community/feed/member';
import { languageSchema, type Language } from '@tarelka/core/platform/common/language';
import { useTranslation } from 'react-i18next';

interface Formatters {
  language: Language;
  formatName: (member: Member | null) => string;
  formatInstant: (instant: string) => string;
  formatDate: (date: string) => string;
}

export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  const language = languageSchema.parse(i18n.language);
  return {
    language,
    formatName: (member) => (member ? member.name || t('unnamedMember') : t('deletedUser')),
    formatInstant: (instant) =>
      new Date(instant).toLocaleString(language, { dateStyle: 'medium', timeStyle: 'short' }),
    formatDate: (date) =>
      new Date(date).toLocaleDateString(language, { dateStyle: 'medium', timeZone: 'UTC' }),
  };
}
