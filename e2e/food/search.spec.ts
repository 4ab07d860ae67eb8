import { getButton, getField } from '../support/actions';
import { searchFromHome } from '../support/diaryActions';
import { expect, test } from '../support/fixtures';

const CATALOG_URL_PATTERN = /\/foods\.\w+\.catalog/;

test('a failed catalog load can be retried, and search then works offline in both languages', async ({
  server,
  openApp,
}) => {
  const page = await openApp({
    user: await server.createUser(),
    preparePage: (newPage) =>
      newPage.route(CATALOG_URL_PATTERN, (route) => route.fulfill({ status: 503 })),
  });
  await searchFromHome(page, 'brocoli');
  await expect(getButton(page, 'Try again')).toBeVisible();

  await page.unroute(CATALOG_URL_PATTERN);
  await getButton(page, 'Try again').click();
  await expect(getButton(page, 'Add Broccoli')).toBeVisible();

  await page.context().setOffline(true);
  await getField(page, 'Search or type a meal').fill('свекла');
  await expect(getButton(page, 'Add Beet')).toBeVisible();
  await getField(page, 'Search or type a meal').fill('abiyuch');
  await expect(getButton(page, 'Add Abiyuch, raw')).toBeVisible();
});
