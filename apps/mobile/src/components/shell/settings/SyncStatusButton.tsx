import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useSyncStatus } from '../../../hooks/shell/settings/useSyncStatus';
import { IconButton } from '../../ui/Button';

export function SyncStatusButton(): ReactElement {
  return <IconButton {...useSyncStatus()} onPress={() => router.push('/settings/sync')} />;
}
