import type { CatalogFood } from '../catalog/catalogTypes';
import { isCatalogFood } from './foodTraits';
import { createLexicon } from './matching/lexicon';
import { listMentions } from './meal/mentions';
import { MAX_PARSED_TEXT_LENGTH, type ParserOptions } from './parserTypes';

/**
 * Lists the distinct catalog foods that `text` names, in order. Foods after "no" or "without"
 * count, so that "no peanuts" on an avoid list finds peanuts.
 */
export function findFoods(
  text: string,
  { catalog, language }: Pick<ParserOptions, 'catalog' | 'language'>,
): CatalogFood[] {
  const mentions = listMentions(
    text.slice(0, MAX_PARSED_TEXT_LENGTH),
    createLexicon({ catalog, language }),
  );
  return [...new Set(mentions.flatMap(({ match }) => match?.food ?? []).filter(isCatalogFood))];
}
