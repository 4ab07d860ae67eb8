import type { ActivityEnergyGetter } from '@tarelka/core/diary/targets/dayTargets';
import { buildHealthDays } from '@tarelka/core/health/metrics/healthDays';
import { computeEnergyBalance } from '@tarelka/core/health/scores/energyBalance';
import { addDays, type DateRange } from '@tarelka/core/platform/common/dates';
import type { RecordRepository } from '../../platform/sync/RecordRepository';
import { listSamples } from '../metrics/sampleRepository';
import { listActivities } from '../workouts/activityRepository';

/** The result equals the terms above rest of the energy balance, for the dates of `range`. */
export async function loadActivityEnergy(
  records: RecordRepository,
  range: DateRange,
): Promise<ActivityEnergyGetter> {
  // Two records of one session may lie on either side of midnight.
  const [startDate, endDate] = [addDays(range.startDate, -1), addDays(range.endDate, 1)];
  const [samples, activities] = await Promise.all([
    listSamples(records.database, ['exercise', 'activeKcal'], startDate, endDate),
    listActivities(records, startDate, endDate),
  ]);
  const daysByDate = new Map(buildHealthDays(samples, activities).map((day) => [day.date, day]));
  return (date, body) => {
    const { activityKcal, everydayKcal } = computeEnergyBalance(daysByDate.get(date), 0, body);
    return activityKcal + everydayKcal;
  };
}
