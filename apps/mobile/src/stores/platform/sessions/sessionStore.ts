import { create } from 'zustand';
import type { RecordRepository } from '../../../repositories/platform/sync/RecordRepository';
import type { ApiClient } from '../../../services/platform/api/apiClient';
import type { JobQueue } from '../../../services/platform/jobs/JobQueue';

/** The resources of the signed-in account. */
export interface Session {
  userId: string;
  token: string;
  api: ApiClient;
  records: RecordRepository;
  jobs: JobQueue;
  /** Each runs when the account is removed from the device, to delete files outside SQLite. */
  deviceCleanups: Set<() => Promise<void>>;
  /** Each runs when the session ends, also by expiry or revocation. */
  sessionCleanups: Set<() => Promise<void>>;
}

interface SessionState {
  status: 'starting' | 'failed' | 'signedOut' | 'expired' | 'signedIn';
  session: Session | null;
  /** The account's address in status `expired`. */
  expiredEmail: string | null;
  /** The cause of status `failed`. */
  startupError: unknown;
}

export const useSessionStore = create<SessionState>(() => ({
  status: 'starting',
  session: null,
  expiredEmail: null,
  startupError: null,
}));

export function getSession(): Session {
  const { session } = useSessionStore.getState();
  if (!session) throw new Error('getSession was called without a signed-in account');
  return session;
}

/** Calls `start` for the current and each later session, and its result when that session ends. */
export function observeSessions(start: (session: Session) => () => void): void {
  const { session: currentSession } = useSessionStore.getState();
  let stop = currentSession && start(currentSession);
  useSessionStore.subscribe(({ session }, previous) => {
    if (session === previous.session) return;
    stop?.();
    stop = session && start(session);
  });
}
