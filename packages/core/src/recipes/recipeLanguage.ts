import type { Language } from '../common/language';
import type { RecipeContent } from './recipe';

/** Returns the language whose script most of the recipe's text uses. */
export function detectRecipeLanguage(content: RecipeContent): Language {
  const text = [
    content.title,
    ...content.ingredients.map(({ line }) => line),
    ...content.steps,
  ].join(' ');
  const russianWordCount = text.match(/[а-яё]+/gi)?.length ?? 0;
  const englishWordCount = text.match(/[a-z]+/gi)?.length ?? 0;
  if (russianWordCount === englishWordCount) return content.language;
  return russianWordCount > englishWordCount ? 'ru' : 'en';
}
