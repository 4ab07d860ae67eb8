import { addDays, getLocalDate } from '@tarelka/core/platform/common/dates';
import { createQuickEntry } from '@tarelka/dev-fakes/quickEntries';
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
import {
  answerOnboarding,
  getEntryRow,
  listServerValues,
  searchFromHome,
} from '../support/diaryActions';
import { expect, test } from '../support/fixtures';

const today = getLocalDate(getTestTime());

function createMeal(dayOffset, meal, names) {
  return names.map((name) => ({
    ...createQuickEntry(addDays(today, dayOffset), { kcal: 100 }, name),
    meal,
  }));
}

test('a usual day takes four taps, and selected entries can be saved, moved, copied and deleted', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  await user.saveRecords('diaryEntries', [
    ...createMeal(-2, 'breakfast', ['Oats', 'Coffee']),
    ...createMeal(-1, 'lunch', ['Soup', 'Bread']),
    ...[-3, -4, -5].flatMap((offset) =>
      createMeal(offset, 'dinner', ['Fish', 'Rice', `Side ${offset}`]),
    ),
    ...createMeal(-1, 'snack', ['Apple']),
  ]);
  const page = await openApp({ user, time: `${today}T08:00` });
  const eatenKcal = page.getByTestId('eaten-kcal');
  await getButton(page, /^Monday.*200 of/).click();
  await getButton(page, 'More: Breakfast').click();
  await getButton(page, 'Save as a meal').click();
  await getField(page, 'Name').fill('Morning');
  await getButton(page, /^Save · 200/).click();
  await openTab(page, 'Home');

  const actionCount = await countActions(page, async () => {
    for (const [name, kcal] of [
      ['Morning', '200'],
      ['Same as yesterday', '400'],
      ['Your usual', '600'],
      ['Same as yesterday', '700'],
    ]) {
      await getButton(page, `Add ${name}`).click();
      await expect(eatenKcal).toHaveText(kcal);
    }
  });
  expect(actionCount).toBe(4);
  await expect(page.getByTestId('next-meal')).toHaveCount(0);

  await getButton(page, /^Wednesday.*700 of/).click();
  await getEntryRow(page, 'Coffee').click({ delay: 900 });
  await page.getByRole('checkbox', { name: /Soup/ }).click();
  await getButton(page, 'Move').click();
  const sheet = page.getByTestId('sheet');
  await sheet.getByRole('radio', { name: 'Dinner' }).click();
  await getButton(sheet, 'Move').click();
  await expect(getVisibleTestId(page, 'meal-dinner').getByTestId('diary-entry')).toHaveCount(4);

  await getButton(page, 'More: Lunch').click();
  await getButton(page, 'Select items').click();
  await getButton(page, 'Copy').click();
  await sheet.getByLabel('Date').fill(today);
  await getButton(sheet, 'Copy').click();
  await expect(eatenKcal).toHaveText('800');

  await getButton(page, 'More: Dinner').click();
  await getButton(page, 'Select items').click();
  await getButton(page, 'Delete').click();
  await expect(eatenKcal).toHaveText('400');
  await getButton(page, 'Undo').click();
  await expect(eatenKcal).toHaveText('800');
});

