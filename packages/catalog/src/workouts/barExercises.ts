import type { Exercise } from '@tarelka/core/health/workouts/exercise';
import { HANGING } from './basePoses';

export const BAR_EXERCISES = {
  pullUp: {
    name: { en: 'Pull-up', ru: 'Подтягивания' },
    synonyms: { en: ['Pull Up (Weighted)', 'Wide Pull Up'], ru: ['Подтягивания прямым хватом'] },
    instructions: {
      en: 'Hang with your palms facing away. Pull until your chin clears the bar, then lower fully.',
      ru: 'Повисните ладонями от себя. Подтянитесь подбородком выше перекладины и полностью опуститесь.',
    },
    muscleGroup: 'back',
    equipment: 'pullUpBar',
    measurement: 'reps',
    poses: [
      {
        torso: -90,
        arm: [-55, -68],
        farArm: [-125, -112],
        leg: [88, 150],
        farLeg: [98, 160],
        handHeight: 98,
      },
      {
        torso: -90,
        arm: [42, -75],
        farArm: [138, -105],
        leg: [88, 150],
        farLeg: [98, 160],
        handHeight: 98,
      },
    ],
    equipmentParts: ['pullUpBarFront'],
  },
  chinUp: {
    name: { en: 'Chin-up', ru: 'Подтягивания обратным хватом' },
    synonyms: { en: ['Chin Up (Weighted)'], ru: ['Подтягивания на бицепс'] },
    instructions: {
      en: 'Hang with your palms facing you at shoulder width and pull your chin above the bar.',
      ru: 'Возьмитесь ладонями к себе на ширине плеч и подтянитесь подбородком выше перекладины.',
    },
    muscleGroup: 'back',
    equipment: 'pullUpBar',
    measurement: 'reps',
    poses: [
      { torso: -90, head: -110, arm: [-78, -82], leg: [82, 160], handHeight: 98 },
      { torso: -98, arm: [60, -72], leg: [75, 150], handHeight: 98 },
    ],
    equipmentParts: ['pullUpBarSide'],
  },
  muscleUp: {
    name: { en: 'Muscle-up', ru: 'Выход силой' },
    synonyms: { en: ['Bar muscle-up'], ru: ['Выход на две руки'] },
    instructions: {
      en: 'Pull fast to your lower chest, lean over the bar and press to straight arms.',
      ru: 'Резко подтянитесь к низу груди, перенесите плечи над перекладиной и выпрямите руки.',
    },
    muscleGroup: 'fullBody',
    equipment: 'pullUpBar',
    measurement: 'reps',
    poses: [
      {
        torso: -90,
        arm: [42, -75],
        farArm: [138, -105],
        leg: [88, 150],
        farLeg: [98, 160],
        handHeight: 68,
      },
      {
        torso: -90,
        arm: [62, 78],
        farArm: [118, 102],
        leg: [88, 100],
        farLeg: [95, 110],
        handHeight: 68,
      },
    ],
    equipmentParts: ['pullUpBarFront'],
  },
  deadHang: {
    name: { en: 'Dead hang', ru: 'Вис на турнике' },
    synonyms: { en: ['Bar hang'], ru: ['Вис на перекладине'] },
    instructions: {
      en: 'Hang from the bar with straight arms and breathe evenly.',
      ru: 'Повисните на прямых руках и дышите ровно.',
    },
    muscleGroup: 'forearms',
    equipment: 'pullUpBar',
    measurement: 'seconds',
    poses: [
      {
        torso: -90,
        arm: [-55, -68],
        farArm: [-125, -112],
        leg: [87, 90],
        farLeg: [93, 90],
        handHeight: 110,
      },
    ],
    equipmentParts: ['pullUpBarFront'],
  },
  hangingLegRaise: {
    name: { en: 'Hanging leg raise', ru: 'Подъёмы ног в висе' },
    synonyms: { en: ['Hanging straight leg raise'], ru: ['Пресс на турнике'] },
    instructions: {
      en: 'Without swinging, raise your straight legs to hip height or above and lower them slowly.',
      ru: 'Не раскачиваясь, поднимите прямые ноги до уровня таза или выше и медленно опустите.',
    },
    muscleGroup: 'core',
    equipment: 'pullUpBar',
    measurement: 'reps',
    poses: [HANGING, { ...HANGING, torso: -98, leg: [-8, -8] }],
    equipmentParts: ['pullUpBarSide'],
  },
  hangingKneeRaise: {
    name: { en: 'Hanging knee raise', ru: 'Подъёмы коленей в висе' },
    synonyms: { en: ['Hanging knee tuck'], ru: ['Колени к груди в висе'] },
    instructions: {
      en: 'Pull your knees toward your chest, curling your pelvis up, and lower them slowly.',
      ru: 'Подтяните колени к груди, подкручивая таз, и медленно опустите.',
    },
    muscleGroup: 'core',
    equipment: 'pullUpBar',
    measurement: 'reps',
    poses: [HANGING, { ...HANGING, torso: -98, leg: [-30, 80] }],
    equipmentParts: ['pullUpBarSide'],
  },
  invertedRow: {
    name: { en: 'Inverted row', ru: 'Австралийские подтягивания' },
    synonyms: { en: ['Inverted Row (Bodyweight)'], ru: ['Горизонтальные подтягивания'] },
    instructions: {
      en: 'Hang under a low bar with your body straight and pull your chest to it.',
      ru: 'Повисните под низкой перекладиной, держа тело прямым, и подтянитесь к ней грудью.',
    },
    muscleGroup: 'back',
    equipment: 'pullUpBar',
    measurement: 'reps',
    poses: [
      { torso: -166, arm: [-78, -78], leg: [14, 14] },
      { torso: -148, arm: [50, -100], leg: [32, 32] },
    ],
    equipmentParts: ['lowBar'],
  },
  chestDip: {
    name: { en: 'Chest dip', ru: 'Отжимания на брусьях' },
    synonyms: { en: ['Chest Dip (Weighted)', 'Dip', 'Dips'], ru: ['Брусья'] },
    instructions: {
      en: 'Lean forward and lower until your upper arms are level, then press up.',
      ru: 'Наклонитесь вперёд, опуститесь до прямого угла в локтях и выжмите себя вверх.',
    },
    muscleGroup: 'chest',
    equipment: 'dipBars',
    measurement: 'reps',
    poses: [
      { torso: -75, arm: [95, 95], leg: [92, 160], handHeight: 60 },
      { torso: -58, arm: [175, 70], leg: [100, 170], handHeight: 60 },
    ],
    equipmentParts: ['dipBars'],
  },
  tricepsDip: {
    name: { en: 'Triceps dip', ru: 'Отжимания на брусьях на трицепс' },
    synonyms: { en: ['Triceps Dip (Weighted)'], ru: ['Брусья узким хватом'] },
    instructions: {
      en: 'Stay upright with your elbows close. Bend them to a right angle and press up.',
      ru: 'Держите корпус прямо, а локти близко. Согните их до прямого угла и поднимитесь.',
    },
    muscleGroup: 'triceps',
    equipment: 'dipBars',
    measurement: 'reps',
    poses: [
      { torso: -87, arm: [85, 85], leg: [88, 130], handHeight: 60 },
      { torso: -82, arm: [160, 55], leg: [88, 135], handHeight: 60 },
    ],
    equipmentParts: ['dipBars'],
  },
  assistedPullUp: {
    name: { en: 'Assisted pull-up', ru: 'Подтягивания в гравитроне' },
    synonyms: { en: ['Pull Up (Assisted)'], ru: ['Подтягивания с противовесом'] },
    instructions: {
      en: 'Kneel on the pad and pull your chin above the handles. A larger weight makes it easier.',
      ru: 'Встаньте коленями на платформу и подтянитесь выше рукоятей. Чем больше вес, тем легче.',
    },
    muscleGroup: 'back',
    equipment: 'machine',
    measurement: 'weightAndReps',
    poses: [
      { torso: -90, head: -110, arm: [-78, -82], leg: [88, 180], handHeight: 100 },
      { torso: -98, arm: [60, -72], leg: [82, 180], handHeight: 100 },
    ],
    equipmentParts: ['pullUpBarSide', 'kneePlatform'],
  },
  assistedDip: {
    name: { en: 'Assisted dip', ru: 'Отжимания в гравитроне' },
    synonyms: {
      en: ['Chest Dip (Assisted)', 'Triceps Dip (Assisted)'],
      ru: ['Брусья с противовесом'],
    },
    instructions: {
      en: 'Kneel on the pad, bend your elbows to a right angle and press up. A larger weight makes it easier.',
      ru: 'Встаньте коленями на платформу, согните локти до прямого угла и поднимитесь. Чем больше вес, тем легче.',
    },
    muscleGroup: 'triceps',
    equipment: 'machine',
    measurement: 'weightAndReps',
    poses: [
      { torso: -87, arm: [85, 85], leg: [88, 180], handHeight: 60 },
      { torso: -82, arm: [160, 55], leg: [88, 180], handHeight: 60 },
    ],
    equipmentParts: ['dipBars', 'kneePlatform'],
  },
  supportedKneeRaise: {
    name: { en: 'Knee raise on parallel bars', ru: 'Подъёмы коленей на брусьях' },
    synonyms: {
      en: ['Knee Raise (Captain’s Chair)', 'Knee Raise Parallel Bars'],
      ru: ['Пресс на брусьях'],
    },
    instructions: {
      en: 'Keep your shoulders down, lift your knees above your hips and lower them slowly.',
      ru: 'Не проваливаясь в плечах, поднимите колени выше таза и медленно опустите.',
    },
    muscleGroup: 'core',
    equipment: 'dipBars',
    measurement: 'reps',
    poses: [
      { torso: -90, arm: [88, 88], leg: [90, 92], handHeight: 60 },
      { torso: -96, arm: [88, 88], leg: [-25, 80], handHeight: 60 },
    ],
    equipmentParts: ['dipBars'],
  },
} satisfies Record<string, Exercise>;
