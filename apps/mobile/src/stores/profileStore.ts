import type { Profile, UnitSystem } from '@tarelka/core/profile/profile';
import type { Targets } from '@tarelka/core/profile/targets';
import {
  findProfile,
  findTargets,
  insertProfile,
  patchProfile,
  recomputeTargets,
} from '../repositories/profileRepository';
import { releaseCheckInTarget } from '../repositories/progress/checkInRepository';
import { PULL_STATE_TOPIC, readPullState } from '../repositories/sync/syncState';
import { getToday } from './clockStore';
import { createQueryStore } from './createQueryStore';
import { getSession } from './sessionStore';

export const useProfile = createQueryStore({ topics: ['profiles'], load: findProfile });

/** `useTargets(date)` gives the targets in force on `date`. */
export const useTargets = createQueryStore({ topics: ['datedTargets'], load: findTargets });

/** `missing` only after the server's first page confirmed that the account has no profile. */
export const useProfileStatus = createQueryStore({
  topics: ['profiles', PULL_STATE_TOPIC],
  async load(records) {
    const { epoch } = await readPullState(records.database);
    if (await findProfile(records)) return 'present';
    return epoch === null ? 'unknown' : 'missing';
  },
});

export function useUnitSystem(): UnitSystem {
  return useProfile().data?.unitSystem ?? 'metric';
}

export function createProfile(profile: Profile): Promise<void> {
  return getSession().records.runWrite((writer) => insertProfile(writer, profile, getToday()));
}

/** Saves the changed fields and recomputes the targets from today on. */
export function updateProfile(patch: Partial<Profile>): Promise<void> {
  return getSession().records.runWrite(async (writer) => {
    await releaseCheckInTarget(writer, patch, getToday());
    await patchProfile(writer, patch, getToday());
  });
}

/** Replaces all overrides from today on. */
export function saveTargetOverrides(overrides: Partial<Targets>): Promise<void> {
  return getSession().records.runWrite((writer) => recomputeTargets(writer, getToday(), overrides));
}
