import type { BodyProfile, Profile, UnitSystem } from '@tarelka/core/account/profile/profile';
import type { Language } from '@tarelka/core/platform/common/language';
import { findProfile, patchProfile } from '../../../repositories/account/profile/profileRepository';
import { PULL_STATE_TOPIC, readPullState } from '../../../repositories/platform/sync/syncState';
import { usePreferencesStore } from '../../platform/common/preferencesStore';
import { getSession } from '../../platform/sessions/sessionStore';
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

export function updateProfilePreferences(
  patch: Partial<Omit<Profile, keyof BodyProfile>>,
): Promise<void> {
  return getSession().records.runWrite((writer) => patchProfile(writer, patch));
}

/** Follows a changed `profileLanguage`. A language chosen before the first sign-in stays until then. */
export function applyProfileLanguage(profileLanguage: Language): void {
  const previous = usePreferencesStore.getState();
  if (previous.profileLanguage === profileLanguage) return;
  const signInLanguage = previous.profileLanguage ? null : previous.language;
  usePreferencesStore.setState({ profileLanguage, language: signInLanguage ?? profileLanguage });
}
