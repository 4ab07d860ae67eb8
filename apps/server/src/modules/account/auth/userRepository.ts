import { randomUUID } from 'node:crypto';
import type { AccountPatch } from '@tarelka/core/account/auth/endpoints';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../../database/connection';
import { appendJournalEntry, type JournalEntryType } from '../../platform/journal/journal';
import { scopes, users } from '../../platform/sessions/tables';

interface AccountCreation {
  id: string;
  householdId: string;
  emailHash: string;
  timeMs: number;
}

/** Stands in for the address of an account that the journal recreated, until its next sign-in. */
function formatPlaceholderEmail(emailHash: string): string {
  return `…@${emailHash}`;
}

async function insertUser(
  transaction: Transaction,
  { id, householdId, timeMs }: AccountCreation,
  email: string,
): Promise<void> {
  const createdAt = new Date(timeMs);
  await transaction
    .insert(scopes)
    .values([
      { id, kind: 'user' },
      { id: householdId, kind: 'household' },
    ])
    .onConflictDoNothing();
  await transaction
    .insert(users)
    .values({ id, email, householdId, householdJoinedAt: createdAt, createdAt })
    .onConflictDoNothing();
}

/** Keeps the ids under which devices hold the account's records. The entry's id is the user's. */
export const accountCreationEntry: JournalEntryType<AccountCreation> = {
  name: 'accountCreation',
  replayEntry: (transaction, _context, data) =>
    insertUser(transaction, data, formatPlaceholderEmail(data.emailHash)),
};

/** Returns the id of the user with `email`, creating the user and a household of one if needed. */
export async function findOrCreateUser(
  transaction: Transaction,
  email: string,
  emailHash: string,
  now: Date,
): Promise<string> {
  for (const storedEmail of [email, formatPlaceholderEmail(emailHash)]) {
    const [user] = await transaction
      .update(users)
      .set({ email })
      .where(eq(users.email, storedEmail))
      .returning({ id: users.id });
    if (user) return user.id;
  }
  const creation = {
    id: randomUUID(),
    householdId: randomUUID(),
    emailHash,
    timeMs: now.getTime(),
  };
  await insertUser(transaction, creation, email);
  await appendJournalEntry(transaction, accountCreationEntry, creation, creation.id);
  return creation.id;
}

export const consentWithdrawalEntry: JournalEntryType<{ userId: string }> = {
  name: 'consentWithdrawal',
  replayEntry: (transaction, _context, { userId }) =>
    updateUser(transaction, userId, { aiConsent: false }),
};

export async function updateUser(
  transaction: Transaction,
  userId: string,
  patch: AccountPatch,
): Promise<void> {
  if (Object.keys(patch).length > 0)
    await transaction.update(users).set(patch).where(eq(users.id, userId));
}
