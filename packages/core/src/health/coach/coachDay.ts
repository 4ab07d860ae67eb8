import type { Profile } from '../../account/profile/profile';
import type { PlannedMeal } from '../../cooking/planning/plannedMeals';
import { getLoggedFoodId } from '../../cooking/planning/serving';
import type { DiaryEntryValues } from '../../diary/entries/entry';
import { listRemainingMeals } from '../../diary/entries/meals';
import type { NutrientGap } from '../../diary/review/gaps';
import type { DayTargets } from '../../diary/targets/dayTargets';
import type { LocalDate } from '../../platform/common/dates';
import { sumBy } from '../../platform/common/numbers';
import type { TrainingSession } from '../workouts/sessions';
import type { BodyState } from './bodyState';
import type { CoachContext } from './coachContext';
import type { UnexplainedSuggestion } from './coachItem';
import { getPendingMinutes, type PlannedSession } from './plannedSession';

const MAIN_MEALS = ['breakfast', 'lunch', 'dinner'] as const;

/** The records of one date, from which the coach derives its items, reasons and completion. */
export interface CoachDay {
  date: LocalDate;
  hour: number;
  profile: Pick<Profile, 'activity' | 'goal' | 'weightKg'>;
  targets: DayTargets | null;
  bodyState: BodyState;
  earlierBodyStates: BodyState[];
  recentGaps: NutrientGap[];
  hasRecentDiary: boolean;
  /** In the order of logging. */
  entries: Pick<DiaryEntryValues, 'meal' | 'foodId'>[];
  sessions: TrainingSession[];
  playedWorkoutIds: string[];
  waterMl: number;
  hasWeighIn: boolean;
  plannedMeals: PlannedMeal[];
  plannedSession: PlannedSession | null;
}

export function buildCoachContext(day: CoachDay): CoachContext {
  const { date, profile, recentGaps, hasRecentDiary, entries } = day;
  return {
    ...day.bodyState,
    date,
    activity: profile.activity,
    goal: profile.goal,
    hasRecentDiary,
    recentGaps,
    waterTargetMl: day.targets?.values.waterMl ?? 0,
    plannedMeals: listRemainingMeals(day.plannedMeals, day.hour)
      // A pot served outside the plan can share a meal with a planned dish.
      .filter(({ meal }, index, meals) => meal !== meals[index - 1]?.meal)
      .map(({ meal, recipe, nutrients, extraPortion }) => ({
        meal,
        title: recipe.name,
        kcal: nutrients.kcal,
        protein: nutrients.protein ?? 0,
        isEnlarged: Boolean(extraPortion),
        isLogged: entries.some((entry) => entry.meal === meal),
      })),
  };
}

/** Lists the planned meals whose recipe is in the diary, in the order of logging. */
export function listLoggedPlannedMeals({ entries, plannedMeals }: CoachDay): PlannedMeal[] {
  return entries.flatMap((entry) =>
    plannedMeals.filter(
      ({ meal, recipe }) => entry.meal === meal && entry.foodId === getLoggedFoodId(recipe),
    ),
  );
}

/** True when the records of `day` show that the suggestion was carried out. */
export function isFulfilled({ task, action }: UnexplainedSuggestion, day: CoachDay): boolean {
  if (task.code === 'plannedMeal')
    return listLoggedPlannedMeals(day).some(
      ({ meal, recipe }) => meal === task.meal && recipe.name.en === task.text?.en,
    );
  if (task.code === 'logMeals' || task.code === 'fullMeal')
    return MAIN_MEALS.every((meal) => day.entries.some((entry) => entry.meal === meal));
  switch (action.type) {
    case 'workout':
      return day.playedWorkoutIds.includes(action.workoutId);
    case 'walk': {
      const walks = day.sessions.filter(
        ({ type }) => type === 'walking' || type === 'briskWalking',
      );
      return Math.round(sumBy(walks, ({ minutes }) => minutes)) >= action.minutes;
    }
    case 'water':
      return day.waterMl >= (action.ml ?? day.targets?.values.waterMl ?? Infinity);
    case 'logWeight':
      return day.hasWeighIn;
    case 'training':
      return (
        day.plannedSession !== null && getPendingMinutes(day.plannedSession, day.sessions) === 0
      );
    default:
      return false;
  }
}
