import type { Exercise } from '@tarelka/core/workouts/exercise';
import { ALL_FOURS, FACING_FRONT, INVERTED_V, STANDING, SUPINE } from './basePoses';

export const STRETCH_EXERCISES = {
  catCow: {
    name: { en: 'Cat-cow', ru: 'Кошка-корова' },
    instructions: {
      en: 'On all fours, let your back dip as you breathe in and round it as you breathe out.',
      ru: 'На четвереньках на вдохе прогните спину, на выдохе округлите.',
    },
    poses: [
      { ...ALL_FOURS, spineCurve: 10, head: -55 },
      { ...ALL_FOURS, spineCurve: -14, head: 35 },
    ],
  },
  downwardDog: {
    name: { en: 'Downward dog', ru: 'Собака мордой вниз' },
    instructions: {
      en: 'Push the floor away and lift your hips. Bend your knees as much as you need to keep your back long.',
      ru: 'Оттолкнитесь руками от пола и поднимите таз. Сгибайте колени, если иначе не получается вытянуть спину.',
    },
    poses: [INVERTED_V],
  },
  cobra: {
    name: { en: 'Cobra', ru: 'Кобра' },
    instructions: {
      en: 'Lie face down with your hands under your shoulders. Lift your chest while your hips stay on the floor.',
      ru: 'Лягте на живот, ладони под плечами. Поднимите грудь, не отрывая таз от пола.',
    },
    poses: [{ torso: -52, arm: [105, 35], leg: [180, 180], spineCurve: 7, head: -75 }],
  },
  childPose: {
    name: { en: 'Child’s pose', ru: 'Поза ребёнка' },
    instructions: {
      en: 'Sit back on your heels, stretch your arms forward and rest your forehead. Breathe slowly.',
      ru: 'Сядьте на пятки, вытяните руки вперёд и опустите лоб. Дышите медленно.',
    },
    poses: [{ torso: 10, arm: [32, 2], leg: [40, 180], spineCurve: -9, head: 5 }],
  },
  hipFlexorStretch: {
    name: { en: 'Kneeling hip stretch', ru: 'Растяжка в выпаде' },
    instructions: {
      en: 'Kneel on one knee and ease your hips forward until you feel the front of the hip. Change sides halfway.',
      ru: 'Встаньте на одно колено и подайте таз вперёд до натяжения спереди бедра. На середине смените сторону.',
    },
    poses: [{ torso: -92, arm: [70, 25], leg: [-3, 105], farLeg: [115, 180] }],
  },
  lungeReach: {
    name: { en: 'Lunge with a reach', ru: 'Выпад с разворотом' },
    instructions: {
      en: 'From a long lunge, put one hand on the floor and turn the other toward the ceiling. Change sides halfway.',
      ru: 'В глубоком выпаде поставьте одну ладонь на пол, а другой потянитесь вверх. На середине смените сторону.',
    },
    poses: [
      { torso: -25, arm: [-100, -100], farArm: [90, 90], leg: [-10, 90], farLeg: [155, 155] },
    ],
  },
  seatedFold: {
    name: { en: 'Seated forward fold', ru: 'Наклон сидя' },
    instructions: {
      en: 'Sit with your legs straight and reach toward your feet. Stop at a mild stretch and don’t bounce.',
      ru: 'Сядьте, вытяните ноги и потянитесь к стопам до лёгкого натяжения, без рывков.',
    },
    poses: [
      { torso: -90, arm: [65, 40], leg: [0, 0] },
      { torso: -42, arm: [30, 22], leg: [0, 0], spineCurve: -5 },
    ],
  },
  forwardFold: {
    name: { en: 'Standing forward fold', ru: 'Наклон стоя' },
    instructions: {
      en: 'With soft knees, let your upper body hang. Roll up slowly at the end.',
      ru: 'Слегка согните колени и свободно опустите корпус. В конце медленно поднимитесь.',
    },
    poses: [STANDING, { torso: 45, arm: [110, 30], leg: [84, 94], spineCurve: -7, head: 60 }],
  },
  quadStretch: {
    name: { en: 'Standing thigh stretch', ru: 'Растяжка бедра стоя' },
    instructions: {
      en: 'Hold one ankle behind you with your knees together. Use a wall for balance and change sides halfway.',
      ru: 'Возьмитесь за щиколотку сзади, колени вместе. Держитесь за стену и на середине смените ногу.',
    },
    poses: [{ torso: -88, arm: [118, 100], farArm: [5, -10], leg: [105, 245], farLeg: [90, 90] }],
    equipment: 'wallAhead',
  },
  calfStretch: {
    name: { en: 'Calf stretch', ru: 'Растяжка икр' },
    instructions: {
      en: 'Lean on a wall with one leg straight behind you and that heel down. Change sides halfway.',
      ru: 'Упритесь в стену, отставьте прямую ногу назад и прижмите пятку. На середине смените ногу.',
    },
    poses: [{ torso: -65, arm: [20, -20], leg: [120, 120], farLeg: [48, 100] }],
    equipment: 'wallAhead',
  },
  sideBend: {
    name: { en: 'Side bend', ru: 'Наклоны в стороны' },
    instructions: {
      en: 'Reach one arm overhead and lean to the other side. Take a breath there and change sides.',
      ru: 'Поднимите руку и наклонитесь в противоположную сторону. Сделайте вдох и выдох и смените сторону.',
    },
    poses: [
      {
        torso: -108,
        arm: [-55, -125],
        farArm: [130, 40],
        leg: [80, 80],
        farLeg: [100, 100],
        head: -125,
      },
      {
        torso: -72,
        arm: [50, 140],
        farArm: [-125, -55],
        leg: [80, 80],
        farLeg: [100, 100],
        head: -55,
      },
    ],
  },
  armCircles: {
    name: { en: 'Arm circles', ru: 'Круги руками' },
    instructions: {
      en: 'Draw slow circles with straight arms, making them larger as you go. Reverse halfway.',
      ru: 'Медленно вращайте прямыми руками, увеличивая круги. На середине смените направление.',
    },
    poses: [
      { ...FACING_FRONT, arm: [20, 20], farArm: [160, 160] },
      { ...FACING_FRONT, arm: [-30, -30], farArm: [-150, -150] },
    ],
  },
  legSwing: {
    name: { en: 'Leg swings', ru: 'Махи ногой' },
    instructions: {
      en: 'Swing one leg forward and back while standing tall. Hold on to something if you need to, and change legs halfway.',
      ru: 'Стоя прямо, делайте махи ногой вперёд и назад. При необходимости держитесь за опору. На середине смените ногу.',
    },
    poses: [
      { torso: -85, arm: [125, 45], farArm: [15, 15], leg: [130, 140], farLeg: [90, 90] },
      { torso: -93, arm: [125, 45], farArm: [15, 15], leg: [25, 30], farLeg: [90, 90] },
    ],
  },
  deepSquatHold: {
    name: { en: 'Deep squat hold', ru: 'Глубокий присед' },
    instructions: {
      en: 'Sink as low as is comfortable with your heels down and your chest lifted. Shift gently from side to side.',
      ru: 'Присядьте настолько глубоко, насколько удобно, не отрывая пяток. Мягко переносите вес с ноги на ногу.',
    },
    poses: [{ torso: -68, arm: [55, -35], leg: [-25, 110] }],
  },
  warrior: {
    name: { en: 'Warrior II', ru: 'Поза воина II' },
    instructions: {
      en: 'Stand wide, bend the front knee over the ankle and stretch your arms out level. Change sides halfway.',
      ru: 'Широко расставьте ноги, согните переднее колено над стопой и вытяните руки в стороны. На середине смените сторону.',
    },
    poses: [{ torso: -90, arm: [0, 0], farArm: [180, 180], leg: [22, 90], farLeg: [137, 137] }],
  },
  balanceReach: {
    name: { en: 'Warrior III', ru: 'Ласточка' },
    instructions: {
      en: 'Balance on one leg and tip forward until your body and the other leg are level. Change sides halfway.',
      ru: 'Стоя на одной ноге, наклонитесь так, чтобы корпус и другая нога были параллельны полу. На середине смените ногу.',
    },
    poses: [{ torso: -5, arm: [12, 5], leg: [90, 90], farLeg: [180, 180], head: -35 }],
  },
  kneesToChest: {
    name: { en: 'Knees to chest', ru: 'Колени к груди' },
    instructions: {
      en: 'Lie on your back and hug your knees. Rock gently from side to side.',
      ru: 'Лягте на спину и обнимите колени. Мягко покачивайтесь из стороны в сторону.',
    },
    poses: [{ ...SUPINE, arm: [-35, -40], leg: [-120, 5] }],
  },
  legsUpWall: {
    name: { en: 'Legs up the wall', ru: 'Ноги на стену' },
    instructions: {
      en: 'Lie with your hips near a wall and rest your legs against it. Let your shoulders and jaw relax.',
      ru: 'Лягте тазом ближе к стене и положите на неё ноги. Расслабьте плечи и лицо.',
    },
    poses: [{ ...SUPINE, leg: [-80, -80] }],
    equipment: 'wallAhead',
  },
  breathing: {
    name: { en: 'Slow breathing', ru: 'Медленное дыхание' },
    instructions: {
      en: 'Rest a hand on your belly. Breathe in for a count of four and out for a count of six.',
      ru: 'Положите ладонь на живот. Вдыхайте на четыре счёта и выдыхайте на шесть.',
    },
    poses: [{ ...SUPINE, arm: [-40, 25] }],
  },
} satisfies Record<string, Exercise>;
