import { getErrorCode } from '@tarelka/core/api/errors';
import { i18n } from '.';
import { english } from './en';

/** Returns the message under `errors.<code>` in whichever namespace defines it. */
export function translateErrorCode(code: string): string {
  const keys = Object.keys(english).map((namespace) => `${namespace}:errors.${code}`);
  return i18n.t(keys, { defaultValue: i18n.t('errors.unexpected') });
}

export function translateError(error: unknown): string {
  return translateErrorCode(getErrorCode(error));
}
