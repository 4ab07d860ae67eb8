import { loadBundledRecipes } from '@tarelka/catalog/loadBundledRecipes';
import { listDates } from '@tarelka/core/platform/common/dates';
import {
  createDinnerSlot,
  createSampleContext,
  saveSamplePlan,
} from '@tarelka/dev-server/samplePlans';
import { getButton, getField, getVisibleTestId, getVisibleText, openTab } from '../support/actions';
import { expect, test } from '../support/fixtures';
import {
  expandDay,
  getListItem,
  getSlotRow,
  MONDAY,
  MONDAY_MORNING,
  openView,
  TUESDAY,
} from './planningSupport';

test(
  'a household of 4 that avoids peanuts gets a week of 4 servings without them',
  { tag: '@acceptance' },
  async ({ server, openApp }) => {
    const page = await openApp({
      user: await server.createUser(),
      path: '/plan',
      time: MONDAY_MORNING,
    });
    await getButton(page, 'Set up household').click();
    await getButton(page, 'Increase: People').click({ clickCount: 3 });
    await page.getByRole('checkbox', { name: 'Peanuts' }).click();
    await getField(page, 'Other foods or dishes').fill('peanut butter');
    await getButton(page, 'Add to likes').click();
    await expect(page.getByTestId('typed-term')).toContainText('Understood as: Peanut butter');
    await getField(page, 'Anything else to avoid').fill('лук');
    await getButton(page, 'Generate plan').click();

    await expect(page.getByTestId('dish-name')).toHaveCount(24);
    for (const date of listDates(TUESDAY, 6).reverse()) await expandDay(page, date);
    const slots = page.getByTestId(/^plan-slot-/);
    await expect(slots.filter({ hasText: /4\sservings/ })).toHaveCount(28);
    const courses = await slots.getByTestId('meal-title').allTextContents();
    for (const title of courses.flatMap((course) => course.split(' + '))) {
      const { ingredients } = loadBundledRecipes('en').find((recipe) => recipe.title === title);
      expect(ingredients.map(({ line }) => line).join()).not.toMatch(/peanut|satay|onion/i);
    }

    await getButton(page, 'Week options').click();
    await getButton(page, /^Generate again/).click();
    await expect(page.getByTestId('paywall')).toBeVisible();
  },
);

test('a meal is swapped, resized, locked, moved, skipped and logged from Home and the Diary', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  await saveSamplePlan(user, MONDAY, createSampleContext({ people: 2 }));
  const page = await openApp({ user, path: '/plan', time: MONDAY_MORNING });
  const [mondayDinner, tuesdayDinner] = [MONDAY, TUESDAY].map((date) =>
    getSlotRow(page, date, 'dinner'),
  );

  await expandDay(page, TUESDAY);
  await getButton(page, 'Swap: Tuesday, dinner').click();
  const alternative = page.getByTestId('alternative').filter({ hasNotText: ' + ' }).first();
  await expect(alternative.getByTestId('kcal-difference')).toHaveText(/^[+−±]\d+kcal$/);
  const title = await alternative.getByTestId('meal-title').textContent();
  await alternative.getByRole('button').click();

  await tuesdayDinner.getByText(title).click();
  await getButton(page, 'Increase: Servings').click();
  await page.getByRole('switch', { name: 'Lock' }).click();
  await getButton(page, 'Move').click();
  await page.getByTestId('sheet').getByRole('radio', { name: 'Monday' }).click();
  await getButton(page, 'Move here').click();
  await expect(mondayDinner).toContainText(`3 servings · locked${title}`);

  await mondayDinner.getByText(title).click();
  await getButton(page, 'Skip this meal').click();
  await expect(mondayDinner).toContainText('Skipped');
  await getButton(page, 'Undo').click();

  await openTab(page, 'Home');
  const plannedMeal = getVisibleTestId(page, 'next-meal').getByTestId('planned-meal');
  const [, kcal] = /(\d+)\skcal/.exec(await plannedMeal.textContent());
  await getButton(plannedMeal, /^Log /).click();
  await expect(page.getByTestId('eaten-kcal')).toHaveText(kcal);
  await openTab(page, 'Diary');
  await getButton(getVisibleTestId(page, 'meal-dinner'), `Log ${title}`).click();
  await expect(getVisibleTestId(page, 'diary-entry')).toHaveCount(2);
  await expect(getVisibleTestId(page, 'planned-meal')).toHaveCount(2);
});

