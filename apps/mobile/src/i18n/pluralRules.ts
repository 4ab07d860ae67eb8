import createPluralRules, { type Category, type Selector } from 'intl-pluralrules/factory';

const selectEnglishCategory: Selector = (count) => (String(count) === '1' ? 'one' : 'other');

const selectRussianCategory: Selector = (count) => {
  const digits = String(count);
  if (digits.includes('.')) return 'other';
  if (/(1\d|[05-9])$/.test(digits)) return 'many';
  return digits.endsWith('1') ? 'one' : 'few';
};

const CARDINAL_RULES: Partial<Record<string, { categories: Category[]; selector: Selector }>> = {
  en: { categories: ['one', 'other'], selector: selectEnglishCategory },
  ru: { categories: ['one', 'few', 'many', 'other'], selector: selectRussianCategory },
};

/** `Intl.PluralRules` for Hermes, with the CLDR cardinal rules of the app's languages only. */
export const PluralRules = createPluralRules(
  // The declaration asks for an instance, but the factory calls it as a constructor.
  Intl.NumberFormat as unknown as Intl.NumberFormat,
  (locale) => CARDINAL_RULES[locale]?.selector,
  (locale) => CARDINAL_RULES[locale]?.categories,
  () => (_start, end) => end,
);
