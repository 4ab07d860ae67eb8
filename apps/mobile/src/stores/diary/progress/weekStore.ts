import { PERIOD_DAY_COUNTS } from '@tarelka/core/diary/progress/periods';
import {
  addDays,
  countDaysBetween,
  listDates,
  type LocalDate,
} from '@tarelka/core/platform/common/dates';
import {
  findPreviousLoggedDate,
  listFoodTotals,
} from '../../../repositories/diary/progress/totalsRepository';
import {
  DAY_TARGET_TOPICS,
  loadDayTargetResolver,
} from '../../../repositories/diary/targets/dayTargetRepository';
import { getServices } from '../../platform/common/servicesStore';
import { defineLocalQuery } from '../../platform/sync/defineLocalQuery';

/** The energy of each day of a week; `kcal` is null for a day without entries. */
export const useWeekEnergy = defineLocalQuery({
  topics: ['diaryEntries', ...DAY_TARGET_TOPICS],
  async load(records, weekStart: LocalDate) {
    const range = { startDate: weekStart, endDate: addDays(weekStart, PERIOD_DAY_COUNTS.week - 1) };
    const [totals, resolveTargets] = await Promise.all([
      listFoodTotals(records.database, range),
      loadDayTargetResolver(records, range, getServices().loadActivityEnergy),
    ]);
    return listDates(weekStart, PERIOD_DAY_COUNTS.week).map((date) => ({
      kcal: totals.find((day) => day.date === date)?.kcal ?? null,
      targetKcal: resolveTargets(date)?.values.kcal ?? 0,
    }));
  },
});

/** The number of days without entries directly before `today`; 0 before the first logged day. */
export const useMissedDayCount = defineLocalQuery({
  topics: ['diaryEntries'],
  async load({ database }, today: LocalDate) {
    const date = await findPreviousLoggedDate(database, today);
    return date ? countDaysBetween(date, today) - 1 : 0;
  },
});
