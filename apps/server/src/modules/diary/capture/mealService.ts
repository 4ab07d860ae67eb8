import { loadCatalog } from '@tarelka/catalog/loadCatalog';
import type { AiTaskOutput, Attachment } from '@tarelka/core/account/ai/aiService';
import { applyChanges } from '@tarelka/core/diary/capture/mealReview';
import type {
  EstimatedItem,
  estimatePhotoTask,
  parseMealTask,
  PhraseMatch,
} from '@tarelka/core/diary/capture/mealTasks';
import { resolveModelItem } from '@tarelka/core/diary/capture/modelItems';
import { identifyPhotoTask } from '@tarelka/core/diary/capture/modelTasks';
import { createParsedRows } from '@tarelka/core/diary/capture/parseReview';
import { createRefinements, listDoubtfulRows } from '@tarelka/core/diary/capture/refinements';
import type { FoodRow, ReviewRow } from '@tarelka/core/diary/capture/reviewRows';
import { getAmountGrams } from '@tarelka/core/food/foods/amount';
import { computeNutrients } from '@tarelka/core/food/nutrition/nutrients';
import { parseMeal } from '@tarelka/core/food/parsing/parseMeal';
import type { FoodChoice, ParserOptions } from '@tarelka/core/food/parsing/parserTypes';
import { ApiError } from '@tarelka/core/platform/api/errors';
import type { Language } from '@tarelka/core/platform/common/language';
import type { Database } from '../../../database/connection';
import type { FallbackModel } from '../../account/ai/fallbackModel';
import { estimatePhrases, matchPhrasesToProducts } from './phraseService';
import type { UsualFood } from './usualFoodRepository';

function describeChoice(
  { food, amount }: FoodChoice,
  language: Language,
): Pick<EstimatedItem, 'name' | 'grams' | 'nutrients'> {
  const grams = getAmountGrams(amount);
  return { name: food.name[language], grams, nutrients: computeNutrients(food.per100g, grams) };
}

function serializeRow(row: FoodRow, language: Language): EstimatedItem {
  return {
    ...row,
    ...describeChoice(row, language),
    alternatives: [...row.alternatives],
    isAmountStated: row.statedAmount !== null,
    confidence: row.needsReview ? 'low' : 'high',
  };
}

/** Resolves `text` with the parser, then the products, then the model. */
export async function estimateMealText(
  database: Database,
  model: FallbackModel,
  text: string,
  options: ParserOptions,
): Promise<AiTaskOutput<typeof parseMealTask>> {
  const meal = parseMeal(text, options);
  let rows: ReviewRow[] = createParsedRows(text, meal, options);
  let hasModelFailed = false;
  const listPhrases = (): string[] => listDoubtfulRows(rows).map((row) => row.text);
  const applyMatches = (matches: PhraseMatch[], origin: 'product' | 'model'): void => {
    rows = applyChanges(rows, { refinements: createRefinements(rows, matches, origin), edits: {} });
  };

  applyMatches(await matchPhrasesToProducts(database, listPhrases(), options), 'product');
  if (model.isAvailable && listPhrases().length > 0) {
    try {
      applyMatches(await estimatePhrases(model, listPhrases()), 'model');
    } catch (error) {
      // A model failure fails the request only when nothing else was found.
      const hasResult = rows.some(({ kind }) => kind === 'food') || meal.quickItems.length > 0;
      if (!(error instanceof ApiError) || !hasResult) throw error;
      hasModelFailed = true;
    }
  }
  return {
    ...meal,
    items: rows.flatMap((row) => (row.kind === 'food' ? serializeRow(row, options.language) : [])),
    unrecognized: rows.flatMap((row) => (row.kind === 'unresolved' ? row.text : [])),
    hasModelFailed,
  };
}

export async function estimateMealPhoto(
  model: FallbackModel,
  input: { photo: Attachment; note: string; usualFoods: UsualFood[] },
  language: Language,
): Promise<AiTaskOutput<typeof estimatePhotoTask>> {
  const { items, titleEn, titleRu } = await model.runTask(identifyPhotoTask, input);
  return {
    title: titleEn && titleRu ? { en: titleEn, ru: titleRu } : null,
    unrecognized: [],
    items: items.map((item) => {
      const choice = resolveModelItem(loadCatalog(), item);
      return {
        ...choice,
        ...describeChoice(choice, language),
        text: '',
        isAmountStated: true,
        confidence: item.confidence,
        needsReview: item.confidence === 'low',
      };
    }),
  };
}
