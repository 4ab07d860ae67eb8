import type { Exercise } from '@tarelka/core/health/workouts/exercise';
import {
  FACING_FRONT,
  ON_DECLINE_BENCH,
  ON_FLAT_BENCH,
  ON_INCLINE_BENCH,
  SEATED,
} from './basePoses';

export const BARBELL_PUSH_EXERCISES = {
  barbellBenchPress: {
    name: { en: 'Barbell bench press', ru: 'Жим штанги лёжа' },
    synonyms: {
      en: ['Bench Press (Barbell)', 'Bench press'],
      ru: ['Жим лёжа', 'Жим лёжа (штанга)'],
    },
    instructions: {
      en: 'Lower the bar to your lower chest with your shoulder blades squeezed, then press it up.',
      ru: 'Сведите лопатки, опустите гриф к низу груди и выжмите вверх.',
    },
    muscleGroup: 'chest',
    equipment: 'barbell',
    measurement: 'weightAndReps',
    poses: [{ ...ON_FLAT_BENCH, arm: [25, -95] }, ON_FLAT_BENCH],
    equipmentParts: ['flatBench', 'barbellSide'],
  },
  barbellInclinePress: {
    name: { en: 'Incline barbell press', ru: 'Жим штанги на наклонной скамье' },
    synonyms: { en: ['Incline Bench Press (Barbell)'], ru: ['Наклонный жим'] },
    instructions: {
      en: 'On a bench set to about 30°, lower the bar to your upper chest and press it up.',
      ru: 'На скамье с наклоном около 30° опустите гриф к верху груди и выжмите вверх.',
    },
    muscleGroup: 'chest',
    equipment: 'barbell',
    measurement: 'weightAndReps',
    poses: [{ ...ON_INCLINE_BENCH, arm: [40, -85] }, ON_INCLINE_BENCH],
    equipmentParts: ['inclineBench', 'barbellSide'],
  },
  barbellDeclinePress: {
    name: { en: 'Decline barbell press', ru: 'Жим штанги с обратным наклоном' },
    synonyms: { en: ['Decline Bench Press (Barbell)'], ru: ['Жим штанги вниз головой'] },
    instructions: {
      en: 'Secure your legs. Lower the bar to your lower chest and press it up.',
      ru: 'Закрепите ноги. Опустите гриф к низу груди и выжмите вверх.',
    },
    muscleGroup: 'chest',
    equipment: 'barbell',
    measurement: 'weightAndReps',
    poses: [{ ...ON_DECLINE_BENCH, arm: [10, -100] }, ON_DECLINE_BENCH],
    equipmentParts: ['declineBench', 'barbellSide'],
  },
  closeGripBenchPress: {
    name: { en: 'Close-grip bench press', ru: 'Жим лёжа узким хватом' },
    synonyms: { en: ['Bench Press - Close Grip (Barbell)'], ru: ['Узкий жим'] },
    instructions: {
      en: 'Grip the bar at shoulder width. Lower it with your elbows close to your sides and press up.',
      ru: 'Возьмите гриф на ширине плеч. Опустите его, держа локти у корпуса, и выжмите.',
    },
    muscleGroup: 'triceps',
    equipment: 'barbell',
    measurement: 'weightAndReps',
    poses: [{ ...ON_FLAT_BENCH, arm: [15, -80] }, ON_FLAT_BENCH],
    equipmentParts: ['flatBench', 'barbellSide'],
  },
  barbellOverheadPress: {
    name: { en: 'Barbell overhead press', ru: 'Жим штанги стоя' },
    synonyms: {
      en: [
        'Overhead Press (Barbell)',
        'Strict Military Press (Barbell)',
        'Standing Military Press (Barbell)',
        'Overhead press',
        'OHP',
      ],
      ru: ['Армейский жим'],
    },
    instructions: {
      en: 'Brace your trunk and press the bar from your collarbones to straight arms.',
      ru: 'Напрягите корпус и выжмите гриф от ключиц до прямых рук.',
    },
    muscleGroup: 'shoulders',
    equipment: 'barbell',
    measurement: 'weightAndReps',
    poses: [
      { ...FACING_FRONT, arm: [50, -65], farArm: [130, -115] },
      { ...FACING_FRONT, arm: [-55, -72], farArm: [-125, -108] },
    ],
    equipmentParts: ['barbellFront'],
  },
  seatedBarbellPress: {
    name: { en: 'Seated barbell press', ru: 'Жим штанги сидя' },
    synonyms: { en: ['Seated Overhead Press (Barbell)'], ru: ['Армейский жим сидя'] },
    instructions: {
      en: 'Keep your back on the pad and press the bar from your upper chest overhead.',
      ru: 'Прижмитесь к спинке и выжмите гриф от верха груди над головой.',
    },
    muscleGroup: 'shoulders',
    equipment: 'barbell',
    measurement: 'weightAndReps',
    poses: [
      { ...SEATED, arm: [60, -80] },
      { ...SEATED, arm: [-78, -88] },
    ],
    equipmentParts: ['seat', 'backrest', 'barbellSide'],
  },
  pushPress: {
    name: { en: 'Push press', ru: 'Жимовой швунг' },
    synonyms: { en: ['Push Press (Barbell)'], ru: ['Швунг'] },
    instructions: {
      en: 'Dip at the knees, drive up with your legs and finish by pressing the bar overhead.',
      ru: 'Слегка подсядьте, вытолкните штангу ногами и дожмите её над головой.',
    },
    muscleGroup: 'shoulders',
    equipment: 'barbell',
    measurement: 'weightAndReps',
    poses: [
      { ...FACING_FRONT, arm: [50, -65], farArm: [130, -115], leg: [58, 108], farLeg: [122, 72] },
      { ...FACING_FRONT, arm: [-55, -72], farArm: [-125, -108] },
    ],
    equipmentParts: ['barbellFront'],
  },
  skullCrusher: {
    name: { en: 'Barbell skull crusher', ru: 'Французский жим лёжа' },
    synonyms: {
      en: ['Skullcrusher (Barbell)', 'Lying triceps extension'],
      ru: ['Французский жим со штангой'],
    },
    instructions: {
      en: 'Keep your upper arms still. Lower the bar just past your forehead, then straighten your elbows.',
      ru: 'Не двигая плечами, опустите гриф чуть дальше лба и разогните локти.',
    },
    muscleGroup: 'triceps',
    equipment: 'barbell',
    measurement: 'weightAndReps',
    poses: [
      { ...ON_FLAT_BENCH, arm: [-105, 185] },
      { ...ON_FLAT_BENCH, arm: [-100, -100] },
    ],
    equipmentParts: ['flatBench', 'barbellSide'],
  },
} satisfies Record<string, Exercise>;
