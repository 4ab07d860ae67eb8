import { sendMessageEndpoint } from '@tarelka/core/community/groups/endpoints';
import type { MessageInput } from '@tarelka/core/community/groups/group';
import { ApiError } from '@tarelka/core/platform/api/errors';
import { CONNECTED_TOPIC } from '@tarelka/core/platform/api/live';
import { assertTextAllowed } from '@tarelka/core/platform/common/textFilter';
import { readLocalValue, writeLocalValue } from '../../../repositories/platform/common/localValues';
import { subscribeToLiveTopic } from '../../platform/live/liveStore';
import { uploadMedia } from '../../platform/media/mediaActions';
import { getSession, type Session } from '../../platform/sessions/sessionStore';
import { defineLocalQuery } from '../../platform/sync/defineLocalQuery';
import { refreshOpenChats } from './Chat';

export const OUTBOX_KEY = 'messageOutbox';
const REFUSAL_STATUSES = [400, 403, 404, 409, 410, 413, 415, 422];

export interface PendingMessage extends MessageInput {
  groupId: string;
  /** Why the server refused it. Such a message waits for the user; any other is retried. */
  errorCode: string | null;
}

async function readOutbox(reader: Parameters<typeof readLocalValue>[0]): Promise<PendingMessage[]> {
  return (await readLocalValue<PendingMessage[]>(reader, OUTBOX_KEY)) ?? [];
}

/** The unsent messages of every group, oldest first. */
export const usePendingMessages = defineLocalQuery({
  topics: [OUTBOX_KEY],
  load: ({ database }) => readOutbox(database),
});

/** Replaces message `id` with `replacement` at the end of the outbox, or removes it. */
function replacePendingMessage(
  { records }: Session,
  id: string,
  replacement: PendingMessage | null,
): Promise<void> {
  return records.database.runTransaction(async (transaction) => {
    const others = (await readOutbox(transaction)).filter((message) => message.id !== id);
    await writeLocalValue(transaction, OUTBOX_KEY, replacement ? [...others, replacement] : others);
  });
}

async function deliverMessages(session: Session): Promise<void> {
  for (;;) {
    // The outbox is read again for each message, because the user can discard one meanwhile.
    const message = (await readOutbox(session.records.database)).find(
      ({ errorCode }) => !errorCode,
    );
    if (!message) return;
    const { groupId, errorCode, ...body } = message;
    try {
      if (body.attachment?.kind === 'photo') await uploadMedia(body.attachment.mediaId);
      await session.api.callEndpoint(sendMessageEndpoint, { params: { id: groupId }, body });
      // The stored message must be on screen before the pending one leaves.
      await refreshOpenChats(groupId);
      await replacePendingMessage(session, message.id, null);
    } catch (error) {
      if (!(error instanceof ApiError && REFUSAL_STATUSES.includes(error.status))) throw error;
      await replacePendingMessage(session, message.id, { ...message, errorCode: error.code });
    }
  }
}

/** Sends what an earlier launch left, and retries after each reconnection. Returns the stop function. */
export function startMessageDelivery(session: Session): () => void {
  void session.jobs.registerJob(OUTBOX_KEY, () => deliverMessages(session));
  return subscribeToLiveTopic(CONNECTED_TOPIC, () => session.jobs.scheduleJob(OUTBOX_KEY));
}

/** Resolves once the message is stored on the device. Queueing the same id again retries it. */
export async function queueMessage(message: Omit<PendingMessage, 'errorCode'>): Promise<void> {
  assertTextAllowed([message.body]);
  const session = getSession();
  await replacePendingMessage(session, message.id, { ...message, errorCode: null });
  session.jobs.scheduleJob(OUTBOX_KEY);
}

/** Skips messages to a group that the user can no longer open, where they cannot be discarded. */
export async function countPendingMessages(): Promise<number> {
  const messages = await readOutbox(getSession().records.database);
  return messages.filter(({ errorCode }) => errorCode !== 'not_found').length;
}

export function discardMessage(id: string): Promise<void> {
  return replacePendingMessage(getSession(), id, null);
}
