import { getLocalDate } from '@tarelka/core/platform/common/dates';
import { createSampleActivity } from '@tarelka/dev-fakes/sampleRecords/workouts';
import { getTestTime } from '@tarelka/dev-fakes/testTime';
import { seedDiary } from '@tarelka/dev-server/seed/seedDiary';
import { seedProgress } from '@tarelka/dev-server/seed/seedProgress';
import { getButton, getVisibleTestId } from '../support/actions';
import { defineScreenTour } from '../support/screenAudit';

defineScreenTour('targets', async ({ server, openApp, t, auditScreen }) => {
  const user = await server.createUser();
  const today = getLocalDate(getTestTime());
  await seedDiary({ server: server.fastify, demoUser: user, today });
  await seedProgress({ demoUser: user, today });
  await user.saveRecords('activities', [createSampleActivity({ date: today, minutes: 120 })]);
  const page = await openApp({ user, time: `${today}T18:30` });
  const clickBackButton = () => getButton(page, t('actions.back')).click();

  async function auditSection(testId, name) {
    await getVisibleTestId(page, testId).evaluate((element) =>
      element.scrollIntoView({ block: 'center' }),
    );
    await auditScreen(page, name);
  }

  await getButton(page, t('settings:sync.status.synced')).waitFor();
  await auditSection('target-kcal', 'home');
  await page.getByTestId('target-kcal').click();
  await auditSection('energy-breakdown', 'sum');
  await getButton(page, t('targets:change')).click();
  await auditSection('weekday-targets', 'weekdays');
  await getButton(page, t('settings:targets.changeGoal')).click();
  await page
    .getByRole('radio')
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await auditScreen(page, 'goal-editor');
  await clickBackButton();
  await clickBackButton();
  await auditSection('pinned-nutrients', 'pinned');
  await getVisibleTestId(page, 'goal-card').click();
  await page.getByTestId('weight-card').waitFor();
  await auditSection('goal-card', 'goal');
  await clickBackButton();
  await page.getByTestId('pinned-nutrients').click();
  await auditSection('limit-sodium', 'review');
  await getButton(page, t('targets:nutrients.choose')).click();
  await getButton(page, new RegExp(`^${t('nutrients.sodium')}`)).click();
  await auditScreen(page, 'nutrient');
  await page.goto('/diary');
  await getVisibleTestId(page, 'diary-entry').first().click();
  await auditSection('tracked-amounts', 'entry');
});
