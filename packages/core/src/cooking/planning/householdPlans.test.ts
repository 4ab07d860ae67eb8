import { loadBundledRecipes } from '@tarelka/catalog/loadBundledRecipes';
import {
  createDinnerSlot,
  createFamilyRecipe,
  createSampleContext,
  createSampleEater,
} from '@tarelka/dev-server/samplePlans';
import { expect, test } from 'vitest';
import { listDates } from '../../platform/common/dates';
import { sumBy } from '../../platform/common/numbers';
import { createWeekContent } from '../shopping/requirements';
import { assignDish, assignSide, copyWeek, moveSlot, skipSlot } from './editSlots';
import { generateWeek } from './generateWeek';
import { isMainMeal } from './groupSlots';
import { getServingKcal, listPlannedDays } from './plannedMeals';
import { copyFood } from './recipeCopy';
import { hasTrait, TRAIT_TAGS } from './recipeTraits';
import { listReheatOptions, listRemainingStock } from './reheatOptions';
import { repairSlots } from './repairSlots';
import { createMealEntries } from './serving';
import { mergeSlots } from './slots';

const [MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY, SUNDAY, NEXT_MONDAY] = listDates(
  '2026-06-08',
  8,
);
const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8];
const UUID = '5b1f7c0e-3f5a-4c58-9d47-0a6f2f1f8c11';
const anna = createSampleEater('Anna', { kind: 'target', factor: 0.8 }, { isSelf: true });
const boris = createSampleEater('Boris', { kind: 'target', factor: 1.4 });
const masha = createSampleEater(
  'Masha',
  { kind: 'child', birthYear: 2021 },
  { avoid: [{ preset: 'egg' }], weekdayMeals: ['dinner'] },
);
const eaters = [anna, boris, masha];

const getDinnerKey = (date) => ({ date, meal: 'dinner' });
const generateSlots = (context, seed = 1, weekStart = MONDAY) =>
  generateWeek({ weekStart, slots: [], seed }, context);
const listMeals = (slots, context, weekStart = MONDAY) =>
  listPlannedDays(slots, weekStart, context).flatMap(({ meals }) => meals);
const hasFood = ({ recipe }, foodId) => recipe.ingredients.some(({ food }) => food.id === foodId);
const listCookedServings = (slots, context) =>
  listMeals(slots, context).map(({ cookedServings }) => cookedServings);

function generateMeals(household, seeds = SEEDS) {
  const context = createSampleContext(household);
  return seeds.flatMap((seed) => listMeals(generateSlots(context, seed), context));
}

function createPotSlots(recipeId, dates) {
  return dates.map((date, index) => {
    const slot = createDinnerSlot(date, recipeId);
    return { ...slot, dish: { ...slot.dish, isReheated: index > 0 } };
  });
}

function createPantryItem(foodId, useByDate, leftover = null) {
  const product = { foodId, name: { en: 'Item', ru: 'Item' } };
  return { id: UUID, product, grams: 800, addedDate: MONDAY, useByDate, originKey: null, leftover };
}

test.each(Object.keys(TRAIT_TAGS))(
  'the %s trait names the same bundled recipes in both languages',
  (trait) => {
    const [english, russian] = ['en', 'ru'].map((language) =>
      loadBundledRecipes(language)
        .filter((recipe) => hasTrait(recipe, trait))
        .map(({ id }) => id),
    );
    expect(english.length).toBeGreaterThan(10);
    expect(russian).toEqual(english);
  },
);

test('a pot is the sum of its eaters’ plates, and is equal on every member’s device', () => {
  const context = createSampleContext({ eaters, people: 4 });
  const slots = generateSlots(context);
  const meals = listMeals(slots, context);
  for (const { plates, servings, portion, date, meal } of meals) {
    const isMashaAtHome = meal === 'dinner' || date >= SATURDAY;
    expect(plates.map(({ eaterId }) => eaterId)).toEqual([
      anna.id,
      boris.id,
      ...(isMashaAtHome ? [masha.id] : []),
      null,
    ]);
    expect(servings).toBe(sumBy(plates, (plate) => plate.portion));
    expect([plates[0].portion, plates.at(-1).portion]).toEqual([portion, 1]);
  }
  const borisKcal = sumBy(meals, (meal) => meal.plates[1].portion * getServingKcal(meal)) / 7;
  expect(Math.abs(borisKcal - 2800)).toBeLessThan(100);
  const otherDevice = { ...context, targets: { kcal: 2800, proteinG: 150 } };
  expect(listCookedServings(slots, otherDevice)).toEqual(listCookedServings(slots, context));
});

