import {
  getEligibleDateRange,
  listDayCredits,
  MAX_CREDITED_ENTRY_COUNT,
  LOGGED_DAY_MEAL_COUNT,
  type DaySummary,
} from '@tarelka/core/community/points/rules';
import type { LocalDate } from '@tarelka/core/platform/common/dates';
import type { Transaction } from '../../../database/connection';
import { prepareQuery } from '../../../database/preparedQuery';
import type { RecordChange, ServerContext } from '../../../serverModule';
import { loadTargetResolver } from '../../diary/targets/repository';
import type { SessionUser } from '../../platform/sessions/sessionRepository';
import { addCredits, reverseCredits, type CreditKey } from './ledgerRepository';

const DAY_CREDITS = `points_credits where user_id = $1 and date = day and reason in ('meal', 'dayLogged')`;

/**
 * Stores the changed entries ($2, with ids $3) and summarizes the dates $4. A statement does not
 * see its own writes, so the summary reads the changed entries from RETURNING. Unless $5 says that
 * a credit can be lost, it skips the dates that already have every credit.
 */
const saveAndSummarize = prepareQuery<Omit<DaySummary, 'targetKcal'> & { credits: CreditKey[] }>(`
  with incoming as (
    select * from json_to_recordset($2)
      as entry(id uuid, "minDate" date, "maxDate" date, date date, meal text, kcal numeric, "createdAt" timestamptz)
  ), saved as (
    insert into eligible_entries (user_id, entry_id, min_date, max_date, date, meal, kcal, created_at)
    select $1, id, coalesce(min_date, "minDate"), coalesce(max_date, "maxDate"), date, meal, kcal, "createdAt"
    from incoming left join lateral (
      select min_date, max_date from eligible_entries where entry_id = id and user_id = $1 limit 1
    ) stored on true
    where coalesce(min_date, "minDate") is not null
    on conflict (entry_id, user_id) do update set date = excluded.date, meal = excluded.meal, kcal = excluded.kcal
    returning *
  )
  select day::text as date, totals.*,
    (select coalesce(json_agg(json_build_object('reason', reason, 'refId', ref_id)), '[]') from ${DAY_CREDITS}) as credits
  from unnest($4::date[]) day, lateral (
    select coalesce((array_agg(entry_id order by created_at, entry_id))[:${MAX_CREDITED_ENTRY_COUNT}], '{}') as "entryIds",
      count(distinct meal collate "C")::int as "mealCount", coalesce(sum(kcal), 0)::float8 as kcal
    from (
      select * from eligible_entries where user_id = $1 and entry_id <> all($3::uuid[])
      union all table saved
    ) entries
    where date = day and date between min_date and max_date
  ) totals
  where $5 or (select count(*) from ${DAY_CREDITS}) <= ${MAX_CREDITED_ENTRY_COUNT}
  order by day`);

/** The earliest targets also apply to the dates before them. */
const selectDatesUnderTargets = prepareQuery<{ date: LocalDate }>(`
  select distinct date::text from eligible_entries
  where user_id = $1 and date >= case when exists (
    select from target_changes where scope_id = $1 and not deleted and date < $2
    union all select from dated_targets where scope_id = $1 and not deleted and date < $2
  ) then $2 else '-infinity' end`);

function subtractCredits<Item extends CreditKey>(
  credits: readonly Item[],
  excludedCredits: readonly CreditKey[],
): Item[] {
  const excludedRefIds = new Set(excludedCredits.map(({ refId }) => refId));
  return credits.filter(({ refId }) => !excludedRefIds.has(refId));
}

/** Recounts the dates that `changes` affect and appends the difference to the ledger. */
export async function recountDiaryPoints(
  transaction: Transaction,
  { clock }: ServerContext,
  user: SessionUser,
  changes: readonly RecordChange[],
): Promise<void> {
  const timeMs = clock.getTime();
  const dates = new Set<LocalDate>();
  const targetDates: LocalDate[] = [];
  const entries = [];
  let hasEditedEntries = false;
  for (const { table, id, previous, current } of changes) {
    if (table === 'targetChanges' || table === 'datedTargets')
      targetDates.push(current.date, (previous ?? current).date);
    if (table !== 'diaryEntries') continue;
    const range = previous ? null : getEligibleDateRange(current, timeMs, user.timeZone);
    if (!previous && !range) continue;
    const { date, meal, content, createdAt, deleted } = current;
    const { kcal } = content.nutrients;
    entries.push({ id, ...range, date: deleted ? null : date, meal, kcal: kcal ?? 0, createdAt });
    dates.add(date).add((previous ?? current).date);
    hasEditedEntries ||= previous !== null;
  }
  if (targetDates.length > 0) {
    const rows = await selectDatesUnderTargets(transaction, [user.id, targetDates.sort()[0]]);
    for (const { date } of rows) dates.add(date);
  }
  if (dates.size === 0) return;

  const summaries = await saveAndSummarize(transaction, [
    user.id,
    JSON.stringify(entries),
    entries.map(({ id }) => id),
    [...dates],
    hasEditedEntries || targetDates.length > 0,
  ]);
  const resolveTargets = summaries.some(({ mealCount }) => mealCount >= LOGGED_DAY_MEAL_COUNT)
    ? await loadTargetResolver(transaction, user.id)
    : null;
  const days = summaries.map((day) => ({
    ...day,
    targetKcal: resolveTargets?.(day.date)?.values.kcal ?? null,
  }));
  const reversed = days.flatMap((day) => subtractCredits(day.credits, listDayCredits(day)));
  const added = days.flatMap((day) => subtractCredits(listDayCredits(day), day.credits));
  // An entry that moved to another date is in both lists, so its reversal must be stored first.
  await reverseCredits(transaction, user.id, reversed, timeMs);
  await addCredits(transaction, user.id, added, timeMs);
}
