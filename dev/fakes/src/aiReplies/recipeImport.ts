import {
  readRecipeTextTask,
  readRecipeVideoTask,
} from '@tarelka/core/cooking/recipeImport/modelTasks';
import { defineFakeReply, type FakeReply } from '../FakeAiService';

export const fakeReplies: FakeReply[] = [
  // An empty reply never replaces the result of the product's own code.
  defineFakeReply(readRecipeTextTask, () => ({
    title: '',
    ingredients: [],
    steps: [],
    servings: null,
    minutes: null,
  })),
  defineFakeReply(readRecipeVideoTask, () => ({
    title: 'Tomato omelette',
    ingredients: ['3 eggs', '1 tomato', '1 tsp butter', 'Salt to taste'],
    steps: [
      'Beat the eggs with the salt.',
      'Fry the chopped tomato in the butter for 2 minutes.',
      'Pour in the eggs and cook for 4 minutes.',
    ],
    servings: 1,
    minutes: 10,
  })),
];
