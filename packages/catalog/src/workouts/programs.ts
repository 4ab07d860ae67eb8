import type { Program } from '@tarelka/core/health/workouts/program';
import type { LocalizedText } from '@tarelka/core/platform/common/language';
import { EXERCISES, type ExerciseId } from './exercises';

type Prescription = [
  id: ExerciseId,
  sets: number,
  minReps: number,
  maxReps: number,
  incrementKg: number,
];

function createDay(
  title: LocalizedText,
  restSeconds: number,
  prescriptions: Prescription[],
): Program['days'][number] {
  const exercises = prescriptions.map(([exerciseId, sets, amount, maxReps, incrementKg]) => ({
    exerciseId,
    name: EXERCISES[exerciseId].name,
    sets,
    amount,
    unit: 'reps' as const,
    videoUrl: null,
    videoMediaId: null,
    progression: { maxReps, incrementKg },
  }));
  return { title, restSeconds, exercises };
}

export const PROGRAMS: readonly Program[] = [
  {
    id: 'barbellBasics',
    title: { en: 'Barbell basics', ru: 'База со штангой' },
    description: {
      en: 'Two alternating workouts of three lifts, in sets of five. Finish every set, and the bar gets heavier next time. Leave a day between workouts.',
      ru: 'Две тренировки по очереди, в каждой три упражнения по пять повторений. Выполнили все подходы — в следующий раз вес вырастет. Между тренировками отдыхайте день.',
    },
    level: 'beginner',
    weekCount: 12,
    sessionsPerWeek: 3,
    days: [
      createDay({ en: 'Day A', ru: 'день А' }, 180, [
        ['barbellSquat', 3, 5, 5, 2.5],
        ['barbellBenchPress', 3, 5, 5, 2.5],
        ['barbellRow', 3, 5, 5, 2.5],
      ]),
      createDay({ en: 'Day B', ru: 'день Б' }, 180, [
        ['barbellSquat', 3, 5, 5, 2.5],
        ['barbellOverheadPress', 3, 5, 5, 2.5],
        ['barbellDeadlift', 1, 5, 5, 5],
      ]),
    ],
  },
  {
    id: 'homeDumbbells',
    title: { en: 'Dumbbells at home', ru: 'Дома с гантелями' },
    description: {
      en: 'The whole body with adjustable dumbbells and no bench. Build from 8 to 12 reps, then go heavier. Log the weight of one dumbbell.',
      ru: 'Всё тело с разборными гантелями, без скамьи. Дойдите от 8 до 12 повторений, затем добавьте вес. Записывайте вес одной гантели.',
    },
    level: 'beginner',
    weekCount: 8,
    sessionsPerWeek: 3,
    days: [
      createDay({ en: 'Day A', ru: 'день А' }, 90, [
        ['gobletSquat', 3, 8, 12, 2],
        ['dumbbellRow', 3, 8, 12, 2],
        ['floorPress', 3, 8, 12, 2],
        ['bicepsCurl', 2, 8, 12, 1],
        ['dumbbellCalfRaise', 2, 8, 12, 2],
      ]),
      createDay({ en: 'Day B', ru: 'день Б' }, 90, [
        ['romanianDeadlift', 3, 8, 12, 2],
        ['overheadPress', 3, 8, 12, 1],
        ['dumbbellLunge', 3, 8, 12, 2],
        ['dumbbellReverseFly', 2, 8, 12, 1],
        ['dumbbellTricepsExtension', 2, 8, 12, 1],
      ]),
    ],
  },
  {
    id: 'upperLower',
    title: { en: 'Gym split', ru: 'Сплит в зале' },
    description: {
      en: 'Upper and lower body twice a week each: once heavy, once with more reps. Reach the top of the rep range in every set, then go heavier.',
      ru: 'Верх и низ тела по два раза в неделю: один раз тяжело, другой — на больше повторений. Дошли до верха диапазона во всех подходах — добавляйте вес.',
    },
    level: 'intermediate',
    weekCount: 10,
    sessionsPerWeek: 4,
    days: [
      createDay({ en: 'Upper A', ru: 'верх А' }, 150, [
        ['barbellBenchPress', 4, 5, 8, 2.5],
        ['latPulldown', 3, 8, 12, 2.5],
        ['barbellOverheadPress', 3, 5, 8, 2.5],
        ['barbellRow', 3, 5, 8, 2.5],
        ['tricepsPushdown', 2, 10, 15, 2.5],
      ]),
      createDay({ en: 'Lower A', ru: 'низ А' }, 150, [
        ['barbellSquat', 4, 5, 8, 2.5],
        ['barbellRomanianDeadlift', 3, 6, 10, 5],
        ['legExtension', 2, 10, 15, 2.5],
        ['machineCalfRaise', 3, 10, 15, 5],
      ]),
      createDay({ en: 'Upper B', ru: 'верх Б' }, 90, [
        ['dumbbellInclinePress', 3, 8, 12, 2],
        ['seatedCableRow', 3, 8, 12, 2.5],
        ['lateralRaise', 3, 10, 15, 1],
        ['facePull', 2, 12, 15, 2.5],
        ['ezBarCurl', 3, 8, 12, 2.5],
      ]),
      createDay({ en: 'Lower B', ru: 'низ Б' }, 90, [
        ['legPress', 3, 10, 15, 5],
        ['barbellHipThrust', 3, 8, 12, 5],
        ['lyingLegCurl', 3, 10, 15, 2.5],
        ['cableCrunch', 3, 10, 15, 2.5],
      ]),
    ],
  },
];
