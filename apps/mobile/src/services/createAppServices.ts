import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { openLiveConnection } from './api/liveConnection';
import type { AppServices } from './AppServices';
import { createBillingServices } from './billing/createServices';
import { createCaptureServices } from './capture/createServices';
import { createCatalogServices } from './catalog/createServices';
import { createNetworkMonitor } from './device/networkMonitor';
import { secureStorage } from './device/secureStorage';
import { sharing } from './device/sharing';
import { sqliteDriver } from './device/sqliteDriver';
import { createHealthServices } from './health/createServices';
import { createMediaServices } from './media/createServices';
import { createRecipeImportServices } from './recipeImport/createServices';
import { createRemindersServices } from './reminders/createServices';
import { createUserDataServices } from './userData/createServices';

/** Builds the real adapters. Only entry points import this module, because it loads native code. */
export function createAppServices(serverUrl: string): AppServices {
  const apiUrl = serverUrl.replace(/\/+$/, '');
  return {
    apiUrl,
    clock: { getTime: () => Date.now() },
    createId: randomUUID,
    databaseDriver: sqliteDriver,
    storage: AsyncStorage,
    secureStorage,
    network: createNetworkMonitor(apiUrl),
    sharing,
    connectLiveEvents: (token, onEvent) => openLiveConnection(apiUrl, token, onEvent),
    ...createBillingServices(),
    ...createCaptureServices(),
    ...createCatalogServices(),
    ...createHealthServices(),
    ...createMediaServices(),
    ...createRecipeImportServices(),
    ...createRemindersServices(),
    ...createUserDataServices(),
  };
}
