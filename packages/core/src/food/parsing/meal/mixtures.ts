import { sumBy } from '../../../platform/common/numbers';
import { createGramAmount, getAmountGrams } from '../../foods/amount';
import { getAisle, isCondiment, isCookedStarch, isDrink, isMeat } from '../foodTraits';
import { getUnitKind } from '../measureUnits';
import type { DraftItem } from './dish';
import { hasTotalWeight, isPartitive, type Mention, type Phrase } from './phrase';

/** The weight of an added part of a mixture, relative to its main food. */
const ADDED_PART_WEIGHT = 0.33;
const MIXTURE_GRAMS_PER_CUP = 220;

function hasBulkMeasure({ measure }: Phrase): boolean {
  return measure?.unit === 'cup' || getUnitKind(measure?.unit) === 'mass';
}

function canMix(main: DraftItem, { food, noun }: DraftItem): boolean {
  const isSide = noun.isSideDish || noun.isBreadDish || getAisle(food) === 'bakery';
  return !isSide && !isDrink(main.food) && !isDrink(food) && !isCondiment(food);
}

/** "A cup of beef and noodles" is one mixture, but "6 oz of salmon and rice" is two foods. */
export function isCoordinatedMixture(main: DraftItem, item: DraftItem, next?: Mention): boolean {
  if (item.phrase.relation !== 'and' || !canMix(main, item)) return false;
  if (item.isAmountStated) return !main.isAmountStated && hasTotalWeight(item.phrase);
  if (!hasBulkMeasure(main.phrase)) return false;
  const isCupOfBoth = isPartitive(main.phrase) && main.phrase.measure?.unit === 'cup';
  const hasSauce = next?.match?.noun.isSauce === true && next.relation === 'with';
  return isCookedStarch(item.food)
    ? isCupOfBoth || isCookedStarch(main.food) || hasSauce
    : isCupOfBoth && ['produce', 'frozen'].includes(getAisle(item.food));
}

/**
 * Divides the amount in "200 g of pasta with sauce and meat" among its parts. A topping only adds
 * to a food that is eaten on its own: "200 g of yogurt with berries" has 200 g of yogurt.
 */
export function distributeMixtureAmount(main: DraftItem, additions: readonly DraftItem[]): void {
  const parts = additions.filter((item) => !item.isAmountStated && canMix(main, item));
  const { phrase, food, match } = main;
  if (!parts[0] || !phrase.measure || !hasBulkMeasure(phrase)) return;
  const isEven =
    parts[0] === additions[0] && parts[0].phrase.relation === 'and' && !phrase.innerRelation;
  const isTotal = isEven || phrase.measure.start > parts[0].start;
  const isMeasureOfAll =
    isPartitive(phrase) || parts[0].noun.isGenericVegetable || match.noun.isSaucedDish;
  if (!isTotal && (!isMeasureOfAll || (isMeat(food) && phrase.measure.unit !== 'cup'))) return;
  const getWeight = (item: DraftItem): number =>
    item === parts[0] && isEven ? 1 : ADDED_PART_WEIGHT;
  const { quantity, unit } = main.amount;
  const totalGrams =
    quantity * (isEven && unit.key === 'cup' && isMeat(food) ? MIXTURE_GRAMS_PER_CUP : unit.grams);
  for (const item of parts) {
    const grams = Math.ceil((totalGrams * getWeight(item)) / (1 + sumBy(parts, getWeight)));
    item.amount = createGramAmount(Math.min(grams, getAmountGrams(item.amount)));
  }
  if (!isTotal && !isMeat(food) && !isCookedStarch(food) && food.ingredients.length === 0) return;
  const partGrams = sumBy(parts, ({ amount }) => getAmountGrams(amount));
  main.amount = createGramAmount(Math.round(totalGrams - partGrams));
  main.isGuess = true;
}
