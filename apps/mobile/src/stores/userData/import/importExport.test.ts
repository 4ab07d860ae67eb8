import { getTestTime } from '@tarelka/dev-fakes/testTime';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { getLocalDate } from '@tarelka/core/platform/common/dates';
import { deriveRecordId } from '@tarelka/core/platform/sync/registry';
import { syncRegistry } from '@tarelka/core/shell/syncRegistry/syncRegistry';
import {
  createPaprikaArchive,
  createZipArchive,
  readZipText,
  SAMPLE_TABLES,
} from '@tarelka/dev-fakes/sampleAppExports';
import { createSampleEntry } from '@tarelka/dev-fakes/sampleRecords/diary';
import { createSampleRecipe } from '@tarelka/dev-fakes/sampleRecords/recipes';
import { loadSampleRecords } from '@tarelka/dev-server/loadSampleRecords';
import { createSamplePost } from '@tarelka/dev-server/sampleCommunity';
import { expect, test, vi } from 'vitest';
import {
  ignoreProgress,
  importFile,
  previewFile,
  startImportServer,
} from '../../../../test/importSession';
import { saveWeights } from '../../../repositories/diary/progress/weightRepository';
import { listImports } from '../../../repositories/userData/import/importRepository';
import { syncNow } from '../../platform/sync/syncStore';
import { countUnsyncedItems } from '../../shell/settings/unsyncedItems';
import { exportAllData } from '../export/exportActions';
import { runImport, undoImport } from './importStore';
import { pickFileToImport } from './prepareImport';

const VERSION_1_PATH = new URL(
  '../../../../../../packages/core/test/userData/exportVersion1.json',
  import.meta.url,
);
const { server, sharedFiles, signInAs } = await startImportServer();
const sampleRecords = await loadSampleRecords();

test('imported entries sync, get a meal from its name or time, and earn no points', async () => {
  const user = await server.createUser();
  const records = await signInAs(user);
  await importFile(
    SAMPLE_TABLES.cronometerFoods.replaceAll(/2025-05-\d\d/g, getLocalDate(getTestTime())),
  );
  await syncNow();
  expect(await records.listRecords('diaryEntries')).toMatchObject([
    { meal: 'breakfast', inputMethod: 'import', content: { portion: { per100g: { kcal: 119 } } } },
    { meal: 'snack', content: { portion: null } },
    { meal: 'dinner' },
  ]);
  expect([await countUnsyncedItems(), (await user.getSessionUser()).points]).toEqual([0, 0]);
});

test('a longer export on another device adds only its new rows', async () => {
  const user = await server.createUser();
  await signInAs(user);
  await importFile(SAMPLE_TABLES.loseItFoods);
  await syncNow();
  await signInAs(user);
  const thirdKiwi = SAMPLE_TABLES.loseItFoods.split('\n')[2];
  expect(await previewFile(SAMPLE_TABLES.loseItFoods + thirdKiwi)).toMatchObject({
    duplicateCount: 4,
    recordCounts: { diaryEntries: 1 },
  });
});

test('a total is skipped where the diary or the same archive has the foods', async () => {
  const user = await server.createUser();
  await user.saveRecords('diaryEntries', [
    createSampleEntry({ date: '2025-05-20', meal: 'dinner' }),
  ]);
  await signInAs(user);
  expect((await previewFile(SAMPLE_TABLES.myFitnessPalMeals)).skippedItems).toEqual([
    { reason: 'alreadyLogged', rowNumber: 4, text: '2025-05-20 · Dinner' },
  ]);
  const plan = await previewFile(
    createZipArchive({
      'days.csv': 'Date,Energy (kcal)\n2025-05-05,1700\n2025-05-06,297.5',
      'servings.csv': SAMPLE_TABLES.cronometerFoods,
    }),
  );
  expect(plan.days.map(({ kcal, hasOtherEntries }) => [kcal, hasOtherEntries])).toEqual([
    [96, true],
    [297.5, false],
    [1700, false],
  ]);
});

test('neither an import nor its undo changes a weight that the user entered', async () => {
  const records = await signInAs(await server.createUser());
  const logWeight = (date: string) =>
    records.runWrite((writer) => saveWeights(writer, [{ date, weightKg: 60 }]));
  await logWeight('2025-05-01');
  const plan = await previewFile(
    `Date,Weight (kg)\n${[1, 2, 3, 4, 4].map((day) => `2025-05-0${day},80\n`).join('')}2025-05-05,800`,
  );
  expect(plan.skippedItems.map(({ reason }) => reason)).toEqual(['outOfRange', 'repeatedDate']);
  await logWeight('2025-05-02');
  const { id } = await runImport(plan, ignoreProgress);
  await syncNow();
  await logWeight('2025-05-03');
  await undoImport(id);
  expect(await records.listRecords('weights', { orderBy: 'date' })).toMatchObject(
    [1, 2, 3].map((day) => ({ date: `2025-05-0${day}`, weightKg: 60 })),
  );
  expect(await listImports(records.database)).toEqual([]);
});

test('an interrupted import is listed for undo, and a second run adds the rest', async () => {
  const records = await signInAs(await server.createUser());
  const text = `Date,Name,Quantity,Calories\n${'2025-05-06,Plum,1,30\n'.repeat(600)}`;
  const failAfterFirstBatch = async (fraction: number) =>
    fraction > 0 ? Promise.reject(new Error('stopped')) : undefined;
  await expect(runImport(await previewFile(text), failAfterFirstBatch)).rejects.toThrow('stopped');
  const [{ recordCount }] = await listImports(records.database);
  expect((await importFile(text)).recordCount).toBe(600 - recordCount);
  expect(await records.listRecords('diaryEntries')).toHaveLength(600);
});

