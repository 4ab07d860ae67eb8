import { repairSlots } from '@tarelka/core/cooking/planning/repairSlots';
import { getWeekStart } from '@tarelka/core/platform/common/dates';
import { listSlots, saveSlots } from '../../../repositories/cooking/planning/planRepository';
import { readPullState } from '../../../repositories/platform/sync/syncState';
import { getToday } from '../../platform/common/clockStore';
import { getSession } from '../../platform/sessions/sessionStore';
import { HOUSEHOLD_TABLES } from '../household/householdStore';
import { runPlanWrite } from './runPlanWrite';

const REPAIR_JOB = 'planRepair';
const WATCHED_TABLES = [...HOUSEHOLD_TABLES, 'recipes', 'planSlots'];

/** Replaces or empties the invalid slots of this week and every later one. */
export async function repairPlans(canRestoreAvoided = false): Promise<void> {
  const { records } = getSession();
  // Until the first pull completes, a recipe may be missing only because its page has not arrived.
  if (!(await readPullState(records.database)).isHistoryComplete) return;
  const slots = await listSlots(records, getWeekStart(getToday()));
  for (const weekStart of new Set(slots.map(({ date }) => getWeekStart(date)))) {
    await runPlanWrite(weekStart, (writer, plan) =>
      saveSlots(writer, repairSlots(plan.slots, plan, canRestoreAvoided)),
    );
  }
}

/** Repairs the plans now and after each relevant change, local or pulled. Returns the stop function. */
export function startPlanRepair(): () => void {
  const { records, jobs } = getSession();
  void jobs.registerJob(REPAIR_JOB, () => repairPlans());
  jobs.scheduleJob(REPAIR_JOB);
  return records.database.subscribeToChanges((topics) => {
    if (WATCHED_TABLES.some((table) => topics.has(table))) jobs.scheduleJob(REPAIR_JOB);
  });
}
