import { addDays, getLocalDate, getWeekStart } from '@tarelka/core/platform/common/dates';
import { createQuickEntry } from '@tarelka/dev-fakes/quickEntries';
import { getTestTime } from '@tarelka/dev-fakes/testTime';
import { createSampleContext, saveSamplePlan } from '@tarelka/dev-server/samplePlans';
import { seedDiary } from '@tarelka/dev-server/seed/seedDiary';
import { createScenarioOptions } from '../health/healthActions';
import { getButton, getVisibleTestId, openTab } from '../support/actions';
import { expect } from '../support/fixtures';
import { defineScreenTour } from '../support/screenAudit';

defineScreenTour('home', async ({ server, openApp, language, t, auditScreen }) => {
  const user = await server.createUser();
  const today = getLocalDate(getTestTime());
  await seedDiary({ server: server.fastify, demoUser: user, today });
  await saveSamplePlan(user, getWeekStart(today), createSampleContext({}));
  const page = await openApp({
    user,
    time: `${today}T18:30`,
    path: '/health',
    ...createScenarioOptions('iphone'),
  });
  await page.getByTestId('metric-hrv').waitFor();
  await openTab(page, t('tabs.home'));
  await getButton(page, t('settings:sync.status.synced')).waitFor();
  await page.getByTestId('planned-meal').waitFor();
  await page.getByTestId('score-rings').waitFor();
  await auditScreen(page, 'home');
  const macros = language === 'ru' ? ['protein', 'fat', 'carbs'] : ['protein', 'carbs', 'fat'];
  await expect(page.getByTestId(/^(protein|carbs|fat)-total$/)).toContainText(
    macros.map((key) => t(`nutrients.${key}`)),
  );
  if (language === 'en' && page.viewportSize().width === 390)
    await expect.soft(page.getByTestId('score-rings')).toBeInViewport({ ratio: 1 });
  await page.getByTestId('score-rings').scrollIntoViewIfNeeded();
  await auditScreen(page, 'scores');

  await getButton(page, t('progress:fasting.start')).click();
  await page.getByTestId('fasting-card').getByRole('button').first().click();
  await page.getByLabel(t('progress:fasting.startTime')).fill('13:20');
  await auditScreen(page, 'fasting-sheet');
  await getButton(page, t('actions.done')).click();
  await page.getByTestId('fasting-card').evaluate((element) => element.scrollIntoView());
  await auditScreen(page, 'fasting-and-recap');
  await getButton(page, t('home:layout.title')).click();
  await auditScreen(page, 'layout');
  await getButton(page, t('actions.back')).click();
  await page.getByTestId('meal-offer').first().click();
  await openTab(page, t('tabs.diary'));
  await getButton(page, t('diary:mealMenu', { meal: t('meals.breakfast') })).click();
  await getButton(page, t('diary:selection.start')).click();
  await auditScreen(page, 'selection');
  await getButton(page, t('diary:selection.save')).click();
  await auditScreen(page, 'saved-meal');
  await getButton(page, t('actions.close')).click();

  await openTab(page, t('tabs.home'));
  await page.clock.setSystemTime(`${addDays(today, 4)}T08:00`);
  await page.clock.fastForward('01:00');
  await getVisibleTestId(page, 'welcome-back').scrollIntoViewIfNeeded();
  await page.getByTestId('recent-food').first().click();
  await expect(page.getByTestId('home-streak')).toHaveAccessibleName(
    t('progress:streak.current', { count: 1 }),
  );
  await user.saveRecords('diaryEntries', [createQuickEntry(addDays(today, 4), { kcal: 2300 })]);
  await expect(page.getByTestId('calorie-ring')).toContainText(t('home:over'));
  await auditScreen(page, 'welcome-back');
});
