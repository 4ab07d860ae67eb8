import { eq } from 'drizzle-orm';
import type { Transaction } from '../../../database/connection';
import type { ServerContext } from '../../../serverModule';
import { users } from '../sessions/tables';
import { scheduledFileDeletions } from './tables';

/** Takes effect only if `transaction` commits. */
export async function scheduleFileDeletion(
  transaction: Transaction,
  ownerId: string,
): Promise<void> {
  // The lock waits for running uploads and blocks new ones, so no file outlives the account.
  await transaction.select({ id: users.id }).from(users).where(eq(users.id, ownerId)).for('update');
  await transaction.insert(scheduledFileDeletions).values({ ownerId }).onConflictDoNothing();
}

/** Deletes the files of deleted accounts. A failure leaves its row for the next call. */
export async function deleteScheduledFiles({ database, mediaStore }: ServerContext): Promise<void> {
  const rows = await database.select().from(scheduledFileDeletions);
  await Promise.all(
    rows.map(async ({ ownerId }) => {
      await mediaStore.deleteOwnerFiles(ownerId);
      await database
        .delete(scheduledFileDeletions)
        .where(eq(scheduledFileDeletions.ownerId, ownerId));
    }),
  );
}
