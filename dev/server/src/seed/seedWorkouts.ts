import { BUNDLED_WORKOUTS } from '@tarelka/catalog/workouts/bundledWorkouts';
import type { ActivityValues } from '@tarelka/core/health/workouts/activity';
import {
  ACTIVITY_TYPE_BY_CATEGORY,
  estimateWorkoutMinutes,
} from '@tarelka/core/health/workouts/workout';
import { addDays, listDates } from '@tarelka/core/platform/common/dates';
import { sampleRecords as reminderSamples } from '@tarelka/dev-fakes/sampleRecords/reminders';
import { createSampleActivity, sampleRecords } from '@tarelka/dev-fakes/sampleRecords/workouts';
import { SEEDED_DAY_COUNT, type SeedContext } from './seedContext';
import { createStrengthHistory } from './strengthHistory';

const SEEDED_FEELINGS = [4, 3, 5, 4, 2] as const;

function createActivities(date: string, dayIndex: number): ActivityValues[] {
  const feeling = SEEDED_FEELINGS[dayIndex % SEEDED_FEELINGS.length] ?? null;
  const workouts = BUNDLED_WORKOUTS.filter(({ level }) => level !== 'advanced');
  const workout = workouts[dayIndex % workouts.length];
  if (workout && dayIndex % 3 === 2) {
    const { id: workoutId, title, category } = workout;
    return [
      createSampleActivity({
        date,
        feeling,
        workoutId,
        title,
        type: ACTIVITY_TYPE_BY_CATEGORY[category],
        minutes: estimateWorkoutMinutes(workout),
      }),
    ];
  }
  return dayIndex % 7 === 1
    ? [
        createSampleActivity({
          date,
          feeling,
          type: 'swimming',
          minutes: 39,
          extraSeconds: 30,
          distanceMeters: 1500,
          averageHeartRate: 132,
        }),
      ]
    : [];
}

export async function seedWorkouts({ demoUser, today }: SeedContext): Promise<void> {
  const reminder = reminderSamples.reminders;
  await demoUser.saveRecords(
    'activities',
    listDates(addDays(today, -SEEDED_DAY_COUNT), SEEDED_DAY_COUNT).flatMap(createActivities),
  );
  await demoUser.saveRecords(
    'activities',
    createStrengthHistory(addDays(today, -2), 9).map((activity) => ({
      ...activity,
      start: new Date(`${activity.date}T20:00`).toISOString(),
    })),
  );
  await demoUser.saveRecords('customWorkouts', [sampleRecords.customWorkouts]);
  await demoUser.saveRecords('plannedSessions', [
    { date: addDays(today, 1), type: 'running', time: '18:00', minutes: 75 },
    { date: addDays(today, 4), type: 'cycling', time: '10:00', minutes: 120 },
  ]);
  await demoUser.saveRecords('reminders', [
    reminder,
    { ...reminder, kind: 'workout', time: '18:30', days: [1, 3, 5] },
    { ...reminder, kind: 'weighIn', time: '07:30', days: [6], enabled: false },
  ]);
}
