import type { Clock } from '@tarelka/core/platform/common/clock';
import type { DatabaseDriver } from '../../../db/LocalDatabase';
import type { BillingServices } from '../../account/billing/types';
import type { RecipeImportServices } from '../../cooking/recipeImport/types';
import type { CaptureServices } from '../../diary/capture/types';
import type { HealthServices } from '../../health/metrics/types';
import type { UserDataServices } from '../../userData/import/types';
import type { CatalogServices } from '../assets/types';
import type { KeyValueStorage, NetworkMonitor, SharingService } from '../device/types';
import type { LiveListener } from '../live/liveConnection';
import type { MediaServices } from '../media/types';
import type { RemindersServices } from '../notifications/types';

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
