import type { Exercise } from '@tarelka/core/health/workouts/exercise';
import { ON_INCLINE_BENCH, SEATED_FACING_FRONT } from './basePoses';

export const MACHINE_LEG_EXERCISES = {
  legPress: {
    name: { en: 'Leg press', ru: 'Жим ногами' },
    synonyms: { en: ['Leg Press (Machine)'], ru: ['Жим платформы'] },
    instructions: {
      en: 'Lower the platform as far as your hips stay on the seat. Press it away without locking your knees.',
      ru: 'Опускайте платформу, пока таз прижат к сиденью. Выжмите её, не выпрямляя колени до упора.',
    },
    muscleGroup: 'quadriceps',
    equipment: 'machine',
    measurement: 'weightAndReps',
    poses: [
      { ...ON_INCLINE_BENCH, arm: [45, 20], leg: [-92, 5], lift: 10 },
      { ...ON_INCLINE_BENCH, arm: [45, 20], leg: [-50, -35], lift: 10 },
    ],
    equipmentParts: ['inclineBench', 'legPressSled'],
  },
  seatedLegPress: {
    name: { en: 'Seated leg press', ru: 'Жим ногами сидя' },
    synonyms: {
      en: ['Seated Leg Press (Machine)', 'Leg Press Horizontal (Machine)'],
      ru: ['Горизонтальный жим ногами'],
    },
    instructions: {
      en: 'Keep your back on the seat and push the plate away without locking your knees.',
      ru: 'Прижмитесь к спинке и выжмите платформу, не выпрямляя колени до упора.',
    },
    muscleGroup: 'quadriceps',
    equipment: 'machine',
    measurement: 'weightAndReps',
    poses: [
      { torso: -108, arm: [80, 60], leg: [-58, 38], lift: 24 },
      { torso: -108, arm: [80, 60], leg: [-18, 4], lift: 24 },
    ],
    equipmentParts: ['seat', 'backrest', 'footPlate'],
  },
  legPressCalfRaise: {
    name: { en: 'Leg press calf raise', ru: 'Жим носками в тренажёре' },
    synonyms: {
      en: ['Calf Press on Leg Press', 'Calf Press (Machine)'],
      ru: ['Икры в жиме ногами'],
    },
    instructions: {
      en: 'With the balls of your feet on the edge of the platform, press it away from your ankles.',
      ru: 'Поставьте носки на край платформы и выжимайте её только стопами.',
    },
    muscleGroup: 'calves',
    equipment: 'machine',
    measurement: 'weightAndReps',
    poses: [
      { ...ON_INCLINE_BENCH, arm: [45, 20], leg: [-44, -40], feet: -135, lift: 10 },
      { ...ON_INCLINE_BENCH, arm: [45, 20], leg: [-44, -40], feet: -75, lift: 10 },
    ],
    equipmentParts: ['inclineBench', 'legPressSled'],
  },
  hackSquat: {
    name: { en: 'Hack squat', ru: 'Гакк-приседания' },
    synonyms: { en: ['Hack Squat (Machine)'], ru: ['Приседания в гакк-машине'] },
    instructions: {
      en: 'Keep your back on the pad, squat until your thighs are level and press back up.',
      ru: 'Прижмитесь к спинке, присядьте до параллели и поднимитесь.',
    },
    muscleGroup: 'quadriceps',
    equipment: 'machine',
    measurement: 'weightAndReps',
    poses: [
      { torso: -110, arm: [60, -75], leg: [48, 60] },
      { torso: -110, arm: [60, -75], leg: [-10, 95] },
    ],
    equipmentParts: ['hackSquatSled'],
  },
  smithSquat: {
    name: { en: 'Smith machine squat', ru: 'Приседания в Смите' },
    synonyms: { en: ['Squat (Smith Machine)'], ru: ['Присед в машине Смита'] },
    instructions: {
      en: 'Stand with your feet slightly ahead of the bar. Squat until your thighs are level and stand up.',
      ru: 'Поставьте стопы чуть впереди грифа. Присядьте до параллели и встаньте.',
    },
    muscleGroup: 'quadriceps',
    equipment: 'machine',
    measurement: 'weightAndReps',
    poses: [
      { torso: -88, head: -75, arm: [125, -78], leg: [80, 82] },
      { torso: -70, head: -62, arm: [135, -68], leg: [5, 105] },
    ],
    equipmentParts: ['smithRail', 'barbellSide'],
  },
  legExtension: {
    name: { en: 'Leg extension', ru: 'Разгибания ног' },
    synonyms: { en: ['Leg Extension (Machine)'], ru: ['Разгибание ног в тренажёре'] },
    instructions: {
      en: 'With the roller above your ankles, straighten your knees and lower slowly.',
      ru: 'Установите валик над стопами, разогните колени и медленно опустите.',
    },
    muscleGroup: 'quadriceps',
    equipment: 'machine',
    measurement: 'weightAndReps',
    poses: [
      { torso: -98, arm: [85, 75], leg: [0, 95], lift: 7 },
      { torso: -98, arm: [85, 75], leg: [0, 5], lift: 27 },
    ],
    equipmentParts: ['seat', 'backrest', 'shinRoller'],
  },
  seatedLegCurl: {
    name: { en: 'Seated leg curl', ru: 'Сгибания ног сидя' },
    synonyms: { en: ['Seated Leg Curl (Machine)'], ru: ['Бицепс бедра сидя'] },
    instructions: {
      en: 'Fix your thighs under the pad and pull your heels down and back.',
      ru: 'Зафиксируйте бёдра под упором и согните ноги, уводя пятки под сиденье.',
    },
    muscleGroup: 'hamstrings',
    equipment: 'machine',
    measurement: 'weightAndReps',
    poses: [
      { torso: -98, arm: [85, 75], leg: [0, 5], lift: 27 },
      { torso: -98, arm: [85, 75], leg: [0, 95], lift: 7 },
    ],
    equipmentParts: ['seat', 'backrest', 'calfRoller'],
  },
  lyingLegCurl: {
    name: { en: 'Lying leg curl', ru: 'Сгибания ног лёжа' },
    synonyms: { en: ['Lying Leg Curl (Machine)', 'Leg curl'], ru: ['Бицепс бедра лёжа'] },
    instructions: {
      en: 'Keep your hips on the bench and curl your heels toward your buttocks.',
      ru: 'Прижмите таз к скамье и подтяните пятки к ягодицам.',
    },
    muscleGroup: 'hamstrings',
    equipment: 'machine',
    measurement: 'weightAndReps',
    poses: [
      { torso: 3, head: -15, arm: [100, -15], leg: [175, 180], lift: 7 },
      { torso: 3, head: -15, arm: [100, -15], leg: [175, -70], lift: 7 },
    ],
    equipmentParts: ['proneBench', 'heelRoller'],
  },
  machineCalfRaise: {
    name: { en: 'Standing machine calf raise', ru: 'Подъёмы на носки в тренажёре' },
    synonyms: { en: ['Standing Calf Raise (Machine)'], ru: ['Икры стоя'] },
    instructions: {
      en: 'Lower your heels below the step, then rise as high as you can with straight knees.',
      ru: 'Опустите пятки ниже платформы и поднимитесь как можно выше на прямых ногах.',
    },
    muscleGroup: 'calves',
    equipment: 'machine',
    measurement: 'weightAndReps',
    poses: [
      { torso: -90, arm: [55, -65], leg: [90, 90], feet: -15, lift: 5 },
      { torso: -90, arm: [55, -65], leg: [90, 90], feet: 55, lift: 7 },
    ],
    equipmentParts: ['boxUnderFoot', 'shoulderLever'],
  },
  seatedCalfRaise: {
    name: { en: 'Seated calf raise', ru: 'Подъёмы на носки сидя' },
    synonyms: {
      en: ['Seated Calf Raise (Machine)', 'Seated Calf Raise (Plate Loaded)'],
      ru: ['Икры сидя'],
    },
    instructions: {
      en: 'With the pads on your thighs, lower your heels and then lift them high.',
      ru: 'Установите упоры на бёдра, опустите пятки и высоко поднимите их.',
    },
    muscleGroup: 'calves',
    equipment: 'machine',
    measurement: 'weightAndReps',
    poses: [
      { torso: -88, arm: [65, 35], leg: [3, 92], feet: -15, lift: 5 },
      { torso: -88, arm: [65, 5], leg: [-19, 92], feet: 55, lift: 7 },
    ],
    equipmentParts: ['seat', 'boxUnderFoot', 'kneeLever'],
  },
  hipAbduction: {
    name: { en: 'Hip abduction', ru: 'Разведение ног в тренажёре' },
    synonyms: {
      en: ['Hip Abductor (Machine)', 'Hip Abduction (Machine)'],
      ru: ['Отведение бёдер'],
    },
    instructions: {
      en: 'Push the pads apart with your knees, pause and return slowly.',
      ru: 'Разведите упоры коленями, задержитесь и медленно вернитесь.',
    },
    muscleGroup: 'glutes',
    equipment: 'machine',
    measurement: 'weightAndReps',
    poses: [
      { ...SEATED_FACING_FRONT, leg: [48, 112], farLeg: [132, 68] },
      { ...SEATED_FACING_FRONT, leg: [12, 88], farLeg: [168, 92], lift: 10 },
    ],
    equipmentParts: ['thighPads'],
  },
  hipAdduction: {
    name: { en: 'Hip adduction', ru: 'Сведение ног в тренажёре' },
    synonyms: {
      en: ['Hip Adductor (Machine)', 'Hip Adduction (Machine)'],
      ru: ['Приведение бёдер'],
    },
    instructions: {
      en: 'Squeeze the pads together with your inner thighs and release slowly.',
      ru: 'Сведите упоры внутренней стороной бёдер и медленно разведите.',
    },
    muscleGroup: 'quadriceps',
    equipment: 'machine',
    measurement: 'weightAndReps',
    poses: [
      { ...SEATED_FACING_FRONT, leg: [12, 88], farLeg: [168, 92], lift: 10 },
      { ...SEATED_FACING_FRONT, leg: [48, 112], farLeg: [132, 68] },
    ],
    equipmentParts: ['thighPads'],
  },
} satisfies Record<string, Exercise>;
