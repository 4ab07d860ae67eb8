import { type TargetProposal } from '@tarelka/core/diary/progress/checkIn';
import type { TargetEdit } from '@tarelka/core/diary/targets/targetInputs';
import {
  countDaysBetween,
  listDates,
  type DateRange,
  type LocalDate,
} from '@tarelka/core/platform/common/dates';
import { computeMean } from '@tarelka/core/platform/common/statistics';
import { i18n } from '../../../i18n';
import { findProfile } from '../../../repositories/account/profile/profileRepository';
import {
  findLastCheckInDate,
  saveCheckIn,
} from '../../../repositories/diary/progress/checkInRepository';
import { listFoodTotals } from '../../../repositories/diary/progress/totalsRepository';
import {
  DAY_TARGET_TOPICS,
  loadDayTargetResolver,
} from '../../../repositories/diary/targets/dayTargetRepository';
import { findTargets, saveTargetEdit } from '../../../repositories/diary/targets/targetRepository';
import { getToday } from '../../platform/common/clockStore';
import { getServices } from '../../platform/common/servicesStore';
import { showToast } from '../../platform/common/toastStore';
import { getSession } from '../../platform/sessions/sessionStore';
import { defineLocalQuery } from '../../platform/sync/defineLocalQuery';

export const useLastCheckInDate = defineLocalQuery({
  topics: ['checkIns'],
  load: (records, today: LocalDate) => findLastCheckInDate(records, today),
});

export const useFoodTotals = defineLocalQuery({
  topics: ['diaryEntries'],
  load: ({ database }, range: DateRange) => listFoodTotals(database, range),
});

/** `useMeanExtraActivity(range)` gives the daily mean of the kcal beyond the activity level. */
export const useMeanExtraActivity = defineLocalQuery({
  topics: DAY_TARGET_TOPICS,
  async load(records, range: DateRange): Promise<number> {
    const resolveTargets = await loadDayTargetResolver(
      records,
      range,
      getServices().loadActivityEnergy,
    );
    const dates = listDates(range.startDate, countDaysBetween(range.startDate, range.endDate) + 1);
    return computeMean(dates.map((date) => resolveTargets(date)?.allowance.extraKcal ?? 0)) ?? 0;
  },
});

/** Applies `proposal` from today on and completes the check-in, with an undo toast. */
export async function acceptProposal({ weightKg, measuredKcal }: TargetProposal): Promise<void> {
  const { records } = getSession();
  const today = getToday();
  const { clock } = getServices();
  const createEdit = (editedWeightKg: number, kcal: number | null): TargetEdit => ({
    inputs: { weightKg: editedWeightKg },
    overrides: measuredKcal === null ? {} : { kcal },
  });
  const previous = await records.runWrite(async (writer) => {
    const [profile, targets] = [await findProfile(writer), await findTargets(writer, today)];
    if (!profile || !targets)
      throw new Error('acceptProposal requires a stored profile and targets');
    await saveTargetEdit(writer, createEdit(weightKg, measuredKcal), today, clock.getTime());
    const checkInIds = await saveCheckIn(writer, today, measuredKcal);
    return { edit: createEdit(profile.weightKg, targets.overrides.kcal ?? null), checkInIds };
  });
  showToast({
    message: i18n.t('progress:checkIn.accepted'),
    onUndo: () =>
      records.runWrite(async (writer) => {
        await saveTargetEdit(writer, previous.edit, today, clock.getTime());
        await writer.deleteRecords('checkIns', previous.checkInIds);
      }),
  });
}

/** Completes the check-in without changing the profile or the targets, with an undo toast. */
export async function declineProposal(): Promise<void> {
  const { records } = getSession();
  const ids = await records.runWrite((writer) => saveCheckIn(writer, getToday(), null));
  showToast({
    message: i18n.t('progress:checkIn.kept'),
    onUndo: () => records.runWrite((writer) => writer.deleteRecords('checkIns', ids)),
  });
}
