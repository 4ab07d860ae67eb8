import { getLocalDate } from '@tarelka/core/platform/common/dates';
import { getTestTime } from '@tarelka/dev-fakes/testTime';
import { seedDiary } from '@tarelka/dev-server/seed/seedDiary';
import { getButton, getField, getVisibleTestId, openTab } from '../support/actions';
import { defineScreenTour } from '../support/screenAudit';

const QUERIES = {
  en: {
    food: 'chicken',
    meal: '2 eggs, toast with butter and a latte',
    day: 'breakfast: 2 keto bagels. lunch: protein bar 200 cal. dinner same as yesterday',
  },
  ru: {
    food: 'курица',
    meal: 'тарелка борща со сметаной и 2 куска хлеба',
    day: 'вчера на ужин веганские пельмени и сникерс',
  },
};

defineScreenTour('diary', async ({ server, openApp, language, t, auditScreen }) => {
  const user = await server.createUser({ name: 'Anna' });
  const today = getLocalDate(getTestTime());
  await seedDiary({ server: server.fastify, demoUser: user, today });
  const page = await openApp({ user, time: `${today}T18:30` });
  const closeSheet = () => getButton(page, t('actions.close')).click();
  const clickBackButton = () => getButton(page, t('actions.back')).click();
  await getButton(page, t('settings:sync.status.synced')).waitFor();
  await auditScreen(page, 'home');

  await getButton(page, t('home:addFood')).click();
  await auditScreen(page, 'add-food');
  await getButton(page, t('addFood:quickAdd.title')).click();
  await auditScreen(page, 'quick-add');
  await clickBackButton();
  await getButton(page, t('addFood:customFood.title')).click();
  await getButton(page, t('diary:addTo.dinner')).click();
  await auditScreen(page, 'custom-food');
  await clickBackButton();
  await getField(page, t('addFood:search')).fill(QUERIES[language].meal);
  await page.getByTestId('typed-meal').waitFor();
  await auditScreen(page, 'typed-meal');
  await getField(page, t('addFood:search')).fill(QUERIES[language].day);
  await page.getByTestId('review-answers').first().waitFor();
  await auditScreen(page, 'typed-day');
  await getField(page, t('addFood:search')).fill(QUERIES[language].food);
  await page.getByTestId('typed-meal').waitFor({ state: 'hidden' });
  await auditScreen(page, 'search');
  await getVisibleTestId(page, 'food-option').first().click();
  await auditScreen(page, 'amount');
  await closeSheet();
  await clickBackButton();

  await openTab(page, t('tabs.diary'));
  await auditScreen(page, 'diary');
  await getVisibleTestId(page, 'photo-meal').getByRole('button').click();
  await getVisibleTestId(page, 'photo-meal').scrollIntoViewIfNeeded();
  await auditScreen(page, 'photo-meal');
  await getButton(page, t('diary:mealMenu', { meal: t('meals.lunch') })).click();
  await auditScreen(page, 'meal-menu');
  await getButton(page, t('diary:copy.to')).click();
  await auditScreen(page, 'copy');
  await closeSheet();
  await getVisibleTestId(page, 'water-card').getByRole('button').first().click();
  await auditScreen(page, 'water');
  await closeSheet();
  await page.context().setOffline(true);
  await getVisibleTestId(page, 'meal-lunch').getByTestId('diary-entry').first().click();
  await auditScreen(page, 'entry');
  await page.context().setOffline(false);
  await page.goto('/settings/corrections');
  await page.getByTestId('correction').first().waitFor();
  await auditScreen(page, 'corrections');
});
