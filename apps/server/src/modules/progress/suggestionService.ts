import { loadCatalog } from '@tarelka/catalog/loadCatalog';
import type { AiTaskOutput } from '@tarelka/core/ai/aiService';
import type { Catalog, CatalogFood } from '@tarelka/core/catalog/catalogTypes';
import { createGramAmount } from '@tarelka/core/foods/amount';
import { createAvoidMatcher } from '@tarelka/core/household/avoidMatcher';
import { buildRecord } from '@tarelka/core/common/collections';
import { NUTRIENT_KEYS } from '@tarelka/core/nutrition/nutrients';
import { parseMeal } from '@tarelka/core/parsing/parseMeal';
import { TARGET_KEY_BY_NUTRIENT } from '@tarelka/core/profile/targets';
import { createFoodCandidate } from '@tarelka/core/review/candidates';
import type { suggestFoodsTask } from '@tarelka/core/review/endpoints';
import { proposeFoodsTask } from '@tarelka/core/review/modelTask';
import {
  computeBudgetKcal,
  MIN_BUDGET_KCAL,
  rateCandidate,
} from '@tarelka/core/review/suggestions';
import type { z } from 'zod';
import type { FallbackModel } from '../ai/fallbackModel';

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
    remaining: buildRecord(NUTRIENT_KEYS, (key) =>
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
