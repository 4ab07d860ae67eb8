import type { Language } from '@tarelka/core/platform/common/language';

export interface SampleRecipe {
  title: string;
  ingredients: string[];
  steps: string[];
}

export const SAMPLE_RECIPES: Record<Language, SampleRecipe> = {
  en: {
    title: 'Red lentil soup',
    ingredients: [
      '250 g red lentils',
      '2 carrots',
      '1 onion',
      '2 tbsp olive oil',
      '400 g tomatoes',
    ],
    steps: [
      'Chop the onion and the carrots, then fry them in the oil for 5 minutes.',
      'Add the lentils and the tomatoes and cover with water.',
      'Simmer for 25 minutes and blend until smooth.',
    ],
  },
  ru: {
    title: 'Сырники',
    ingredients: ['Творог 500 г', 'Яйца 2 шт.', 'Мука 60 г', 'Сахар 30 г', 'Соль по вкусу'],
    steps: [
      'Разомните творог вилкой и смешайте его с яйцами, сахаром и солью.',
      'Всыпьте муку и сформируйте восемь лепешек.',
      'Обжарьте по 4 минуты с каждой стороны.',
    ],
  },
};

const LABELS = {
  en: ['Serves 4', 'Ingredients', 'Method'],
  ru: ['На 4 порции', 'Ингредиенты', 'Приготовление'],
};

export function formatSampleText(language: Language, recipe = SAMPLE_RECIPES[language]): string {
  const [servings, ingredientsHeading, stepsHeading] = LABELS[language];
  return [
    recipe.title,
    servings,
    '',
    ingredientsHeading,
    ...recipe.ingredients,
    '',
    stepsHeading,
    ...recipe.steps.map((step, index) => `${index + 1}. ${step}`),
  ].join('\n');
}
