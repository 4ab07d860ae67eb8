import { BUNDLED_WORKOUTS } from '@tarelka/catalog/workouts/bundledWorkouts';
import type { CoachSuggestion } from '@tarelka/core/health/coach/coachItem';
import { buildCoachPlan } from '@tarelka/core/health/coach/coachPlan';
import type { coachTask } from '@tarelka/core/health/coach/endpoints';
import {
  coachModelTask,
  convertModelItem,
  createModelContext,
} from '@tarelka/core/health/coach/modelTask';
import { listSuitableWorkouts } from '@tarelka/core/health/coach/movementRules';
import { estimateWorkoutMinutes } from '@tarelka/core/health/workouts/workout';
import type { z } from 'zod';
import type { FallbackModel } from '../../account/ai/fallbackModel';

/** The rules give the next alternative; only a typed preference reaches the model. */
export async function proposePlan(
  { context, language, previousPlan, preference }: z.output<typeof coachTask.input>,
  model: FallbackModel,
): Promise<CoachSuggestion[]> {
  if (preference === '') return buildCoachPlan(context, BUNDLED_WORKOUTS, previousPlan);
  const workouts = listSuitableWorkouts(context, BUNDLED_WORKOUTS).map((workout) => ({
    id: workout.id,
    title: workout.title[language],
    minutes: estimateWorkoutMinutes(workout),
    exercises: workout.exercises.map(({ name }) => name[language]),
  }));
  const { items } = await model.runTask(coachModelTask, {
    context: createModelContext(context),
    language,
    preference,
    workouts,
  });
  return items.map((item) => convertModelItem(item, context));
}