test('an avoided food from another device replaces a meal and blocks its recipe; others reach the plan and list', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const context = createSampleContext({ meals: ['dinner'] });
  const [noodles, shakshuka] = ['peanut-noodles', 'shakshuka'].map(
    (id) => context.recipesById.get(id).title,
  );
  await saveSamplePlan(user, MONDAY, context, [createDinnerSlot(MONDAY, 'peanut-noodles')]);
  const page = await openApp({ user, path: '/plan', time: MONDAY_MORNING });
  await expect(getSlotRow(page, MONDAY, 'dinner')).toContainText(noodles);

  await user.saveRecords('foodPreferences', [{ kind: 'avoid', term: { text: 'арахис' } }]);
  await expect(getVisibleText(page, /has an avoided ingredient: Peanut butter/)).toBeVisible();
  await expect(getSlotRow(page, MONDAY, 'dinner')).not.toContainText(noodles);
  await getButton(page, 'Got it').click();

  await expect(getButton(page, 'Got it')).toBeHidden();

  await page.goto('/recipes/peanut-noodles');
  await getButton(page, 'Add to plan').click();
  await expect(getVisibleText(page, /your household avoids: Peanut butter/)).toBeVisible();

  await page.goto('/recipes/shakshuka');
  await getButton(page, 'Increase: Servings').click();
  const servings = context.recipesById.get('shakshuka').servings + 1;
  await getButton(page, 'Add to plan').click();
  await page.getByRole('radio', { name: 'Tuesday' }).click();
  await page.getByRole('radio', { name: 'Breakfast' }).click();
  await getButton(page, 'Add to plan').click();
  await getButton(page, 'Send to list').click();
  await getButton(page, 'Add to shopping list').click();
  await getButton(page, 'Send to list').waitFor();
  await getButton(page, 'Back').click();
  await openTab(page, 'Plan');
  await expandDay(page, TUESDAY);
  await expect(getSlotRow(page, TUESDAY, 'breakfast')).toContainText(
    `${servings} servings${shakshuka}`,
  );
  await openView(page, 'List');
  await openTab(page, 'Diary');
  await openTab(page, 'Plan');
  await expect(getListItem(page, /^Egg, \d+\spieces/)).toBeVisible();
  await expect(page.getByTestId('shopping-sources')).toContainText(`${servings} servings`);
});

test('a recipe is planned for the whole household, and its weighed pot is served to named eaters', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser({ name: 'Anna' });
  await saveSamplePlan(user, MONDAY, createSampleContext({ people: 4 }), []);
  const page = await openApp({ user, path: '/recipes/shakshuka', time: MONDAY_MORNING });
  await getButton(page, 'Add to plan').click();
  await page.getByRole('radio', { name: 'Dinner' }).click();
  await getButton(page, 'Add to plan').click();
  await getButton(page, 'Send to list').waitFor();
  await getButton(page, 'Back').click();
  await openTab(page, 'Plan');
  const dinner = getSlotRow(page, MONDAY, 'dinner');
  await expect(dinner).toContainText('Cook · 4 servings');

  await getButton(page, 'Household').click();
  await getButton(page, 'Add myself').click();
  await page.getByRole('radio', { name: 'My target' }).click();
  await getButton(page, 'Share portion size').click();
  await getButton(page, 'Save').click();
  await expect(page.getByTestId('eater')).toContainText(/Anna \(you\)Portion ×/);
  await getButton(page, 'Go to the plan').click();

  await dinner.getByTestId('meal-title').click();
  await getButton(page, 'Serve').click();
  await page.getByRole('textbox', { name: /^Shakshuka/ }).fill('1500');
  await getButton(page, 'Decrease: Person 4').click({ clickCount: 4 });
  const [, plateGrams] = /(\d+)\sg/.exec(await page.getByTestId('plate').first().textContent());
  await getButton(page, 'Serve and log mine').click();
  await expect(dinner).toContainText(`You: ${plateGrams} g`);
  await expect(dinner.getByRole('img', { name: 'Logged' })).toBeVisible();
  await openView(page, 'List');
  await getButton(page, 'Pantry').click();
  await expect(page.getByTestId('pantry-item')).toContainText(
    /Shakshuka.*1\sserving.*use by Jun\s11/,
  );
});
