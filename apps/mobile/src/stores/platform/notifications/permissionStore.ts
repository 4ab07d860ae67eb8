import type { NotificationPermission } from '@tarelka/core/platform/notifications/NotificationScheduler';
import { create } from 'zustand';
import { getServices } from '../common/servicesStore';

interface PermissionState {
  /** Null until the system has been asked. */
  permission: NotificationPermission | null;
  canScheduleExactly: boolean;
}

export const useNotificationPermissionStore = create<PermissionState>(() => ({
  permission: null,
  canScheduleExactly: true,
}));

export async function refreshNotificationPermission(): Promise<void> {
  const { notifications } = getServices();
  useNotificationPermissionStore.setState({
    canScheduleExactly: notifications.canScheduleExactly(),
  });
  const permission = await notifications.getPermission();
  // After one refusal Android reports `undetermined` again; the refusal stays visible.
  if (
    permission !== 'undetermined' ||
    useNotificationPermissionStore.getState().permission !== 'denied'
  )
    useNotificationPermissionStore.setState({ permission });
}

/** Shows the system's dialog unless the user has already decided. */
export async function requestNotificationPermission(): Promise<void> {
  const { permission } = useNotificationPermissionStore.getState();
  if (permission === null || permission === 'undetermined')
    useNotificationPermissionStore.setState({
      permission: await getServices().notifications.requestPermission(),
    });
}

export function openNotificationSettings(): Promise<void> {
  return getServices().notifications.openSettings();
}

export function openExactAlarmSettings(): void {
  getServices().notifications.openExactAlarmSettings();
}
