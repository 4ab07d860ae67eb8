import type { Resource } from 'i18next';

/** The web bundle holds every translation, which saves a request at startup. */
export function readTranslations(): Promise<Resource> {
  return Promise.resolve({});
}
