import { getLocalDate } from '@tarelka/core/platform/common/dates';
import { createQuickEntry } from '@tarelka/dev-fakes/quickEntries';
import { getTestTime } from '@tarelka/dev-fakes/testTime';
import { seedDiary } from '@tarelka/dev-server/seed/seedDiary';
import { seedProgress } from '@tarelka/dev-server/seed/seedProgress';
import { createScenarioOptions } from '../health/healthActions';
import { getButton, getVisibleTestId } from '../support/actions';
import { defineScreenTour } from '../support/screenAudit';

defineScreenTour('progress', async ({ server, openApp, t, auditScreen }) => {
  const user = await server.createUser();
  const today = getLocalDate(getTestTime());
  const page = await openApp({
    user,
    time: `${today}T18:30`,
    path: '/progress',
    ...createScenarioOptions('denied'),
  });
  const clickBackButton = () => getButton(page, t('actions.back')).click();
  const openRow = (key) => getButton(page, new RegExp(`^${t(key)}`)).click();

  async function auditSection(testId, name) {
    await page
      .getByTestId(testId)
      .evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await auditScreen(page, name);
  }

  await auditScreen(page, 'empty');
  await openRow('progress:checkIn.title');
  await auditScreen(page, 'check-in-evidence');

  await seedDiary({ server: server.fastify, demoUser: user, today });
  await seedProgress({ demoUser: user, today });
  await user.saveRecords('diaryEntries', [
    createQuickEntry(today, { kcal: 250, sugar: 62 }, 'Cola'),
  ]);
  await page.goto('/');
  await getButton(page, t('settings:sync.status.synced')).waitFor();
  await getButton(page, t('diary:dailyReview')).click();
  await auditSection('plate', 'review');
  await auditSection('suggestions', 'review-suggestions');
  await auditSection('sources-protein', 'review-sources');
  await clickBackButton();

  await getButton(page, t('home:progress')).click();
  await page.getByRole('tab', { name: t('progress:period.month') }).click();
  await auditScreen(page, 'month');
  await page.getByRole('tab', { name: t('progress:period.week') }).click();
  await auditSection('intake-protein', 'week');
  await openRow('progress:micronutrients.title');
  await auditScreen(page, 'micronutrients');
  await clickBackButton();
  await getVisibleTestId(page, 'check-in-banner').click();
  await auditScreen(page, 'check-in');
  await clickBackButton();
  await getButton(page, t('progress:weight.history')).click();
  await auditScreen(page, 'weight-log');
  await page.getByTestId('weight-row').first().click();
  await auditScreen(page, 'weight-sheet');
});
