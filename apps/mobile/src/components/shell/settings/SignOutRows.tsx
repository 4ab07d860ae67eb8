import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '../../../stores/platform/common/dialogStore';
import { signOut } from '../../../stores/platform/sessions/sessionActions';
import { countUnsyncedItems } from '../../../stores/shell/settings/unsyncedItems';
import { ListGroup, ListRow } from '../../ui/List';

export function SignOutRows(): ReactElement {
  const { t } = useTranslation('settings');

  async function confirmSignOut(): Promise<void> {
    const count = await countUnsyncedItems();
    const isConfirmed = await requestConfirmation({
      title: t('signOut.question'),
      message: count > 0 ? t('signOut.unsynced', { count }) : t('signOut.synced'),
      confirmLabel: t(count > 0 ? 'signOut.anyway' : 'signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) await signOut();
  }

  return (
    <ListGroup>
      <ListRow
        icon="phone-portrait-outline"
        title={t('devices.title')}
        subtitle={t('devices.subtitle')}
        onPress={() => router.push('/settings/devices')}
      />
      <ListRow
        icon="log-out-outline"
        title={t('signOut.action')}
        isDestructive
        trailing={null}
        onPress={confirmSignOut}
      />
    </ListGroup>
  );
}
