import { resolveQuotaDay } from '@tarelka/core/account/ai/quotaDay';
import { MAX_CREDITED_RECIPES_PER_DAY } from '@tarelka/core/community/points/rules';
import type { LocalDate } from '@tarelka/core/platform/common/dates';
import type { Transaction } from '../../../database/connection';
import { prepareQuery } from '../../../database/preparedQuery';
import { lockAccount } from '../../account/premium/accountLock';
import { addCredits, reverseCredits, type CreditKey } from './ledgerRepository';

const selectLatestRecipeDay = prepareQuery<{
  date: LocalDate;
  timeZone: string;
  creditCount: number;
}>(`
  select date::text, time_zone as "timeZone", count(*)::int as "creditCount" from points_credits
  where user_id = $1 and reason = 'recipe' group by points_credits.date, time_zone order by points_credits.date desc limit 1`);

/** Credits `challengeId` once, however often it is called. */
export async function creditChallenge(
  transaction: Transaction,
  userId: string,
  challengeId: string,
  timeMs: number,
): Promise<void> {
  await lockAccount(transaction, userId);
  await addCredits(
    transaction,
    [{ userId, reason: 'challenge', refId: challengeId, date: null }],
    timeMs,
  );
}

/** Credits `recipeId` once, unless the account's day already has the maximum of recipe credits. */
export async function creditPublicRecipe(
  transaction: Transaction,
  userId: string,
  recipeId: string,
  timeMs: number,
): Promise<void> {
  const account = await lockAccount(transaction, userId);
  const [latestDay] = await selectLatestRecipeDay(transaction, [userId]);
  const day = resolveQuotaDay(latestDay, account.timeZone, timeMs);
  if (day === latestDay && latestDay.creditCount >= MAX_CREDITED_RECIPES_PER_DAY) return;
  await addCredits(transaction, [{ ...day, userId, reason: 'recipe', refId: recipeId }], timeMs);
}

/** Has no effect if the user does not have `credit`. */
export async function reverseCredit(
  transaction: Transaction,
  userId: string,
  credit: CreditKey,
  timeMs: number,
): Promise<void> {
  await lockAccount(transaction, userId);
  await reverseCredits(transaction, [{ ...credit, userId }], timeMs);
}
