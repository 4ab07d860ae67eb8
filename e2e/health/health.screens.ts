import type { Locator } from '@playwright/test';
import { addDays, getLocalDate } from '@tarelka/core/platform/common/dates';
import { createSampleEntry } from '@tarelka/dev-fakes/sampleRecords/diary';
import { sampleRecords as reminderSamples } from '@tarelka/dev-fakes/sampleRecords/reminders';
import { createSampleActivity, sampleRecords } from '@tarelka/dev-fakes/sampleRecords/workouts';
import { getTestTime } from '@tarelka/dev-fakes/testTime';
import { getButton, getField, getVisibleTestId, openTab } from '../support/actions';
import { defineScreenTour } from '../support/screenAudit';
import { createScenarioOptions, getLocalNoon } from './healthActions';

function scrollToTop(locator: Locator): Promise<void> {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

async function createActiveUser(server) {
  const user = await server.createUser({ aiConsent: true });
  const today = getLocalDate(getTestTime());
  await user.saveRecords('diaryEntries', [createSampleEntry({ date: addDays(today, -1) })]);
  await user.saveRecords(
    'activities',
    [today, addDays(today, -2)].map((date) => createSampleActivity({ date })),
  );
  await user.saveRecords('customWorkouts', [sampleRecords.customWorkouts]);
  return user;
}

defineScreenTour('health', async ({ server, openApp, t, auditScreen }) => {
  const user = await createActiveUser(server);
  const page = await openApp({ user, time: getLocalNoon() });
  await scrollToTop(page.getByTestId('score-rings'));
  await auditScreen(page, 'home');
  await getButton(page, t('coach:another')).click();
  await page.getByTestId('ai-quota').waitFor();
  await auditScreen(page, 'coach');
  await getButton(page, t('actions.back')).click();

  await openTab(page, t('tabs.health'));
  await page.getByTestId('metric-sleep').waitFor();
  await auditScreen(page, 'overview');
  for (const testId of ['recovery-ring', 'sleep-ring', 'fatigue-row', 'energy-row']) {
    const cardId = testId.replace(/-.*/, '-card');
    await page.getByTestId(testId).click();
    await page.getByTestId(cardId).waitFor();
    await auditScreen(page, cardId);
    await getButton(page, t('actions.back')).click();
  }
  await scrollToTop(page.getByTestId('metric-sleep'));
  await auditScreen(page, 'metric-sleep');
  for (const metric of ['hrv', 'sleep']) {
    await page.getByTestId(`metric-${metric}`).click();
    await page.getByTestId('trend-chart').waitFor();
    await auditScreen(page, `trend-${metric}`);
    await getButton(page, t('actions.back')).click();
  }
  await getButton(page, t('health:connection.title')).click();
  await auditScreen(page, 'connection');

  const deniedPage = await openApp({ user, path: '/health', ...createScenarioOptions('denied') });
  await getButton(deniedPage, t('health:prompt.available.action')).click();
  await getButton(deniedPage, t('health:connection.openSettings')).waitFor();
  await auditScreen(deniedPage, 'denied');
  await auditScreen(
    await openApp({
      user: await server.createUser(),
      path: '/health',
      ...createScenarioOptions('twoDays'),
    }),
    'two-days',
  );
});

defineScreenTour('apple-health', async ({ server, openApp, t, auditScreen }) => {
  const options = { user: await server.createUser(), path: '/health/connection' };
  const page = await openApp({ ...options, ...createScenarioOptions('iphone') });
  await page.getByText(t('health:connection.hiddenDenials')).waitFor();
  await page.getByRole('switch').first().click();
  await page.getByRole('switch', { checked: true }).waitFor();
  await auditScreen(page, 'connection');
  await page.goto('/health');
  await page.getByTestId('metric-hrv').waitFor();
  await getButton(page, t('sources:link')).click();
  await page.getByText(t('sources:topics.energy.title')).waitFor();
  await auditScreen(page, 'sources');

  const deniedPage = await openApp({ ...options, ...createScenarioOptions('iphoneDenied') });
  await getButton(deniedPage, t('health:prompt.available.action')).click();
  await getButton(deniedPage, t('health:connection.openSettings')).waitFor();
  await auditScreen(deniedPage, 'no-data');
});

defineScreenTour('workouts', async ({ server, openApp, t, auditScreen }) => {
  const page = await openApp({
    user: await createActiveUser(server),
    path: '/health?section=workouts',
    time: getLocalNoon(),
  });
  const pressButton = (key: string) => getButton(page, t(key)).click();
  const waitForSheet = () => getButton(page, t('actions.close')).click({ trial: true });
  await page.getByTestId('workout').nth(18).waitFor();
  await auditScreen(page, 'overview');
  await scrollToTop(page.getByRole('heading', { name: t('workouts:library') }));
  await auditScreen(page, 'library');
  await pressButton('workouts:history.open');
  await page.getByTestId('session').first().waitFor();
  await auditScreen(page, 'history');
  await pressButton('workouts:activity.log');
  await auditScreen(page, 'activity');
  await pressButton('actions.back');
  await pressButton('actions.back');

  await getVisibleTestId(page, 'workout').nth(4).getByRole('button').click();
  await auditScreen(page, 'details');
  await page.getByRole('button', { name: '3 × 12' }).first().click();
  await waitForSheet();
  await auditScreen(page, 'exercise');
  await pressButton('actions.close');
  await pressButton('workouts:details.more');
  await waitForSheet();
  await auditScreen(page, 'menu');
  await pressButton('actions.close');
  await pressButton('workouts:details.modes.guided');
  await pressButton('workouts:player.next.work');
  await getButton(page, t('workouts:player.next.rest')).waitFor();
  await auditScreen(page, 'player-rest');
  await pressButton('workouts:player.next.rest');
  await getButton(page, t('workouts:player.setDone')).waitFor();
  await auditScreen(page, 'player-set');
  await pressButton('workouts:player.finish');
  await pressButton('workouts:player.finishConfirm');
  await page.getByRole('radio', { name: t('workouts:feeling.4') }).click();
  await auditScreen(page, 'summary');
  await pressButton('workouts:summary.save');

  await pressButton('workouts:builder.create');
  await pressButton('workouts:builder.addExercise');
  await waitForSheet();
  await auditScreen(page, 'picker');
  await page.getByTestId('exercise-choice').first().click();
  await auditScreen(page, 'builder');
});

defineScreenTour('reminders', async ({ server, openApp, t, auditScreen }) => {
  const user = await server.createUser();
  const reminder = reminderSamples.reminders;
  await user.saveRecords('reminders', [
    reminder,
    { ...reminder, kind: 'weighIn', time: '07:30', days: [1, 3, 6], enabled: false },
  ]);
  const page = await openApp({ user, path: '/reminders?notifications=denied' });
  await getButton(page, t('reminders:allow')).click();
  await auditScreen(page, 'list');
  await getButton(page, t('reminders:add')).click();
  await auditScreen(page, 'meal-form');
  await page.getByRole('radio', { name: t('reminders:kinds.custom') }).click();
  await getField(page, t('reminders:text')).waitFor();
  await auditScreen(page, 'custom-form');
});
