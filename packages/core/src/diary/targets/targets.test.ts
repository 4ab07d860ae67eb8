import { expect, test } from 'vitest';
import {
  convertHeightFromCm,
  convertHeightToCm,
  convertWeightFromKg,
  convertWeightToKg,
} from '../../account/profile/bodyUnits';
import { computeTargets } from './targets';

const PROFILE = {
  sex: 'female',
  birthYear: 1990,
  heightCm: 165,
  weightKg: 70,
  activity: 1.375,
  goal: 'lose',
};

test('targets follow Mifflin-St Jeor and the macro rules', () => {
  expect(computeTargets(PROFILE, 2026)).toEqual({
    kcal: 1412,
    proteinG: 112,
    fatG: 47,
    carbsG: 135,
    sugarMaxG: 64,
    fiberG: 20,
    waterMl: 2100,
  });
});

test.each([
  ['a male profile', { sex: 'male' }, 1640],
  ['maintenance', { goal: 'maintain' }, 1912],
  ['weight gain', { goal: 'gain' }, 2212],
  ['the floor', { activity: 1.2, weightKg: 55 }, 1200],
  ['no deficit under age 18', { birthYear: 2010 }, 2049],
  ['no deficit under BMI 18.5', { weightKg: 50 }, 1637],
])('the kcal target reflects %s', (_name, overrides, expected) => {
  expect(computeTargets({ ...PROFILE, ...overrides }, 2026).kcal).toBe(expected);
});

test('derived targets follow an override, and carbs never go below 0', () => {
  expect(computeTargets(PROFILE, 2026, { kcal: 2000 })).toMatchObject({
    fatG: 67,
    fiberG: 28,
    sugarMaxG: 90,
  });
  expect(computeTargets(PROFILE, 2026, { proteinG: 400 }).carbsG).toBe(0);
});

test('imperial measurements convert back to the entered numbers', () => {
  expect(convertWeightFromKg(convertWeightToKg(187, 'imperial'), 'imperial')).toBe(187);
  expect(convertHeightFromCm(convertHeightToCm(5, 9.5))).toEqual({ feet: 5, inches: 9.5 });
  expect(convertHeightFromCm(182.8)).toEqual({ feet: 6, inches: 0 });
});
