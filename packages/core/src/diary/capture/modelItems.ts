import type { Catalog } from '../../food/catalog/catalogTypes';
import { createGramAmount } from '../../food/foods/amount';
import type { Food } from '../../food/foods/food';
import { parseMeal } from '../../food/parsing/parseMeal';
import type { MealItem } from '../../food/parsing/parserTypes';
import { LANGUAGES, type LocalizedText } from '../../platform/common/language';
import type { ModelItem } from './modelTasks';

/** A partial name match is accepted when its energy is within this fraction of the model's. */
const ENERGY_TOLERANCE = 0.3;

function findCatalogFood(
  catalog: Catalog,
  name: LocalizedText,
  kcalPer100g: number,
): Food | undefined {
  const matches = LANGUAGES.flatMap((language) => {
    const { items, unrecognized } = parseMeal(name[language], { catalog, language });
    return items.length === 1 && unrecognized.length === 0 ? items : [];
  });
  const hasSimilarEnergy = ({ food }: MealItem): boolean =>
    Math.abs(food.per100g.kcal - kcalPer100g) <= kcalPer100g * ENERGY_TOLERANCE;
  const match =
    matches.find(({ confidence }) => confidence === 'high') ??
    matches.find((candidate) => candidate.confidence === 'medium' && hasSimilarEnergy(candidate));
  return match?.food;
}

/** The model supplies the name and mass. Its nutrients are used only when the catalog has no match. */
export function resolveModelItem(catalog: Catalog, item: ModelItem, text: string): MealItem {
  const name = { en: item.nameEn, ru: item.nameRu };
  const amount = createGramAmount(Math.round(item.grams));
  const food = findCatalogFood(catalog, name, item.per100g.kcal) ?? {
    id: `ai:${item.nameEn}`,
    name,
    source: 'ai',
    per100g: item.per100g,
    units: [],
    defaultAmount: amount,
    densityGPerMl: null,
    ingredients: [],
  };
  return { text, food, amount, isAmountStated: true, confidence: item.confidence };
}
