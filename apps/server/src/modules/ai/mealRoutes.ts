import { loadCatalog } from '@tarelka/catalog/loadCatalog';
import { ApiError } from '@tarelka/core/api/errors';
import {
  estimatePhotoTask,
  parseMealTask,
  type MealEstimate,
} from '@tarelka/core/capture/mealTasks';
import { computeItemNutrients } from '@tarelka/core/capture/mealReview';
import { resolveModelItem } from '@tarelka/core/capture/modelItems';
import { identifyPhotoTask, identifyPhrasesTask } from '@tarelka/core/capture/modelTasks';
import type { Language } from '@tarelka/core/common/language';
import { getAmountGrams } from '@tarelka/core/foods/amount';
import { parseMeal } from '@tarelka/core/parsing/parseMeal';
import type { ParsedMeal } from '@tarelka/core/parsing/parserTypes';
import type { FastifyInstance } from 'fastify';
import { getOwnMedia, readMediaBytes } from '../media/service';
import type { FallbackModel } from './fallbackModel';
import { registerAiTask } from './registerAiTask';
import { loadUserFoodIndex } from './userFoodRepository';

const TASK_OPTIONS = { isOutputEmpty: ({ items }: MealEstimate) => items.length === 0 };

function serializeMeal({ items, unrecognized }: ParsedMeal, language: Language): MealEstimate {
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
  meal: ParsedMeal,
  model: FallbackModel,
): Promise<ParsedMeal> {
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
