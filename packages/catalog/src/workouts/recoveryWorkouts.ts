import type { WorkoutDefinition } from './workoutDefinition';

export const RECOVERY_WORKOUTS: WorkoutDefinition[] = [
  {
    id: 'gentleRecovery',
    category: 'recovery',
    level: 'beginner',
    title: { en: 'Gentle recovery', ru: 'Мягкое восстановление' },
    description: {
      en: 'Light movement for a day with little energy.',
      ru: 'Лёгкое движение для дня, когда мало сил.',
    },
    restSeconds: 10,
    exercises: [
      ['breathing', 1, 90, 'seconds'],
      ['catCow', 2, 45, 'seconds'],
      ['birdDog', 1, 60, 'seconds'],
      ['childPose', 2, 60, 'seconds'],
      ['kneesToChest', 2, 45, 'seconds'],
      ['legsUpWall', 1, 120, 'seconds'],
    ],
  },
  {
    id: 'eveningWindDown',
    category: 'recovery',
    level: 'beginner',
    title: { en: 'Evening wind-down', ru: 'Перед сном' },
    description: {
      en: 'Slow stretches and breathing before bed.',
      ru: 'Медленная растяжка и дыхание в конце дня.',
    },
    restSeconds: 10,
    exercises: [
      ['seatedFold', 1, 60, 'seconds'],
      ['childPose', 1, 90, 'seconds'],
      ['kneesToChest', 1, 60, 'seconds'],
      ['legsUpWall', 1, 180, 'seconds'],
      ['breathing', 1, 180, 'seconds'],
    ],
  },
  {
    id: 'afterRunStretch',
    category: 'recovery',
    level: 'intermediate',
    title: { en: 'Leg cool-down', ru: 'Заминка для ног' },
    description: {
      en: 'For calves, thighs and hips after a run or a ride.',
      ru: 'Для икр и бёдер после бега или велосипеда.',
    },
    restSeconds: 10,
    exercises: [
      ['march', 1, 60, 'seconds'],
      ['calfStretch', 2, 60, 'seconds'],
      ['quadStretch', 2, 60, 'seconds'],
      ['hipFlexorStretch', 2, 60, 'seconds'],
      ['seatedFold', 2, 45, 'seconds'],
      ['legsUpWall', 1, 120, 'seconds'],
    ],
  },
  {
    id: 'deepStretch',
    category: 'recovery',
    level: 'advanced',
    title: { en: 'Deep stretch', ru: 'Глубокая растяжка' },
    description: {
      en: 'Long, quiet holds for a rest day in a hard week.',
      ru: 'Долгие спокойные позы для дня отдыха в тяжёлую неделю.',
    },
    restSeconds: 10,
    exercises: [
      ['catCow', 1, 90, 'seconds'],
      ['lungeReach', 2, 90, 'seconds'],
      ['downwardDog', 2, 60, 'seconds'],
      ['hipFlexorStretch', 2, 120, 'seconds'],
      ['seatedFold', 2, 90, 'seconds'],
      ['cobra', 2, 45, 'seconds'],
      ['childPose', 1, 120, 'seconds'],
      ['breathing', 1, 180, 'seconds'],
    ],
  },
];
