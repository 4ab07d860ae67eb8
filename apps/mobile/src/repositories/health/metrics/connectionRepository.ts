import type { HealthAvailability, HealthProvider } from '@tarelka/core/health/metrics/HealthSource';
import type { HealthDataType } from '@tarelka/core/health/metrics/samples';
import type { SqlReader, SqlTransaction } from '../../../db/LocalDatabase';
import { readLocalValue, writeLocalValue } from '../../platform/common/localValues';

export const HEALTH_CONNECTION_TOPIC = 'healthConnection';
const CHANGE_TOKENS_KEY = 'healthChangeTokens';

export interface HealthConnection {
  /** Null until the source has been asked. */
  availability: HealthAvailability | null;
  provider: HealthProvider | null;
  /** Empty while the source is unavailable or disconnected. */
  grantedTypes: HealthDataType[];
  /** Health Connect reports revoked permissions as granted until the process restarts. */
  isDisconnected: boolean;
  lastImportMs: number | null;
  /** The latest import's failure. */
  failure: { code: string; timeMs: number } | null;
}

export type ChangeTokens = Partial<Record<HealthDataType, string>>;

const INITIAL_CONNECTION: HealthConnection = {
  availability: null,
  provider: null,
  grantedTypes: [],
  isDisconnected: false,
  lastImportMs: null,
  failure: null,
};

export async function readConnection(reader: SqlReader): Promise<HealthConnection> {
  return {
    ...INITIAL_CONNECTION,
    ...(await readLocalValue<HealthConnection>(reader, HEALTH_CONNECTION_TOPIC)),
  };
}

export async function patchConnection(
  transaction: SqlTransaction,
  patch: Partial<HealthConnection>,
): Promise<void> {
  await writeLocalValue(transaction, HEALTH_CONNECTION_TOPIC, {
    ...(await readConnection(transaction)),
    ...patch,
  });
}

export async function readChangeTokens(reader: SqlReader): Promise<ChangeTokens> {
  return (await readLocalValue<ChangeTokens>(reader, CHANGE_TOKENS_KEY)) ?? {};
}

/** An undefined token in `patch` deletes the stored one. */
export async function patchChangeTokens(
  transaction: SqlTransaction,
  patch: ChangeTokens,
): Promise<void> {
  await writeLocalValue(transaction, CHANGE_TOKENS_KEY, {
    ...(await readChangeTokens(transaction)),
    ...patch,
  });
}
