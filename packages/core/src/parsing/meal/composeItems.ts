import { sumBy } from '../../common/numbers';
import { createGramAmount, getAmountGrams } from '../../foods/amount';
import type { Food } from '../../foods/food';
import { selectFoodForm } from '../matching/foodForms';
import type { Lexicon } from '../matching/lexicon';
import { getAisle, type FoodMatch } from '../matching/matchFood';
import type { ResolvedAmount } from '../measures/resolveAmount';
import { getUnitKind } from '../measureUnits';
import type { TextRange } from '../text/tokens';
import type { Relation } from '../vocabulary/connectors';
import {
  isBreadDish,
  isCompositeDish,
  isCookingMedium,
  isDrinkAdditive,
  isSideDish,
} from '../vocabulary/foodClasses';
import { isContentWord } from '../vocabulary/wordClasses';
import { findIngredients, removeIngredients, scaleWholeDishUnit } from './dishIngredients';
import { getAdditiveAmount, getFillingAmount, resolveMealAmount } from './mealAmounts';
import type { Mention } from './mentions';
import { getPhraseRange, isExplicitMeasure } from './phrases';

export interface DraftItem extends ResolvedAmount, TextRange {
  mention: Mention;
  match: FoodMatch;
  food: Food;
  isAmountStated: boolean;
}

/** A food that follows its main item after "with", "without", "made of" or "on". */
interface Component {
  relation: Relation;
  item: DraftItem;
}

interface Dish {
  main: DraftItem;
  components: Component[];
}

/** An ingredient with at least this share of a dish determines its size: "a 3-egg omelet". */
const MIN_MAIN_INGREDIENT_GRAMS_PER_100G = 45;

function createDraftItem(mention: Mention, match: FoodMatch, lexicon: Lexicon): DraftItem {
  const food = selectFoodForm(match, mention.words, 'cooked', lexicon);
  return {
    mention,
    match,
    food,
    isAmountStated: mention.measure !== null,
    ...resolveMealAmount(food, mention),
    ...getPhraseRange(mention),
  };
}

function isDrink({ food }: DraftItem): boolean {
  return getAisle(food) === 'drinks' || ['glass', 'mug'].includes(food.defaultAmount.unit.key);
}

function isWeighed({ mention: { measure } }: DraftItem): boolean {
  return (
    measure !== null &&
    (measure.equivalent !== null ||
      ['mass', 'volume', 'household'].includes(getUnitKind(measure.unit)))
  );
}

function removeFromDish(main: DraftItem, item: DraftItem, lexicon: Lexicon): void {
  const result = removeIngredients(main.food, findIngredients(main.food, item.match, lexicon));
  if (!result) return;
  main.food = result.food;
  main.amount = {
    ...main.amount,
    unit: scaleWholeDishUnit(main.amount.unit, result.remainingShare),
  };
}

function isInsideDish(main: DraftItem, { relation, item }: Component): boolean {
  if (relation === 'madeOf') return true;
  if (relation === 'medium')
    return isCookingMedium(item.match.head) || isBreadDish(main.match.head);
  const isSide =
    isSideDish(item.match.head) &&
    !(isBreadDish(main.match.head) && getAisle(item.food) === 'bakery');
  return (
    isCompositeDish(main.match.head) &&
    !isSide &&
    item.food.ingredients.length === 0 &&
    (!isDrink(item) || isDrink(main))
  );
}

/** True for "a sandwich with 2 slices of bread and 30 g of ham": the parts replace the dish. */
function isSpelledOut(main: DraftItem, components: readonly Component[]): boolean {
  const parts = components.filter(
    (part) => isInsideDish(main, part) && isExplicitMeasure(part.item.mention.measure),
  );
  if (isWeighed(main) || parts.length < 2) return false;
  const isGeneric = main.mention.words.filter(isContentWord).length === 1;
  return isBreadDish(main.match.head)
    ? parts.some(({ item }) => getAisle(item.food) === 'bakery')
    : parts[0]?.relation === 'madeOf' ||
        (isGeneric && /^(salad|smoothi|салат|смуз)$/.test(main.match.head));
}

