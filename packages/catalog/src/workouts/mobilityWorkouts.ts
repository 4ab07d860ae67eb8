import type { WorkoutDefinition } from './workoutDefinition';

export const MOBILITY_WORKOUTS: WorkoutDefinition[] = [
  {
    id: 'morningMobility',
    category: 'mobility',
    level: 'beginner',
    title: { en: 'Morning mobility', ru: 'Утренняя разминка' },
    description: {
      en: 'Loosen your joints from shoulders to ankles.',
      ru: 'Разомните суставы от плеч до стоп.',
    },
    restSeconds: 10,
    exercises: [
      ['armCircles', 1, 60, 'seconds'],
      ['sideBend', 1, 60, 'seconds'],
      ['legSwing', 1, 60, 'seconds'],
      ['forwardFold', 1, 45, 'seconds'],
      ['catCow', 1, 60, 'seconds'],
      ['cobra', 1, 45, 'seconds'],
      ['calfStretch', 1, 60, 'seconds'],
    ],
  },
  {
    id: 'deskReset',
    category: 'mobility',
    level: 'beginner',
    title: { en: 'Desk reset', ru: 'После сидячего дня' },
    description: {
      en: 'For a back and hips that have been sitting for hours.',
      ru: 'Для спины и бёдер после долгих часов за столом.',
    },
    restSeconds: 10,
    exercises: [
      ['sideBend', 1, 60, 'seconds'],
      ['hipFlexorStretch', 2, 60, 'seconds'],
      ['catCow', 2, 45, 'seconds'],
      ['gluteBridge', 1, 45, 'seconds'],
      ['cobra', 2, 30, 'seconds'],
      ['childPose', 1, 60, 'seconds'],
    ],
  },
  {
    id: 'openHips',
    category: 'mobility',
    level: 'intermediate',
    title: { en: 'Open hips', ru: 'Подвижные бёдра' },
    description: {
      en: 'More range for squats, running and long walks.',
      ru: 'Больше свободы для приседаний, бега и долгих прогулок.',
    },
    restSeconds: 10,
    exercises: [
      ['legSwing', 2, 60, 'seconds'],
      ['sideLunge', 2, 45, 'seconds'],
      ['lungeReach', 2, 60, 'seconds'],
      ['deepSquatHold', 2, 45, 'seconds'],
      ['hipFlexorStretch', 2, 60, 'seconds'],
      ['seatedFold', 2, 60, 'seconds'],
    ],
  },
  {
    id: 'balanceFlow',
    category: 'mobility',
    level: 'advanced',
    title: { en: 'Balance flow', ru: 'Баланс и гибкость' },
    description: {
      en: 'Long holds that ask for both control and range.',
      ru: 'Долгие удержания, где нужны и контроль, и гибкость.',
    },
    restSeconds: 10,
    exercises: [
      ['inchworm', 2, 60, 'seconds'],
      ['downwardDog', 2, 60, 'seconds'],
      ['lungeReach', 2, 80, 'seconds'],
      ['warrior', 2, 90, 'seconds'],
      ['balanceReach', 3, 60, 'seconds'],
      ['sidePlank', 2, 60, 'seconds'],
      ['deepSquatHold', 2, 60, 'seconds'],
      ['childPose', 1, 60, 'seconds'],
    ],
  },
];
