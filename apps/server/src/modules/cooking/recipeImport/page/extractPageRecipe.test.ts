import { hasRecipeContent } from '@tarelka/core/cooking/recipeImport/extractedRecipe';
import {
  buildBlogPage,
  buildJsonLd,
  RECIPE_MARKUP_BUILDERS,
} from '@tarelka/dev-fakes/recipeImport/samplePages';
import { SAMPLE_RECIPES } from '@tarelka/dev-fakes/recipeImport/sampleRecipes';
import { describe, expect, test } from 'vitest';
import { extractPageRecipe } from './extractPageRecipe';
import { parsePage } from './parsePage';

const soup = SAMPLE_RECIPES.en;
const visibleSoup = RECIPE_MARKUP_BUILDERS['headings and lists'](soup);

function extractRecipe(content: string, title = soup.title) {
  const recipe = extractPageRecipe(parsePage(buildBlogPage(title, content, 30)));
  return {
    ...recipe,
    ingredients: recipe.ingredients.map(({ line }) => line),
    sections: recipe.ingredients.map(({ section }) => section),
  };
}

describe.each(Object.values(SAMPLE_RECIPES))('$title', (recipe) => {
  test.each(Object.entries(RECIPE_MARKUP_BUILDERS))('is read from %s', (_, buildMarkup) => {
    expect(extractRecipe(buildMarkup(recipe), recipe.title)).toMatchObject(recipe);
  });
});

describe('JSON-LD', () => {
  const steps = soup.steps.map((text, index) => ({
    '@type': 'HowToStep',
    name: `Step ${index + 1}`,
    text,
  }));

  test.each([
    ['6 servings', 6],
    [6, 6],
    [['6', '6 bowls'], 6],
    ['4-6', 4],
    ['1 loaf (8 servings)', 8],
    ['на 3 порции', 3],
    ['500 g', null],
  ])('yield %j gives %j servings', (recipeYield, servings) => {
    expect(extractRecipe(buildJsonLd(soup, { recipeYield })).servings).toBe(servings);
  });

  test.each(
    Object.entries({
      'an ItemList': {
        '@type': 'ItemList',
        itemListElement: steps.map((item) => ({ '@type': 'ListItem', item })),
      },
      HowToSections: [
        { '@type': 'HowToSection', name: 'Part 1', itemListElement: steps.slice(0, 2) },
        { '@type': 'HowToSection', name: 'Part 2', itemListElement: steps[2] },
      ],
      'escaped markup': soup.steps.map((step) => `&lt;p&gt;${step}&lt;/p&gt;`).join(''),
    }),
  )('steps nested in %s become flat text', (_, recipeInstructions) => {
    expect(extractRecipe(buildJsonLd(soup, { recipeInstructions })).steps).toEqual(soup.steps);
  });

  test('times, categories and the image are read', () => {
    const overrides = {
      prepTime: 'PT15M',
      cookTime: 'P0DT1H',
      recipeCategory: 'Dinner, Soup',
      image: [{ url: '/soup.jpg' }],
    };
    expect(extractRecipe(buildJsonLd(soup, overrides))).toMatchObject({
      minutes: 75,
      categories: ['Dinner', 'Soup'],
      imageUrl: '/soup.jpg',
    });
  });

  test('a trailing comma and a raw line break are repaired', () => {
    const malformed = buildJsonLd(soup).replace('"400 g tomatoes"', '"400 g\ntomatoes",');
    expect(extractRecipe(malformed)).toMatchObject(soup);
  });

  test('the recipe that the heading names wins over a related one', () => {
    expect(extractRecipe(buildJsonLd(SAMPLE_RECIPES.ru) + buildJsonLd(soup))).toMatchObject(soup);
  });

  test.each(
    Object.entries({
      'no steps': { recipeInstructions: [] },
      'no amounts': { recipeIngredient: ['lentils', 'carrots', 'onion', 'oil', 'tomatoes'] },
      'one joined ingredient string': { recipeIngredient: soup.ingredients.join(', ') },
    }),
  )('markup with %s is completed from the page', (_, overrides) => {
    expect(extractRecipe(buildJsonLd(soup, overrides) + visibleSoup)).toMatchObject(soup);
  });
});

describe('page structure', () => {
  test('groups keep their subheadings, and cells are joined', () => {
    const buildRow = (amount: string, name: string) =>
      `<li><div>${amount}</div><div>${name}</div></li>`;
    const content = `<h2>Ingredients</h2><h3>Dough</h3><ul>${buildRow('200 g', 'flour')}${buildRow('2', 'eggs')}</ul>
      <h3>Filling</h3><ul>${buildRow('300 g', 'apples')}</ul><h2>Method</h2><p>Bake for 40 minutes.</p>`;
    expect(extractRecipe(content)).toMatchObject({
      ingredients: ['200 g flour', '2 eggs', '300 g apples'],
      sections: ['Dough', 'Dough', 'Filling'],
      steps: ['Bake for 40 minutes.'],
    });
  });

  test.each([
    '<p>We are closed until 3 May.</p>',
    '<h2>Instructions</h2><ol><li>Remove the cover of the printer.</li><li>Press the green button twice.</li></ol>',
    '<ul><li>Protein 12 g</li><li>Fat 3 g</li><li>Carbohydrate 40 g</li><li>Sugar 5 g</li></ul>',
  ])('a page without a recipe gives none: %s', (content) => {
    expect(hasRecipeContent(extractPageRecipe(parsePage(buildBlogPage('News', content))))).toBe(
      false,
    );
  });

  test('excessive nesting is refused', () => {
    expect(() => parsePage('<div>'.repeat(100_000))).toThrow(/depth exceeds/);
  });
});

