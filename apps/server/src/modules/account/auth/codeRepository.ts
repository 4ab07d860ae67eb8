import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { deleteBatch } from '../../../database/batches';
import type { Database, Transaction } from '../../../database/connection';
import type { BatchResult } from '../../../serverModule';
import { signInCodes } from './tables';

const MAX_ATTEMPT_COUNT = 5;

export async function replaceCode(
  database: Database,
  emailHash: string,
  codeHash: string,
  expiresAt: Date,
): Promise<void> {
  const values = { codeHash, expiresAt, attemptCount: 0 };
  await database
    .insert(signInCodes)
    .values({ emailHash, ...values })
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: values });
}

/** Counts one attempt. Returns true and deletes the code when `codeHash` matches a usable code. */
export async function consumeCode(
  transaction: Transaction,
  emailHash: string,
  codeHash: string,
  now: Date,
): Promise<boolean> {
  const matchesAddress = eq(signInCodes.emailHash, emailHash);
  const [storedCode] = await transaction
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        matchesAddress,
        lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT),
        gt(signInCodes.expiresAt, now),
      ),
    )
    .returning({ codeHash: signInCodes.codeHash });
  if (storedCode?.codeHash !== codeHash) return false;
  await transaction.delete(signInCodes).where(matchesAddress);
  return true;
}

export function deleteExpiredCodes(database: Database, now: Date): Promise<BatchResult> {
  return deleteBatch(database, signInCodes, lt(signInCodes.expiresAt, now));
}
