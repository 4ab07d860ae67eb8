import { useSyncExternalStore } from 'react';

type StorageKey = 'token' | 'language' | 'theme';

const KEY_PREFIX = 'tarelka.admin.';

export function readStoredValue(key: StorageKey): string | null {
  return localStorage.getItem(KEY_PREFIX + key);
}

export function writeStoredValue(key: StorageKey, value: string | null): void {
  if (value === null) localStorage.removeItem(KEY_PREFIX + key);
  else localStorage.setItem(KEY_PREFIX + key, value);
  // The browser sends this event only to other tabs.
  dispatchEvent(new StorageEvent('storage'));
}

function subscribeToStorage(listener: () => void): () => void {
  addEventListener('storage', listener);
  return () => removeEventListener('storage', listener);
}

export function useStoredValue(key: StorageKey): string | null {
  return useSyncExternalStore(subscribeToStorage, () => readStoredValue(key));
}
