import type { Exercise } from '@tarelka/core/health/workouts/exercise';
import { ON_FLAT_BENCH, ON_INCLINE_BENCH, SEATED, SEATED_FACING_FRONT } from './basePoses';

export const MACHINE_UPPER_BODY_EXERCISES = {
  machineChestPress: {
    name: { en: 'Machine chest press', ru: 'Жим от груди в тренажёре' },
    synonyms: {
      en: ['Chest Press (Machine)', 'Iso-Lateral Chest Press (Machine)'],
      ru: ['Жим в хаммере'],
    },
    instructions: {
      en: 'Set the handles at chest height. Press them forward with your back on the pad.',
      ru: 'Установите рукояти на уровне груди. Выжмите их вперёд, не отрывая спину.',
    },
    muscleGroup: 'chest',
    equipment: 'machine',
    measurement: 'weightAndReps',
    poses: [
      { ...SEATED, arm: [95, -35] },
      { ...SEATED, arm: [8, 0] },
    ],
    equipmentParts: ['seat', 'backrest', 'weightStackBehind', 'chestPressLever'],
  },
  pecDeck: {
    name: { en: 'Pec deck', ru: 'Сведение рук в тренажёре' },
    synonyms: {
      en: ['Pec Deck (Machine)', 'Chest Fly (Machine)', 'Butterfly (Pec Deck)', 'Chest Fly'],
      ru: ['Бабочка'],
    },
    instructions: {
      en: 'Bring the handles together in front of your chest and open your arms slowly.',
      ru: 'Сведите рукояти перед грудью и медленно разведите руки.',
    },
    muscleGroup: 'chest',
    equipment: 'machine',
    measurement: 'weightAndReps',
    poses: [
      { ...SEATED_FACING_FRONT, arm: [5, -15], farArm: [175, -165] },
      { ...SEATED_FACING_FRONT, arm: [45, -150], farArm: [135, -30] },
    ],
    equipmentParts: ['flyLevers'],
  },
  reversePecDeck: {
    name: { en: 'Reverse pec deck', ru: 'Обратные разведения в тренажёре' },
    synonyms: {
      en: ['Reverse Fly (Machine)', 'Rear Delt Reverse Fly (Machine)'],
      ru: ['Обратная бабочка'],
    },
    instructions: {
      en: 'Sit facing the pad and open your arms out and back at shoulder height.',
      ru: 'Сядьте лицом к спинке и разведите руки назад на уровне плеч.',
    },
    muscleGroup: 'shoulders',
    equipment: 'machine',
    measurement: 'weightAndReps',
    poses: [
      { ...SEATED_FACING_FRONT, arm: [45, -150], farArm: [135, -30] },
      { ...SEATED_FACING_FRONT, arm: [0, 0], farArm: [180, 180] },
    ],
    equipmentParts: ['flyLevers'],
  },
  machineShoulderPress: {
    name: { en: 'Machine shoulder press', ru: 'Жим на плечи в тренажёре' },
    synonyms: {
      en: [
        'Shoulder Press (Machine)',
        'Seated Shoulder Press (Machine)',
        'Shoulder Press (Plate Loaded)',
      ],
      ru: ['Жим вверх в тренажёре'],
    },
    instructions: {
      en: 'Start with the handles at shoulder height and press them overhead.',
      ru: 'Установите рукояти на уровне плеч и выжмите их вверх.',
    },
    muscleGroup: 'shoulders',
    equipment: 'machine',
    measurement: 'weightAndReps',
    poses: [
      { ...SEATED, arm: [45, -80] },
      { ...SEATED, arm: [-60, -75] },
    ],
    equipmentParts: ['seat', 'backrest', 'weightStackBehind', 'shoulderPressLever'],
  },
  machineRow: {
    name: { en: 'Machine row', ru: 'Тяга в рычажном тренажёре' },
    synonyms: { en: ['Seated Row (Machine)', 'Iso-Lateral Row (Machine)'], ru: ['Тяга в хаммере'] },
    instructions: {
      en: 'Keep your chest on the pad and pull the handles to your ribs.',
      ru: 'Прижмите грудь к упору и подтяните рукояти к рёбрам.',
    },
    muscleGroup: 'back',
    equipment: 'machine',
    measurement: 'weightAndReps',
    poses: [
      { ...SEATED, torso: -84, arm: [15, 15] },
      { ...SEATED, torso: -84, arm: [125, 0] },
    ],
    equipmentParts: ['seat', 'rowLever'],
  },
  machinePreacherCurl: {
    name: { en: 'Machine preacher curl', ru: 'Сгибания рук в тренажёре' },
    synonyms: { en: ['Preacher Curl (Machine)', 'Bicep Curl (Machine)'], ru: ['Бицепс-машина'] },
    instructions: {
      en: 'Line your elbows up with the pivot. Curl the handles and lower them slowly.',
      ru: 'Совместите локти с осью тренажёра. Согните руки и медленно разогните.',
    },
    muscleGroup: 'biceps',
    equipment: 'machine',
    measurement: 'weightAndReps',
    poses: [
      { ...SEATED, torso: -78, arm: [40, 25] },
      { ...SEATED, torso: -78, arm: [40, -65] },
    ],
    equipmentParts: ['seat', 'preacherPad', 'lowCable'],
  },
  smithBenchPress: {
    name: { en: 'Smith machine bench press', ru: 'Жим лёжа в Смите' },
    synonyms: { en: ['Bench Press (Smith Machine)'], ru: ['Жим в машине Смита'] },
    instructions: {
      en: 'Set the safety stops. Lower the bar to your chest and press it up.',
      ru: 'Выставьте ограничители. Опустите гриф к груди и выжмите вверх.',
    },
    muscleGroup: 'chest',
    equipment: 'machine',
    measurement: 'weightAndReps',
    poses: [
      { ...ON_FLAT_BENCH, arm: [25, -105] },
      { ...ON_FLAT_BENCH, arm: [-75, -75] },
    ],
    equipmentParts: ['flatBench', 'smithRail', 'barbellSide'],
  },
  smithInclinePress: {
    name: { en: 'Smith machine incline press', ru: 'Наклонный жим в Смите' },
    synonyms: {
      en: ['Incline Bench Press (Smith Machine)'],
      ru: ['Жим в Смите на наклонной скамье'],
    },
    instructions: {
      en: 'Set the bench so that the bar meets your upper chest, then press it up.',
      ru: 'Поставьте скамью так, чтобы гриф опускался к верху груди, и выжмите его.',
    },
    muscleGroup: 'chest',
    equipment: 'machine',
    measurement: 'weightAndReps',
    poses: [
      { ...ON_INCLINE_BENCH, arm: [40, -92] },
      { ...ON_INCLINE_BENCH, arm: [-70, -70] },
    ],
    equipmentParts: ['inclineBench', 'smithRail', 'barbellSide'],
  },
  machineCrunch: {
    name: { en: 'Machine crunch', ru: 'Скручивания в тренажёре' },
    synonyms: { en: ['Crunch (Machine)'], ru: ['Пресс в тренажёре'] },
    instructions: {
      en: 'Hold the handles and curl your ribs toward your hips without pulling with your arms.',
      ru: 'Возьмитесь за рукояти и скручивайте корпус, не помогая руками.',
    },
    muscleGroup: 'core',
    equipment: 'machine',
    measurement: 'weightAndReps',
    poses: [
      { ...SEATED, arm: [20, -115] },
      { ...SEATED, torso: -55, head: -30, arm: [55, -85], spineCurve: -6 },
    ],
    equipmentParts: ['seat', 'weightStackBehind', 'chestPressLever'],
  },
} satisfies Record<string, Exercise>;
