import { describe, expect, test } from 'vitest';
import { extractPageRecipe } from './extractPageRecipe';
import { parsePage } from './parsePage';

const ingredients = ['2 leeks', '300 g potatoes', 'Salt and pepper', '750 ml stock'];
const steps = ['Slice the leeks thinly.', 'Boil the potatoes in the stock.', 'Blend until smooth.'];

const buildElements = (tag: string, texts: readonly string[]) =>
  texts.map((text) => `<${tag}>${text}</${tag.split(' ')[0]}>`).join('');
const buildList = (texts: readonly string[], className = '') =>
  `<ul class="${className}">${buildElements('li', texts)}</ul>`;
const stepParagraphs = buildElements('p', steps);

function extractRecipe(content: string, title = 'Leek soup') {
  const menu = buildList(['<a href="/">Home</a>', '<a href="/quick">10 quick dinners</a>']);
  const html = `<body>${menu}<h1>${title}</h1><div class="post">${content}</div></body>`;
  const recipe = extractPageRecipe(parsePage(html));
  return {
    ...recipe,
    ingredients: recipe.ingredients.map(({ line }) => line),
    sections: recipe.ingredients.map(({ section }) => section),
  };
}

test.each(
  Object.entries({
    'lines that are only partly wrapped in elements': `<div>${ingredients[0]}</div>${ingredients.slice(1).join('<br>')}<br><br>${steps[0]}${buildElements('div', steps.slice(1))}`,
    'a credit above the list': `<p><b>Soup</b><br>Adapted from a friend</p><p>${ingredients.join('<br>')}</p>${stepParagraphs}`,
    'entries in bold': `<p><b>${ingredients.join('</b><br><b>')}</b></p>${stepParagraphs}`,
    'preformatted, wrapped text': `<pre>${ingredients.join('\n')}\n\n${steps.join('\n\n').replace(' in the', '\nin the')}</pre>`,
    'a checklist of labels': `<h2>Ingredients</h2><div>${buildElements('label', ingredients)}</div>${stepParagraphs}`,
    'an entry without an amount cell': `<h2>Ingredients</h2><div class="list">${buildElements('div class="entry"', ['<p>2</p><p>leeks</p>', '<p>300 g</p><p>potatoes</p>', '<p>Salt and pepper</p>', '<p>750 ml</p><p>stock</p>'])}</div>${stepParagraphs}`,
    'paragraphs inside an inline element': `<font>${buildList(ingredients)}${steps[0]}${buildElements('p', steps.slice(1))}</font>`,
    'two columns': `<h2>Ingredients</h2>${buildList(ingredients.slice(0, 2), 'left')}${buildList(ingredients.slice(2), 'right')}${stepParagraphs}`,
    'equipment above the list': `<h3>Equipment</h3>${buildList(['1 large pot', '1 blender'])}<h3>Ingredients</h3>${buildList(ingredients)}${stepParagraphs}`,
    'a table header': `<table><tr><th>Ingredient</th><th>Note</th></tr>${buildElements('tr', ingredients)}</table>${stepParagraphs}`,
    'a copy in other units': `<h2>Ingredients</h2>${buildList(ingredients)}${buildList(['2 leeks', '10 oz potatoes', 'Salt and pepper', '3 cups broth'])}${stepParagraphs}`,
    'a nutrition table in another language': `${buildList(['Energia 154 kcal', 'Proteínas 9 g', 'Gorduras 11 g', 'Fibras 2 g', 'Açúcares 3 g'], 'facts')}<h2>Soup</h2>${buildList(ingredients)}${stepParagraphs}`,
    'a heading inside the first step': `${buildList(ingredients)}${stepParagraphs.replace('<p>', '<p><b>Method.</b> ')}`,
    'a tip and news below the steps': `${buildList(ingredients)}${stepParagraphs}<p>Tip: Keep it for a day.</p><p>Next week I will write from Lisbon.</p><p>Subscribe for more.</p>`,
  }),
)('reads an article with %s', (_name, content) => {
  expect(extractRecipe(content)).toMatchObject({ ingredients, steps });
});

