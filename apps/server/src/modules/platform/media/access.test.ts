import { randomUUID } from 'node:crypto';
import type { ApiError } from '@tarelka/core/platform/api/errors';
import { DAY_MS } from '@tarelka/core/platform/common/clock';
import { getMediaEndpoint } from '@tarelka/core/platform/media/endpoints';
import { createSampleEntry } from '@tarelka/dev-fakes/sampleRecords/diary';
import { createSampleRecipe } from '@tarelka/dev-fakes/sampleRecords/recipes';
import { createSamplePhoto } from '@tarelka/dev-server/samplePhoto';
import { startTestServer } from '@tarelka/dev-server/testServer';
import type { TestUser } from '@tarelka/dev-server/testUser';
import { eq } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { users } from '../sessions/tables';
import { reencodeImage } from './contentValidation';
import { grantSubjectMedia, listSubjectMedia, setMediaReferences } from './references';
import { saveMedia } from './service';

const server = await startTestServer();
const { context } = server;
const { database } = context;
const content = await reencodeImage(await createSamplePhoto(64));
afterAll(() => server.close());

async function uploadPhoto(user: TestUser, id: string = randomUUID()): Promise<string> {
  return (await saveMedia(context, user.id, id, content)).id;
}

function getReadStatus(user: TestUser, id: string): Promise<number> {
  return user.callEndpoint(getMediaEndpoint, { params: { id } }).then(
    () => 200,
    (error: ApiError) => error.status,
  );
}

async function createHousehold(): Promise<[TestUser, TestUser]> {
  const [owner, member] = await Promise.all([server.createUser(), server.createUser()]);
  const { householdId } = await owner.getSessionUser();
  await database.update(users).set({ householdId }).where(eq(users.id, member.id));
  return [owner, member];
}

test('a diary photo is private, also within a household', async () => {
  const [owner, member] = await createHousehold();
  const photoMediaId = await uploadPhoto(owner);
  await owner.saveRecords('diaryEntries', [createSampleEntry({ photoMediaId })]);
  expect(await getReadStatus(owner, photoMediaId)).toBe(200);
  expect(await getReadStatus(member, photoMediaId)).toBe(404);
});

test("naming another user's media id grants nothing, before or after its upload", async () => {
  const [owner, otherUser] = await Promise.all([server.createUser(), server.createUser()]);
  const photoMediaIds = [await uploadPhoto(owner), randomUUID()];
  const subject = { type: 'testPost', id: randomUUID() };
  await otherUser.saveRecords('recipes', [createSampleRecipe({ photoMediaIds })], 'user');
  await setMediaReferences(
    database,
    context,
    await otherUser.getSessionUser(),
    subject,
    photoMediaIds,
  );
  await uploadPhoto(owner, photoMediaIds[1]);
  expect(await Promise.all(photoMediaIds.map((id) => getReadStatus(otherUser, id)))).toEqual([
    404, 404,
  ]);
  expect(await listSubjectMedia(database, subject.type, [subject.id])).toEqual([]);
});

test('household access follows a family recipe through a late upload, deletion and undo', async () => {
  const [owner, member] = await createHousehold();
  const mediaId = randomUUID();
  const recipe = { ...createSampleRecipe({ photoMediaIds: [mediaId] }), id: randomUUID() };
  await owner.saveRecords('recipes', [recipe], 'household');
  await uploadPhoto(owner, mediaId);
  expect(await getReadStatus(member, mediaId)).toBe(200);
  expect(await getReadStatus(await server.createUser(), mediaId)).toBe(404);
  await member.saveRecords('recipes', [{ ...recipe, deleted: true }], 'household');
  expect(await getReadStatus(member, mediaId)).toBe(404);
  await member.saveRecords('recipes', [recipe], 'household');
  expect(await getReadStatus(member, mediaId)).toBe(200);
});

test("access follows another module's rule, and a saved copy outlives the subject", async () => {
  const [owner, viewer, saver] = await Promise.all([
    server.createUser(),
    server.createUser(),
    server.createUser(),
  ]);
  context.modules = [
    ...context.modules,
    { mediaAccessRules: { testLink: async (_, user) => user.id === viewer.id } },
  ];
  const subject = { type: 'testLink', id: randomUUID() };
  const mediaId = await uploadPhoto(owner);
  const getStatuses = () =>
    Promise.all([viewer, saver].map((user) => getReadStatus(user, mediaId)));
  await setMediaReferences(database, context, await owner.getSessionUser(), subject, [mediaId]);
  expect(await getStatuses()).toEqual([200, 404]);
  await grantSubjectMedia(database, subject, saver.id);
  await setMediaReferences(database, context, await owner.getSessionUser(), subject, []);
  expect(await getStatuses()).toEqual([404, 200]);
});

test('a file is deleted after 30 days without a reference', async () => {
  const user = await server.createUser();
  const mediaIds = [await uploadPhoto(user), await uploadPhoto(user)];
  const advanceClockAndDeleteMedia = async (dayCount: number) => {
    server.clock.advanceTime(dayCount * DAY_MS);
    await server.runJobs('deleteUnreferencedMedia');
    const keys = await context.mediaStore.listKeys(user.id);
    return mediaIds.map((id) => keys.join().includes(id));
  };
  await advanceClockAndDeleteMedia(0);
  expect(await advanceClockAndDeleteMedia(29)).toEqual([true, true]);
  await user.saveRecords('diaryEntries', [createSampleEntry({ photoMediaId: mediaIds[0] })]);
  expect(await advanceClockAndDeleteMedia(2)).toEqual([true, false]);
  expect(await getReadStatus(user, mediaIds[1]!)).toBe(404);
});
