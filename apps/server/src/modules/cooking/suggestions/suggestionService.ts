import { loadCatalog } from '@tarelka/catalog/loadCatalog';
import type { AiTaskOutput } from '@tarelka/core/account/ai/aiService';
import { createAvoidMatcher } from '@tarelka/core/cooking/household/avoidMatcher';
import { createFoodCandidate } from '@tarelka/core/cooking/suggestions/candidates';
import type { suggestFoodsTask } from '@tarelka/core/cooking/suggestions/endpoints';
import { proposeFoodsTask } from '@tarelka/core/cooking/suggestions/modelTask';
import {
  computeBudgetKcal,
  MIN_BUDGET_KCAL,
  rateCandidate,
} from '@tarelka/core/cooking/suggestions/suggestions';
import { TARGET_KEY_BY_NUTRIENT } from '@tarelka/core/diary/targets/targets';
import type { Catalog, CatalogFood } from '@tarelka/core/food/catalog/catalogTypes';
import { createGramAmount } from '@tarelka/core/food/foods/amount';
import { MAIN_NUTRIENT_KEYS } from '@tarelka/core/food/nutrition/nutrientRegistry';
import { parseMeal } from '@tarelka/core/food/parsing/parseMeal';
import { buildRecord } from '@tarelka/core/platform/common/collections';
import type { z } from 'zod';
import type { FallbackModel } from '../../account/ai/fallbackModel';

const MAX_SUGGESTION_COUNT = 4;

/** Reference foods do not qualify: their allergen groups are unknown. */
function findCuratedFood(catalog: Catalog, name: string): CatalogFood | undefined {
  const { items, unrecognized } = parseMeal(name, { catalog, language: 'en' });
  const [item] = items;
  if (!item || items.length > 1 || unrecognized.length > 0 || item.confidence === 'low')
    return undefined;
  const food = catalog.getFood(item.food.id);
  return food?.kind === 'reference' ? undefined : food;
}

/** The model only names foods. The catalog gives their nutrients, and the rules filter them. */
export async function suggestFoods(
  input: z.output<typeof suggestFoodsTask.input>,
  model: FallbackModel,
): Promise<AiTaskOutput<typeof suggestFoodsTask>> {
  const { language, meal, totals, targets, avoidList, excludedFoodIds } = input;
  const budgetKcal = computeBudgetKcal(input);
  if (budgetKcal < MIN_BUDGET_KCAL) return { items: [] };
  const catalog = loadCatalog();
  const reply = await model.runTask(proposeFoodsTask, {
    language,
    meal,
    remaining: buildRecord(MAIN_NUTRIENT_KEYS, (key) =>
      Math.round(
        key === 'kcal'
          ? budgetKcal
          : Math.max(0, targets[TARGET_KEY_BY_NUTRIENT[key]] - (totals[key] ?? 0)),
      ),
    ),
    avoided: avoidList.map((term) => ('preset' in term ? term.preset : term.text)),
    alreadySuggested: excludedFoodIds.flatMap((id) => catalog.getFood(id)?.name.en ?? []),
  });
  const avoidMatcher = createAvoidMatcher(avoidList, catalog);
  const usedFoodIds = new Set(excludedFoodIds);
  const items = reply.items.flatMap(({ name, grams }) => {
    const food = findCuratedFood(catalog, name);
    if (!food || usedFoodIds.has(food.id) || avoidMatcher.isFoodAvoided(food)) return [];
    usedFoodIds.add(food.id);
    const amount = createGramAmount(Math.round(grams / 10) * 10);
    return rateCandidate(createFoodCandidate(food, amount), input) ? { food, amount } : [];
  });
  return { items: items.slice(0, MAX_SUGGESTION_COUNT) };
}
