import { createAvoidMatcher } from '@tarelka/core/cooking/household/avoidMatcher';
import { expect, test } from 'vitest';
import { loadCatalog } from '../loadCatalog';
import { readFoodDefinitions } from './foodDefinitions';

const NUT_NAMES =
  'almonds, walnuts, pecans, cashews, hazelnuts, pistachios, coconut, macadamia, pine nuts, brazil nuts, chestnuts';

test('every food of the treeNuts group matches a specific nut through data/taxonomy/components', () => {
  const catalog = loadCatalog();
  const matcher = createAvoidMatcher(
    NUT_NAMES.split(', ').map((text) => ({ text })),
    catalog,
  );
  expect(matcher.isAllergenAvoided('treeNuts')).toBe(false);
  const unmatchedIds = readFoodDefinitions()
    .map(({ id }) => catalog.getFood(id)!)
    .filter((food) => food.groups?.includes('treeNuts') && !matcher.isFoodAvoided(food))
    .map(({ id }) => id);
  expect(unmatchedIds).toEqual([]);
});
