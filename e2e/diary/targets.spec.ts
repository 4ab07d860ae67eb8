import { addDays, getLocalDate } from '@tarelka/core/platform/common/dates';
import { createQuickEntry } from '@tarelka/dev-fakes/quickEntries';
import { createSampleActivity } from '@tarelka/dev-fakes/sampleRecords/workouts';
import { getTestTime } from '@tarelka/dev-fakes/testTime';
import { createScenarioOptions } from '../health/healthActions';
import { getButton, getField, getVisibleTestId, getVisibleText } from '../support/actions';
import { answerOnboarding, listServerValues } from '../support/diaryActions';
import { expect, test } from '../support/fixtures';

const today = getLocalDate(getTestTime());
const time = `${today}T12:00`;

test('a goal replaces an override on request, ignores a mistyped weight and ends in maintenance', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  await user.saveRecords('weights', [{ date: addDays(today, -1), weightKg: 70 }]);
  await user.saveRecords('targetChanges', [
    { date: today, createdAt: `${today}T00:00:00.000Z`, inputs: {}, overrides: { kcal: 1800 } },
  ]);
  const page = await openApp({ user, time });
  await getButton(page, 'Progress').click();
  await getButton(page, /^Set a goal weight/).click();
  await page.getByRole('radio', { name: 'Lose weight' }).click();
  await getField(page, 'Goal weight').fill('45');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, /lowest goal for your height is 50.4/)).toBeVisible();
  await getField(page, 'Goal weight').fill('68');
  await page.getByRole('radio', { name: /^0.5\skg a week/ }).click();
  await getButton(page, 'Save').click();
  await getButton(page, /^Use 1,362/).click();
  const goalCard = getVisibleTestId(page, 'goal-card');
  await expect(goalCard).toContainText('2 kg to your goal of 68 kg');

  await getButton(page, 'Log weight').click();
  await getField(page, 'Weight').fill('59.9');
  await getButton(page, 'Save').click();
  await getButton(page, 'Save anyway').click();
  await expect.poll(() => listServerValues(server, 'weights', user.id)).toHaveLength(2);
  await expect(goalCard).toContainText('Now 70 kg');

  await getButton(page, 'Log weight').click();
  await getField(page, 'Weight').fill('68');
  await getButton(page, 'Save').click();
  await getButton(page, 'Switch to maintenance').click();
  await getButton(page, 'Back').click();
  await expect(page.getByTestId('target-kcal')).toContainText('1,884');
});

test('onboarding takes a goal weight, and the targets form follows a removed override', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser({ profile: null });
  const page = await openApp({ user, time, ...createScenarioOptions('denied') });
  await answerOnboarding(page, 'Female');
  await getButton(page, 'Back').click();
  await getField(page, 'Goal weight').fill('60');
  await getButton(page, 'Continue').click();
  await expect(getVisibleText(page, 'goal weight around February 17, 2027')).toBeVisible();
  await getButton(page, 'Start tracking').click();
  await expect(page.getByTestId('goal-card')).toContainText('10 kg to your goal of 60 kg');

  await user.saveRecords('targetChanges', [
    {
      date: today,
      createdAt: `${addDays(today, 2)}T00:00:00.000Z`,
      inputs: {},
      overrides: { kcal: 1800 },
    },
  ]);
  await page.getByTestId('target-kcal').click();
  await getButton(page, 'Change targets').click();
  await expect(getField(page, 'Calories')).toHaveValue('1800');
  await page.getByRole('checkbox', { name: 'Sa' }).click();
  await getButton(page, 'Change goal').click();
  await page.getByRole('radio', { name: 'Maintain weight' }).click();
  await getButton(page, 'Save').click();
  await getButton(page, /^Use 1,912/).click();
  await expect(getField(page, 'Calories')).toHaveValue('');
  await expect(page.getByTestId('weekday-targets')).toContainText('Sa2,112 kcal');
  await getButton(page, 'Save').click();
  await expect
    .poll(async () =>
      (await listServerValues(server, 'targetChanges', user.id)).map(({ inputs }) => inputs),
    )
    .toContainEqual({ weekdayPlan: { higherDayIndexes: [5], extraKcal: 200 } });
});

test('the target shows its sum and adds activity; own targets are questioned and use fluid ounces', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser({ profile: { unitSystem: 'imperial' } });
  await user.saveRecords('activities', [
    createSampleActivity({ date: today, minutes: 120, kcal: 1043 }),
  ]);
  const page = await openApp({ user, time: `${today}T16:00`, ...createScenarioOptions('denied') });
  await page.getByTestId('target-kcal').click();
  await expect(getVisibleText(page, /Today you used 800\skcal more/)).toBeVisible();
  await page.getByRole('tab', { name: 'Half' }).click();
  await expect(getVisibleTestId(page, 'energy-breakdown')).toContainText(
    '+400 kcalCalorie target2,312 kcal',
  );

  await getButton(page, 'Change targets').click();
  await getField(page, 'Calories').fill('1200');
  await getField(page, 'Protein').fill('400');
  await getField(page, 'Water').fill('100');
  await getButton(page, 'Save').click();
  await getButton(page, 'Correct it').click();
  await getField(page, 'Protein').fill('');
  await getButton(page, 'Save').click();
  await expect(page.getByTestId('target-kcal')).toContainText('1,600');
  await expect
    .poll(async () =>
      (await listServerValues(server, 'targetChanges', user.id)).map(({ overrides }) => overrides),
    )
    .toContainEqual({ kcal: 1200, waterMl: 2957 });
});

test('a tracked nutrient appears on Home and in the review', async ({ server, openApp }) => {
  const user = await server.createUser();
  const entry = createQuickEntry(today, { kcal: 900 }, 'Ramen');
  entry.content.nutrients.sodium = 4898;
  await user.saveRecords('diaryEntries', [entry, createQuickEntry(today, { kcal: 300 }, 'Pie')]);
  const page = await openApp({ user, time });
  await getButton(page, 'Daily review').click();
  await expect(page.getByTestId('limit-sodium')).toContainText(
    '2,598 mg over · data for 75% of foodRamen',
  );
  await getButton(page, 'Choose').click();
  await getButton(page, /^Sodium/).click();
  await getField(page, 'Amount a day').fill('1500');
  await getButton(page, 'Track').click();
  await expect(page.getByTestId('tracked-nutrients')).toContainText('Max 1,500 mg · on Home');
  await page.goto('/');
  await expect(page.getByTestId('pinned-nutrients')).toHaveText('Sodium≥ 4,898 mg · max 1,500 mg');
});

test('the language reaches a new device and follows a change on another', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser({ profile: { language: 'ru' } });
  const [firstPage, secondPage] = [
    await openApp({ user, path: '/settings' }),
    await openApp({ user, path: '/settings' }),
  ];
  await expect(secondPage.getByRole('heading', { name: 'Настройки' })).toBeVisible();
  await firstPage.getByRole('tab', { name: 'English' }).click();
  await expect(secondPage.getByRole('heading', { name: 'Settings' })).toBeVisible();
});
