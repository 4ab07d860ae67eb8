import { getErrorCode } from '@tarelka/core/platform/api/errors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function ErrorNotice({ error }: { error: unknown }): ReactElement | null {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <p role="alert" className="notice error">
      {t([`errors.${getErrorCode(error)}`, 'errors.unexpected'])}
    </p>
  );
}
