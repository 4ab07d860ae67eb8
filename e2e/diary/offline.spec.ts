import { createSampleEntry } from '@tarelka/dev-fakes/sampleRecords/diary';
import { getButton, getField, getVisibleTestId } from '../support/actions';
import { getEntryRow, listServerValues, searchFromHome } from '../support/diaryActions';
import { expect, test } from '../support/fixtures';

test(
  'a meal typed offline is saved under the banner and syncs on reconnection',
  { tag: '@acceptance' },
  async ({ server, openApp }) => {
    const user = await server.createUser();
    const page = await openApp({ user });
    // A phone has the catalog on disk; a browser must fetch it first.
    await searchFromHome(page, 'banana');
    await getButton(page, 'Add Banana').waitFor();

    await page.context().setOffline(true);
    await expect(page.getByTestId('offline-banner')).toContainText('offline');
    await getField(page, 'Search or type a meal').fill('2 bananas and 200 g apple');
    await getButton(page, /^Add 2 items/).click();
    await expect(page.getByTestId('eaten-kcal')).toHaveText('314');
    await expect(getButton(page, /waiting to sync/)).toBeVisible();
    expect(await listServerValues(server, 'diaryEntries', user.id)).toEqual([]);

    await page.context().setOffline(false);
    await expect(getButton(page, 'Everything is synced')).toBeVisible();
    await expect(page.getByTestId('offline-banner')).toBeHidden();
    expect(await listServerValues(server, 'diaryEntries', user.id)).toHaveLength(2);
  },
);

test('two devices edit different fields of one entry offline and both edits survive', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  await user.saveRecords('diaryEntries', [createSampleEntry({ date: '2026-06-12' })]);
  const pages = await Promise.all(
    [0, 1].map(() => openApp({ user, path: '/diary?date=2026-06-12' })),
  );
  for (const page of pages) {
    await getEntryRow(page, 'House granola').click();
    await page.context().setOffline(true);
  }

  await getField(pages[0], 'Amount').fill('3');
  await pages[1].getByRole('radio', { name: 'Dinner' }).click();
  for (const page of pages) {
    await getButton(page, 'Save').click();
    await getEntryRow(page, 'House granola').waitFor();
  }
  for (const page of pages) await page.context().setOffline(false);

  for (const page of pages)
    await expect(getVisibleTestId(page, 'meal-dinner')).toContainText(
      /House granola3\sservings · 90\sg360\skcal/,
    );
});
