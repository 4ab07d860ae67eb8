import {
  LATE_SYNC_DAY_COUNT,
  type Challenge,
  type DailyValues,
  type GoalType,
} from '@tarelka/core/community/challenges/challenge';
import type { LocalDate } from '@tarelka/core/platform/common/dates';
import { BATCH_ROW_COUNT } from '../../../database/batches';
import { prepareQuery } from '../../../database/preparedQuery';

const IS_OWN_RECORD = 'r.scope_id = "userId" and r.date = day and not r.deleted';

/** The value of user `userId` on date `day`. Step totals are reported, not derived from records. */
const DAILY_VALUE_SQL: Record<Exclude<GoalType, 'steps'>, string> = {
  loggedDays: `select count(*) from points_credits r
    where r.user_id = "userId" and r.date = day and r.reason = 'dayLogged'`,
  water: `select sum(r.ml) from water_logs r where ${IS_OWN_RECORD}`,
  protein: `select sum((r.content #>> '{nutrients,protein}')::float8) from diary_entries r
    where ${IS_OWN_RECORD} and r.input_method <> 'import'`,
  workouts: `select count(*) from activities r where ${IS_OWN_RECORD}`,
  activeMinutes: `select sum(r.minutes) from activities r where ${IS_OWN_RECORD}`,
};
const DAILY_VALUE_CASES = Object.entries(DAILY_VALUE_SQL)
  .map(([goalType, selection]) => `when '${goalType}' then (${selection})`)
  .join(' ');

export interface Participation extends Pick<
  Challenge,
  'id' | 'goalType' | 'goalValue' | 'startDate' | 'endDate'
> {
  userId: string;
  progress: number;
  isCompleted: boolean;
  nextValueDate: LocalDate | null;
  dailyValues: DailyValues;
  /** Null for a step challenge, and when no requested date lies in the challenge. */
  recountedValues: DailyValues | null;
}

/**
 * For each request in the JSON `$1`, lists the challenges of `userId` that still count on `today`
 * and have one of `goalTypes`, with `dates` recounted. A completion is final after the end date,
 * and at once for steps.
 */
export const selectParticipations = prepareQuery<Participation>(`
  select "userId", c.id, c.goal_type as "goalType", c.goal_value as "goalValue", p.progress,
    p.is_completed as "isCompleted",
    c.start_date::text as "startDate", c.end_date::text as "endDate",
    p.daily_values as "dailyValues", p.next_value_date::text as "nextValueDate",
    (select jsonb_object_agg(day, coalesce(case c.goal_type ${DAILY_VALUE_CASES} end, 0))
      from unnest(dates) day
      where day between c.start_date and c.end_date and c.goal_type <> 'steps') as "recountedValues"
  from json_to_recordset($1) as requested("userId" uuid, today date, "goalTypes" text[], dates date[]),
    lateral (select * from challenge_participants
      where user_id = "userId" and end_date >= today - ${LATE_SYNC_DAY_COUNT} offset 0) p
    join challenges c on c.id = p.challenge_id
  where c.goal_type = any("goalTypes")
    and (not p.is_completed or c.end_date >= today and c.goal_type <> 'steps')`);

export const updateParticipations = prepareQuery(`
  update challenge_participants p
  set daily_values = "dailyValues", next_value_date = "nextValueDate", progress = changed.progress, is_completed = "isCompleted"
  from json_to_recordset($1)
    as changed("userId" uuid, id uuid, "dailyValues" jsonb, "nextValueDate" date, progress int, "isCompleted" boolean)
  where p.user_id = any($2) and p.user_id = "userId" and p.challenge_id = changed.id`);

/** Lists a batch of the users after id `$2` for whom a date with a stored value is on or before date `$1`. */
export const selectDueUsers = prepareQuery<{ id: string; timeZone: string }>(`
  select distinct u.id, u.time_zone as "timeZone"
  from challenge_participants p join users u on u.id = p.user_id
  where p.next_value_date <= $1::date and p.end_date >= $1::date - ${LATE_SYNC_DAY_COUNT + 1}
    and ($2::uuid is null or u.id > $2)
  order by u.id limit ${BATCH_ROW_COUNT}`);

/** `$1` is the latest date of any user; time zones span up to 2 dates before it. */
export const clearExpiredValues = prepareQuery(`
  update challenge_participants set daily_values = '{}', next_value_date = null
  where ctid = any(array(select ctid from challenge_participants
    where end_date < $1::date - ${LATE_SYNC_DAY_COUNT + 2} and daily_values <> '{}' limit ${BATCH_ROW_COUNT}))
  returning true`);
