import {
  getActiveMinutes,
  getActivityStartMs,
  isSetLog,
  listCompletedExercises,
  type ActiveWorkout,
  type SummaryEdits,
  type WorkoutMode,
} from '@tarelka/core/health/workouts/activeWorkout';
import type { Activity } from '@tarelka/core/health/workouts/activity';
import type { Exercise } from '@tarelka/core/health/workouts/exercise';
import { convertToDrafts } from '@tarelka/core/health/workouts/exerciseDrafts';
import { isWorkingSet } from '@tarelka/core/health/workouts/loggedExercise';
import { createPlayerState, type PlayerState } from '@tarelka/core/health/workouts/player';
import { createSetLogState, type SetLogState } from '@tarelka/core/health/workouts/setLog';
import { ACTIVITY_TYPE_BY_CATEGORY, type Workout } from '@tarelka/core/health/workouts/workout';
import { formatInstant } from '@tarelka/core/platform/common/dates';
import { i18n } from '../../../i18n';
import { insertActivity } from '../../../repositories/health/workouts/activityRepository';
import { readLocalValue, writeLocalValue } from '../../../repositories/platform/common/localValues';
import { getCurrentTime, getDateAtTime } from '../../platform/common/clockStore';
import { showToast } from '../../platform/common/toastStore';
import { getSession } from '../../platform/sessions/sessionStore';
import { defineLocalQuery } from '../../platform/sync/defineLocalQuery';
import { loadPlannedDrafts } from './exerciseLogStore';
import { setRestAlarm } from './restAlarm';
import { loadWorkoutBundle } from './workoutBundleStore';
import { findWorkout } from './workoutStore';

const PLAYER_KEY = 'workoutPlayer';
const AD_HOC_WORKOUT_ID = 'adHoc';
const AD_HOC_REST_KEY = 'adHocRestSeconds';
const DEFAULT_REST_SECONDS = 90;

/** The workout in progress, or null. It is stored after every change, so it survives a restart. */
export const usePlayerState = defineLocalQuery({
  topics: [PLAYER_KEY],
  hasPriority: true,
  load: ({ database }) => readLocalValue<ActiveWorkout>(database, PLAYER_KEY),
});

function getRestEndMs(state: ActiveWorkout | null): number | null {
  return state && isSetLog(state) ? state.restEndMs : null;
}

async function changeActiveWorkout(
  transform: (state: ActiveWorkout | null) => ActiveWorkout | null,
): Promise<void> {
  const [previousEndMs, restEndMs] = await getSession().records.database.runTransaction(
    async (transaction) => {
      const state = await readLocalValue<ActiveWorkout>(transaction, PLAYER_KEY);
      const nextState = transform(state);
      if (nextState !== state) await writeLocalValue(transaction, PLAYER_KEY, nextState);
      return [getRestEndMs(state), getRestEndMs(nextState)] as const;
    },
  );
  if (restEndMs !== previousEndMs) await setRestAlarm(restEndMs, { requestsPermission: true });
}

/** A workout outside the library: empty, or with the title and exercises of `activity`. */
export function createAdHocWorkout(activity?: Activity): Workout {
  const translateTitle = (lng: string): string => i18n.t('workouts:log.defaultTitle', { lng });
  return {
    id: AD_HOC_WORKOUT_ID,
    title: activity?.title ?? { en: translateTitle('en'), ru: translateTitle('ru') },
    category: 'strength',
    level: 'intermediate',
    restSeconds: DEFAULT_REST_SECONDS,
    exercises: convertToDrafts(activity?.exercises ?? []).map(
      ({ exerciseKey, name, unit, sets }) => ({
        exerciseId: exerciseKey,
        name,
        unit,
        sets: Math.max(1, sets.filter(isWorkingSet).length),
        amount: sets.find(isWorkingSet)?.[unit] ?? 1,
        videoUrl: null,
        videoMediaId: null,
      }),
    ),
  };
}

