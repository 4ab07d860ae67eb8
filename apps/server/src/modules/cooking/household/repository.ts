import { randomBytes, randomUUID } from 'node:crypto';
import { and, eq, gt, lte } from 'drizzle-orm';
import { deleteBatch } from '../../../database/batches';
import type { Database, Transaction } from '../../../database/connection';
import type { BatchResult } from '../../../serverModule';
import { hashToken } from '../../platform/sessions/sessionRepository';
import { scopes, users } from '../../platform/sessions/tables';
import { householdInvites } from './tables';

export type Member = typeof users.$inferSelect;

export interface Invite {
  householdId: string;
  inviterName: string;
}

/** Lists the members in order of joining; the first is the owner. */
export function listMembers(database: Database, householdId: string): Promise<Member[]> {
  return database
    .select()
    .from(users)
    .where(eq(users.householdId, householdId))
    .orderBy(users.householdJoinedAt, users.id);
}

export async function insertHousehold(transaction: Transaction): Promise<string> {
  const id = randomUUID();
  await transaction.insert(scopes).values({ id, kind: 'household' });
  return id;
}

/** Deletes a household without members, and all of its records. */
export async function deleteHousehold(transaction: Transaction, id: string): Promise<void> {
  await transaction.delete(scopes).where(eq(scopes.id, id));
}

export async function updateMembership(
  transaction: Transaction,
  userId: string,
  householdId: string,
  householdJoinedAt: Date,
): Promise<void> {
  await transaction
    .update(users)
    .set({ householdId, householdJoinedAt })
    .where(eq(users.id, userId));
}

/** Returns the new invite's code; only its hash is stored. */
export async function insertInvite(
  database: Database,
  invite: Omit<typeof householdInvites.$inferInsert, 'codeHash'>,
): Promise<string> {
  const code = randomBytes(16).toString('hex');
  await database.insert(householdInvites).values({ ...invite, codeHash: hashToken(code) });
  return code;
}

/** An invite is valid until it expires or its inviter leaves the household. */
export async function findInvite(
  database: Database,
  code: string,
  timeMs: number,
): Promise<Invite | null> {
  const { codeHash, householdId, inviterId, expiresAt } = householdInvites;
  const [invite] = await database
    .select({ householdId, inviterName: users.name })
    .from(householdInvites)
    .innerJoin(users, and(eq(users.id, inviterId), eq(users.householdId, householdId)))
    .where(and(eq(codeHash, hashToken(code)), gt(expiresAt, new Date(timeMs))));
  return invite ?? null;
}

export async function deleteInvites(database: Database, householdId: string): Promise<void> {
  await database.delete(householdInvites).where(eq(householdInvites.householdId, householdId));
}

export function deleteExpiredInvites(database: Database, timeMs: number): Promise<BatchResult> {
  return deleteBatch(database, householdInvites, lte(householdInvites.expiresAt, new Date(timeMs)));
}
