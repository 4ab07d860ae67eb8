import { sumBy } from '../../../platform/common/numbers';
import { createGramAmount, getAmountGrams } from '../../foods/amount';
import { getAisle, isCondiment, isCookedStarch, isDrink, isMeat } from '../foodTraits';
import { getUnitKind } from '../measureUnits';
import type { DraftItem } from './dish';
import {
  hasTotalWeight,
  hasTrailingMeasure,
  isCoordinated,
  isPartitive,
  type Mention,
  type Phrase,
} from './phrase';

/** The weight of each part of a mixture, relative to its main food. */
const PART_WEIGHTS = { coordinated: 1, added: 0.33 };
const SAUCED_MIXTURE_GRAMS_PER_CUP = 230;

function hasBulkMeasure({ measure }: Phrase): boolean {
  const unit = measure?.unit ?? null;
  return unit === 'cup' || getUnitKind(unit) === 'mass';
}

function canMix(main: DraftItem, item: DraftItem): boolean {
  return (
    !item.match.noun.isSideDish &&
    !item.match.noun.isBreadDish &&
    getAisle(item.food) !== 'bakery' &&
    !isDrink(main.food) &&
    !isDrink(item.food)
  );
}

/** "A cup of beef and noodles" is one mixture, but "6 oz of salmon and rice" is two foods. */
export function isCoordinatedMixture(main: DraftItem, item: DraftItem, next?: Mention): boolean {
  if (item.phrase.relation !== 'and' || !canMix(main, item)) return false;
  const hasSauce =
    next?.match?.noun.isSauce === true && !isCoordinated(next) && next.relation !== 'separate';
  const isOneDish =
    isCookedStarch(item.food) &&
    (isCookedStarch(main.food) || (hasSauce && isPartitive(main.phrase)));
  if (item.isAmountStated)
    return (
      !main.isAmountStated &&
      (isOneDish ? hasTrailingMeasure(item.phrase) : hasTotalWeight(item.phrase))
    );
  const areVegetables = [main, item].every(({ food }) =>
    ['produce', 'frozen'].includes(getAisle(food)),
  );
  const isServedByCup =
    item.food.defaultAmount.unit.key === 'cup' || isCookedStarch(item.food) || areVegetables;
  return (
    hasBulkMeasure(main.phrase) &&
    (isOneDish ||
      (isPartitive(main.phrase) && main.phrase.measure?.unit === 'cup' && isServedByCup))
  );
}

/**
 * Divides the amount in "200 g of pasta with sauce and meat" among its parts. A topping only adds
 * to a food that is eaten on its own: "200 g of yogurt with berries" has 200 g of yogurt.
 */
export function distributeMixtureAmount(
  main: DraftItem,
  additions: readonly DraftItem[],
): DraftItem[] {
  const parts = additions.filter(
    (item) => !item.isAmountStated && canMix(main, item) && !isCondiment(item.food),
  );
  const [firstPart] = parts;
  const { measure } = main.phrase;
  if (!firstPart || !measure || !hasBulkMeasure(main.phrase)) return [main, ...additions];
  const isWeighedAfter = measure.start > firstPart.start;
  const isWeighedMeat = isMeat(main.food) && measure.unit !== 'cup';
  const isMeasureOfAll =
    isPartitive(main.phrase) ||
    firstPart.match.noun.isGenericVegetable ||
    (main.match.noun.isSaucedDish && !hasTrailingMeasure(main.phrase));
  const isEvenMixture =
    firstPart === additions[0] && firstPart.phrase.relation === 'and' && !main.phrase.innerRelation;
  if (!isWeighedAfter && !isEvenMixture && (!isMeasureOfAll || isWeighedMeat))
    return [main, ...additions];
  const getWeight = (item: DraftItem): number =>
    PART_WEIGHTS[item === firstPart && isEvenMixture ? 'coordinated' : 'added'];
  const hasSauce = additions.some(({ food }) => getAisle(food) === 'condiments');
  const totalGrams =
    isEvenMixture && hasSauce && measure.unit === 'cup'
      ? main.amount.quantity * SAUCED_MIXTURE_GRAMS_PER_CUP
      : getAmountGrams(main.amount);
  const gramsPerWeight = totalGrams / (1 + sumBy(parts, getWeight));
  const gramsByPart = new Map(
    parts.map((item) => [
      item,
      Math.min(Math.ceil(gramsPerWeight * getWeight(item)), getAmountGrams(item.amount)),
    ]),
  );
  const isTotal =
    isWeighedAfter ||
    isEvenMixture ||
    isMeat(main.food) ||
    isCookedStarch(main.food) ||
    main.food.ingredients.length > 0;
  const mainAmount = createGramAmount(
    Math.round(totalGrams - sumBy(parts, (item) => gramsByPart.get(item) ?? 0)),
  );
  return [
    isTotal ? { ...main, amount: mainAmount, isEstimated: true, isGuess: true } : main,
    ...additions.map((item) => {
      const grams = gramsByPart.get(item);
      return grams === undefined ? item : { ...item, amount: createGramAmount(grams) };
    }),
  ];
}
