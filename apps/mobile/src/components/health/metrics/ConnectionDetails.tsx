import { HEALTH_DATA_TYPES } from '@tarelka/core/health/metrics/samples';
import { getLocalDate } from '@tarelka/core/platform/common/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/platform/common/useAction';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import type { HealthConnection } from '../../../repositories/health/metrics/connectionRepository';
import {
  disconnectHealthSource,
  openHealthSettings,
  refreshHealthData,
} from '../../../stores/health/metrics/connectionStore';
import { useCalendarDate } from '../../../stores/platform/common/clockStore';
import { requestConfirmation } from '../../../stores/platform/common/dialogStore';
import { AppText } from '../../ui/AppText';
import { Button, IconButton } from '../../ui/Button';
import { Card, Section } from '../../ui/Card';
import { IconTile } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { ListGroup, ListRow } from '../../ui/List';
import { ExportSettings } from './ExportSettings';
import { TYPE_APPEARANCES } from './healthAppearance';
import { ImportFailureNotice } from './ImportFailureNotice';

export function ConnectionDetails({
  connection: { provider, grantedTypes, lastImportMs, failure },
}: {
  connection: HealthConnection;
}): ReactElement {
  const { t } = useTranslation('health');
  const { formatTime } = useFormatters();
  const today = useCalendarDate();
  const refresh = useAction(() => refreshHealthData({ isForced: true }));
  const disconnect = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('connection.disconnectTitle'),
      message: t('connection.disconnectMessage'),
      confirmLabel: t('connection.disconnect'),
      isDestructive: true,
    });
    if (isConfirmed) await disconnectHealthSource();
  });
  const context = provider === 'appleHealth' ? provider : undefined;
  const groups = [
    { title: t('connection.allowed', { context }), types: grantedTypes },
    {
      title: t('connection.notAllowed', { context }),
      types: HEALTH_DATA_TYPES.filter((type) => !grantedTypes.includes(type)),
    },
  ];

  return (
    <>
      <Card>
        <Row gap="md">
          <IconTile name="checkmark-circle-outline" color="success" size={44} />
          <Column isFlexible>
            <AppText role="heading" variant="title">
              {t('connection.connected')}
            </AppText>
            {lastImportMs !== null && (
              <AppText variant="small" color="secondary">
                {t('connection.updated', {
                  time: formatTime(
                    lastImportMs,
                    getLocalDate(lastImportMs) === today ? 'LT' : 'lll',
                  ),
                })}
              </AppText>
            )}
          </Column>
          <IconButton
            icon="refresh"
            label={t('connection.refresh')}
            isDisabled={refresh.isPending}
            onPress={refresh.run}
          />
        </Row>
        <AppText variant="small" color="secondary">
          {t('connection.privacy')}
        </AppText>
        <Button
          variant="secondary"
          label={t('connection.openSettings')}
          onPress={openHealthSettings}
        />
      </Card>
      {failure && <ImportFailureNotice code={failure.code} />}
      {provider && <ExportSettings provider={provider} />}
      {groups
        .filter(({ types }) => types.length > 0)
        .map(({ title, types }) => (
          <Section key={title} title={title}>
            <ListGroup>
              {types.map((type) => (
                <ListRow
                  key={type}
                  icon={TYPE_APPEARANCES[type].icon}
                  iconColor={types === grantedTypes ? TYPE_APPEARANCES[type].color : 'tertiary'}
                  title={t(`types.${type}`)}
                />
              ))}
            </ListGroup>
          </Section>
        ))}
      {context && grantedTypes.length < HEALTH_DATA_TYPES.length && (
        <AppText variant="small" color="secondary">
          {t('connection.hiddenDenials')}
        </AppText>
      )}
      <Button
        variant="destructive"
        label={t('connection.disconnect')}
        isBusy={disconnect.isPending}
        onPress={disconnect.run}
      />
    </>
  );
}
