import { getAisle, isCondiment, isDrink } from '../foodTraits';
import type { Lexicon } from '../matching/lexicon';
import { getUnitKind } from '../measureUnits';
import { isCyrillic } from '../text/terms';
import type { Relation } from '../vocabulary/connectors';
import { isInflected } from './assignMeasures';
import { isAdditive, isInsideDish, isSideFood } from './componentRoles';
import { computePortionRatio, createDraftItem, type Dish, type DraftItem } from './dish';
import { hasIngredient } from './dishIngredients';
import { isCoordinatedMixture } from './mixtures';
import {
  hasExactMeasure,
  hasExplicitMeasure,
  hasTotalWeight,
  hasTrailingMeasure,
  isCoordinated,
  type Mention,
} from './phrase';

/** A weight after a filling is the whole dish's from this share of the dish's usual portion. */
const MIN_WHOLE_DISH_SHARE = 0.6;

/** True when a dish without an amount is followed by at least two foods with one. */
function precedesMeasuredFoods(main: DraftItem, item: DraftItem, next?: Mention): boolean {
  if (hasExplicitMeasure(main.phrase) || !next || !isCoordinated(next)) return false;
  return hasExplicitMeasure(item.phrase) && hasExplicitMeasure(next);
}

/** True for the eggs of "an omelet from three eggs" and "omelet. 2 eggs, 50 ml of milk". */
function isListStart(main: DraftItem, item: DraftItem, lexicon: Lexicon, next?: Mention): boolean {
  const { phrase, match } = item;
  if (!hasExplicitMeasure(phrase) || hasExplicitMeasure(main.phrase)) return false;
  const hasMore = hasIngredient(main.food, next?.match ?? null, lexicon);
  if (hasIngredient(main.food, match, lexicon))
    return hasMore || (main.noun.isCompositeDish && !hasTrailingMeasure(phrase));
  // The parts of "stir fry. 200 g shrimp, 150 g broccoli" differ from the catalog's recipe.
  const isList = precedesMeasuredFoods(main, item, next);
  const isOwnSentence = phrase.relation === 'separate' && main.noun.isAssembledDish;
  return isList && isOwnSentence && (hasMore || hasExactMeasure(phrase));
}

/** Resolves "and" and commas, which continue the relation before them. */
function resolveRelation(
  { main, components }: Dish,
  item: DraftItem,
  next: Mention | undefined,
  lexicon: Lexicon,
): Relation {
  const { phrase, relation, match, food } = item;
  const last = components.at(-1);
  const isDetached = !last && ['comma', 'separate', 'aside'].includes(relation);
  if (isDetached && isListStart(main, item, lexicon, next)) return 'list';
  // In "omelet, 50 g spinach, 3 eggs" the foods may be its parts or its sides.
  const isMixedDish = main.noun.isAssembledDish || main.noun.isCompositeDish;
  if (isDetached && isMixedDish && precedesMeasuredFoods(main, item, next)) main.isGuess = true;
  if (!isCoordinated(phrase)) return relation === 'aside' ? 'separate' : relation;

  const previous = last?.relation ?? main.phrase.innerRelation;
  const isBareAdditive =
    main.noun.isBrewedDrink && isAdditive(main, item) && (!phrase.measure || isCondiment(food));
  if (!previous)
    return isBareAdditive || isCoordinatedMixture(main, item, next) ? 'with' : 'separate';
  // In "блины с мёдом и чай" a component would be in an oblique case.
  const headWord = phrase.words.find(({ term }) => term === match.head && isCyrillic(term));
  const isOblique = isInflected(headWord, lexicon);
  if (previous === 'without') {
    const isPart =
      isOblique || isInsideDish(main, item) || hasIngredient(main.food, match, lexicon);
    const isRemovable = !phrase.measure && (isPart || isAdditive(main, item) || isCondiment(food));
    return relation === 'and' && isRemovable ? previous : 'separate';
  }
  // The "and" of "with rice and cheese, an apple" closed the list of components.
  const isListClosed = relation === 'comma' && last?.phrase.relation === 'and';
  const isNominative = previous !== 'list' && headWord && !isOblique;
  return previous === 'medium' || isListClosed || isNominative ? 'separate' : previous;
}

/** True for the burrito in "a soda with a burrito filled with beans", which has its own components. */
function isNestedDish({ food, noun, phrase }: DraftItem, next: Mention | undefined): boolean {
  if (phrase.relation === 'without' || (getAisle(food) !== 'other' && !noun.isPizza)) return false;
  // In "a sandwich with egg salad on rye" the bread is still the sandwich's.
  if (next?.relation === 'medium') return noun.isBreadDish;
  return /with|madeOf|list/.test(phrase.innerRelation ?? next?.relation ?? '');
}

/** In "liver with onions 150 g" the measure is the dish's; in "tea with milk 30 ml" it is not. */
function isMeasureOfMain(measuredMain: DraftItem, item: DraftItem): boolean {
  const { food, phrase, relation } = item;
  const isTotal = hasTotalWeight(phrase) && !isDrink(food);
  if (relation === 'without' || (isTotal && !isCondiment(food))) return true;
  // "Cheese on crackers x6" counts the crackers.
  const isCount = getUnitKind(phrase.measure?.unit) === 'count';
  if (isCount && relation === 'medium' && isSideFood(food)) return measuredMain.noun.isBreadDish;
  if (!hasExactMeasure(phrase)) return isCount || !isCondiment(food);
  const mainRatio = computePortionRatio(measuredMain);
  // "rice with chicken and peas 300 g" does not weigh only the last of three foods.
  const isPart = isTotal || phrase.relation === 'and' || isInsideDish(measuredMain, item);
  if (isPart && mainRatio >= MIN_WHOLE_DISH_SHARE && !isDrink(food)) return true;
  return Math.abs(Math.log(mainRatio)) <= Math.abs(Math.log(computePortionRatio(item)));
}

function moveTrailingMeasure({ main, components }: Dish, lexicon: Lexicon): void {
  const item = components.find(({ phrase }) => hasExplicitMeasure(phrase));
  if (!item || item.relation === 'list' || !hasTrailingMeasure(item.phrase)) return;
  const { phrase, match, relation } = item;
  // In "a piece of cake with icing weighing 110 g" the weight restates the piece.
  const isRestated = !hasExactMeasure(main.phrase) && hasExactMeasure(phrase);
  if (phrase.isIngredientAmount || (hasExplicitMeasure(main.phrase) && !isRestated)) return;
  const mainPhrase = { ...main.phrase, measure: phrase.measure };
  const measuredMain = createDraftItem(mainPhrase, main.match, lexicon);
  if (!isMeasureOfMain(measuredMain, item)) return;
  Object.assign(main, measuredMain);
  Object.assign(item, createDraftItem({ ...phrase, measure: null }, match, lexicon), { relation });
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
    const next = mentions[index + 1];
    item.relation = dish ? resolveRelation(dish, item, next, lexicon) : 'separate';
    if (item.relation !== 'separate' && !isNestedDish(item, next)) {
      dish?.components.push(item);
    } else if (mention.relation !== 'without') {
      dish = { main: item, components: [] };
      dishes.push(dish);
    }
  }
  for (const groupedDish of dishes) moveTrailingMeasure(groupedDish, lexicon);
  return dishes;
}
