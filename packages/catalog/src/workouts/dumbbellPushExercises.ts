import type { Exercise } from '@tarelka/core/health/workouts/exercise';
import {
  BENT_OVER,
  FACING_FRONT,
  ON_DECLINE_BENCH,
  ON_FLAT_BENCH,
  ON_INCLINE_BENCH,
  SEATED,
  STANDING,
} from './basePoses';

export const DUMBBELL_PUSH_EXERCISES = {
  dumbbellBenchPress: {
    name: { en: 'Dumbbell bench press', ru: 'Жим гантелей лёжа' },
    synonyms: { en: ['Bench Press (Dumbbell)'], ru: ['Жим гантелей на скамье'] },
    instructions: {
      en: 'Lower the dumbbells to the sides of your chest and press them up together.',
      ru: 'Опустите гантели по сторонам от груди и одновременно выжмите вверх.',
    },
    muscleGroup: 'chest',
    equipment: 'dumbbells',
    measurement: 'weightAndReps',
    poses: [{ ...ON_FLAT_BENCH, arm: [25, -90] }, ON_FLAT_BENCH],
    equipmentParts: ['flatBench', 'dumbbells'],
  },
  dumbbellInclinePress: {
    name: { en: 'Incline dumbbell press', ru: 'Жим гантелей на наклонной скамье' },
    synonyms: { en: ['Incline Bench Press (Dumbbell)'], ru: ['Наклонный жим гантелей'] },
    instructions: {
      en: 'On a bench set to about 30°, press the dumbbells up from your upper chest.',
      ru: 'На скамье с наклоном около 30° выжмите гантели от верха груди.',
    },
    muscleGroup: 'chest',
    equipment: 'dumbbells',
    measurement: 'weightAndReps',
    poses: [{ ...ON_INCLINE_BENCH, arm: [40, -85] }, ON_INCLINE_BENCH],
    equipmentParts: ['inclineBench', 'dumbbells'],
  },
  dumbbellDeclinePress: {
    name: { en: 'Decline dumbbell press', ru: 'Жим гантелей с обратным наклоном' },
    synonyms: { en: ['Decline Bench Press (Dumbbell)'], ru: ['Жим гантелей вниз головой'] },
    instructions: {
      en: 'Secure your legs and press the dumbbells up from your lower chest.',
      ru: 'Закрепите ноги и выжмите гантели от низа груди.',
    },
    muscleGroup: 'chest',
    equipment: 'dumbbells',
    measurement: 'weightAndReps',
    poses: [{ ...ON_DECLINE_BENCH, arm: [10, -100] }, ON_DECLINE_BENCH],
    equipmentParts: ['declineBench', 'dumbbells'],
  },
  dumbbellFly: {
    name: { en: 'Dumbbell fly', ru: 'Разведение гантелей лёжа' },
    synonyms: { en: ['Chest Fly (Dumbbell)', 'Dumbbell flyes'], ru: ['Разводка'] },
    instructions: {
      en: 'With slightly bent elbows, open your arms to chest level and bring them back together.',
      ru: 'Слегка согнув локти, разведите руки до уровня груди и сведите обратно.',
    },
    muscleGroup: 'chest',
    equipment: 'dumbbells',
    measurement: 'weightAndReps',
    poses: [
      { ...ON_FLAT_BENCH, arm: [-15, -40], farArm: [-150, -135] },
      { ...ON_FLAT_BENCH, arm: [-72, -95], farArm: [-108, -85] },
    ],
    equipmentParts: ['flatBench', 'dumbbells'],
  },
  dumbbellInclineFly: {
    name: { en: 'Incline dumbbell fly', ru: 'Разведение гантелей на наклонной скамье' },
    synonyms: { en: ['Incline Chest Fly (Dumbbell)'], ru: ['Наклонная разводка'] },
    instructions: {
      en: 'On an incline bench, open your arms in a wide arc and bring them together above your chest.',
      ru: 'На наклонной скамье разведите руки по широкой дуге и сведите над грудью.',
    },
    muscleGroup: 'chest',
    equipment: 'dumbbells',
    measurement: 'weightAndReps',
    poses: [
      { ...ON_INCLINE_BENCH, arm: [-5, -30], farArm: [-175, -150] },
      { ...ON_INCLINE_BENCH, arm: [-72, -95], farArm: [-108, -85] },
    ],
    equipmentParts: ['inclineBench', 'dumbbells'],
  },
  dumbbellPullover: {
    name: { en: 'Dumbbell pullover', ru: 'Пуловер с гантелью' },
    synonyms: { en: ['Pullover (Dumbbell)'], ru: ['Пуловер'] },
    instructions: {
      en: 'Hold one dumbbell above your chest. Lower it behind your head in an arc and bring it back.',
      ru: 'Держите гантель над грудью. Опустите её по дуге за голову и верните.',
    },
    muscleGroup: 'chest',
    equipment: 'dumbbells',
    measurement: 'weightAndReps',
    poses: [ON_FLAT_BENCH, { ...ON_FLAT_BENCH, arm: [-145, -170] }],
    equipmentParts: ['flatBench', 'dumbbell'],
  },
  seatedDumbbellPress: {
    name: { en: 'Seated dumbbell press', ru: 'Жим гантелей сидя' },
    synonyms: {
      en: ['Seated Overhead Press (Dumbbell)', 'Shoulder Press (Dumbbell)'],
      ru: ['Жим гантелей на плечи'],
    },
    instructions: {
      en: 'Keep your back on the pad and press the dumbbells from ear level overhead.',
      ru: 'Прижмитесь к спинке и выжмите гантели от уровня ушей вверх.',
    },
    muscleGroup: 'shoulders',
    equipment: 'dumbbells',
    measurement: 'weightAndReps',
    poses: [
      { ...SEATED, arm: [35, -88] },
      { ...SEATED, arm: [-75, -88] },
    ],
    equipmentParts: ['seat', 'backrest', 'dumbbells'],
  },
  arnoldPress: {
    name: { en: 'Arnold press', ru: 'Жим Арнольда' },
    synonyms: { en: ['Arnold Press (Dumbbell)'], ru: ['Жим гантелей с разворотом'] },
    instructions: {
      en: 'Start with your palms facing you. Turn them forward as you press overhead.',
      ru: 'Начните с ладонями к себе. Выжимая гантели, разворачивайте ладони вперёд.',
    },
    muscleGroup: 'shoulders',
    equipment: 'dumbbells',
    measurement: 'weightAndReps',
    poses: [
      { ...FACING_FRONT, arm: [62, -88], farArm: [118, -92] },
      { ...FACING_FRONT, arm: [-50, -85], farArm: [-130, -95] },
    ],
    equipmentParts: ['dumbbells'],
  },
  dumbbellFrontRaise: {
    name: { en: 'Dumbbell front raise', ru: 'Подъём гантелей перед собой' },
    synonyms: { en: ['Front Raise (Dumbbell)'], ru: ['Махи вперёд'] },
    instructions: {
      en: 'Raise the dumbbells in front of you to shoulder height without swinging.',
      ru: 'Поднимите гантели перед собой до уровня плеч, не раскачиваясь.',
    },
    muscleGroup: 'shoulders',
    equipment: 'dumbbells',
    measurement: 'weightAndReps',
    poses: [STANDING, { ...STANDING, arm: [0, -5] }],
    equipmentParts: ['dumbbells'],
  },
  dumbbellTricepsExtension: {
    name: { en: 'Overhead dumbbell extension', ru: 'Разгибание с гантелью из-за головы' },
    synonyms: { en: ['Triceps Extension (Dumbbell)'], ru: ['Французский жим с гантелью'] },
    instructions: {
      en: 'Lower one dumbbell behind your head with your elbows up, then straighten your arms.',
      ru: 'Направив локти вверх, опустите гантель за голову и выпрямите руки.',
    },
    muscleGroup: 'triceps',
    equipment: 'dumbbells',
    measurement: 'weightAndReps',
    poses: [
      { ...SEATED, head: -70, arm: [-100, 160] },
      { ...SEATED, head: -70, arm: [-98, -95] },
    ],
    equipmentParts: ['seat', 'dumbbell'],
  },
  dumbbellSkullCrusher: {
    name: { en: 'Dumbbell skull crusher', ru: 'Французский жим с гантелями лёжа' },
    synonyms: { en: ['Skullcrusher (Dumbbell)'], ru: ['Разгибания с гантелями лёжа'] },
    instructions: {
      en: 'Keep your upper arms still and lower the dumbbells beside your head. Straighten your elbows.',
      ru: 'Не двигая плечами, опустите гантели по сторонам от головы и разогните локти.',
    },
    muscleGroup: 'triceps',
    equipment: 'dumbbells',
    measurement: 'weightAndReps',
    poses: [
      { ...ON_FLAT_BENCH, arm: [-105, 175] },
      { ...ON_FLAT_BENCH, arm: [-100, -100] },
    ],
    equipmentParts: ['flatBench', 'dumbbells'],
  },
  tricepsKickback: {
    name: { en: 'Triceps kickback', ru: 'Разгибание рук в наклоне' },
    synonyms: { en: ['Triceps Kickback (Dumbbell)'], ru: ['Кикбэк'] },
    instructions: {
      en: 'Lean forward with your elbows at your sides and straighten your arms behind you.',
      ru: 'Наклонитесь, прижмите локти к корпусу и выпрямите руки назад.',
    },
    muscleGroup: 'triceps',
    equipment: 'dumbbells',
    measurement: 'weightAndReps',
    poses: [
      { ...BENT_OVER, arm: [175, 85] },
      { ...BENT_OVER, arm: [178, 180] },
    ],
    equipmentParts: ['dumbbells'],
  },
} satisfies Record<string, Exercise>;
