import type { Exercise } from '@tarelka/core/health/workouts/exercise';
import { ALL_FOURS, HIGH_PLANK, ON_DECLINE_BENCH, SUPINE } from './basePoses';

export const TRUNK_EXERCISES = {
  plank: {
    name: { en: 'Plank', ru: 'Планка' },
    synonyms: { en: ['Forearm plank'], ru: ['Планка на локтях'] },
    instructions: {
      en: 'Rest on your forearms and toes with your body in one line. Tighten your stomach and keep breathing.',
      ru: 'Встаньте на предплечья и носки, тело в одну линию. Напрягите живот и дышите ровно.',
    },
    muscleGroup: 'core',
    equipment: 'bodyweight',
    measurement: 'seconds',
    poses: [{ torso: -12, arm: [90, 0], leg: [167, 167] }],
  },
  sidePlank: {
    name: { en: 'Side plank', ru: 'Боковая планка' },
    synonyms: { en: ['Side Bridge'], ru: ['Планка на боку'] },
    instructions: {
      en: 'Balance on one hand and the edge of your foot, with your hips lifted. Change sides halfway.',
      ru: 'Обопритесь на одну руку и ребро стопы, поднимите таз. На середине подхода смените сторону.',
    },
    muscleGroup: 'core',
    equipment: 'bodyweight',
    measurement: 'seconds',
    poses: [{ ...HIGH_PLANK, farArm: [-100, -100] }],
  },
  shoulderTap: {
    name: { en: 'Shoulder taps', ru: 'Касания плеч в планке' },
    synonyms: { en: ['Plank shoulder taps'], ru: ['Планка с касанием плеч'] },
    instructions: {
      en: 'From a high plank, tap each shoulder with the opposite hand. Keep your hips still.',
      ru: 'В планке на прямых руках поочерёдно касайтесь ладонью противоположного плеча. Таз неподвижен.',
    },
    muscleGroup: 'core',
    equipment: 'bodyweight',
    measurement: 'reps',
    poses: [HIGH_PLANK, { ...HIGH_PLANK, arm: [115, -25], farArm: [90, 90] }],
  },
  birdDog: {
    name: { en: 'Bird dog', ru: 'Птица-собака' },
    synonyms: { en: ['Quadruped reach'], ru: ['Бёрд-дог'] },
    instructions: {
      en: 'On all fours, reach one arm forward and the opposite leg back. Pause, return and change sides.',
      ru: 'На четвереньках вытяните руку вперёд, а противоположную ногу назад. Задержитесь и смените сторону.',
    },
    muscleGroup: 'core',
    equipment: 'bodyweight',
    measurement: 'reps',
    poses: [
      ALL_FOURS,
      { ...ALL_FOURS, arm: [3, -3], farArm: [90, 90], farLeg: [182, 182], head: -45 },
    ],
  },
  deadBug: {
    name: { en: 'Dead bug', ru: 'Мёртвый жук' },
    synonyms: { en: ['Dying bug'], ru: ['Дэд баг'] },
    instructions: {
      en: 'Lie on your back with your arms and knees up. Lower one arm and the opposite leg while your lower back stays down.',
      ru: 'Лёжа на спине, поднимите руки и колени. Опускайте руку и противоположную ногу, прижимая поясницу к полу.',
    },
    muscleGroup: 'core',
    equipment: 'bodyweight',
    measurement: 'reps',
    poses: [
      { ...SUPINE, arm: [-90, -90], leg: [-90, 0] },
      { ...SUPINE, arm: [-90, -90], farArm: [215, 215], leg: [-12, -12], farLeg: [-90, 0] },
    ],
  },
  crunch: {
    name: { en: 'Crunch', ru: 'Скручивания' },
    synonyms: { en: ['Crunch (Weighted)', 'Ab crunch'], ru: ['Кранчи', 'Пресс'] },
    instructions: {
      en: 'Breathe out and lift your shoulder blades off the floor, reaching toward your knees. Keep your neck relaxed.',
      ru: 'На выдохе оторвите лопатки от пола и потянитесь к коленям. Не напрягайте шею.',
    },
    muscleGroup: 'core',
    equipment: 'bodyweight',
    measurement: 'reps',
    poses: [SUPINE, { ...SUPINE, torso: 210, head: 235, arm: [-15, -15] }],
  },
  bicycleCrunch: {
    name: { en: 'Bicycle crunch', ru: 'Велосипед' },
    synonyms: { en: ['Bicycle Crunch Raised Legs'], ru: ['Велосипедные скручивания'] },
    instructions: {
      en: 'With your shoulders lifted, turn one elbow toward the opposite knee as the other leg straightens. Alternate.',
      ru: 'Приподнимите плечи и тянитесь локтем к противоположному колену, выпрямляя другую ногу. Чередуйте стороны.',
    },
    muscleGroup: 'core',
    equipment: 'bodyweight',
    measurement: 'reps',
    poses: [
      { torso: 205, arm: [-45, 190], leg: [-110, 0], farLeg: [-15, -15], head: 225 },
      { torso: 205, arm: [-75, 170], leg: [-15, -15], farLeg: [-110, 0], head: 225 },
    ],
  },
  legRaise: {
    name: { en: 'Leg raise', ru: 'Подъёмы ног' },
    synonyms: { en: ['Lying Leg Raise', 'Flat Leg Raise'], ru: ['Подъёмы ног лёжа'] },
    instructions: {
      en: 'Lift your straight legs to vertical. Lower them only as far as your lower back stays on the floor.',
      ru: 'Поднимите прямые ноги до вертикали. Опускайте их, пока поясница остаётся прижатой к полу.',
    },
    muscleGroup: 'core',
    equipment: 'bodyweight',
    measurement: 'reps',
    poses: [
      { ...SUPINE, leg: [-10, -10] },
      { ...SUPINE, leg: [-85, -85] },
    ],
  },
  backExtension: {
    name: { en: 'Superman', ru: 'Лодочка' },
    synonyms: { en: ['Prone back raise'], ru: ['Супермен'] },
    instructions: {
      en: 'Lie face down. Lift your arms, chest and legs a little, pause, and lower them.',
      ru: 'Лягте на живот. Приподнимите руки, грудь и ноги, задержитесь и опуститесь.',
    },
    muscleGroup: 'back',
    equipment: 'bodyweight',
    measurement: 'reps',
    poses: [
      { torso: 0, arm: [0, 0], leg: [180, 180], head: -45 },
      { torso: -15, arm: [-5, -15], leg: [195, 195], head: -60 },
    ],
  },
  hyperextension: {
    name: { en: 'Back extension', ru: 'Гиперэкстензия' },
    synonyms: {
      en: [
        'Back Extension (Hyperextension)',
        'Back Extension (Weighted Hyperextension)',
        'Hyperextension',
      ],
      ru: ['Разгибания спины'],
    },
    instructions: {
      en: 'With the pad below your hips, bend forward and rise until your body is in one line.',
      ru: 'Установите упор ниже таза. Наклонитесь и поднимитесь до прямой линии тела.',
    },
    muscleGroup: 'back',
    equipment: 'bench',
    measurement: 'reps',
    poses: [
      { torso: 40, arm: [110, -30], leg: [135, 135], lift: 7 },
      { torso: -45, arm: [60, -110], leg: [135, 135], lift: 7 },
    ],
    equipmentParts: ['romanChair'],
  },
  sitUp: {
    name: { en: 'Sit-up', ru: 'Подъёмы корпуса' },
    synonyms: { en: ['Sit Up (Weighted)'], ru: ['Ситап'] },
    instructions: {
      en: 'Lie with your knees bent. Curl all the way up to sitting and lower slowly.',
      ru: 'Лягте и согните колени. Скручиваясь, поднимитесь до положения сидя и медленно опуститесь.',
    },
    muscleGroup: 'core',
    equipment: 'bodyweight',
    measurement: 'reps',
    poses: [SUPINE, { ...SUPINE, torso: -85, head: -70, arm: [15, 10] }],
  },
  declineCrunch: {
    name: { en: 'Decline crunch', ru: 'Скручивания на наклонной скамье' },
    synonyms: { en: ['Decline Crunch (Weighted)'], ru: ['Пресс на скамье'] },
    instructions: {
      en: 'Secure your legs and curl your trunk up toward your knees.',
      ru: 'Закрепите ноги и скручивайте корпус по направлению к коленям.',
    },
    muscleGroup: 'core',
    equipment: 'bench',
    measurement: 'reps',
    poses: [
      { ...ON_DECLINE_BENCH, arm: [-30, -160] },
      { ...ON_DECLINE_BENCH, torso: -135, head: -110, arm: [35, -100] },
    ],
    equipmentParts: ['declineBench'],
  },
  russianTwist: {
    name: { en: 'Russian twist', ru: 'Русские скручивания' },
    synonyms: {
      en: ['Russian Twist (Bodyweight)', 'Russian Twist (Weighted)'],
      ru: ['Русский твист'],
    },
    instructions: {
      en: 'Sit leaning back with your feet lifted and turn your trunk from side to side.',
      ru: 'Сидя отклонитесь назад, приподнимите стопы и поворачивайте корпус в стороны.',
    },
    muscleGroup: 'core',
    equipment: 'bodyweight',
    measurement: 'reps',
    poses: [
      { torso: -122, arm: [25, -20], leg: [-42, 20] },
      { torso: -122, arm: [120, 50], farArm: [70, 110], leg: [-42, 20] },
    ],
  },
  abWheelRollout: {
    name: { en: 'Ab wheel rollout', ru: 'Прокатка с роликом' },
    synonyms: { en: ['Ab Wheel'], ru: ['Ролик для пресса'] },
    instructions: {
      en: 'From your knees, roll forward as far as your lower back does not sag, then pull back.',
      ru: 'С колен катите ролик вперёд, пока поясница не начинает прогибаться, и вернитесь.',
    },
    muscleGroup: 'core',
    equipment: 'abWheel',
    measurement: 'reps',
    poses: [
      { torso: -17, arm: [85, 85], leg: [90, 190], spineCurve: -4 },
      { torso: -10, head: -25, arm: [30, 30], leg: [152, 195] },
    ],
    equipmentParts: ['abWheel'],
  },
} satisfies Record<string, Exercise>;
