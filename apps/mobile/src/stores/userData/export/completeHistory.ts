import { CodedError } from '@tarelka/core/platform/api/errors';
import type { ScopeIds } from '@tarelka/core/userData/import/records/importRecord';
import { readPullState } from '../../../repositories/platform/sync/syncState';
import type { Session } from '../../platform/sessions/sessionStore';
import { syncNow } from '../../platform/sync/syncStore';

/** Finishes the first download on a new device, so that the local tables are the whole account. */
export async function ensureCompleteHistory({ records, userId }: Session): Promise<ScopeIds> {
  if (!(await readPullState(records.database)).isHistoryComplete) await syncNow();
  const { householdId } = await readPullState(records.database);
  if (!householdId) throw new CodedError('offline', 'householdId is unknown before the first pull');
  return { user: userId, household: householdId };
}
