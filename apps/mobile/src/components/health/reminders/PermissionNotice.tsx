import type { Reminder } from '@tarelka/core/health/reminders/reminder';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  scheduleReminders,
  useNotificationStore,
} from '../../../stores/health/reminders/notificationStore';
import {
  openNotificationSettings,
  requestNotificationPermission,
  useNotificationPermissionStore,
} from '../../../stores/platform/notifications/permissionStore';
import { ExactAlarmNotice } from '../../platform/notifications/ExactAlarmNotice';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

/** Explains why some or all of `reminders` will not be delivered on this device. */
export function PermissionNotice({ reminders }: { reminders: readonly Reminder[] }): ReactElement {
  const { t } = useTranslation(['reminders', 'common']);
  const { permission } = useNotificationPermissionStore();
  const { skippedIds, hasSchedulingFailed } = useNotificationStore();
  if (permission === 'unsupported') return <Notice message={t('notices.unsupported')} />;
  if (permission === 'denied')
    return (
      <Notice tone="warning" message={t('notices.denied')}>
        <Button
          variant="secondary"
          label={t('common:actions.openSettings')}
          onPress={openNotificationSettings}
        />
      </Notice>
    );
  if (permission === 'undetermined' && reminders.some(({ enabled }) => enabled))
    return (
      <Notice tone="warning" message={t('notices.undetermined')}>
        <Button variant="secondary" label={t('allow')} onPress={requestNotificationPermission} />
      </Notice>
    );
  if (hasSchedulingFailed)
    return (
      <Notice tone="error" message={t('notices.failed')}>
        <Button
          variant="secondary"
          label={t('common:actions.retry')}
          onPress={() => scheduleReminders(reminders)}
        />
      </Notice>
    );
  return skippedIds.length > 0 ? (
    <Notice tone="warning" message={t('notices.limit')} />
  ) : (
    <ExactAlarmNotice />
  );
}
