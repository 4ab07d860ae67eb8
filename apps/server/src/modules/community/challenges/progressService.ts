import {
  computeProgress,
  getChallengePhase,
  GOAL_TYPES,
  MAX_CHALLENGE_DAY_COUNT,
  type GoalType,
} from '@tarelka/core/community/challenges/challenge';
import { CHALLENGES_TOPIC } from '@tarelka/core/community/challenges/endpoints';
import { groupBy } from '@tarelka/core/platform/common/collections';
import { getDateInTimeZone, listDates, type LocalDate } from '@tarelka/core/platform/common/dates';
import { BATCH_ROW_COUNT } from '../../../database/batches';
import { runTransaction, type Transaction } from '../../../database/connection';
import type {
  BatchResult,
  ChangeConsumer,
  RecordChange,
  ServerContext,
} from '../../../serverModule';
import { publishLiveEvent } from '../../platform/live/publisher';
import type { SessionUser } from '../../platform/sessions/sessionRepository';
import { lockScopes } from '../../platform/sync/scopeRepository';
import { createSystemOperation, type Operation } from '../feed/operation';
import { awardCompletion, revokeCompletion } from './completion';
import {
  clearExpiredValues,
  selectDueUsers,
  selectParticipations,
  updateParticipations,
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

type ProgressEvent = ProgressUpdate & { timeZone: string };
type ChangedParticipation = Pick<
  Participation,
  'userId' | 'id' | 'progress' | 'dailyValues' | 'nextValueDate' | 'isCompleted'
> & { wasCompleted: boolean };

/** Returns null when the update changes nothing. */
function applyUpdate(
  participation: Participation,
  { today, reportedDays = [] }: ProgressUpdate & { today: LocalDate },
): ChangedParticipation | null {
  const newValues = { ...participation.recountedValues };
  for (const { date, value } of reportedDays)
    if (getChallengePhase(participation, date) === 'active') newValues[date] = value;
  const dailyValues = { ...participation.dailyValues, ...newValues };
  const { progress, nextValueDate } = computeProgress(participation, dailyValues, today);
  const isUnchanged =
    nextValueDate === participation.nextValueDate &&
    Object.entries(newValues).every(
      ([date, value]) => value === (participation.dailyValues[date] ?? 0),
    );
  if (isUnchanged) return null;
  const { userId, id, goalType, goalValue, isCompleted: wasCompleted } = participation;
  const row = { userId, id, progress, isCompleted: progress >= goalValue, wasCompleted };
  // Step totals are health data, which the server keeps no longer than it needs.
  return row.isCompleted && goalType === 'steps'
    ? { ...row, dailyValues: {}, nextValueDate: null }
    : { ...row, dailyValues, nextValueDate };
}

async function updateProgressOfUsers(
  transaction: Transaction,
  context: ServerContext,
  eventsByUserId: ReadonlyMap<string, ProgressEvent[]>,
): Promise<void> {
  const operation = createSystemOperation(transaction, context);
  const timeMs = operation.now.getTime();
  const updates = [...eventsByUserId].map(([userId, events]) => ({
    userId,
    today: getDateInTimeZone(timeMs, events.at(-1)?.timeZone ?? 'UTC'),
    goalTypes: [...new Set(events.flatMap(({ goalTypes }) => goalTypes))],
    dates: [...new Set(events.flatMap(({ dates = [] }) => dates))],
    reportedDays: events.flatMap(({ reportedDays = [] }) => reportedDays),
  }));
  const participations = groupBy(
    await selectParticipations(transaction, [JSON.stringify(updates)]),
    ({ userId }) => userId,
  );
  const changedRows = updates.flatMap(
    (update) =>
      participations
        .get(update.userId)
        ?.flatMap((participation) => applyUpdate(participation, update) ?? []) ?? [],
  );
  if (changedRows.length === 0) return;
  const userIds = [...new Set(changedRows.map(({ userId }) => userId))];
  await updateParticipations(transaction, [JSON.stringify(changedRows), userIds]);
  await publishLiveEvent(transaction, userIds, { topic: CHALLENGES_TOPIC });
  for (const { userId, id, isCompleted, wasCompleted } of changedRows) {
    if (isCompleted && !wasCompleted) await awardCompletion(operation, userId, id);
    if (!isCompleted && wasCompleted) await revokeCompletion(operation, userId, id);
  }
}

/** Updates the user's challenges and their completions. The user's scope must be locked. */
export function updateProgress(
  transaction: Transaction,
  context: ServerContext,
  { id, timeZone }: Pick<SessionUser, 'id' | 'timeZone'>,
  update: ProgressUpdate,
): Promise<void> {
  return updateProgressOfUsers(transaction, context, new Map([[id, [{ ...update, timeZone }]]]));
}

function listAffectedDates({ table, previous, current }: CountedChange): LocalDate[] {
  // Targets stay in force on the following dates.
  if (table === 'targetChanges' || table === 'datedTargets')
    return listDates(current.date, MAX_CHALLENGE_DAY_COUNT);
  return [current.date, (previous ?? current).date];
}

function createProgressEvent(
  changes: readonly RecordChange[],
  user: SessionUser,
): ProgressEvent | null {
  const countedChanges = changes.filter(
    (change): change is CountedChange =>
      change.table in GOAL_TYPES_BY_TABLE && change.scopeId === user.id,
  );
  if (countedChanges.length === 0) return null;
  const goalTypes = new Set(countedChanges.flatMap(({ table }) => GOAL_TYPES_BY_TABLE[table]));
  const dates = new Set(countedChanges.flatMap(listAffectedDates));
  return { timeZone: user.timeZone, goalTypes: [...goalTypes], dates: [...dates] };
}

export const progressConsumer: ChangeConsumer<ProgressEvent> = {
  name: 'challengeProgress',
  createEvent: createProgressEvent,
  consumeEvents: updateProgressOfUsers,
};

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
