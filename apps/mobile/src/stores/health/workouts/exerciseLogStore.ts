import {
  appendDraft,
  createPlannedDraft,
  createUnplannedDraft,
  type ExerciseChoice,
  type ExerciseDraft,
  type NewExerciseDraft,
} from '@tarelka/core/health/workouts/exerciseDrafts';
import {
  computePersonalRecords,
  type PersonalRecord,
} from '@tarelka/core/health/workouts/exerciseRecords';
import { proposeLoad } from '@tarelka/core/health/workouts/loadProposal';
import {
  getExerciseKey,
  getWeightKind,
  type ExerciseIdentity,
  type ExerciseLog,
  type LoggedExercise,
  type WeightKind,
} from '@tarelka/core/health/workouts/loggedExercise';
import type { Workout } from '@tarelka/core/health/workouts/workout';
import type { LocalDate } from '@tarelka/core/platform/common/dates';
import type { LocalizedText } from '@tarelka/core/platform/common/language';
import { findProfile } from '../../../repositories/account/profile/profileRepository';
import {
  findExerciseName,
  findLastSessionNumber,
  listExerciseLogs,
  listExerciseUsages,
} from '../../../repositories/health/workouts/exerciseLogRepository';
import type { RecordRepository } from '../../../repositories/platform/sync/RecordRepository';
import { getSession } from '../../platform/sessions/sessionStore';
import { defineLocalQuery } from '../../platform/sync/defineLocalQuery';
import { loadWorkoutBundle } from './workoutBundleStore';

const RECENT_ROW_COUNT = 10;
const UNSAVED_ACTIVITY_ID = 'unsaved';

export interface ExerciseHistory {
  exerciseKey: string;
  name: LocalizedText;
  weightKind: WeightKind;
  /** Newest first. */
  logs: ExerciseLog[];
  personalRecords: PersonalRecord[];
}

async function loadExerciseHistory(
  { database }: RecordRepository,
  exerciseKey: string,
): Promise<ExerciseHistory | null> {
  const exercise = (await loadWorkoutBundle()).exercisesById.get(exerciseKey);
  const name = exercise?.name ?? (await findExerciseName(database, exerciseKey));
  const logs = await listExerciseLogs(database, exerciseKey);
  const weightKind = getWeightKind(exerciseKey, exercise?.measurement);
  return (
    name && {
      exerciseKey,
      name,
      weightKind,
      logs,
      personalRecords: computePersonalRecords(logs, weightKind),
    }
  );
}

export const useExerciseHistory = defineLocalQuery({
  topics: ['activities'],
  load: loadExerciseHistory,
});

export const useExerciseUsages = defineLocalQuery({
  topics: ['activities'],
  load: ({ database }) => listExerciseUsages(database),
});

/** For each unsaved exercise that beats an earlier record, the most significant such record. */
export const useNewRecords = defineLocalQuery({
  topics: ['activities'],
  async load(records, exercises: LoggedExercise[], date: LocalDate) {
    const newRecords: (PersonalRecord & Omit<LoggedExercise, 'sets'>)[] = [];
    for (const exerciseKey of new Set(exercises.map((exercise) => exercise.exerciseKey))) {
      const history = await loadExerciseHistory(records, exerciseKey);
      if (!history) continue;
      const sets = exercises.flatMap((exercise) =>
        exercise.exerciseKey === exerciseKey ? exercise.sets : [],
      );
      const log = { activityId: UNSAVED_ACTIVITY_ID, date, workoutId: null, sets };
      const record = computePersonalRecords([log, ...history.logs], history.weightKind).find(
        ({ activityId, kind }) =>
          activityId === UNSAVED_ACTIVITY_ID &&
          history.personalRecords.some((previous) => previous.kind === kind),
      );
      if (record) newRecords.push({ ...record, exerciseKey, name: history.name });
    }
    return newRecords;
  },
});

/** Progress is derived from the logged activities, so it follows deletions and other devices. */
export const usePrograms = defineLocalQuery({
  topics: ['activities'],
  load: async ({ database }) =>
    Promise.all(
      (await loadWorkoutBundle()).programs.map(async (program) => ({
        program,
        completedCount: await findLastSessionNumber(database, program.id),
      })),
    ),
});

/** Prefers logs with a weight for a weighted exercise, because a guided workout records none. */
async function listRecentLogs(identity: ExerciseIdentity): Promise<ExerciseLog[]> {
  const logs = await listExerciseLogs(
    getSession().records.database,
    getExerciseKey(identity),
    RECENT_ROW_COUNT,
  );
  const weightedLogs = logs.filter(({ sets }) => sets.some(({ weightKg }) => weightKg !== null));
  const exercise = (await loadWorkoutBundle()).exercisesById.get(identity.exerciseId);
  return exercise?.measurement === 'weightAndReps' && weightedLogs.length > 0 ? weightedLogs : logs;
}

export async function loadUnplannedDraft(choice: ExerciseChoice): Promise<NewExerciseDraft> {
  return createUnplannedDraft(choice, (await listRecentLogs(choice))[0]?.sets ?? []);
}

export async function loadPlannedDrafts(
  workout: Workout,
  today: LocalDate,
): Promise<ExerciseDraft[]> {
  const [profile, logsByIndex] = await Promise.all([
    findProfile(getSession().records),
    Promise.all(workout.exercises.map(listRecentLogs)),
  ]);
  const context = { workoutId: workout.id, today, unitSystem: profile?.unitSystem ?? 'metric' };
  const drafts = workout.exercises.map((plan, index) => {
    const logs = logsByIndex[index] ?? [];
    const proposal = plan.progression && proposeLoad(plan, plan.progression, logs, context);
    return createPlannedDraft(plan, logs[0]?.sets ?? [], proposal);
  });
  return drafts.reduce<ExerciseDraft[]>(appendDraft, []);
}
