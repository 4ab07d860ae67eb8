import { z } from 'zod';
import { groupBy } from '../../platform/common/collections';
import { sumBy } from '../../platform/common/numbers';
import { EARNING_REASONS } from './rules';

export const LEDGER_REASONS = [...EARNING_REASONS, 'redeem'] as const;

export const pointsTransactionSchema = z.object({
  id: z.int(),
  /** Negative for a redemption or the reversal of a credit. */
  delta: z.int(),
  reason: z.enum(LEDGER_REASONS),
  refId: z.string(),
  date: z.string().nullable(),
  createdAt: z.iso.datetime(),
});
export type PointsTransaction = z.infer<typeof pointsTransactionSchema>;

function mergeMealTransactions(
  transactions: readonly PointsTransaction[],
  getGroupKey: (transaction: PointsTransaction) => string | number,
): PointsTransaction[] {
  const groups = groupBy(transactions, (transaction) =>
    transaction.reason === 'meal'
      ? `${transaction.date}/${getGroupKey(transaction)}`
      : transaction.id,
  );
  return [...groups.values()].flatMap((group) => {
    const delta = sumBy(group, (transaction) => transaction.delta);
    return group[0] && delta !== 0 ? [{ ...group[0], delta }] : [];
  });
}

/**
 * Condenses the ledger for display: a credit that passed from one entry to another is dropped,
 * and each date keeps one row of meal credits and one of meal reversals.
 */
export function summarizeHistory(transactions: readonly PointsTransaction[]): PointsTransaction[] {
  const netTransactions = mergeMealTransactions(transactions, ({ createdAt }) => createdAt);
  return mergeMealTransactions(netTransactions, ({ delta }) => Math.sign(delta));
}
