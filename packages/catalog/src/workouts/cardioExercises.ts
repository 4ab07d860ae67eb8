import type { Exercise } from '@tarelka/core/health/workouts/exercise';
import { FACING_FRONT, HIGH_PLANK, INVERTED_V, SQUATTING } from './basePoses';

export const CARDIO_EXERCISES = {
  march: {
    name: { en: 'March in place', ru: 'Ходьба на месте' },
    synonyms: { en: ['Marching'], ru: ['Шаги на месте'] },
    instructions: {
      en: 'Lift your knees in turn and swing your arms, at a pace that lets you talk.',
      ru: 'Поочерёдно поднимайте колени и работайте руками в темпе, при котором можно разговаривать.',
    },
    muscleGroup: 'fullBody',
    equipment: 'bodyweight',
    measurement: 'seconds',
    poses: [
      { torso: -90, arm: [125, 60], farArm: [55, -10], leg: [30, 100], farLeg: [92, 92] },
      { torso: -90, arm: [55, -10], farArm: [125, 60], leg: [92, 92], farLeg: [30, 100] },
    ],
  },
  stepTouch: {
    name: { en: 'Side steps', ru: 'Приставные шаги' },
    synonyms: { en: ['Step touch'], ru: ['Шаги в стороны'] },
    instructions: {
      en: 'Step to one side and bring the other foot in, then go back. Open your arms with each step.',
      ru: 'Шагните в сторону, приставьте вторую ногу и вернитесь. С каждым шагом разводите руки.',
    },
    muscleGroup: 'fullBody',
    equipment: 'bodyweight',
    measurement: 'seconds',
    poses: [
      FACING_FRONT,
      { torso: -90, arm: [25, 10], farArm: [155, 170], leg: [66, 76], farLeg: [108, 108] },
    ],
  },
  jumpingJack: {
    name: { en: 'Jumping jacks', ru: 'Прыжки «звёздочка»' },
    synonyms: { en: ['Jumping Jack', 'Star jumps'], ru: ['Джампинг джек'] },
    instructions: {
      en: 'Jump your feet apart as your arms go overhead, then jump back. Land softly.',
      ru: 'В прыжке расставьте ноги и поднимите руки, затем вернитесь. Приземляйтесь мягко.',
    },
    muscleGroup: 'fullBody',
    equipment: 'bodyweight',
    measurement: 'seconds',
    poses: [
      FACING_FRONT,
      {
        torso: -90,
        arm: [-35, -55],
        farArm: [-145, -125],
        leg: [66, 66],
        farLeg: [114, 114],
        lift: 5,
      },
    ],
  },
  highKnees: {
    name: { en: 'High knees', ru: 'Бег с высоким коленом' },
    synonyms: { en: ['High Knee Skips'], ru: ['Бег с высоким подниманием бедра'] },
    instructions: {
      en: 'Run in place, bringing each knee to hip height. Stay on the balls of your feet.',
      ru: 'Бегите на месте, поднимая колени до уровня таза. Приземляйтесь на носки.',
    },
    muscleGroup: 'fullBody',
    equipment: 'bodyweight',
    measurement: 'seconds',
    poses: [
      { torso: -90, arm: [140, 60], farArm: [50, -50], leg: [-8, 95], farLeg: [95, 100], lift: 4 },
      { torso: -90, arm: [50, -50], farArm: [140, 60], leg: [95, 100], farLeg: [-8, 95], lift: 4 },
    ],
  },
  heelKick: {
    name: { en: 'Heel kicks', ru: 'Бег с захлёстом' },
    synonyms: { en: ['Butt kicks'], ru: ['Захлёст голени'] },
    instructions: {
      en: 'Jog in place, lifting each heel toward your seat. Keep your knees pointing down.',
      ru: 'Бегите на месте, подтягивая пятки к ягодицам. Колени направлены вниз.',
    },
    muscleGroup: 'fullBody',
    equipment: 'bodyweight',
    measurement: 'seconds',
    poses: [
      { torso: -82, arm: [55, -40], farArm: [135, 60], leg: [100, 215], farLeg: [85, 92], lift: 3 },
      { torso: -82, arm: [135, 60], farArm: [55, -40], leg: [85, 92], farLeg: [100, 215], lift: 3 },
    ],
  },
  shadowBoxing: {
    name: { en: 'Shadow boxing', ru: 'Бой с тенью' },
    synonyms: { en: ['Air punches'], ru: ['Удары по воздуху'] },
    instructions: {
      en: 'Keep your knees soft and your hands near your chin. Punch with each arm in turn without locking the elbow.',
      ru: 'Колени мягкие, кулаки у подбородка. Поочерёдно наносите удары, не выпрямляя локоть до конца.',
    },
    muscleGroup: 'fullBody',
    equipment: 'bodyweight',
    measurement: 'seconds',
    poses: [
      { torso: -85, arm: [70, -55], farArm: [45, -60], leg: [65, 95], farLeg: [108, 118] },
      { torso: -80, arm: [-5, -5], farArm: [65, -50], leg: [65, 95], farLeg: [112, 118] },
    ],
  },
  skater: {
    name: { en: 'Skater hops', ru: 'Конькобежец' },
    synonyms: { en: ['Skaters'], ru: ['Прыжки конькобежца'] },
    instructions: {
      en: 'Hop sideways from one foot to the other, sweeping the free leg behind you.',
      ru: 'Прыгайте в стороны с ноги на ногу, заводя свободную ногу назад.',
    },
    muscleGroup: 'fullBody',
    equipment: 'bodyweight',
    measurement: 'seconds',
    poses: [
      { torso: -130, arm: [60, 20], farArm: [-10, -10], leg: [130, 75], farLeg: [35, 10] },
      { torso: -50, arm: [120, 160], farArm: [190, 190], leg: [50, 105], farLeg: [145, 170] },
    ],
  },
  mountainClimber: {
    name: { en: 'Mountain climbers', ru: 'Скалолаз' },
    synonyms: { en: ['Mountain Climber'], ru: ['Альпинист'] },
    instructions: {
      en: 'From a high plank, drive your knees toward your chest in turn. Keep your hips low.',
      ru: 'В планке на прямых руках поочерёдно подтягивайте колени к груди. Не поднимайте таз.',
    },
    muscleGroup: 'fullBody',
    equipment: 'bodyweight',
    measurement: 'seconds',
    poses: [
      { torso: -15, arm: [90, 90], leg: [50, 165], farLeg: [148, 148] },
      { torso: -15, arm: [90, 90], leg: [148, 148], farLeg: [50, 165] },
    ],
  },
  jumpSquat: {
    name: { en: 'Jump squat', ru: 'Приседания с прыжком' },
    synonyms: { en: ['Squat jump'], ru: ['Выпрыгивания'] },
    instructions: {
      en: 'Squat, then jump straight up. Land softly with bent knees and go into the next one.',
      ru: 'Присядьте и выпрыгните вверх. Мягко приземлитесь на согнутые ноги и повторите.',
    },
    muscleGroup: 'quadriceps',
    equipment: 'bodyweight',
    measurement: 'reps',
    poses: [SQUATTING, { torso: -88, arm: [130, 135], leg: [92, 100], lift: 12 }],
  },
  burpee: {
    name: { en: 'Burpee', ru: 'Бёрпи' },
    synonyms: { en: ['Burpees'], ru: ['Бурпи'] },
    instructions: {
      en: 'Squat, jump your feet back to a plank, bring them in again and jump up. Step instead of jumping to make it easier.',
      ru: 'Присядьте, прыжком перейдите в планку, вернитесь и выпрыгните вверх. Чтобы было легче, замените прыжки шагами.',
    },
    muscleGroup: 'fullBody',
    equipment: 'bodyweight',
    measurement: 'reps',
    poses: [HIGH_PLANK, { torso: -90, arm: [-50, -70], leg: [92, 104], lift: 7 }],
  },
  inchworm: {
    name: { en: 'Inchworm', ru: 'Гусеница' },
    synonyms: { en: ['Walkout'], ru: ['Выход в планку'] },
    instructions: {
      en: 'Bend forward, walk your hands out to a plank, then walk them back and stand up.',
      ru: 'Наклонитесь, пройдите руками до планки, затем вернитесь руками к стопам и выпрямитесь.',
    },
    muscleGroup: 'fullBody',
    equipment: 'bodyweight',
    measurement: 'reps',
    poses: [INVERTED_V, HIGH_PLANK],
  },
} satisfies Record<string, Exercise>;
