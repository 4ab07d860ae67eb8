import { loadBundledRecipes } from '@tarelka/catalog/loadBundledRecipes';
import {
  createDinnerSlot,
  createFamilyRecipe,
  createSampleContext,
} from '@tarelka/dev-server/samplePlans';
import { expect, test } from 'vitest';
import { repairSlots } from './repairSlots';
import { getSlotRecipeId } from './slots';

const avoid = [{ preset: 'peanuts' }];
const peanutSlot = { ...createDinnerSlot('2026-06-08', 'peanut-noodles'), isLocked: true };

test('an avoided recipe is replaced once, even when locked, together with its leftovers', () => {
  const context = createSampleContext({ avoid });
  const slots = repairSlots(
    [{ ...peanutSlot, date: '2026-06-09', meal: 'lunch' }, peanutSlot],
    context,
  );
  expect(slots).toHaveLength(2);
  expect(slots[0].replacement.violation).toMatchObject({
    kind: 'avoided',
    ingredientName: { en: 'Peanut butter' },
  });
  expect(context.recipesById.get(getSlotRecipeId(slots[0])).meals).toContain('dinner');
  expect(getSlotRecipeId(slots[1])).toBe(getSlotRecipeId(slots[0]));
  expect(repairSlots(slots, context)).toEqual([]);
});

test('a slot is emptied when no other recipe is valid', () => {
  const recipe = createFamilyRecipe('Satay', ['100 g peanuts']);
  const context = createSampleContext({ avoid, recipes: [recipe] });
  const slots = repairSlots([createDinnerSlot('2026-06-08', recipe.id)], context);
  expect(slots.map(getSlotRecipeId)).toEqual([null]);
  expect(repairSlots(slots, context)).toEqual([]);
});

test('a recipe that is no longer avoided returns only on request', () => {
  const slots = repairSlots([peanutSlot], createSampleContext({ avoid }));
  expect(repairSlots(slots, createSampleContext())).toEqual([]);
  expect(repairSlots(slots, createSampleContext(), true)).toEqual([peanutSlot]);
});

test('a deleted recipe is replaced, and returns when the deletion is undone', () => {
  const recipe = createFamilyRecipe('Rice', ['200 g rice']);
  const slot = createDinnerSlot('2026-06-08', recipe.id);
  const slots = repairSlots([slot], createSampleContext());
  expect(slots[0].replacement.violation.kind).toBe('removed');
  expect(
    repairSlots(slots, createSampleContext({ recipes: [recipe, ...loadBundledRecipes('en')] })),
  ).toEqual([slot]);
});

test('an unidentified ingredient displaces a generated recipe but not a chosen one', () => {
  const recipe = createFamilyRecipe('Rice', ['200 g rice', '1 tsp xyzzy']);
  const slots = [
    createDinnerSlot('2026-06-08', recipe.id, true),
    createDinnerSlot('2026-06-09', recipe.id, false),
  ];
  expect(repairSlots(slots, createSampleContext({ avoid, recipes: [recipe] }))).toMatchObject([
    { date: '2026-06-09', replacement: { violation: { kind: 'unidentified' } } },
  ]);
});

test('a bundled recipe of a newer app version is left alone', () => {
  expect(
    repairSlots([createDinnerSlot('2026-06-08', 'future-recipe')], createSampleContext({ avoid })),
  ).toEqual([]);
});
