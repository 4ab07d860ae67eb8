import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { createBillingServices } from '../../account/billing/createServices';
import { createRecipeImportServices } from '../../cooking/recipeImport/createServices';
import { createCaptureServices } from '../../diary/capture/createServices';
import { createHealthServices } from '../../health/metrics/createServices';
import { createAssetServices } from '../../platform/assets/createServices';
import type { AppServices } from '../../platform/common/AppServices';
import { createNetworkMonitor } from '../../platform/device/networkMonitor';
import { secureStorage } from '../../platform/device/secureStorage';
import { sharing } from '../../platform/device/sharing';
import { sqliteDriver } from '../../platform/device/sqliteDriver';
import { openLiveConnection } from '../../platform/live/liveConnection';
import { createMediaServices } from '../../platform/media/createServices';
import { createNotificationServices } from '../../platform/notifications/createServices';
import { createUserDataServices } from '../../userData/import/createServices';
import { areaConnections } from './areaConnections';

/** Builds the real adapters. Only entry points import this module, because it loads native code. */
export function createAppServices(serverUrl: string): AppServices {
  const apiUrl = serverUrl.replace(/\/+$/, '');
  return {
    apiUrl,
    deviceName: Constants.deviceName ?? '',
    clock: { getTime: () => Date.now() },
    createId: randomUUID,
    databaseDriver: sqliteDriver,
    storage: AsyncStorage,
    secureStorage,
    network: createNetworkMonitor(apiUrl),
    sharing,
    connectLiveEvents: (token, onEvent) => openLiveConnection(apiUrl, token, onEvent),
    ...areaConnections,
    ...createBillingServices(),
    ...createCaptureServices(),
    ...createAssetServices(),
    ...createHealthServices(),
    ...createMediaServices(),
    ...createRecipeImportServices(),
    ...createNotificationServices(),
    ...createUserDataServices(),
  };
}
