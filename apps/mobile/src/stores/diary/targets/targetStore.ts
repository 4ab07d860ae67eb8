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

/** True when the user edits `inputs` in order to move the calorie target. */
export function hasGoalInput(inputs: Partial<TargetInputs>): boolean {
  return 'goal' in inputs || 'activity' in inputs || 'paceKgPerWeek' in inputs;
}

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

/**
 * Applies the edited values from today on, logs a new weight, and removes a check-in's kcal override
 * that was measured for another goal. Returns today's base targets.
 */
export function updateTargets(
  { inputs = {}, overrides }: TargetEdit,
  { isWeighIn } = { isWeighIn: true },
): Promise<BaseTargets | null> {
  const today = getToday();
  return getSession().records.runWrite(async (writer) => {
    const isOverrideOutdated = hasGoalInput(inputs) && (await hasCheckInOverride(writer, today));
    const edit = {
      inputs,
      overrides: isOverrideOutdated ? { kcal: null, ...overrides } : overrides,
    };
    await saveTargetEdit(writer, edit, today, getServices().clock.getTime());
    if (inputs.weightKg && isWeighIn)
      await saveWeights(writer, [{ date: today, weightKg: inputs.weightKg }]);
    return findTargets(writer, today);
  });
}

export function migrateTargets(): Promise<void> {
  return getSession().records.runWrite((writer) => migrateTargetSnapshots(writer, getToday()));
}
