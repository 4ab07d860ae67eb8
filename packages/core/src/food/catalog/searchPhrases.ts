import { LANGUAGES, type Language } from '../../platform/common/language';
import { normalizeText } from '../../platform/common/text';
import type { CatalogFood } from './catalogTypes';
import type { SearchPhrase } from './searchIndex';

/** The names of uncooked produce omit these words, but users type them. */
const UNCOOKED_QUALIFIERS: Record<Language, string[]> = {
  en: ['raw', 'fresh'],
  ru: ['сырой', 'свежий'],
};

export function listSearchPhrases(food: CatalogFood, foodIndex: number): SearchPhrase[] {
  if (food.kind === 'reference')
    return [{ text: food.name.en, foodIndex, language: 'en', isSynonym: false }];
  const isUncookedProduce = food.aisle === 'produce' && food.rawFoodId === null;
  return LANGUAGES.flatMap((language) => {
    const name = normalizeText(food.name[language]);
    const qualifiedNames = isUncookedProduce
      ? UNCOOKED_QUALIFIERS[language].map((qualifier) => `${name} ${qualifier}`)
      : [];
    return [name, ...food.synonyms[language], ...qualifiedNames].map((text) => ({
      text,
      foodIndex,
      language,
      // "Rice" ranks as the name of "Rice, boiled".
      isSynonym: !name.startsWith(normalizeText(text)),
    }));
  });
}
