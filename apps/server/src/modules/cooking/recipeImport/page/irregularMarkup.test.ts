import { describe, expect, test } from 'vitest';
import { extractPageRecipe } from './extractPageRecipe';
import { parsePage } from './parsePage';

const title = 'Leek soup';
const ingredients = ['2 leeks', '300 g potatoes', '1 tbsp butter', '750 ml stock'];
const steps = ['Slice the leeks thinly.', 'Melt the butter in a pot.', 'Add the stock and simmer.'];
const recipe = {
  '@type': 'Recipe',
  name: title,
  recipeIngredient: ingredients,
  recipeInstructions: steps,
};
const otherRecipe = {
  '@type': 'Recipe',
  name: 'Garlic toast',
  recipeIngredient: ['2 slices bread', '1 clove garlic'],
  recipeInstructions: ['Toast the bread and rub it with garlic.'],
};
const json = JSON.stringify(recipe);

const wrapScript = (text: string) => `<script type="application/ld+json">${text}</script>`;
const buildJsonLd = (value: unknown) => wrapScript(JSON.stringify(value));
const buildRecipe = (properties: object) => buildJsonLd({ ...recipe, ...properties });
const buildElements = (tag: string, texts: readonly string[]) =>
  texts.map((text) => `<${tag}>${text}</${tag.split(' ')[0]}>`).join('');
const buildSteps = (createStep: (text: string, index: number) => unknown) =>
  buildRecipe({ recipeInstructions: steps.map(createStep) });

const heading = `<h1>${title}</h1>`;
const ingredientSection = `<h2>Ingredients</h2><ul>${buildElements('li', ingredients)}</ul>`;
const stepSection = `<h2>Method</h2><ol>${buildElements('li', steps)}</ol>`;
const visibleRecipe = heading + ingredientSection + stepSection;

function extractRecipe(content: string) {
  const extracted = extractPageRecipe(parsePage(`<html><body>${content}</body></html>`));
  return { ...extracted, ingredients: extracted.ingredients.map(({ line }) => line) };
}

