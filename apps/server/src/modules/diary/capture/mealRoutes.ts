import { loadCatalog } from '@tarelka/catalog/loadCatalog';
import { computeItemNutrients } from '@tarelka/core/diary/capture/mealReview';
import {
  estimatePhotoTask,
  parseMealTask,
  type MealEstimate,
} from '@tarelka/core/diary/capture/mealTasks';
import { resolveModelItem } from '@tarelka/core/diary/capture/modelItems';
import { identifyPhotoTask, identifyPhrasesTask } from '@tarelka/core/diary/capture/modelTasks';
import { getAmountGrams } from '@tarelka/core/food/foods/amount';
import { parseMeal } from '@tarelka/core/food/parsing/parseMeal';
import type { MealItem } from '@tarelka/core/food/parsing/parserTypes';
import { ApiError } from '@tarelka/core/platform/api/errors';
import type { Language } from '@tarelka/core/platform/common/language';
import type { FastifyInstance } from 'fastify';
import type { FallbackModel } from '../../account/ai/fallbackModel';
import { registerAiTask } from '../../account/ai/registerAiTask';
import { getOwnMedia, readMediaBytes } from '../../platform/media/service';
import { loadUserFoodIndex } from './userFoodRepository';

const TASK_OPTIONS = { isOutputEmpty: ({ items }: MealEstimate) => items.length === 0 };

interface EstimatedMeal {
  items: MealItem[];
  unrecognized: string[];
}

function serializeMeal({ items, unrecognized }: EstimatedMeal, language: Language): MealEstimate {
  return {
    unrecognized,
    items: items.map((item) => ({
      ...item,
      name: item.food.name[language],
      grams: getAmountGrams(item.amount),
      nutrients: computeItemNutrients(item),
    })),
  };
}

/** A model failure fails the request only when the parser found nothing either. */
async function identifyUnrecognizedPhrases(
  meal: EstimatedMeal,
  model: FallbackModel,
): Promise<EstimatedMeal> {
  const phrases = meal.unrecognized;
  if (phrases.length === 0 || !model.isAvailable) return meal;
  const reply = await (meal.items.length > 0
    ? model.runOptionalTask(identifyPhrasesTask, { phrases })
    : model.runTask(identifyPhrasesTask, { phrases }));
  const modelItems = reply?.items ?? [];
  return {
    items: [
      ...meal.items,
      ...modelItems.map((item) =>
        resolveModelItem(loadCatalog(), item, phrases[item.phraseIndex] ?? ''),
      ),
    ],
    unrecognized: phrases.filter((_, index) =>
      modelItems.every((item) => item.phraseIndex !== index),
    ),
  };
}

export function registerMealRoutes(server: FastifyInstance): void {
  const { context } = server;

  registerAiTask(
    server,
    parseMealTask,
    async ({ input: { text, language }, user, model }) => {
      const catalog = loadCatalog();
      const userFoodIndex = await loadUserFoodIndex(context, user.id, catalog);
      const meal = parseMeal(text, { ...userFoodIndex, catalog, language });
      return serializeMeal(await identifyUnrecognizedPhrases(meal, model), language);
    },
    TASK_OPTIONS,
  );

  registerAiTask(
    server,
    estimatePhotoTask,
    async ({ input: { mediaId, note, language }, user, model }) => {
      const row = await getOwnMedia(context, user, mediaId);
      if (row.kind !== 'image')
        throw new ApiError(
          415,
          'media_unsupported',
          `media ${mediaId} has kind "${row.kind}"; expected "image"`,
        );
      const photo = { mimeType: row.mimeType, bytes: await readMediaBytes(context, row) };
      const reply = await model.runTask(identifyPhotoTask, { photo, note });
      const items = reply.items.map((item) => resolveModelItem(loadCatalog(), item, ''));
      return serializeMeal({ items, unrecognized: [] }, language);
    },
    TASK_OPTIONS,
  );
}
