import type { PointsTransaction } from '@tarelka/core/community/points/history';
import { POINTS_BY_REASON, type Credit } from '@tarelka/core/community/points/rules';
import { ACCOUNT_TOPIC } from '@tarelka/core/platform/api/live';
import type { Page } from '@tarelka/core/platform/api/paging';
import { eq, sql } from 'drizzle-orm';
import type { Database, Transaction } from '../../../database/connection';
import { preparePageQuery } from '../../../database/pageQuery';
import { prepareQuery, type PreparedQuery } from '../../../database/preparedQuery';
import { LIVE_CHANNEL, publishLiveEvent } from '../../platform/live/publisher';
import { users } from '../../platform/sessions/tables';
import { pointsTransactions } from './tables';

const HISTORY_PAGE_SIZE = 60;

export type CreditKey = Pick<Credit, 'reason' | 'refId'>;

/**
 * Wraps a write to `points_credits` in a statement that appends its returned rows to the ledger,
 * updates the balance and notifies the user's devices. $1 is the user and $2 the time.
 */
function prepareCreditWrite(creditWrite: string): PreparedQuery<object> {
  return prepareQuery(`
    with changed as (${creditWrite}), appended as (
      insert into points_transactions (user_id, created_at, delta, reason, ref_id, date)
      select $1, $2, delta, reason, ref_id, date from changed
    )
    update users set points = points + (select sum(delta) from changed)
    where id = $1 and exists (table changed)
    returning pg_notify('${LIVE_CHANNEL}', json_build_object(
      'userIds', array[id], 'event', json_build_object('topic', '${ACCOUNT_TOPIC}'))::text)`);
}

const insertCredits = prepareCreditWrite(`
  insert into points_credits (user_id, reason, ref_id, points, date, time_zone)
  select $1::uuid, * from json_to_recordset($3) as credit(reason text, "refId" text, points int, date date, "timeZone" text)
  on conflict do nothing
  returning *, points as delta`);

const deleteCredits = prepareCreditWrite(`
  delete from points_credits
  where user_id = $1 and ref_id = any($4) and (reason, ref_id) in (select * from unnest($3::text[], $4::text[]))
  returning *, -points as delta`);

/** Skips each of `credits` that the user already has. */
export async function addCredits(
  transaction: Transaction,
  userId: string,
  credits: readonly (Credit & { timeZone?: string })[],
  timeMs: number,
): Promise<void> {
  if (credits.length === 0) return;
  const rows = credits.map((credit) => ({ ...credit, points: POINTS_BY_REASON[credit.reason] }));
  await insertCredits(transaction, [userId, new Date(timeMs), JSON.stringify(rows)]);
}

/** Skips each of `credits` that the user does not have. The balance may become negative. */
export async function reverseCredits(
  transaction: Transaction,
  userId: string,
  credits: readonly CreditKey[],
  timeMs: number,
): Promise<void> {
  if (credits.length === 0) return;
  await deleteCredits(transaction, [
    userId,
    new Date(timeMs),
    credits.map(({ reason }) => reason),
    credits.map(({ refId }) => refId),
  ]);
}

/** The caller holds `lockAccount` and has checked the balance. */
export async function debitPoints(
  transaction: Transaction,
  userId: string,
  { price, refId }: { price: number; refId: string },
  timeMs: number,
): Promise<void> {
  await transaction
    .insert(pointsTransactions)
    .values({ userId, delta: -price, reason: 'redeem', refId, createdAt: new Date(timeMs) });
  await transaction
    .update(users)
    .set({ points: sql`${users.points} - ${price}` })
    .where(eq(users.id, userId));
  await publishLiveEvent(transaction, [userId], { topic: ACCOUNT_TOPIC });
}

const selectTransactions = preparePageQuery<
  Omit<PointsTransaction, 'createdAt'> & { createdAt: Date }
>(
  `select id as position, id::float8, delta, reason, ref_id as "refId", date::text, created_at as "createdAt"
  from points_transactions where user_id = $1`,
  1,
  HISTORY_PAGE_SIZE,
);

export async function listTransactions(
  database: Database,
  userId: string,
  cursor: string | undefined,
): Promise<Page<PointsTransaction>> {
  const { items, nextCursor } = await selectTransactions(database, [userId], cursor);
  return {
    items: items.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() })),
    nextCursor,
  };
}
