import type { Exercise } from '@tarelka/core/health/workouts/exercise';
import { DEADLIFT_START, FACING_FRONT, LUNGING, SQUATTING, STANDING } from './basePoses';

export const BARBELL_LEG_EXERCISES = {
  barbellSquat: {
    name: { en: 'Barbell back squat', ru: 'Приседания со штангой' },
    synonyms: {
      en: ['Squat (Barbell)', 'Back squat', 'Full Squat'],
      ru: ['Присед со штангой на спине'],
    },
    instructions: {
      en: 'Rest the bar on your upper back. Brace, squat until your thighs are level or lower, and stand up.',
      ru: 'Положите гриф на верх спины. Напрягите корпус, присядьте до параллели или ниже и встаньте.',
    },
    muscleGroup: 'quadriceps',
    equipment: 'barbell',
    measurement: 'weightAndReps',
    poses: [
      { ...STANDING, torso: -86, head: -75, arm: [125, -78] },
      { ...SQUATTING, head: -55, arm: [140, -62] },
    ],
    equipmentParts: ['barbellSide'],
  },
  frontSquat: {
    name: { en: 'Front squat', ru: 'Фронтальные приседания' },
    synonyms: { en: ['Front Squat (Barbell)'], ru: ['Присед со штангой на груди'] },
    instructions: {
      en: 'Rest the bar on the front of your shoulders. Squat with your elbows high and your chest up.',
      ru: 'Положите гриф на плечи спереди. Приседайте, держа локти высоко, а корпус прямо.',
    },
    muscleGroup: 'quadriceps',
    equipment: 'barbell',
    measurement: 'weightAndReps',
    poses: [
      { ...STANDING, head: -105, arm: [42, -108] },
      { torso: -72, head: -98, arm: [42, -108], leg: [8, 120] },
    ],
    equipmentParts: ['barbellSide'],
  },
  barbellDeadlift: {
    name: { en: 'Deadlift', ru: 'Становая тяга' },
    synonyms: {
      en: ['Deadlift (Barbell)', 'Conventional deadlift', 'Conventional dead lift'],
      ru: ['Классическая становая'],
    },
    instructions: {
      en: 'Start with the bar over the middle of your feet. Keep your back flat and stand up with the bar close to your legs.',
      ru: 'Гриф над серединой стоп. Держа спину прямой, встаньте и ведите штангу вдоль ног.',
    },
    muscleGroup: 'back',
    equipment: 'barbell',
    measurement: 'weightAndReps',
    poses: [DEADLIFT_START, { ...STANDING, arm: [82, 82] }],
    equipmentParts: ['barbellSide'],
  },
  sumoDeadlift: {
    name: { en: 'Sumo deadlift', ru: 'Становая тяга сумо' },
    synonyms: { en: ['Sumo Deadlift (Barbell)'], ru: ['Тяга сумо'] },
    instructions: {
      en: 'Stand wide and grip the bar between your knees. Push your knees out and stand up.',
      ru: 'Широко поставьте ноги и возьмите гриф между коленями. Разводя колени, встаньте.',
    },
    muscleGroup: 'glutes',
    equipment: 'barbell',
    measurement: 'weightAndReps',
    poses: [
      { ...FACING_FRONT, arm: [78, 88], farArm: [102, 92], leg: [12, 95], farLeg: [168, 85] },
      { ...FACING_FRONT, arm: [76, 86], farArm: [104, 94], leg: [58, 76], farLeg: [122, 104] },
    ],
    equipmentParts: ['barbellFront'],
  },
  trapBarDeadlift: {
    name: { en: 'Trap bar deadlift', ru: 'Становая тяга с трэп-грифом' },
    synonyms: { en: ['Deadlift (Trap bar)', 'Hex bar deadlift'], ru: ['Тяга трэп-грифа'] },
    instructions: {
      en: 'Stand inside the bar and take the handles. Push through the floor with a flat back.',
      ru: 'Встаньте внутрь грифа и возьмитесь за ручки. Встаньте с прямой спиной, упираясь в пол.',
    },
    muscleGroup: 'quadriceps',
    equipment: 'barbell',
    measurement: 'weightAndReps',
    poses: [
      { torso: -38, arm: [108, 108], leg: [2, 122] },
      { ...STANDING, arm: [90, 90] },
    ],
    equipmentParts: ['barbellSide'],
  },
  barbellRomanianDeadlift: {
    name: { en: 'Barbell Romanian deadlift', ru: 'Румынская тяга со штангой' },
    synonyms: {
      en: ['Romanian Deadlift (Barbell)', 'Romanian deadlift', 'RDL'],
      ru: ['Румынская тяга', 'Румынка'],
    },
    instructions: {
      en: 'With soft knees, push your hips back and slide the bar below your knees. Stand up tall.',
      ru: 'Слегка согнув колени, отведите таз назад и опустите гриф ниже колен. Выпрямитесь.',
    },
    muscleGroup: 'hamstrings',
    equipment: 'barbell',
    measurement: 'weightAndReps',
    poses: [
      { ...STANDING, arm: [82, 82] },
      { torso: -18, arm: [112, 112], leg: [68, 90] },
    ],
    equipmentParts: ['barbellSide'],
  },
  stiffLegDeadlift: {
    name: { en: 'Stiff-leg deadlift', ru: 'Тяга на прямых ногах' },
    synonyms: {
      en: ['Stiff Leg Deadlift (Barbell)', 'Straight Leg Deadlift'],
      ru: ['Мёртвая тяга'],
    },
    instructions: {
      en: 'With almost straight legs, lower the bar as far as your back stays flat, then stand up.',
      ru: 'На почти прямых ногах опускайте штангу, пока спина остаётся прямой, и выпрямитесь.',
    },
    muscleGroup: 'hamstrings',
    equipment: 'barbell',
    measurement: 'weightAndReps',
    poses: [
      { ...STANDING, arm: [82, 82] },
      { torso: -3, arm: [108, 108], leg: [78, 84] },
    ],
    equipmentParts: ['barbellSide'],
  },
  goodMorning: {
    name: { en: 'Good morning', ru: 'Наклоны со штангой' },
    synonyms: { en: ['Good Morning (Barbell)'], ru: ['Гуд морнинг'] },
    instructions: {
      en: 'With a light bar on your upper back, push your hips back and lean forward. Keep your back flat.',
      ru: 'С лёгкой штангой на спине отведите таз назад и наклонитесь. Не округляйте спину.',
    },
    muscleGroup: 'hamstrings',
    equipment: 'barbell',
    measurement: 'weightAndReps',
    poses: [
      { ...STANDING, torso: -86, head: -75, arm: [125, -78] },
      { torso: -20, arm: [170, -32], leg: [68, 90] },
    ],
    equipmentParts: ['barbellSide'],
  },
  barbellHipThrust: {
    name: { en: 'Barbell hip thrust', ru: 'Ягодичный мост со штангой' },
    synonyms: { en: ['Hip Thrust (Barbell)', 'Hip thrust'], ru: ['Хип траст'] },
    instructions: {
      en: 'Rest your shoulder blades on a bench with the bar over your hips. Lift your hips until your trunk is level.',
      ru: 'Обопритесь лопатками о скамью, гриф на тазе. Поднимите таз до горизонтали корпуса.',
    },
    muscleGroup: 'glutes',
    equipment: 'barbell',
    measurement: 'weightAndReps',
    poses: [
      { torso: -145, arm: [0, 45], leg: [-35, 50] },
      { torso: 180, head: 205, arm: [-5, -18], leg: [0, 92] },
    ],
    equipmentParts: ['benchUnderShoulders', 'barbellSide'],
  },
  barbellLunge: {
    name: { en: 'Barbell lunge', ru: 'Выпады со штангой' },
    synonyms: { en: ['Lunge (Barbell)'], ru: ['Выпады со штангой на спине'] },
    instructions: {
      en: 'With the bar on your back, step forward and lower your rear knee. Push back and change legs.',
      ru: 'Со штангой на спине шагните вперёд и опустите заднее колено. Вернитесь и смените ногу.',
    },
    muscleGroup: 'quadriceps',
    equipment: 'barbell',
    measurement: 'weightAndReps',
    poses: [
      { ...STANDING, torso: -86, head: -75, arm: [125, -78] },
      { ...LUNGING, head: -75, arm: [125, -78] },
    ],
    equipmentParts: ['barbellSide'],
  },
  barbellThruster: {
    name: { en: 'Barbell thruster', ru: 'Трастеры со штангой' },
    synonyms: { en: ['Thruster (Barbell)'], ru: ['Выбросы штанги'] },
    instructions: {
      en: 'Stand up from a front squat and press the bar overhead in one movement.',
      ru: 'Встаньте из фронтального приседа и тем же движением выжмите штангу над головой.',
    },
    muscleGroup: 'fullBody',
    equipment: 'barbell',
    measurement: 'weightAndReps',
    poses: [
      { torso: -72, head: -98, arm: [42, -108], leg: [8, 120] },
      { torso: -86, head: -62, arm: [-102, -102], leg: [84, 98] },
    ],
    equipmentParts: ['barbellSide'],
  },
} satisfies Record<string, Exercise>;
