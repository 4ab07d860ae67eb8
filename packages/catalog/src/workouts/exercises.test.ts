import { EQUIPMENT_SHAPES } from '@tarelka/core/health/workouts/equipmentShapes';
import {
  EQUIPMENT_KINDS,
  MUSCLE_GROUPS,
  type Exercise,
} from '@tarelka/core/health/workouts/exercise';
import { buildFigure, FIGURE_SIZE } from '@tarelka/core/health/workouts/figure';
import { expect, test } from 'vitest';
import { EXERCISES } from './exercises';

const exercises = Object.values<Exercise>(EXERCISES);

function findExerciseIds(predicate: (exercise: Exercise) => boolean): string[] {
  return Object.entries(EXERCISES)
    .filter(([, exercise]) => predicate(exercise))
    .map(([id]) => id);
}

function hasBothLanguages({ name, instructions, synonyms }: Exercise): boolean {
  return (
    synonyms.en.length > 0 &&
    synonyms.ru.length > 0 &&
    [name.en, instructions.en, ...synonyms.en].every((text) => /^[^а-я]+$/i.test(text)) &&
    [name.ru, instructions.ru, ...synonyms.ru].every((text) => /[а-я]/.test(text))
  );
}

function listNameKeys({ name, synonyms }: Exercise): string[] {
  const names = [name.en, name.ru, ...synonyms.en, ...synonyms.ru];
  return [...new Set(names.map((text) => text.toLowerCase().replace(/[^\p{L}\d]/gu, '')))];
}

function isClipped({ poses, equipmentParts }: Exercise): boolean {
  return poses.some((pose) => {
    const { head, nearLimbs, farLimbs, equipment } = buildFigure(pose, equipmentParts);
    const coordinates = [nearLimbs, farLimbs, ...Object.values(equipment)]
      .join('')
      // Arc commands have relative coordinates.
      .replace(/a[^M]+/g, '')
      .split(/[M ]/)
      .filter(Boolean)
      .map(Number);
    return ![head.x, head.y, ...coordinates].every((value) => value > 2 && value < FIGURE_SIZE - 2);
  });
}

test('at least 160 exercises have both languages and unique names and synonyms', () => {
  expect(exercises.length).toBeGreaterThanOrEqual(160);
  expect(findExerciseIds((exercise) => !hasBothLanguages(exercise))).toEqual([]);
  const nameKeys = exercises.flatMap(listNameKeys);
  expect(nameKeys.filter((key, index) => nameKeys.indexOf(key) !== index)).toEqual([]);
});

test('every muscle group, equipment kind and equipment part has an exercise', () => {
  expect(new Set(exercises.map(({ muscleGroup }) => muscleGroup))).toEqual(new Set(MUSCLE_GROUPS));
  expect(new Set(exercises.map(({ equipment }) => equipment))).toEqual(new Set(EQUIPMENT_KINDS));
  expect(new Set(exercises.flatMap(({ equipmentParts }) => equipmentParts ?? []))).toEqual(
    new Set(Object.keys(EQUIPMENT_SHAPES)),
  );
});

test('every joint and equipment vertex of every illustration lies inside its frame', () => {
  expect(findExerciseIds(isClipped)).toEqual([]);
});
