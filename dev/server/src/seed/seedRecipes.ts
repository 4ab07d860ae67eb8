import { loadCatalog } from '@tarelka/catalog/loadCatalog';
import { applyCookingMethod } from '@tarelka/core/cooking/recipes/cookingMethod';
import { matchIngredientLines } from '@tarelka/core/cooking/recipes/ingredientLines';
import {
  COLLECTION_SCOPES,
  createEmptyContent,
  type RecipeContent,
  type SavedCollection,
} from '@tarelka/core/cooking/recipes/recipe';
import { addDays } from '@tarelka/core/platform/common/dates';
import type { SeedContext } from './seedContext';

interface SeedRecipe extends Partial<RecipeContent> {
  collection: SavedCollection;
  lines: string[];
}

const RECIPES: SeedRecipe[] = [
  {
    collection: 'family',
    title: 'Бабушкина шарлотка',
    language: 'ru',
    servings: 8,
    minutes: 55,
    meals: ['snack'],
    tags: ['Weekend'],
    illustration: 'baked-apple-oats',
    lines: [
      '4 яйца',
      'Сахар 160 г',
      '160 г муки',
      '4 яблока',
      'Корица ½ ч. л.',
      '10 г сливочного масла',
    ],
    steps: [
      'Разогрейте духовку до 180 °C. Смажьте форму маслом и выложите ломтики яблок с корицей.',
      'Взбивайте яйца с сахаром 7 минут до пышной пены и осторожно вмешайте муку.',
      'Залейте яблоки тестом и выпекайте 40 минут, не открывая духовку.',
    ],
  },
  {
    collection: 'family',
    title: 'Friday honey-garlic chicken',
    servings: 4,
    minutes: 30,
    meals: ['dinner'],
    tags: ['Kids love it'],
    illustration: 'chicken-stir-fry',
    lines: [
      '600 g skinless chicken thighs',
      '1 tbsp sunflower oil',
      '1 1/4 cups rice',
      '400 g broccoli',
      'Sauce:',
      '3 tbsp soy sauce',
      '2 tbsp honey',
      '4 cloves garlic, crushed',
    ],
    steps: [
      'Boil the rice for 12 minutes and steam the broccoli over it for the last 5 minutes.',
      'Fry the chicken in the oil for 6 minutes on each side.',
      'Mix the sauce, pour it into the pan and simmer for 3 minutes, until sticky.',
    ],
  },
  {
    collection: 'personal',
    title: 'Desk lunch egg salad',
    servings: 2,
    minutes: 15,
    meals: ['lunch'],
    tags: ['Work lunch', 'Quick'],
    illustration: 'avocado-egg-toast',
    lines: [
      '5 eggs',
      '3 tbsp mayonnaise',
      '1 cucumber',
      '2 tbsp chopped dill',
      '4 slices rye bread',
      'Salt, to taste',
    ],
    steps: [
      'Boil the eggs for 10 minutes and cool them in cold water.',
      'Chop the eggs and cucumber and mix with the mayonnaise, dill and salt. Pack the bread separately.',
    ],
  },
  {
    collection: 'personal',
    title: 'Crispy fried drumsticks',
    servings: 4,
    minutes: 40,
    tags: ['Weekend'],
    sourceAuthor: 'Example Kitchen',
    publishedNutrition: {
      kcal: 980,
      protein: 38,
      fat: 72,
      carbs: 40,
      servings: 4,
      isSelected: null,
    },
    lines: [
      '1 kg chicken drumsticks',
      '1 tsp salt',
      '2 tsp paprika',
      '200 g flour, for dredging',
      '1 l sunflower oil, for frying',
    ],
    steps: [
      'Rub the drumsticks with the salt and 2 tsp paprika, then dredge them in the flour.',
      'Heat the oil to 170 °C and fry the drumsticks in batches for 14 minutes.',
      'Drain on a rack for 5 minutes.',
    ],
  },
];

export async function seedRecipes({ demoUser, today }: SeedContext): Promise<void> {
  for (const [index, { collection, lines, language = 'en', ...fields }] of RECIPES.entries()) {
    const ingredients = matchIngredientLines(lines, { catalog: loadCatalog(), language });
    const content = { ...createEmptyContent(language), ...fields, ingredients };
    await demoUser.saveRecords(
      'recipes',
      [
        {
          ...content,
          ingredients: applyCookingMethod(content, loadCatalog()),
          visibility: 'private',
          createdAt: `${addDays(today, index - RECIPES.length)}T12:00:00.000Z`,
        },
      ],
      COLLECTION_SCOPES[collection],
    );
  }
}
