import { eq } from 'drizzle-orm';
import type { Database, Transaction } from '../../../database/connection';
import { signInCodes } from '../../account/auth/tables';
import { resetRateLimits } from '../../platform/rateLimits/service';
import type { SessionUser } from '../../platform/sessions/sessionRepository';
import { deletedAccountSessions, scopes, sessions, users } from '../../platform/sessions/tables';

export async function findUser(
  database: Database,
  column: 'id' | 'email',
  value: string,
): Promise<SessionUser | null> {
  const [user] = await database.select().from(users).where(eq(users[column], value));
  return user ? { ...user, tokenHash: '' } : null;
}

/** Deletes the user and their scope, from which foreign keys cascade, and the rows that have no such key. */
export async function deleteUserRows(
  transaction: Transaction,
  userId: string,
  emailHash: string,
): Promise<void> {
  // The user references the scope twice, and a restored dump checks foreign keys in another order.
  await transaction.delete(users).where(eq(users.id, userId));
  await transaction.delete(scopes).where(eq(scopes.id, userId));
  await resetRateLimits(transaction, [userId, emailHash]);
  await transaction.delete(signInCodes).where(eq(signInCodes.emailHash, emailHash));
}

export async function listTokenHashes(transaction: Transaction, userId: string): Promise<string[]> {
  const rows = await transaction.select().from(sessions).where(eq(sessions.userId, userId));
  return rows.map(({ tokenHash }) => tokenHash);
}

export async function insertDeletedAccountSessions(
  transaction: Transaction,
  tokenHashes: readonly string[],
): Promise<void> {
  if (tokenHashes.length === 0) return;
  await transaction
    .insert(deletedAccountSessions)
    .values(tokenHashes.map((tokenHash) => ({ tokenHash })))
    .onConflictDoNothing();
}