/** Applies a component with a stated amount; returns whether it remains an item of its own. */
function applyMeasuredComponent(main: DraftItem, component: Component, lexicon: Lexicon): boolean {
  const { item, relation } = component;
  if (!isInsideDish(main, component) || isWeighed(main)) return true;
  const isSameFood = lexicon.catalog.getFood(main.food.id)?.rawFoodId === item.match.food.id;
  const gramsPer100g = isSameFood
    ? 100
    : sumBy(findIngredients(main.food, item.match, lexicon), ({ grams }) => grams);
  if (
    gramsPer100g < MIN_MAIN_INGREDIENT_GRAMS_PER_100G ||
    (relation !== 'madeOf' && isBreadDish(main.match.head))
  ) {
    removeFromDish(main, item, lexicon);
    return true;
  }
  main.amount = createGramAmount(Math.round((getAmountGrams(item.amount) * 100) / gramsPer100g));
  main.isAmountStated = true;
  return false;
}

/** Applies a component without an amount; returns whether it remains an item of its own. */
function applyUnmeasuredComponent(
  main: DraftItem,
  component: Component,
  lexicon: Lexicon,
): boolean {
  const { item, relation } = component;
  const isExtra = item.mention.words.some(({ text }) =>
    /^(extra|additional|дополнительн.*|двойн.*)$/.test(text),
  );
  const isIngredient = !isExtra && findIngredients(main.food, item.match, lexicon).length > 0;
  if (isDrink(main) && isDrinkAdditive(item.match.head)) {
    item.amount = getAdditiveAmount(item.food);
    return !isIngredient;
  }
  if (!isInsideDish(main, component)) return true;
  item.amount = getFillingAmount(item.food);
  // Without a recipe, a composite food is taken to include the fillings that describe it.
  const isDescription =
    main.food.ingredients.length === 0
      ? isCompositeDish(main.match.head) || relation === 'madeOf'
      : isIngredient;
  return isExtra || !(isDescription || isWeighed(main) || item.food.per100g.kcal === 0);
}

function composeDish(
  main: DraftItem,
  components: readonly Component[],
  lexicon: Lexicon,
): DraftItem[] {
  const additions = components.filter(({ relation }) => relation !== 'without');
  if (isSpelledOut(main, additions))
    return additions.map(({ item }) =>
      item.isAmountStated ? item : { ...item, amount: getFillingAmount(item.food) },
    );

  const items = [main];
  for (const component of components) {
    const { relation, item } = component;
    if (relation === 'without') removeFromDish(main, item, lexicon);
    const apply = item.isAmountStated ? applyMeasuredComponent : applyUnmeasuredComponent;
    if (relation !== 'without' && apply(main, component, lexicon)) items.push(item);
    else main.end = item.end;
  }
  return items;
}

/** Resolves "and" and commas, which continue the relation before them. */
function resolveRelation(
  item: DraftItem,
  main: DraftItem,
  previous: Relation,
  lexicon: Lexicon,
): Relation {
  const { relation, measure } = item.mention;
  if (relation === 'aside') return 'separate';
  if (relation !== 'and' && relation !== 'comma') return relation;
  if (previous === 'medium') return 'separate';
  if (previous !== 'without') return previous;
  const isRemovable =
    findIngredients(main.food, item.match, lexicon).length > 0 ||
    (isDrink(main) && isDrinkAdditive(item.match.head));
  return relation === 'and' && !measure && isRemovable ? 'without' : 'separate';
}

/** Turns mentions into items, applying each component to the main item before it. */
export function composeItems(mentions: readonly Mention[], lexicon: Lexicon): DraftItem[] {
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
    const previous = dish?.components[dish.components.length - 1]?.relation ?? 'separate';
    const relation = dish ? resolveRelation(item, dish.main, previous, lexicon) : 'separate';
    if (dish && relation !== 'separate') {
      dish.components.push({ relation, item });
    } else if (mention.relation !== 'without') {
      dish = { main: item, components: [] };
      dishes.push(dish);
    }
  }
  return dishes.flatMap(({ main, components }) => composeDish(main, components, lexicon));
}
