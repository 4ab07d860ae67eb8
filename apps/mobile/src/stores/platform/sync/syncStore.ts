import { getErrorCode } from '@tarelka/core/platform/api/errors';
import { SYNC_TOPIC } from '@tarelka/core/platform/api/live';
import { SESSIONS_TOPIC } from '@tarelka/core/platform/sessions/endpoints';
import { create } from 'zustand';
import {
  discardRejectedRow,
  listRejectedRows,
  retryRejectedRow,
} from '../../../repositories/platform/sync/outbox';
import { OUTBOX_TOPIC, type RecordRow } from '../../../repositories/platform/sync/recordRows';
import { PULL_STATE_TOPIC, readPullState } from '../../../repositories/platform/sync/syncState';
import { syncRecords } from '../../../services/platform/sync/syncRecords';
import { getServices } from '../common/servicesStore';
import { dispatchLiveEvent, subscribeToLiveTopic } from '../live/liveStore';
import { getSession, type Session } from '../sessions/sessionStore';
import { defineLocalQuery } from './defineLocalQuery';

const RECORDS_JOB = 'records';

/** Lets the screen render a write, and batches rapid writes, before a push starts. */
const PUSH_DELAY_MS = 400;

export type RejectedRecord = RecordRow;

interface SyncState {
  isSyncing: boolean;
  /** The failure of the latest run, or null. */
  error: unknown;
  lastSyncTimeMs: number | null;
}

export const useSyncStore = create<SyncState>(() => ({
  isSyncing: false,
  error: null,
  lastSyncTimeMs: null,
}));

/** Error codes with which the server refuses to sync although it is reachable. */
const BLOCKING_ERROR_CODES = ['update_required', 'server_outdated', 'sync_rate_limited'];

/** Returns the code of the error that blocks syncing, if there is one. */
export function useSyncBlockingCode(): string | undefined {
  return useSyncStore(({ error }) =>
    BLOCKING_ERROR_CODES.find((code) => code === getErrorCode(error)),
  );
}

export const useRejectedRecords = defineLocalQuery({
  topics: [OUTBOX_TOPIC],
  load: ({ database }) => listRejectedRows(database),
});

export const usePullProgress = defineLocalQuery({
  topics: [PULL_STATE_TOPIC],
  async load({ database }) {
    const { householdId, isHistoryComplete } = await readPullState(database);
    return { householdId, isHistoryComplete };
  },
});

async function runRecordsJob({ records, api }: Session): Promise<void> {
  useSyncStore.setState({ isSyncing: true });
  try {
    await syncRecords(records, api);
    useSyncStore.setState({
      isSyncing: false,
      error: null,
      lastSyncTimeMs: getServices().clock.getTime(),
    });
  } catch (error) {
    useSyncStore.setState({ isSyncing: false, error });
    throw error;
  }
}

/** Syncs after each local write, live event and reconnection. Returns the stop function. */
export function startSync(session: Session): () => void {
  const { jobs, records } = session;
  const services = getServices();
  useSyncStore.setState(useSyncStore.getInitialState());
  void jobs.registerJob(RECORDS_JOB, () => runRecordsJob(session));
  const stopFunctions = [
    records.database.subscribeToChanges((topics) => {
      if (topics.has(OUTBOX_TOPIC)) jobs.scheduleJob(RECORDS_JOB, PUSH_DELAY_MS);
    }),
    subscribeToLiveTopic(SYNC_TOPIC, () =>
      jobs.scheduleJob(RECORDS_JOB, useSyncStore.getState().isSyncing ? PUSH_DELAY_MS : 0),
    ),
    // A revoked device learns of it from the 401 reply.
    subscribeToLiveTopic(SESSIONS_TOPIC, ({ topic }) => {
      if (topic === SESSIONS_TOPIC) jobs.scheduleJob(RECORDS_JOB);
    }),
    services.network.subscribeToConnectivity((isConnected) => {
      if (isConnected) jobs.scheduleAllJobs();
    }),
    services.connectLiveEvents(session.token, dispatchLiveEvent),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}

/** Pushes and pulls now; rejects when the server is unreachable. */
export function syncNow(): Promise<void> {
  return getSession().jobs.runJob(RECORDS_JOB);
}

export function retryRejectedRecord(record: RejectedRecord): Promise<void> {
  return getSession().records.database.runTransaction((transaction) =>
    retryRejectedRow(transaction, record),
  );
}

export function discardRejectedRecord(record: RejectedRecord): Promise<void> {
  return getSession().records.database.runTransaction((transaction) =>
    discardRejectedRow(transaction, record),
  );
}
