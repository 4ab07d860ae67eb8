import { randomUUID } from 'node:crypto';
import { getButton, getField } from '../support/actions';
import { defineScreenTour } from '../support/screenAudit';

defineScreenTour('account', async ({ server, openApp, t, auditScreen }) => {
  const email = `${randomUUID().slice(0, 8)}@tarelka.test`;
  const page = await openApp();
  await auditScreen(page, 'sign-in');
  await getField(page, t('auth:email')).fill(email);
  await getButton(page, t('auth:sendCode')).click();
  await getField(page, t('auth:code')).waitFor();
  await auditScreen(page, 'code');
  await getField(page, t('auth:code')).fill(server.inbox.getLatestCode(email));

  async function auditStep(name) {
    await auditScreen(page, name);
    await getButton(page, t('actions.continue')).click();
  }

  await page.getByRole('radio').first().click();
  await auditStep('sex');
  await getField(page, t('onboarding:birthYear.label')).fill('1990');
  await auditStep('birth-year');
  await page.getByRole('tab', { name: t('onboarding:units.imperial') }).click();
  await getField(page, t('onboarding:body.feet')).fill('5');
  await getField(page, t('onboarding:body.inches')).fill('5');
  await getField(page, t('onboarding:body.weight')).fill('154');
  await auditStep('body');
  await page.getByRole('radio', { name: t('onboarding:activity.light.label') }).click();
  await auditStep('activity');
  await page.getByRole('radio', { name: t('onboarding:goal.lose.label') }).click();
  await getField(page, t('targets:plan.weight')).fill('140');
  await auditStep('goal');
  await auditScreen(page, 'summary');
  await getButton(page, t('onboarding:start')).click();
  await page.getByTestId('tab-bar').waitFor();
  await auditScreen(page, 'empty-home');

  for (const deviceName of ['Samsung Galaxy Tab S9 FE', 'iPhone'])
    await server.createUser({ email, deviceName, profile: null });
  await getButton(page, t('settings:title')).click();
  await auditScreen(page, 'settings');
  for (const [name, titleKey] of Object.entries({
    profile: 'profile.title',
    targets: 'links.targets.title',
    sync: 'links.sync.title',
    devices: 'devices.subtitle',
  })) {
    await page.getByRole('button', { name: t(`settings:${titleKey}`) }).click();
    await auditScreen(page, name);
    await getButton(page, t('actions.back')).click();
  }
  await getButton(page, t('settings:signOut.action')).click();
  await auditScreen(page, 'sign-out');
});
