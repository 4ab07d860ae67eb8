import { IMPORT_LIMITS } from '@tarelka/core/userData/import/limits';
import { readZipText, SAMPLE_FATSECRET_REPORTS } from '@tarelka/dev-fakes/sampleAppExports';
import { createSampleEntry } from '@tarelka/dev-fakes/sampleRecords/diary';
import { createSampleRecipe } from '@tarelka/dev-fakes/sampleRecords/recipes';
import { uploadSamplePhoto } from '@tarelka/dev-server/sampleCommunity';
import { expect, onTestFinished, test } from 'vitest';
import { importFile, previewFile, startImportServer } from '../../../../test/importSession';
import { i18n } from '../../../i18n';
import { findTargets, saveTargetEdit } from '../../../repositories/diary/targets/targetRepository';
import { listMediaIds } from '../../../repositories/platform/media/mediaRepository';
import { getCurrentTime, getToday } from '../../platform/common/clockStore';
import { getServices } from '../../platform/common/servicesStore';
import { downloadMedia } from '../../platform/media/mediaUriStore';
import { exportDiary } from '../export/diaryExport';
import { exportAllData } from '../export/exportActions';
import { undoImport } from './importStore';

const { server, sharedFiles, signInAs } = await startImportServer();

test('another account gets the photos under new ids, each once', async () => {
  const user = await server.createUser();
  const photoMediaId = await uploadSamplePhoto(server.context, user);
  await user.saveRecords('diaryEntries', [createSampleEntry({ photoMediaId })]);
  await user.saveRecords('recipes', [createSampleRecipe({ photoMediaIds: [photoMediaId] })]);
  await signInAs(user);
  const expectedBytes = await downloadMedia(photoMediaId);
  await exportAllData();

  const records = await signInAs(await server.createUser());
  await importFile(sharedFiles[0]);
  const pendingIds = await listMediaIds(records.database, 'pending');
  expect(pendingIds).toEqual([expect.not.stringMatching(photoMediaId)]);
  expect(await records.listRecords('diaryEntries')).toMatchObject([
    { photoMediaId: pendingIds[0] },
  ]);
  expect(await records.listRecords('recipes')).toMatchObject([{ photoMediaIds: pendingIds }]);
  expect(await getServices().openMediaFiles(records.userId).readBytes(pendingIds[0])).toEqual(
    expectedBytes,
  );
  expect((await previewFile(sharedFiles[0])).records).toEqual([]);
});

test('a new account takes the exported targets and weight by default, and undo returns its own', async () => {
  async function createAccount(kcal: number, weightKg: number, delayMs: number) {
    const records = await signInAs(await server.createUser());
    await records.runWrite(async (writer) => {
      await saveTargetEdit(writer, { overrides: { kcal } }, getToday(), getCurrentTime() + delayMs);
      await writer.saveRecords('weights', [{ date: getToday(), weightKg }]);
    });
    return async () => [
      (await findTargets(records, getToday()))?.values.kcal,
      (await records.listRecords('weights'))[0].weightKg,
    ];
  }
  await createAccount(1700, 64, 0);
  await exportAllData();
  const readState = await createAccount(2300, 70, 60_000);

  await importFile(sharedFiles[0], { replacesConflicts: false });
  expect(await readState()).toEqual([2300, 70]);
  const { id } = await importFile(sharedFiles[0]);
  expect(await readState()).toEqual([1700, 64]);
  expect((await previewFile(sharedFiles[0])).records).toEqual([]);
  await undoImport(id);
  expect(await readState()).toEqual([2300, 70]);
});

test('an export over the import limits is split into files that each import', async () => {
  const user = await server.createUser();
  await user.saveRecords(
    'diaryEntries',
    Array.from({ length: 100 }, () => createSampleEntry()),
  );
  await signInAs(user);
  const { rowCount } = IMPORT_LIMITS;
  onTestFinished(() => void Object.assign(IMPORT_LIMITS, { rowCount }));
  IMPORT_LIMITS.rowCount = 60;
  sharedFiles.length = 0;
  await exportAllData();
  const records = await signInAs(await server.createUser());
  for (const file of sharedFiles) await importFile(file);
  expect(await records.listRecords('diaryEntries')).toHaveLength(100);
});

test('times with a numeric offset import as UTC', async () => {
  const user = await server.createUser();
  const createdAt = '2025-05-06T09:30:00.000Z';
  await user.saveRecords('diaryEntries', [createSampleEntry({ createdAt })]);
  await signInAs(user);
  await exportAllData();
  const records = await signInAs(await server.createUser());
  await importFile(readZipText(sharedFiles[0], 'tarelka.json').replaceAll('.000Z"', '+00:00"'));
  expect(await records.listRecords('diaryEntries')).toMatchObject([{ createdAt }]);
});

test.each(['en', 'ru'])(
  'the diary CSV in %s imports with times and micronutrients',
  async (language) => {
    const listValues = async (records) =>
      (await records.listRecords('diaryEntries')).map(({ date, meal, time, name, content }) => [
        date,
        meal,
        time,
        name[language],
        content,
      ]);
    const records = await signInAs(await server.createUser());
    await i18n.changeLanguage(language);
    onTestFinished(async () => void (await i18n.changeLanguage('en')));
    await importFile(SAMPLE_FATSECRET_REPORTS.en);
    await importFile('Date,Time,Food,Calories,Vitamin D (mcg)\n2025-05-20,08:15,+1 egg,70.5,1.1');
    const expectedValues = await listValues(records);
    await exportDiary();
    expect(await previewFile(sharedFiles[0])).toMatchObject({ source: 'tarelka', records: [] });
    const otherRecords = await signInAs(await server.createUser());
    await importFile(sharedFiles[0]);
    expect(await listValues(otherRecords)).toEqual(expectedValues);
  },
);
