import { getButton } from '../support/actions';
import { expect } from '../support/fixtures';
import { defineScreenTour } from '../support/screenAudit';

const SENTENCES = {
  en: {
    amount: 'for dinner an almond milk mocha and lots of pasta',
    measure: 'a bit of ketchup',
    food: 'keto granola',
  },
  ru: {
    amount: 'на ужин пачка пельменей и мокко на миндальном молоке',
    measure: 'немного кетчупа',
    food: 'кето гранола',
  },
};

defineScreenTour('reviewAnswers', async ({ server, openApp, language, t, auditScreen }) => {
  const user = await server.createUser({ profile: { language } });
  const page = await openApp({ user, path: '/add-food' });
  const searchField = page.getByRole('textbox', { name: t('addFood:search') });
  const answers = page.getByTestId('review-answers');
  const { amount, measure, food } = SENTENCES[language];

  await searchField.fill(amount);
  await answers.waitFor();
  await auditScreen(page, 'search');
  expect
    .soft(await searchField.evaluate((field) => field.scrollHeight - field.clientHeight))
    .toBeLessThanOrEqual(1);

  await page.getByRole('tab', { name: t('capture:tabs.text') }).click();
  await getButton(page, t('capture:estimate')).click();
  await answers.getByRole('button').last().click();
  await page.getByRole('radio', { name: t('meals.lunch') }).click();
  await auditScreen(page, 'answered');

  await page.context().setOffline(true);
  await searchField.fill(`${food}, ${measure}`);
  await answers.first().waitFor();
  await auditScreen(page, 'offline');
});
