import type { Exercise } from '@tarelka/core/health/workouts/exercise';
import { BENT_OVER, DEADLIFT_START, FACING_FRONT, SEATED, STANDING } from './basePoses';

export const BARBELL_PULL_EXERCISES = {
  barbellRow: {
    name: { en: 'Barbell row', ru: 'Тяга штанги в наклоне' },
    synonyms: {
      en: ['Bent Over Row (Barbell)', 'Bent Over Row - Underhand (Barbell)'],
      ru: ['Тяга штанги к поясу'],
    },
    instructions: {
      en: 'Lean forward with a flat back. Pull the bar to your stomach and lower it slowly.',
      ru: 'Наклонитесь с прямой спиной. Подтяните гриф к животу и медленно опустите.',
    },
    muscleGroup: 'back',
    equipment: 'barbell',
    measurement: 'weightAndReps',
    poses: [BENT_OVER, { ...BENT_OVER, arm: [190, 85] }],
    equipmentParts: ['barbellSide'],
  },
  pendlayRow: {
    name: { en: 'Pendlay row', ru: 'Тяга Пендли' },
    synonyms: { en: ['Pendlay Row (Barbell)'], ru: ['Тяга штанги с пола к груди'] },
    instructions: {
      en: 'With your back near level, pull the bar from the floor to your chest. Set it down each time.',
      ru: 'Держа спину почти горизонтально, тяните штангу с пола к груди. Каждый раз ставьте её на пол.',
    },
    muscleGroup: 'back',
    equipment: 'barbell',
    measurement: 'weightAndReps',
    poses: [
      { torso: -5, head: -20, arm: [100, 100], leg: [42, 110] },
      { torso: -8, head: -20, arm: [205, 80], leg: [42, 110] },
    ],
    equipmentParts: ['barbellSide'],
  },
  tBarRow: {
    name: { en: 'T-bar row', ru: 'Тяга Т-грифа' },
    synonyms: { en: ['Landmine row'], ru: ['Т-тяга'] },
    instructions: {
      en: 'Straddle the bar and lean forward with a flat back. Pull the handle to your chest.',
      ru: 'Встаньте над грифом и наклонитесь с прямой спиной. Подтяните рукоять к груди.',
    },
    muscleGroup: 'back',
    equipment: 'barbell',
    measurement: 'weightAndReps',
    poses: [BENT_OVER, { ...BENT_OVER, arm: [175, 70] }],
    equipmentParts: ['landmine'],
  },
  barbellShrug: {
    name: { en: 'Barbell shrug', ru: 'Шраги со штангой' },
    synonyms: { en: ['Shrug (Barbell)'], ru: ['Шраги'] },
    instructions: {
      en: 'With straight arms, lift your shoulders toward your ears. Pause and lower them.',
      ru: 'Не сгибая рук, поднимите плечи к ушам. Задержитесь и опустите.',
    },
    muscleGroup: 'back',
    equipment: 'barbell',
    measurement: 'weightAndReps',
    poses: [
      { ...FACING_FRONT, arm: [62, 85], farArm: [118, 95] },
      { ...FACING_FRONT, arm: [55, 88], farArm: [125, 92], shoulderElevation: 5 },
    ],
    equipmentParts: ['barbellFront'],
  },
  barbellUprightRow: {
    name: { en: 'Barbell upright row', ru: 'Тяга штанги к подбородку' },
    synonyms: { en: ['Upright Row (Barbell)'], ru: ['Протяжка со штангой'] },
    instructions: {
      en: 'Lead with your elbows and pull the bar along your body to chest height.',
      ru: 'Ведите локти вверх и тяните гриф вдоль тела до уровня груди.',
    },
    muscleGroup: 'shoulders',
    equipment: 'barbell',
    measurement: 'weightAndReps',
    poses: [
      { ...FACING_FRONT, arm: [68, 88], farArm: [112, 92] },
      { ...FACING_FRONT, arm: [-8, 125], farArm: [-172, 55] },
    ],
    equipmentParts: ['barbellFront'],
  },
  barbellCurl: {
    name: { en: 'Barbell curl', ru: 'Подъём штанги на бицепс' },
    synonyms: { en: ['Bicep Curl (Barbell)'], ru: ['Сгибания рук со штангой'] },
    instructions: {
      en: 'Keep your elbows at your sides and curl the bar without leaning back.',
      ru: 'Прижмите локти к корпусу и поднимите гриф, не отклоняясь назад.',
    },
    muscleGroup: 'biceps',
    equipment: 'barbell',
    measurement: 'weightAndReps',
    poses: [
      { ...STANDING, arm: [85, 70] },
      { ...STANDING, arm: [80, -35] },
    ],
    equipmentParts: ['barbellSide'],
  },
  ezBarCurl: {
    name: { en: 'EZ-bar curl', ru: 'Подъём EZ-штанги на бицепс' },
    synonyms: { en: ['EZ Bar Biceps Curl'], ru: ['Сгибания с изогнутым грифом'] },
    instructions: {
      en: 'Hold the angled parts of the bar and curl it with your elbows still.',
      ru: 'Возьмитесь за изгибы грифа и согните руки, не двигая локтями.',
    },
    muscleGroup: 'biceps',
    equipment: 'barbell',
    measurement: 'weightAndReps',
    poses: [
      { ...STANDING, arm: [85, 70] },
      { ...STANDING, arm: [80, -35] },
    ],
    equipmentParts: ['barbellSide'],
  },
  barbellPreacherCurl: {
    name: { en: 'Barbell preacher curl', ru: 'Сгибания со штангой на скамье Скотта' },
    synonyms: { en: ['Preacher Curl (Barbell)'], ru: ['Скамья Скотта'] },
    instructions: {
      en: 'Rest your upper arms on the pad. Curl the bar and lower it slowly to almost straight arms.',
      ru: 'Положите руки на упор. Поднимите гриф и медленно опустите почти до прямых рук.',
    },
    muscleGroup: 'biceps',
    equipment: 'barbell',
    measurement: 'weightAndReps',
    poses: [
      { ...SEATED, torso: -78, arm: [40, 25] },
      { ...SEATED, torso: -78, arm: [40, -60] },
    ],
    equipmentParts: ['seat', 'preacherPad', 'barbellSide'],
  },
  barbellReverseCurl: {
    name: { en: 'Reverse barbell curl', ru: 'Подъём штанги обратным хватом' },
    synonyms: { en: ['Reverse Curl (Barbell)'], ru: ['Обратные сгибания'] },
    instructions: {
      en: 'Hold the bar with your palms down and curl it with straight wrists.',
      ru: 'Возьмите гриф ладонями вниз и согните руки, не сгибая запястий.',
    },
    muscleGroup: 'forearms',
    equipment: 'barbell',
    measurement: 'weightAndReps',
    poses: [
      { ...STANDING, arm: [85, 70] },
      { ...STANDING, arm: [85, -20] },
    ],
    equipmentParts: ['barbellSide'],
  },
  powerClean: {
    name: { en: 'Power clean', ru: 'Взятие на грудь в стойку' },
    synonyms: { en: ['Power Clean (Barbell)'], ru: ['Силовое взятие'] },
    instructions: {
      en: 'Lift the bar from the floor, extend your hips fast and catch it on your shoulders in a partial squat.',
      ru: 'Снимите штангу с пола, резко выпрямитесь и примите её на плечи в полуприседе.',
    },
    muscleGroup: 'fullBody',
    equipment: 'barbell',
    measurement: 'weightAndReps',
    poses: [DEADLIFT_START, { torso: -85, head: -105, arm: [45, -105], leg: [60, 110] }],
    equipmentParts: ['barbellSide'],
  },
  hangClean: {
    name: { en: 'Hang clean', ru: 'Взятие на грудь с виса' },
    synonyms: { en: ['Hang Clean (Barbell)'], ru: ['Подъём на грудь с виса'] },
    instructions: {
      en: 'Start with the bar above your knees. Extend your hips fast and catch it on your shoulders.',
      ru: 'Начните с грифом выше колен. Резко выпрямитесь и примите штангу на плечи.',
    },
    muscleGroup: 'fullBody',
    equipment: 'barbell',
    measurement: 'weightAndReps',
    poses: [
      { torso: -52, arm: [103, 103], leg: [62, 102] },
      { torso: -85, head: -105, arm: [45, -105], leg: [50, 115] },
    ],
    equipmentParts: ['barbellSide'],
  },
  squatClean: {
    name: { en: 'Clean', ru: 'Взятие на грудь в сед' },
    synonyms: { en: ['Clean (Barbell)', 'Squat clean'], ru: ['Подъём штанги на грудь'] },
    instructions: {
      en: 'Pull the bar fast from the floor, catch it on your shoulders in a deep squat and stand up.',
      ru: 'Разгоните штангу с пола, примите её на плечи в глубоком седе и встаньте.',
    },
    muscleGroup: 'fullBody',
    equipment: 'barbell',
    measurement: 'weightAndReps',
    poses: [DEADLIFT_START, { torso: -75, head: -98, arm: [45, -105], leg: [0, 122] }],
    equipmentParts: ['barbellSide'],
  },
  cleanAndJerk: {
    name: { en: 'Clean and jerk', ru: 'Толчок штанги' },
    synonyms: { en: ['Clean and Jerk (Barbell)'], ru: ['Классический толчок'] },
    instructions: {
      en: 'Clean the bar to your shoulders. Dip, drive it overhead into a split stance and bring your feet together.',
      ru: 'Возьмите штангу на грудь. Подсядьте, вытолкните её вверх, уходя в ножницы, и соберите ноги.',
    },
    muscleGroup: 'fullBody',
    equipment: 'barbell',
    measurement: 'weightAndReps',
    poses: [
      { torso: -75, head: -98, arm: [45, -105], leg: [0, 122] },
      { torso: -88, head: -65, arm: [-98, -98], leg: [35, 95], farLeg: [120, 150] },
    ],
    equipmentParts: ['barbellSide'],
  },
  barbellSnatch: {
    name: { en: 'Snatch', ru: 'Рывок штанги' },
    synonyms: { en: ['Snatch (Barbell)'], ru: ['Классический рывок'] },
    instructions: {
      en: 'With a wide grip, pull the bar from the floor to overhead in one movement. Catch it in a squat and stand.',
      ru: 'Широким хватом одним движением поднимите штангу с пола над головой. Примите её в седе и встаньте.',
    },
    muscleGroup: 'fullBody',
    equipment: 'barbell',
    measurement: 'weightAndReps',
    poses: [DEADLIFT_START, { torso: -68, head: -55, arm: [-98, -98], leg: [5, 120] }],
    equipmentParts: ['barbellSide'],
  },
} satisfies Record<string, Exercise>;
