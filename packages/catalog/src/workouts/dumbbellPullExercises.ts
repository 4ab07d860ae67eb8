import type { Exercise } from '@tarelka/core/health/workouts/exercise';
import { BENT_OVER, FACING_FRONT, ON_INCLINE_BENCH, SEATED, STANDING } from './basePoses';

export const DUMBBELL_PULL_EXERCISES = {
  oneArmDumbbellRow: {
    name: { en: 'One-arm dumbbell row', ru: 'Тяга гантели одной рукой' },
    synonyms: {
      en: ['Bent Over One Arm Row (Dumbbell)', 'Dumbbell Row'],
      ru: ['Тяга гантели к поясу'],
    },
    instructions: {
      en: 'Rest one hand and knee on a bench. Pull the dumbbell to your hip without twisting. Change sides.',
      ru: 'Обопритесь рукой и коленом о скамью. Тяните гантель к поясу, не скручивая корпус. Смените сторону.',
    },
    muscleGroup: 'back',
    equipment: 'dumbbells',
    measurement: 'weightAndReps',
    poses: [
      { torso: -16, arm: [100, 100], farArm: [68, 68], leg: [100, 100], farLeg: [75, 180] },
      { torso: -16, arm: [195, 90], farArm: [68, 68], leg: [100, 100], farLeg: [75, 180] },
    ],
    equipmentParts: ['benchUnderFarLimbs', 'dumbbell'],
  },
  chestSupportedRow: {
    name: { en: 'Chest-supported row', ru: 'Тяга гантелей с упором грудью' },
    synonyms: {
      en: ['Incline Row (Dumbbell)', 'Chest Supported Incline Row (Dumbbell)'],
      ru: ['Тяга гантелей на наклонной скамье'],
    },
    instructions: {
      en: 'Lie face down on an incline bench and pull the dumbbells to your ribs.',
      ru: 'Лягте грудью на наклонную скамью и подтяните гантели к рёбрам.',
    },
    muscleGroup: 'back',
    equipment: 'dumbbells',
    measurement: 'weightAndReps',
    poses: [
      { torso: -40, arm: [85, 85], leg: [110, 145] },
      { torso: -40, arm: [180, 85], leg: [110, 145] },
    ],
    equipmentParts: ['chestPad', 'dumbbells'],
  },
  dumbbellReverseFly: {
    name: { en: 'Dumbbell reverse fly', ru: 'Махи гантелями в наклоне' },
    synonyms: {
      en: ['Reverse Fly (Dumbbell)', 'Rear Delt Reverse Fly (Dumbbell)'],
      ru: ['Разведение на заднюю дельту'],
    },
    instructions: {
      en: 'Lean forward with a flat back and raise light dumbbells out to the sides.',
      ru: 'Наклонитесь с прямой спиной и разведите лёгкие гантели в стороны.',
    },
    muscleGroup: 'shoulders',
    equipment: 'dumbbells',
    measurement: 'weightAndReps',
    poses: [BENT_OVER, { ...BENT_OVER, arm: [-150, -160], farArm: [20, 30] }],
    equipmentParts: ['dumbbells'],
  },
  dumbbellShrug: {
    name: { en: 'Dumbbell shrug', ru: 'Шраги с гантелями' },
    synonyms: { en: ['Shrug (Dumbbell)'], ru: ['Подъём плеч с гантелями'] },
    instructions: {
      en: 'Lift your shoulders straight up, pause and lower them. Do not roll them.',
      ru: 'Поднимите плечи строго вверх, задержитесь и опустите. Не вращайте ими.',
    },
    muscleGroup: 'back',
    equipment: 'dumbbells',
    measurement: 'weightAndReps',
    poses: [
      { ...FACING_FRONT, arm: [62, 85], farArm: [118, 95] },
      { ...FACING_FRONT, arm: [55, 88], farArm: [125, 92], shoulderElevation: 5 },
    ],
    equipmentParts: ['dumbbells'],
  },
  hammerCurl: {
    name: { en: 'Hammer curl', ru: 'Молотковые сгибания' },
    synonyms: { en: ['Hammer Curl (Dumbbell)'], ru: ['Молотки'] },
    instructions: {
      en: 'Curl the dumbbells with your palms facing each other and your elbows still.',
      ru: 'Сгибайте руки ладонями друг к другу, не двигая локтями.',
    },
    muscleGroup: 'biceps',
    equipment: 'dumbbells',
    measurement: 'weightAndReps',
    poses: [STANDING, { ...STANDING, arm: [85, -35], farArm: [95, 85] }],
    equipmentParts: ['dumbbells'],
  },
  inclineDumbbellCurl: {
    name: { en: 'Incline dumbbell curl', ru: 'Сгибания на наклонной скамье' },
    synonyms: {
      en: ['Incline Curl (Dumbbell)', 'Seated Incline Curl (Dumbbell)'],
      ru: ['Бицепс на наклонной скамье'],
    },
    instructions: {
      en: 'Lean back with your arms hanging. Curl the dumbbells without moving your elbows forward.',
      ru: 'Откиньтесь на спинку и опустите руки. Сгибайте их, не выводя локти вперёд.',
    },
    muscleGroup: 'biceps',
    equipment: 'dumbbells',
    measurement: 'weightAndReps',
    poses: [
      { ...ON_INCLINE_BENCH, arm: [90, 88] },
      { ...ON_INCLINE_BENCH, arm: [75, -62] },
    ],
    equipmentParts: ['inclineBench', 'dumbbells'],
  },
  concentrationCurl: {
    name: { en: 'Concentration curl', ru: 'Концентрированные сгибания' },
    synonyms: { en: ['Concentration Curl (Dumbbell)'], ru: ['Концентрированный подъём на бицепс'] },
    instructions: {
      en: 'Sit with your elbow against your inner thigh and curl the dumbbell. Change arms.',
      ru: 'Сидя уприте локоть во внутреннюю часть бедра и поднимите гантель. Смените руку.',
    },
    muscleGroup: 'biceps',
    equipment: 'dumbbells',
    measurement: 'weightAndReps',
    poses: [
      { ...SEATED, torso: -42, arm: [100, 95], farArm: [140, 50] },
      { ...SEATED, torso: -42, arm: [100, -20], farArm: [140, 50] },
    ],
    equipmentParts: ['seat', 'dumbbell'],
  },
  dumbbellPreacherCurl: {
    name: { en: 'Dumbbell preacher curl', ru: 'Сгибания с гантелью на скамье Скотта' },
    synonyms: { en: ['Preacher Curl (Dumbbell)'], ru: ['Бицепс с гантелью на парте'] },
    instructions: {
      en: 'Rest your upper arm on the pad, curl the dumbbell and lower it slowly. Change arms.',
      ru: 'Положите руку на упор, поднимите гантель и медленно опустите. Смените руку.',
    },
    muscleGroup: 'biceps',
    equipment: 'dumbbells',
    measurement: 'weightAndReps',
    poses: [
      { ...SEATED, torso: -78, arm: [40, 25] },
      { ...SEATED, torso: -78, arm: [40, -65] },
    ],
    equipmentParts: ['seat', 'preacherPad', 'dumbbell'],
  },
  wristCurl: {
    name: { en: 'Wrist curl', ru: 'Сгибания запястий' },
    synonyms: {
      en: ['Seated Palms Up Wrist Curl (Dumbbell)', 'Seated Palms Up Wrist Curl'],
      ru: ['Сгибания кистей с гантелями'],
    },
    instructions: {
      en: 'Rest your forearms on your thighs, palms up. Lift the dumbbells with your wrists only.',
      ru: 'Положите предплечья на бёдра ладонями вверх. Поднимайте гантели только кистями.',
    },
    muscleGroup: 'forearms',
    equipment: 'dumbbells',
    measurement: 'weightAndReps',
    poses: [
      { ...SEATED, torso: -48, arm: [105, 12] },
      { ...SEATED, torso: -48, arm: [105, -15] },
    ],
    equipmentParts: ['seat', 'dumbbells'],
  },
  farmersCarry: {
    name: { en: 'Farmer’s carry', ru: 'Прогулка фермера' },
    synonyms: { en: ['Farmers Walk', "Farmer's Walk (Dumbbell)"], ru: ['Фермерская проходка'] },
    instructions: {
      en: 'Hold heavy dumbbells at your sides and walk tall with short, even steps.',
      ru: 'Возьмите тяжёлые гантели и идите короткими ровными шагами, не сутулясь.',
    },
    muscleGroup: 'fullBody',
    equipment: 'dumbbells',
    measurement: 'seconds',
    poses: [
      { torso: -88, arm: [92, 92], farArm: [80, 80], leg: [68, 88], farLeg: [105, 122] },
      { torso: -88, arm: [92, 92], farArm: [80, 80], leg: [105, 122], farLeg: [68, 88] },
    ],
    equipmentParts: ['dumbbells'],
  },
} satisfies Record<string, Exercise>;
