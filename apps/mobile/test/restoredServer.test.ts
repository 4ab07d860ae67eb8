import { execFileSync } from 'node:child_process';
import { getAccountEndpoint, updateAccountEndpoint } from '@tarelka/core/account/auth/endpoints';
import {
  listBlockedEndpoint,
  setBlockEndpoint,
} from '@tarelka/core/community/feed/memberEndpoints';
import {
  deleteMessageEndpoint,
  joinGroupEndpoint,
  listMessagesEndpoint,
  removeGroupMemberEndpoint,
  updateGroupEndpoint,
} from '@tarelka/core/community/groups/endpoints';
import { removeMemberEndpoint } from '@tarelka/core/cooking/household/endpoints';
import { MINUTE_MS } from '@tarelka/core/platform/common/clock';
import { deleteAccountEndpoint } from '@tarelka/core/userData/accountDeletion/endpoints';
import { createSampleEntry } from '@tarelka/dev-fakes/sampleRecords/diary';
import { createSampleRecipe } from '@tarelka/dev-fakes/sampleRecords/recipes';
import {
  createMembers,
  createSampleGroup,
  sendSampleMessage,
} from '@tarelka/dev-server/sampleCommunity';
import { addHouseholdMember } from '@tarelka/dev-server/samplePlans';
import { startTestServer } from '@tarelka/dev-server/testServer';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { countOutboxEntries } from '../src/repositories/platform/sync/outbox';
import { createApiClient } from '../src/services/platform/api/apiClient';
import { syncRecords } from '../src/services/platform/sync/syncRecords';
import { openTestDevice } from './testDevice';

const server = await startTestServer();
afterAll(() => server.close());

/** Dumps the database. The result starts a server on that dump and the current media directory. */
function createBackup() {
  const { DATABASE_URL, MEDIA_DIRECTORY, SECRET_KEY } = server.environment;
  const script = execFileSync('pg_dump', ['--inserts', '--no-owner', DATABASE_URL], {
    encoding: 'utf8',
    maxBuffer: 1e8,
  });
  return async function restoreBackup() {
    await server.runJobs();
    const restored = await startTestServer({
      databaseDump: script.replace(/^\\.*/gm, ''),
      environment: { MEDIA_DIRECTORY, SECRET_KEY },
      timeMs: server.clock.getTime() + MINUTE_MS,
    });
    onTestFinished(restored.close);
    return restored;
  };
}

async function openDevice(user, operation = async () => {}) {
  server.clock.advanceTime(MINUTE_MS);
  const device = await openTestDevice(server, user);
  await device.syncRecords();
  await device.records.runWrite(operation);
  await device.syncRecords();
  return device;
}

async function signInAndSync(restored, { id, email }, { records }) {
  const user = await restored.createUser({ email, profile: null });
  expect(user.id).toBe(id);
  await syncRecords(records, createApiClient({ baseUrl: restored.url, token: user.token }));
  expect(await countOutboxEntries(records.database)).toEqual({ pendingCount: 0, rejectedCount: 0 });
  return user;
}

test('nobody regains access that they lost after the backup', async () => {
  const [host, member, leaver] = await createMembers(server.fastify, 'Anna', 'Boris', 'Clara');
  await addHouseholdMember(host, member);
  await host.saveRecords('recipes', [createSampleRecipe()], 'household');
  const group = await createSampleGroup(host, [member]);
  const closedGroup = await createSampleGroup(host, [], { isPublic: true });
  await host.callEndpoint(updateAccountEndpoint, { body: { aiConsent: true } });
  const messageId = await sendSampleMessage(host, group.id, 'Deleted');
  const memberDevice = await openDevice(member);
  const restoreBackup = createBackup();

  await host.callEndpoint(removeMemberEndpoint, { params: member });
  await host.callEndpoint(removeGroupMemberEndpoint, {
    params: { id: group.id, userId: member.id },
  });
  await host.callEndpoint(deleteMessageEndpoint, { params: { id: messageId } });
  await host.callEndpoint(setBlockEndpoint, { params: member, body: { isBlocked: true } });
  await host.callEndpoint(updateGroupEndpoint, {
    params: closedGroup,
    body: { name: 'Lunch club', description: '', iconId: 'salad', isPublic: false },
  });
  await host.callEndpoint(updateAccountEndpoint, { body: { aiConsent: false } });
  await leaver.callEndpoint(deleteAccountEndpoint, { body: {} });
  const hostDevice = await openDevice(host, (writer) =>
    writer.saveRecords('recipes', [createSampleRecipe()], 'household'),
  );

  const restored = await restoreBackup();
  for (const { token } of [host, leaver])
    await expect(
      createApiClient({ baseUrl: restored.url, token }).callEndpoint(getAccountEndpoint, {}),
    ).rejects.toMatchObject({ status: 401 });
  expect((await restored.createUser({ email: leaver.email })).id).not.toBe(leaver.id);
  const restoredHost = await signInAndSync(restored, host, hostDevice);
  const restoredMember = await signInAndSync(restored, member, memberDevice);
  expect(await hostDevice.records.listRecords('recipes')).toHaveLength(2);
  expect(await memberDevice.records.listRecords('recipes')).toEqual([]);
  expect(await restoredHost.getSessionUser()).toMatchObject({ aiConsent: false });
  for (const [endpoint, params] of [
    [listMessagesEndpoint, group],
    [joinGroupEndpoint, group],
    [joinGroupEndpoint, closedGroup],
  ])
    await expect(restoredMember.callEndpoint(endpoint, { params })).rejects.toMatchObject({
      status: 404,
    });
  expect((await restoredHost.callEndpoint(listMessagesEndpoint, { params: group })).items).toEqual(
    [],
  );
  expect((await restoredHost.callEndpoint(listBlockedEndpoint, {})).items).toMatchObject([
    { id: member.id },
  ]);
});

test('accounts and household joins from after the backup return with their devices', async () => {
  const [host, member] = [await server.createUser(), await server.createUser()];
  const [recipeId] = await member.saveRecords('recipes', [createSampleRecipe()], 'household');
  const restoreBackup = createBackup();

  const newcomer = await server.createUser();
  for (const user of [member, newcomer]) await addHouseholdMember(host, user);
  const memberDevice = await openDevice(member, (writer) =>
    writer.updateRecord('recipes', recipeId, { title: 'Edited after joining' }),
  );
  const newcomerDevice = await openDevice(newcomer, (writer) =>
    writer.saveRecords('diaryEntries', [createSampleEntry()]),
  );

  const restored = await restoreBackup();
  await signInAndSync(restored, member, memberDevice);
  const newDevice = await openTestDevice(
    restored,
    await signInAndSync(restored, newcomer, newcomerDevice),
  );
  await newDevice.syncRecords();
  for (const table of ['diaryEntries', 'profiles'])
    expect(await newDevice.records.listRecords(table)).toHaveLength(1);
  for (const { records } of [memberDevice, newDevice])
    expect(await records.listRecords('recipes')).toMatchObject([{ title: 'Edited after joining' }]);
});