const PAGE_GROUPS: Record<string, Record<string, string>> = {
  'invalid JSON-LD': {
    'HTML-escaped quotes': wrapScript(json.replaceAll('"', '&quot;')),
    'numeric character references': wrapScript(json.replaceAll('"', '&#34;')),
    'a CDATA section': wrapScript(`<![CDATA[${json}]]>`),
    'a commented CDATA section': wrapScript(`//<![CDATA[\n${json}\n//]]>`),
    'an HTML comment': wrapScript(`<!--\n${json}\n-->`),
    'concatenated objects': wrapScript(`{"@type":"WebSite"}${json}`),
    'an extra closing brace': wrapScript(`${json}}`),
    'trailing text': wrapScript(`${json} <br /> Notice: undefined index`),
    'double encoding': buildJsonLd(json),
    'a missing value': wrapScript(json.replace('{', '{"ratingValue": ,')),
    'a missing comma': wrapScript(json.replace(',"name"', '\n"name"')),
    'a decimal comma': wrapScript(json.replace('{', '{"ratingValue": 4,5,')),
    'a link in a string': wrapScript(
      json.replace('{', '{"description":"See <a href="/a" rel="b">"this", too</a>: {1}",'),
    ),
    'an invalid escape': wrapScript(json.replace('{', String.raw`{"description":"Mum\'s \u12",`)),
    'an upper-case type': `<script type="application/LD+JSON">${json}</script>`,
  },
  'JSON-LD structure': {
    '@id references': buildJsonLd({
      '@graph': [
        { ...recipe, recipeInstructions: steps.map((_, index) => ({ '@id': `#s${index}` })) },
        ...steps.map((text, index) => ({ '@id': `#s${index}`, '@type': 'HowToStep', text })),
      ],
    }),
    'a mainEntity': buildJsonLd({ '@type': 'WebPage', mainEntity: recipe }),
    'prefixed keys': wrapScript(json.replace(/"(name|recipe|Recipe)/g, '"schema:$1')),
    'expanded keys': wrapScript(json.replace(/"(name|recipe|Recipe)/g, '"http://schema.org/$1')),
    'a type without @': wrapScript(json.replace('@type', 'type')),
    'the type Article': buildRecipe({ '@type': 'Article' }),
    'an @list': buildRecipe({ recipeIngredient: { '@list': ingredients } }),
    'an array with index keys': buildRecipe({
      recipeIngredient: Object.fromEntries(ingredients.entries()),
    }),
    'an empty primary key': buildRecipe({ recipeIngredient: [], ingredients }),
    'a singular steps key': wrapScript(json.replace('Instructions', 'Instruction')),
    'ingredient objects': buildRecipe({
      recipeIngredient: [
        { amount: 2, name: 'leeks' },
        { quantity: '300', unit: 'g', name: 'potatoes' },
        { '@type': 'HowToSupply', requiredQuantity: '1 tbsp', name: 'butter' },
        { '@type': 'PropertyValue', value: 750, unitText: 'ml', name: 'stock' },
      ],
    }),
    'comma-separated ingredients': buildRecipe({ recipeIngredient: ingredients.join(', ') }),
    'a list in each ingredient': buildRecipe({
      recipeIngredient: [ingredients.slice(0, 2).join('<br>'), ingredients.slice(2).join('\n')],
    }),
    'serialized null fields': buildRecipe({
      recipeIngredient: ['2 null leeks', '300 g potatoes undefined', ...ingredients.slice(2)],
    }),
    'a serialized array': buildRecipe({ recipeInstructions: JSON.stringify(steps) }),
    'nested sections': buildRecipe({
      recipeInstructions: { itemListElement: [{ itemListElement: [steps] }] },
    }),
    'a name that repeats the text': buildSteps((text) => ({ name: text, text })),
    'a truncated name': buildSteps((text) => ({ name: `${text.slice(0, 12)}…`, text })),
    'a number as the text': buildSteps((name, index) => ({ name, text: `Step ${index + 1}` })),
    'one name for all steps': buildSteps((text) => ({ name: title, text })),
    'a teaser before the recipe': buildJsonLd([{ '@type': 'Recipe', name: 'Toast' }, recipe]),
    'a related recipe first': `<h1>My best leek soup</h1>${buildJsonLd([otherRecipe, recipe])}`,
    'the host name in the title': `<link rel="canonical" href="https://www.soupclub.example/leek">${buildRecipe({ name: `${title} - Soup Club | Eat well` })}`,
    'the site name in the title': `<meta property="og:site_name" content="Soup Club">${buildRecipe({ name: `${title} | Soup Club` })}`,
  },
  'partial markup': {
    'only a related recipe': visibleRecipe + buildJsonLd(otherRecipe),
    'the first ingredients':
      visibleRecipe + buildRecipe({ recipeIngredient: ingredients.slice(0, 2) }),
    'ingredients without units':
      visibleRecipe +
      buildRecipe({ recipeIngredient: ['2 leeks', '300 potatoes', '1 butter', '750 stock'] }),
    'ingredient names in the singular':
      visibleRecipe + buildRecipe({ recipeIngredient: ['leek', 'potato', 'butter', 'stock'] }),
    'some ingredients without units':
      visibleRecipe +
      buildRecipe({ recipeIngredient: ['2 leeks', '300 potatoes', '1 tbsp butter', '750 stock'] }),
    'a subheading among the ingredients':
      visibleRecipe.replace('<ul>', '<p>Base:</p><ul>') +
      buildRecipe({ recipeIngredient: ['Base', ...ingredients] }),
    'the first two steps': visibleRecipe + buildRecipe({ recipeInstructions: steps.slice(0, 2) }),
    'steps in one string': visibleRecipe + buildRecipe({ recipeInstructions: steps.join(' ') }),
    'truncated steps': visibleRecipe + buildSteps((text) => `${text.slice(0, 16)}...`),
    'serialized objects': visibleRecipe + buildSteps(() => '[object Object]'),
    'a reference to the page':
      visibleRecipe + buildRecipe({ recipeInstructions: 'See the full recipe' }),
  },
  'other vocabularies': {
    RDFa: `<div typeof="schema:Recipe"><b property="schema:name">${title}</b>${buildElements('span property="schema:recipeIngredient"', ingredients)}${buildElements('span property="schema:recipeInstructions"', steps)}</div>`,
    'data-vocabulary.org': `<div itemtype="http://data-vocabulary.org/Recipe"><b itemprop="name">${title}</b>${buildElements('span itemprop="ingredient"', ingredients)}${buildElements('span itemprop="instructions"', steps)}</div>`,
    hRecipe: `<h1>Sunday</h1><div class="hrecipe"><b class="fn">${title}</b>${buildElements('span class="ingredient"', ingredients)}<div class="instructions">${buildElements('p', steps)}</div></div>`,
    'h-recipe': `<div class="h-recipe"><b class="p-name">${title}</b>${buildElements('span class="p-ingredient"', ingredients)}<div class="e-instructions">${buildElements('p', steps)}</div></div>`,
  },
  'application state': {
    'JSON-LD in a string property': `<script type="application/json">${JSON.stringify({ props: { seo: json } })}</script>`,
    'an object literal': `<script>window.state = {recipe: {title: '${title}', ingredients: ${JSON.stringify(ingredients)}, steps: ${JSON.stringify(steps)}}};</script>`,
    'a normalized cache': `<script>window.cache = ${JSON.stringify({
      'Recipe:1': { title, ingredients, steps: steps.map((_, index) => ({ __ref: `S:${index}` })) },
      ...Object.fromEntries(steps.map((text, index) => [`S:${index}`, { text }])),
    })}</script>`,
  },
  'no markup': {
    'line breaks': `${heading}<p><b>Ingredients</b><br>${ingredients.join('<br>')}<br><b>Method</b><br>${steps.join('<br>')}</p>`,
    'an enumeration': `${heading}<h2>Ingredients</h2><p>${ingredients.join(', ')}</p>${stepSection}`,
    'an enumeration after its label': `${heading}<p><b>Ingredients:</b> ${ingredients.join('; ')}</p>${stepSection}`,
    'a card with its own title': `<h1>A rainy day and leek soup</h1><p>Hello.</p><div><h2 class="recipe-name">${title}</h2>${(ingredientSection + stepSection).replaceAll('h2', 'h3')}</div>`,
    'ingredients below each step': `${heading}${ingredientSection}<h2>Method</h2><ol>${buildElements(
      'li',
      steps.map((step) => `<div>${step}</div><div>${ingredients.join(', ').repeat(5)}</div>`),
    )}</ol>`,
  },
};

describe.each(Object.entries(PAGE_GROUPS))('%s', (_, pages) => {
  test.each(Object.entries(pages))('reads a page with %s', (_name, content) => {
    expect(extractRecipe(content)).toMatchObject({ title, ingredients, steps });
  });
});

test('resolves the @id references of the author and the image', () => {
  const graph = [
    { ...recipe, author: { '@id': '#author' }, image: { '@id': '#image' } },
    { '@id': '#author', name: 'Ann Lee' },
    { '@id': '#image', url: 'https://example.com/soup.jpg' },
  ];
  expect(extractRecipe(buildJsonLd({ '@graph': graph }))).toMatchObject({
    author: 'Ann Lee',
    imageUrl: 'https://example.com/soup.jpg',
  });
});

test('terminates on cyclic references', () => {
  const references = Array.from({ length: 50 }, () => ({ '@id': '#section' }));
  const graph = [
    { ...recipe, recipeInstructions: [...steps, ...references] },
    { '@id': '#section', itemListElement: references },
  ];
  expect(extractRecipe(buildJsonLd(graph)).steps).toEqual(steps);
});

test('prefixes the first step of each section with its name', () => {
  const recipeInstructions = [
    { '@type': 'HowToSection', name: 'For the base:', itemListElement: steps.slice(0, 2) },
    { '@type': 'HowToSection', name: 'Soup', itemListElement: steps.slice(2) },
  ];
  expect(extractRecipe(buildRecipe({ recipeInstructions })).steps).toEqual([
    `For the base: ${steps[0]}`,
    steps[1],
    `Soup: ${steps[2]}`,
  ]);
});

describe('Russian ingredient tables', () => {
  const rows = [
    ['Творог', '500', 'г'],
    ['Яйцо', '2', 'шт.'],
    ['Соль', 'по вкусу', ''],
    ['Мука', '3', 'ст. л.'],
    ['Ванилин', 'щепотка', ''],
  ];
  const russianSteps = ['Разомните творог с яйцами.', 'Обжарьте сырники с двух сторон.'];

  test.each([
    ['table', '<tr><td>NAME</td><td>QUANTITY</td><td>UNIT</td></tr>'],
    ['table', '<tr><td><p>NAME</p></td><td><p>QUANTITY</p></td><td><p>UNIT</p></td></tr>'],
    ['table', '<tr><th>NAME</th><td>QUANTITY UNIT</td></tr>'],
    ['dl', '<dt>NAME</dt><dd>QUANTITY UNIT</dd>'],
    ['div', '<div><div><a href="/">NAME</a></div><div>QUANTITY UNIT</div></div>'],
    ['div', '<div class="name">NAME</div><div class="value">QUANTITY UNIT</div>'],
    ['ul', '<li><a href="/">NAME</a><span>QUANTITY</span><span>UNIT</span></li>'],
  ])('reads a %s of %s', (tag, template) => {
    const entries = rows.map(([name = '', quantity = '', unit = '']) =>
      template.replace('NAME', name).replace('QUANTITY', quantity).replace('UNIT', unit),
    );
    const stepRows = russianSteps.map((step) => `<td><img src="1.jpg"></td><td>${step}</td>`);
    const content = `<h1>Сырники</h1><div>Продукты (на 4 порции)</div><${tag}>${entries.join('')}</${tag}><table>${buildElements('tr', stepRows)}</table>`;
    expect(extractRecipe(content)).toMatchObject({
      ingredients: rows.map((row) => row.join(' ').trim()),
      steps: russianSteps,
      servings: 4,
    });
  });
});
