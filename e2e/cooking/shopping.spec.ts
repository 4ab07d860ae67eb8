import { addHouseholdMember } from '@tarelka/dev-server/samplePlans';
import { getButton, getField, getVisibleTestId, getVisibleText } from '../support/actions';
import { expect, test } from '../support/fixtures';
import {
  getListItem,
  getSlotRow,
  MONDAY,
  MONDAY_MORNING,
  openView,
  saveOnionPlan,
} from './planningSupport';

const contextOptions = { permissions: ['clipboard-read', 'clipboard-write'] };
const readClipboard = (page) => page.evaluate(() => navigator.clipboard.readText());

test(
  '"To shopping list" sums duplicate ingredients, and sending again keeps checks and typed items',
  { tag: '@acceptance' },
  async ({ server, openApp }) => {
    const user = await server.createUser();
    await saveOnionPlan(user);
    const page = await openApp({ user, path: '/plan', time: MONDAY_MORNING, contextOptions });
    await getButton(page, 'To shopping list').click();
    await expect(getListItem(page, 'Onion, 6 pieces')).toContainText('Onion pilaf · Омлет с луком');
    await expect(getListItem(page, /^Rice.*, 300\sg$/)).toBeVisible();
    await expect(getVisibleTestId(page, 'shopping-item')).toHaveCount(3);

    await getListItem(page, 'Egg, 6 pieces').click();
    await getListItem(page, 'Onion, 6 pieces').click();
    await getField(page, 'Add an item').fill('dish soap, 2 lemons');
    await page.keyboard.press('Enter');
    await openView(page, 'Week');
    await getSlotRow(page, MONDAY, 'dinner').getByText('Onion pilaf').click();
    await getButton(page, 'Increase: Servings').click({ clickCount: 2 });
    await getButton(page, 'Close').click();
    await openView(page, 'List');
    await getButton(page, 'Update the list').click();
    await expect(getListItem(page, 'Onion, 1 piece')).toContainText('Already bought: 6 pieces');
    await expect(getListItem(page, 'Egg, 6 pieces')).toBeChecked();

    await getButton(page, 'Edit Lemon').click();
    await getField(page, 'Amount').fill('5');
    await getButton(page, 'Save').click();
    await getButton(page, 'Edit Dish soap').click();
    await getButton(page, 'Delete').click();
    await expect(getListItem(page, 'Dish soap')).toBeHidden();
    await getButton(page, 'Undo').click();
    await getButton(page, 'Edit Onion').click();
    await expect(page.getByTestId('item-origins')).toContainText('Омлет с луком');
    await getField(page, 'Amount').fill('9');
    await getButton(page, 'Close').click();
    await getButton(page, /^Edit Rice/).click();
    await page.getByRole('switch', { name: 'Pantry staple' }).click();
    await getButton(page, 'Save').click();
    await expect(page.getByTestId('pantry')).toContainText('Rice');
    await getButton(page, 'Clear checked').click();
    await expect(page.getByTestId('shopping-progress')).toHaveText('0 of 3 bought');
    await getButton(page, 'Share the list').click();
    await expect
      .poll(() => readClipboard(page))
      .toBe(
        'Shopping list\n\nFruit and vegetables\n• Lemon — 5\u00a0pieces\n• Onion — 1\u00a0piece\n\nOther\n• Dish soap',
      );
  },
);

test('two members send the same plan and check off items offline, and converge without duplicates', async ({
  server,
  openApp,
}) => {
  const users = await Promise.all([server.createUser(), server.createUser()]);
  await saveOnionPlan(users[0]);
  await addHouseholdMember(users[0], users[1]);
  const pages = await Promise.all(
    users.map((user) => openApp({ user, path: '/plan?view=list', time: MONDAY_MORNING })),
  );
  const checkedNames = ['Onion, 6 pieces', 'Egg, 6 pieces'];
  for (const [index, page] of pages.entries()) {
    await getButton(page, 'Open the week plan').click();
    await getButton(page, 'To shopping list').waitFor();
    await page.context().setOffline(true);
    await getButton(page, 'To shopping list').click();
    await getListItem(page, checkedNames[index]).click();
    await expect(page.getByTestId('shopping-progress')).toHaveText('1 of 3 bought');
  }

  for (const page of pages) await page.context().setOffline(false);
  for (const page of pages) {
    for (const name of checkedNames) await expect(getListItem(page, name)).toBeChecked();
    await expect(getListItem(page, /^Rice.*, 300\sg$/)).not.toBeChecked();
    await expect(getVisibleTestId(page, 'shopping-item')).toHaveCount(3);
  }
});

test('an invited member sees the plan and the list live, and loses both when removed', async ({
  server,
  openApp,
}) => {
  const [host, guest] = await Promise.all(
    ['Anna', 'Boris'].map((name) => server.createUser({ name })),
  );
  await saveOnionPlan(host);
  const hostPage = await openApp({
    user: host,
    path: '/household',
    time: MONDAY_MORNING,
    contextOptions,
  });
  await getButton(hostPage, /^Invite by link/).click();
  await getVisibleText(hostPage, 'Copied to the clipboard').waitFor();
  const [path] = /\/link\/household\/\w+/.exec(await readClipboard(hostPage));

  const guestPage = await openApp({ user: guest, path, time: MONDAY_MORNING });
  await expect(getVisibleText(guestPage, 'Anna invites you')).toBeVisible();
  await getButton(guestPage, 'Join household').click();
  await expect(getSlotRow(guestPage, MONDAY, 'dinner')).toContainText('Onion pilaf');
  await getButton(guestPage, 'To shopping list').click();
  await getListItem(guestPage, 'Egg, 6 pieces').click();
  await getButton(hostPage, 'Go to the plan').click();
  await openView(hostPage, 'List');
  await expect(getListItem(hostPage, 'Egg, 6 pieces')).toBeChecked();

  await getButton(hostPage, 'Household').click();
  await getButton(hostPage, 'Remove Boris').click();
  await getButton(hostPage.getByTestId('dialog'), 'Remove').click();
  await expect(getVisibleTestId(hostPage, 'household-member')).toHaveCount(1);
  await expect(getVisibleText(guestPage, 'Your list is empty')).toBeVisible();
  await openView(guestPage, 'Week');
  await expect(getVisibleText(guestPage, 'No plan for this week yet')).toBeVisible();
  await guestPage.goto(path);
  await expect(getVisibleText(guestPage, 'This invitation has ended')).toBeVisible();
});
