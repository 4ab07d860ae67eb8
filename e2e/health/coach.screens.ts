import { expect } from '@playwright/test';
import { addDays, getLocalDate, listDates } from '@tarelka/core/platform/common/dates';
import { hasShortNight } from '@tarelka/dev-fakes/sampleHealthDay';
import { createSampleEntry } from '@tarelka/dev-fakes/sampleRecords/diary';
import { getTestTime } from '@tarelka/dev-fakes/testTime';
import { getButton, openTab } from '../support/actions';
import { defineScreenTour } from '../support/screenAudit';
import { getLocalNoon } from './healthActions';

/** Dinners that are larger on weekends, and late before the fake source's short nights. */
function createDinners() {
  const { content } = createSampleEntry();
  return listDates(addDays(getLocalDate(getTestTime()), -35), 35).map((date) => {
    const kcal = new Date(date).getUTCDay() % 6 === 0 ? 2300 : 1900;
    return createSampleEntry({
      date,
      meal: 'dinner',
      time: hasShortNight(addDays(date, 1)) ? '21:40' : '19:00',
      content: { portion: null, nutrients: { ...content.nutrients, kcal } },
    });
  });
}

defineScreenTour('coach', async ({ server, openApp, t, auditScreen }) => {
  const user = await server.createUser();
  await user.saveRecords('diaryEntries', createDinners());
  const page = await openApp({ user, path: '/health', time: getLocalNoon() });
  await getButton(page, new RegExp(t('findings:title'))).click();
  await expect(page.getByTestId('finding-weekend')).toContainText('400');
  await page.getByTestId('finding-lateMeal').waitFor();
  await auditScreen(page, 'findings');
  await getButton(page, t('actions.back')).click();

  await getButton(page, new RegExp(t('coach:training.title'))).click();
  await page.getByTestId('training-day').first().click();
  await page.getByTestId('fuel-card').waitFor();
  await auditScreen(page, 'planned-session');
  await getButton(page, t('actions.save')).click();
  await expect(page.getByTestId('training-day').first()).toContainText('60');
  await auditScreen(page, 'training-week');
  await getButton(page, t('actions.back')).click();

  await openTab(page, t('tabs.home'));
  await expect(page.getByTestId('coach-habit')).toContainText('350');
  await page
    .getByTestId('coach-card')
    .evaluate((element) => element.scrollIntoView({ block: 'start' }));
  await auditScreen(page, 'training-day');

  const wakeDate = listDates(addDays(getLocalDate(getTestTime()), -6), 6).find(hasShortNight);
  const poorNightPage = await openApp({ user, time: new Date(`${wakeDate}T12:00`).toISOString() });
  await poorNightPage.getByTestId('poor-night-offers').scrollIntoViewIfNeeded();
  await auditScreen(poorNightPage, 'poor-night');
  await getButton(poorNightPage, t('coach:offers.startWorkout')).click();
  await expect(poorNightPage).toHaveURL(/workouts\/player/);
});
