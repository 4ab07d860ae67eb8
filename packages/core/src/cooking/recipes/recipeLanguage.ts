import type { Language } from '../../platform/common/language';
import type { RecipeContent } from './recipe';

type RecipeText = Pick<RecipeContent, 'title' | 'steps' | 'language'> & {
  ingredients: readonly { line: string }[];
};

/** Returns the language whose script most words use, or `content.language` on a tie. */
export function detectRecipeLanguage(content: RecipeText): Language {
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
