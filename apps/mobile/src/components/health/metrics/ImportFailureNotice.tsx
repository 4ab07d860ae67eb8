import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/platform/common/useAction';
import { translateErrorCode } from '../../../i18n/translateError';
import { refreshHealthData } from '../../../stores/health/metrics/connectionStore';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

export function ImportFailureNotice({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  const retry = useAction(() => refreshHealthData({ isForced: true }));
  return (
    <Notice tone="warning" message={translateErrorCode(code)}>
      <Button
        variant="secondary"
        label={t('actions.retry')}
        isBusy={retry.isPending}
        onPress={retry.run}
      />
    </Notice>
  );
}