/** A workout with weights, or without exercises, opens the set log. */
export function getDefaultMode(
  { exercises }: Workout,
  exercisesById: ReadonlyMap<string | null, Exercise> | undefined,
): WorkoutMode {
  const hasWeights = exercises.some(
    ({ exerciseId }) => exercisesById?.get(exerciseId)?.measurement === 'weightAndReps',
  );
  return hasWeights || exercises.length === 0 ? 'setLog' : 'guided';
}

/** A workout outside the library starts with the rest that the previous such workout ended with. */
async function loadSetLogState(workout: Workout, timeMs: number): Promise<SetLogState> {
  const [drafts, restSeconds] = await Promise.all([
    loadPlannedDrafts(workout, getDateAtTime(timeMs)),
    workout.id === AD_HOC_WORKOUT_ID
      ? readLocalValue<number>(getSession().records.database, AD_HOC_REST_KEY)
      : null,
  ]);
  return createSetLogState(
    { ...workout, restSeconds: restSeconds ?? workout.restSeconds },
    drafts,
    timeMs,
  );
}

/** Replaces any workout in progress. */
export async function startWorkout(workout: Workout, mode?: WorkoutMode): Promise<void> {
  const timeMs = getCurrentTime();
  const state =
    (mode ?? getDefaultMode(workout, (await loadWorkoutBundle()).exercisesById)) === 'guided'
      ? createPlayerState(workout, timeMs)
      : await loadSetLogState(workout, timeMs);
  await changeActiveWorkout(() => state);
}

/** Starts the workout's current version, or the version in `state` if it has been deleted. */
export async function restartWorkout(state: ActiveWorkout): Promise<void> {
  const workout = await findWorkout(getSession().records, state.workout.id);
  await startWorkout(workout ?? state.workout, isSetLog(state) ? 'setLog' : 'guided');
}

export function discardWorkout(): Promise<void> {
  return changeActiveWorkout(() => null);
}

/** Does nothing once the player has left `expectedStepIndex`, so a late tap skips no set. */
export function updatePlayer(
  applyTransition: (state: PlayerState, timeMs: number) => PlayerState,
  expectedStepIndex?: number,
): Promise<void> {
  return changeActiveWorkout((state) =>
    state && !isSetLog(state) && state.stepIndex === (expectedStepIndex ?? state.stepIndex)
      ? applyTransition(state, getCurrentTime())
      : state,
  );
}

export function updateSetLog(
  applyTransition: (state: SetLogState, timeMs: number) => SetLogState,
): Promise<void> {
  return changeActiveWorkout((state) =>
    state && isSetLog(state) ? applyTransition(state, getCurrentTime()) : state,
  );
}

export function editSummary(edits: SummaryEdits): Promise<void> {
  return changeActiveWorkout(
    (state) => state && { ...state, summaryEdits: { ...state.summaryEdits, ...edits } },
  );
}

/** Logs the activity and clears the player in one transaction, so it is logged exactly once. */
export async function saveFinishedWorkout(): Promise<void> {
  await getSession().records.runWrite(async (writer) => {
    const state = await readLocalValue<ActiveWorkout>(writer.transaction, PLAYER_KEY);
    if (!state) return;
    const { id, title, category } = state.workout;
    const minutes = getActiveMinutes(state);
    const startMs = getActivityStartMs(state, minutes);
    await insertActivity(writer, {
      minutes,
      title,
      feeling: state.summaryEdits?.feeling ?? null,
      workoutId: id === AD_HOC_WORKOUT_ID ? null : id,
      type: ACTIVITY_TYPE_BY_CATEGORY[category],
      date: getDateAtTime(startMs),
      start: formatInstant(startMs),
      extraSeconds: null,
      kcal: null,
      bodyWeightKg: null,
      distanceMeters: null,
      averageHeartRate: null,
      exercises: listCompletedExercises(state),
    });
    if (id === AD_HOC_WORKOUT_ID && isSetLog(state))
      await writeLocalValue(writer.transaction, AD_HOC_REST_KEY, state.restSeconds);
    await writeLocalValue(writer.transaction, PLAYER_KEY, null);
  });
  showToast({ message: i18n.t('workouts:summary.saved') });
}
