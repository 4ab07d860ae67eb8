import { randomUUID } from 'node:crypto';
import type { AccountPatch } from '@tarelka/core/account/auth/endpoints';
import { eq } from 'drizzle-orm';
import type { Database, Transaction } from '../../../database/connection';
import { scopes, users } from '../../platform/sessions/tables';

/** Returns the id of the user with `email`, creating the user and a household of one if needed. */
export async function findOrCreateUser(
  transaction: Transaction,
  email: string,
  now: Date,
): Promise<string> {
  const [existingUser] = await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.email, email));
  if (existingUser) return existingUser.id;
  const id = randomUUID();
  const householdId = randomUUID();
  await transaction.insert(scopes).values([
    { id, kind: 'user' },
    { id: householdId, kind: 'household' },
  ]);
  await transaction
    .insert(users)
    .values({ id, email, householdId, householdJoinedAt: now, createdAt: now });
  return id;
}

export async function updateUser(
  database: Database,
  userId: string,
  patch: AccountPatch,
): Promise<void> {
  if (Object.keys(patch).length > 0)
    await database.update(users).set(patch).where(eq(users.id, userId));
}