test('a toast stays above the content at any size, and an edited entry does not change its recent food', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  await user.saveRecords('diaryEntries', [createSampleEntry({ date: addDays(today, -4) })]);
  const page = await openApp({ user });
  await getButton(page, 'Hide the welcome').click();
  for (const [width, height] of [
    [320, 568],
    [844, 390],
    [390, 844],
  ]) {
    await page.setViewportSize({ width, height });
    await getButton(page, 'Add House granola').click();
    const gap = await page.getByTestId('toast').evaluate((toast) => {
      let scrollView = document.querySelector('[data-testid="water-card"]');
      while (getComputedStyle(scrollView).overflowY !== 'auto')
        scrollView = scrollView.parentElement;
      return scrollView.getBoundingClientRect().top - toast.getBoundingClientRect().bottom;
    });
    expect(gap).toBeGreaterThanOrEqual(0);
  }

  await openTab(page, 'Diary');
  await getEntryRow(page, 'House granola').nth(2).click();
  const amountField = getField(page, 'Amount');
  await amountField.fill('3');
  for (const [unit, expected] of [
    ['g', '90'],
    ['oz', '3.17'],
    ['g', '90'],
  ]) {
    await page.getByRole('radio', { name: unit, exact: true }).click();
    await expect(amountField).toHaveValue(expected);
  }
  await page.getByLabel('Time', { exact: true }).fill('11:15');
  await getButton(page, 'Add an ingredient').click();
  const sheet = page.getByTestId('sheet');
  await getField(sheet, 'Search foods').fill('banana');
  await getButton(sheet, /^Banana 89/).click();
  await getButton(sheet, 'Done').click();
  await getButton(page, 'Save').click();
  await expect(getVisibleTestId(page, 'meal-lunch')).toContainText(
    /11:15.*House granola \+\sBanana/,
  );
  await expect(page.getByTestId('recent-food')).toContainText('90 g · 360 kcal');
});

test('quick add keeps its date across midnight, questions its figures and is found again; the day can start later', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const page = await openApp({ user, time: `${today}T23:55` });
  await getButton(page, 'Add food').click();
  await getButton(page, 'Quick add').click();
  await getField(page, 'Calories').fill('10');
  await getField(page, 'Name').fill('Canteen special');
  await getField(page, 'Protein').fill('3000');
  await getButton(page, 'Add').click();
  await expect(getVisibleText(page, /come to 12,000\skcal/)).toBeVisible();
  await getButton(page, 'Edit').click();
  await getField(page, 'Protein').clear();
  await getButton(page, 'Add').click();
  await getButton(page, 'Done').click();

  await getButton(page, 'Quick add').click();
  await getField(page, 'Calories').fill('200');
  await page.clock.fastForward('01:00:00');
  await getButton(page, 'Add').click();
  await expect(getVisibleTestId(page, 'eaten-kcal')).toHaveText('0');

  await page.goto('/settings');
  await page.getByRole('radio', { name: '3:00 AM' }).click();
  await getButton(page, 'Back').click();
  await expect(page.getByTestId('eaten-kcal')).toHaveText('210');
  await searchFromHome(page, 'canteen');
  await getButton(page, 'Add Canteen special').click();
  await expect
    .poll(() => listServerValues(server, 'diaryEntries', user.id))
    .toMatchObject([{ date: today }, { date: today }, { date: today }]);
});

test('onboarding sets meal reminders in one tap, a logged meal is skipped, and cards can be arranged', async ({
  server,
  openApp,
}) => {
  const page = await openApp({
    user: await server.createUser({ profile: null }),
    time: `${today}T12:00`,
  });
  const listWeekdays = () =>
    page.evaluate(() =>
      globalThis.fakeNotifications.requests
        .filter(({ title }) => title === 'Lunch')
        .map(({ trigger }) => trigger.weekday),
    );
  await answerOnboarding(page, 'Female');
  await page.getByRole('switch', { name: /Remind me at mealtimes/ }).click();
  await getButton(page, 'Start tracking').click();
  await expect.poll(listWeekdays).toEqual([null]);
  await searchFromHome(page, 'banana');
  await getButton(page, 'Add Banana').click();
  await expect.poll(listWeekdays).toEqual([2, 3, 5, 6, 7, 1]);
  await getButton(page, 'Done').click();

  await getButton(page, 'Edit Home').click();
  await page.getByRole('switch', { name: 'Water' }).click();
  await page.getByRole('switch', { name: 'Fasting timer' }).click();
  await getButton(page, 'Move up: Calories and macros').click();
  await getButton(page, 'Back').click();
  await expect(page.getByTestId(/^(calorie-ring|week-strip|water-card)$/)).toContainText([
    'kcal left',
    'Mo',
  ]);
  await expect(page.getByTestId('water-card')).toHaveCount(0);
  await getButton(page, 'Start fasting').click();
  await getButton(page, /^Fasting for 0/).click();
  await page.getByLabel('Started at').fill('20:00');
  await expect(page.getByTestId('fasting-card')).toContainText('Reached 16 h at 12:00 PM');
});
