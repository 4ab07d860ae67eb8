import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../stores/platform/api/networkStore';
import {
  usePullProgress,
  useSyncBlockingCode,
  useSyncStore,
} from '../../../stores/platform/sync/syncStore';
import { useUnsyncedCounts } from '../../../stores/shell/settings/unsyncedItems';

const APPEARANCES = {
  synced: { icon: 'cloud-done-outline', color: 'tertiary' },
  syncing: { icon: 'sync-outline', color: 'tertiary' },
  waiting: { icon: 'cloud-offline-outline', color: 'warning' },
  offline: { icon: 'cloud-offline-outline', color: 'tertiary' },
  unconfirmed: { icon: 'barcode-outline', color: 'warning' },
  paused: { icon: 'pause-circle-outline', color: 'warning' },
  rejected: { icon: 'alert-circle-outline', color: 'error' },
} as const;
type SyncStatusName = keyof typeof APPEARANCES;
type SyncStatus = (typeof APPEARANCES)[SyncStatusName] & { label: string };

export function useSyncStatus(): SyncStatus {
  const { t } = useTranslation('settings');
  const {
    pendingCount = 0,
    rejectedCount = 0,
    unconfirmedCount = 0,
  } = useUnsyncedCounts().data ?? {};
  const isHistoryComplete = usePullProgress().data?.isHistoryComplete;
  const hasFailed = useSyncStore((state) => state.error !== null);
  const hasSynced = useSyncStore((state) => state.lastSyncTimeMs !== null);
  const blockingCode = useSyncBlockingCode();
  const isOffline = useIsOffline();

  function getStatusName(): SyncStatusName {
    if (rejectedCount > 0) return 'rejected';
    if (blockingCode) return 'paused';
    if (pendingCount === 0 && unconfirmedCount > 0) return 'unconfirmed';
    if (isOffline || hasFailed) return pendingCount > 0 ? 'waiting' : 'offline';
    return hasSynced && isHistoryComplete && pendingCount === 0 ? 'synced' : 'syncing';
  }

  const name = getStatusName();
  return {
    ...APPEARANCES[name],
    label: t(`sync.status.${name}`, { count: rejectedCount || pendingCount + unconfirmedCount }),
  };
}
