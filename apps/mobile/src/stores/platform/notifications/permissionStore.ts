import type { NotificationPermission } from '@tarelka/core/platform/notifications/NotificationScheduler';
import { create } from 'zustand';
import { getServices } from '../common/servicesStore';

/** `permission` is null until the system has been asked. */
export const useNotificationPermissionStore = create<{ permission: NotificationPermission | null }>(
  () => ({ permission: null }),
);

export async function refreshNotificationPermission(): Promise<void> {
  const permission = await getServices().notifications.getPermission();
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
