import { getButton, getField } from '../support/actions';
import { defineScreenTour } from '../support/screenAudit';

defineScreenTour('account', async ({ server, openApp, t, auditScreen }) => {
  const { email } = await server.createUser();
  const page = await openApp();
  await auditScreen(page, 'sign-in');
  await getField(page, t('auth:email')).fill(email);
  await getButton(page, t('auth:sendCode')).click();
  await getField(page, t('auth:code')).waitFor();
  await auditScreen(page, 'code');
  await getField(page, t('auth:code')).fill(server.inbox.getLatestCode(email));
  await page.getByTestId('tab-bar').waitFor();
  await auditScreen(page, 'home');
});
