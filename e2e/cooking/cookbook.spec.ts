import { getLocalDate } from '@tarelka/core/platform/common/dates';
import { createSampleEntry } from '@tarelka/dev-fakes/sampleRecords/diary';
import { createSampleRecipe } from '@tarelka/dev-fakes/sampleRecords/recipes';
import { getTestTime } from '@tarelka/dev-fakes/testTime';
import { getButton, getField, getVisibleTestId, getVisibleText, openTab } from '../support/actions';
import { getEntryRow, listServerValues } from '../support/diaryActions';
import { expect, test } from '../support/fixtures';
import { chooseMenuItem, getRow, LIBRARY_PATH } from './recipeActions';

test('a recipe written offline is corrected, logged, edited, found, synced and deleted', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const page = await openApp({ user, path: LIBRARY_PATH });
  // A synonym matches only once the catalog has loaded.
  await getField(page, 'Title or ingredient').fill('aubergine');
  await expect(getVisibleTestId(page, 'library-card')).toContainText([/Ratatouille/]);
  await page.context().setOffline(true);

  await chooseMenuItem(page, 'Write a recipe', 'Add a recipe');
  await getField(page, 'Add ingredients').fill('200 g red lentils\n20 g zorblax');
  await getButton(page, 'Add to the recipe').click();
  await expect(getVisibleTestId(page, 'nutrient-summary')).toContainText(
    '358 kcalper serving · partial',
  );
  await getRow(page, 'ingredient-row', 'zorblax').click();
  await page.getByTestId('ingredient-food').click();
  await page.getByRole('dialog', { name: 'Choose a food' }).getByRole('textbox').fill('olive oil');
  await getButton(page, /^Olive oil 884/).click();
  await getField(page, 'Weight').fill('12,5');
  await getButton(page, 'Done').click();
  await getField(page, 'Step 1').fill('Simmer for 15 minutes.');
  await getField(page, 'New tag').fill('Weeknight');
  await getButton(page, 'Save recipe').click();
  await expect(getVisibleText(page, 'Fill in this field.')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await getField(page, 'Title').fill('House soup');
  await getButton(page, 'Save recipe').click();

  await getButton(page, 'Log').click();
  await page.getByRole('tab', { name: 'Cooked weight' }).click();
  await getField(page, 'Whole dish').fill('1000');
  await getField(page, 'Your portion').fill('250');
  await getButton(page, 'Add to diary').click();
  await chooseMenuItem(page, 'Edit');
  await getField(page, 'Add ingredients').fill('100 g butter');
  await getButton(page, 'Save recipe').click();
  await expect(getVisibleTestId(page, 'ingredient-line')).toHaveCount(3);
  await expect(getVisibleTestId(page, 'nutrient-summary')).toContainText('772 kcal');
  await getButton(page, 'Back').click();
  await openTab(page, 'Diary');
  await expect(getEntryRow(page, 'House soup')).toContainText('207');

  await page.context().setOffline(false);
  await expect
    .poll(() => listServerValues(server, 'recipes', user.id))
    .toMatchObject([{ title: 'House soup', tags: ['Weeknight'] }]);
  await openTab(page, 'Plan');
  await page.getByRole('tab', { name: 'Recipes' }).click();
  await getField(page, 'Title or ingredient').fill('lentil');
  await getButton(page, 'Tags').click();
  await page.getByRole('checkbox', { name: 'Weeknight' }).click();
  await getButton(page, 'Show 1 recipe').click();
  await expect(getVisibleTestId(page, 'library-card')).toHaveText([/House soup/]);
  await getRow(page, 'library-card', 'House soup').click();
  await chooseMenuItem(page, 'Delete');
  await expect(getVisibleText(page, 'No recipes match')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(getRow(page, 'library-card', 'House soup')).toBeVisible();
});

test('a diary meal becomes a draft, which survives the paywall of the 51st recipe', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const entry = createSampleEntry({ date: getLocalDate(getTestTime()), meal: 'lunch' });
  await user.saveRecords('diaryEntries', [entry]);
  await user.saveRecords('recipes', Array(50).fill(createSampleRecipe()));
  const page = await openApp({ user, path: `/recipes/new?date=${entry.date}&meal=lunch` });
  await expect(getVisibleTestId(page, 'nutrient-summary')).toContainText(
    `${entry.content.nutrients.kcal} kcal`,
  );
  await getField(page, 'Title').fill('Usual lunch');
  await getButton(page, 'Save recipe').click();
  await expect(page.getByTestId('paywall')).toContainText('50 recipes');
  await page.goBack();
  await expect(getField(page, 'Title')).toHaveValue('Usual lunch');
  await expect(getButton(page, 'Save recipe')).toBeEnabled();
});

test('cook mode shows scaled amounts, keeps the screen awake and times by the wall clock', async ({
  server,
  openApp,
}) => {
  const page = await openApp({
    user: await server.createUser(),
    path: '/recipes/shakshuka',
    time: new Date(getTestTime()).toISOString(),
    preparePage: (newPage) =>
      newPage.addInitScript(() => {
        navigator.wakeLock.request = async () => {
          document.body.dataset.wakeLock = 'held';
          return {
            release: async () => void (document.body.dataset.wakeLock = 'released'),
          } as WakeLockSentinel;
        };
      }),
  });
  await getButton(page, 'Increase: Servings').click();
  await expect(getRow(page, 'ingredient-line', '1½ onions')).toContainText('165 g');
  await getButton(page, 'Cook').click();
  await expect(page.locator('body')).toHaveAttribute('data-wake-lock', 'held');
  await getButton(page, 'Ingredients').click();
  await expect(page.getByTestId('sheet')).toContainText('6 eggs');
  await getButton(page, 'Close').click();

  await getButton(page, /^Start timer: 6\smin/).click();
  await getButton(page, 'Next').click();
  await expect(getVisibleText(page, 'Step 2 of 4')).toBeVisible();
  await getButton(page, /^Start timer: 8\smin/).click();
  await page.clock.fastForward('06:00');
  await expect(page.getByTestId('cook-timer')).toHaveText([/Time’s up/, /[12]:\d\d/]);
  await getButton(page, 'Stop the timer of step 1').click();
  await expect(page.getByTestId('cook-timer')).toHaveCount(1);
  await getButton(page, 'Next').click();
  await getButton(page, 'Next').click();
  await getButton(page, 'Finish').click();
  await expect(page.locator('body')).toHaveAttribute('data-wake-lock', 'released');
});
