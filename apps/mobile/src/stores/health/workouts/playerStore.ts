import type { ActivityValues } from '@tarelka/core/health/workouts/activity';
import {
  createPlayerState,
  getActivityStartMs,
  type PlayerState,
} from '@tarelka/core/health/workouts/player';
import { ACTIVITY_TYPE_BY_CATEGORY, type Workout } from '@tarelka/core/health/workouts/workout';
import { formatInstant } from '@tarelka/core/platform/common/dates';
import { i18n } from '../../../i18n';
import { insertActivity } from '../../../repositories/health/workouts/activityRepository';
import { readLocalValue, writeLocalValue } from '../../../repositories/platform/common/localValues';
import { getCurrentTime, getDateAtTime } from '../../platform/common/clockStore';
import { showToast } from '../../platform/common/toastStore';
import { getSession } from '../../platform/sessions/sessionStore';
import { defineLocalQuery } from '../../platform/sync/defineLocalQuery';

const PLAYER_KEY = 'workoutPlayer';

/** The workout in progress, or null. It is stored after every step, so it survives a restart. */
export const usePlayerState = defineLocalQuery({
  topics: [PLAYER_KEY],
  load: ({ database }) => readLocalValue<PlayerState>(database, PLAYER_KEY),
});

function writePlayerState(state: PlayerState | null): Promise<void> {
  return getSession().records.database.runTransaction((transaction) =>
    writeLocalValue(transaction, PLAYER_KEY, state),
  );
}

export function startWorkout(workout: Workout): Promise<void> {
  return writePlayerState(createPlayerState(workout, getCurrentTime()));
}

export function discardWorkout(): Promise<void> {
  return writePlayerState(null);
}

/** Does nothing once the player has left `expectedStepIndex`, so a late tap skips no set. */
export function updatePlayer(
  applyTransition: (state: PlayerState, timeMs: number) => PlayerState,
  expectedStepIndex?: number,
): Promise<void> {
  return getSession().records.database.runTransaction(async (transaction) => {
    const state = await readLocalValue<PlayerState>(transaction, PLAYER_KEY);
    if (state && state.stepIndex === (expectedStepIndex ?? state.stepIndex))
      await writeLocalValue(transaction, PLAYER_KEY, applyTransition(state, getCurrentTime()));
  });
}

/** Logs the activity and clears the player in one transaction, so it is logged exactly once. */
export async function saveFinishedWorkout(
  result: Pick<ActivityValues, 'minutes' | 'feeling'>,
): Promise<void> {
  await getSession().records.runWrite(async (writer) => {
    const state = await readLocalValue<PlayerState>(writer.transaction, PLAYER_KEY);
    if (!state) return;
    const { id: workoutId, title, category } = state.workout;
    const startMs = getActivityStartMs(state, result.minutes);
    await insertActivity(writer, {
      ...result,
      workoutId,
      title,
      type: ACTIVITY_TYPE_BY_CATEGORY[category],
      date: getDateAtTime(startMs),
      start: formatInstant(startMs),
      kcal: null,
    });
    await writeLocalValue(writer.transaction, PLAYER_KEY, null);
  });
  showToast({ message: i18n.t('workouts:summary.saved') });
}
