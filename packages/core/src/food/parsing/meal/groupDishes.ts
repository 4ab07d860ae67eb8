import { getAisle, isCondiment, isDrink } from '../foodTraits';
import type { Lexicon } from '../matching/lexicon';
import { isExactUnit } from '../measureUnits';
import { isCyrillic } from '../text/terms';
import type { Relation } from '../vocabulary/connectors';
import { isInflected } from './assignMeasures';
import { isAdditive, isImpliedPart, isInsideDish } from './componentRoles';
import {
  computePortionRatio,
  createDraftItem,
  type Component,
  type Dish,
  type DraftItem,
} from './dish';
import { findIngredients } from './dishIngredients';
import { isCoordinatedMixture } from './mixtures';
import {
  hasExplicitMeasure,
  hasTotalWeight,
  hasTrailingMeasure,
  isCoordinated,
  type Mention,
} from './phrase';
import { MAX_TOPPING_RATIO } from './reviewMarks';

/** A weight after a filling is the whole dish's from this share of the dish's usual portion. */
const MIN_WHOLE_DISH_SHARE = 0.6;
const COMPONENT_RELATIONS: readonly Relation[] = ['with', 'madeOf', 'medium', 'without', 'list'];

/** True for "чай" in "блины с мёдом и чай": a component would be in an oblique case. */
function isNominative({ phrase, match }: DraftItem, lexicon: Lexicon): boolean {
  const headWord = phrase.words.find(({ term }) => term === match.head);
  return (
    (!phrase.measure || hasTrailingMeasure(phrase)) &&
    isCyrillic(match.head) &&
    !isInflected(headWord, lexicon)
  );
}

/** Resolves "and" and commas, which continue the relation before them. */
function resolveRelation(
  item: DraftItem,
  next: Mention | undefined,
  { main, components }: Dish,
  lexicon: Lexicon,
): Relation {
  const { phrase } = item;
  const isIngredient = findIngredients(main.food, item.match, lexicon).length > 0;
  const isRecipeFollowing =
    isIngredient &&
    components.length === 0 &&
    hasExplicitMeasure(phrase) &&
    !hasExplicitMeasure(main.phrase) &&
    ['comma', 'separate', 'aside'].includes(phrase.relation) &&
    ((main.match.noun.isCompositeDish && !hasTrailingMeasure(phrase)) ||
      (next?.match && findIngredients(main.food, next.match, lexicon).length > 0));
  // "an omelet from three eggs", "ham sandwich. 2 slices of rye, 60 g of ham".
  if (isRecipeFollowing) return 'list';
  if (phrase.relation === 'aside') return 'separate';
  if (!isCoordinated(phrase)) return phrase.relation;

  const previous = components[components.length - 1]?.relation ?? main.phrase.innerRelation;
  if (previous === undefined) {
    const isUnmeasuredDrinkAdditive =
      main.match.noun.isBrewedDrink && isAdditive(main, item) && !phrase.measure;
    return isUnmeasuredDrinkAdditive || isCoordinatedMixture(main, item, next)
      ? 'with'
      : 'separate';
  }
  if (previous === 'without') {
    const isRemovable =
      isIngredient ||
      isAdditive(main, item) ||
      (isCondiment(item.food) && !isNominative(item, lexicon));
    return phrase.relation === 'and' && !phrase.measure && isRemovable ? previous : 'separate';
  }
  // The "and" of "with rice and cheese, an apple" closed the list of components.
  const isListClosed =
    phrase.relation === 'comma' &&
    components[components.length - 1]?.item.phrase.relation === 'and';
  return previous === 'medium' ||
    isListClosed ||
    (previous !== 'list' && isNominative(item, lexicon))
    ? 'separate'
    : previous;
}

/** True for the burrito in "a soda with a burrito filled with beans", which has its own components. */
function isNestedDish(
  { food, match, phrase }: DraftItem,
  next: Mention | undefined,
  { main }: Dish,
): boolean {
  const hasComponent = next !== undefined && COMPONENT_RELATIONS.includes(next.relation);
  // In "a sandwich with egg salad on rye" the bread is still the sandwich's.
  const isFilling =
    main.match.noun.isBreadDish && !match.noun.isBreadDish && next?.relation === 'medium';
  if (phrase.relation === 'without' || isFilling) return false;
  return (
    (hasComponent || phrase.innerRelation !== undefined) &&
    (food.ingredients.length > 0 || match.noun.isCompositeDish) &&
    getAisle(food) !== 'condiments'
  );
}

/** In "liver with onions 150 g" the measure is the dish's; in "tea with milk 30 ml" it is not. */
function isMeasureOfMain(measuredMain: DraftItem, component: Component): boolean {
  const { item, relation } = component;
  if (relation === 'without') return true;
  if (
    hasTotalWeight(item.phrase) &&
    !isDrink(item.food) &&
    (!isCondiment(item.food) || computePortionRatio(item) > MAX_TOPPING_RATIO)
  )
    return true;
  const unitKey = measuredMain.amount.unit.key;
  if (!['g', 'ml', 'oz', 'flOz'].includes(unitKey))
    return (
      !isCondiment(item.food) || ['piece', 'slice', 'plate', 'bowl', 'serving'].includes(unitKey)
    );
  const mainRatio = computePortionRatio(measuredMain);
  const isPartOfMain =
    isInsideDish(measuredMain, component) ||
    // "rice with chicken and peas 300 g" does not weigh only the last of three foods.
    (item.phrase.relation === 'and' && !isDrink(item.food) && mainRatio > 1);
  return (
    (isPartOfMain && mainRatio >= MIN_WHOLE_DISH_SHARE) ||
    Math.abs(Math.log(mainRatio)) <= Math.abs(Math.log(computePortionRatio(item)))
  );
}

function moveTrailingMeasure(dish: Dish, lexicon: Lexicon): Dish {
  const { main, components } = dish;
  const component = components.find(
    ({ item }) => hasExplicitMeasure(item.phrase) && !item.phrase.isIngredientAmount,
  );
  if (!component || !hasTrailingMeasure(component.item.phrase)) return dish;
  const { item, relation } = component;
  // In "a piece of cake with icing weighing 110 g" the weight restates the piece.
  const isRestated =
    !isExactUnit(main.phrase.measure?.unit ?? null) &&
    item.phrase.measure?.equivalent === null &&
    (hasTotalWeight(item.phrase) ||
      isImpliedPart(main, item) ||
      findIngredients(main.food, item.match, lexicon).length > 0);
  if (hasExplicitMeasure(main.phrase) && !isRestated) return dish;
  const measuredMain = createDraftItem(
    { ...main.phrase, measure: item.phrase.measure },
    main.match,
    lexicon,
  );
  if (!isMeasureOfMain(measuredMain, component)) return dish;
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
  for (const [index, mention] of mentions.entries()) {
    if (!mention.match) {
      // The components of an unknown food do not belong to the food before it.
      const isListed = isCoordinated(mention) && dish?.components.length === 0;
      if (isListed || mention.relation === 'separate') dish = undefined;
      continue;
    }
    const item = createDraftItem(mention, mention.match, lexicon);
    const relation = dish ? resolveRelation(item, mentions[index + 1], dish, lexicon) : 'separate';
    if (dish && relation !== 'separate' && !isNestedDish(item, mentions[index + 1], dish)) {
      dish.components.push({ relation, item });
    } else if (mention.relation !== 'without') {
      dish = { main: item, components: [] };
      dishes.push(dish);
    }
  }
  return dishes.map((groupedDish) => moveTrailingMeasure(groupedDish, lexicon));
}
