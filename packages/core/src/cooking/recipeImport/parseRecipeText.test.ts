import { describe, expect, test } from 'vitest';
import { hasRecipeContent } from './extractedRecipe';
import { parseRecipeText } from './parseRecipeText';

function summarizeRecipe(text: string) {
  const { title, ingredients, steps } = parseRecipeText(text);
  return { title, ingredients: ingredients.map(({ line }) => line), steps };
}

describe('an English recipe', () => {
  const expected = {
    title: 'Pancakes',
    ingredients: ['2 eggs', '1.5 cups milk', '150 g flour', 'Salt'],
    steps: ['Whisk everything until smooth.', 'Fry for 2 minutes on each side.'],
  };
  const plainText = `Pancakes\n\nIngredients\n${expected.ingredients.join('\n')}\n\nMethod\n${expected.steps.join('\n')}`;

  test.each(
    Object.entries({
      'plain headings': plainText,
      'a byte order mark, CRLF and indentation': `\uFEFF${plainText.replaceAll('\n', ' \r\n\t')}`,
      'an empty line after each line': plainText.replaceAll('\n', '\n\n'),
      'non-breaking spaces': plainText.replaceAll(' ', '\u00A0'),
      'no headings': [expected.title, ...expected.ingredients, ...expected.steps].join('\n'),
      Markdown:
        '# Pancakes\n## Ingredients\n- [ ] 2 eggs\n- 1.5 cups **milk**\n* 150 g [flour](https://example.com)\n* Salt\n---\n## Directions:\n1. Whisk everything until smooth.\n2) Fry for 2 minutes on each side.',
      'emoji, hashtags and a promotion':
        '🥞 Pancakes! So fluffy 😍\n.\n🛒 INGREDIENTS:\n✅ 2 eggs\n✅ 1.5 cups milk\n✅ 150 g flour\n✅ Salt\n\n1️⃣ Whisk everything 🥣 until smooth ✨.\n2️⃣ Fry for 2 minutes on each side.\n\nFollow me for more!\n#pancakes #breakfast',
      'one line':
        'Pancakes Ingredients: 2 eggs, 1.5 cups milk, 150 g flour, Salt. Method: 1. Whisk everything until smooth. 2. Fry for 2 minutes on each side. #fyp',
      'step labels, wrapped lines and notes':
        'Pancakes\nPrep time: 5 min\nWhat you’ll need\n2 eggs\n1.5 cups milk\n150 g flour\nSalt\nInstructions\nStep 1\nWhisk every-\nthing until smooth.\nStep 2\nFry for\n2 minutes on each side.\nNotes\nThey freeze well for a month.',
      'a copied table': plainText
        .replace('2 ', '2\n')
        .replace('cups ', 'cups\n')
        .replace(' g ', ' g\n'),
      'the steps first': `Pancakes\nSteps\n${expected.steps.join('\n')}\nIngredients\n${expected.ingredients.join('\n')}`,
    }),
  )('is read with %s', (_, text) => {
    expect(summarizeRecipe(text)).toEqual(expected);
  });
});

describe('a Russian recipe', () => {
  const expected = {
    title: 'Блины',
    ingredients: ['Яйца — 2 шт.', 'Молоко 0,5 л', '3 ст. л. муки', 'соль по вкусу'],
    steps: ['Взбиваем яйца с молоком', 'Добавить муку и жарить 2 минуты'],
  };
  const [ingredients, steps] = [expected.ingredients.join('\n'), expected.steps.join('\n')];

  test.each(
    Object.entries({
      headings: `Блины\nИнгредиенты (на 4 порции):\n${ingredients}\nСпособ приготовления:\n${steps}`,
      'no headings': `Блины\n${ingredients}\n${steps}`,
      'a misspelled heading and nutrition': `Рецепт: Блины\nКБЖУ на 100 г: 150/6/5/20\nИнгридиенты\n${ingredients}\nГотовим:\n${steps}`,
      'an enumeration': `Блины\nНам понадобится: ${expected.ingredients.join(', ')}.\nШаг 1. ${expected.steps.join('\nШаг 2. ')}`,
    }),
  )('is read with %s', (_, text) => {
    expect(summarizeRecipe(text)).toEqual(expected);
  });
});

