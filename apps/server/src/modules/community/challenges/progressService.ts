import {
  computeProgress,
  getChallengePhase,
  GOAL_TYPES,
  MAX_CHALLENGE_DAY_COUNT,
  type DailyValues,
  type GoalType,
} from '@tarelka/core/community/challenges/challenge';
import { CHALLENGES_TOPIC } from '@tarelka/core/community/challenges/endpoints';
import { getDateInTimeZone, listDates, type LocalDate } from '@tarelka/core/platform/common/dates';
import { BATCH_ROW_COUNT } from '../../../database/batches';
import { runTransaction, type Transaction } from '../../../database/connection';
import type { BatchResult, RecordChange, ServerContext } from '../../../serverModule';
import { publishLiveEvent } from '../../platform/live/publisher';
import type { SessionUser } from '../../platform/sessions/sessionRepository';
import { lockScopes } from '../../platform/sync/scopeRepository';
import type { Operation } from '../feed/operation';
import { creditChallenge } from '../points/credits';
import {
  clearExpiredValues,
  selectDueUsers,
  selectParticipations,
  updateParticipation,
  type Participation,
} from './progressRepository';
import { getLatestDate } from './schedule';

const GOAL_TYPES_BY_TABLE = {
  diaryEntries: ['loggedDays', 'protein'],
  targetChanges: ['loggedDays'],
  datedTargets: ['loggedDays'],
  waterLogs: ['water'],
  activities: ['workouts', 'activeMinutes'],
} as const;

type CountedChange = Extract<RecordChange, { table: keyof typeof GOAL_TYPES_BY_TABLE }>;

interface ProgressUpdate {
  goalTypes: readonly GoalType[];
  /** The dates to recount from the synced records. */
  dates?: LocalDate[];
  reportedDays?: { date: LocalDate; value: number }[];
}

/** Resolves to whether this update completed the challenge. */
async function saveProgress(
  transaction: Transaction,
  userId: string,
  participation: Participation,
  newValues: DailyValues,
  today: LocalDate,
): Promise<boolean> {
  const dailyValues = { ...participation.dailyValues, ...newValues };
  const { progress, nextValueDate } = computeProgress(participation, dailyValues, today);
  const isUnchanged =
    nextValueDate === participation.nextValueDate &&
    Object.entries(newValues).every(
      ([date, value]) => value === (participation.dailyValues[date] ?? 0),
    );
  if (isUnchanged) return false;
  const isCompleted = progress >= participation.goalValue;
  const storedValues = isCompleted ? [{}, null] : [dailyValues, nextValueDate];
  await updateParticipation(transaction, [
    userId,
    participation.id,
    ...storedValues,
    progress,
    isCompleted,
  ]);
  await publishLiveEvent(transaction, [userId], { topic: CHALLENGES_TOPIC });
  return isCompleted;
}

/** Updates the user's challenges and completes each at most once. The user's scope must be locked. */
export async function updateProgress(
  transaction: Transaction,
  context: ServerContext,
  user: Pick<SessionUser, 'id' | 'timeZone'>,
  { goalTypes, dates = [], reportedDays = [] }: ProgressUpdate,
): Promise<void> {
  const timeMs = context.clock.getTime();
  const today = getDateInTimeZone(timeMs, user.timeZone);
  for (const participation of await selectParticipations(transaction, [
    user.id,
    today,
    goalTypes,
    dates,
  ])) {
    const newValues = { ...participation.recountedValues };
    for (const { date, value } of reportedDays)
      if (getChallengePhase(participation, date) === 'active') newValues[date] = value;
    if (await saveProgress(transaction, user.id, participation, newValues, today))
      await creditChallenge(transaction, user.id, participation.id, timeMs);
  }
}

function listAffectedDates({ table, previous, current }: CountedChange): LocalDate[] {
  // Targets stay in force on the following dates.
  if (table === 'targetChanges' || table === 'datedTargets')
    return listDates(current.date, MAX_CHALLENGE_DAY_COUNT);
  return [current.date, (previous ?? current).date];
}

export async function recountChangedDates(
  transaction: Transaction,
  context: ServerContext,
  user: SessionUser,
  changes: readonly RecordChange[],
): Promise<void> {
  const countedChanges = changes.filter(
    (change): change is CountedChange =>
      change.table in GOAL_TYPES_BY_TABLE && change.scopeId === user.id,
  );
  if (countedChanges.length === 0) return;
  const goalTypes = new Set(countedChanges.flatMap(({ table }) => GOAL_TYPES_BY_TABLE[table]));
  const dates = new Set(countedChanges.flatMap(listAffectedDates));
  await updateProgress(transaction, context, user, {
    goalTypes: [...goalTypes],
    dates: [...dates],
  });
}

export async function reportSteps(
  { transaction, context, user }: Operation,
  reportedDays: ProgressUpdate['reportedDays'],
): Promise<void> {
  await lockScopes(transaction, [user.id]);
  await updateProgress(transaction, context, user, { goalTypes: ['steps'], reportedDays });
}

/** Counts the records that were logged ahead for dates that have now arrived. */
export async function recountDueProgress(
  context: ServerContext,
  { cursor }: { cursor?: string } = {},
): Promise<BatchResult> {
  const { database, clock } = context;
  const users = await selectDueUsers(database, [getLatestDate(clock.getTime()), cursor]);
  for (const user of users) {
    await runTransaction(database, async (transaction) => {
      await lockScopes(transaction, [user.id]);
      await updateProgress(transaction, context, user, { goalTypes: GOAL_TYPES });
    });
  }
  return { hasMore: users.length === BATCH_ROW_COUNT, cursor: users.at(-1)?.id };
}

/** Deletes the daily values, step totals included, of the challenges that no longer count. */
export async function deleteExpiredValues({
  database,
  clock,
}: ServerContext): Promise<BatchResult> {
  const rows = await clearExpiredValues(database, [getLatestDate(clock.getTime())]);
  return { hasMore: rows.length === BATCH_ROW_COUNT };
}
