import type { Language } from '@tarelka/core/platform/common/language';
import { roundTo } from '@tarelka/core/platform/common/numbers';

type Category = Intl.LDMLPluralRule;

const MAX_DECIMAL_COUNT = 3;
const CATEGORIES: Record<Language, readonly Category[]> = {
  en: ['one', 'other'],
  ru: ['one', 'few', 'many', 'other'],
};

/**
 * The part of `Intl.PluralRules` that i18next uses and Hermes lacks, with the CLDR cardinal rules of
 * the app's languages. A general polyfill would bundle the rules of every language.
 */
export class PluralRules {
  constructor(private readonly language: Language) {}

  select(count: number): Category {
    const digits = String(roundTo(Math.abs(count), MAX_DECIMAL_COUNT));
    if (this.language !== 'ru') return digits === '1' ? 'one' : 'other';
    if (/\D/.test(digits)) return 'other';
    if (/(1\d|[05-9])$/.test(digits)) return 'many';
    return digits.endsWith('1') ? 'one' : 'few';
  }

  resolvedOptions(): { pluralCategories: Category[] } {
    return { pluralCategories: [...CATEGORIES[this.language]] };
  }
}
