import { getTestTime } from '@tarelka/dev-fakes/testTime';
import { randomUUID } from 'node:crypto';
import type { AppServices } from '../src/services/platform/common/AppServices';
import { areaConnections } from '../src/services/shell/startup/areaConnections';
import { createAssetTestServices } from './services/assets';
import { createBillingTestServices } from './services/billing';
import { createCaptureTestServices } from './services/capture';
import { createHealthTestServices } from './services/health';
import { createMediaTestServices } from './services/media';
import { createNotificationTestServices } from './services/notifications';
import { createRecipeImportTestServices } from './services/recipeImport';
import { createUserDataTestServices } from './services/userData';
import { createSqlJsDriver } from './sqlJsDriver';

function createMemoryStorage(): AppServices['storage'] {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

/** Services of one simulated device. Without an `apiUrl` override, no request leaves the process. */
export function createTestServices(overrides: Partial<AppServices> = {}): AppServices {
  return {
    apiUrl: 'offline://server',
    deviceName: 'Test device',
    clock: { getTime: getTestTime },
    createId: () => randomUUID(),
    databaseDriver: createSqlJsDriver(),
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    network: { subscribeToConnectivity: () => () => undefined },
    sharing: {
      shareText: async () => 'shared',
      copyText: async () => undefined,
      shareFile: async () => undefined,
    },
    connectLiveEvents: () => () => undefined,
    ...areaConnections,
    ...createBillingTestServices(),
    ...createCaptureTestServices(),
    ...createAssetTestServices(),
    ...createHealthTestServices(),
    ...createMediaTestServices(),
    ...createRecipeImportTestServices(),
    ...createNotificationTestServices(),
    ...createUserDataTestServices(),
    ...overrides,
  };
}