test('subscribers are notified once for an import of several batches, also a failed one, and for its undo', async () => {
  const records = await signInAs(await server.createUser());
  const plan = await previewFile(`Date,Food,Calories\n${'2025-05-06,Plum,30\n'.repeat(1600)}`);
  let notificationCount = 0;
  records.database.subscribeToChanges((topics) => {
    if (topics.has('diaryEntries')) notificationCount++;
  });
  const failInLastBatch = async (fraction: number) =>
    fraction > 0.9 ? Promise.reject(new Error('stopped')) : undefined;
  await expect(runImport(plan, failInLastBatch)).rejects.toThrow('stopped');
  expect(notificationCount).toBe(1);
  const [{ id, recordCount }] = await listImports(records.database);
  expect(recordCount).toBe(1500);
  await undoImport(id);
  expect(notificationCount).toBe(2);
});

test.each([
  [null, ['Potato pancakes 2', 'Potato pancakes 3']],
  [new Date('2100-01-01'), []],
])(
  'with 49 recipes and premiumUntil %s, the recipes over the limit are %j',
  async (premiumUntil, expectedTitles) => {
    const user = await server.createUser({ premiumUntil });
    await user.saveRecords(
      'recipes',
      Array.from({ length: 49 }, () => createSampleRecipe()),
    );
    await signInAs(user);
    const { skippedItems } = await previewFile(createPaprikaArchive([{}, {}, {}]));
    expect(skippedItems).toEqual(expectedTitles.map((text) => ({ reason: 'recipeLimit', text })));
  },
);

test('an oversized file is refused without being read', async () => {
  const file = { name: 'film.mp4', byteCount: 2 ** 31, readBytes: vi.fn(), releaseCopy: vi.fn() };
  await signInAs(await server.createUser(), { pickDataFile: async () => file });
  await expect(pickFileToImport()).rejects.toMatchObject({ code: 'data_file_too_large' });
  expect([file.readBytes.mock.calls.length, file.releaseCopy.mock.calls.length]).toEqual([0, 1]);
});

test('an export holds every table and restores into another account under its derived ids', async () => {
  const user = await server.createUser({ profile: null, name: 'Vera', termsAccepted: true });
  const sourceId = randomUUID();
  const samples = {
    ...sampleRecords,
    diaryEntries: createSampleEntry({ photoMediaId: randomUUID() }),
    shoppingSources: {
      id: sourceId,
      content: { kind: 'week', startDate: '2025-05-07', recipes: [] },
    },
    shoppingMarks: { ...sampleRecords.shoppingMarks, sourceId },
  };
  for (const table of syncRegistry.tableNames) await user.saveRecords(table, [samples[table]]);
  await createSamplePost(user, 'My first week');
  await signInAs(user);
  await exportAllData();
  expect(JSON.parse(readZipText(sharedFiles[0], 'tarelka.json'))).toMatchObject({
    version: 2,
    account: { email: user.email },
    records: Object.fromEntries(syncRegistry.tableNames.map((table) => [table, [samples[table]]])),
    readOnly: { posts: [{ body: 'My first week' }] },
  });

  const otherUser = await server.createUser({ profile: null });
  const records = await signInAs(otherUser);
  await importFile(sharedFiles[0]);
  await syncNow();
  const newSourceId = deriveRecordId(
    (await otherUser.getSessionUser()).householdId,
    'shoppingSources',
    '2025-05-05',
  );
  const expectedChanges = {
    profiles: { id: deriveRecordId(otherUser.id, 'profiles', 'profile') },
    weights: { id: deriveRecordId(otherUser.id, 'weights', samples.weights.date) },
    diaryEntries: { inputMethod: 'import', photoMediaId: null },
    shoppingSources: { id: newSourceId },
    shoppingMarks: { sourceId: newSourceId },
  };
  for (const table of syncRegistry.tableNames)
    expect(await records.listRecords(table), table).toMatchObject(
      table === 'planGenerations' ? [] : [{ ...samples[table], ...expectedChanges[table] }],
    );
  expect([await countUnsyncedItems(), (await previewFile(sharedFiles[0])).records]).toEqual([
    0,
    [],
  ]);
});

test('in the same account an export restores only what was deleted, with its photo', async () => {
  const user = await server.createUser();
  const photoMediaId = randomUUID();
  const [id] = await user.saveRecords('diaryEntries', [
    createSampleEntry({ photoMediaId }),
    createSampleEntry(),
  ]);
  const records = await signInAs(user);
  await exportAllData();
  await records.runWrite((writer) => writer.deleteRecords('diaryEntries', [id]));
  expect((await importFile(sharedFiles[0])).recordCount).toBe(1);
  expect(await records.findRecord('diaryEntries', id)).toMatchObject({ photoMediaId });
});

// The file is frozen. When this fails, convert its records in `parseExportDocument`; never edit it.
test('every record of a version 1 export still imports', async () => {
  await signInAs(await server.createUser({ profile: null }));
  const plan = await previewFile(readFileSync(VERSION_1_PATH));
  expect([plan.skippedItems, plan.records.length]).toEqual([[], 20]);
  await runImport(plan, ignoreProgress);
  await syncNow();
  expect(await countUnsyncedItems()).toBe(0);
});
