import { loadBundledRecipes } from '@tarelka/catalog/loadBundledRecipes';
import { loadCatalog } from '@tarelka/catalog/loadCatalog';
import { expect, test } from 'vitest';
import { createRecipeSearch, filterRecipes } from './recipeSearch';
import { appendTags, listTags } from './recipeTags';

const recipes = loadBundledRecipes('ru');
const searchRecipes = createRecipeSearch(recipes, loadCatalog());
const searchIds = (query) => searchRecipes(query).map(({ id }) => id);

test.each([
  ['БОРЩ', 'borscht'],
  ['свекла', 'vinegret'],
  ['сырн', 'syrniki'],
  ['суп с чечевицей', 'red-lentil-soup'],
  ['картошка', 'draniki'],
  ['aubergine', 'ratatouille'],
])('"%s" finds %s', (query, expectedId) => {
  expect(searchIds(query)).toContain(expectedId);
  expect(searchIds(query)).not.toContain('fruit-salad');
});

test('a title match ranks above an ingredient match', () => {
  const ids = searchIds('брокколи');
  expect(ids.indexOf('broccoli-cheese-soup')).toBeLessThan(ids.indexOf('ginger-rice-noodles'));
});

test('every word must match, and a query without words keeps all recipes', () => {
  expect(searchIds('борщ креветки')).toEqual([]);
  expect(searchRecipes(' %[ ')).toBe(recipes);
});

test('filters combine the collection, the meal and tags in any case', () => {
  const saved = {
    ...recipes[0],
    id: 'saved',
    collection: 'family',
    meals: ['snack'],
    tags: ['Ёлка', 'быстро'],
  };
  const all = [saved, ...recipes];
  expect(filterRecipes(all, { collection: null, meal: 'snack', tags: ['елка', 'Быстро'] })).toEqual(
    [saved],
  );
  expect(filterRecipes(all, { collection: 'personal', meal: null, tags: [] })).toEqual([]);
  expect(listTags(all).slice(0, 2)).toEqual(['быстро', 'Ёлка']);
});

test('typed tags are split and not repeated', () => {
  expect(appendTags(['Quick'], ' quick, Kids;; #party ')).toEqual(['Quick', 'Kids', 'party']);
});
