import type { PlannedMeal } from '../../cooking/planning/plannedMeals';
import { sumPortions } from '../../cooking/planning/portions';
import { isMealTimeOver } from '../../diary/entries/meals';
import { MET_BY_ACTIVITY_TYPE } from '../workouts/activity';
import type { Workout } from '../workouts/workout';
import { findRestReason } from './bodyState';
import { buildCoachContext, type CoachDay } from './coachDay';
import { listMovementCandidates } from './movementRules';
import type { CoachItem } from './resolveItems';

export const QUICK_DINNER_MINUTES = 20;

/** Changes to the day that take one tap. */
export interface CoachOffers {
  /** After a poor night, or in place of a planned session at low recovery or high fatigue. */
  lighterWorkout?: Workout;
  /** After a poor night, a dinner that takes longer than `QUICK_DINNER_MINUTES` to cook. */
  slowDinner?: PlannedMeal;
  /** Their pots do not yet include the user's larger portion. */
  undersizedMeals: PlannedMeal[];
}

function findLighterWorkout(
  day: CoachDay,
  items: readonly CoachItem[],
  workouts: readonly Workout[],
): Workout | undefined {
  const { plannedSession, bodyState } = day;
  const movementItems = items.filter(({ kind }) => kind === 'move');
  const isPlanGentle =
    plannedSession && MET_BY_ACTIVITY_TYPE[plannedSession.type] <= MET_BY_ACTIVITY_TYPE.stretching;
  const restCode = findRestReason(bodyState)?.code;
  const isAdvised =
    restCode === 'poorNight' ||
    (plannedSession !== null &&
      (bodyState.isPoorNight || restCode === 'lowRecovery' || restCode === 'highFatigue'));
  if (!isAdvised || isPlanGentle || movementItems.some(({ status }) => status !== 'open'))
    return undefined;
  const [workoutId] = [
    ...movementItems,
    ...listMovementCandidates(buildCoachContext(day), workouts),
  ].flatMap(({ action }) => (action.type === 'workout' ? action.workoutId : []));
  return workouts.find(({ id }) => id === workoutId);
}

export function findCoachOffers(
  day: CoachDay,
  items: readonly CoachItem[],
  workouts: readonly Workout[],
): CoachOffers {
  const uncookedMeals = day.plannedMeals.filter(
    ({ meal, cookedServings, isServed }) =>
      cookedServings > 0 &&
      !isServed &&
      !isMealTimeOver(meal, day.hour) &&
      !day.entries.some((entry) => entry.meal === meal),
  );
  return {
    lighterWorkout: findLighterWorkout(day, items, workouts),
    slowDinner: uncookedMeals.find(
      ({ meal, recipe }) =>
        day.bodyState.isPoorNight &&
        meal === 'dinner' &&
        (recipe.minutes ?? 0) > QUICK_DINNER_MINUTES,
    ),
    undersizedMeals: uncookedMeals.filter(
      ({ extraPortion, plates, servings }) => extraPortion && sumPortions(plates) > servings,
    ),
  };
}
