import { groupBy } from '@tarelka/core/platform/common/collections';
import { runTransaction, type Transaction } from '../../../database/connection';
import { prepareQuery } from '../../../database/preparedQuery';
import type { ChangeConsumer, RecordChange, ServerContext } from '../../../serverModule';
import type { SessionUser } from '../sessions/sessionRepository';
import { lockAvailableScopes, lockScopes } from './scopeRepository';

interface EventRow {
  userId: string;
  /** By consumer name. */
  events: Record<string, unknown>;
}

const dequeueEvents = prepareQuery<EventRow>(`
  with cleared as (update scopes set change_events = null where id = any($1) and change_events is not null)
  select id as "userId", jsonb_array_elements(change_events) as events from scopes where id = any($1)`);

function listConsumers({ modules }: ServerContext): ChangeConsumer[] {
  return modules.flatMap(({ changeConsumer }) => changeConsumer ?? []);
}

/** Returns null when `changes` concern no consumer. */
export function createChangeEvents(
  context: ServerContext,
  user: SessionUser,
  changes: readonly RecordChange[],
): EventRow['events'] | null {
  const timeMs = context.clock.getTime();
  const entries = listConsumers(context)
    .map((consumer) => [consumer.name, consumer.createEvent(changes, user, timeMs)] as const)
    .filter(([, event]) => event !== null);
  return entries.length > 0 ? Object.fromEntries(entries) : null;
}

/** Consumes the stored events of `userIds`, whose scopes must be locked, followed by `newRows`. */
export async function consumeChangeEvents(
  transaction: Transaction,
  context: ServerContext,
  userIds: readonly string[],
  newRows: readonly EventRow[] = [],
): Promise<void> {
  const rows = [...(await dequeueEvents(transaction, [userIds])), ...newRows];
  for (const consumer of listConsumers(context)) {
    const rowsByUserId = groupBy(
      rows.filter(({ events }) => consumer.name in events),
      ({ userId }) => userId,
    );
    const eventsByUserId = new Map(
      [...rowsByUserId].map(([userId, userRows]) => [
        userId,
        userRows.map(({ events }) => events[consumer.name]),
      ]),
    );
    if (eventsByUserId.size > 0) await consumer.consumeEvents(transaction, context, eventsByUserId);
  }
}

/** Consumes the stored events of the users whose scopes `lockUsers` locks. After a failure they remain. */
async function flushEvents(
  context: ServerContext,
  lockUsers: (transaction: Transaction) => Promise<string[]>,
): Promise<string[]> {
  try {
    return await runTransaction(
      context.database,
      async (transaction) => {
        const userIds = await lockUsers(transaction);
        await consumeChangeEvents(transaction, context, userIds);
        return userIds;
      },
      { reusesPlans: true },
    );
  } catch (error) {
    context.logger.error({ err: error }, 'consuming change events failed');
    return [];
  }
}

export async function flushUserEvents(context: ServerContext, userId: string): Promise<void> {
  await flushEvents(context, async (transaction) => [
    ...(await lockScopes(transaction, [userId])).keys(),
  ]);
}

/** Shares one transaction. A locked scope or a failure moves a user to a transaction of their own. */
export async function flushEventBatch(
  context: ServerContext,
  userIds: readonly string[],
): Promise<void> {
  const flushedIds = await flushEvents(context, async (transaction) =>
    (await lockAvailableScopes(transaction, [userIds])).map(({ id }) => id),
  );
  for (const userId of userIds)
    if (!flushedIds.includes(userId)) await flushUserEvents(context, userId);
}
