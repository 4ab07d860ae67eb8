import { addDays, getLocalDate } from '@tarelka/core/platform/common/dates';
import { createSampleEntry } from '@tarelka/dev-fakes/sampleRecords/diary';
import { getTestTime } from '@tarelka/dev-fakes/testTime';
import {
  countActions,
  getButton,
  getField,
  getVisibleTestId,
  getVisibleText,
  openTab,
} from '../support/actions';
import { getEntryRow, searchFromHome } from '../support/diaryActions';
import { expect, test } from '../support/fixtures';

test('water, recent foods, a search, a typed meal and quick add take at most three actions', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const date = addDays(getLocalDate(getTestTime()), -2);
  await user.saveRecords('diaryEntries', [
    createSampleEntry({ date }),
    createSampleEntry({ date, foodId: 'sample-muesli', name: { en: 'House muesli', ru: 'Мюсли' } }),
  ]);
  const page = await openApp({ user });
  const eatenKcal = page.getByTestId('eaten-kcal');

  expect(await countActions(page, () => getButton(page, 'Add a glass of water').click())).toBe(1);
  await expect(page.getByTestId('water-card')).toContainText('250 /');
  await getButton(page, 'Undo').click();
  await expect(page.getByTestId('water-card')).toContainText('Water0 /');

  expect(await countActions(page, () => getButton(page, 'Add House granola').click())).toBe(1);
  await expect(eatenKcal).toHaveText('120');
  expect(await countActions(page, () => getButton(page, 'Add House muesli').click())).toBe(1);
  await expect(eatenKcal).toHaveText('240');

  const searchActionCount = await countActions(page, async () => {
    await searchFromHome(page, 'banana');
    await getButton(page, 'Add Banana').click();
  });
  expect(searchActionCount).toBe(3);
  await expect(eatenKcal).toHaveText('345');
  await getButton(page, 'Done').click();

  const quickAddActionCount = await countActions(page, async () => {
    await getButton(page, 'Quick add').click();
    await expect(getField(page, 'Calories')).toBeFocused();
    await page.keyboard.insertText('155');
    await getButton(page, 'Add').click();
  });
  expect(quickAddActionCount).toBe(3);
  await expect(eatenKcal).toHaveText('500');

  const typedMealActionCount = await countActions(page, async () => {
    await searchFromHome(page, '200 g apple and 100 g banana');
    await getButton(page, /^Add 2 items/).click();
  });
  expect(typedMealActionCount).toBe(3);
  await expect(eatenKcal).toHaveText('693');

  await test.step('a custom drink is logged in milliliters and can be a favorite', async () => {
    await searchFromHome(page, 'Garden fizz');
    await getButton(page, 'New food').click();
    await page.getByRole('tab', { name: '100 ml' }).click();
    await getField(page, 'Energy').fill('42');
    await getField(page, 'Amount').fill('330');
    await getButton(page, /^Add to (breakfast|lunch|dinner|snacks)/).click();

    await getButton(page, /^Garden fizz/)
      .first()
      .click();
    await getButton(page, 'Add to favorites').click();
    await getButton(page, 'Close').click();
    await getField(page, 'Search or type a meal').clear();
    await expect(page.getByRole('heading', { name: 'Favorites' })).toBeVisible();
    await getButton(page, 'Back').click();
    await openTab(page, 'Diary');
    await expect(getEntryRow(page, 'Garden fizz')).toContainText(/330\sml139\skcal/);
  });
});

test('an entry can be resized, given an ingredient, moved, copied and deleted', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  await user.saveRecords('diaryEntries', [createSampleEntry({ date: '2026-06-12' })]);
  const page = await openApp({ user, path: '/diary?date=2026-06-12' });
  const [amountField, summary] = [getField(page, 'Amount'), page.getByTestId('nutrient-summary')];
  await getEntryRow(page, 'House granola').click();

  await amountField.fill('101');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Enter an amount from 1 to 3,000 g.')).toBeVisible();
  await expect(amountField).toHaveValue('101');
  await amountField.fill('12,5');
  await expect(summary).toContainText('1,500 kcal');
  await amountField.clear();
  await amountField.pressSequentially('0.75');
  await expect(summary).toContainText(/^90\skcal/);

  await getButton(page, 'Add an ingredient').click();
  const sheet = page.getByTestId('sheet');
  await getField(sheet, 'Search foods').fill('banana');
  await getButton(sheet, /^Banana 89/).click();
  await getButton(sheet, 'Done').click();
  await expect(page.getByTestId('ingredients')).toContainText(/House granola22.5\sg.*Banana118\sg/);
  await page.getByRole('radio', { name: 'Lunch' }).click();
  await getButton(page, 'Save').click();
  await expect(getVisibleTestId(page, 'meal-lunch')).toContainText('195 kcal');

  await getButton(page, 'Next day').click();
  await getButton(page, 'More for this day').click();
  await getButton(page, 'Copy from another day').click();
  await getButton(page, 'Copy').click();
  await getButton(page, 'More: Lunch').click();
  await getButton(page, 'Copy to another day').click();
  await sheet.getByLabel('Date').fill('2026-06-13');
  await sheet.getByRole('radio', { name: 'Dinner' }).click();
  await getButton(page, 'Copy').click();
  await expect(getVisibleTestId(page, 'kcal-total')).toContainText('390 /');

  await getEntryRow(page, 'House granola').last().click();
  await getButton(page, 'Delete entry').click();
  await expect(getVisibleTestId(page, 'kcal-total')).toContainText('195 /');
  await getButton(page, 'Undo').click();
  await expect(getVisibleTestId(page, 'meal-dinner')).toContainText('House granola');
});

test('entries take the local date, and Home moves to the new day at midnight', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const page = await openApp({
    user,
    time: '2026-05-02T00:30:00+03:00',
    contextOptions: { timezoneId: 'Europe/Moscow' },
  });
  await searchFromHome(page, 'banana');
  await getButton(page, 'Add Banana').click();
  await getButton(page, 'Done').click();
  await expect(page.getByTestId('eaten-kcal')).toHaveText('105');

  const secondPage = await openApp({
    user,
    path: '/diary?date=2026-05-02',
    contextOptions: { timezoneId: 'America/New_York' },
  });
  await expect(getEntryRow(secondPage, 'Banana')).toBeVisible();

  await page.clock.fastForward('24:00:00');
  await expect(page.getByTestId('eaten-kcal')).toHaveText('0');
});

test('a double tap adds two glasses of water, but one food from search', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ user: await server.createUser() });
  await getButton(page, 'Add a glass of water').dblclick({ delay: 60 });
  await expect(page.getByTestId('water-card')).toContainText('500 /');
  await searchFromHome(page, 'banana');
  await getButton(page, 'Add Banana').dblclick({ delay: 100 });
  await getButton(page, 'Done').waitFor();
  await page.goto('/diary');
  await expect(getVisibleTestId(page, 'diary-entry')).toHaveCount(1);
});
