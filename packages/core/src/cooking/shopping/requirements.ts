import type { Aisle, Catalog, CatalogFood } from '../../food/catalog/catalogTypes';
import { GRAM_UNIT, type FoodUnit, type UnitKey } from '../../food/foods/amount';
import { MEASURE_UNITS, type UnitDefinition } from '../../food/parsing/measureUnits';
import { groupBy } from '../../platform/common/collections';
import { getWeekStart, type LocalDate } from '../../platform/common/dates';
import { roundTo, sumBy } from '../../platform/common/numbers';
import type { PlanInputs } from '../planning/planContext';
import { listPlannedDays } from '../planning/plannedMeals';
import type { PlanSlot } from '../planning/slots';
import { matchIngredientLine } from '../recipes/ingredientLines';
import { splitLineFoods } from '../recipes/lineParts';
import type { Recipe, RecipeIngredient } from '../recipes/recipe';
import { detectTextLanguage, identifyProduct } from './identifyProduct';
import { createFoodProduct, findPurchasedFood, getProductKey, TAP_WATER_ID } from './products';
import { selectFoodUnits } from './purchaseAmounts';
import type { Requirement, SentRecipe, WeekContent } from './shoppingRecords';

/** Foods of these aisles gain or lose much water in cooking. */
const YIELD_AISLES: readonly Aisle[] = ['grains', 'meat', 'seafood'];
/** Parts that cooks take from a whole food; the catalog's piece of a part is the yield of one. */
const WHOLE_IDS_BY_PART_ID = new Map([
  ['lemon-juice', 'lemon'],
  ['lemon-zest', 'lemon'],
  ['lime-juice', 'lime'],
  ['lime-zest', 'lime'],
  ['orange-zest', 'orange'],
  ['egg-white', 'egg'],
  ['egg-yolk', 'egg'],
]);

/** `partId` is the food of the line when its product is the whole from which that is taken. */
type LineRequirement = Requirement & { partId?: string };

export function getUnitDefinition(unit: string | null): UnitDefinition {
  return Object.entries(MEASURE_UNITS).find(([key]) => key === unit)?.[1] ?? MEASURE_UNITS.piece;
}

/** Expresses a written quantity in a unit that the app can show: 2 kg as 2,000 g. */
export function normalizeQuantity(
  quantity: number,
  { kind, grams = 1, milliliters, foodKeys: [foodKey] }: UnitDefinition,
): { measure: UnitKey; quantity: number } {
  if (kind === 'mass') return { measure: 'g', quantity: quantity * grams };
  if (milliliters && (kind === 'volume' || !foodKey))
    return { measure: 'ml', quantity: quantity * milliliters };
  return { measure: foodKey ?? 'piece', quantity };
}

/** Returns the mass of one `measure` of `food`, or null without a known portion or density. */
export function findConversion(food: CatalogFood | undefined, measure: UnitKey): FoodUnit | null {
  if (measure === 'g') return GRAM_UNIT;
  if (!food) return null;
  const { milliliters } = getUnitDefinition(measure);
  return (
    selectFoodUnits(food, measure === 'piece' ? ['piece', 'medium', 'head'] : [measure])[0] ??
    (milliliters && food.densityGPerMl
      ? { key: measure, grams: milliliters * food.densityGPerMl }
      : null)
  );
}

/** Returns the mass to buy per gram of a cooked `food`; cooking changes its water, not its energy. */
function computeRawMassRatio(food: CatalogFood, purchasedFood: CatalogFood): number {
  return YIELD_AISLES.includes(purchasedFood.aisle) && purchasedFood.per100g.kcal > 0
    ? food.per100g.kcal / purchasedFood.per100g.kcal
    : 1;
}

function convertPartToWhole(
  part: CatalogFood,
  grams: number,
  catalog: Catalog,
): LineRequirement | null {
  const whole = catalog.getFood(WHOLE_IDS_BY_PART_ID.get(part.id) ?? '');
  if (!whole) return null;
  const [wholeUnit, partUnit] = [whole, part].map((food) => findConversion(food, 'piece'));
  if (!wholeUnit || !partUnit) return null;
  return {
    product: createFoodProduct(whole),
    measure: 'g',
    quantity: (grams / partUnit.grams) * wholeUnit.grams,
    partId: part.id,
  };
}

/** One lemon gives both zest and juice, so only the part that takes the most lemons counts. */
function shareWholeFoods(requirements: readonly LineRequirement[]): Requirement[] {
  const partTotals = [...groupBy(requirements, ({ partId }) => partId ?? '')]
    .map(([partId, group]) => ({ partId, total: sumBy(group, ({ quantity }) => quantity) }))
    .sort((first, second) => second.total - first.total);
  return requirements.map(({ partId, ...requirement }) => {
    const largestPart = partTotals.find(
      (part) => WHOLE_IDS_BY_PART_ID.get(part.partId) === requirement.product.foodId,
    );
    return partId && partId !== largestPart?.partId ? { ...requirement, quantity: 0 } : requirement;
  });
}

