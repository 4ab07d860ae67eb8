import type { Food } from '../../foods/food';
import { getAisle, isCatalogFood, isDrink, isMeat } from '../foodTraits';
import { selectFoodForm } from '../matching/foodForms';
import type { Lexicon } from '../matching/lexicon';
import type { FoodMatch } from '../matching/matchFood';
import { joinWords } from '../text/tokens';
import { isCookingMethod } from '../vocabulary/modifiers';
import type { Word } from '../vocabulary/wordClasses';
import { CAN_WORD, hasWord } from './lineWords';

/** Matches source text, and also tokens, which join and stem "dairy free" and "non dairy". */
export const PLANT_QUALIFIER =
  /\b(vegan|plant|dairy[ -]?free?|non[ -]?dair[iy]|meatless|(oat|soya?|almond|cashew) (cream|cheese|yogh?urt))\b|веганск|растительн/i;
const PRECOOKED_MEAT = /\b(shredded|pulled)\b/;
const PRECOOKED_FOOD = /\b(leftover|precooked)\b|\b(measured|weighed) (after cooking|cooked)/;
const DRY_WORD = /^(dry|dried|uncooked|сух[а-я]{2,3})$/;
/** Per 100 g. */
const MIN_SPREAD_FAT = 60;
const MIN_CHEESE_PROTEIN = 14;

/** Finds the nearest plant food for a dairy `food` whose name has a qualifier: "vegan cheddar". */
function findPlantSubstituteId(food: Food): string | undefined {
  const { fat, protein, cholesterol } = food.per100g;
  if (getAisle(food) !== 'dairy' || !cholesterol) return undefined;
  if ((fat ?? 0) >= MIN_SPREAD_FAT) return 'plant-butter';
  if ((protein ?? 0) >= MIN_CHEESE_PROTEIN) return 'dairy-free-slices';
  if (food.id.includes('yogurt')) return 'soy-yogurt';
  return isDrink(food) ? 'soy-milk' : undefined;
}

/** Finds the raw form of meat, and of what `nameWords` call dry, whatever their other modifiers. */
function findRawForm(food: Food, nameWords: readonly Word[], lexicon: Lexicon): Food | undefined {
  const rawFood = lexicon.catalog.getFood((isCatalogFood(food) && food.rawFoodId) || '');
  const isRaw =
    (isMeat(food) || hasWord(nameWords, DRY_WORD)) &&
    !nameWords.some(({ text, term }) => text !== 'roast' && isCookingMethod(term)) &&
    !hasWord(nameWords, /^(crispy?|smoked|carnitas)$/);
  return isRaw && rawFood?.cookedFoodId === food.id ? rawFood : undefined;
}

/** Chooses the form that a recipe means: raw or dry, unless the line says otherwise. */
export function selectIngredientForm(
  match: FoodMatch,
  nameWords: readonly Word[],
  lineWords: readonly Word[],
  lexicon: Lexicon,
): FoodMatch {
  const name = joinWords(nameWords);
  // "Vegan or regular butter" may be dairy.
  const isPlantBased = PLANT_QUALIFIER.test(name) && !hasWord(lineWords, /^(or|или)$/);
  const substitute =
    isPlantBased && lexicon.catalog.getFood(findPlantSubstituteId(match.food) ?? '');
  if (substitute) return { ...match, food: substitute, confidence: 'low' };
  const isPrecooked =
    PRECOOKED_FOOD.test(joinWords(lineWords)) ||
    (getAisle(match.food) === 'grains' && hasWord(lineWords, CAN_WORD)) ||
    (isMeat(match.food) && PRECOOKED_MEAT.test(name));
  const food = selectFoodForm(match, nameWords, isPrecooked ? 'cooked' : 'raw', lexicon);
  return { ...match, food: (!isPrecooked && findRawForm(food, nameWords, lexicon)) || food };
}
