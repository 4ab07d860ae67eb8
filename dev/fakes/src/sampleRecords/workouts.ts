import type { ActivityValues } from '@tarelka/core/health/workouts/activity';
import type { SampleRecords } from '../sampleRecordTypes';

/** A 30-minute jog at noon, local time. */
export function createSampleActivity(overrides: Partial<ActivityValues> = {}): ActivityValues {
  const date = overrides.date ?? '2026-06-12';
  return {
    date,
    type: 'jogging',
    title: null,
    start: new Date(`${date}T12:00`).toISOString(),
    minutes: 30,
    extraSeconds: null,
    kcal: null,
    feeling: 3,
    workoutId: null,
    bodyWeightKg: null,
    distanceMeters: null,
    averageHeartRate: null,
    exercises: [],
    ...overrides,
  };
}

export const sampleRecords = {
  activities: createSampleActivity(),
  customWorkouts: {
    title: { en: 'Lunch break', ru: 'В обеденный перерыв' },
    category: 'strength',
    level: 'beginner',
    restSeconds: 60,
    videoMediaIds: [],
    exercises: [
      {
        exerciseId: 'squat',
        name: { en: 'Squat', ru: 'Приседания' },
        sets: 2,
        amount: 12,
        unit: 'reps',
        videoUrl: null,
        videoMediaId: null,
      },
      {
        exerciseId: 'plank',
        name: { en: 'Plank', ru: 'Планка' },
        sets: 1,
        amount: 30,
        unit: 'seconds',
        videoUrl: null,
        videoMediaId: null,
      },
    ],
  },
} satisfies SampleRecords;