test('subheadings become the sections of the ingredients below them', () => {
  const { ingredients, steps } = parseRecipeText(
    'Pie\nFor the dough\n200 g flour\n100 g butter\nRub together and chill.\nFilling:\n3 apples\n50 g sugar\nBake for 40 minutes.',
  );
  expect(ingredients.map(({ section }) => section)).toEqual([
    'For the dough',
    'For the dough',
    'Filling',
    'Filling',
  ]);
  expect(steps).toEqual(['Rub together and chill.', 'Bake for 40 minutes.']);
});

test.each([
  [
    '3 ingredient cookies\n2 bananas\n1 cup oats\nMash and bake.',
    '3 ingredient cookies',
    ['2 bananas', '1 cup oats'],
  ],
  [
    'Pie -200g flour -3 apples -sugar Mash and bake. #pie',
    'Pie',
    ['200g flour', '3 apples', 'sugar'],
  ],
  [
    'Pie: 200 g flour, 3 apples, sugar. Mash and bake.',
    'Pie',
    ['200 g flour', '3 apples', 'sugar'],
  ],
  [
    'Pie\n2 eggs\n1 cup all-\npurpose flour\nMash and bake.',
    'Pie',
    ['2 eggs', '1 cup all-purpose flour'],
  ],
  ['Pie\nFlour\nApples\nSugar\n\nMash and bake.', 'Pie', ['Flour', 'Apples', 'Sugar']],
  [
    'Pie\n1 can corn, drained, 2 tbsp kept\nRoast chicken\n2 eggs\nMash and bake.',
    'Pie',
    ['1 can corn, drained, 2 tbsp kept', 'Roast chicken', '2 eggs'],
  ],
])('the ingredients of %j are told from its title and step', (text, title, ingredients) => {
  expect(summarizeRecipe(text)).toEqual({ title, ingredients, steps: ['Mash and bake.'] });
});

test.each([
  ['Serves 4-6 | Prep: 10 min | Cook: 1 hr 5 min', 4, 75],
  ['Makes 12 muffins\nPrep time 10 minutes\nTotal time: 1½ hours', 12, 90],
  ['На 2 порции\nВремя приготовления: 1 ч 20 мин', 2, 80],
])('"%s" gives the servings and the total time', (facts, servings, minutes) => {
  expect(parseRecipeText(`Dish\n${facts}\n2 eggs\n100 g rice`)).toMatchObject({
    servings,
    minutes,
    ingredients: { length: 2 },
  });
});

test.each([
  '',
  'See you at 7 tomorrow. I will bring 2 friends.',
  'Отличный день на море!\n#отпуск',
  '1\n2\n3',
])('"%s" is not a recipe', (text) => {
  expect(hasRecipeContent(parseRecipeText(text))).toBe(false);
});

test.each([
  [['Белки — 3 шт', 'Сахар — 150 г'], []],
  [['Сахар — 150 г', 'Белки — 100 г'], []],
  [['Сахар — 150 г', 'Для подачи сметана'], []],
  [
    ['100 g oats', 'Protein 1 scoop'],
    ['Protein 30 g', 'Fat 8 g'],
  ],
])('the ingredients %j are kept and the figures %j dropped', (ingredients, figures) => {
  const text = ['Dish', 'Ingredients', ...ingredients, ...figures, 'Steps', 'Mix.'].join('\n');
  expect(summarizeRecipe(text).ingredients).toEqual(ingredients);
});

test('a numbered step that only states a duration is a step, not the total time', () => {
  expect(
    parseRecipeText('Dish\n2 eggs\n100 g rice\nSteps\n1. Mix.\n2. Chill: 2 hours'),
  ).toMatchObject({ steps: ['Mix.', 'Chill: 2 hours'], minutes: null });
});

test('an ingredient that is named like a unit keeps its own line', () => {
  const lines = ['1/3 cup molasses', '1/8 tsp cloves', '2 cups flour'];
  const { ingredients } = parseRecipeText(['Ingredients', ...lines, 'Method', 'Bake.'].join('\n'));
  expect(ingredients.map(({ line }) => line)).toEqual(lines);
});
