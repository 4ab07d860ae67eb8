import { eq, sql } from 'drizzle-orm';
import { deleteBatch } from '../../../database/batches';
import type { Database, Transaction } from '../../../database/connection';
import type { BatchResult } from '../../../serverModule';
import { signInCodes } from './tables';

/** An earlier long code stays valid unless `values` has a new one. */
export async function replaceCode(
  database: Database,
  values: typeof signInCodes.$inferInsert,
): Promise<void> {
  await database
    .insert(signInCodes)
    .values(values)
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: values });
}

/** Counts one attempt and returns the locked row. */
export async function recordAttempt(
  transaction: Transaction,
  emailHash: string,
): Promise<typeof signInCodes.$inferSelect | undefined> {
  const [row] = await transaction
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(eq(signInCodes.emailHash, emailHash))
    .returning();
  return row;
}

export async function deleteCode(database: Database, emailHash: string): Promise<void> {
  await database.delete(signInCodes).where(eq(signInCodes.emailHash, emailHash));
}

export function deleteExpiredCodes(database: Database, now: Date): Promise<BatchResult> {
  const { expiresAt, longCodeExpiresAt } = signInCodes;
  return deleteBatch(
    database,
    signInCodes,
    sql`greatest(${expiresAt}, ${longCodeExpiresAt}) < ${now}`,
  );
}
