import type { Exercise } from '@tarelka/core/health/workouts/exercise';
import { FACING_FRONT, SEATED, STANDING } from './basePoses';

export const CABLE_EXERCISES = {
  latPulldown: {
    name: { en: 'Lat pulldown', ru: 'Тяга верхнего блока' },
    synonyms: {
      en: [
        'Lat Pulldown (Cable)',
        'Lat Pulldown (Machine)',
        'Lat Pulldown - Wide Grip (Cable)',
        'Cable lat pull down',
      ],
      ru: ['Вертикальная тяга'],
    },
    instructions: {
      en: 'Take a wide grip and pull the bar to your upper chest, driving your elbows down.',
      ru: 'Возьмитесь широким хватом и тяните рукоять к верху груди, направляя локти вниз.',
    },
    muscleGroup: 'back',
    equipment: 'cable',
    measurement: 'weightAndReps',
    poses: [
      { ...SEATED, torso: -95, head: -105, arm: [-68, -72] },
      { ...SEATED, torso: -102, arm: [70, -60] },
    ],
    equipmentParts: ['seat', 'pulldownCable'],
  },
  closeGripPulldown: {
    name: { en: 'Close-grip pulldown', ru: 'Тяга верхнего блока узким хватом' },
    synonyms: { en: ['Lat Pulldown - Close Grip (Cable)'], ru: ['Вертикальная тяга узким хватом'] },
    instructions: {
      en: 'Lean back a little and pull the narrow handle to your chest.',
      ru: 'Слегка отклонитесь назад и подтяните узкую рукоять к груди.',
    },
    muscleGroup: 'back',
    equipment: 'cable',
    measurement: 'weightAndReps',
    poses: [
      { ...SEATED, torso: -95, head: -105, arm: [-68, -72] },
      { ...SEATED, torso: -108, arm: [80, -35] },
    ],
    equipmentParts: ['seat', 'pulldownCable'],
  },
  seatedCableRow: {
    name: { en: 'Seated cable row', ru: 'Тяга нижнего блока' },
    synonyms: {
      en: [
        'Seated Row (Cable)',
        'Seated Cable Row - V Grip (Cable)',
        'Seated Cable Row - Bar Grip',
      ],
      ru: ['Горизонтальная тяга'],
    },
    instructions: {
      en: 'Sit tall and pull the handle to your stomach, squeezing your shoulder blades.',
      ru: 'Сядьте прямо и подтяните рукоять к животу, сводя лопатки.',
    },
    muscleGroup: 'back',
    equipment: 'cable',
    measurement: 'weightAndReps',
    poses: [
      { torso: -72, arm: [30, 30], leg: [-8, 48] },
      { torso: -95, arm: [115, 15], leg: [-8, 48] },
    ],
    equipmentParts: ['seat', 'rowCable'],
  },
  straightArmPulldown: {
    name: { en: 'Straight-arm pulldown', ru: 'Тяга блока прямыми руками' },
    synonyms: {
      en: ['Straight Arm Lat Pulldown (Cable)', 'Rope Straight Arm Pulldown'],
      ru: ['Пуловер на блоке'],
    },
    instructions: {
      en: 'Lean forward a little and sweep the bar down to your thighs with straight arms.',
      ru: 'Слегка наклонитесь и прямыми руками опустите рукоять по дуге к бёдрам.',
    },
    muscleGroup: 'back',
    equipment: 'cable',
    measurement: 'weightAndReps',
    poses: [
      { torso: -68, arm: [-25, -25], leg: [78, 95] },
      { torso: -68, arm: [85, 85], leg: [78, 95] },
    ],
    equipmentParts: ['highCable'],
  },
  facePull: {
    name: { en: 'Face pull', ru: 'Тяга каната к лицу' },
    synonyms: { en: ['Face Pull (Cable)'], ru: ['Фейс пул'] },
    instructions: {
      en: 'Pull the rope toward your face with your elbows high, spreading its ends.',
      ru: 'Тяните канат к лицу, держа локти высоко и разводя его концы.',
    },
    muscleGroup: 'shoulders',
    equipment: 'cable',
    measurement: 'weightAndReps',
    poses: [
      { ...STANDING, torso: -95, arm: [-25, -25] },
      { ...STANDING, torso: -95, arm: [-175, -25] },
    ],
    equipmentParts: ['highCable'],
  },
  cableCrossover: {
    name: { en: 'Cable crossover', ru: 'Сведение рук в кроссовере' },
    synonyms: { en: ['Cable Fly Crossovers', 'Cable fly'], ru: ['Кроссовер'] },
    instructions: {
      en: 'With slightly bent elbows, bring the handles down and together in front of you.',
      ru: 'Слегка согнув локти, сведите рукояти вниз перед собой.',
    },
    muscleGroup: 'chest',
    equipment: 'cable',
    measurement: 'weightAndReps',
    poses: [
      { ...FACING_FRONT, arm: [-10, -30], farArm: [-170, -150] },
      { ...FACING_FRONT, arm: [58, 112], farArm: [122, 68] },
    ],
    equipmentParts: ['highCablePair'],
  },
  lowCableFly: {
    name: { en: 'Low cable fly', ru: 'Сведение рук с нижних блоков' },
    synonyms: { en: ['Low Cable Fly Crossovers'], ru: ['Кроссовер снизу'] },
    instructions: {
      en: 'Bring the handles up and together from your hips to chest height.',
      ru: 'Сведите рукояти по дуге от бёдер до уровня груди.',
    },
    muscleGroup: 'chest',
    equipment: 'cable',
    measurement: 'weightAndReps',
    poses: [
      { ...FACING_FRONT, arm: [45, 55], farArm: [135, 125] },
      { ...FACING_FRONT, arm: [55, -150], farArm: [125, -30] },
    ],
    equipmentParts: ['lowCablePair'],
  },
  tricepsPushdown: {
    name: { en: 'Triceps pushdown', ru: 'Разгибания на верхнем блоке' },
    synonyms: {
      en: ['Triceps Pushdown (Cable - Straight Bar)', 'Triceps Extension (Cable)'],
      ru: ['Трицепс на блоке'],
    },
    instructions: {
      en: 'Keep your elbows at your sides and push the bar down to straight arms.',
      ru: 'Прижмите локти к корпусу и выжмите рукоять вниз до прямых рук.',
    },
    muscleGroup: 'triceps',
    equipment: 'cable',
    measurement: 'weightAndReps',
    poses: [
      { ...STANDING, torso: -82, arm: [88, -25] },
      { ...STANDING, torso: -82, arm: [82, 72] },
    ],
    equipmentParts: ['highCable'],
  },
  ropePushdown: {
    name: { en: 'Rope pushdown', ru: 'Разгибания с канатом' },
    synonyms: { en: ['Triceps Rope Pushdown'], ru: ['Трицепс с канатом'] },
    instructions: {
      en: 'Straighten your elbows and spread the ends of the rope at the bottom.',
      ru: 'Разогните локти и внизу разведите концы каната.',
    },
    muscleGroup: 'triceps',
    equipment: 'cable',
    measurement: 'weightAndReps',
    poses: [
      { ...STANDING, torso: -82, arm: [88, -25] },
      { ...STANDING, torso: -82, arm: [86, 84], farArm: [78, 64] },
    ],
    equipmentParts: ['highCable'],
  },
  cableOverheadExtension: {
    name: { en: 'Overhead cable extension', ru: 'Разгибания из-за головы на блоке' },
    synonyms: { en: ['Overhead Triceps Extension (Cable)'], ru: ['Французский жим на блоке'] },
    instructions: {
      en: 'Face away from the column with your elbows by your head. Straighten your arms forward.',
      ru: 'Встаньте спиной к блоку, локти у головы. Выпрямите руки вперёд и вверх.',
    },
    muscleGroup: 'triceps',
    equipment: 'cable',
    measurement: 'weightAndReps',
    poses: [
      { torso: -62, head: -40, arm: [-70, 185], leg: [60, 95], farLeg: [112, 118] },
      { torso: -62, head: -30, arm: [-62, -50], leg: [60, 95], farLeg: [112, 118] },
    ],
    equipmentParts: ['highCableBehind'],
  },
  cableCurl: {
    name: { en: 'Cable curl', ru: 'Сгибания на нижнем блоке' },
    synonyms: { en: ['Bicep Curl (Cable)'], ru: ['Бицепс на блоке'] },
    instructions: {
      en: 'Keep your elbows at your sides and curl the handle to your shoulders.',
      ru: 'Прижмите локти к корпусу и поднимите рукоять к плечам.',
    },
    muscleGroup: 'biceps',
    equipment: 'cable',
    measurement: 'weightAndReps',
    poses: [
      { ...STANDING, arm: [82, 65] },
      { ...STANDING, arm: [82, -45] },
    ],
    equipmentParts: ['lowCable'],
  },
  cableLateralRaise: {
    name: { en: 'Cable lateral raise', ru: 'Отведение руки на блоке' },
    synonyms: {
      en: ['Lateral Raise (Cable)', 'Single Arm Lateral Raise (Cable)'],
      ru: ['Махи в кроссовере'],
    },
    instructions: {
      en: 'Stand side-on to the column and raise the far arm to shoulder height. Change sides.',
      ru: 'Встаньте боком к блоку и отведите дальнюю руку до уровня плеча. Смените сторону.',
    },
    muscleGroup: 'shoulders',
    equipment: 'cable',
    measurement: 'weightAndReps',
    poses: [
      { ...FACING_FRONT, arm: [80, 110], farArm: [140, 50] },
      { ...FACING_FRONT, arm: [0, 5], farArm: [140, 50] },
    ],
    equipmentParts: ['lowCableBehind'],
  },
  cableCrunch: {
    name: { en: 'Cable crunch', ru: 'Скручивания на блоке' },
    synonyms: { en: ['Kneeling cable crunch'], ru: ['Молитва'] },
    instructions: {
      en: 'Kneel with the rope by your head. Curl your ribs toward your hips, keeping your hips still.',
      ru: 'Стоя на коленях, держите канат у головы. Скручивайте корпус, не двигая тазом.',
    },
    muscleGroup: 'core',
    equipment: 'cable',
    measurement: 'weightAndReps',
    poses: [
      { torso: -68, arm: [20, -115], leg: [85, 180] },
      { torso: -12, head: 35, arm: [85, -55], leg: [80, 180], spineCurve: -8 },
    ],
    equipmentParts: ['kneelingCable'],
  },
  cableWoodchop: {
    name: { en: 'Cable woodchop', ru: 'Дровосек на блоке' },
    synonyms: {
      en: ['Cable Twist', 'Cable Twist (Up to down)'],
      ru: ['Повороты корпуса на блоке'],
    },
    instructions: {
      en: 'Turn your trunk to pull the handle diagonally down across your body. Change sides.',
      ru: 'Поворачивая корпус, тяните рукоять по диагонали вниз. Смените сторону.',
    },
    muscleGroup: 'core',
    equipment: 'cable',
    measurement: 'weightAndReps',
    poses: [
      { ...FACING_FRONT, arm: [-25, -45], farArm: [-42, -27] },
      { ...FACING_FRONT, torso: -96, arm: [115, 135], farArm: [132, 117] },
    ],
    equipmentParts: ['highCable'],
  },
  cableKickback: {
    name: { en: 'Cable glute kickback', ru: 'Отведение ноги назад на блоке' },
    synonyms: { en: ['Standing Cable Glute Kickbacks'], ru: ['Махи ногой в кроссовере'] },
    instructions: {
      en: 'With the cuff on your ankle, move your leg back without arching your lower back. Change legs.',
      ru: 'Закрепите манжету на лодыжке и отведите ногу назад, не прогибая поясницу. Смените ногу.',
    },
    muscleGroup: 'glutes',
    equipment: 'cable',
    measurement: 'weightAndReps',
    poses: [
      { torso: -62, arm: [25, 0], leg: [72, 110], farLeg: [88, 92] },
      { torso: -62, arm: [25, 0], leg: [140, 150], farLeg: [88, 92] },
    ],
    equipmentParts: ['ankleCable'],
  },
} satisfies Record<string, Exercise>;
