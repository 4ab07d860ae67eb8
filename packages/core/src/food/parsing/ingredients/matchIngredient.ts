import { applyRegionalPortions } from '../../catalog/regions';
import type { Food } from '../../foods/food';
import { getAisle, isCatalogFood } from '../foodTraits';
import { selectFoodForm } from '../matching/foodForms';
import { resolveHomonym } from '../matching/homonyms';
import type { Lexicon } from '../matching/lexicon';
import { matchFood, type FoodMatch } from '../matching/matchFood';
import { scanWords } from '../matching/scanWords';
import { findMeasureUnit } from '../measureUnits';
import { isCyrillic } from '../text/terms';
import { joinWords } from '../text/tokens';
import { isContentWord, isCookingMethod, type Word } from '../vocabulary/wordClasses';
import { hasTrait, listRules } from './ingredientRules';
import type { LineStructure } from './lineStructure';
import { listNameCandidates } from './nameCandidates';

interface IngredientMatch extends Pick<FoodMatch, 'food' | 'confidence'> {
  /** True when the name is the ingredient's, but the food only stands in for it. */
  isGuess: boolean;
}

function isDish(food: Food): boolean {
  return isCatalogFood(food) && (food.kind === 'dish' || food.aisle === 'other');
}

function isExactMatch(match: FoodMatch | null): boolean {
  return !!match && match.confidence !== 'low' && !match.unexplainedWords.some(isContentWord);
}

/** Like `matchFood`, but a dish needs its exact name: "poblano chilies" are no chili con carne. */
function matchBasicFood(words: readonly Word[], lexicon: Lexicon): FoodMatch | null {
  const match = matchFood(words, lexicon);
  // USDA rows have no link to their raw form, so the search is repeated with the word "raw".
  if (match?.food.id.startsWith('usda:') && !words.some(({ term }) => isCookingMethod(term)))
    return matchFood([...scanWords('raw', lexicon), ...words], lexicon);
  if (!match || isExactMatch(match)) return match;
  const hasShapeNoun = lexicon.isInList(words.at(-1)?.term ?? '', 'shapeNoun');
  const specific = hasShapeNoun ? matchFood(words.slice(0, -1), lexicon) : null;
  // Cranberry beans are only named after a fruit.
  const isHomonym = specific && getAisle(specific.food) === 'produce' && !isDish(match.food);
  if (specific && isExactMatch(specific) && !isDish(specific.food) && !isHomonym) return specific;
  if (!isDish(match.food)) return match;
  const listNames: Lexicon['listNames'] = (term) =>
    lexicon.listNames(term).filter((name) => !isDish(name.food));
  const basic = matchFood(words, { ...lexicon, listNames });
  return !basic || isExactMatch(basic) ? basic : { ...basic, confidence: 'low' };
}

/** True when `match` ignores the English head noun, as "veal" does in "veal sweetbreads". */
function ignoresHeadNoun(match: FoodMatch, words: readonly Word[]): boolean {
  const noun = match.unexplainedWords.find((word) => word === words.at(-1) && isContentWord(word));
  return !!noun && /^[a-z]+(?<!ed|ly)$/.test(noun.text) && !findMeasureUnit(noun.term);
}

/** Matches the name of `line` in the sense and the form that the ingredient rules give it. */
function matchLineName(line: LineStructure, lexicon: Lexicon): IngredientMatch | null {
  const nameRules = listRules(line, null, lexicon);
  const senseRule = nameRules.find(({ meaning }) => meaning);
  const senseFood = lexicon.catalog.getFood(senseRule?.meaning ?? '');
  if (senseRule && senseFood) {
    const food = applyRegionalPortions(senseFood, lexicon.region);
    return { food, confidence: 'high', isGuess: hasTrait([senseRule], 'review') };
  }

  const canned = isCyrillic(joinWords(line.nameWords)) ? 'консервированный' : 'canned';
  const words = [
    ...(hasTrait(nameRules, 'canned') ? scanWords(canned, lexicon) : []),
    ...resolveHomonym(line.nameWords, line.measure, lexicon),
  ];
  const match = matchBasicFood(words, lexicon);
  if (!match) return null;
  const rules = listRules(line, match.food, lexicon);
  const isCooked = hasTrait(rules, 'cooked');
  const form = selectFoodForm(match, words, isCooked ? 'cooked' : 'raw', lexicon);
  const rawFood = lexicon.catalog.getFood((isCatalogFood(form) && form.rawFoodId) || '');
  const isRaw = !isCooked && hasTrait(rules, 'raw') && rawFood?.cookedFoodId === form.id;
  const isGuess =
    hasTrait(rules, 'review') ||
    (ignoresHeadNoun(match, words) && !hasTrait(rules, 'partName')) ||
    (match.confidence === 'medium' &&
      match.unexplainedWords.some(({ term }) => lexicon.isInList(term, 'energyModifier')));
  const food = isRaw ? applyRegionalPortions(rawFood, lexicon.region) : form;
  return { food, confidence: match.confidence, isGuess };
}

/** Matches the ingredient of a line, in its raw or dry form unless the line says otherwise. */
export function matchIngredient(line: LineStructure, lexicon: Lexicon): IngredientMatch | null {
  const hasAlternative = line.nameWords.some(({ text }) => /^(or|или)$/.test(text));
  let bestMatch: IngredientMatch | null = null;
  for (const nameWords of listNameCandidates(line, lexicon)) {
    const match = matchLineName({ ...line, nameWords }, lexicon);
    if (match && match.confidence !== 'low' && !(hasAlternative && isDish(match.food)))
      return match;
    bestMatch ??= match;
  }
  return bestMatch;
}
