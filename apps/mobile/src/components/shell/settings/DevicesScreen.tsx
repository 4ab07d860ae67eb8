import {
  SESSION_IDLE_DAY_COUNT,
  type DeviceSession,
} from '@tarelka/core/platform/sessions/endpoints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { requestConfirmation } from '../../../stores/platform/common/dialogStore';
import { showToast } from '../../../stores/platform/common/toastStore';
import {
  signOutDevice,
  signOutOtherDevices,
  useDeviceSessions,
} from '../../../stores/platform/sessions/deviceStore';
import { AppText } from '../../ui/AppText';
import { Button, IconButton } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { ListGroup, ListRow } from '../../ui/List';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';

function DeviceRow({ device }: { device: DeviceSession }): ReactElement {
  const { t } = useTranslation('settings');
  const { formatTime } = useFormatters();
  const name = device.deviceName || t('devices.unnamed');

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('devices.signOut', { name }),
      message: t('devices.signOutMessage'),
      confirmLabel: t('signOut.action'),
    });
    if (!isConfirmed) return;
    await signOutDevice(device.id);
    showToast({ message: t('devices.signedOut', { name }) });
  }

  return (
    <ListRow
      icon="phone-portrait-outline"
      title={name}
      subtitle={
        device.isCurrent
          ? t('devices.current')
          : t('devices.lastUsed', { date: formatTime(Date.parse(device.lastUsedAt), 'll') })
      }
      trailing={
        device.isCurrent ? null : (
          <IconButton
            icon="log-out-outline"
            label={t('devices.signOut', { name })}
            onPress={confirmSignOut}
          />
        )
      }
    />
  );
}

function OtherDevices({ devices }: { devices: readonly DeviceSession[] }): ReactElement {
  const { t } = useTranslation('settings');

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('signOut.others'),
      message: t('signOut.othersMessage'),
      confirmLabel: t('signOut.action'),
    });
    if (!isConfirmed) return;
    await signOutOtherDevices();
    showToast({ message: t('signOut.othersDone') });
  }

  if (devices.length === 0) return <AppText color="secondary">{t('devices.noOthers')}</AppText>;
  return (
    <>
      <ListGroup>
        {devices.map((device) => (
          <DeviceRow key={device.id} device={device} />
        ))}
      </ListGroup>
      <Button variant="secondary" label={t('signOut.others')} onPress={confirmSignOut} />
    </>
  );
}

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Screen title={t('devices.title')}>
      <QueryView query={useDeviceSessions()} skeletonHeights={[72, 144]}>
        {({ items: [currentDevice, ...otherDevices] }) => (
          <>
            <ListGroup>{currentDevice && <DeviceRow device={currentDevice} />}</ListGroup>
            <Section title={t('devices.others')}>
              <OtherDevices devices={otherDevices} />
            </Section>
            <AppText variant="small" color="secondary">
              {t('devices.expiry', { dayCount: SESSION_IDLE_DAY_COUNT })}
            </AppText>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
