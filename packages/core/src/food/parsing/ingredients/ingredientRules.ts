import type { IngredientRule, IngredientTrait } from '../../catalog/vocabularyTypes';
import type { Food } from '../../foods/food';
import { findFoodUnit, getAisle, isDrink, PIECE_KEYS } from '../foodTraits';
import { selectHeadWord } from '../matching/foodNames';
import type { Lexicon } from '../matching/lexicon';
import { isCyrillic } from '../text/terms';
import { isContentWord, isCookingMethod, type Word } from '../vocabulary/wordClasses';
import type { LineStructure } from './lineStructure';

const MAX_SMALL_PIECE_GRAMS = 60;

export const NAME_CLASSES: Record<string, (word: Word) => boolean> = {
  $cooked: ({ term }) => isCookingMethod(term),
  $russian: ({ text }) => isCyrillic(text),
};
export const FOOD_CLASSES: Record<string, (food: Food) => boolean> = {
  $any: () => true,
  $animal: ({ per100g }) => (per100g.cholesterol ?? 0) > 0,
  $drink: isDrink,
  $small: (food) => (findFoodUnit(food, PIECE_KEYS)?.grams ?? 0) <= MAX_SMALL_PIECE_GRAMS,
};

function listFoodTags(food: Food): string[] {
  const classes = Object.keys(FOOD_CLASSES).filter((key) => FOOD_CLASSES[key]?.(food));
  return [food.id, `@${getAisle(food)}`, ...food.units.map(({ key }) => `+${key}`), ...classes];
}

/** Lists the catalog's ingredient rules whose conditions `line` and `food` meet, in their order. */
export function listRules(
  { measure, nameWords, contextWords }: LineStructure,
  food: Food | null,
  lexicon: Lexicon,
): IngredientRule[] {
  const nouns = nameWords.filter(isContentWord);
  const head = selectHeadWord(nouns)?.term;
  const tags = {
    name: new Set([
      ...nameWords.map(({ term }) => term),
      ...Object.keys(NAME_CLASSES).filter((key) => nameWords.some((w) => NAME_CLASSES[key]?.(w))),
      `>${head}`,
      `>${nameWords.at(-1)?.term}`,
      nouns.length === 1 ? `=${head}` : '',
    ]),
    line: new Set(contextWords.map(({ term }) => term)),
    unit: new Set([measure ? (measure.unit ?? 'piece') : 'none', measure?.quantity && '$number']),
    food: new Set(food ? listFoodTags(food) : []),
  };
  return lexicon.ingredientRules.filter(({ conditions }) =>
    conditions.every(
      ([scope, values, isNegated]) => isNegated !== values.some((value) => tags[scope].has(value)),
    ),
  );
}

export function hasTrait(rules: readonly IngredientRule[], trait: IngredientTrait): boolean {
  return rules.some(({ traits }) => traits.includes(trait));
}
