import { deriveRecordId } from '@tarelka/core/platform/sync/registry';
import { createSampleEntry } from '@tarelka/dev-fakes/sampleRecords/diary';
import { expect, test } from 'vitest';
import { importFile, previewFile, startImportServer } from '../../../../test/importSession';
import { listExerciseLogs } from '../../../repositories/health/workouts/exerciseLogRepository';
import { getSession } from '../../platform/sessions/sessionStore';
import { syncNow } from '../../platform/sync/syncStore';
import { exportDiary } from '../export/diaryExport';
import { undoImport } from './importStore';

const { server, sharedFiles, signInAs } = await startImportServer();

const createSummary = (kcal: number) => `Date,Energy (kcal),Completed\n2025-05-06,${kcal},true`;
const createServings = (...foods: string[]) =>
  `Day,Group,Amount,Food Name,Energy (kcal)\n${foods.map((food) => `2025-05-06,Lunch,1 cup,${food}\n`).join('')}`;

async function listKcal() {
  const entries = await getSession().records.listRecords('diaryEntries');
  return entries
    .map(({ content }) => content.nutrients.kcal)
    .sort((first, second) => first - second);
}

test('foods reduce an imported total to its remainder, and undo restores it', async () => {
  await signInAs(await server.createUser());
  const summary = await importFile(createSummary(1850));
  const servings = await importFile(createServings('Soup,294', 'Bread,200'));
  expect(await listKcal()).toEqual([200, 294, 1356]);
  expect((await previewFile(createSummary(1850))).records).toEqual([]);
  const feast = await importFile(createServings('Cake,2000'));
  expect(await listKcal()).toEqual([0, 200, 294, 2000]);
  await syncNow();
  await undoImport(feast.id);
  await undoImport(servings.id);
  expect(await listKcal()).toEqual([1850]);
  await undoImport(summary.id);
  expect(await listKcal()).toEqual([]);
});

test('a total that follows its foods adds only the remainder', async () => {
  await signInAs(await server.createUser());
  await importFile(createServings('Soup,494'));
  await importFile(createSummary(1850));
  expect(await listKcal()).toEqual([494, 1356]);
});

test('on another device, a newer export updates entries unless they were edited or deleted', async () => {
  const user = await server.createUser();
  const records = await signInAs(user);
  await importFile(createServings('Soup,600', 'Bread,200', 'Tea,30'));
  await importFile('Date,Meal,Calories\n2025-05-07,Dinner,180');
  await undoImport((await importFile(createServings('Plum,25'))).id);
  const [, bread, tea] = await records.listRecords('diaryEntries');
  await records.runWrite(async (writer) => {
    await writer.updateRecord('diaryEntries', bread.id, { meal: 'dinner' });
    await writer.deleteRecords('diaryEntries', [tea.id]);
  });
  await syncNow();

  await signInAs(user);
  const newerExport = createServings('Soup,400', 'Bread,250', 'Tea,35', 'Plum,25');
  expect(await previewFile(newerExport)).toMatchObject({
    updatedCount: 1,
    choiceCounts: { deleted: 1 },
    skippedItems: [{ reason: 'editedHere', text: 'Bread' }],
  });
  await importFile(newerExport);
  await importFile('Date,Meal,Calories\n2025-05-07,Dinner,430');
  expect(await listKcal()).toEqual([25, 200, 400, 430]);
  await importFile(newerExport, { restoresDeleted: true });
  expect(await listKcal()).toEqual([25, 35, 200, 400, 430]);
});

test('a row inserted above another of the same name is added once', async () => {
  await signInAs(await server.createUser());
  await importFile(createServings('Kiwi,42'));
  await importFile(createServings('Kiwi,84', 'Kiwi,42'));
  await importFile(createServings('Kiwi,84', 'Kiwi,42'));
  expect(await listKcal()).toEqual([42, 84]);
});

