import type { Exercise } from '@tarelka/core/health/workouts/exercise';
import { FACING_FRONT, LUNGING, SQUATTING, STANDING, SUPINE } from './basePoses';

export const LEG_EXERCISES = {
  squat: {
    name: { en: 'Squat', ru: 'Приседания' },
    synonyms: { en: ['Squat (Bodyweight)', 'Air squat'], ru: ['Приседания без веса'] },
    instructions: {
      en: 'Stand with your feet shoulder-width apart. Sit back until your thighs are near level, keeping your heels down, then stand up.',
      ru: 'Стопы на ширине плеч. Отведите таз назад и присядьте почти до параллели с полом, не отрывая пяток, затем встаньте.',
    },
    muscleGroup: 'quadriceps',
    equipment: 'bodyweight',
    measurement: 'reps',
    poses: [STANDING, SQUATTING],
  },
  chairStand: {
    name: { en: 'Chair stand', ru: 'Вставание со стула' },
    synonyms: { en: ['Sit to stand'], ru: ['Приседания на стул'] },
    instructions: {
      en: 'Sit at the edge of a stable chair. Lean forward a little, stand up without your hands, then sit down slowly.',
      ru: 'Сядьте на край устойчивого стула. Слегка наклонитесь вперёд, встаньте без помощи рук и медленно сядьте.',
    },
    muscleGroup: 'quadriceps',
    equipment: 'chair',
    measurement: 'reps',
    poses: [
      { torso: -90, arm: [80, 10], leg: [0, 95] },
      { torso: -60, arm: [0, 0], leg: [0, 100] },
    ],
    equipmentParts: ['chairUnderHip'],
  },
  reverseLunge: {
    name: { en: 'Reverse lunge', ru: 'Выпады назад' },
    synonyms: { en: ['Backward lunge', 'Reverse Lunge (Dumbbell)'], ru: ['Обратные выпады'] },
    instructions: {
      en: 'Step back and lower the rear knee toward the floor. Push through the front heel to stand. Alternate legs.',
      ru: 'Шагните назад и опустите колено к полу. Поднимитесь, упираясь в пятку передней ноги. Чередуйте ноги.',
    },
    muscleGroup: 'quadriceps',
    equipment: 'bodyweight',
    measurement: 'reps',
    poses: [STANDING, { torso: -90, arm: [125, 45], leg: [5, 90], farLeg: [105, 175] }],
  },
  sideLunge: {
    name: { en: 'Side lunge', ru: 'Выпады в сторону' },
    synonyms: { en: ['Lateral Lunge'], ru: ['Боковые выпады'] },
    instructions: {
      en: 'Step wide to one side and bend that knee, keeping the other leg straight. Return to the middle and change sides.',
      ru: 'Широко шагните в сторону и согните колено, вторая нога прямая. Вернитесь в центр и смените сторону.',
    },
    muscleGroup: 'quadriceps',
    equipment: 'bodyweight',
    measurement: 'reps',
    poses: [
      FACING_FRONT,
      { torso: -85, arm: [50, 150], farArm: [130, 30], leg: [20, 100], farLeg: [138, 138] },
    ],
  },
  splitSquat: {
    name: { en: 'Bulgarian split squat', ru: 'Болгарские выпады' },
    synonyms: {
      en: ['Bulgarian Split Squat (Dumbbell)', 'Split squat'],
      ru: ['Болгарские приседания', 'Сплит-присед'],
    },
    instructions: {
      en: 'Rest the rear foot on a stable chair. Lower straight down and push back up. Change legs halfway.',
      ru: 'Положите стопу задней ноги на устойчивый стул. Опуститесь вниз и поднимитесь. На середине подхода смените ногу.',
    },
    muscleGroup: 'quadriceps',
    equipment: 'chair',
    measurement: 'reps',
    poses: [
      { torso: -85, arm: [125, 45], leg: [72, 85], farLeg: [122, 168] },
      { torso: -80, arm: [125, 45], leg: [10, 100], farLeg: [115, 215] },
    ],
    equipmentParts: ['chairUnderFarFoot'],
  },
  gluteBridge: {
    name: { en: 'Glute bridge', ru: 'Ягодичный мост' },
    synonyms: { en: ['Hip bridge'], ru: ['Подъём таза лёжа'] },
    instructions: {
      en: 'Lie on your back with your knees bent. Lift your hips until your body is straight from knees to shoulders, then lower.',
      ru: 'Лягте на спину и согните колени. Поднимите таз до прямой линии от колен до плеч и опустите.',
    },
    muscleGroup: 'glutes',
    equipment: 'bodyweight',
    measurement: 'reps',
    poses: [SUPINE, { ...SUPINE, torso: 152, leg: [-20, 85] }],
  },
  singleLegBridge: {
    name: { en: 'Single-leg bridge', ru: 'Мост на одной ноге' },
    synonyms: { en: ['Single Leg Glute Bridge'], ru: ['Ягодичный мост на одной ноге'] },
    instructions: {
      en: 'Straighten one leg and lift your hips with the other, keeping them level. Change legs halfway.',
      ru: 'Выпрямите одну ногу и поднимайте таз за счёт другой, без перекоса. На середине подхода смените ногу.',
    },
    muscleGroup: 'glutes',
    equipment: 'bodyweight',
    measurement: 'reps',
    poses: [
      { ...SUPINE, leg: [-45, -45], farLeg: [-50, 50] },
      { ...SUPINE, torso: 152, leg: [-30, -30], farLeg: [-20, 85] },
    ],
  },
  wallSit: {
    name: { en: 'Wall sit', ru: 'Стульчик у стены' },
    synonyms: { en: ['Wall squat'], ru: ['Присед у стены'] },
    instructions: {
      en: 'Slide down a wall until your knees are bent to a right angle, or less if that is too hard. Keep breathing.',
      ru: 'Прижмитесь спиной к стене и согните колени до прямого угла или меньше, если тяжело. Дышите ровно.',
    },
    muscleGroup: 'quadriceps',
    equipment: 'wall',
    measurement: 'seconds',
    poses: [{ torso: -90, arm: [65, 15], leg: [0, 90] }],
    equipmentParts: ['wallBehind'],
  },
  gobletSquat: {
    name: { en: 'Goblet squat', ru: 'Приседания с гантелью' },
    synonyms: { en: ['Goblet Squat (Dumbbell)'], ru: ['Гоблет-присед', 'Кубковые приседания'] },
    instructions: {
      en: 'Hold one dumbbell at your chest. Squat with your chest up and your knees in line with your toes.',
      ru: 'Держите гантель у груди. Приседайте с прямой спиной, направляя колени по линии стоп.',
    },
    muscleGroup: 'quadriceps',
    equipment: 'dumbbells',
    measurement: 'weightAndReps',
    poses: [
      { ...STANDING, arm: [70, -50] },
      { ...SQUATTING, torso: -68, arm: [70, -50] },
    ],
    equipmentParts: ['dumbbells'],
  },
  romanianDeadlift: {
    name: { en: 'Dumbbell Romanian deadlift', ru: 'Румынская тяга с гантелями' },
    synonyms: { en: ['Romanian Deadlift (Dumbbell)'], ru: ['Мёртвая тяга с гантелями'] },
    instructions: {
      en: 'With soft knees and a flat back, push your hips back and lower the dumbbells along your legs. Stand up tall.',
      ru: 'Слегка согните колени и, не округляя спину, отведите таз назад. Опустите гантели вдоль ног и выпрямитесь.',
    },
    muscleGroup: 'hamstrings',
    equipment: 'dumbbells',
    measurement: 'weightAndReps',
    poses: [STANDING, { torso: -20, arm: [105, 105], leg: [70, 92] }],
    equipmentParts: ['dumbbells'],
  },
  forwardLunge: {
    name: { en: 'Forward lunge', ru: 'Выпады вперёд' },
    synonyms: { en: ['Lunge', 'Lunge (Bodyweight)', 'Walking Lunge'], ru: ['Выпады'] },
    instructions: {
      en: 'Step forward and lower your rear knee toward the floor. Push back and change legs.',
      ru: 'Шагните вперёд и опустите заднее колено к полу. Вернитесь и смените ногу.',
    },
    muscleGroup: 'quadriceps',
    equipment: 'bodyweight',
    measurement: 'reps',
    poses: [STANDING, { ...LUNGING, arm: [125, 45] }],
  },
  pistolSquat: {
    name: { en: 'Pistol squat', ru: 'Приседания на одной ноге' },
    synonyms: { en: ['Single-leg squat'], ru: ['Пистолетик'] },
    instructions: {
      en: 'Hold one leg out in front and squat on the other with your heel down. Change legs.',
      ru: 'Вытяните ногу вперёд и присядьте на другой, не отрывая пятку. Смените ногу.',
    },
    muscleGroup: 'quadriceps',
    equipment: 'bodyweight',
    measurement: 'reps',
    poses: [
      { ...STANDING, arm: [0, 0], farLeg: [55, 55] },
      { torso: -55, head: -70, arm: [0, 0], leg: [-12, 122], farLeg: [8, 8] },
    ],
  },
  calfRaise: {
    name: { en: 'Calf raise', ru: 'Подъёмы на носки' },
    synonyms: {
      en: ['Standing Calf Raise', 'Standing Calf Raise (Bodyweight)'],
      ru: ['Подъёмы на носки стоя'],
    },
    instructions: {
      en: 'Rise onto your toes, pause and lower your heels slowly.',
      ru: 'Поднимитесь на носки, задержитесь и медленно опустите пятки.',
    },
    muscleGroup: 'calves',
    equipment: 'bodyweight',
    measurement: 'reps',
    poses: [
      { torso: -90, arm: [125, 45], leg: [90, 90], feet: 0 },
      { torso: -90, arm: [125, 45], leg: [90, 90], feet: 58 },
    ],
  },
} satisfies Record<string, Exercise>;
