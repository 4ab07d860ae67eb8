import { createInviteEndpoint } from '@tarelka/core/cooking/household/endpoints';
import {
  createSampleContext,
  createSampleEater,
  saveSamplePlan,
} from '@tarelka/dev-server/samplePlans';
import { getButton, getField, getVisibleTestId, openTab } from '../support/actions';
import { defineScreenTour } from '../support/screenAudit';
import {
  expandDay,
  getSlotRow,
  MONDAY,
  MONDAY_MORNING,
  openView,
  TUESDAY,
} from './planningSupport';

defineScreenTour('planning', async ({ server, openApp, t, auditScreen }) => {
  const [user, host] = await Promise.all(
    ['Boris', 'Anna'].map((name) => server.createUser({ name })),
  );
  const context = createSampleContext({
    people: 4,
    isBatchCooking: true,
    dayMinutes: [60, 0, 45, 45, 0, 90, 0],
    eaters: [
      createSampleEater('Anna', { kind: 'target', factor: 0.8 }, { userId: host.id }),
      createSampleEater(
        'Masha',
        { kind: 'child', birthYear: 2020 },
        { avoid: [{ preset: 'egg' }] },
      ),
    ],
    avoid: [{ preset: 'peanuts' }],
  });
  await saveSamplePlan(host, MONDAY, context);
  const { code } = await host.callEndpoint(createInviteEndpoint, {});
  const page = await openApp({ user, path: '/plan', time: MONDAY_MORNING });
  const pressButton = (key) => getButton(page, t(key)).click();
  const scrollTo = (locator) =>
    locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));

  await auditScreen(page, 'week-empty');
  await openView(page, t('planning:views.list'));
  await auditScreen(page, 'list-empty');
  await page.goto(`/link/household/${code}`);
  await auditScreen(page, 'invite');
  await pressButton('household:join.confirm');
  await page.getByTestId('week-days').waitFor();
  await auditScreen(page, 'week');
  await scrollTo(page.getByTestId('plan-summary-2026-06-11'));
  await auditScreen(page, 'week-names');
  await expandDay(page, TUESDAY);

  await getSlotRow(page, TUESDAY, 'dinner').getByTestId('meal-title').click();
  await auditScreen(page, 'slot');
  await pressButton('planning:edit.move');
  await auditScreen(page, 'move');
  await pressButton('actions.close');
  await getSlotRow(page, TUESDAY, 'dinner').getByRole('button').last().click();
  await auditScreen(page, 'swap');
  await pressButton('planning:swap.browse');
  await getField(page, t('planning:pick.search')).fill('noodles');
  await auditScreen(page, 'pick');
  await pressButton('actions.close');
  await getSlotRow(page, TUESDAY, 'dinner').getByRole('button').last().click();
  await pressButton('planning:swap.food');
  await getField(page, t('planning:food.search')).fill('пельмени');
  await auditScreen(page, 'pick-food');
  await pressButton('actions.close');
  await pressButton('planning:menu.title');
  await auditScreen(page, 'week-menu');
  await pressButton('actions.close');

  await pressButton('planning:toList');
  const item = page.getByTestId('shopping-item').nth(1);
  await item.getByRole('checkbox').click();
  await auditScreen(page, 'list');
  await item.getByRole('button').click();
  await auditScreen(page, 'list-item');
  await pressButton('actions.close');

  await pressButton('pantry:title');
  await getField(page, t('pantry:add.field')).fill('6 onions, 1 kg rice, 1 kg carrots, olive oil');
  await pressButton('pantry:add.confirm');
  await page.getByTestId('pantry-item').nth(3).waitFor();
  await auditScreen(page, 'pantry');
  await page.getByTestId('pantry-item').getByRole('button').first().click();
  await auditScreen(page, 'pantry-item');
  await pressButton('actions.close');
  await pressButton('actions.back');
  await page.getByText(t('pantry:offers.row')).click();
  await auditScreen(page, 'list-stock');
  await pressButton('actions.close');

  await pressButton('household:title');
  await auditScreen(page, 'household');
  await page.getByTestId('eater').getByText('Masha').click();
  await auditScreen(page, 'eater');
  await pressButton('actions.back');
  await scrollTo(page.getByText(t('household:cookingDays')));
  await auditScreen(page, 'household-cooking');
  await getField(page, t('household:avoid.field')).fill(
    `${t('household:avoid.placeholder')}, ${t('household:presets.fish')}, brocolli, onion`,
  );
  await pressButton('household:avoid.add');
  await scrollTo(page.getByTestId('typed-term').nth(1));
  await auditScreen(page, 'household-terms');
  await scrollTo(page.getByTestId('household-member').first());
  await auditScreen(page, 'household-members');
  await pressButton('household:showPlan');
  await getButton(page, t('planning:replaced.dismiss')).waitFor();
  await auditScreen(page, 'week-notice');

  await openTab(page, t('tabs.home'));
  await scrollTo(getVisibleTestId(page, 'planned-meal').last());
  await auditScreen(page, 'home');
  await openTab(page, t('tabs.diary'));
  await auditScreen(page, 'diary');
  for (const [name, path] of [
    ['add-recipe', '/plan/add-recipe?recipeId=plain-buckwheat&servings=4'],
    ['add-recipe-refused', '/plan/add-recipe?recipeId=peanut-noodles'],
    ['serve', '/plan/serve?recipeId=plain-buckwheat&servings=8'],
    ['send-recipe', '/shopping/add-recipe?recipeId=borscht&servings=4'],
  ]) {
    await page.goto(path, { waitUntil: 'networkidle' });
    await auditScreen(page, name);
  }
});
