import type { Cursors } from '@tarelka/core/platform/sync/protocol';
import type { SyncRegistry, TableName } from '@tarelka/core/platform/sync/registry';
import { MIN_TIMESTAMP, type Timestamp } from '@tarelka/core/platform/sync/timestamp';
import type { SqlReader, SqlTransaction } from '../../../db/LocalDatabase';
import { readLocalValue, writeLocalValue } from '../common/localValues';

export const PULL_STATE_TOPIC = 'pullState';
const CLOCK_STATE_KEY = 'clockState';

export interface PullState {
  cursors: Cursors;
  epoch: string | null;
  registryVersion: string;
  /** Null until the first page arrives. */
  householdId: string | null;
  /** True once a pull has reached its last page since the cursors were last reset. */
  isHistoryComplete: boolean;
}

export interface ClockState {
  /** Null until the first write, and again after a reset, so each node id stays monotonic. */
  nodeId: string | null;
  lastTimestamp: Timestamp;
  /** Server time minus device time. */
  offsetMs: number;
}

export async function readPullState(reader: SqlReader): Promise<PullState> {
  return (
    (await readLocalValue<PullState>(reader, PULL_STATE_TOPIC)) ?? {
      cursors: {},
      epoch: null,
      registryVersion: '',
      householdId: null,
      isHistoryComplete: false,
    }
  );
}

/** Resets the cursors of the tables whose fields differ from those of the version that pulled them. */
export async function adoptRegistry(
  transaction: SqlTransaction,
  { tables, tableNames }: SyncRegistry,
): Promise<void> {
  const state = await readPullState(transaction);
  const formatSignature = (table: TableName): string =>
    `${table}(${tables[table].fieldNames.join()})`;
  const registryVersion = tableNames.map(formatSignature).join();
  if (state.registryVersion === registryVersion) return;
  const changedTables = tableNames.filter(
    (table) => !`,${state.registryVersion}`.includes(`,${formatSignature(table)}`),
  );
  for (const versions of Object.values(state.cursors)) {
    for (const table of changedTables.filter((name) => name in versions)) {
      delete versions[table];
      state.isHistoryComplete = false;
    }
  }
  await writePullState(transaction, { ...state, registryVersion });
}

export function writePullState(transaction: SqlTransaction, state: PullState): Promise<void> {
  return writeLocalValue(transaction, PULL_STATE_TOPIC, state);
}

export async function readClockState(reader: SqlReader): Promise<ClockState> {
  return (
    (await readLocalValue<ClockState>(reader, CLOCK_STATE_KEY)) ?? {
      nodeId: null,
      lastTimestamp: MIN_TIMESTAMP,
      offsetMs: 0,
    }
  );
}

export function writeClockState(transaction: SqlTransaction, state: ClockState): Promise<void> {
  return writeLocalValue(transaction, CLOCK_STATE_KEY, state);
}
