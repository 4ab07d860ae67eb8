import { MINUTE_MS, SECOND_MS } from '../../platform/common/clock';
import { clampNumber } from '../../platform/common/numbers';
import { patchSet, updateDraft, type ExerciseDraft, type SetDraft } from './exerciseDrafts';
import { isSetValid, isWorkingSet } from './loggedExercise';
import type { Workout } from './workout';

/** A longer interval between two sets is an absence, and its remainder is not exercise. */
const MAX_SET_INTERVAL_MS = 15 * MINUTE_MS;
const MAX_WARMUP_REST_SECONDS = 60;

/** A workout whose sets the user checks off in any order. */
export interface SetLogState {
  workout: Workout;
  drafts: ExerciseDraft[];
  restSeconds: number;
  restEndMs: number | null;
  /** The set whose countdown is running. It excludes a rest. */
  timedSet?: { draftId: string; setId: number; startMs: number; endMs: number };
  /** The time of exercise up to `creditedUntilMs`. */
  activeMs: number;
  creditedUntilMs: number;
  hasEnded: boolean;
}

export function createSetLogState(
  workout: Workout,
  drafts: ExerciseDraft[],
  timeMs: number,
): SetLogState {
  return {
    workout,
    drafts,
    restSeconds: workout.restSeconds,
    restEndMs: null,
    activeMs: 0,
    creditedUntilMs: timeMs,
    hasEnded: false,
  };
}

function creditTime(state: SetLogState, timeMs: number, maxMs: number): SetLogState {
  const activeMs = state.activeMs + clampNumber(timeMs - state.creditedUntilMs, 0, maxMs);
  return { ...state, activeMs, creditedUntilMs: timeMs };
}

/** Completing a set starts the rest, except after the last set of a plan. An invalid set stays pending. */
export function markSet(
  state: SetLogState,
  draftId: string,
  setId: number,
  isDone: boolean,
  timeMs: number,
): SetLogState {
  const set = state.drafts.find(({ id }) => id === draftId)?.sets.find(({ id }) => id === setId);
  if (!set || set.isDone === isDone || (isDone && !isSetValid(set))) return state;
  const drafts = updateDraft(state.drafts, draftId, (draft) => patchSet(draft, setId, { isDone }));
  if (!isDone) return { ...state, drafts, restEndMs: null };
  const restSeconds = isWorkingSet(set)
    ? state.restSeconds
    : Math.min(state.restSeconds, MAX_WARMUP_REST_SECONDS);
  const isPlanComplete = state.workout.exercises.length > 0 && countPendingSets(drafts) === 0;
  return {
    ...creditTime(state, timeMs, MAX_SET_INTERVAL_MS + (set.seconds ?? 0) * SECOND_MS),
    drafts,
    timedSet: undefined,
    restEndMs: isPlanComplete || restSeconds === 0 ? null : timeMs + restSeconds * SECOND_MS,
  };
}

/** Returns the first pending set of `draft` if it has a valid duration. */
export function findNextTimedSet({ sets }: ExerciseDraft): SetDraft | undefined {
  const set = sets.find(({ isDone }) => !isDone);
  return set?.seconds && isSetValid(set) ? set : undefined;
}

export function startTimedSet(state: SetLogState, draftId: string, timeMs: number): SetLogState {
  const draft = state.drafts.find(({ id }) => id === draftId);
  const set = draft && findNextTimedSet(draft);
  if (!set?.seconds) return state;
  const { id: setId, seconds } = set;
  return {
    ...state,
    restEndMs: null,
    timedSet: { draftId, setId, startMs: timeMs, endMs: timeMs + seconds * SECOND_MS },
  };
}

/** Completes the running set with the seconds that it has lasted. Under one second cancels it. */
export function stopTimedSet({ timedSet, ...state }: SetLogState, timeMs: number): SetLogState {
  if (!timedSet) return state;
  const { draftId, setId, startMs, endMs } = timedSet;
  const stopMs = Math.min(timeMs, endMs);
  const seconds = Math.floor((stopMs - startMs) / SECOND_MS);
  if (seconds < 1) return state;
  const drafts = updateDraft(state.drafts, draftId, (draft) => patchSet(draft, setId, { seconds }));
  return markSet({ ...state, drafts }, draftId, setId, true, stopMs);
}

/** The time of exercise if a set were completed at `timeMs`. */
export function getElapsedMs(state: SetLogState, timeMs: number): number {
  return creditTime(state, timeMs, MAX_SET_INTERVAL_MS).activeMs;
}

export function countPendingSets(drafts: readonly ExerciseDraft[]): number {
  return drafts.flatMap(({ sets }) => sets).filter(({ isDone }) => !isDone).length;
}

export function extendRest(state: SetLogState, seconds: number): SetLogState {
  return state.restEndMs === null
    ? state
    : { ...state, restEndMs: state.restEndMs + seconds * SECOND_MS };
}

/** A workout that was left open ends with its last set. */
export function endSetLog(state: SetLogState, timeMs: number): SetLogState {
  const wasLeftOpen = timeMs - state.creditedUntilMs > MAX_SET_INTERVAL_MS;
  return {
    ...(wasLeftOpen ? state : creditTime(state, timeMs, MAX_SET_INTERVAL_MS)),
    restEndMs: null,
    timedSet: undefined,
    hasEnded: true,
  };
}
