import {
  addActivityAllowance,
  computeExtraActivityKcal,
  type ActivityEnergyGetter,
  type DayTargets,
} from '@tarelka/core/diary/targets/dayTargets';
import type { DateRange, LocalDate } from '@tarelka/core/platform/common/dates';
import type { RecordRepository } from '../../platform/sync/RecordRepository';
import { loadTargetResolver, TARGET_TOPICS } from './targetRepository';

export const DEVICE_ACTIVITY_TOPIC = 'deviceActivity';
export const DAY_TARGET_TOPICS = [
  ...TARGET_TOPICS,
  'activities',
  'plannedSessions',
  DEVICE_ACTIVITY_TOPIC,
];

/** Loads the sessions and the phone's active energy of `range`. */
export type ActivityEnergyLoader = (
  records: RecordRepository,
  range: DateRange,
) => Promise<ActivityEnergyGetter>;

/** Returns a function that gives the targets, with the activity allowance, of a date in `range`. */
export async function loadDayTargetResolver(
  records: RecordRepository,
  range: DateRange,
  loadActivityEnergy: ActivityEnergyLoader,
): Promise<(date: LocalDate) => DayTargets | null> {
  const [resolveTargets, getActivityKcal] = await Promise.all([
    loadTargetResolver(records),
    loadActivityEnergy(records, range),
  ]);
  return (date) => {
    const base = resolveTargets(date);
    return (
      base &&
      addActivityAllowance(base, date, computeExtraActivityKcal(base, date, getActivityKcal))
    );
  };
}

export async function findDayTargets(
  records: RecordRepository,
  date: LocalDate,
  loadActivityEnergy: ActivityEnergyLoader,
): Promise<DayTargets | null> {
  const range = { startDate: date, endDate: date };
  return (await loadDayTargetResolver(records, range, loadActivityEnergy))(date);
}
