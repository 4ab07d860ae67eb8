import type { ActivityEnergyGetter } from '@tarelka/core/diary/targets/dayTargets';
import { getPendingMinutes } from '@tarelka/core/health/coach/plannedSession';
import { buildHealthDays } from '@tarelka/core/health/metrics/healthDays';
import { computeEnergyBalance } from '@tarelka/core/health/scores/energyBalance';
import { estimateNetKcal } from '@tarelka/core/health/workouts/activity';
import { addDays, getLocalDate, type DateRange } from '@tarelka/core/platform/common/dates';
import type { RecordRepository } from '../../platform/sync/RecordRepository';
import { listPlannedSessions } from '../coach/coachRepository';
import { listSamples } from '../metrics/sampleRepository';
import { listActivities } from '../workouts/activityRepository';

/**
 * The result equals the terms above rest of the energy balance, for the dates of `range`. From today
 * on, a planned session counts until a logged or imported one replaces it.
 */
export async function loadActivityEnergy(
  records: RecordRepository,
  range: DateRange,
): Promise<ActivityEnergyGetter> {
  // Two records of one session may lie on either side of midnight.
  const [startDate, endDate] = [addDays(range.startDate, -1), addDays(range.endDate, 1)];
  const today = getLocalDate(records.environment.clock.getTime());
  const [samples, activities, plannedSessions] = await Promise.all([
    listSamples(records.database, ['exercise', 'activeKcal'], startDate, endDate),
    listActivities(records, startDate, endDate),
    listPlannedSessions(records, today, range.endDate),
  ]);
  const daysByDate = new Map(buildHealthDays(samples, activities).map((day) => [day.date, day]));
  return (date, body) => {
    const day = daysByDate.get(date);
    const { activityKcal, everydayKcal } = computeEnergyBalance(day, 0, body);
    const planned = plannedSessions.find((session) => session.date === date);
    const plannedKcal = planned
      ? estimateNetKcal(
          planned.type,
          getPendingMinutes(planned, day?.sessions ?? []),
          body.weightKg,
        )
      : 0;
    return activityKcal + everydayKcal + plannedKcal;
  };
}