describe('several lists that alternate with steps', () => {
  const toppings = ['2 slices bread', '30 g cheddar', 'Butter'];
  const toppingStep = 'Grill the bread with the cheddar.';
  const buildParts = (yieldLine: string) =>
    `<h2>Soup</h2>${buildList(ingredients)}${stepParagraphs}<h2>Toast</h2>${yieldLine}${buildList(toppings)}<p>${toppingStep}</p>`;

  test('are the parts of one recipe', () => {
    expect(extractRecipe(buildParts(''))).toMatchObject({
      ingredients: [...ingredients, ...toppings],
      sections: [...ingredients.map(() => 'Soup'), ...toppings.map(() => 'Toast')],
      steps: [...steps, toppingStep],
    });
  });

  test('are separate recipes when the second has a yield', () => {
    expect(extractRecipe(buildParts('<p>Serves 2</p>'))).toMatchObject({ ingredients, steps });
  });
});

test('keeps two groups that have the same foods in the same units', () => {
  const [red, white] = [
    ['200 ml juice', '10 g gelatin'],
    ['300 ml juice', '15 g gelatin'],
  ];
  const content = `<h2>Ingredients</h2><ul><li>Red${buildList(red)}</li><li>White${buildList(white)}</li></ul>`;
  expect(extractRecipe(content)).toMatchObject({
    ingredients: [...red, ...white],
    sections: ['Red', 'Red', 'White', 'White'],
  });
});

test('keeps the subheadings of the steps', () => {
  const content = `${buildList(ingredients)}<h2>Day one</h2><ol>${buildElements('li', steps.slice(0, 2))}</ol><h2>Day two</h2><ol><li>${steps[2]}</li></ol>`;
  expect(extractRecipe(content).steps).toEqual([steps[0], steps[1], 'Day two:', steps[2]]);
});

test('reads the steps of an article that has no list', () => {
  const proseSteps = ['Fry 1 onion in 2 tbsp olive oil.', 'Add 800 g tomatoes and simmer.'];
  const content = `<p>This is the sauce that my aunt made.</p>${buildElements('p', proseSteps)}`;
  expect(extractRecipe(content)).toMatchObject({ ingredients: [], steps: proseSteps });
});

test('reads a Russian page with unit menus and search keywords in its title', () => {
  const buildEntry = (name: string, quantity: number, unit: string) =>
    `<div><a href="/">${name}</a><span>${quantity}</span><select><option>кг</option><option selected>${unit}</option></select></div>`;
  const russianSteps = ['Взбиваю яйца с молоком.', 'Жарю под крышкой.'];
  const content = `<h2>Для приготовления нам понадобятся:</h2><div class="list">${buildEntry('Яйца', 3, 'шт.')}${buildEntry('Молоко', 100, 'мл')}</div>${buildElements('p', [...russianSteps, 'Спасибо, ставьте лайк!'])}`;
  expect(extractRecipe(content, 'Омлет: рецепт с фото пошагово')).toMatchObject({
    title: 'Омлет',
    ingredients: ['Яйца 3 шт.', 'Молоко 100 мл'],
    steps: russianSteps,
  });
});

test('keeps a topping that has the foods of the base in smaller units', () => {
  const base = ['2 cups flour', '1 cup butter', '1 cup sugar'];
  const topping = ['4 tbsp flour', '2 tbsp butter', '1 cup sugar'];
  const content = `<h2>Ingredients</h2>${buildList(base)}<h3>Topping</h3>${buildList(topping)}${stepParagraphs}`;
  expect(extractRecipe(content).ingredients).toEqual([...base, ...topping]);
});

test.each([
  ['Vegan version', ['300 ml soy drink', '2 tbsp ground flax'], []],
  ['Croutons', ['200 g bread', '2 tbsp oil'], ['Top with the croutons.']],
])(
  'the visible group "%s" joins the markup only if a step names it',
  (heading, lines, lastSteps) => {
    const markup = {
      '@type': 'Recipe',
      name: 'Leek soup',
      recipeIngredient: ingredients,
      recipeInstructions: [...steps, ...lastSteps],
    };
    const content = `<script type="application/ld+json">${JSON.stringify(markup)}</script><h2>Ingredients</h2>${buildList(ingredients)}<h3>${heading}</h3>${buildList(lines)}${stepParagraphs}`;
    expect(extractRecipe(content).ingredients).toEqual(
      lastSteps.length > 0 ? [...ingredients, ...lines] : ingredients,
    );
  },
);
