import {
  openRecordRepository,
  type RecordRepository,
} from '../../../repositories/platform/sync/RecordRepository';
import type { AppServices } from '../common/AppServices';

const CREDENTIALS_KEY = 'tarelka.session';
const EMAIL_KEY = 'tarelka.email';

export interface Credentials {
  token: string;
  userId: string;
}

type StorageServices = Pick<
  AppServices,
  'clock' | 'createId' | 'databaseDriver' | 'secureStorage' | 'storage' | 'syncRegistry'
>;

function getDatabaseName(userId: string): string {
  return `account-${userId}.db`;
}

export function getJobQueueKey(userId: string): string {
  return `tarelka.syncQueue.${userId}`;
}

export async function readCredentials(services: StorageServices): Promise<Credentials | null> {
  return JSON.parse(
    (await services.secureStorage.getItem(CREDENTIALS_KEY)) ?? 'null',
  ) as Credentials | null;
}

export function writeCredentials(
  services: StorageServices,
  credentials: Credentials,
): Promise<void> {
  return services.secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
}

export function deleteCredentials(services: StorageServices): Promise<void> {
  return services.secureStorage.removeItem(CREDENTIALS_KEY);
}

/** The address of the account whose data is on this device; it outlives an expired session. */
export function readAccountEmail(services: StorageServices): Promise<string | null> {
  return services.storage.getItem(EMAIL_KEY);
}

export function writeAccountEmail(services: StorageServices, email: string): Promise<void> {
  return services.storage.setItem(EMAIL_KEY, email);
}

/** Opens and migrates the account's own database. */
export async function openAccountRecords(
  services: StorageServices,
  userId: string,
): Promise<RecordRepository> {
  const connection = await services.databaseDriver.openConnection(getDatabaseName(userId));
  return openRecordRepository(connection, {
    userId,
    registry: services.syncRegistry,
    clock: services.clock,
    createId: services.createId,
  });
}

export async function deleteAccountStorage(
  services: StorageServices,
  userId: string,
): Promise<void> {
  await services.storage.removeItem(EMAIL_KEY);
  await services.databaseDriver.deleteDatabase(getDatabaseName(userId));
  await services.storage.removeItem(getJobQueueKey(userId));
}