function createRequirement(
  ingredient: RecipeIngredient,
  isBundled: boolean,
  catalog: Catalog,
): LineRequirement {
  const { food, quantity, grams } = ingredient;
  const catalogFood = food ? catalog.getFood(food.id) : undefined;
  const purchasedFood = food ? findPurchasedFood(food.id, catalog) : undefined;
  const product =
    isBundled && purchasedFood
      ? createFoodProduct(purchasedFood)
      : identifyProduct(ingredient, catalog);

  const definition = getUnitDefinition(ingredient.unit);
  const writtenAmount = quantity === null ? null : normalizeQuantity(quantity, definition);
  // `grams` follows from the portions of the nutrient food, which another product may not share.
  const isMassAssumed =
    product.foodId !== (purchasedFood ?? food)?.id ||
    product.variant?.includes('canned') ||
    (definition.milliliters &&
      writtenAmount &&
      !findConversion(catalogFood, writtenAmount.measure));
  if (grams && !isMassAssumed) {
    const whole = catalogFood && convertPartToWhole(catalogFood, grams, catalog);
    if (whole) return whole;
    const ratio =
      catalogFood && purchasedFood ? computeRawMassRatio(catalogFood, purchasedFood) : 1;
    return { product, measure: 'g', quantity: grams * ratio };
  }
  const unit =
    writtenAmount &&
    !product.variant &&
    findConversion(catalog.getFood(product.foodId ?? ''), writtenAmount.measure);
  return unit
    ? { product, measure: 'g', quantity: writtenAmount.quantity * unit.grams }
    : { product, ...(writtenAmount ?? { measure: null, quantity: 1 }) };
}

/** Returns one ingredient per food of the line, or `ingredient` itself with its corrections. */
function splitIngredient(ingredient: RecipeIngredient, catalog: Catalog): RecipeIngredient[] {
  const options = { catalog, language: detectTextLanguage(ingredient.line) };
  const texts = splitLineFoods(ingredient.line, options);
  return texts.length > 1 ? texts.map((text) => matchIngredientLine(text, options)) : [ingredient];
}

/** Lists what `servings` of `recipe` take. */
export function createSentRecipe(recipe: Recipe, servings: number, catalog: Catalog): SentRecipe {
  const isBundled = recipe.collection === 'bundled';
  const scale = servings / recipe.servings;
  const requirements = recipe.ingredients
    .flatMap((ingredient, index) =>
      (isBundled ? [ingredient] : splitIngredient(ingredient, catalog))
        .filter(({ eaten }) => eaten?.reason !== 'alternative')
        .map((part) => createRequirement(part, isBundled, catalog))
        .map((requirement) => ({
          ...requirement,
          quantity: roundTo(requirement.quantity * scale, 3),
          line: recipe.localizedLines?.[index] ?? { [recipe.language]: ingredient.line },
        })),
    )
    .filter(({ product }) => product.foodId !== TAP_WATER_ID);
  return {
    name: recipe.name,
    servings: Math.ceil(servings),
    requirements: shareWholeFoods(requirements),
  };
}

/** Reduces `content` to what must be bought, so that two snapshots compare without their wording. */
export function summarizeWeekContent({ recipes }: WeekContent): unknown[] {
  return recipes.map(({ name, servings, cookDate, requirements }) => [
    name,
    servings,
    cookDate,
    requirements.map(({ product, measure, quantity }) => [
      getProductKey(product),
      measure,
      quantity,
    ]),
  ]);
}

/** Lists each recipe that one week's `slots` cook from `startDate` on, with the sum of its servings. */
export function createWeekContent(
  slots: readonly PlanSlot[],
  startDate: LocalDate,
  inputs: PlanInputs,
  catalog: Catalog,
): WeekContent {
  const pots = listPlannedDays(slots, getWeekStart(startDate), inputs)
    .flatMap(({ meals }) => meals)
    .filter(({ date, cookedServings }) => date >= startDate && cookedServings > 0)
    .flatMap((meal) => (meal.side ? [meal, { ...meal, recipe: meal.side }] : meal));
  const recipes = [...groupBy(pots, ({ recipe }) => recipe)].map(([recipe, recipePots]) => ({
    ...createSentRecipe(
      recipe,
      sumBy(recipePots, ({ cookedServings }) => cookedServings),
      catalog,
    ),
    cookDate: recipePots.at(-1)?.date,
  }));
  return { kind: 'week', startDate, recipes };
}
