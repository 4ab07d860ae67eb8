import type { SampleRecipe } from './sampleRecipes';

function buildItems(tag: string, texts: readonly string[], attributes = ''): string {
  return texts.map((text) => `<${tag}${attributes}>${text}</${tag}>`).join('\n');
}

/** Surrounds `content` with what a blog has: menus, an introduction and `commentCount` comments. */
export function buildBlogPage(title: string, content: string, commentCount = 3): string {
  const comments = Array.from(
    { length: commentCount },
    (_, index) =>
      `<li class="reply"><div class="author"><img src="/avatars/${index}.png" alt=""><a href="/readers/${index}">Reader ${index}</a> <time>3 May 2025</time></div><p>We had this ${index + 2} times last winter and the children asked for more.</p></li>`,
  );
  return `<!doctype html><html><head><title>${title} | Example Kitchen</title></head><body>
<nav><ul>${buildItems('li', ['Home', 'Recipes', 'Ingredients', 'About'])}</ul></nav>
<main><h1>${title}</h1><p>This is what we eat when it rains and nobody wants to go to the shop.</p>
${content}
<h2>Comments</h2><ol class="replies">${comments.join('\n')}</ol></main>
<footer><p>Example Kitchen has been sharing family food since 2012.</p></footer></body></html>`;
}

export function buildJsonLd(recipe: SampleRecipe, overrides: object = {}): string {
  return `<script type="application/ld+json">${JSON.stringify({
    '@context': 'https://schema.org',
    '@graph': [
      { '@type': 'WebSite', name: 'Example Kitchen' },
      {
        '@type': 'Recipe',
        name: recipe.title,
        recipeIngredient: recipe.ingredients,
        recipeInstructions: recipe.steps.map((text) => ({ '@type': 'HowToStep', text })),
        ...overrides,
      },
    ],
  })}</script>`;
}

/** One recipe in each of the ways that sites publish it. */
export const RECIPE_MARKUP_BUILDERS = {
  'JSON-LD': (recipe) => buildJsonLd(recipe),
  microdata: ({ title, ingredients, steps }) =>
    `<div itemscope itemtype="https://schema.org/Recipe">
<p itemprop="author" itemscope itemtype="https://schema.org/Person"><b itemprop="name">Anna</b></p>
<meta itemprop="name" content="${title}">
<ul>${buildItems('li', ingredients, ' itemprop="recipeIngredient"')}</ul>
<div itemprop="recipeInstructions">${buildItems('p', steps)}</div></div>`,
  'application state': ({ title, ingredients, steps }) =>
    `<script>window.state = ${JSON.stringify({
      page: {
        title,
        ingredientGroups: [{ ingredients: ingredients.map((text) => ({ text })) }],
        method: { steps: steps.map((description) => ({ description })) },
      },
    })};</script>`,
  'headings and lists': ({ ingredients, steps }) =>
    `<h2>Ingredients</h2><ul>${buildItems('li', ingredients)}</ul>
<h2>Method</h2><ol>${buildItems('li', steps)}</ol>`,
  'line breaks without headings': ({ ingredients, steps }) =>
    `<p>${ingredients.join('<br>')}</p>${buildItems('p', steps)}`,
} satisfies Record<string, (recipe: SampleRecipe) => string>;
