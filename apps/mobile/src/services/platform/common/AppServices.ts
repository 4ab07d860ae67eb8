import type { Clock } from '@tarelka/core/platform/common/clock';
import type { SyncRegistry } from '@tarelka/core/platform/sync/registry';
import type { DatabaseDriver } from '../../../db/LocalDatabase';
import type { AssetServices } from '../assets/types';
import type { KeyValueStorage, NetworkMonitor, SharingService } from '../device/types';
import type { LiveListener } from '../live/liveConnection';
import type { MediaServices } from '../media/types';
import type { NotificationServices } from '../notifications/types';

/**
 * Every adapter to the device and the network. An entry point builds it and hands it to `Root`.
 * A subject of a later area adds its own members by declaration merging.
 */
export interface AppServices extends AssetServices, MediaServices, NotificationServices {
  syncRegistry: SyncRegistry;
  apiUrl: string;
  /** Shown in the account's list of devices. */
  deviceName: string;
  clock: Clock;
  createId: () => string;
  databaseDriver: DatabaseDriver;
  storage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  network: NetworkMonitor;
  sharing: SharingService;
  /** Returns the function that closes the connection. */
  connectLiveEvents: (token: string, onEvent: LiveListener) => () => void;
}
