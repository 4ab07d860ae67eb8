import {
  defineModelTask,
  type AiTaskInput,
  type Attachment,
  type ModelTask,
} from '@tarelka/core/account/ai/aiService';
import {
  readRecipeTextTask,
  readRecipeVideoTask,
} from '@tarelka/core/cooking/recipeImport/modelTasks';
import {
  lighteningModelTask,
  translationModelTask,
} from '@tarelka/core/cooking/recipes/modelTasks';
import type { RecipeContent } from '@tarelka/core/cooking/recipes/recipe';
import { extractRecipeText } from '@tarelka/core/cooking/recipes/recipeTranslation';
import { proposeFoodsTask } from '@tarelka/core/cooking/suggestions/modelTask';
import { identifyPhotoTask, identifyPhrasesTask } from '@tarelka/core/diary/capture/modelTasks';
import { coachModelTask } from '@tarelka/core/health/coach/modelTask';
import { z } from 'zod';

/** At least 5,000 tokens with any common tokenizer, like the longest page that an import sends. */
const FILLER_TEXT = 'add one more egg . '.repeat(1000);
const MARKER_NUMBERS = { first: 417, last: 952 };

const contextLengthTask = defineModelTask({
  name: 'context-length',
  input: z.object({}),
  output: z.object({ first: z.int().min(0).max(999), last: z.int().min(0).max(999) }),
  maxOutputTokens: 100,
  buildPrompt: () => ({
    instructions: 'Copy the numbers "first" and "last" from the data.',
    data: { first: MARKER_NUMBERS.first, filler: FILLER_TEXT, last: MARKER_NUMBERS.last },
  }),
  isReplyValid: ({ first, last }) => first === MARKER_NUMBERS.first && last === MARKER_NUMBERS.last,
});

const RECIPE: RecipeContent = {
  title: 'Fried eggs',
  language: 'en',
  servings: 1,
  minutes: 5,
  meals: ['breakfast'],
  ingredients: Object.entries({ '2 eggs': 100, '20 g butter': 20 }).map(([line, grams]) => ({
    line,
    grams,
    section: null,
    quantity: null,
    unit: null,
    food: null,
  })),
  steps: ['Melt the butter in a pan.', 'Fry the eggs for 3 minutes.'],
  tags: [],
  cookedGrams: null,
  illustration: null,
  photoMediaIds: [],
  videoMediaId: null,
  sourceUrl: null,
  sourceAuthor: null,
  sourceRecipeId: null,
  publishedNutrition: null,
};

export interface TaskSample {
  task: ModelTask;
  input: unknown;
}

function defineSample<Task extends ModelTask>(task: Task, input: AiTaskInput<Task>): TaskSample {
  return { task, input };
}

/** Lists one input for every model task, and a probe of the server's context length. */
export function listTaskSamples(photo: Attachment): TaskSample[] {
  const recipeText = extractRecipeText(RECIPE);
  return [
    defineSample(identifyPhrasesTask, { phrases: ['a bowl of laksa', 'два сырника'] }),
    defineSample(identifyPhotoTask, { photo, note: '' }),
    defineSample(readRecipeTextTask, {
      text: [RECIPE.title, ...recipeText.lines, ...RECIPE.steps].join('\n'),
      images: [],
    }),
    defineSample(readRecipeVideoTask, { frames: [photo, photo] }),
    defineSample(translationModelTask, { text: recipeText, language: 'ru' }),
    defineSample(lighteningModelTask, { recipe: RECIPE, changes: [] }),
    defineSample(proposeFoodsTask, {
      language: 'en',
      meal: 'dinner',
      remaining: { kcal: 700, protein: 45, carbs: 70, fat: 22, sugar: 30, fiber: 12 },
      avoided: [],
      alreadySuggested: [],
    }),
    defineSample(coachModelTask, {
      language: 'en',
      preference: 'Something gentle',
      workouts: [],
      context: {
        activity: 1.375,
        goal: 'maintain',
        date: '2026-06-12',
        isRestDay: false,
        hasRecentDiary: true,
        recentGaps: [],
        waterTargetMl: 2100,
        plannedMeals: [],
      },
    }),
    defineSample(contextLengthTask, {}),
  ];
}
