import type { Language } from '@tarelka/core/platform/common/language';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { getServices } from './servicesStore';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

/** Settings of the device rather than the account; they also apply before sign-in. */
interface Preferences {
  theme: (typeof THEME_PREFERENCES)[number];
  /** Null follows the language of the device. */
  language: Language | null;
  /** The profile's language when this device last read it. */
  profileLanguage: Language | null;
  /** Path of an incoming link that waits for sign-in and onboarding. */
  pendingPath: string | null;
}

export const usePreferencesStore = create<Preferences>()(
  persist(
    (): Preferences => ({
      theme: 'system',
      language: null,
      profileLanguage: null,
      pendingPath: null,
    }),
    {
      name: 'tarelka.preferences',
      skipHydration: true,
      storage: createJSONStorage(() => ({
        getItem: (key) => getServices().storage.getItem(key),
        setItem: (key, value) => getServices().storage.setItem(key, value),
        removeItem: (key) => getServices().storage.removeItem(key),
      })),
    },
  ),
);
