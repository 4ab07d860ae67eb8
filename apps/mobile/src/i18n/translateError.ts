import { getErrorCode } from '@tarelka/core/platform/api/errors';
import { i18n } from '.';

/** Returns the message under `errors.<code>` in whichever namespace defines it. */
export function translateErrorCode(code: string): string {
  const namespaces = Object.keys(i18n.getDataByLanguage('en') ?? {});
  const keys = namespaces.map((namespace) => `${namespace}:errors.${code}`);
  return i18n.t(keys, { defaultValue: i18n.t('errors.unexpected') });
}

export function translateError(error: unknown): string {
  return translateErrorCode(getErrorCode(error));
}
