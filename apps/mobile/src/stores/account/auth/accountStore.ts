import {
  getAccountEndpoint,
  updateAccountEndpoint,
  type Account,
  type AccountPatch,
} from '@tarelka/core/account/auth/endpoints';
import { ACCOUNT_TOPIC } from '@tarelka/core/platform/api/live';
import { readLocalValue, writeLocalValue } from '../../../repositories/platform/common/localValues';
import type { RecordRepository } from '../../../repositories/platform/sync/RecordRepository';
import { writeAccountEmail } from '../../../services/platform/sessions/accountStorage';
import { getServices } from '../../platform/common/servicesStore';
import { subscribeToLiveTopic } from '../../platform/live/liveStore';
import { getSession, useSessionStore, type Session } from '../../platform/sessions/sessionStore';
import { defineLocalQuery } from '../../platform/sync/defineLocalQuery';

const ACCOUNT_JOB = 'account';
const ACCOUNT_KEY = 'account';

/** Reads the last `GET /me` reply, which stays available offline; null before the first one. */
export function readAccount(
  records: RecordRepository = getSession().records,
): Promise<Account | null> {
  return readLocalValue<Account>(records.database, ACCOUNT_KEY);
}

export const useAccount = defineLocalQuery({ topics: [ACCOUNT_KEY], load: readAccount });

function cacheAccount({ records }: Session, account: Account): Promise<void> {
  return records.database.runTransaction((transaction) =>
    writeLocalValue(transaction, ACCOUNT_KEY, account),
  );
}

export async function updateAccount(
  patch: AccountPatch,
  session: Session = getSession(),
): Promise<void> {
  await cacheAccount(
    session,
    await session.api.callEndpoint(updateAccountEndpoint, { body: patch }),
  );
}

/** Caches the account and reports the device's time zone when it differs. */
async function downloadAccount(session: Session): Promise<void> {
  const account = getAccountEndpoint.response.parse(
    await session.api.callEndpoint(getAccountEndpoint, {}),
  );
  await cacheAccount(session, account);
  if (useSessionStore.getState().session === session)
    await writeAccountEmail(getServices(), account.email);
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  if (timeZone !== account.timeZone) await updateAccount({ timeZone }, session);
}

/** Downloads the account now and after each change on the server. Returns the stop function. */
export function startAccountSync(session: Session): () => void {
  void session.jobs.registerJob(ACCOUNT_JOB, () => downloadAccount(session));
  return subscribeToLiveTopic(ACCOUNT_TOPIC, () => session.jobs.scheduleJob(ACCOUNT_JOB));
}

export function refreshAccount(): Promise<void> {
  return getSession().jobs.runJob(ACCOUNT_JOB);
}