test('a child’s allergy removes eggs only from the meals that the child eats', () => {
  const eggMeals = generateMeals({ eaters }).filter((meal) => hasFood(meal, 'egg'));
  expect(eggMeals.length).toBeGreaterThan(0);
  expect(eggMeals.filter(({ date, meal }) => meal === 'dinner' || date >= SATURDAY)).toEqual([]);

  const context = createSampleContext({ eaters });
  const lunch = { date: MONDAY, meal: 'lunch' };
  const slots = assignDish([], lunch, createDinnerSlot(MONDAY, 'shakshuka').dish, context);
  expect(() => moveSlot(slots, lunch, getDinnerKey(MONDAY), context)).toThrow(/avoided/);
});

test('a dislike lowers the rank of a dish without excluding it', () => {
  const picky = createSampleEater('Petya', boris.appetite, { dislike: [{ text: 'onion' }] });
  const countOnionMeals = (eater) =>
    generateMeals({ eaters: [eater] }).filter((meal) => hasFood(meal, 'onion')).length;
  expect(countOnionMeals(picky)).toBeLessThan(countOnionMeals(boris) / 2);
  const recipes = [createFamilyRecipe('Onion rice', ['1 onion', '200 g rice'])];
  expect(generateMeals({ eaters: [picky], recipes }, [1])).toHaveLength(7);
});

test('the budget preference plans more budget dishes', () => {
  const countBudgetMeals = (isBudgetPreferred) =>
    generateMeals({ isBudgetPreferred }).filter(({ recipe }) => hasTrait(recipe, 'budget')).length;
  expect(countBudgetMeals(true)).toBeGreaterThan(1.3 * countBudgetMeals(false));
});

test('batch cooking makes six pots of dishes that keep, and a main that needs a side gets one', () => {
  const meals = generateMeals({ eaters, isBatchCooking: true }).filter(({ meal }) =>
    isMainMeal(meal),
  );
  expect(meals.filter(({ cookedServings }) => cookedServings > 0)).toHaveLength(6 * SEEDS.length);
  expect(sumBy(meals, (meal) => meal.cookedServings)).toBe(sumBy(meals, (meal) => meal.servings));
  for (const { recipe, side } of meals) {
    expect(hasTrait(recipe, 'batch')).toBe(true);
    expect(side !== null).toBe(hasTrait(recipe, 'needsSide'));
  }
});

test('days off reheat, also from the previous week, and each cooking day keeps its time limit', () => {
  const dayMinutes = [0, 0, 30, 0, 0, 0, 90];
  const adjacentSlots = generateSlots(createSampleContext({ dayMinutes }));
  const context = createSampleContext({ dayMinutes, adjacentSlots, today: FRIDAY });
  const slots = generateSlots(context, 2, NEXT_MONDAY);
  const meals = listMeals(slots, context, NEXT_MONDAY);
  const pots = meals.filter(({ meal, cookedServings }) => isMainMeal(meal) && cookedServings > 0);
  expect(meals).toHaveLength(28);
  expect(pots.map(({ date }) => date.slice(-2))).toEqual(['17', '17', '21', '21']);
  expect(Math.max(pots[0].recipe.minutes, pots[1].recipe.minutes)).toBeLessThanOrEqual(30);
  expect(listMeals(adjacentSlots, { ...context, adjacentSlots: slots })).toContainEqual(
    expect.objectContaining({ ...getDinnerKey(SUNDAY), cookedServings: 3 }),
  );
});

test('without weekday lunches only the weekend has them', () => {
  const meals = generateMeals({ meals: ['dinner'], weekendMeals: ['lunch', 'dinner'] }, [1]);
  expect(meals.filter(({ meal }) => meal === 'lunch').map(({ date }) => date)).toEqual([
    SATURDAY,
    SUNDAY,
  ]);
});

test('a pot lasts 3 days, is bought once, and is cooked later when its first meal is skipped', () => {
  const context = createSampleContext({ people: 2 });
  const slots = createPotSlots('borscht', [MONDAY, TUESDAY, THURSDAY, FRIDAY]);
  expect(listCookedServings(slots, context)).toEqual([6, 0, 0, 2]);
  expect(createWeekContent(slots, MONDAY, context, context.catalog).recipes).toMatchObject([
    { servings: 8 },
  ]);
  expect(createWeekContent(slots, TUESDAY, context, context.catalog).recipes).toMatchObject([
    { servings: 2 },
  ]);
  expect(listCookedServings(mergeSlots(slots, skipSlot(slots, slots[0])), context)).toEqual([
    6, 0, 0,
  ]);
});

test('generating again keeps the meals of a cooked pot, up to the use-by date of its rest', () => {
  const slots = createPotSlots('borscht', [MONDAY, TUESDAY, WEDNESDAY]);
  const getFirstNewDinner = (pantry) =>
    generateWeek(
      { weekStart: MONDAY, slots, seed: 1 },
      createSampleContext({ today: TUESDAY, meals: ['dinner'], pantry }),
    )[0].date;
  const rest = createPantryItem(null, TUESDAY, {
    recipeId: 'borscht',
    sideRecipeId: null,
    servings: 2,
  });
  expect(getFirstNewDinner([])).toBe(THURSDAY);
  expect(getFirstNewDinner([{ ...rest, originKey: `${MONDAY}:dinner:borscht` }])).toBe(WEDNESDAY);
});

