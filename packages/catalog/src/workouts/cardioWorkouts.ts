import type { WorkoutDefinition } from './workoutDefinition';

export const CARDIO_WORKOUTS: WorkoutDefinition[] = [
  {
    id: 'quietCardio',
    category: 'cardio',
    level: 'beginner',
    title: { en: 'Cardio without jumps', ru: 'Кардио без прыжков' },
    description: {
      en: 'Easy on your knees and on the neighbors.',
      ru: 'Бережёт колени и покой соседей.',
    },
    restSeconds: 20,
    exercises: [
      ['march', 3, 60, 'seconds'],
      ['stepTouch', 3, 45, 'seconds'],
      ['shadowBoxing', 3, 45, 'seconds'],
      ['squat', 2, 30, 'seconds'],
      ['march', 1, 60, 'seconds'],
    ],
  },
  {
    id: 'energyBreak',
    category: 'cardio',
    level: 'beginner',
    title: { en: 'Energy break', ru: 'Бодрая пауза' },
    description: {
      en: 'A few minutes to wake up between tasks.',
      ru: 'Несколько минут, чтобы взбодриться между делами.',
    },
    restSeconds: 15,
    exercises: [
      ['march', 1, 60, 'seconds'],
      ['jumpingJack', 2, 30, 'seconds'],
      ['heelKick', 2, 30, 'seconds'],
      ['shadowBoxing', 2, 30, 'seconds'],
      ['stepTouch', 1, 60, 'seconds'],
    ],
  },
  {
    id: 'steadyIntervals',
    category: 'cardio',
    level: 'intermediate',
    title: { en: 'Steady intervals', ru: 'Ровные интервалы' },
    description: {
      en: 'Forty seconds of work, twenty of rest.',
      ru: 'Сорок секунд работы, двадцать — отдыха.',
    },
    restSeconds: 20,
    exercises: [
      ['march', 1, 90, 'seconds'],
      ['skater', 4, 40, 'seconds'],
      ['jumpingJack', 4, 40, 'seconds'],
      ['highKnees', 3, 40, 'seconds'],
      ['mountainClimber', 3, 40, 'seconds'],
      ['shadowBoxing', 3, 40, 'seconds'],
      ['stepTouch', 1, 60, 'seconds'],
    ],
  },
  {
    id: 'peakIntervals',
    category: 'cardio',
    level: 'advanced',
    title: { en: 'Peak intervals', ru: 'Мощные интервалы' },
    description: {
      en: 'Hard efforts with short rests, for a day when you feel fresh.',
      ru: 'Высокий темп и короткий отдых — для дня, когда много сил.',
    },
    restSeconds: 15,
    exercises: [
      ['heelKick', 1, 90, 'seconds'],
      ['inchworm', 1, 60, 'seconds'],
      ['burpee', 5, 40, 'seconds'],
      ['jumpSquat', 4, 40, 'seconds'],
      ['mountainClimber', 4, 45, 'seconds'],
      ['highKnees', 4, 45, 'seconds'],
      ['skater', 4, 45, 'seconds'],
      ['march', 1, 90, 'seconds'],
    ],
  },
];
