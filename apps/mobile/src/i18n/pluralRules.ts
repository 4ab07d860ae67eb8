// @ts-expect-error -- the factory has no type declarations
import createPluralRules from 'intl-pluralrules/factory';

type Category = Intl.LDMLPluralRule;

function selectEnglishCategory(numberText: string): Category {
  return numberText === '1' ? 'one' : 'other';
}

function selectRussianCategory(numberText: string): Category {
  if (numberText.includes('.')) return 'other';
  if (/(1\d|[05-9])$/.test(numberText)) return 'many';
  return numberText.endsWith('1') ? 'one' : 'few';
}

/** `selectCategory` receives the number formatted in English. */
const CARDINAL_RULES: Partial<
  Record<string, { categories: Category[]; selectCategory: (numberText: string) => Category }>
> = {
  en: { categories: ['one', 'other'], selectCategory: selectEnglishCategory },
  ru: { categories: ['one', 'few', 'many', 'other'], selectCategory: selectRussianCategory },
};

/** `Intl.PluralRules` for Hermes, with the CLDR cardinal rules of the app's languages only. */
export const PluralRules = (
  createPluralRules as (...parameters: unknown[]) => typeof Intl.PluralRules
)(
  Intl.NumberFormat,
  (locale: string) => CARDINAL_RULES[locale]?.selectCategory,
  (locale: string) => CARDINAL_RULES[locale]?.categories,
  () => (_start: Category, end: Category) => end,
);