test('a side joins the whole pot and the list, and is dropped alone once it is avoided', () => {
  const context = createSampleContext();
  const slots = assignSide(
    createPotSlots('chicken-skewers', [MONDAY, TUESDAY]),
    getDinnerKey(TUESDAY),
    'plain-buckwheat',
    context,
  );
  expect(createWeekContent(slots, MONDAY, context, context.catalog).recipes).toMatchObject([
    { servings: 2 },
    { servings: 2 },
  ]);
  const [meal] = listMeals(slots, context);
  expect(sumBy(createMealEntries(meal), ({ content }) => content.nutrients.kcal)).toBeCloseTo(
    meal.nutrients.kcal,
    -0.5,
  );

  const strictContext = createSampleContext({ avoid: [{ text: 'гречка' }] });
  const repairedSlots = repairSlots(slots, strictContext);
  expect(listMeals(repairedSlots, strictContext)).toMatchObject(
    [2, 0].map((cookedServings) => ({
      recipe: { id: 'chicken-skewers' },
      side: null,
      cookedServings,
    })),
  );
  expect(repairSlots(repairedSlots, strictContext)).toEqual([]);
});

test('a plain food is bought and logged as itself, and is checked against the avoid list', () => {
  const context = createSampleContext({ people: 2 });
  const [food] = context.catalog.searchFoods('пельмени', { language: 'ru' });
  const dish = { kind: 'copy', copy: copyFood(food, UUID, 'ru') };
  const slots = assignDish([], getDinnerKey(MONDAY), dish, context);
  const [{ requirements }] = createWeekContent(slots, MONDAY, context, context.catalog).recipes;
  expect(requirements).toMatchObject([
    {
      product: { name: { ru: expect.stringMatching(/Пельмени/) } },
      quantity: 2 * dish.copy.ingredients[0].grams,
    },
  ]);
  expect(createMealEntries(listMeals(slots, context)[0])).toMatchObject([
    { foodId: food.id, content: { portion: { per100g: food.per100g } } },
  ]);

  const strictContext = createSampleContext({ avoid: [{ preset: 'gluten' }] });
  expect(() => assignDish([], getDinnerKey(MONDAY), dish, strictContext)).toThrow(/avoided/);
  expect(repairSlots(slots, strictContext)[0].replacement.violation.kind).toBe('avoided');
});

test('a copied week keeps edited servings and notes', () => {
  const slots = [
    { ...createDinnerSlot(MONDAY, 'borscht'), servings: 7 },
    { ...createDinnerSlot(TUESDAY, 'borscht'), dish: { kind: 'note', text: 'Eating out' } },
  ];
  expect(copyWeek(slots, NEXT_MONDAY)).toMatchObject([
    { date: NEXT_MONDAY, servings: 7 },
    { dish: slots[1].dish },
  ]);
});

test('a leftover is planned while it lasts and never after its use-by date', () => {
  const leftover = { recipeId: 'borscht', sideRecipeId: null, servings: 5 };
  const context = createSampleContext({
    people: 2,
    today: TUESDAY,
    pantry: [createPantryItem(null, THURSDAY, leftover)],
  });
  const slots = generateSlots(context);
  const listReheatedMeals = (weekSlots) =>
    listMeals(weekSlots, context).filter(({ cookedServings }) => cookedServings === 0);
  expect(listReheatedMeals(slots)).toMatchObject(
    ['lunch', 'dinner'].map((meal) => ({ date: TUESDAY, meal, recipe: { id: 'borscht' } })),
  );
  expect(listRemainingStock(slots, { ...context, today: WEDNESDAY })).toMatchObject([
    { grams: 160, leftover: { servings: 1 } },
  ]);
  expect(
    [THURSDAY, FRIDAY].map((date) => listReheatOptions([], getDinnerKey(date), context).length),
  ).toEqual([1, 0]);
  const movedSlots = moveSlot(slots, getDinnerKey(TUESDAY), getDinnerKey(FRIDAY), context);
  expect(listReheatedMeals(mergeSlots(slots, movedSlots))).toHaveLength(1);
});

test('a perishable in the pantry is cooked by its use-by date, and an expired one changes nothing', () => {
  const generateWith = (pantry) => generateMeals({ pantry });
  const countEarlyUses = (pantry) =>
    generateWith(pantry).filter((meal) => meal.date <= TUESDAY && hasFood(meal, 'broccoli')).length;
  expect(countEarlyUses([])).toBeLessThan(SEEDS.length / 2);
  expect(countEarlyUses([createPantryItem('broccoli', TUESDAY)])).toBeGreaterThanOrEqual(
    SEEDS.length - 1,
  );
  expect(generateWith([createPantryItem('broccoli', '2026-06-07')])).toEqual(generateWith([]));
});
