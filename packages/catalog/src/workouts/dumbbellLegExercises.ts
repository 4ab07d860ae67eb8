import type { Exercise } from '@tarelka/core/health/workouts/exercise';
import { FACING_FRONT, LUNGING, STANDING } from './basePoses';

export const DUMBBELL_LEG_EXERCISES = {
  dumbbellLunge: {
    name: { en: 'Dumbbell lunge', ru: 'Выпады с гантелями' },
    synonyms: { en: ['Lunge (Dumbbell)', 'Walking Lunge (Dumbbell)'], ru: ['Ходьба выпадами'] },
    instructions: {
      en: 'Step forward and lower your rear knee toward the floor. Stand up and change legs.',
      ru: 'Шагните вперёд и опустите заднее колено к полу. Встаньте и смените ногу.',
    },
    muscleGroup: 'quadriceps',
    equipment: 'dumbbells',
    measurement: 'weightAndReps',
    poses: [STANDING, LUNGING],
    equipmentParts: ['dumbbells'],
  },
  dumbbellStepUp: {
    name: { en: 'Dumbbell step-up', ru: 'Зашагивания с гантелями' },
    synonyms: { en: ['Step-up'], ru: ['Зашагивания на тумбу'] },
    instructions: {
      en: 'Put your whole foot on a box and stand up on it. Step down slowly and change legs.',
      ru: 'Поставьте всю стопу на тумбу и поднимитесь. Медленно спуститесь и смените ногу.',
    },
    muscleGroup: 'quadriceps',
    equipment: 'dumbbells',
    measurement: 'weightAndReps',
    poses: [
      { torso: -82, arm: [92, 92], leg: [15, 95], farLeg: [95, 95] },
      { torso: -90, arm: [92, 92], leg: [88, 92], farLeg: [108, 140], lift: 16 },
    ],
    equipmentParts: ['boxUnderFoot', 'dumbbells'],
  },
  dumbbellCalfRaise: {
    name: { en: 'Dumbbell calf raise', ru: 'Подъёмы на носки с гантелями' },
    synonyms: { en: ['Standing Calf Raise (Dumbbell)'], ru: ['Икры с гантелями'] },
    instructions: {
      en: 'Hold the dumbbells at your sides, rise onto your toes and lower your heels slowly.',
      ru: 'Держа гантели по бокам, поднимитесь на носки и медленно опустите пятки.',
    },
    muscleGroup: 'calves',
    equipment: 'dumbbells',
    measurement: 'weightAndReps',
    poses: [
      { torso: -90, arm: [92, 85], leg: [90, 90], feet: 0 },
      { torso: -90, arm: [92, 85], leg: [90, 90], feet: 58 },
    ],
    equipmentParts: ['dumbbells'],
  },
  dumbbellSideBend: {
    name: { en: 'Dumbbell side bend', ru: 'Наклоны в сторону с гантелью' },
    synonyms: { en: ['Side Bend (Dumbbell)'], ru: ['Боковые наклоны с гантелью'] },
    instructions: {
      en: 'Slide one dumbbell down the side of your leg and straighten up. Change sides.',
      ru: 'Опустите гантель вдоль ноги, наклоняясь вбок, и выпрямитесь. Смените сторону.',
    },
    muscleGroup: 'core',
    equipment: 'dumbbells',
    measurement: 'weightAndReps',
    poses: [
      { ...FACING_FRONT, farArm: [140, 50] },
      { ...FACING_FRONT, torso: -68, arm: [85, 88], farArm: [160, 70] },
    ],
    equipmentParts: ['dumbbell'],
  },
} satisfies Record<string, Exercise>;
