import { getLocalDate } from '@tarelka/core/platform/common/dates';
import { listPhotoIds } from '@tarelka/core/platform/media/mediaFields';
import { syncRegistry } from '@tarelka/core/shell/syncRegistry/syncRegistry';
import {
  createInviteEndpoint,
  joinHouseholdEndpoint,
} from '@tarelka/core/cooking/household/endpoints';
import { getTestTime } from '@tarelka/dev-fakes/testTime';
import { loadSampleRecords } from '@tarelka/dev-server/loadSampleRecords';
import { uploadSamplePhoto } from '@tarelka/dev-server/sampleCommunity';
import { seedPlanning } from '@tarelka/dev-server/seed/seedPlanning';
import { expect, test } from 'vitest';
import { importFile, previewFile, startImportServer } from '../../../../test/importSession';
import { getServices } from '../../platform/common/servicesStore';
import { downloadMedia } from '../../platform/media/mediaUriStore';
import { syncNow } from '../../platform/sync/syncStore';
import { exportAllData } from '../export/exportActions';

const { server, sharedFiles, signInAs } = await startImportServer();
const sampleRecords = await loadSampleRecords();
const RESTORED_TABLES = syncRegistry.tableNames.filter((table) => table !== 'planGenerations');

/** Saves the sample record of each table, with a distinct photo in each photo field. */
async function saveSampleRecords(user) {
  let edgePixels = 20;
  for (const table of RESTORED_TABLES) {
    const values = { ...sampleRecords[table] };
    for (const field of syncRegistry.tables[table].fieldNames) {
      if (listPhotoIds({ [field]: 'id' }).length === 0) continue;
      const id = await uploadSamplePhoto(server.context, user, ++edgePixels);
      values[field] = field.endsWith('s') ? [id] : id;
    }
    await user.saveRecords(table, [values]);
  }
}

/** Returns all records by id, with natural keys in place of derived ids and bytes in place of photo ids. */
async function readPortableRecords(records, readPhoto) {
  const replacements = new Map([[records.userId, 'user']]);
  const recordsById = {};
  for (const table of RESTORED_TABLES)
    for (const { id, isOwn, inputMethod, ...record } of await records.listRecords(table)) {
      const key = syncRegistry.tables[table].getKey(record);
      if (key) replacements.set(id, `${table}:${key}`);
      for (const photoId of listPhotoIds(record))
        replacements.set(photoId, Buffer.from(await readPhoto(photoId)).toString('base64'));
      recordsById[id] = record;
    }
  const replaceIds = (text) =>
    text.replace(/[\da-f-]{36}/g, (id) =>
      replacements.has(id) ? replaceIds(replacements.get(id)) : id,
    );
  return JSON.parse(replaceIds(JSON.stringify(recordsById)));
}

test('a new account gets every table with its photos and its references between records', async () => {
  const user = await server.createUser({ name: 'Anna' });
  const today = getLocalDate(getTestTime());
  await seedPlanning({ server: server.fastify, today, demoUser: user });
  await saveSampleRecords(user);
  const records = await signInAs(user);
  const [{ id: sourceId }] = (await records.listRecords('shoppingSources')).filter(
    ({ content }) => content.kind === 'week',
  );
  await user.saveRecords('pantryItems', [
    { ...sampleRecords.pantryItems, originKey: `${sourceId}:oats` },
  ]);
  await syncNow();
  const expectedRecords = await readPortableRecords(records, downloadMedia);
  await exportAllData();

  const newRecords = await signInAs(await server.createUser({ profile: null }));
  await importFile(sharedFiles[0]);
  const mediaFiles = getServices().openMediaFiles(newRecords.userId);
  expect(await readPortableRecords(newRecords, (id) => mediaFiles.readBytes(id))).toEqual(
    expectedRecords,
  );
});

test("in a new account, another member's recipe is a copy and their eater has no account", async () => {
  const [user, member] = [await server.createUser(), await server.createUser()];
  await member.callEndpoint(joinHouseholdEndpoint, {
    body: await user.callEndpoint(createInviteEndpoint, {}),
  });
  const [id] = await member.saveRecords('recipes', [sampleRecords.recipes], 'household');
  await member.saveRecords('eaters', [{ ...sampleRecords.eaters, userId: member.id }]);
  await signInAs(user);
  await exportAllData();
  expect((await previewFile(sharedFiles[0], { replacesConflicts: true })).records).toEqual([]);

  const records = await signInAs(await server.createUser());
  await importFile(sharedFiles[0]);
  expect(await records.listRecords('recipes')).toMatchObject([{ sourceRecipeId: id }]);
  expect(await records.listRecords('eaters')).toMatchObject([{ userId: null }]);
});
