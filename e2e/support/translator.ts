import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Language } from '@tarelka/core/platform/common/language';
import { createInstance, type ResourceLanguage } from 'i18next';

export type Translator = (key: string, values?: Record<string, unknown>) => string;

/** Reads the app's messages, so that one tour can find its controls in either language. */
export function createTranslator(language: Language): Translator {
  const directory = path.resolve(import.meta.dirname, '../../apps/mobile/src/i18n', language);
  const namespaces = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => [
      path.basename(fileName, '.json'),
      JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')) as unknown,
    ]);
  const instance = createInstance();
  void instance.init({
    lng: language,
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
    resources: { [language]: Object.fromEntries(namespaces) as ResourceLanguage },
  });
  return instance.t as unknown as Translator;
}
