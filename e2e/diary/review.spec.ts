import { addDays, getLocalDate } from '@tarelka/core/platform/common/dates';
import { createQuickEntry } from '@tarelka/dev-fakes/quickEntries';
import { getTestTime } from '@tarelka/dev-fakes/testTime';
import { getButton, getField, getVisibleTestId, getVisibleText } from '../support/actions';
import { listServerValues } from '../support/diaryActions';
import { expect, test } from '../support/fixtures';

const today = getLocalDate(getTestTime());
const LUNCH = { kcal: 900, protein: 10, carbs: 180, fat: 15, sugar: 20, fiber: 4 };

test('gaps appear at 18:00 local time and on past days, and sugar is flagged at any time', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  await user.saveRecords('diaryEntries', [
    createQuickEntry(addDays(today, -1), LUNCH),
    createQuickEntry(today, { ...LUNCH, sugar: 120 }),
    { ...createQuickEntry(today, { kcal: 100 }, 'Office cookie'), meal: 'snack' },
  ]);
  const page = await openApp({
    user,
    path: '/review',
    time: `${today}T17:59:00+10:00`,
    contextOptions: { timezoneId: 'Asia/Vladivostok' },
  });
  await expect(getVisibleText(page, 'From 6:00 PM')).toBeVisible();
  await expect(getVisibleText(page, /Sugar is .* over your maximum/)).toBeVisible();
  await expect(page.getByTestId('gaps')).toHaveCount(0);
  await getButton(page, 'Previous day').click();
  await expect(page.getByTestId('gap-fiber')).toBeVisible();
  await getButton(page, 'See what to add today').click();
  await expect(page.getByTestId('sources-protein')).toContainText(
    /Canteen lunch10\sg.*No data for: Office cookie/,
  );
  await expect(page.getByTestId('gaps')).toHaveCount(0);

  await page.clock.fastForward('01:00');
  await expect(page.getByTestId('gap-protein')).toContainText(
    'Up to 102 g short of 112 g. No data for: Office cookie',
  );
  await expect(page.getByTestId('gap-carbs')).toHaveCount(0);
  await getButton(page, /^Add 250\sml of water/).click();
  await expect(page.getByTestId('gap-water')).toContainText('1,850 ml short');

  await page.getByRole('radio', { name: 'Snack' }).click();
  await expect(page.getByTestId('plate')).toContainText(/100 of 1\d\d\skcal/);
  await expect(page.getByTestId('plate-protein')).toContainText('—');
  await page.getByRole('radio', { name: 'Day' }).click();
  await expect(page.getByTestId('plate-protein')).toContainText('8%');
  await getButton(page, 'Next day').click();
  await expect(getVisibleText(page, 'Nothing on the plate yet')).toBeVisible();
  await expect(getVisibleText(page, 'not a medical device')).toBeVisible();
});

test('logging a suggestion shrinks its gap, and the AI adds more within the avoid list', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser({ aiConsent: true });
  await user.saveRecords('diaryEntries', [createQuickEntry(today, LUNCH)]);
  await user.saveRecords('foodPreferences', [{ kind: 'avoid', term: { preset: 'vegetarian' } }]);
  const page = await openApp({ user, time: `${today}T18:30` });
  await getButton(page, 'Daily review').click();
  await expect(page.getByTestId('gap-protein')).toContainText('102 g short');
  await expect(page.getByTestId('suggestion-recipe')).toHaveCount(2);
  await expect(page.getByTestId('suggestions')).not.toContainText(
    /chicken|turkey|beef|salmon|cod|tuna/i,
  );

  const suggestion = page.getByTestId('suggestion-food').filter({ hasText: 'protein' }).first();
  const proteinGrams = Number(/\+([\d.]+)\sg\sprotein/.exec(await suggestion.innerText())[1]);
  await getButton(suggestion, /^Log /).click();
  const readShortfall = async () =>
    Number(/(\d+)\sg short/.exec(await page.getByTestId('gap-protein').innerText())[1]);
  await expect
    .poll(async () => Math.abs(102 - proteinGrams - (await readShortfall())))
    .toBeLessThanOrEqual(1);

  await getButton(page, 'Ask AI for more').click();
  const aiSuggestions = page.getByTestId('ai-suggestions');
  await expect(aiSuggestions).toContainText('Tempeh');
  await expect(aiSuggestions).not.toContainText(/Chili|Tuna|Trout/);
  await expect(getVisibleTestId(page, 'ai-quota')).toContainText('4');
  await getButton(aiSuggestions, /^Tempeh/).click();
  await getField(page, 'Amount').fill('80');
  await getButton(page, 'Add').click();
  await expect
    .poll(() => listServerValues(server, 'diaryEntries', user.id))
    .toContainEqual(expect.objectContaining({ foodId: 'tempeh', meal: 'dinner', date: today }));

  await page.context().setOffline(true);
  await getButton(page, 'Ask AI for more').click();
  await expect(getVisibleText(page, 'This needs a connection')).toBeVisible();
});
