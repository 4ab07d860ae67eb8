import { randomUUID } from 'node:crypto';
import { getOverviewEndpoint } from '@tarelka/core/community/feed/memberEndpoints';
import * as endpoints from '@tarelka/core/community/groups/endpoints';
import {
  createMembers,
  createSampleGroup,
  sendSampleMessage,
} from '@tarelka/dev-server/sampleCommunity';
import { startTestServer } from '@tarelka/dev-server/testServer';
import { afterAll, beforeEach, expect, test } from 'vitest';

const NOT_FOUND = { status: 404 };

const server = await startTestServer();
afterAll(() => server.close());

let anna, boris, clara;
beforeEach(async () => {
  [anna, boris, clara] = await createMembers(server.fastify, 'Anna', 'Boris', 'Clara');
});

const listMessages = async (user, group) =>
  (await user.callEndpoint(endpoints.listMessagesEndpoint, { params: group })).items;
const removeMember = (user, group, member) =>
  user.callEndpoint(endpoints.removeGroupMemberEndpoint, {
    params: { id: group.id, userId: member.id },
  });

test('search finds public groups by prefix and inflected form, and never a private one', async () => {
  await createSampleGroup(anna, [], {
    name: 'Домашние супы',
    description: 'Свёкла и berries',
    isPublic: true,
  });
  await createSampleGroup(anna, [], { name: 'Секретные супы' });
  const findNames = async (q) =>
    (await boris.callEndpoint(endpoints.searchGroupsEndpoint, { query: { q } })).items.map(
      ({ name }) => name,
    );
  for (const query of ['СУП', 'домашний суп', 'дома', 'свекла', 'berry'])
    expect(await findNames(query), query).toEqual(['Домашние супы']);
  expect(await findNames('секрет')).toEqual([]);
});

test('search pages through the matches among the newest groups and those before them', async () => {
  await server.context.database.$client.query(
    `with inserted as (
      insert into groups (id, name, description, icon_id, is_public, search_text, invite_code, created_at)
      select gen_random_uuid(), n, '', 'soup', n % 50 <> 0, case n % 5 when 0 then ' rowing' else ' chess' end, md5(n::text), now()
      from generate_series(1, 400) n returning id)
    insert into group_members (group_id, user_id, read_position, created_at) select id, $1, 0, now() from inserted`,
    [anna.id],
  );
  const numbers = [];
  let cursor;
  do {
    const page = await boris.callEndpoint(endpoints.searchGroupsEndpoint, {
      query: { q: 'row', cursor },
    });
    numbers.push(...page.items.map(({ name }) => Number(name)));
    cursor = page.nextCursor;
  } while (cursor);
  expect(numbers).toEqual(
    Array.from({ length: 80 }, (_, index) => 400 - 5 * index).filter((number) => number % 50 !== 0),
  );
});

test('a replaced invite link stops working, and its page escapes the name', async () => {
  const group = await createSampleGroup(anna, [], { name: '<b>Cooks</b>' });
  const pageUrl = `${server.url}/link/group/${group.code}`;
  expect(await (await fetch(pageUrl)).text()).toContain('&#60;b&#62;Cooks');
  await anna.callEndpoint(endpoints.resetInviteLinkEndpoint, { params: group });
  await expect(
    boris.callEndpoint(endpoints.acceptGroupInviteEndpoint, { params: group }),
  ).rejects.toMatchObject(NOT_FOUND);
  expect((await fetch(pageUrl)).status).toBe(404);
});

test('a private group cannot become public', async () => {
  const body = { name: 'Open', description: '', iconId: 'soup', isPublic: true };
  await expect(
    anna.callEndpoint(endpoints.updateGroupEndpoint, {
      params: await createSampleGroup(anna),
      body,
    }),
  ).rejects.toMatchObject({ status: 400 });
});

