import type { Profile } from '@tarelka/core/account/profile/profile';
import type { Targets } from '@tarelka/core/diary/targets/targets';
import { clearCheckInOverride } from '../../../repositories/diary/progress/checkInRepository';
import { saveWeights } from '../../../repositories/diary/progress/weightRepository';
import {
  findTargets,
  insertProfile,
  patchProfile,
  recomputeTargets,
} from '../../../repositories/diary/targets/targetRepository';
import { getToday } from '../../platform/common/clockStore';
import { getSession } from '../../platform/sessions/sessionStore';
import { defineLocalQuery } from '../../platform/sync/defineLocalQuery';

/** `useTargets(date)` gives the targets in force on `date`. */
export const useTargets = defineLocalQuery({ topics: ['datedTargets'], load: findTargets });

/** The profile's weight is also the first weigh-in. */
export function createProfile(profile: Profile): Promise<void> {
  return getSession().records.runWrite(async (writer) => {
    await insertProfile(writer, profile, getToday());
    await saveWeights(writer, [{ date: getToday(), weightKg: profile.weightKg }]);
  });
}

/** Saves the changed fields, logs a new weight and recomputes the targets from today on. */
export function updateProfile(patch: Partial<Profile>): Promise<void> {
  return getSession().records.runWrite(async (writer) => {
    await clearCheckInOverride(writer, patch, getToday());
    await patchProfile(writer, patch, getToday());
    if (patch.weightKg) await saveWeights(writer, [{ date: getToday(), weightKg: patch.weightKg }]);
  });
}

/** Replaces all overrides from today on. */
export function saveTargetOverrides(overrides: Partial<Targets>): Promise<void> {
  return getSession().records.runWrite((writer) => recomputeTargets(writer, getToday(), overrides));
}
