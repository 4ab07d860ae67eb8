import { eq } from 'drizzle-orm';
import type { Database, Transaction } from '../../../database/connection';
import { signInCodes } from '../../account/auth/tables';
import { resetRateLimits } from '../../platform/rateLimits/service';
import type { SessionUser } from '../../platform/sessions/sessionRepository';
import { scopes, users } from '../../platform/sessions/tables';

export async function findUserByEmail(
  database: Database,
  email: string,
): Promise<SessionUser | null> {
  const [user] = await database.select().from(users).where(eq(users.email, email));
  return user ? { ...user, tokenHash: '' } : null;
}

/** Deletes the user's scope, from which foreign keys cascade, and the rows that have no such key. */
export async function deleteUserRows(
  transaction: Transaction,
  userId: string,
  emailHash: string,
): Promise<void> {
  await transaction.delete(scopes).where(eq(scopes.id, userId));
  await resetRateLimits(transaction, [userId, emailHash]);
  await transaction.delete(signInCodes).where(eq(signInCodes.emailHash, emailHash));
}