test('a removed member can neither read nor return', async () => {
  const group = await createSampleGroup(anna, [boris], { isPublic: true });
  await removeMember(anna, group, boris);
  for (const endpoint of [
    endpoints.listMessagesEndpoint,
    endpoints.joinGroupEndpoint,
    endpoints.acceptGroupInviteEndpoint,
  ])
    await expect(boris.callEndpoint(endpoint, { params: group })).rejects.toMatchObject(NOT_FOUND);
  await expect(
    boris.callEndpoint(endpoints.getGroupInviteEndpoint, { params: group }),
  ).rejects.toMatchObject({ code: 'removed_from_group' });
});

test('a group passes to the next member and ends with the last', async () => {
  const group = await createSampleGroup(anna, [boris, clara]);
  await removeMember(anna, group, anna);
  expect(await boris.callEndpoint(endpoints.getGroupEndpoint, { params: group })).toMatchObject({
    role: 'owner',
    memberCount: 2,
  });
  expect(
    await clara.callEndpoint(endpoints.listGroupMembersEndpoint, { params: group, query: {} }),
  ).toMatchObject({ items: [{ id: boris.id, isOwner: true }, { id: clara.id }] });
  await Promise.all([boris, clara].map((user) => removeMember(user, group, user)));
  await expect(
    anna.callEndpoint(endpoints.getGroupInviteEndpoint, { params: group }),
  ).rejects.toMatchObject(NOT_FOUND);
});

test('simultaneous retries store one message, and a late retry does not undo its deletion', async () => {
  const group = await createSampleGroup(anna, [boris]);
  const request = { params: group, body: { id: randomUUID(), body: 'Once' } };
  await Promise.all(
    [1, 2, 3, 4].map(() => anna.callEndpoint(endpoints.sendMessageEndpoint, request)),
  );
  expect(await listMessages(boris, group)).toMatchObject([{ body: 'Once' }]);
  await expect(boris.callEndpoint(endpoints.sendMessageEndpoint, request)).rejects.toMatchObject({
    status: 409,
  });
  await anna.callEndpoint(endpoints.deleteMessageEndpoint, { params: request.body });
  await anna.callEndpoint(endpoints.sendMessageEndpoint, request);
  expect(await listMessages(boris, group)).toEqual([]);
});

test('unread counts cover the messages of others since joining, and reading never goes back or ahead', async () => {
  const group = await createSampleGroup(anna);
  await sendSampleMessage(anna, group.id, 'Before joining');
  await boris.callEndpoint(endpoints.acceptGroupInviteEndpoint, { params: group });
  for (const author of [anna, boris, anna])
    await sendSampleMessage(author, group.id, 'After joining');
  expect((await boris.callEndpoint(endpoints.listJoinedGroupsEndpoint, {})).items).toMatchObject([
    { unreadCount: 2, lastMessage: { author: { name: 'Anna' } } },
  ]);
  for (const position of [Number.MAX_SAFE_INTEGER, 0])
    await boris.callEndpoint(endpoints.markMessagesReadEndpoint, {
      params: group,
      body: { position },
    });
  await sendSampleMessage(anna, group.id, 'After reading');
  expect(await boris.callEndpoint(getOverviewEndpoint, {})).toMatchObject({
    unreadMessageCount: 1,
    groupCount: 1,
  });
});

test('each member has one reaction to a message', async () => {
  const group = await createSampleGroup(anna, [boris, clara]);
  const id = await sendSampleMessage(anna, group.id, '', { kind: 'sticker', stickerId: 'party' });
  for (const [user, reactionId] of [
    [boris, 'fire'],
    [boris, 'heart'],
    [clara, 'heart'],
    [anna, 'fire'],
    [anna, null],
  ])
    await user.callEndpoint(endpoints.setMessageReactionEndpoint, {
      params: { id },
      body: { reactionId },
    });
  expect((await listMessages(boris, group))[0].reactions).toEqual([
    { reactionId: 'heart', count: 2, isOwn: true },
  ]);
});
