import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  openExactAlarmSettings,
  useNotificationPermissionStore,
} from '../../../stores/platform/notifications/permissionStore';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

/** Offers Android's exact-alarm permission while notifications are allowed without it. */
export function ExactAlarmNotice(): ReactElement | null {
  const { t } = useTranslation(['reminders', 'common']);
  const { permission, canScheduleExactly } = useNotificationPermissionStore();
  if (permission !== 'granted' || canScheduleExactly) return null;
  return (
    <Notice message={t('notices.inexact')}>
      <Button
        variant="secondary"
        label={t('common:actions.openSettings')}
        onPress={openExactAlarmSettings}
      />
    </Notice>
  );
}
