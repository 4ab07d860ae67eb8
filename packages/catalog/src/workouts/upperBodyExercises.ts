import type { Exercise } from '@tarelka/core/health/workouts/exercise';
import { FACING_FRONT, HIGH_PLANK, INVERTED_V, STANDING, SUPINE } from './basePoses';

export const UPPER_BODY_EXERCISES = {
  wallPushUp: {
    name: { en: 'Wall push-up', ru: 'Отжимания от стены' },
    synonyms: { en: ['Wall press'], ru: ['Отжимания стоя'] },
    instructions: {
      en: 'Place your hands on a wall at chest height. Bend your elbows with your body in one line, then push away.',
      ru: 'Упритесь ладонями в стену на уровне груди. Согните локти, держа тело прямым, и оттолкнитесь.',
    },
    muscleGroup: 'chest',
    equipment: 'wall',
    measurement: 'reps',
    poses: [
      { torso: -78, arm: [0, 0], leg: [102, 102] },
      { torso: -68, arm: [50, -50], leg: [112, 112] },
    ],
    equipmentParts: ['wallAhead'],
  },
  kneePushUp: {
    name: { en: 'Knee push-up', ru: 'Отжимания с колен' },
    synonyms: { en: ['Push Up (Knees)', 'Kneeling Push Up'], ru: ['Отжимания на коленях'] },
    instructions: {
      en: 'Keep a straight line from knees to head. Lower your chest toward the floor and push back up.',
      ru: 'Держите прямую линию от колен до головы. Опустите грудь к полу и выжмите себя вверх.',
    },
    muscleGroup: 'chest',
    equipment: 'bodyweight',
    measurement: 'reps',
    poses: [
      { torso: -37, arm: [90, 90], leg: [143, 205] },
      { torso: -12, arm: [195, 80], leg: [168, 215] },
    ],
  },
  pushUp: {
    name: { en: 'Push-up', ru: 'Отжимания' },
    synonyms: { en: ['Push Up (Weighted)', 'Press-up'], ru: ['Отжимания от пола'] },
    instructions: {
      en: 'Start with your hands under your shoulders. Lower your whole body with your elbows angled back, then push up.',
      ru: 'Ладони под плечами. Опуститесь всем телом, отводя локти назад, и выжмите себя вверх.',
    },
    muscleGroup: 'chest',
    equipment: 'bodyweight',
    measurement: 'reps',
    poses: [HIGH_PLANK, { torso: -8, arm: [195, 75], leg: [172, 172] }],
  },
  pikePushUp: {
    name: { en: 'Pike push-up', ru: 'Отжимания уголком' },
    synonyms: { en: ['Pike press'], ru: ['Отжимания домиком'] },
    instructions: {
      en: 'Lift your hips high. Bend your elbows to bring your head toward the floor, then push back.',
      ru: 'Высоко поднимите таз. Согните локти, опуская голову к полу, и выпрямите руки.',
    },
    muscleGroup: 'shoulders',
    equipment: 'bodyweight',
    measurement: 'reps',
    poses: [INVERTED_V, { torso: 42, arm: [140, 35], leg: [128, 128], head: 20 }],
  },
  chairDip: {
    name: { en: 'Chair dip', ru: 'Обратные отжимания' },
    synonyms: { en: ['Bench Dip'], ru: ['Отжимания от стула на трицепс'] },
    instructions: {
      en: 'Hold the edge of a stable chair behind you. Bend your elbows no further than a right angle, then press up.',
      ru: 'Упритесь руками в край устойчивого стула за спиной. Согните локти не больше чем до прямого угла и поднимитесь.',
    },
    muscleGroup: 'triceps',
    equipment: 'chair',
    measurement: 'reps',
    poses: [
      { torso: -90, arm: [108, 108], leg: [15, 60] },
      { torso: -90, arm: [165, 75], leg: [-15, 55] },
    ],
    equipmentParts: ['chairUnderHands'],
  },
  dumbbellRow: {
    name: { en: 'Bent-over row', ru: 'Тяга гантелей в наклоне' },
    synonyms: { en: ['Bent Over Row (Dumbbell)'], ru: ['Тяга двух гантелей'] },
    instructions: {
      en: 'Lean forward with a flat back. Pull the dumbbells to your lower ribs and lower them slowly.',
      ru: 'Наклонитесь с прямой спиной. Подтяните гантели к нижним рёбрам и медленно опустите.',
    },
    muscleGroup: 'back',
    equipment: 'dumbbells',
    measurement: 'weightAndReps',
    poses: [
      { torso: -30, arm: [90, 90], leg: [70, 100] },
      { torso: -30, arm: [185, 90], leg: [70, 100] },
    ],
    equipmentParts: ['dumbbells'],
  },
  overheadPress: {
    name: { en: 'Dumbbell overhead press', ru: 'Жим гантелей стоя' },
    synonyms: { en: ['Overhead Press (Dumbbell)'], ru: ['Жим гантелей над головой'] },
    instructions: {
      en: 'Press the dumbbells from your shoulders to straight arms without arching your lower back.',
      ru: 'Выжмите гантели от плеч вверх до прямых рук, не прогибаясь в пояснице.',
    },
    muscleGroup: 'shoulders',
    equipment: 'dumbbells',
    measurement: 'weightAndReps',
    poses: [
      { ...FACING_FRONT, arm: [15, -80], farArm: [165, -100] },
      { ...FACING_FRONT, arm: [-50, -85], farArm: [-130, -95] },
    ],
    equipmentParts: ['dumbbells'],
  },
  floorPress: {
    name: { en: 'Floor press', ru: 'Жим гантелей на полу' },
    synonyms: { en: ['Floor Press (Dumbbell)'], ru: ['Жим с пола'] },
    instructions: {
      en: 'Lie on your back with your elbows on the floor. Press the dumbbells above your chest and lower them gently.',
      ru: 'Лягте на спину, локти на полу. Выжмите гантели над грудью и плавно опустите.',
    },
    muscleGroup: 'chest',
    equipment: 'dumbbells',
    measurement: 'weightAndReps',
    poses: [
      { ...SUPINE, arm: [0, -90] },
      { ...SUPINE, arm: [-85, -85] },
    ],
    equipmentParts: ['dumbbells'],
  },
  bicepsCurl: {
    name: { en: 'Biceps curl', ru: 'Сгибания на бицепс' },
    synonyms: { en: ['Bicep Curl (Dumbbell)', 'Dumbbell curl'], ru: ['Подъём гантелей на бицепс'] },
    instructions: {
      en: 'Keep your elbows at your sides. Curl the dumbbells to your shoulders without swinging.',
      ru: 'Прижмите локти к корпусу. Поднимайте гантели к плечам, не раскачиваясь.',
    },
    muscleGroup: 'biceps',
    equipment: 'dumbbells',
    measurement: 'weightAndReps',
    poses: [STANDING, { ...STANDING, arm: [80, -40] }],
    equipmentParts: ['dumbbells'],
  },
  lateralRaise: {
    name: { en: 'Lateral raise', ru: 'Махи в стороны' },
    synonyms: { en: ['Lateral Raise (Dumbbell)', 'Side raise'], ru: ['Разведение гантелей стоя'] },
    instructions: {
      en: 'With slightly bent elbows, raise light dumbbells to shoulder height and lower them slowly.',
      ru: 'Слегка согните локти, поднимите лёгкие гантели до уровня плеч и медленно опустите.',
    },
    muscleGroup: 'shoulders',
    equipment: 'dumbbells',
    measurement: 'weightAndReps',
    poses: [FACING_FRONT, { ...FACING_FRONT, arm: [0, 8], farArm: [180, 172] }],
    equipmentParts: ['dumbbells'],
  },
  inclinePushUp: {
    name: { en: 'Incline push-up', ru: 'Отжимания от опоры' },
    synonyms: { en: ['Incline Push Ups'], ru: ['Отжимания от скамьи'] },
    instructions: {
      en: 'With your hands on a stable chair or bench, lower your chest to its edge and push up.',
      ru: 'Упритесь руками в устойчивый стул или скамью, опустите грудь к краю и отожмитесь.',
    },
    muscleGroup: 'chest',
    equipment: 'chair',
    measurement: 'reps',
    poses: [
      { torso: -137, arm: [115, 115], leg: [43, 43] },
      { torso: -153, arm: [20, 150], leg: [27, 27] },
    ],
    equipmentParts: ['benchUnderHands'],
  },
  declinePushUp: {
    name: { en: 'Decline push-up', ru: 'Отжимания с ногами на опоре' },
    synonyms: { en: ['Feet-elevated push-up'], ru: ['Отжимания с ногами на скамье'] },
    instructions: {
      en: 'Put your feet on a stable chair and do push-ups with your body in one line.',
      ru: 'Поставьте стопы на устойчивый стул и отжимайтесь, держа тело прямым.',
    },
    muscleGroup: 'chest',
    equipment: 'chair',
    measurement: 'reps',
    poses: [
      { torso: -8, arm: [90, 90], leg: [172, 172] },
      { torso: 8, head: -10, arm: [195, 75], leg: [188, 188] },
    ],
    equipmentParts: ['chairUnderFarFoot'],
  },
  diamondPushUp: {
    name: { en: 'Diamond push-up', ru: 'Отжимания узким хватом' },
    synonyms: { en: ['Push Up - Close Grip'], ru: ['Алмазные отжимания'] },
    instructions: {
      en: 'Put your hands together under your chest and do push-ups with your elbows close.',
      ru: 'Поставьте ладони вместе под грудью и отжимайтесь, прижимая локти к корпусу.',
    },
    muscleGroup: 'triceps',
    equipment: 'bodyweight',
    measurement: 'reps',
    poses: [
      { ...HIGH_PLANK, arm: [100, 100] },
      { torso: -8, arm: [185, 65], leg: [172, 172] },
    ],
  },
} satisfies Record<string, Exercise>;
