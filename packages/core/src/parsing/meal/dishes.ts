import { getAmountGrams, type Amount } from '../../foods/amount';
import type { Food } from '../../foods/food';
import { isDrink } from '../foodTraits';
import { selectFoodForm } from '../matching/foodForms';
import type { Lexicon } from '../matching/lexicon';
import type { FoodMatch } from '../matching/matchFood';
import type { ResolvedAmount } from '../measures/resolveAmount';
import { isExactUnit } from '../measureUnits';
import type { TextRange } from '../text/tokens';
import type { Relation } from '../vocabulary/connectors';
import { isDrinkAdditive } from '../vocabulary/foodClasses';
import { findIngredients } from './dishIngredients';
import { resolveMealAmount } from './mealAmounts';
import type { Mention } from './mentions';
import { isCoordinatedMixture } from './mixtures';
import { getPhraseRange, hasTrailingMeasure, isExplicitMeasure, type Phrase } from './phrases';

export interface DraftItem extends ResolvedAmount, TextRange {
  phrase: Phrase;
  match: FoodMatch;
  food: Food;
  isAmountStated: boolean;
}

/** A food that follows its main item after "with", "without", "made of" or "on". */
export interface Component {
  relation: Relation;
  item: DraftItem;
}

export interface Dish {
  main: DraftItem;
  components: Component[];
}

function createDraftItem(phrase: Phrase, match: FoodMatch, lexicon: Lexicon): DraftItem {
  const food = selectFoodForm(match, phrase.words, 'cooked', lexicon);
  return {
    phrase,
    match,
    food,
    isAmountStated: phrase.measure !== null,
    ...resolveMealAmount(food, phrase, match.head),
    ...getPhraseRange(phrase),
  };
}

export function isAdditive(main: DraftItem, item: DraftItem): boolean {
  return (
    isDrink(main.food) &&
    isDrinkAdditive(item.match.head) &&
    item.food.defaultAmount.unit.key !== 'scoop'
  );
}

/** Resolves "and" and commas, which continue the relation before them. */
function resolveRelation(item: DraftItem, { main, components }: Dish, lexicon: Lexicon): Relation {
  const { relation, measure } = item.phrase;
  const previous = components[components.length - 1]?.relation ?? 'separate';
  const isIngredient = findIngredients(main.food, item.match, lexicon).length > 0;
  // "an omelet from three eggs".
  if (relation === 'aside')
    return isIngredient && isExplicitMeasure(measure) ? 'madeOf' : 'separate';
  if (relation !== 'and' && relation !== 'comma') return relation;
  if (components.length === 0 && relation === 'and' && isCoordinatedMixture(main, item))
    return 'with';
  if (previous === 'medium') return 'separate';
  if (previous !== 'without') return previous;
  const isRemovable = isIngredient || isAdditive(main, item);
  return relation === 'and' && !measure && isRemovable ? 'without' : 'separate';
}

function computePortionDistance(amount: Amount, food: Food): number {
  return Math.abs(Math.log(getAmountGrams(amount) / getAmountGrams(food.defaultAmount)));
}

/** In "liver with onions 150 g" the measure is the dish's; in "tea with milk 30 ml" it is not. */
function moveTrailingMeasure(dish: Dish, lexicon: Lexicon): Dish {
  const { main, components } = dish;
  const component = components.find(({ item }) => item.isAmountStated);
  if (main.isAmountStated || !component || !hasTrailingMeasure(component.item.phrase)) return dish;
  const { item, relation } = component;
  const { measure } = item.phrase;
  const measuredMain = createDraftItem({ ...main.phrase, measure }, main.match, lexicon);
  const isForMain = isExactUnit(item.amount.unit.key === 'g' ? 'g' : (measure?.unit ?? null))
    ? computePortionDistance(measuredMain.amount, main.food) <=
      computePortionDistance(item.amount, item.food)
    : measuredMain.amount.unit.key === main.food.defaultAmount.unit.key ||
      ['plate', 'bowl'].includes(measure?.unit ?? '');
  if (!isForMain && relation !== 'without') return dish;
  const unmeasuredItem = createDraftItem({ ...item.phrase, measure: null }, item.match, lexicon);
  return {
    main: measuredMain,
    components: components.map((other) =>
      other === component ? { relation, item: unmeasuredItem } : other,
    ),
  };
}

/** Groups mentions into main items, each with the components that follow it. */
export function groupDishes(mentions: readonly Mention[], lexicon: Lexicon): Dish[] {
  const dishes: Dish[] = [];
  let dish: Dish | undefined;
  for (const mention of mentions) {
    if (!mention.match) {
      // The components of an unknown food do not belong to the food before it.
      const isListed = ['and', 'comma'].includes(mention.relation) && dish?.components.length === 0;
      if (isListed || mention.relation === 'separate') dish = undefined;
      continue;
    }
    const item = createDraftItem(mention, mention.match, lexicon);
    const relation = dish ? resolveRelation(item, dish, lexicon) : 'separate';
    if (dish && relation !== 'separate') {
      dish.components.push({ relation, item });
    } else if (mention.relation !== 'without') {
      dish = { main: item, components: [] };
      dishes.push(dish);
    }
  }
  return dishes.map((groupedDish) => moveTrailingMeasure(groupedDish, lexicon));
}
