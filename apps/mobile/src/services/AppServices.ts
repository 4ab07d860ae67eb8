import type { Clock } from '@tarelka/core/common/clock';
import type { DatabaseDriver } from '../db/LocalDatabase';
import type { LiveListener } from './api/liveConnection';
import type { BillingServices } from './billing/types';
import type { CaptureServices } from './capture/types';
import type { CatalogServices } from './catalog/types';
import type { KeyValueStorage, NetworkMonitor, SharingService } from './device/types';
import type { HealthServices } from './health/types';
import type { MediaServices } from './media/types';
import type { RecipeImportServices } from './recipeImport/types';
import type { RemindersServices } from './reminders/types';
import type { UserDataServices } from './userData/types';

/** Every adapter to the device and the network. An entry point builds it and hands it to `Root`. */
export interface AppServices
  extends
    BillingServices,
    CaptureServices,
    CatalogServices,
    HealthServices,
    MediaServices,
    RecipeImportServices,
    RemindersServices,
    UserDataServices {
  apiUrl: string;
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