test('markup gives its author and nutrition, and one of two lists in different units', () => {
  const markup = {
    '@type': 'Recipe',
    name: 'Pancakes',
    author: { '@type': 'Person', name: 'Anna Petrova', description: 'Cooks on Sundays' },
    nutrition: { calories: '320 calories', proteinContent: '9 g' },
    recipeIngredient: ['250 g flour', '200 ml milk', '9 oz flour', '7 fl oz milk'],
    recipeInstructions: 'Whisk everything and fry.',
  };
  expect(
    extractPageRecipe(
      parsePage(`<script type="application/ld+json">${JSON.stringify(markup)}</script>`),
    ),
  ).toMatchObject({
    author: 'Anna Petrova',
    nutrition: { kcal: 320, protein: 9, fat: null },
    ingredients: [{ line: '250 g flour' }, { line: '200 ml milk' }],
  });
});

describe('amounts in application state', () => {
  function extractStateRecipe(rows) {
    const ingredients = rows.map(([amount, unit, singular, plural, suffix]) => ({
      amount,
      unit,
      suffix,
      ingredient: { name_singular: singular, name_plural: plural },
    }));
    const state = { title: 'Soup', servings: 4, ingredients, steps: ['Boil it all for an hour.'] };
    return extractRecipe(
      `<script type="application/json">${JSON.stringify(state)}</script>`,
      'Soup',
    );
  }

  test('are multiplied when they are stored per serving', () => {
    expect(
      extractStateRecipe([
        [0.25, 'piece', 'leek', 'leeks'],
        [0.5, '', 'carrot', 'carrots', 'in cubes'],
        [62.5, 'g', 'rice'],
      ]),
    ).toMatchObject({
      ingredients: ['1 leek', '2 carrots in cubes', '250 g rice'],
      hasScaledAmounts: true,
    });
  });

  test('stay when the fractions are of cups and spoons', () => {
    expect(
      extractStateRecipe([
        [0.25, 'cup', 'oil'],
        [0.75, 'tsp', 'salt'],
        [0.5, '', 'onion'],
      ]),
    ).toMatchObject({
      ingredients: ['0.25 cup oil', '0.75 tsp salt', '0.5 onion'],
      hasScaledAmounts: false,
    });
  });
});

test('a visible list that is repeated in other units is read once', () => {
  const lines = ['9 oz flour', '7 fl oz milk', '250 g flour', '200 ml milk'];
  const list = `<h2>Ingredients</h2><ul><li>${lines.join('</li><li>')}</li></ul>`;
  expect(extractRecipe(list).ingredients).toEqual(lines.slice(0, 2));
});

describe('the visible page completes its markup', () => {
  const createList = (items) => `<ul>${items.map((item) => `<li>${item}</li>`).join('')}</ul>`;
  const lines = ['200 g sifted flour', '2 tbsp melted butter', '100 ml warm milk'];

  test('with its word order and the diet in its heading', () => {
    const markup = {
      '@type': 'Recipe',
      name: 'Scones',
      recipeIngredient: ['200 g flour sifted', '2 tbsp butter melted', '100 ml milk warm'],
      recipeInstructions: 'Mix everything and bake.',
    };
    const html = `<script type="application/ld+json">${JSON.stringify(markup)}</script>
      <h1>Egg-free scones</h1><h2>Ingredients</h2>${createList(lines)}`;
    expect(extractPageRecipe(parsePage(html))).toMatchObject({
      title: 'Egg-free scones',
      ingredients: lines.map((line) => ({ line })),
    });
  });

  test('with pantry staples and labelled steps in differing markup', () => {
    const steps = ['Rub the butter into the flour.', 'Bake until the scones are golden.'];
    const html = `<h1>Scones</h1><h2>Ingredients</h2>${createList(lines)}
      <p>From your pantry</p><ul class="staples"><li>salt</li></ul>
      <p>Step 1</p><ul class="open"><li>${steps[0]}</li></ul>
      <p>Step 2</p><ul class="collapsed"><li>${steps[1]}</li></ul>`;
    expect(extractPageRecipe(parsePage(html))).toMatchObject({
      ingredients: [...lines, 'salt'].map((line) => ({ line })),
      steps,
    });
  });
});
