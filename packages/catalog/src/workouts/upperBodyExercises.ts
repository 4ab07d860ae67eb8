import type { Exercise } from '@tarelka/core/workouts/exercise';
import { FACING_FRONT, HIGH_PLANK, INVERTED_V, STANDING, SUPINE } from './basePoses';

export const UPPER_BODY_EXERCISES = {
  wallPushUp: {
    name: { en: 'Wall push-up', ru: 'Отжимания от стены' },
    instructions: {
      en: 'Place your hands on a wall at chest height. Bend your elbows with your body in one line, then push away.',
      ru: 'Упритесь ладонями в стену на уровне груди. Согните локти, держа тело прямым, и оттолкнитесь.',
    },
    poses: [
      { torso: -78, arm: [0, 0], leg: [102, 102] },
      { torso: -68, arm: [50, -50], leg: [112, 112] },
    ],
    equipment: 'wallAhead',
  },
  kneePushUp: {
    name: { en: 'Knee push-up', ru: 'Отжимания с колен' },
    instructions: {
      en: 'Keep a straight line from knees to head. Lower your chest toward the floor and push back up.',
      ru: 'Держите прямую линию от колен до головы. Опустите грудь к полу и выжмите себя вверх.',
    },
    poses: [
      { torso: -37, arm: [90, 90], leg: [143, 205] },
      { torso: -12, arm: [195, 80], leg: [168, 215] },
    ],
  },
  pushUp: {
    name: { en: 'Push-up', ru: 'Отжимания' },
    instructions: {
      en: 'Start with your hands under your shoulders. Lower your whole body with your elbows angled back, then push up.',
      ru: 'Ладони под плечами. Опуститесь всем телом, отводя локти назад, и выжмите себя вверх.',
    },
    poses: [HIGH_PLANK, { torso: -8, arm: [195, 75], leg: [172, 172] }],
  },
  pikePushUp: {
    name: { en: 'Pike push-up', ru: 'Отжимания уголком' },
    instructions: {
      en: 'Lift your hips high. Bend your elbows to bring your head toward the floor, then push back.',
      ru: 'Высоко поднимите таз. Согните локти, опуская голову к полу, и выпрямите руки.',
    },
    poses: [INVERTED_V, { torso: 42, arm: [140, 35], leg: [128, 128], head: 20 }],
  },
  chairDip: {
    name: { en: 'Chair dip', ru: 'Обратные отжимания' },
    instructions: {
      en: 'Hold the edge of a stable chair behind you. Bend your elbows no further than a right angle, then press up.',
      ru: 'Упритесь руками в край устойчивого стула за спиной. Согните локти не больше чем до прямого угла и поднимитесь.',
    },
    poses: [
      { torso: -90, arm: [108, 108], leg: [15, 60] },
      { torso: -90, arm: [165, 75], leg: [-15, 55] },
    ],
    equipment: 'chairUnderHands',
  },
  dumbbellRow: {
    name: { en: 'Bent-over row', ru: 'Тяга в наклоне' },
    instructions: {
      en: 'Lean forward with a flat back. Pull the dumbbells to your lower ribs and lower them slowly.',
      ru: 'Наклонитесь с прямой спиной. Подтяните гантели к нижним рёбрам и медленно опустите.',
    },
    poses: [
      { torso: -30, arm: [90, 90], leg: [70, 100] },
      { torso: -30, arm: [185, 90], leg: [70, 100] },
    ],
    equipment: 'dumbbells',
  },
  overheadPress: {
    name: { en: 'Overhead press', ru: 'Жим гантелей стоя' },
    instructions: {
      en: 'Press the dumbbells from your shoulders to straight arms without arching your lower back.',
      ru: 'Выжмите гантели от плеч вверх до прямых рук, не прогибаясь в пояснице.',
    },
    poses: [
      { ...FACING_FRONT, arm: [15, -80], farArm: [165, -100] },
      { ...FACING_FRONT, arm: [-50, -85], farArm: [-130, -95] },
    ],
    equipment: 'dumbbells',
  },
  floorPress: {
    name: { en: 'Floor press', ru: 'Жим гантелей лёжа' },
    instructions: {
      en: 'Lie on your back with your elbows on the floor. Press the dumbbells above your chest and lower them gently.',
      ru: 'Лягте на спину, локти на полу. Выжмите гантели над грудью и плавно опустите.',
    },
    poses: [
      { ...SUPINE, arm: [0, -90] },
      { ...SUPINE, arm: [-85, -85] },
    ],
    equipment: 'dumbbells',
  },
  bicepsCurl: {
    name: { en: 'Biceps curl', ru: 'Сгибания на бицепс' },
    instructions: {
      en: 'Keep your elbows at your sides. Curl the dumbbells to your shoulders without swinging.',
      ru: 'Прижмите локти к корпусу. Поднимайте гантели к плечам, не раскачиваясь.',
    },
    poses: [STANDING, { ...STANDING, arm: [80, -40] }],
    equipment: 'dumbbells',
  },
  lateralRaise: {
    name: { en: 'Lateral raise', ru: 'Махи в стороны' },
    instructions: {
      en: 'With slightly bent elbows, raise light dumbbells to shoulder height and lower them slowly.',
      ru: 'Слегка согните локти, поднимите лёгкие гантели до уровня плеч и медленно опустите.',
    },
    poses: [FACING_FRONT, { ...FACING_FRONT, arm: [0, 8], farArm: [180, 172] }],
    equipment: 'dumbbells',
  },
} satisfies Record<string, Exercise>;
