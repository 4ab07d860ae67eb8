import { createHash, randomBytes } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@tarelka/core/platform/common/clock';
import { groupBy } from '@tarelka/core/platform/common/collections';
import {
  SESSION_IDLE_DAY_COUNT,
  SESSIONS_TOPIC,
  type DeviceSession,
} from '@tarelka/core/platform/sessions/endpoints';
import { and, desc, eq, gt, inArray, lte, type SQL } from 'drizzle-orm';
import { BATCH_ROW_COUNT } from '../../../database/batches';
import { defineCoalescedQuery } from '../../../database/coalescedQuery';
import type { Database, DatabasePool, Transaction } from '../../../database/connection';
import { prepareQuery } from '../../../database/preparedQuery';
import { publishLiveEvent } from '../live/publisher';
import { deletedAccountSessions, sessions, type users } from './tables';

const IDLE_TIMEOUT_MS = SESSION_IDLE_DAY_COUNT * DAY_MS;
const LAST_USE_RESOLUTION_MS = HOUR_MS;
const MAX_LISTED_SESSION_COUNT = 100;

/** The caller's account as it was when the request arrived. */
export type SessionUser = Omit<typeof users.$inferSelect, 'createdAt' | 'householdJoinedAt'> & {
  tokenHash: string;
  /** True when `points` and other derived data lag behind a push. */
  hasChangeEvents?: boolean;
};

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

const selectSessionUsers = prepareQuery<SessionUser & { lastUsedAtMs: number }>(`
  select u.id, u.email, u.name, u.role, u.points, u.premium_until as "premiumUntil",
    u.household_id as "householdId", u.time_zone as "timeZone", u.terms_accepted as "termsAccepted",
    u.ai_consent as "aiConsent", s.token_hash as "tokenHash",
    (select change_events is not null from scopes where id = u.id) as "hasChangeEvents",
    1000 * date_part('epoch', s.last_used_at) as "lastUsedAtMs"
  from json_array_elements_text($1) hash,
    lateral (select * from sessions where token_hash = hash limit 1) s,
    lateral (select * from users where id = s.user_id limit 1) u`);

const loadSessionUser = defineCoalescedQuery(async (database, hashes: string[]) => {
  const rows = await selectSessionUsers(database, [JSON.stringify(hashes)]);
  const rowsByHash = groupBy(rows, ({ tokenHash }) => tokenHash);
  return hashes.map((hash) => rowsByHash.get(hash)?.pop());
});

/** Returns the user of an unexpired session, and records its use. */
export async function findSessionUser(
  database: DatabasePool,
  token: string,
  timeMs: number,
): Promise<SessionUser | null> {
  const row = await loadSessionUser(database, hashToken(token));
  if (!row || timeMs - row.lastUsedAtMs >= IDLE_TIMEOUT_MS) return null;
  if (timeMs - row.lastUsedAtMs >= LAST_USE_RESOLUTION_MS)
    await database
      .update(sessions)
      .set({ lastUsedAt: new Date(timeMs) })
      .where(eq(sessions.tokenHash, row.tokenHash));
  return row;
}

/** Returns a new bearer token; only its hash is stored. */
export async function createSession(
  database: Database,
  userId: string,
  now: Date,
  deviceName = '',
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await database
    .insert(sessions)
    .values({ tokenHash: hashToken(token), userId, deviceName, createdAt: now, lastUsedAt: now });
  return token;
}

export async function listSessions(
  database: Database,
  user: SessionUser,
  timeMs: number,
): Promise<DeviceSession[]> {
  const rows = await database
    .select()
    .from(sessions)
    .where(
      and(
        eq(sessions.userId, user.id),
        gt(sessions.lastUsedAt, new Date(timeMs - IDLE_TIMEOUT_MS)),
      ),
    )
    .orderBy(desc(eq(sessions.tokenHash, user.tokenHash)), desc(sessions.lastUsedAt))
    .limit(MAX_LISTED_SESSION_COUNT);
  return rows.map(({ id, deviceName, lastUsedAt, tokenHash }) => ({
    id,
    deviceName,
    lastUsedAt: lastUsedAt.toISOString(),
    isCurrent: tokenHash === user.tokenHash,
  }));
}

/** Ends the sessions that match all of `conditions`, and their sockets. Returns their number. */
export async function revokeSessions(
  transaction: Transaction,
  ...conditions: [SQL, ...SQL[]]
): Promise<number> {
  const rows = await transaction
    .delete(sessions)
    .where(and(...conditions))
    .returning({ userId: sessions.userId });
  const userIds = [...new Set(rows.map(({ userId }) => userId))];
  await publishLiveEvent(transaction, userIds, { topic: SESSIONS_TOPIC });
  return rows.length;
}

export async function revokeExpiredSessions(
  transaction: Transaction,
  timeMs: number,
): Promise<{ hasMore: boolean }> {
  const expiredHashes = transaction
    .select({ tokenHash: sessions.tokenHash })
    .from(sessions)
    .where(lte(sessions.lastUsedAt, new Date(timeMs - IDLE_TIMEOUT_MS)))
    .limit(BATCH_ROW_COUNT);
  const rowCount = await revokeSessions(transaction, inArray(sessions.tokenHash, expiredHashes));
  return { hasMore: rowCount === BATCH_ROW_COUNT };
}

/** Lists those of the token hashes in `$1` that have no session. */
export const selectRevokedHashes = prepareQuery<{ hash: string }>(`
  select hash from unnest($1::text[]) hash where not exists (select from sessions where token_hash = hash)`);

export async function isDeletedAccountToken(database: Database, token: string): Promise<boolean> {
  const condition = eq(deletedAccountSessions.tokenHash, hashToken(token));
  return (await database.$count(deletedAccountSessions, condition)) > 0;
}
