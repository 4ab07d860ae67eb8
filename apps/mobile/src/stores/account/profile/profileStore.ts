import type { UnitSystem } from '@tarelka/core/account/profile/profile';
import { findProfile } from '../../../repositories/account/profile/profileRepository';
import { PULL_STATE_TOPIC, readPullState } from '../../../repositories/platform/sync/syncState';
import { defineLocalQuery } from '../../platform/sync/defineLocalQuery';

export const useProfile = defineLocalQuery({ topics: ['profiles'], load: findProfile });

/** `missing` only after the server's first page confirmed that the account has no profile. */
export const useProfileStatus = defineLocalQuery({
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
