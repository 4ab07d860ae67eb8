import { loadCatalog } from '@tarelka/catalog/loadCatalog';
import { createQuickEntry } from '@tarelka/dev-fakes/quickEntries';
import { SAMPLE_PROFILE } from '@tarelka/dev-fakes/sampleRecords/profile';
import { expect, test } from 'vitest';
import { createGramAmount } from '../../food/foods/amount';
import { createFoodDraft } from '../entries/entry';
import { computeTargets } from '../targets/targets';
import { normalizeTrackedNutrients } from '../targets/trackedNutrients';
import { getDefaultLimits, listTrackedLimits, reportNutrients } from './nutrientLimits';

const catalog = loadCatalog();
const defaults = getDefaultLimits(SAMPLE_PROFILE, 2026, computeTargets(SAMPLE_PROFILE, 2026));
const createEntry = (id, grams) => createFoodDraft(catalog.getFood(id), createGramAmount(grams));
const buildReports = (entries, tracked = []) =>
  reportNutrients(entries, listTrackedLimits(tracked, defaults), defaults, catalog);

test('an untracked nutrient is reported only over its reference maximum', () => {
  expect(buildReports([createEntry('salt', 5)])).toEqual([]);
  expect(buildReports([createEntry('salt', 10)])).toMatchObject([
    {
      nutrient: 'sodium',
      amount: 3876,
      limit: 2300,
      difference: 1576,
      isExceeded: true,
      topSources: [{ name: { en: 'Salt' } }],
    },
  ]);
});

test('cholesterol is reported only when it is tracked', () => {
  const entries = [createEntry('egg', 100)];
  expect(buildReports(entries)).toEqual([]);
  expect(
    buildReports(entries, [{ nutrient: 'cholesterol', kind: 'maximum', amount: null }]),
  ).toMatchObject([{ isExceeded: true }]);
});

test('a fiber total keeps the decimal that its sources show', () => {
  const entries = [3.5, 2.9].map((fiber) => createQuickEntry('2026-03-01', { kcal: 100, fiber }));
  expect(buildReports(entries, [{ nutrient: 'fiber', kind: 'minimum', amount: 22 }])).toMatchObject(
    [{ amount: 6.4, difference: -15.6 }],
  );
});

test('a minimum uses the own value and names the food without data', () => {
  const entries = [
    createEntry('orange', 200),
    createQuickEntry('2026-03-01', { kcal: 282 }, 'Pie'),
  ];
  expect(
    buildReports(entries, [{ nutrient: 'vitaminC', kind: 'minimum', amount: 100 }]),
  ).toMatchObject([
    {
      amount: 106,
      difference: 6,
      coverage: 0.25,
      isExceeded: false,
      unknownNames: [{ en: 'Pie' }],
    },
  ]);
});

test('an empty day is 0, a day without data is unknown, and partial data is never 100%', () => {
  const tracked = [{ nutrient: 'sodium', kind: 'maximum', amount: null }];
  const drink = createQuickEntry('2026-03-01', { kcal: 0 });
  expect(buildReports([], tracked)).toMatchObject([{ amount: 0, difference: -2300 }]);
  expect(buildReports([drink], tracked)).toMatchObject([{ amount: null, difference: null }]);
  expect(buildReports([drink, createEntry('orange', 100)], tracked)[0].coverage).toBe(0.99);
});

test('at most three of the pins merged from several devices apply', () => {
  const records = ['iron', 'sodium', 'zinc', 'fiber'].map((nutrient) => ({
    nutrient,
    isPinned: true,
  }));
  const pinnedRecords = normalizeTrackedNutrients(records).filter(({ isPinned }) => isPinned);
  expect(pinnedRecords.map(({ nutrient }) => nutrient)).toEqual(['fiber', 'sodium', 'iron']);
});
