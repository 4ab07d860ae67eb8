import { expect, test } from 'vitest';
import { loadCatalog } from '../loadCatalog';
import { readFoodDefinitions } from './foodDefinitions';

const catalog = loadCatalog();
const products = readFoodDefinitions().flatMap(({ id, en, product }) =>
  product ? { id, name: en[0].replace(product.brand, '').toLowerCase() } : [],
);

test.each([
  ['peanuts', /peanut/],
  ['treeNuts', /almond|walnut|cashew|pecan|hazelnut|pistachio|coconut/],
  ['milk', /cheese|cheddar|kefir|tvorog|(?<!soya )yogurt/],
  ['egg', /\begg (?!$)|omelet|mayo/],
  ['gluten', /\bwheat|barley|\brye\b|pizza$|sandwich/],
  ['soy', /\bsoy|tofu|teriyaki/],
  ['fish', /\bfish|salmon|tuna|herring|\bcod\b/],
  ['shellfish', /shrimp|\bcrab\b|\bclam|prawn(?! cocktail)/],
  ['sesame', /sesame|tahini|hummus/],
  ['mustard', /mustard|pepperoni/],
  ['mushrooms', /mushroom/],
  ['pork', /pork|\bham\b|(?<!turkey )bacon/],
  ['beef', /beef/],
  ['poultry', /turkey/],
] as const)('every product whose name implies %s has that group', (group, pattern) => {
  const namedIds = products.filter(({ name }) => pattern.test(name)).map(({ id }) => id);
  expect(namedIds).not.toEqual([]);
  expect(namedIds.filter((id) => !catalog.getFood(id)?.groups?.includes(group))).toEqual([]);
});
