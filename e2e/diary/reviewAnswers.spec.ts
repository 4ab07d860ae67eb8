import { addDays, getLocalDate } from '@tarelka/core/platform/common/dates';
import { getTestTime } from '@tarelka/dev-fakes/testTime';
import { getButton, getField, getVisibleTestId, openTab } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { getTabPath, listSyncedEntries } from './captureSupport';

test('an amount question takes one tap and no AI call, and a substituted dish keeps its name', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser({ aiConsent: true });
  const page = await openApp({ user, path: getTabPath('text') });
  const items = page.getByTestId('review-item');
  const answers = page.getByTestId('review-answers').getByRole('button');
  const searchField = page.getByRole('textbox', { name: /search/i });

  await getField(page, 'What did you eat?').fill('almond milk mocha and lots of pasta');
  await getButton(page, 'Estimate the meal').click();
  await expect(items).toContainText([/Almond milk mocha/, /How much was it\?/]);
  await expect(answers).toHaveText([/^½90\sg$/, /^1180\sg$/, /^1½270\sg$/, /^2360\sg$/]);
  await expect(page.getByTestId('request-status')).toHaveCount(0);
  await expect(page.getByTestId('ai-quota')).toContainText('5 of 5');
  await answers.last().click();
  await expect(answers).toHaveCount(0);
  await getButton(page, /^Log 2 foods/).click();

  await test.step('offline, in the search field', async () => {
    await getButton(page, 'Add food').click();
    await page.context().setOffline(true);
    await searchField.fill('пачка пельменей');
    await getButton(page, /^1\spack.*500\sg/)
      .first()
      .click();
    await expect(answers).toHaveCount(0);
    await getButton(page, /^Add 1 item/).click();
    await getButton(page, 'Add food').click();
    await searchField.fill('soy milk mocha');
    await expect(items).toContainText('Soy milk mocha');
    await getButton(page, /^Add 1 item/).click();
    await page.context().setOffline(false);
  });

  await expect
    .poll(() => listSyncedEntries(server, user))
    .toMatchObject([
      { name: { en: 'Almond milk mocha' } },
      { content: { portion: { amount: { quantity: 2, unit: { grams: 180 } } } } },
      { name: { en: 'Pelmeni' }, isEstimate: false },
      { name: { en: 'Soy milk mocha' } },
    ]);
  await openTab(page, 'Diary');
  await expect(getVisibleTestId(page, 'diary-entry').filter({ hasText: /milk mocha/ })).toHaveCount(
    2,
  );
});

test('the search field shows the parsed dish when no search result equals it', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ user: await server.createUser(), path: '/add-food' });
  const searchField = page.getByRole('textbox', { name: /search/i });
  const typedMeal = page.getByTestId('typed-meal');

  await searchField.fill(
    'turkey sandwich. the turkey was about 60g and the bread was 2 slices of wheat',
  );
  await expect(typedMeal).toContainText('Turkey sandwich');
  await searchField.fill('turkey sandwich');
  await expect(typedMeal).toHaveCount(0);
  await searchField.fill('салат с маслом');
  await expect(typedMeal).toContainText('Cucumber and tomato salad');
});

test('the meal chips override the meal that the text names, and the header follows', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const page = await openApp({ user, path: getTabPath('text') });
  const today = getLocalDate(getTestTime());
  const getMealChip = (name: string) => page.getByRole('radio', { name });
  const getHeading = (name: string) => page.getByRole('heading', { name }).first();

  await getField(page, 'What did you eat?').fill('breakfast: 2 eggs. dinner: an apple');
  await getButton(page, 'Estimate the meal').click();
  await expect(page.getByTestId('review-item')).toHaveCount(2);
  await expect(getMealChip('Dinner')).toHaveCount(0);
  await getButton(page, 'Change the description').click();
  await getField(page, 'What did you eat?').fill('eggs for breakfast');
  await getButton(page, 'Estimate the meal').click();
  await expect(getMealChip('Breakfast')).toBeChecked();
  await getMealChip('Dinner').click();
  await expect(getHeading('Dinner · Today')).toBeVisible();
  await getButton(page, /^Log 1 food/).click();

  await getButton(page, 'Add food').click();
  await page.getByRole('textbox', { name: /search/i }).fill('yesterday for dinner an apple');
  await expect(getHeading('Dinner · Yesterday')).toBeVisible();
  await getMealChip('Lunch').click();
  await expect(getHeading('Lunch · Yesterday')).toBeVisible();
  await getButton(page, /^Add 1 item/).click();

  await getButton(page, 'Add food').click();
  await page.getByRole('textbox', { name: /search/i }).fill('same lunch as yesterday');
  await getMealChip('Snack').click();
  await expect(page.getByTestId('review-item')).toContainText(/Apple.*From Lunch · Yesterday/);
  await getButton(page, /^Add 1 item/).click();
  await expect
    .poll(() => listSyncedEntries(server, user))
    .toMatchObject([
      { date: today, meal: 'dinner' },
      { date: addDays(today, -1), meal: 'lunch' },
      { date: today, meal: 'snack' },
    ]);
});
