import { listAlternatives } from '@tarelka/core/cooking/planning/alternatives';
import { createRecipeDish } from '@tarelka/core/cooking/planning/editSlots';
import type { SlotKey } from '@tarelka/core/cooking/planning/slots';
import { QUICK_DINNER_MINUTES } from '@tarelka/core/health/coach/coachOffers';
import type { Workout } from '@tarelka/core/health/workouts/workout';
import { getWeekStart, type LocalDate } from '@tarelka/core/platform/common/dates';
import { i18n } from '../../../i18n';
import { runPlanWrite } from '../../cooking/planning/runPlanWrite';
import { planDish } from '../../cooking/planning/slotActions';
import { showToast } from '../../platform/common/toastStore';
import { startWorkout } from '../workouts/playerStore';
import { deletePlannedSession } from './trainingStore';

/** Starts `workout` in place of the session planned for `date`, if there is one. */
export async function startLighterWorkout(date: LocalDate, workout: Workout): Promise<void> {
  await startWorkout(workout);
  await deletePlannedSession(date);
}

/** Plans the best-ranked dinner that takes at most `QUICK_DINNER_MINUTES` and that nobody avoids. */
export async function planQuickDinner(date: LocalDate): Promise<void> {
  const key: SlotKey = { date, meal: 'dinner' };
  const plan = await runPlanWrite(getWeekStart(date), async (_writer, loadedPlan) => loadedPlan);
  const settings = { ...plan.settings, maxMinutes: QUICK_DINNER_MINUTES, dayMinutes: null };
  const [alternative] = listAlternatives(plan.slots, key, { ...plan, settings });
  if (alternative)
    await planDish(key, createRecipeDish(alternative, true), alternative.recipe.title);
  else showToast({ message: i18n.t('coach:offers.noQuickDinner') });
}
