import type { Exercise } from '@tarelka/core/workouts/exercise';
import { ALL_FOURS, HIGH_PLANK, SUPINE } from './basePoses';

export const TRUNK_EXERCISES = {
  plank: {
    name: { en: 'Plank', ru: 'Планка' },
    instructions: {
      en: 'Rest on your forearms and toes with your body in one line. Tighten your stomach and keep breathing.',
      ru: 'Встаньте на предплечья и носки, тело в одну линию. Напрягите живот и дышите ровно.',
    },
    poses: [{ torso: -12, arm: [90, 0], leg: [167, 167] }],
  },
  sidePlank: {
    name: { en: 'Side plank', ru: 'Боковая планка' },
    instructions: {
      en: 'Balance on one hand and the edge of your foot, with your hips lifted. Change sides halfway.',
      ru: 'Обопритесь на одну руку и ребро стопы, поднимите таз. На середине подхода смените сторону.',
    },
    poses: [{ ...HIGH_PLANK, farArm: [-100, -100] }],
  },
  shoulderTap: {
    name: { en: 'Shoulder taps', ru: 'Касания плеч в планке' },
    instructions: {
      en: 'From a high plank, tap each shoulder with the opposite hand. Keep your hips still.',
      ru: 'В планке на прямых руках поочерёдно касайтесь ладонью противоположного плеча. Таз неподвижен.',
    },
    poses: [HIGH_PLANK, { ...HIGH_PLANK, arm: [115, -25], farArm: [90, 90] }],
  },
  birdDog: {
    name: { en: 'Bird dog', ru: 'Птица-собака' },
    instructions: {
      en: 'On all fours, reach one arm forward and the opposite leg back. Pause, return and change sides.',
      ru: 'На четвереньках вытяните руку вперёд, а противоположную ногу назад. Задержитесь и смените сторону.',
    },
    poses: [
      ALL_FOURS,
      { ...ALL_FOURS, arm: [3, -3], farArm: [90, 90], farLeg: [182, 182], head: -45 },
    ],
  },
  deadBug: {
    name: { en: 'Dead bug', ru: 'Мёртвый жук' },
    instructions: {
      en: 'Lie on your back with your arms and knees up. Lower one arm and the opposite leg while your lower back stays down.',
      ru: 'Лёжа на спине, поднимите руки и колени. Опускайте руку и противоположную ногу, прижимая поясницу к полу.',
    },
    poses: [
      { ...SUPINE, arm: [-90, -90], leg: [-90, 0] },
      { ...SUPINE, arm: [-90, -90], farArm: [215, 215], leg: [-12, -12], farLeg: [-90, 0] },
    ],
  },
  crunch: {
    name: { en: 'Crunch', ru: 'Скручивания' },
    instructions: {
      en: 'Breathe out and lift your shoulder blades off the floor, reaching toward your knees. Keep your neck relaxed.',
      ru: 'На выдохе оторвите лопатки от пола и потянитесь к коленям. Не напрягайте шею.',
    },
    poses: [SUPINE, { ...SUPINE, torso: 210, head: 235, arm: [-15, -15] }],
  },
  bicycleCrunch: {
    name: { en: 'Bicycle crunch', ru: 'Велосипед' },
    instructions: {
      en: 'With your shoulders lifted, turn one elbow toward the opposite knee as the other leg straightens. Alternate.',
      ru: 'Приподнимите плечи и тянитесь локтем к противоположному колену, выпрямляя другую ногу. Чередуйте стороны.',
    },
    poses: [
      { torso: 205, arm: [-45, 190], leg: [-110, 0], farLeg: [-15, -15], head: 225 },
      { torso: 205, arm: [-75, 170], leg: [-15, -15], farLeg: [-110, 0], head: 225 },
    ],
  },
  legRaise: {
    name: { en: 'Leg raise', ru: 'Подъёмы ног' },
    instructions: {
      en: 'Lift your straight legs to vertical. Lower them only as far as your lower back stays on the floor.',
      ru: 'Поднимите прямые ноги до вертикали. Опускайте их, пока поясница остаётся прижатой к полу.',
    },
    poses: [
      { ...SUPINE, leg: [-10, -10] },
      { ...SUPINE, leg: [-85, -85] },
    ],
  },
  backExtension: {
    name: { en: 'Superman', ru: 'Лодочка' },
    instructions: {
      en: 'Lie face down. Lift your arms, chest and legs a little, pause, and lower them.',
      ru: 'Лягте на живот. Приподнимите руки, грудь и ноги, задержитесь и опуститесь.',
    },
    poses: [
      { torso: 0, arm: [0, 0], leg: [180, 180], head: -45 },
      { torso: -15, arm: [-5, -15], leg: [195, 195], head: -60 },
    ],
  },
} satisfies Record<string, Exercise>;
