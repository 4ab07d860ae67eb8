import { expect, test } from 'vitest';
import { buildCuratedRecords } from './curatedFoods';
import type { FoodDefinition } from './foodDefinitions';
import { portionDefinitionSchema } from './portions';
import { readUsdaFoods } from './usdaFoods';

const usdaFoods = readUsdaFoods();

function createDefinition(id: string, overrides: Partial<FoodDefinition> = {}): FoodDefinition {
  return {
    id,
    kind: 'everyday',
    en: [id],
    ru: [id],
    portions: [portionDefinitionSchema.parse('100 g')],
    rank: '',
    aisle: 'dairy',
    groups: [],
    raw: null,
    cooked: null,
    source: { type: 'usda', ndbNumber: '01001' },
    usdaDescription: 'Butter, salted',
    ...overrides,
  };
}

function createDish(id: string, foodId: string): FoodDefinition {
  return createDefinition(id, {
    kind: 'dish',
    source: { type: 'recipe', components: [{ foodId, grams: 50 }], yieldGrams: 200 },
  });
}

test('a dish scales its ingredients to the cooked yield and inherits their groups', () => {
  const [dish] = buildCuratedRecords(
    [createDish('sauce', 'butter'), createDefinition('butter', { groups: ['milk'] })],
    usdaFoods,
  );
  expect(dish?.food).toMatchObject({
    per100g: { kcal: 179.25 },
    ingredients: [{ foodId: 'butter', grams: 25 }],
    groups: ['milk'],
  });
});

test('a portion in milliliters uses the density of the USDA cup', () => {
  const portions = [portionDefinitionSchema.parse('2 glass=250ml')];
  const [record] = buildCuratedRecords([createDefinition('butter', { portions })], usdaFoods);
  expect(record?.food).toMatchObject({
    densityGPerMl: 0.96,
    defaultAmount: { quantity: 2, unit: { key: 'glass', grams: 240 } },
  });
});

test.each<[string, FoodDefinition[]]>([
  ['sauce: unknown food id "ghee"', [createDish('sauce', 'ghee')]],
  ['butter: unknown food id "cream"', [createDefinition('butter', { raw: 'cream' })]],
  [
    '"sauce" is an ingredient of itself',
    [createDish('sauce', 'gravy'), createDish('gravy', 'sauce')],
  ],
  [
    'unknown NDB number 00000',
    [createDefinition('butter', { source: { type: 'usda', ndbNumber: '00000' } })],
  ],
  ['must be "Butter, salted"', [createDefinition('butter', { usdaDescription: 'Cheese, blue' })]],
  ['duplicate id "butter"', [createDefinition('butter'), createDefinition('butter')]],
  [
    'duplicate en name "butter"',
    [createDefinition('butter'), createDefinition('ghee', { en: ['Ghee', 'Butters'] })],
  ],
  [
    'portion "clove" has no size',
    [createDefinition('butter', { portions: [portionDefinitionSchema.parse('clove')] })],
  ],
  [
    'valid diary amount',
    [createDefinition('butter', { portions: [portionDefinitionSchema.parse('pinch=0.3')] })],
  ],
])('the build fails with: %s', (message, definitions) => {
  expect(() => buildCuratedRecords(definitions, usdaFoods)).toThrow(message);
});
