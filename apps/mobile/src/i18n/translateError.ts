import { CodedError, getErrorCode } from '@tarelka/core/platform/api/errors';
import { i18n } from '.';

/**
 * Returns the message under `errors.<code>` in whichever namespace defines it. With `parameters`,
 * `errors.<code>_detailed` takes precedence.
 */
export function translateErrorCode(code: string, parameters?: Record<string, string>): string {
  const namespaces = Object.keys(i18n.getDataByLanguage('en') ?? {});
  const keys = namespaces.map((namespace) => `${namespace}:errors.${code}`);
  return i18n.t(keys, {
    defaultValue: i18n.t('errors.unexpected'),
    context: parameters && 'detailed',
    replace: parameters,
  });
}

export function translateError(error: unknown): string {
  return translateErrorCode(
    getErrorCode(error),
    error instanceof CodedError ? error.parameters : undefined,
  );
}
