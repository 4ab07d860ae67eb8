import type { PointsTransaction } from '@tarelka/core/community/points/history';
import { POINTS_BY_REASON, type Credit } from '@tarelka/core/community/points/rules';
import { ACCOUNT_TOPIC } from '@tarelka/core/platform/api/live';
import type { Page } from '@tarelka/core/platform/api/paging';
import { eq, sql } from 'drizzle-orm';
import type { Database, Transaction } from '../../../database/connection';
import { preparePageQuery } from '../../../database/pageQuery';
import { prepareQuery } from '../../../database/preparedQuery';
import { publishLiveEvent } from '../../platform/live/publisher';
import { users } from '../../platform/sessions/tables';
import { pointsTransactions } from './tables';

const HISTORY_PAGE_SIZE = 60;

export type CreditKey = Pick<Credit, 'reason' | 'refId'>;

type UserCredit<Fields> = Fields & { userId: string };
type CreditWrite = (
  transaction: Transaction,
  rows: readonly object[],
  timeMs: number,
) => Promise<void>;

/**
 * Wraps a write to `points_credits` in a statement that appends its returned rows to the ledger and
 * updates the balances, and notifies the users' devices. $1 is the JSON rows and $2 the time.
 */
function prepareCreditWrite(creditWrite: string): CreditWrite {
  const writeRows = prepareQuery<{ id: string }>(`
    with changed as (${creditWrite}), appended as (
      insert into points_transactions (user_id, created_at, delta, reason, ref_id, date)
      select user_id, $2, delta, reason, ref_id, date from changed
    )
    update users set points = points + (select sum(delta) from changed where user_id = users.id)
    where id = any(array(select user_id from changed))
    returning id`);
  return async (transaction, rows, timeMs) => {
    if (rows.length === 0) return;
    const changedUsers = await writeRows(transaction, [JSON.stringify(rows), new Date(timeMs)]);
    await publishLiveEvent(
      transaction,
      changedUsers.map(({ id }) => id),
      { topic: ACCOUNT_TOPIC },
    );
  };
}

const insertCredits = prepareCreditWrite(`
  insert into points_credits (user_id, reason, ref_id, points, date, time_zone)
  select * from json_to_recordset($1) as credit("userId" uuid, reason text, "refId" text, points int, date date, "timeZone" text)
  on conflict do nothing
  returning *, points as delta`);

const deleteCredits = prepareCreditWrite(`
  delete from points_credits where ctid = any(array(
    select (select ctid from points_credits where ref_id = "refId" and reason = credit.reason and user_id = "userId")
    from json_to_recordset($1) as credit("userId" uuid, reason text, "refId" text)))
  returning *, -points as delta`);

/** Skips each of `credits` that its user already has. */
export function addCredits(
  transaction: Transaction,
  credits: readonly UserCredit<Credit & { timeZone?: string }>[],
  timeMs: number,
): Promise<void> {
  const rows = credits.map((credit) => ({ ...credit, points: POINTS_BY_REASON[credit.reason] }));
  return insertCredits(transaction, rows, timeMs);
}

/** Skips each of `credits` that its user does not have. A balance may become negative. */
export function reverseCredits(
  transaction: Transaction,
  credits: readonly UserCredit<CreditKey>[],
  timeMs: number,
): Promise<void> {
  return deleteCredits(transaction, credits, timeMs);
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
