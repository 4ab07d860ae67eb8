import type { Exercise } from '@tarelka/core/health/workouts/exercise';
import { LUNGING, SQUATTING, STANDING, SUPINE } from './basePoses';

export const KETTLEBELL_EXERCISES = {
  kettlebellSwing: {
    name: { en: 'Kettlebell swing', ru: 'Махи гирей' },
    synonyms: { en: ['Swing (Kettlebell)'], ru: ['Свинг'] },
    instructions: {
      en: 'Swing the bell between your legs, then snap your hips forward to float it to chest height.',
      ru: 'Уведите гирю между ног и резко разогните таз, чтобы она взлетела до уровня груди.',
    },
    muscleGroup: 'glutes',
    equipment: 'kettlebell',
    measurement: 'weightAndReps',
    poses: [
      { torso: -28, arm: [125, 125], leg: [58, 102] },
      { ...STANDING, arm: [5, 5] },
    ],
    equipmentParts: ['kettlebellSwinging'],
  },
  kettlebellGobletSquat: {
    name: { en: 'Kettlebell goblet squat', ru: 'Приседания с гирей' },
    synonyms: { en: ['Goblet Squat (Kettlebell)'], ru: ['Кубковые приседания с гирей'] },
    instructions: {
      en: 'Hold the bell at your chest and squat with your elbows inside your knees.',
      ru: 'Держите гирю у груди и приседайте, опуская локти между коленями.',
    },
    muscleGroup: 'quadriceps',
    equipment: 'kettlebell',
    measurement: 'weightAndReps',
    poses: [
      { ...STANDING, arm: [60, -55] },
      { ...SQUATTING, torso: -68, arm: [55, -55] },
    ],
    equipmentParts: ['kettlebellBelow'],
  },
  kettlebellDeadlift: {
    name: { en: 'Kettlebell deadlift', ru: 'Становая тяга с гирей' },
    synonyms: { en: ['Deadlift (Kettlebell)'], ru: ['Тяга гири с пола'] },
    instructions: {
      en: 'With the bell between your feet, push your hips back, take the handle and stand up.',
      ru: 'Гиря между стопами. Отведите таз назад, возьмитесь за дужку и встаньте.',
    },
    muscleGroup: 'glutes',
    equipment: 'kettlebell',
    measurement: 'weightAndReps',
    poses: [
      { torso: -25, arm: [100, 100], leg: [20, 110] },
      { ...STANDING, arm: [75, 75] },
    ],
    equipmentParts: ['kettlebellBelow'],
  },
  kettlebellPress: {
    name: { en: 'Kettlebell press', ru: 'Жим гири' },
    synonyms: { en: ['Kettlebell Shoulder Press'], ru: ['Жим гири стоя'] },
    instructions: {
      en: 'Press the bell from your shoulder overhead with a straight wrist. Change arms.',
      ru: 'Выжмите гирю от плеча вверх, не сгибая запястье. Смените руку.',
    },
    muscleGroup: 'shoulders',
    equipment: 'kettlebell',
    measurement: 'weightAndReps',
    poses: [
      { ...STANDING, arm: [60, -45], farArm: [100, 95] },
      { ...STANDING, head: -72, arm: [-100, -98], farArm: [80, 85] },
    ],
    equipmentParts: ['kettlebellBehind'],
  },
  kettlebellClean: {
    name: { en: 'Kettlebell clean', ru: 'Взятие гири на грудь' },
    synonyms: { en: ['Clean (Kettlebell)'], ru: ['Заброс гири'] },
    instructions: {
      en: 'Drive with your hips and guide the bell close to your body to your shoulder. Change arms.',
      ru: 'Разгоните гирю тазом и проведите вдоль тела к плечу. Смените руку.',
    },
    muscleGroup: 'fullBody',
    equipment: 'kettlebell',
    measurement: 'weightAndReps',
    poses: [
      { torso: -32, arm: [100, 100], leg: [50, 108] },
      { ...STANDING, arm: [50, -35], farArm: [100, 95] },
    ],
    equipmentParts: ['kettlebellBehind'],
  },
  kettlebellSnatch: {
    name: { en: 'Kettlebell snatch', ru: 'Рывок гири' },
    synonyms: { en: ['Snatch (Kettlebell)'], ru: ['Гиревой рывок'] },
    instructions: {
      en: 'Swing the bell from between your legs to overhead in one movement. Change arms.',
      ru: 'Одним движением поднимите гирю из замаха над головой. Смените руку.',
    },
    muscleGroup: 'fullBody',
    equipment: 'kettlebell',
    measurement: 'weightAndReps',
    poses: [
      { torso: -28, arm: [115, 115], farArm: [170, 170], leg: [58, 102] },
      { ...STANDING, head: -75, arm: [-100, -100], farArm: [70, 70] },
    ],
    equipmentParts: ['kettlebellBehind'],
  },
  turkishGetUp: {
    name: { en: 'Turkish get-up', ru: 'Турецкий подъём' },
    synonyms: { en: ['Kettlebell Turkish Get Up'], ru: ['Турецкий подъём с гирей'] },
    instructions: {
      en: 'Keep the bell above you on a straight arm as you rise to your hand, your knee and your feet. Reverse the steps.',
      ru: 'Держа гирю на прямой руке, поднимитесь на ладонь, на колено и встаньте. Вернитесь тем же путём.',
    },
    muscleGroup: 'fullBody',
    equipment: 'kettlebell',
    measurement: 'weightAndReps',
    poses: [
      { ...SUPINE, arm: [-85, -85], farArm: [0, 0], farLeg: [0, 0] },
      { ...LUNGING, head: -72, arm: [-100, -100], farArm: [70, 80] },
    ],
    equipmentParts: ['kettlebellBehind'],
  },
  suitcaseCarry: {
    name: { en: 'Suitcase carry', ru: 'Проходка с гирей в одной руке' },
    synonyms: { en: ['One-arm farmer’s carry'], ru: ['Прогулка с чемоданом'] },
    instructions: {
      en: 'Walk with the bell in one hand and your shoulders level. Change hands halfway.',
      ru: 'Идите с гирей в одной руке, держа плечи ровно. На середине подхода смените руку.',
    },
    muscleGroup: 'core',
    equipment: 'kettlebell',
    measurement: 'seconds',
    poses: [
      { torso: -88, arm: [92, 92], farArm: [65, 40], leg: [68, 88], farLeg: [105, 122] },
      { torso: -88, arm: [92, 92], farArm: [120, 95], leg: [105, 122], farLeg: [68, 88] },
    ],
    equipmentParts: ['kettlebellBelow'],
  },
} satisfies Record<string, Exercise>;
