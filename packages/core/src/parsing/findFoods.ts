import type { CatalogFood } from '../catalog/catalogTypes';
import { isCatalogFood } from './foodTraits';
import { createLexicon } from './matching/lexicon';
import { matchName } from './matching/matchName';
import { listMentions } from './meal/mentions';
import { MAX_PARSED_TEXT_LENGTH, type ParserOptions } from './parserTypes';

const ALTERNATIVE_SEPARATOR = /\s(?:or|nor|или|либо|ни)\s|\//gi;

/**
 * Lists the distinct catalog foods that `text` names, in order. It errs towards inclusion, as an
 * avoid list needs: alternatives, foods after "no" and the "peanut" of "peanut soup" all count.
 */
export function findFoods(
  text: string,
  { catalog, language }: Pick<ParserOptions, 'catalog' | 'language'>,
): CatalogFood[] {
  const lexicon = createLexicon({ catalog, language });
  const listText = text.slice(0, MAX_PARSED_TEXT_LENGTH).replace(ALTERNATIVE_SEPARATOR, ';');
  const foods = listMentions(listText, lexicon).flatMap(({ match }) => {
    if (!match) return [];
    const modifierFoods = match.unexplainedWords.flatMap((word) => {
      const modifierMatch = matchName([word], lexicon);
      return modifierMatch?.missingWords.length === 0 ? modifierMatch.name.food : [];
    });
    return [...modifierFoods, match.food];
  });
  return [...new Set(foods.filter(isCatalogFood))];
}
