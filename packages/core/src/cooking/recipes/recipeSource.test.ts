import { expect, test } from 'vitest';
import { creditRecipeSource, findRecipeByUrl, findRecipeCopy } from './recipeSource';

const RECIPES = [
  { id: 'own', sourceRecipeId: null, sourceUrl: null },
  { id: 'copy', sourceRecipeId: 'original', sourceUrl: 'https://www.example.com/watch/?v=1' },
];

test.each([
  ['http://example.com/watch?v=1&utm_source=mail#steps', 'copy'],
  ['https://example.com/watch?v=2', undefined],
  [null, undefined],
])('the address %s finds the recipe %s', (url, expectedId) => {
  expect(findRecipeByUrl(RECIPES, url)?.id).toBe(expectedId);
});

test.each([
  ['original', 'copy'],
  ['own', 'own'],
  ['other', undefined],
  [null, undefined],
])('the source %s finds the recipe %s', (sourceRecipeId, expectedId) => {
  expect(findRecipeCopy(RECIPES, sourceRecipeId)?.id).toBe(expectedId);
});

test('a copy of a copy credits the first author', () => {
  const copy = creditRecipeSource({ sourceAuthor: null }, { recipeId: 'a', authorName: 'Anna' });
  expect(creditRecipeSource(copy, { recipeId: 'b', authorName: 'Boris' })).toEqual({
    sourceRecipeId: 'b',
    sourceAuthor: 'Anna',
  });
});
