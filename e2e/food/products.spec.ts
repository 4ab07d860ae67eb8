import { getProductEndpoint } from '@tarelka/core/food/products/endpoints';
import { SHARED_SAMPLE_BARCODE } from '@tarelka/dev-server/sampleLabels';
import { seedProducts } from '@tarelka/dev-server/seed/seedProducts';
import { getDialogButton, openAdminView } from '../community/communityActions';
import { getButton, getField, getVisibleText } from '../support/actions';
import { getEntryRow } from '../support/diaryActions';
import { expect, test } from '../support/fixtures';

test('menu items without a mass are logged per serving, from search and from a menu', async ({
  server,
  openApp,
}) => {
  await seedProducts(server.context.database);
  const page = await openApp({ user: await server.createUser(), path: '/diary' });
  await getButton(page, 'Add to lunch').click();
  await getField(page, 'Search or type a meal').fill('ottos tower burger');
  await getButton(page, 'Add Tower Burger').click();

  await getButton(page, 'Restaurants').click();
  await getButton(page, /Noodle Yard/).click();
  await getVisibleText(page, 'Shoyu Ramen').click();
  await expect(getVisibleText(page, /Noodle Yard, 2018 menu/)).toBeVisible();
  await getButton(page, /Increase/).click();
  await getButton(page, 'Add').click();
  await getButton(page, 'Done').click();
  await expect(getEntryRow(page, 'Tower Burger (Otto’s Grill)')).toContainText('540');
  await expect(getEntryRow(page, 'Shoyu Ramen (Noodle Yard) × 1.5')).toContainText('915');
});

test('an offered label reaches other users, and a moderator confirms it', async ({
  server,
  openApp,
}) => {
  const [author, otherUser] = await Promise.all([server.createUser(), server.createUser()]);
  const scanProduct = () =>
    otherUser
      .callEndpoint(getProductEndpoint, { params: { code: SHARED_SAMPLE_BARCODE } })
      .catch(() => null);
  const page = await openApp({ user: author, path: '/add-food?tab=barcode&meal=lunch' });
  await getField(page, 'Barcode number').fill(SHARED_SAMPLE_BARCODE);
  await getButton(page, 'Find').click();
  await getButton(page, 'Enter from the label').click();
  await getField(page, /^(Energy|Calories)$/).fill('430');
  await page.getByRole('switch', { name: /Offer to everyone/ }).click();
  await getButton(page, 'Add to lunch').click();
  await expect(getVisibleText(page, /Type the name from the package/)).toBeVisible();
  await getField(page, 'Name').fill('Oat biscuits');
  await getButton(page, 'Add to lunch').click();
  await expect.poll(scanProduct).toMatchObject({ name: 'Oat biscuits', warning: 'unconfirmed' });

  const admin = await openAdminView(openApp, server);
  await admin.getByRole('link', { name: 'Products' }).click();
  await getButton(admin, 'Confirm').click();
  await getDialogButton(admin, 'Confirm').click();
  await expect(admin.getByText('Nothing to check')).toBeVisible();
  expect(await scanProduct()).not.toHaveProperty('warning');
});
