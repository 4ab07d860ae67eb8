import type { Profile } from '@tarelka/core/account/profile/profile';
import type { BaseTargets } from '@tarelka/core/diary/targets/targetHistory';
import type { TargetEdit, TargetInputs } from '@tarelka/core/diary/targets/targetInputs';
import type { LocalDate } from '@tarelka/core/platform/common/dates';
import { hasCheckInOverride } from '../../../repositories/diary/progress/checkInRepository';
import { saveWeights } from '../../../repositories/diary/progress/weightRepository';
import {
  DAY_TARGET_TOPICS,
  findDayTargets,
} from '../../../repositories/diary/targets/dayTargetRepository';
import {
  findTargets,
  insertProfile,
  migrateTargetSnapshots,
  saveTargetEdit,
} from '../../../repositories/diary/targets/targetRepository';
import { getToday } from '../../platform/common/clockStore';
import { getServices } from '../../platform/common/servicesStore';
import { getSession } from '../../platform/sessions/sessionStore';
import { defineLocalQuery } from '../../platform/sync/defineLocalQuery';

/** The kcal override of a check-in was measured for the previous values of these inputs. */
const CHECK_IN_INPUTS = ['goal', 'activity', 'paceKgPerWeek'] as const;

/** `useTargets(date)` gives the targets of `date`, with its activity allowance. */
export const useTargets = defineLocalQuery({
  topics: DAY_TARGET_TOPICS,
  load: (records, date: LocalDate) =>
    findDayTargets(records, date, getServices().loadActivityEnergy),
});

/** The profile's weight is also the first weigh-in. */
export function createProfile(profile: Profile, options?: Partial<TargetInputs>): Promise<void> {
  return getSession().records.runWrite(async (writer) => {
    await insertProfile(writer, profile, getToday(), getServices().clock.getTime(), options);
    await saveWeights(writer, [{ date: getToday(), weightKg: profile.weightKg }]);
  });
}

/** Applies the edited values from today on and logs a new weight. Returns today's base targets. */
export function updateTargets({ inputs = {}, overrides }: TargetEdit): Promise<BaseTargets | null> {
  const today = getToday();
  return getSession().records.runWrite(async (writer) => {
    const isOverrideOutdated =
      CHECK_IN_INPUTS.some((key) => key in inputs) && (await hasCheckInOverride(writer, today));
    const edit = {
      inputs,
      overrides: isOverrideOutdated ? { kcal: null, ...overrides } : overrides,
    };
    await saveTargetEdit(writer, edit, today, getServices().clock.getTime());
    if (inputs.weightKg) await saveWeights(writer, [{ date: today, weightKg: inputs.weightKg }]);
    return findTargets(writer, today);
  });
}

export function migrateTargets(): Promise<void> {
  return getSession().records.runWrite((writer) => migrateTargetSnapshots(writer, getToday()));
}
