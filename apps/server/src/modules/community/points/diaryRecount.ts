import {
  getEligibleDateRange,
  listDayCredits,
  LOGGED_DAY_MEAL_COUNT,
  MAX_CREDITED_ENTRY_COUNT,
  type DaySummary,
} from '@tarelka/core/community/points/rules';
import type { LocalDate } from '@tarelka/core/platform/common/dates';
import type { Transaction } from '../../../database/connection';
import { prepareQuery } from '../../../database/preparedQuery';
import type { ChangeConsumer, RecordChange, ServerContext } from '../../../serverModule';
import { loadTargetResolvers } from '../../diary/targets/repository';
import type { SessionUser } from '../../platform/sessions/sessionRepository';
import { addCredits, reverseCredits, type CreditKey } from './ledgerRepository';

const DAY_CREDITS = `points_credits where user_id = "userId" and date = day and reason in ('meal', 'dayLogged')`;

/** The range is present on an entry's first arrival. */
interface ChangedEntry {
  id: string;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  date: LocalDate | null;
  meal: string;
  kcal: number;
  createdAt: string;
}

interface DiaryEvent {
  entries: ChangedEntry[];
  dates: LocalDate[];
  targetDates: LocalDate[];
}

const saveEntries = prepareQuery(`
  insert into eligible_entries (user_id, entry_id, min_date, max_date, date, meal, kcal, created_at)
  select "userId", id, coalesce("minDate", min_date), coalesce("maxDate", max_date), date, meal, kcal, "createdAt"
  from json_to_recordset($1)
    as entry("userId" uuid, id uuid, "minDate" date, "maxDate" date, date date, meal text, kcal numeric, "createdAt" timestamptz)
  left join lateral (
    select min_date, max_date from eligible_entries where "minDate" is null and entry_id = id and user_id = "userId" limit 1
  ) stored on true
  where coalesce("minDate", min_date) is not null
  on conflict (entry_id, user_id) do update set date = excluded.date, meal = excluded.meal, kcal = excluded.kcal`);

/** Skips a day that has every credit, unless it can lose one. */
const summarizeDays = prepareQuery<
  Omit<DaySummary, 'targetKcal'> & { userId: string; credits: CreditKey[] }
>(`
  select "userId", day::text as date, totals.*,
    (select coalesce(json_agg(json_build_object('reason', reason, 'refId', ref_id)), '[]') from ${DAY_CREDITS}) as credits
  from json_to_recordset($1) as requested("userId" uuid, day date, "canLoseCredit" boolean), lateral (
    select coalesce((array_agg(entry_id order by created_at, entry_id))[:${MAX_CREDITED_ENTRY_COUNT}], '{}') as "entryIds",
      count(distinct meal collate "C")::int as "mealCount", coalesce(sum(kcal), 0)::float8 as kcal
    from eligible_entries where user_id = "userId" and date = day and date between min_date and max_date
  ) totals
  where "canLoseCredit" or (select count(*) from ${DAY_CREDITS}) <= ${MAX_CREDITED_ENTRY_COUNT}
  order by day`);

/** The earliest targets also apply to the dates before them. */
const selectDatesUnderTargets = prepareQuery<{ date: LocalDate }>(`
  select distinct date::text from eligible_entries
  where user_id = $1 and date >= case when exists (
    select from target_changes where scope_id = $1 and not deleted and date < $2
    union all select from dated_targets where scope_id = $1 and not deleted and date < $2
  ) then $2 else '-infinity' end`);

function subtractCredits<Item extends CreditKey>(
  userId: string,
  credits: readonly Item[],
  excludedCredits: readonly CreditKey[],
): (Item & { userId: string })[] {
  const excludedRefIds = new Set(excludedCredits.map(({ refId }) => refId));
  return credits
    .filter(({ refId }) => !excludedRefIds.has(refId))
    .map((credit) => ({ ...credit, userId }));
}

function createDiaryEvent(
  changes: readonly RecordChange[],
  user: SessionUser,
  timeMs: number,
): DiaryEvent | null {
  const dates = new Set<LocalDate>();
  const targetDates: LocalDate[] = [];
  const entries: ChangedEntry[] = [];
  for (const { table, id, previous, current } of changes) {
    if (table === 'targetChanges' || table === 'datedTargets')
      targetDates.push(current.date, (previous ?? current).date);
    if (table !== 'diaryEntries') continue;
    const range = previous ? null : getEligibleDateRange(current, timeMs, user.timeZone);
    if (!previous && !range) continue;
    const { date, meal, content, createdAt, deleted } = current;
    const counted = deleted ? { date: null, kcal: 0 } : { date, kcal: content.nutrients.kcal ?? 0 };
    entries.push({ id, ...range, ...counted, meal, createdAt });
    dates.add(date).add((previous ?? current).date);
  }
  return dates.size + targetDates.length > 0 ? { entries, dates: [...dates], targetDates } : null;
}

async function listAffectedDates(
  transaction: Transaction,
  userId: string,
  events: readonly DiaryEvent[],
): Promise<Set<LocalDate>> {
  const [firstTargetDate] = events.flatMap(({ targetDates }) => targetDates).sort();
  const rows = firstTargetDate
    ? await selectDatesUnderTargets(transaction, [userId, firstTargetDate])
    : [];
  return new Set([...events.flatMap(({ dates }) => dates), ...rows.map(({ date }) => date)]);
}

/** Recounts the dates that the events affect and appends the difference to the ledger. */
async function recountDiaryPoints(
  transaction: Transaction,
  { clock }: ServerContext,
  eventsByUserId: ReadonlyMap<string, DiaryEvent[]>,
): Promise<void> {
  const entries = [];
  const requestedDays = [];
  for (const [userId, events] of eventsByUserId) {
    const entriesById = new Map<string, ChangedEntry & { userId: string }>();
    let canLoseCredit = events.some(({ targetDates }) => targetDates.length > 0);
    for (const entry of events.flatMap((event) => event.entries)) {
      entriesById.set(entry.id, { ...entriesById.get(entry.id), ...entry, userId });
      canLoseCredit ||= !entry.minDate;
    }
    for (const entry of entriesById.values()) entries.push(entry);
    for (const day of await listAffectedDates(transaction, userId, events))
      requestedDays.push({ userId, day, canLoseCredit });
  }
  if (requestedDays.length === 0) return;

  await saveEntries(transaction, [JSON.stringify(entries)]);
  const summaries = await summarizeDays(transaction, [JSON.stringify(requestedDays)]);
  const userIds = summaries.flatMap(({ userId, mealCount }) =>
    mealCount >= LOGGED_DAY_MEAL_COUNT ? userId : [],
  );
  const targetResolvers = await loadTargetResolvers(transaction, [...new Set(userIds)]);
  const days = summaries.map((day) => ({
    ...day,
    targetKcal: targetResolvers.get(day.userId)?.(day.date)?.values.kcal ?? null,
  }));
  const reversed = days.flatMap((day) =>
    subtractCredits(day.userId, day.credits, listDayCredits(day)),
  );
  const added = days.flatMap((day) =>
    subtractCredits(day.userId, listDayCredits(day), day.credits),
  );
  const timeMs = clock.getTime();
  // An entry that moved to another date is in both lists, so its reversal must be stored first.
  await reverseCredits(transaction, reversed, timeMs);
  await addCredits(transaction, added, timeMs);
}

export const diaryPointsConsumer: ChangeConsumer<DiaryEvent> = {
  name: 'diaryPoints',
  createEvent: createDiaryEvent,
  consumeEvents: recountDiaryPoints,
};
