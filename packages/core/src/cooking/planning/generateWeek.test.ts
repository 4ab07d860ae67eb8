import { loadBundledRecipes } from '@tarelka/catalog/loadBundledRecipes';
import {
  createDinnerSlot,
  createFamilyRecipe,
  createSampleContext,
} from '@tarelka/dev-server/samplePlans';
import { expect, test } from 'vitest';
import { listAlternatives } from './alternatives';
import { assignDish, createRecipeDish, skipSlot } from './editSlots';
import { generateWeek } from './generateWeek';
import { listPlannedDays, listPlannedMeals } from './plannedMeals';
import { getSlot, getSlotRecipeId, mergeSlots } from './slots';

const weekStart = '2026-06-08';
const mondayDinner = { date: weekStart, meal: 'dinner' };
const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
const bundledRecipes = loadBundledRecipes('en');

const generateSlots = (context, seed = 1, slots = []) =>
  mergeSlots(slots, generateWeek({ weekStart, slots, seed }, context));
const listMeals = (context, seed) =>
  listPlannedDays(generateSlots(context, seed), weekStart, context).flatMap(({ meals }) => meals);

test('a seed determines the week', () => {
  const context = createSampleContext();
  expect(generateSlots(context, 7)).toEqual(generateSlots(context, 7));
  expect(generateSlots(context, 7)).not.toEqual(generateSlots(context, 8));
});

test('a week meets the meal types, the dinner time, the household size and the energy target', () => {
  const context = createSampleContext({
    people: 4,
    maxMinutes: 25,
    targets: { kcal: 2400, proteinG: 120 },
  });
  const days = listPlannedDays(generateSlots(context), weekStart, context);
  for (const { meals, totals } of days) {
    expect(meals).toHaveLength(4);
    expect(Math.abs(totals.kcal - 2400)).toBeLessThan(240);
    expect(meals[2].recipe.minutes).toBeLessThanOrEqual(25);
    for (const { meal, recipe, servings, portion } of meals) {
      expect(recipe.meals).toContain(meal);
      expect(servings).toBe(4);
      expect([0.5, 0.75, 1, 1.25, 1.5, 1.75, 2]).toContain(portion);
    }
  }
  expect(new Set(days.map(({ meals }) => meals[2].recipe.id)).size).toBe(7);
});

test('generating again keeps locked and skipped slots and clears meals that are no longer planned', () => {
  const keptSlots = [
    { ...createDinnerSlot(weekStart, 'borscht'), isLocked: true },
    ...skipSlot([], { date: '2026-06-12', meal: 'dinner' }),
  ];
  const firstSlots = mergeSlots(generateSlots(createSampleContext()), keptSlots);
  const slots = generateSlots(createSampleContext({ meals: ['dinner'] }), 2, firstSlots);
  expect(slots).toEqual(expect.arrayContaining(keptSlots));
  expect(slots.filter(getSlotRecipeId).map(({ meal }) => meal)).toEqual(Array(6).fill('dinner'));
});

test('leftovers double a dinner for the next lunch, which follows a swap of that dinner', () => {
  const context = createSampleContext({ people: 3, hasLeftovers: true });
  const slots = generateSlots(context);
  const [monday, tuesday] = listPlannedDays(slots, weekStart, context);
  expect(monday.meals[2]).toMatchObject({ servings: 3, cookedServings: 6 });
  expect(tuesday.meals[1]).toMatchObject({
    servings: 3,
    cookedServings: 0,
    recipe: monday.meals[2].recipe,
  });

  const changedSlots = assignDish(
    slots,
    mondayDinner,
    createDinnerSlot(weekStart, 'borscht').dish,
    context,
  );
  expect(changedSlots).toMatchObject([mondayDinner, { date: '2026-06-09', meal: 'lunch' }]);
});

test('a liked food is planned more often', () => {
  const countFishMeals = (like) =>
    SEEDS.flatMap((seed) => listMeals(createSampleContext({ like }), seed)).filter(({ recipe }) =>
      /salmon|cod|tuna|fish|mackerel|herring/i.test(recipe.title),
    ).length;
  expect(countFishMeals([{ text: 'рыба' }])).toBeGreaterThan(1.3 * countFishMeals([]));
});

test('liking vegetarian food plans less meat', () => {
  const countMeatMeals = (like) =>
    SEEDS.flatMap((seed) => listMeals(createSampleContext({ like }), seed)).filter(({ recipe }) =>
      recipe.ingredients.some(({ line }) => /chicken|beef|pork|turkey/.test(line)),
    ).length;
  expect(countMeatMeals([{ text: 'вегетарианское' }])).toBeLessThan(countMeatMeals([]));
});

test('a family recipe is preferred, unless it has an unidentified ingredient and something is avoided', () => {
  const recipe = createFamilyRecipe('House chicken', [
    '400 g chicken breast',
    '150 g rice',
    '1 onion',
    '1 tsp xyzzy',
  ]);
  const countWeeks = (avoid) =>
    SEEDS.filter((seed) =>
      listMeals(createSampleContext({ avoid, recipes: [recipe, ...bundledRecipes] }), seed).some(
        (meal) => meal.recipe === recipe,
      ),
    ).length;
  expect(countWeeks([])).toBeGreaterThanOrEqual(7);
  expect(countWeeks([{ preset: 'sesame' }])).toBe(0);
});

test('an impossible slot stays empty with its reason', () => {
  const recipes = [
    createFamilyRecipe('Slow rice', ['200 g rice'], { minutes: 90 }),
    createFamilyRecipe('Omelet', ['4 eggs'], { meals: ['breakfast'] }),
  ];
  const slots = generateSlots(createSampleContext({ recipes, avoid: [{ preset: 'egg' }] }));
  const reasons = ['breakfast', 'lunch', 'dinner'].map(
    (meal) => getSlot(slots, { date: weekStart, meal }).dish.reason,
  );
  expect(reasons).toEqual(['avoidList', 'noRecipes', 'cookingTime']);
});

test('alternatives keep the constraints, avoid repeats and state the change in energy', () => {
  const context = createSampleContext({ maxMinutes: 30 });
  const slots = generateSlots(context);
  const getDinnerKcal = (weekSlots) =>
    Math.round(listPlannedMeals(weekSlots, weekStart, context)[2].nutrients.kcal);
  const alternatives = listAlternatives(slots, mondayDinner, context);
  expect(alternatives).toHaveLength(12);
  for (const { recipe, side, kcalDifference } of alternatives) {
    expect(recipe.meals).toContain('dinner');
    expect(recipe.minutes).toBeLessThanOrEqual(30);
    expect(slots.map(getSlotRecipeId)).not.toContain(recipe.id);
    const swappedSlots = mergeSlots(
      slots,
      assignDish(slots, mondayDinner, createRecipeDish({ recipe, side }, true), context),
    );
    expect(kcalDifference).toBe(getDinnerKcal(swappedSlots) - getDinnerKcal(slots));
  }
});
