import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openTabPath } from '../../../hooks/platform/common/openTabPath';
import { useAction } from '../../../hooks/platform/common/useAction';
import type { HealthConnection } from '../../../repositories/health/metrics/connectionRepository';
import {
  connectHealthSource,
  openHealthInstallPage,
  openHealthSettings,
} from '../../../stores/health/metrics/connectionStore';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { Skeleton } from '../../ui/Skeleton';
import { ImportFailureNotice } from './ImportFailureNotice';

/** Replaces the scores while no data type is granted. */
export function ConnectPrompt({
  connection: { provider, availability, failure },
}: {
  connection: HealthConnection;
}): ReactElement {
  const { t } = useTranslation('health');
  const [isRefused, setIsRefused] = useState(false);
  const connect = useAction(async () => setIsRefused(!(await connectHealthSource())));
  if (availability === null)
    return failure ? (
      <ImportFailureNotice code={failure.code} />
    ) : (
      <Skeleton heights={[280, 280]} />
    );
  return (
    <EmptyState
      icon="watch-outline"
      title={t(`prompt.${availability}.title`)}
      message={t(`prompt.${availability}.message`, {
        store: provider && t(`providers.${provider}`),
      })}
    >
      {availability === 'available' && (
        <Button
          label={t('prompt.available.action')}
          isBusy={connect.isPending}
          onPress={connect.run}
        />
      )}
      {availability === 'installRequired' && (
        <Button label={t('prompt.installRequired.action')} onPress={openHealthInstallPage} />
      )}
      {availability === 'unsupported' && (
        <Button
          variant="secondary"
          label={t('prompt.unsupported.action')}
          onPress={() => openTabPath('/health?section=workouts')}
        />
      )}
      {isRefused && (
        <Notice
          tone="warning"
          message={
            provider === 'appleHealth'
              ? `${t('prompt.noData')} ${t('connection.hiddenDenials')}`
              : t('prompt.refused')
          }
        >
          <Button
            variant="secondary"
            label={t('connection.openSettings')}
            onPress={openHealthSettings}
          />
        </Notice>
      )}
    </EmptyState>
  );
}
