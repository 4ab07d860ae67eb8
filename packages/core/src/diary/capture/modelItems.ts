import type { Catalog } from '../../food/catalog/catalogTypes';
import { createGramAmount } from '../../food/foods/amount';
import type { Food } from '../../food/foods/food';
import { computeMacroEnergy } from '../../food/labels/energyCheck';
import { MACRO_KEYS } from '../../food/nutrition/nutrients';
import { parseMeal } from '../../food/parsing/parseMeal';
import type { FoodChoice } from '../../food/parsing/parserTypes';
import { buildRecord } from '../../platform/common/collections';
import { LANGUAGES, type LocalizedText } from '../../platform/common/language';
import type { ModelItem } from './modelTasks';

/** A catalog food agrees with the model within this fraction of the model's energy. */
const ENERGY_TOLERANCE = 0.3;
/** The tolerance for foods with little energy, in kcal per 100 g. */
const MIN_TOLERANCE_KCAL = 15;
const MIN_FORM_ENERGY_SHARE = 0.9;
const SEARCH_RESULT_COUNT = 10;
const MAX_ALTERNATIVE_COUNT = 3;

const CANDIDATE_KINDS = ['exact', 'otherForm', 'similar'] as const;
type CandidateKind = (typeof CANDIDATE_KINDS)[number];
/** The fraction of the tolerance by which a weaker name must be closer to rank first. */
const NAME_PENALTIES: Record<CandidateKind, number> = { exact: 0, otherForm: 0.4, similar: 0.5 };

type ModelNutrients = ModelItem['per100g'];

/** Lists the raw and cooked forms of `foodId`, and dishes that add little but water to it. */
function listOtherForms(catalog: Catalog, foodId: string): Food[] {
  const { cookedFoodId, rawFoodId } = catalog.getFood(foodId) ?? {};
  const isMadeOfFood = ({ ingredients, per100g }: Food): boolean =>
    ingredients.some(
      (ingredient) =>
        ingredient.foodId === foodId &&
        (ingredient.grams * ingredient.per100g.kcal) / 100 > per100g.kcal * MIN_FORM_ENERGY_SHARE,
    );
  return [
    ...[cookedFoodId, rawFoodId].flatMap((id) => (id && catalog.getFood(id)) || []),
    ...catalog.listCuratedFoods().filter(isMadeOfFood),
  ];
}

/** `exact` foods have the whole `name`, and `similar` foods a part of it. */
function listCandidates(catalog: Catalog, name: LocalizedText): Record<CandidateKind, Food[]> {
  const items = LANGUAGES.flatMap((language) => {
    const meal = parseMeal(name[language], { catalog, language });
    return meal.items.length === 1 && meal.unrecognized.length === 0 ? meal.items : [];
  });
  const namedFoods = items
    .filter(({ confidence }) => confidence === 'high')
    .map(({ food }) => food);
  return {
    exact: namedFoods,
    otherForm: namedFoods.flatMap(({ id }) => listOtherForms(catalog, id)),
    similar: [
      ...items.filter(({ confidence }) => confidence === 'medium').map(({ food }) => food),
      ...LANGUAGES.flatMap((language) =>
        catalog.searchFoods(name[language], { language, limit: SEARCH_RESULT_COUNT }),
      ),
    ],
  };
}

/** Returns the energy, per 100 g, of the macros by which `food` differs from `expected`. */
function computeMacroDistance({ per100g }: Food, expected: ModelNutrients): number {
  return computeMacroEnergy(
    buildRecord(MACRO_KEYS, (key) => Math.abs((per100g[key] ?? 0) - expected[key])),
  );
}

/**
 * Lists the candidates whose energy agrees with `expected`, closest first. A similar name needs
 * agreeing macros too.
 */
function listAgreeingFoods(
  catalog: Catalog,
  name: LocalizedText,
  expected: ModelNutrients,
): Food[] {
  const toleranceKcal = Math.max(expected.kcal * ENERGY_TOLERANCE, MIN_TOLERANCE_KCAL);
  const candidates = listCandidates(catalog, name);
  const foods = CANDIDATE_KINDS.flatMap((kind) =>
    candidates[kind].flatMap((food) => {
      const distanceKcal = computeMacroDistance(food, expected);
      const isAgreeing =
        Math.abs(food.per100g.kcal - expected.kcal) <= toleranceKcal &&
        (kind !== 'similar' || distanceKcal <= toleranceKcal);
      return isAgreeing ? { food, cost: distanceKcal + NAME_PENALTIES[kind] * toleranceKcal } : [];
    }),
  )
    .sort((first, second) => first.cost - second.cost)
    .map(({ food }) => food);
  return [...new Map(foods.map((food) => [food.id, food])).values()];
}

/** The model supplies the name and mass. Its nutrients are used when no catalog food agrees with them. */
export function resolveModelItem(
  catalog: Catalog,
  item: ModelItem,
): FoodChoice & { alternatives: FoodChoice[] } {
  const name = { en: item.nameEn, ru: item.nameRu };
  const amount = createGramAmount(Math.round(item.grams));
  const [catalogFood, ...otherFoods] = listAgreeingFoods(catalog, name, item.per100g);
  return {
    food: catalogFood ?? {
      id: `ai:${item.nameEn}`,
      name,
      source: 'ai',
      per100g: item.per100g,
      units: [],
      defaultAmount: amount,
      densityGPerMl: null,
      ingredients: [],
    },
    amount,
    alternatives: otherFoods.slice(0, MAX_ALTERNATIVE_COUNT).map((food) => ({ food, amount })),
  };
}
