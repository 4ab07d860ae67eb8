import { expect, test } from 'vitest';
import { inheritRecipeSource } from './derivedRecipe';

test.each([
  [{ id: 'own', isOwn: true, sourceRecipeId: null }, null],
  [{ id: 'saved', isOwn: true, sourceRecipeId: 'posted' }, 'posted'],
  [{ id: 'family', isOwn: false, sourceRecipeId: null }, 'family'],
])('a recipe made from %j has the source %s', (original, sourceRecipeId) => {
  expect(inheritRecipeSource({ title: 'Soup' }, original)).toEqual({
    title: 'Soup',
    sourceRecipeId,
  });
});
