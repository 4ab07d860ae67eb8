import {
  createPaprikaArchive,
  createZipArchive,
  SAMPLE_TABLES,
} from '@tarelka/dev-fakes/sampleAppExports';
import { createSamplePhoto } from '@tarelka/dev-server/samplePhoto';
import { getButton, getField, getVisibleTestId, getVisibleText } from '../support/actions';
import { getEntryRow, listServerValues } from '../support/diaryActions';
import { expect, test } from '../support/fixtures';
import { chooseFile, downloadFile } from './userDataActions';

test('an import asks about dates and units, adds nothing twice and can be undone', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const page = await openApp({ user, path: '/data' });
  await getButton(page, /^Import from a file/).click();
  await chooseFile(page, 'notes.txt', 'Buy milk');
  await expect(page.getByRole('alert')).toContainText('doesn’t look like an export');

  const archive = createZipArchive({
    'foods.csv': `${SAMPLE_TABLES.macroFactorFoods}soon,09:00,Toast,slice,1.0,30.0,80,1,15,3\n`,
    'weights.csv': SAMPLE_TABLES.myFitnessPalWeights,
  });
  async function openPreview() {
    await chooseFile(page, 'export.zip', archive);
    await expect(getButton(page, 'Continue')).toBeDisabled();
    await page.getByRole('radio', { name: 'May 6, 2025' }).click();
    await getButton(page, 'Continue').click();
    await page.getByRole('radio', { name: 'Pounds' }).click();
    await getButton(page, 'Continue').click();
  }
  await openPreview();
  await expect(page.getByTestId('import-sample')).toContainText(
    /May 6, 2025.*170\skcal.*73\.9\skg/,
  );
  await getButton(page, /^Unreadable date/).click();
  await expect(getVisibleText(page, 'Row 4')).toBeVisible();
  await getButton(page, 'Close').last().click();
  await getButton(page, 'Import').click();
  await getButton(page, 'Done').click();
  const listDates = async (table) =>
    (await listServerValues(server, table, user.id)).map(({ date }) => date).sort();
  await expect.poll(() => listDates('diaryEntries')).toEqual(['2025-05-06', '2025-05-07']);
  await expect.poll(() => listDates('weights')).toEqual(['2025-05-06', '2025-05-20']);

  await getButton(page, /^Import from a file/).click();
  await openPreview();
  await expect(getVisibleText(page, 'Nothing new to import')).toBeVisible();
  await expect(page.getByTestId('import-count-duplicates')).toContainText('4');

  await page.goto('/data');
  await getButton(page, 'Undo the import from MacroFactor').click();
  await getButton(page, 'Remove records').click();
  await expect(getVisibleText(page, 'Import undone')).toBeVisible();
  await expect.poll(() => listDates('diaryEntries')).toEqual([]);
  await expect.poll(() => listDates('weights')).toEqual([]);
});

test('Paprika recipes keep their photo, and those over the free limit are named', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const page = await openApp({ user, path: '/data/import' });
  const photo = Buffer.from(await createSamplePhoto(80)).toString('base64');
  const recipes = [
    { photo_data: photo },
    { photo_data: 'AAAA' },
    ...Array.from({ length: 49 }, () => ({})),
  ];
  await chooseFile(page, 'My recipes.paprikarecipes', createPaprikaArchive(recipes));
  await expect(getVisibleText(page, /1 recipe won’t fit/)).toBeVisible();
  await getButton(page, 'Import all with Premium').click();
  await expect(getVisibleTestId(page, 'paywall')).toBeVisible();
  await page.goBack();
  await getButton(page, 'Import').click();
  await expect(getVisibleText(page, 'Import complete')).toBeVisible();
  await getButton(page, /^Over the free recipe limit/).click();
  await expect(getVisibleText(page, 'Potato pancakes 51')).toBeVisible();
  await expect.poll(() => listServerValues(server, 'recipes', user.id)).toHaveLength(50);
  const countFiles = async (owner = user) =>
    (
      await server.context.database.$client.query('select from media where owner_id = $1', [
        owner.id,
      ])
    ).rowCount;
  await expect.poll(countFiles).toBe(1);

  const secondDevice = await openApp({ user, path: '/data' });
  const archive = await downloadFile(getButton(secondDevice, /^Export all data/));
  const otherUser = await server.createUser();
  const otherPage = await openApp({ user: otherUser, path: '/data/import' });
  await chooseFile(otherPage, 'tarelka.zip', archive);
  await expect(otherPage.getByTestId('import-count-photos')).toContainText('1');
  await getButton(otherPage, 'Import').click();
  await expect.poll(() => countFiles(otherUser)).toBe(1);
});

test('after an edit of a past entry, the exports equal the screen', async ({ server, openApp }) => {
  const time = '2025-05-07T12:00:00';
  const page = await openApp({ user: await server.createUser(), path: '/data/import', time });
  await chooseFile(page, 'food-logs.csv', SAMPLE_TABLES.loseItFoods);
  await getButton(page, 'Import').click();
  await expect(getVisibleText(page, 'Import complete')).toBeVisible();
  await page.goto('/diary');
  await getButton(page, 'Previous day').click();
  await getEntryRow(page, 'Yogurt').click();
  await getField(page, 'Amount').fill('300');
  await getButton(page, 'Save').click();
  await expect(getEntryRow(page, 'Yogurt')).toContainText('184');
  await expect(getVisibleTestId(page, 'day-totals')).toContainText('268');
  const screenRows = await getVisibleTestId(page, 'diary-entry').allTextContents();
  expect(screenRows.map((text) => text.replace(/\s/g, ' '))).toEqual([
    'Yogurt, Plain300 g184 kcal',
    'Kiwi42 kcal',
    'Kiwi42 kcal',
  ]);

  await page.goto('/data');
  const csvLines = String(await downloadFile(getButton(page, /^Export the diary/))).split(/,*\r\n/);
  expect(csvLines.filter((line) => line.startsWith('2025-05-06'))).toEqual([
    '2025-05-06,Breakfast,"Yogurt, Plain",300 g,300,184,10.4,14,9.8,14',
    '2025-05-06,Snack,Kiwi,,,42,0.8,10.1,0.4',
    '2025-05-06,Snack,Kiwi,,,42,0.8,10.1,0.4',
  ]);

  const archive = await downloadFile(getButton(page, /^Export all data/));
  const otherPage = await openApp({ user: await server.createUser(), path: '/data/import', time });
  await chooseFile(otherPage, 'tarelka.zip', archive);
  await getButton(otherPage, 'Import').click();
  await expect(getVisibleText(otherPage, 'Import complete')).toBeVisible();
  await otherPage.goto('/diary');
  await getButton(otherPage, 'Previous day').click();
  await expect(getVisibleTestId(otherPage, 'diary-entry')).toHaveText(screenRows);
});
