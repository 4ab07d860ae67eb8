import { createSerialQueue } from '@tarelka/core/platform/common/serialQueue';
import type { LocalDatabase } from '../../../db/LocalDatabase';
import {
  HEALTH_CONNECTION_TOPIC,
  patchConnection,
  readConnection,
} from '../../../repositories/health/metrics/connectionRepository';
import { patchExportState } from '../../../repositories/health/metrics/exportRepository';
import { importHealthData } from '../../../services/health/metrics/importHealthData';
import { getCurrentTime } from '../../platform/common/clockStore';
import { getServices } from '../../platform/common/servicesStore';
import { getSession, useSessionStore } from '../../platform/sessions/sessionStore';
import { defineLocalQuery } from '../../platform/sync/defineLocalQuery';

export const useHealthConnection = defineLocalQuery({
  topics: [HEALTH_CONNECTION_TOPIC],
  load: ({ database }) => readConnection(database),
});

const enqueueImport = createSerialQueue();

/** Imports run one at a time, so that none writes samples after a later one has deleted them. */
export function refreshHealthData({ isForced = false } = {}): Promise<void> {
  const session = getSession();
  return enqueueImport(() =>
    importHealthData(
      session.records.database,
      getServices().healthSource,
      getCurrentTime(),
      isForced,
    ),
  ).catch((error: unknown) => {
    // Signing out closes the database under a running import.
    if (useSessionStore.getState().session === session) throw error;
  });
}

function setDisconnected(database: LocalDatabase, isDisconnected: boolean): Promise<void> {
  return database.runTransaction((transaction) => patchConnection(transaction, { isDisconnected }));
}

/** Asks for permission and imports. Resolves to whether any data type is granted. */
export async function connectHealthSource(): Promise<boolean> {
  const { database } = getSession().records;
  await getServices().healthSource.requestAccess();
  await setDisconnected(database, false);
  await refreshHealthData({ isForced: true });
  return (await readConnection(database)).grantedTypes.length > 0;
}

/** Stops writing, deletes the imported data from the device, then gives up every permission. */
export async function disconnectHealthSource(): Promise<void> {
  const { database } = getSession().records;
  await setDisconnected(database, true);
  await database.runTransaction((transaction) =>
    patchExportState(transaction, { startDates: {}, failure: null }),
  );
  await refreshHealthData();
  await getServices().healthSource.revokeAccess();
}

export function openHealthSettings(): Promise<void> {
  return getServices().healthSource.openSettings();
}

export async function openHealthInstallPage(): Promise<void> {
  await getServices().healthSource.openInstallPage();
  await refreshHealthData();
}
