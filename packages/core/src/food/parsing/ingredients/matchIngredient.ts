import type { Food } from '../../foods/food';
import { getAisle, isCatalogFood } from '../foodTraits';
import type { Lexicon } from '../matching/lexicon';
import { matchFood, type FoodMatch } from '../matching/matchFood';
import { scanWords } from '../matching/scanWords';
import { findMeasureUnit } from '../measureUnits';
import { isCookingMethod } from '../vocabulary/modifiers';
import { isContentWord, type Word } from '../vocabulary/wordClasses';
import { resolveImpliedName } from './impliedNames';
import { selectIngredientForm } from './ingredientForm';
import type { LineStructure } from './lineStructure';
import { hasWord } from './lineWords';
import { listNameCandidates } from './nameCandidates';

/** Nouns that may state only the shape of the food before them: "cardamom seeds", "tofu crumbles". */
const SHAPE_NOUN =
  /^(seeds?|berries|beans?|pods?|crumbles?|flakes|kernels|meat|chill?i(es)?|chiles?)$/;

const CUT_NOUN = /^(rings|slivers|shavings|twists|tips|stems|needles|hearts?|blend|temp)$/;

/** Omits a substitute that follows the name, as in "2 pears (or 4 canned halves)". */
function omitSubstitute({ nameWords }: LineStructure, lineWords: readonly Word[]): readonly Word[] {
  const nameEndOffset = nameWords[nameWords.length - 1]?.end ?? Infinity;
  const index = lineWords.findIndex(
    ({ text, start }) => start >= nameEndOffset && /^(or|или)$/.test(text),
  );
  return index < 0 ? lineWords : lineWords.slice(0, index);
}

function isDish(food: Food): boolean {
  return isCatalogFood(food) && (food.kind === 'dish' || food.aisle === 'other');
}

function isExactMatch(match: FoodMatch): boolean {
  return match.confidence !== 'low' && !match.unexplainedWords.some(isContentWord);
}

/** True when `match` ignores the English head noun of `words`, as "veal" does in "veal sweetbreads". */
function ignoresHeadNoun(match: FoodMatch, words: readonly Word[]): boolean {
  const noun = words.at(-1);
  return (
    noun !== undefined &&
    isContentWord(noun) &&
    match.unexplainedWords.includes(noun) &&
    !findMeasureUnit(noun.term) &&
    !SHAPE_NOUN.test(noun.text) &&
    !CUT_NOUN.test(noun.text) &&
    getAisle(match.food) !== 'spices' &&
    /^[a-z]+(?<!ed|ly)$/.test(noun.text)
  );
}

/** Like `matchFood`, but a dish needs its exact name: "poblano chilies" are no chili con carne. */
function matchBasicFood(words: readonly Word[], lexicon: Lexicon): FoodMatch | null {
  const match = matchFood(words, lexicon);
  if (!match) return null;
  const { food } = match;
  // USDA rows have no link to their raw form, so the search is repeated with the word "raw".
  if (isCatalogFood(food) && food.kind === 'reference')
    return words.some(({ term }) => isCookingMethod(term))
      ? match
      : matchFood([...scanWords('raw', lexicon), ...words], lexicon);
  if (isExactMatch(match)) return match;
  if (SHAPE_NOUN.test(words.at(-1)?.text ?? '')) {
    const specificMatch = matchFood(words.slice(0, -1), lexicon);
    // Cranberry beans are only named after a fruit.
    const isProduceHomonym =
      specificMatch && getAisle(specificMatch.food) === 'produce' && !isDish(food);
    if (
      specificMatch &&
      isExactMatch(specificMatch) &&
      !isDish(specificMatch.food) &&
      !isProduceHomonym
    )
      return specificMatch;
  }
  if (!isDish(food)) return match;
  const basicMatch = matchFood(words, {
    ...lexicon,
    listNames: (term) => lexicon.listNames(term).filter((name) => !isDish(name.food)),
  });
  return !basicMatch || isExactMatch(basicMatch)
    ? basicMatch
    : { ...basicMatch, confidence: 'low' };
}

/** Matches the ingredient of a line, in its raw or dry form unless the name says otherwise. */
export function matchIngredient(
  structure: LineStructure,
  lineWords: readonly Word[],
  lexicon: Lexicon,
): FoodMatch | null {
  const primaryWords = omitSubstitute(structure, lineWords);
  let bestMatch: FoodMatch | null = null;
  for (const candidate of listNameCandidates(structure, lexicon)) {
    const words = resolveImpliedName(candidate, structure.measure, primaryWords, lexicon);
    const match = matchBasicFood(words, lexicon);
    if (!match) continue;
    const formMatch = selectIngredientForm(match, words, primaryWords, lexicon);
    if (ignoresHeadNoun(match, words) && match.confidence !== 'low')
      return { ...formMatch, confidence: 'low' };
    const isDishAlternative = isDish(match.food) && hasWord(structure.nameWords, /^(or|или)$/);
    if (match.confidence !== 'low' && !isDishAlternative) return formMatch;
    bestMatch ??= formMatch;
  }
  return bestMatch;
}
