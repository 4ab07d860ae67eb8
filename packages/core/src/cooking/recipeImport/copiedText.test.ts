import { expect, test } from 'vitest';
import { parseRecipeText } from './parseRecipeText';

const title = 'Leek gratin';
const ingredients = ['4 leeks', '200 ml cream', '100 g cheese', '2 tbsp butter'];
const steps = ['Slice the leeks.', 'Bake everything for 30 minutes.'];
const body = [...ingredients, ...steps].join('\n');

function parseText(text: string) {
  const recipe = parseRecipeText(text);
  return {
    ...recipe,
    ingredients: recipe.ingredients.map(({ line }) => line),
    sections: recipe.ingredients.map(({ section }) => section),
  };
}

test.each([
  'Prep 10 min\nCook 40 min\nServes 4',
  'Serves\n4\nPrep\n10 mins\nCook\n40 mins',
  'Total Time:\n50 minutes mins\nServings:\n4',
  'PREP TIME\tCOOK TIME\tSERVES\n10 min\t40 min\t4',
  'Время приготовления\n50 минут\nКоличество порций\n4',
])('reads the facts %j', (facts) => {
  expect(parseText(`${title}\n${facts}\n${body}`)).toMatchObject({
    servings: 4,
    minutes: 50,
    ingredients,
    steps,
  });
});

test.each(
  Object.entries({
    'the controls of a page': `${title}\nIngredients\n1x 2x 3x\nUS Customary - Metric\n${ingredients.join('\n')}\nAdd to shopping list\nMethod\n${steps.join('\n')}`,
    'WhatsApp prefixes': `[10/01/2027, 18:02] Mum: ${title}\n[10/01/2027, 18:03] Mum: ${body}`,
    'Telegram prefixes': `Mum, [10.01.2027 18:02]\n${title}\n\nMum, [10.01.2027 18:03]\n${body}`,
    'the header of an email': `${title}\nFrom: Dad\n${body}\nSent from my phone`,
    'Markdown and remarks': `Sure! Here it is:\n\n## ${title}\n\n${body.replace('leeks', '*leeks*')}\n\nLet me know how it goes!`,
    'two columns': `${title}\n${ingredients[0]}     ${ingredients[1]}\n${ingredients[2]}\t${ingredients[3]}\n${steps.join('\n')}`,
    'a yield in a title in capitals': `LEEK GRATIN (serves 4)\n${body}`,
  }),
)('reads a text with %s', (_name, text) => {
  expect(parseText(text)).toMatchObject({ title, ingredients, steps });
});

test('"Dry ingredients:" names a group', () => {
  const text =
    'Cake\nWet ingredients:\n2 eggs\n100 ml milk\nDry ingredients:\n200 g flour\nMix and bake.';
  expect(parseText(text).sections).toEqual([
    'Wet ingredients',
    'Wet ingredients',
    'Dry ingredients',
  ]);
});

test('a line in capitals with an abbreviated unit is no heading', () => {
  const lines = ['200 г муки', 'Ч. Л. СОЛИ', '2 яйца'];
  expect(parseText(`Лапша\nИнгредиенты\n${lines.join('\n')}`).ingredients).toEqual(lines);
});

test('a copied table joins amounts without a number to their foods', () => {
  const text =
    'Борщ\nИнгредиенты\nСвёкла\n2 шт.\nСоль\nпо вкусу\nСметана\nдля подачи\nСварите бульон.';
  expect(parseText(text).ingredients).toEqual([
    'Свёкла 2 шт.',
    'Соль по вкусу',
    'Сметана для подачи',
  ]);
});

test('an enumeration is split above steps in the first person plural', () => {
  expect(
    parseText(
      'Окрошка\nяйца 4шт, огурцы 3шт, квас 1,5л, укроп\nвсё режем кубиком\nзаливаем квасом',
    ),
  ).toMatchObject({
    ingredients: ['яйца 4шт', 'огурцы 3шт', 'квас 1,5л', 'укроп'],
    steps: ['всё режем кубиком', 'заливаем квасом'],
  });
});

test('an emoji separates a time from the servings', () => {
  expect(parseText(`${title}\n⏱ 45 мин 👥 4 порц.\n${body}`)).toMatchObject({
    minutes: 45,
    servings: 4,
    ingredients,
  });
});

test('a label without a value does not take the first ingredient', () => {
  const recipe = parseText(`${title}\nServings\n2 eggs\n${body}`);
  expect(recipe.servings).toBeNull();
  expect(recipe.ingredients).toContain('2 eggs');
});

test('a step that ends in "dry ingredients:" starts no ingredient list', () => {
  const text = [
    title,
    'Ingredients',
    ...ingredients,
    'Method',
    'Combine the dry ingredients:',
    'flour and salt.',
    ...steps,
  ];
  expect(parseText(text.join('\n'))).toMatchObject({
    ingredients,
    steps: ['Combine the dry ingredients: flour and salt.', ...steps],
  });
});