test('a food that a newer export lists under another meal moves to it', async () => {
  const records = await signInAs(await server.createUser());
  const olderExport = createServings('Soup,600');
  const newerExport = olderExport.replace('Lunch', 'Dinner');
  await importFile(olderExport);
  await importFile(newerExport);
  expect(await records.listRecords('diaryEntries')).toMatchObject([{ meal: 'dinner' }]);
  expect((await previewFile(newerExport)).records).toEqual([]);
  await importFile(`${newerExport}2025-05-06,Lunch,1 cup,Soup,300\n`);
  expect(await listKcal()).toEqual([300, 600]);
});

test('the diary CSV adds nothing to its own account after entries were edited, moved or deleted', async () => {
  const user = await server.createUser();
  const ids = await user.saveRecords(
    'diaryEntries',
    ['Soup', 'Bread', 'Tea', 'Plum', 'Plum'].map((name) =>
      createSampleEntry({ date: '2025-05-06', meal: 'lunch', name: { en: name, ru: name } }),
    ),
  );
  const records = await signInAs(user);
  await exportDiary();
  const [{ content }] = await records.listRecords('diaryEntries');
  await records.runWrite(async (writer) => {
    await writer.updateRecord('diaryEntries', ids[0], {
      content: { portion: null, nutrients: { ...content.nutrients, kcal: 999 } },
    });
    await writer.updateRecord('diaryEntries', ids[1], { meal: 'dinner' });
    await writer.deleteRecords('diaryEntries', [ids[2]]);
  });
  expect(await previewFile(sharedFiles[0])).toMatchObject({
    records: [],
    choiceCounts: { deleted: 1 },
    skippedItems: [{ reason: 'editedHere', text: 'Soup' }],
  });
});

test('a repeated import keeps an edited or deleted weight, and adds only new past dates', async () => {
  const records = await signInAs(await server.createUser());
  const text = 'Date,Weight (kg)\n2025-05-04,70\n2025-05-05,71\n2025-05-06,72\n';
  await importFile(text);
  const [edited, deleted] = await records.listRecords('weights', { orderBy: 'date' });
  await records.runWrite(async (writer) => {
    await writer.updateRecord('weights', edited.id, { weightKg: 69 });
    await writer.deleteRecords('weights', [deleted.id]);
  });
  await importFile(`${text}2025-05-07,73\n2060-01-01,65\n`);
  const weights = await records.listRecords('weights', { orderBy: 'date' });
  expect(weights.map(({ weightKg }) => weightKg)).toEqual([69, 72, 73]);
});

test('entries with the ids of release 1.0.0 are recognized and updated', async () => {
  const user = await server.createUser();
  const createEntry = (name: string, kcal: number, storedName = name) => ({
    ...createSampleEntry({
      date: '2025-05-06',
      meal: 'lunch',
      name: { en: storedName, ru: storedName },
      inputMethod: 'import',
      content: {
        portion: null,
        nutrients: { kcal, protein: null, carbs: null, fat: null, sugar: null, fiber: null },
      },
    }),
    id: `20250506${deriveRecordId(user.id, 'diaryEntries', `import|cronometer|2025-05-06|lunch|${name}|${kcal}|1`).slice(8)}`,
  });
  await user.saveRecords('diaryEntries', [
    createEntry('Soup', 600),
    createEntry('Bread', 200, 'Rye'),
  ]);
  await signInAs(user);
  await importFile(createServings('Soup,400', 'Bread,200'));
  expect(await listKcal()).toEqual([200, 400]);
});

test('Strong sets reach the exercise history of another device, which imports nothing twice', async () => {
  const text =
    'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps\n2025-02-24 15:10:32,Push,1h,Bench Press (Barbell),1,135,5';
  const user = await server.createUser();
  await signInAs(user);
  await importFile(text);
  await syncNow();
  const { database } = await signInAs(user);
  expect(await previewFile(text)).toMatchObject({ records: [], duplicateCount: 1 });
  expect(await listExerciseLogs(database, 'barbellBenchPress')).toMatchObject([
    { date: '2025-02-24', sets: [{ weightKg: expect.closeTo(61.235), reps: 5 }] },
  ]);
});
