import {
  getOverviewEndpoint,
  setBlockEndpoint,
} from '@tarelka/core/community/feed/memberEndpoints';
import { randomUUID } from 'node:crypto';
import {
  deleteMessageEndpoint,
  listMessagesEndpoint,
  setMessageReactionEndpoint,
} from '@tarelka/core/community/groups/endpoints';
import { ApiError } from '@tarelka/core/platform/api/errors';
import {
  createMembers,
  createSampleGroup,
  sendSampleMessage,
} from '@tarelka/dev-server/sampleCommunity';
import { startServerProcess } from '@tarelka/dev-server/serverProcess';
import { startTestServer } from '@tarelka/dev-server/testServer';
import { afterAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import WebSocket from 'ws';
import { startTestSession } from '../../../../test/startTestSession';
import { readLocalValue } from '../../../repositories/platform/common/localValues';
import { openLiveConnection } from '../../../services/platform/live/liveConnection';
import { dispatchLiveEvent } from '../../platform/live/liveStore';
import { getSession } from '../../platform/sessions/sessionStore';
import { startCommunityUpdates } from '../feed/liveUpdates';
import { Chat } from './Chat';
import { queueMessage, startMessageDelivery } from './outboxStore';
import { markMessagesRead } from './unreadMessages';

vi.stubGlobal('WebSocket', WebSocket);

// Anna's app talks to `otherProcess`; everyone else writes through `server`.
const server = await startTestServer();
const otherProcess = await startServerProcess(server.environment, 'source');
afterAll(() => otherProcess.stop().then(server.close));

let anna, boris, clara, group;
beforeEach(async () => {
  [anna, boris, clara] = await createMembers(server.fastify, 'Anna', 'Boris', 'Clara');
  group = await createSampleGroup(anna, [boris, clara]);
  return (await startTestSession(otherProcess, anna)).stopSession;
});

/** Resolves to the close function once the socket is subscribed. */
function connectSocket() {
  return new Promise((resolve) => {
    const closeSocket = openLiveConnection(otherProcess.url, anna.token, (event) => {
      dispatchLiveEvent(event);
      resolve(closeSocket);
    });
    onTestFinished(closeSocket);
  });
}

async function openChat() {
  const chat = new Chat(group.id);
  onTestFinished(chat.startUpdates());
  await chat.refreshMessages();
  return { chat, listMessages: () => chat.store.getState().history.items };
}

test('a message sent through one server process reaches a client of another', async () => {
  await connectSocket();
  const { listMessages } = await openChat();
  await sendSampleMessage(boris, group.id, 'Hello');
  await expect.poll(listMessages).toMatchObject([{ body: 'Hello', author: { name: 'Boris' } }]);
});

test('a closed chat counts new messages from their events, except those of a blocked member', async () => {
  const session = getSession();
  const readUnreadCount = async () =>
    (await readLocalValue(session.records.database, 'communityOverview'))?.unreadMessageCount;
  await anna.callEndpoint(setBlockEndpoint, { params: clara, body: { isBlocked: true } });
  await connectSocket();
  onTestFinished(startCommunityUpdates(session));
  await expect.poll(readUnreadCount).toBe(0);
  const callEndpoint = vi.spyOn(session.api, 'callEndpoint');

  for (const member of [clara, anna, boris, boris])
    await sendSampleMessage(member, group.id, 'Hello');
  await expect.poll(readUnreadCount).toBe(2);
  const { items } = await boris.callEndpoint(listMessagesEndpoint, { params: group });
  markMessagesRead(group.id, items[0].position);
  await expect.poll(readUnreadCount).toBe(0);
  expect(callEndpoint.mock.calls.map(([{ path }]) => path)).not.toContain(getOverviewEndpoint.path);
});

test('a client that reconnects misses no message, reaction or deletion', async () => {
  const keptId = await sendSampleMessage(boris, group.id, 'Kept');
  const deletedId = await sendSampleMessage(boris, group.id, 'Deleted');
  const closeSocket = await connectSocket();
  const { listMessages } = await openChat();
  closeSocket();

  const newIds = await Promise.all(
    Array.from({ length: 110 }, (_, index) =>
      sendSampleMessage(index % 2 ? boris : clara, group.id, `Message ${index}`),
    ),
  );
  await boris.callEndpoint(deleteMessageEndpoint, { params: { id: deletedId } });
  await clara.callEndpoint(setMessageReactionEndpoint, {
    params: { id: keptId },
    body: { reactionId: 'heart' },
  });
  expect(listMessages()).toHaveLength(2);

  await connectSocket();
  await expect
    .poll(() =>
      listMessages()
        .map(({ id }) => id)
        .sort(),
    )
    .toEqual([...newIds, keptId].sort());
  expect(listMessages().at(-1).reactions).toMatchObject([{ reactionId: 'heart', count: 1 }]);

  const pagedClient = await openChat();
  while (pagedClient.chat.store.getState().history.nextCursor)
    await pagedClient.chat.loadOlderMessages();
  expect(pagedClient.listMessages()).toEqual(listMessages());
});

test('a reaction to a message older than the loaded page leaves no gap or duplicate', async () => {
  const ids = [];
  for (let index = 0; index < 25; index += 1)
    ids.unshift(await sendSampleMessage(boris, group.id, 'Hello'));
  const { chat, listMessages } = await openChat();
  await chat.setReaction(ids.at(-1), 'fire');
  expect(listMessages()).toHaveLength(20);
  await chat.loadOlderMessages();
  expect(listMessages().map(({ id }) => id)).toEqual(ids);
});

test('a send whose reply is lost is retried without duplicating, and a refused one blocks nothing', async () => {
  const session = getSession();
  let sendCount = 0;
  session.api.http.interceptors.response.use((response) => {
    if (response.config.url.endsWith('/messages') && ++sendCount === 1)
      throw new ApiError(0, 'offline', 'reply was lost');
    return response;
  });
  for (const [groupId, body] of [
    [randomUUID(), 'Refused'],
    [group.id, 'First'],
    [group.id, 'Second'],
  ])
    await queueMessage({ id: randomUUID(), groupId, body, attachment: null });
  onTestFinished(startMessageDelivery(session));

  await expect
    .poll(() => readLocalValue(session.records.database, 'messageOutbox'))
    .toMatchObject([{ body: 'Refused', errorCode: 'not_found' }]);
  expect(sendCount).toBe(3);
  expect((await boris.callEndpoint(listMessagesEndpoint, { params: group })).items).toMatchObject([
    { body: 'Second' },
    { body: 'First' },
  ]);
});
