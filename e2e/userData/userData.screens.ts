import {
  createPaprikaArchive,
  createZipArchive,
  SAMPLE_TABLES,
} from '@tarelka/dev-fakes/sampleAppExports';
import { getButton, getVisibleText } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { defineScreenTour } from '../support/screenAudit';
import { chooseFile } from './userDataActions';

const LARGE_FILE_ROW_COUNT = 50_000;

test.use({
  serverOptions: {
    environment: { OPERATOR_NAME: 'Example Ltd', CONTACT_EMAIL: 'help@tarelka.test' },
  },
});

defineScreenTour('userData', async ({ server, openApp, t, auditScreen }) => {
  const user = await server.createUser({ premiumUntil: new Date('2020-01-01') });
  await user.saveRecords('weights', [{ date: '2025-05-20', weightKg: 72 }]);
  const page = await openApp({ user, path: '/data' });
  const clickButton = (key: string) =>
    page
      .getByRole('button', { name: t(key) })
      .last()
      .click();
  const importFile = (content: string | Uint8Array) =>
    chooseFile(page, 'export', content, t('userData:choose.action'));

  await clickButton('userData:import.row');
  await auditScreen(page, 'choose');
  await importFile(createZipArchive({ 'xl/workbook.xml': '' }));
  await page.getByRole('alert').waitFor();
  await auditScreen(page, 'refused');

  await importFile('When;Morning;Evening\n20.05.2025;70,5 kg;71,2 kg');
  await getButton(page, t('userData:columns.assign')).waitFor();
  await auditScreen(page, 'unknown-columns');
  await clickButton('userData:columns.assign');
  await clickButton('userData:columns.names.weight');
  await page.getByRole('radio', { name: 'Morning' }).waitFor();
  await auditScreen(page, 'column-choice');
  await page.getByRole('radio', { name: 'Morning' }).click();
  await auditScreen(page, 'columns');
  await clickButton('common:actions.continue');
  await page.getByRole('switch', { name: t('userData:choices.conflict.title') }).click();
  await page.getByTestId('import-count-updated').waitFor();
  await auditScreen(page, 'conflict');
  await clickButton('common:actions.back');

  await importFile('Date,Weight (kg),Calories,Effort\n2025-05-18,60,350,7\n2025-05-19,62.5,420,8');
  for (const [column, key] of [
    ['weight', 'columns.names.weight'],
    ['kcal', 'columnKind.kcal'],
  ]) {
    const option = page.getByRole('radio', { name: t(`userData:${key}`) });
    await option.waitFor();
    await expect(getButton(page, t('common:actions.continue'))).toBeDisabled();
    await auditScreen(page, `kind-of-${column}`);
    await option.click();
    await clickButton('common:actions.continue');
  }
  await getButton(page, t('userData:columns.check')).waitFor();
  await auditScreen(page, 'uncertain-columns');
  await clickButton('common:actions.back');

  await importFile('Date,Weight (kg)\n20-May,70.4');
  await page.getByRole('radio', { name: '2025' }).click();
  await auditScreen(page, 'year');
  await clickButton('common:actions.continue');
  await page.getByRole('switch').waitFor();
  await clickButton('common:actions.back');

  await importFile(
    createZipArchive({
      'foods.csv': SAMPLE_TABLES.loseItFoods.replaceAll('05/20', '05/09'),
      'weights.csv': SAMPLE_TABLES.myFitnessPalWeights,
    }),
  );
  for (const [name, key] of [
    ['date-order', 'dateOrder.monthFirst'],
    ['weight-unit', 'unitSystem.imperial'],
  ]) {
    await page.getByRole('radio', { name: t(`userData:${key}`) }).click();
    await auditScreen(page, name);
    await clickButton('common:actions.continue');
  }
  await page.getByTestId('import-sample').waitFor();
  await auditScreen(page, 'preview');
  await clickButton('userData:skipped.reasons.deleted.title');
  await getVisibleText(page, 'Eclair').waitFor();
  await auditScreen(page, 'skipped');
  await clickButton('common:actions.close');
  await getButton(page, t('userData:preview.action')).click();
  await getVisibleText(page, t('userData:done.title')).waitFor();
  await auditScreen(page, 'done');
  await clickButton('common:actions.done');
  await auditScreen(page, 'data');

  await clickButton('userData:import.row');
  await importFile(
    createPaprikaArchive([
      { servings: '1 loaf' },
      { servings: '4-6' },
      ...Array.from({ length: 52 }, () => ({})),
    ]),
  );
  await page.getByTestId('import-sample').waitFor();
  await auditScreen(page, 'recipe-limit');
  await clickButton('common:actions.back');

  await importFile(
    SAMPLE_TABLES.loseItFoods +
      '05/21/2024,Plum,Snacks,1,Each,30,0,0,0,8,7\n'.repeat(LARGE_FILE_ROW_COUNT),
  );
  await getButton(page, t('userData:preview.action')).click();
  await auditScreen(page, 'progress');
  await clickButton('userData:progress.saving.cancel');
  await getVisibleText(page, t('userData:interrupted.title')).waitFor();
  await auditScreen(page, 'interrupted');
  await clickButton('common:actions.back');

  await clickButton('userData:deletion.action');
  await page.getByRole('switch').waitFor();
  await auditScreen(page, 'delete-account');
  await clickButton('userData:deletion.action');
  await auditScreen(page, 'delete-confirmation');

  await page.goto('/about');
  await getVisibleText(page, 'help@tarelka.test').waitFor();
  await auditScreen(page, 'about');
  await page.goto('/legal/terms');
  await auditScreen(page, 'terms');

  const signedOutPage = await openApp({ path: '/legal/privacy' });
  await signedOutPage.getByRole('heading', { name: /Health Connect/ }).waitFor();
  await auditScreen(signedOutPage, 'privacy');
  await getButton(signedOutPage, t('common:actions.back')).click();
  await auditScreen(signedOutPage, 'sign-in');
});
