import type { Language } from '@tarelka/core/platform/common/language';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { loadCatalog } from '../loadCatalog';

const catalog = loadCatalog();

function searchIds(
  query: string,
  language: Language = 'en',
  usageCounts: Record<string, number> = {},
) {
  return catalog
    .searchFoods(query, { language, usageCounts: new Map(Object.entries(usageCounts)) })
    .map(({ id }) => id);
}

test.each([
  [
    'a plain word',
    {
      pear: 'pear',
      rice: 'rice-boiled',
      butter: 'butter',
      peppers: 'bell-pepper',
      филе: 'chicken-breast-cooked',
      сыр: 'cheese',
      гречка: 'buckwheat-boiled',
    },
  ],
  [
    'any case and either е or ё',
    { МОЛОКО: 'milk-2-5', свекла: 'beet-boiled', свёкла: 'beet-boiled', мед: 'honey' },
  ],
  [
    'a prefix',
    {
      ban: 'banana',
      'chicken b': 'chicken-breast-cooked',
      карт: 'potato-boiled',
      'кур гр': 'chicken-breast-cooked',
    },
  ],
  [
    'an inflected form',
    {
      tomatoes: 'tomato',
      strawberry: 'strawberries',
      огурцов: 'cucumber',
      'жареной картошки': 'fried-potatoes',
    },
  ],
  ['any word order', { 'juice orange': 'orange-juice', 'суп гороховый': 'pea-soup' }],
  [
    'a British name',
    { aubergine: 'eggplant', courgette: 'zucchini', crisps: 'potato-chips', prawns: 'shrimp' },
  ],
  ['a fat grade', { 'молоко 3.2': 'milk', 'кефир 1%': 'kefir-1', 'творог 9': 'tvorog-9' }],
  [
    'a typo',
    { brocoli: 'broccoli', chikcen: 'chicken-cooked', capuchino: 'cappuccino', тварог: 'tvorog' },
  ],
  ['a missing or extra space', { peanutbutter: 'peanut-butter', 'cheese burger': 'cheeseburger' }],
  ['the wrong keyboard layout', { vjkjrj: 'milk-2-5', ',jho': 'borscht', ифтфтф: 'banana' }],
  [
    'extra words',
    { 'organic banana': 'banana', 'raw spinach': 'spinach', 'свежие помидоры': 'tomato' },
  ],
])('ranks the expected food first for %s, in either interface language', (_title, expected) => {
  for (const language of ['en', 'ru'] as const) {
    const actual = Object.keys(expected).map((query) => [query, searchIds(query, language)[0]]);
    expect(Object.fromEntries(actual)).toEqual(expected);
  }
});

test('finds every curated food among the first three results for its own name', () => {
  const missedNames = catalog
    .listCuratedFoods()
    .flatMap(({ id, name }) =>
      (['en', 'ru'] as const)
        .filter((language) => !searchIds(name[language], language).slice(0, 3).includes(id))
        .map((language) => name[language]),
    );
  expect(missedNames).toEqual([]);
});

test('finds reference foods by their USDA names, below curated foods', () => {
  expect(searchIds('abiyuch')).toEqual(['usda:09427']);
  const kinds = catalog
    .searchFoods('banana', { language: 'en', limit: 100 })
    .map(({ kind }) => kind);
  expect(kinds.indexOf('reference')).toBeGreaterThan(kinds.lastIndexOf('everyday'));
});

test('ranks a frequently logged food first, but not a food logged once', () => {
  expect(searchIds('milk', 'en', { 'oat-milk': 12 })[0]).toBe('oat-milk');
  expect(searchIds('apple', 'en', { 'apple-pie': 1 }).slice(0, 2)).toEqual(['apple', 'apple-pie']);
  expect(searchIds('cheese', 'en', { 'usda:01024': 30 })).toContain('usda:01024');
});

test('history does not lift a match on part of a synonym or part of the query', () => {
  expect(searchIds('chicken', 'en', { egg: 200 })).toEqual(searchIds('chicken'));
  expect(searchIds('apple pie', 'en', { apple: 200 })[0]).toBe('apple-pie');
});

test('ignores history that does not match the query or the catalog', () => {
  expect(searchIds('milk', 'en', { banana: 500, 'custom-food-id': 9 })).toEqual(searchIds('milk'));
});

test.each(['', '   ', '%%%', 'zzzzzz', '🚗'])('returns nothing for %j', (query) => {
  expect(searchIds(query)).toEqual([]);
});

test('returns at most `limit` distinct foods for any text', () => {
  const queries = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.lorem(),
    fc.constantFrom('c', 'constructor', 'a b '.repeat(50_000)),
  );
  fc.assert(
    fc.property(queries, (query) => {
      const ids = catalog.searchFoods(query, { language: 'ru', limit: 5 }).map(({ id }) => id);
      expect(ids.length).toBeLessThanOrEqual(5);
      expect(new Set(ids).size).toBe(ids.length);
    }),
    { seed: 1 },
  );
});

test('history does not promote a dish for the ingredient that it lacks', () => {
  const usageCounts = { 'caesar-salad': 40 };
  expect(searchIds('курица', 'ru', usageCounts)[0]).toBe(searchIds('курица', 'ru')[0]);
  expect(searchIds('салат', 'ru', usageCounts)[0]).toBe('caesar-salad');
});
