import { randomUUID } from 'node:crypto';
import { getAccountEndpoint } from '@tarelka/core/account/auth/endpoints';
import { formatInstant, getDateInTimeZone } from '@tarelka/core/platform/common/dates';
import { stampFields } from '@tarelka/core/platform/sync/merge';
import { pullEndpoint, pushEndpoint } from '@tarelka/core/platform/sync/protocol';
import { formatTimestamp } from '@tarelka/core/platform/sync/timestamp';
import { createSampleEntry } from '@tarelka/dev-fakes/sampleRecords/diary';
import { startTestServer } from '@tarelka/dev-server/testServer';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { flushEventBatch } from './changeEvents';

const server = await startTestServer();
const timeMs = server.clock.getTime();
afterAll(() => server.close());

const createUsers = (userCount) =>
  Promise.all(Array.from({ length: userCount }, () => server.createUser({ profile: null })));

async function pushEntry(user, { id = randomUUID(), ...overrides } = {}) {
  const entry = createSampleEntry({
    date: getDateInTimeZone(timeMs, 'UTC'),
    createdAt: formatInstant(timeMs),
    ...overrides,
  });
  const fields = stampFields({ ...entry, deleted: false }, formatTimestamp(timeMs, 0, 'aaaaaaaa'));
  const changes = [{ table: 'diaryEntries', scopeId: user.id, id, ...fields }];
  const { results } = await user.callEndpoint(pushEndpoint, { body: { changes } });
  return results[0].record?.id ?? results[0].rejection.code;
}

test('simultaneous pushes, with retries, give each user their own records, versions and points', async () => {
  await Promise.all(
    (await createUsers(8)).map(async (user) => {
      const ids = [randomUUID(), randomUUID(), randomUUID()].sort();
      const pushedIds = [...ids, ...ids];
      expect(await Promise.all(pushedIds.map((id) => pushEntry(user, { id })))).toEqual(pushedIds);
      const { records, cursors } = await user.callEndpoint(pullEndpoint, { body: { cursors: {} } });
      expect(records.map(({ id }) => id).sort()).toEqual(ids);
      expect(cursors[user.id]).toEqual({ diaryEntries: 3 });
      expect(await user.callEndpoint(getAccountEndpoint, {})).toMatchObject({
        id: user.id,
        points: 6,
      });
    }),
  );
});

test("a record that the database refuses fails no other user's push", async () => {
  const [sender, otherUser] = await createUsers(2);
  await server.context.database.$client.query(
    `alter table diary_entries add check (time <> '03:33')`,
  );
  const id = randomUUID();
  expect(
    await Promise.all([pushEntry(sender, { time: '03:33' }), pushEntry(otherUser, { id })]),
  ).toEqual(['invalid_record', id]);
});

test("a locked scope delays neither another user's push nor their points", async () => {
  const [lockedUser, otherUser] = await createUsers(2);
  const client = await server.context.database.$client.connect();
  onTestFinished(() => client.release(true));
  await client.query(`begin; select from scopes where id = '${lockedUser.id}' for no key update`);
  const id = randomUUID();
  const blockedPush = pushEntry(lockedUser, { id });
  await pushEntry(otherUser);
  const flush = flushEventBatch(server.context, [lockedUser.id, otherUser.id]);
  await expect.poll(() => otherUser.getSessionUser()).toMatchObject({ points: 2 });
  await client.query('commit');
  await flush;
  expect(await blockedPush).toBe(id);
});
