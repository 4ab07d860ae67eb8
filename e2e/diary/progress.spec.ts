import { addDays, getLocalDate, listDates } from '@tarelka/core/platform/common/dates';
import { createQuickEntry } from '@tarelka/dev-fakes/quickEntries';
import { getTestTime } from '@tarelka/dev-fakes/testTime';
import { createScenarioOptions } from '../health/healthActions';
import { getButton, getField, getVisibleTestId, getVisibleText } from '../support/actions';
import { listServerValues } from '../support/diaryActions';
import { expect, test } from '../support/fixtures';

const today = getLocalDate(getTestTime());
const time = `${today}T12:00`;

test('a weight typed in pounds syncs, joins the Health Connect readings and can be edited and deleted', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser({ profile: { unitSystem: 'imperial' } });
  const page = await openApp({
    user,
    time,
    path: '/progress?action=logWeight',
    ...createScenarioOptions('full'),
  });
  await getField(page, 'Weight').fill('15');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Enter a value from 56 to 881')).toBeVisible();
  await getField(page, 'Weight').fill('150,5');
  await page.getByLabel('Date', { exact: true }).fill(addDays(today, 1));
  await expect(getVisibleText(page, 'Choose today or an earlier date')).toBeVisible();
  await page.getByLabel('Date', { exact: true }).fill(today);
  await getButton(page, 'Save').click();
  await expect(page.getByTestId('weight-reading')).toHaveText('Today150.5 lb');
  await expect
    .poll(() => listServerValues(server, 'weights', user.id))
    .toMatchObject([{ date: today, weightKg: expect.closeTo(68.27) }]);

  await getButton(page, 'Weight log').click();
  const rows = page.getByTestId('weight-row');
  await expect(rows.nth(1)).toContainText('Health app');
  await rows.first().click();
  await getField(page, 'Weight').fill('151');
  await getButton(page, 'Save').click();
  const editedRow = rows.filter({ hasText: /151\slb/ });
  await editedRow.click();
  await getButton(page, 'Delete').click();
  await expect(editedRow).toHaveCount(0);
  await getButton(page, 'Undo').click();
  await expect(editedRow).toHaveCount(1);
});

test('four weeks of data give charts, a streak and a check-in that changes the target when accepted', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const dates = listDates(addDays(today, -28), 28);
  await user.saveRecords(
    'diaryEntries',
    dates.map((date, index) => createQuickEntry(date, { kcal: index < 21 ? 2100 : 2000, fat: 70 })),
  );
  await user.saveRecords('waterLogs', [
    { date: dates[27], ml: 1500, createdAt: `${dates[27]}T12:00:00.000Z` },
  ]);
  await user.saveRecords(
    'weights',
    dates.map((date) => ({ date, weightKg: 68 })),
  );
  const page = await openApp({ user, time, ...createScenarioOptions('denied') });
  await getButton(page, 'Progress').click();
  await expect(page.getByTestId('average-kcal')).toHaveText('Daily average2,000 kcal');
  await expect(page.getByTestId('average-waterMl')).toContainText('1,500 ml');
  await expect(page.getByTestId('streak')).toContainText(/28-day streak.*6 of 7/);
  await page.getByRole('tab', { name: 'Fat' }).click();
  await expect(page.getByTestId('average-fat')).toContainText('70 g');
  const plot = page.getByTestId('intake-kcal').getByTestId('plot');
  await plot.click({ position: { x: ((await plot.boundingBox()).width * 5.5) / 7, y: 100 } });
  await expect(page.getByTestId('average-kcal')).toHaveText('Yesterday2,000 kcal');
  await getButton(page, 'Previous period').click();
  await expect(page.getByTestId('average-kcal')).toHaveText('Daily average2,086 kcal');
  await page.getByRole('tab', { name: 'Year' }).click();
  await expect(page.getByTestId('average-kcal')).toContainText('2,075 kcal');

  await getButton(page, /^Vitamins and minerals/).click();
  await expect(page.getByTestId('micronutrient-sodium')).toContainText('— / 2,300 mg');
  await getButton(page, 'Back').click();

  await getVisibleTestId(page, 'check-in-banner').click();
  await expect(page.getByTestId('expenditure')).toHaveText('2,090');
  await expect(page.getByTestId('proposal-kcal')).toContainText('2,090 kcal');
  expect(await listServerValues(server, 'targetChanges', user.id)).toHaveLength(1);
  await getButton(page, 'Accept new targets').click();
  await expect(getVisibleTestId(page, 'weight-card')).toBeVisible();
  await expect(page.getByTestId('check-in-banner')).toHaveCount(0);
  await getButton(page, 'Back').click();
  await expect(page.getByTestId('target-kcal')).toContainText('2,090');
  await expect
    .poll(() => listServerValues(server, 'profiles', user.id))
    .toMatchObject([{ weightKg: 68 }]);
});
