import { addDays, getLocalDate } from '@tarelka/core/platform/common/dates';
import { createSampleActivity } from '@tarelka/dev-fakes/sampleRecords/workouts';
import { getTestTime } from '@tarelka/dev-fakes/testTime';
import { createStrengthHistory } from '@tarelka/dev-server/seed/strengthHistory';
import { getButton, getVisibleTestId } from '../support/actions';
import { expect } from '../support/fixtures';
import { defineScreenTour } from '../support/screenAudit';
import { getLocalNoon } from './healthActions';

defineScreenTour('strength', async ({ server, openApp, t, auditScreen }) => {
  const user = await server.createUser();
  const date = addDays(getLocalDate(getTestTime()), -1);
  await user.saveRecords('activities', [
    ...createStrengthHistory(addDays(date, -1), 10),
    createSampleActivity({ date, distanceMeters: 5200, averageHeartRate: 148 }),
  ]);
  const page = await openApp({ user, path: '/health?section=workouts', time: getLocalNoon() });
  await getButton(page, t('workouts:records.listTitle')).waitFor();
  await page.getByTestId('program').first().click();
  await auditScreen(page, 'program');
  await getVisibleTestId(page, 'workout').first().click();
  await getButton(page, t('workouts:details.more')).click();
  await getButton(page, t('workouts:details.copy')).waitFor();
  await expect(getButton(page, t('actions.delete'))).toHaveCount(0);
  await getButton(page, t('actions.close')).click();
  await getButton(page, t('actions.back')).click();
  await getButton(page, t('workouts:programs.next')).click();
  await page.getByTestId('set').getByRole('checkbox').first().click();
  await page.getByRole('timer').waitFor();
  await auditScreen(page, 'set-log');
  await getButton(page, t('workouts:builder.addExercise')).click();
  await getButton(page, t('actions.close')).click({ trial: true });
  await auditScreen(page, 'picker');
  await getButton(page, t('actions.close')).click();
  await page.getByTestId('set').getByRole('checkbox').nth(1).click();
  await getButton(page, t('workouts:log.finish')).click();
  await page.getByTestId('new-records').waitFor();
  await auditScreen(page, 'summary');

  await page.goto('/workouts/records');
  await page.getByTestId('logged-exercise').first().click();
  await page.getByTestId('plot').waitFor();
  await auditScreen(page, 'exercise-history');
  await page.getByTestId('exercise-log').first().click();
  await auditScreen(page, 'saved-sets');
  await page.goto('/activities');
  await page.getByTestId('week-summary').first().waitFor();
  await auditScreen(page, 'weekly-totals');

  await page.goto('/workouts/dumbbellStrength');
  await getButton(page, t('workouts:details.start')).click();
  await getButton(page, t('workouts:details.replace')).click();
  await page
    .getByRole('button', { name: t('workouts:log.startTimer', { name: '' }) })
    .first()
    .click();
  await getButton(page, t('workouts:log.stopTimer')).waitFor();
  await auditScreen(page, 'timed-set');
  await page.clock.fastForward(45_000);
  await expect(page.getByTestId('set').getByRole('checkbox').first()).toBeChecked();
});
