import { listContestsEndpoint } from '@tarelka/core/community/contests/endpoints';
import { addDays, getLocalDate } from '@tarelka/core/platform/common/dates';
import { createSampleRecipe } from '@tarelka/dev-fakes/sampleRecords/recipes';
import { getTestTime } from '@tarelka/dev-fakes/testTime';
import { createMembers, enterSampleRecipe } from '@tarelka/dev-server/sampleCommunity';
import { getButton, getField, getVisibleTestId, getVisibleText, openTab } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { getDialogButton, getItem, openAdminView } from './communityActions';

async function fillAnnouncement(admin, title) {
  for (const language of ['English', 'Russian']) {
    await getField(admin, `Title in ${language}`).fill(title);
    await getField(admin, `Description in ${language}`).fill('For everyone');
  }
}

test('a contest runs from creation to prize', async ({ server, openApp }) => {
  const admin = await openAdminView(openApp, server);
  await admin.getByRole('link', { name: 'Contests' }).click();
  await getButton(admin, 'New contest').click();
  await fillAnnouncement(admin, 'Granola duel');
  await getDialogButton(admin, 'Create').click();
  await expect(admin.getByRole('heading', { name: 'Granola duel' })).toBeVisible();

  const users = await createMembers(server.fastify, 'Anna', 'Boris');
  const { items } = await users[1].callEndpoint(listContestsEndpoint, {});
  const contest = items.find(({ title }) => title.en === 'Granola duel');
  await enterSampleRecipe(users[1], contest.id, { title: 'Salted granola' });
  await users[0].saveRecords('recipes', [createSampleRecipe({ title: 'Honey granola' })]);
  const anna = await openApp({ user: users[0] });
  await anna.getByTestId('contests-tile').click();
  await getItem(anna, 'contest', 'Granola duel').click();
  await getButton(anna, 'Enter a recipe').click();
  await getItem(anna, 'recipe-row', 'Honey granola').click();
  await getButton(anna, 'Post and enter').click();
  await expect(getItem(anna, 'contest-entry', 'Honey granola')).toContainText('Your entry');
  await anna.getByRole('radio', { name: 'Vote' }).click();
  await expect(getItem(anna, 'contest-entry', 'Salted granola')).toContainText('1 vote');
  await getButton(anna, 'Rules').click();
  await expect(anna.getByTestId('sheet')).toContainText('Apple and Google are not sponsors');
  await getDialogButton(anna, 'Close').last().click();

  await admin.reload();
  await expect(admin.getByRole('region', { name: 'Salted granola' })).toContainText('votes: 1');
  const entry = admin.getByRole('region', { name: 'Honey granola' });
  await getButton(entry, 'Show recipe').click();
  await expect(entry).toContainText('200 g granola');
  await getButton(entry, 'Pick as winner').click();
  await getDialogButton(admin, 'Grant the prize').click();
  await expect(admin.getByText('Winner: Anna')).toBeVisible();

  await getButton(anna, 'Back').click();
  await getButton(anna, 'Notifications').click();
  await expect(anna.getByTestId('notification')).toContainText('Your recipe won');
  await getButton(anna, 'Back').click();
  await expect(getItem(anna, 'winner', 'Honey granola')).toContainText('Anna');
  expect(await Promise.all(users.map((user) => user.getSessionUser()))).toMatchObject([
    { premiumUntil: expect.any(Date) },
    { premiumUntil: null },
  ]);
});

test('a moderator creates a step challenge, and the app sends step totals only while in it', async ({
  server,
  openApp,
}) => {
  const admin = await openAdminView(openApp, server);
  await admin.getByRole('link', { name: 'Challenges' }).click();
  await getButton(admin, 'New challenge').click();
  await fillAnnouncement(admin, 'Park loops');
  const startDate = addDays(getLocalDate(getTestTime()), -2);
  await admin.getByLabel('First day').fill(startDate);
  await admin.getByLabel('Total to reach').fill('300000');
  await getDialogButton(admin, 'Create').click();
  await expect(admin.getByRole('alert')).toContainText('can’t be reached');
  await admin.getByLabel('What counts').selectOption('steps');
  await getDialogButton(admin, 'Create').click();
  await expect(admin.getByRole('heading', { name: 'Park loops' })).toBeVisible();

  const page = await openApp({ user: await server.createUser({ name: 'Anna' }), path: '/health' });
  const uploads = [];
  page.on(
    'request',
    (request) =>
      request.method() === 'PUT' &&
      request.url().endsWith('/challenge-steps') &&
      uploads.push(request.postDataJSON()),
  );

  await expect(getVisibleText(page, 'Steps').first()).toBeVisible();
  await openTab(page, 'Community');
  await page.getByRole('tab', { name: 'Challenges' }).click();
  await getItem(page, 'challenge', 'Park loops').click();
  await getButton(page, 'Join challenge').waitFor();
  expect(uploads).toEqual([]);

  await getButton(page, 'Join challenge').click();
  await expect(getVisibleTestId(page, 'challenge-progress')).toHaveText(
    /^[1-9].* \/ 300,000\ssteps/,
  );
  expect(uploads[0].days[0].date).toBe(startDate);
  await getButton(page, 'Post progress').click();
  await getButton(page, 'Post').click();
  await getButton(page, 'Accept the terms').click();
  await getButton(page, 'Leave challenge').click();
  await getButton(page, 'Join challenge').waitFor();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Feed' }).click();
  await expect(getItem(page, 'post', 'Park loops')).toContainText('300,000');
});
