import { createRecipeLinkEndpoint } from '@tarelka/core/cooking/recipes/endpoints';
import { chooseGalleryPhoto } from '../diary/captureSupport';
import { getButton, getField, getVisibleTestId } from '../support/actions';
import { defineScreenTour } from '../support/screenAudit';
import { chooseMenuItem, LIBRARY_PATH } from './recipeActions';

const TEXTS = {
  en: {
    query: 'borscht chicken',
    title: 'Grandmother’s slow Sunday rice with carrots and a secret spice',
    lines: '200 g rice\n2 carrots\nDressing:\n3 tbsp olive oil\n1 tsp zorblax',
    step: 'Simmer the rice with the grated carrots for 15 minutes, then stir in the dressing.',
  },
  ru: {
    query: 'борщ курица',
    title: 'Бабушкин воскресный рис с морковью и секретной приправой',
    lines: '200 г риса\nМорковь 2 шт.\nЗаправка:\n3 ст. л. оливкового масла\n1 ч. л. зорблакса',
    step: 'Варите рис с тёртой морковью 15 минут, затем вмешайте заправку.',
  },
};

defineScreenTour('recipes', async ({ server, openApp, language, t, auditScreen }) => {
  const texts = TEXTS[language];
  const user = await server.createUser({ aiConsent: true });
  const { url } = await user.callEndpoint(createRecipeLinkEndpoint, {
    params: { id: 'borscht' },
    body: { language },
  });
  const page = await openApp({ user, path: LIBRARY_PATH });
  const pressButton = (key: string, values = {}) => getButton(page, t(key, values)).click();
  const auditSheet = async (name: string) => {
    await getButton(page, t('actions.close')).click({ trial: true });
    await auditScreen(page, name);
    await pressButton('actions.close');
  };

  await getVisibleTestId(page, 'library-card').first().waitFor();
  await auditScreen(page, 'library');
  await pressButton('recipes:library.add');
  await auditSheet('add-menu');
  await pressButton('recipes:editor.tags');
  await auditSheet('tags');
  await getField(page, t('recipes:library.search')).fill(texts.query);
  await page.getByText(t('recipes:library.count', { count: 1 }), { exact: true }).waitFor();
  await getVisibleTestId(page, 'library-card').first().click();
  await getButton(page, t('recipes:detail.cook')).waitFor();
  await auditScreen(page, 'detail');
  await getVisibleTestId(page, 'ingredient-line').nth(3).scrollIntoViewIfNeeded();
  await auditScreen(page, 'detail-ingredients');
  await getVisibleTestId(page, 'recipe-step').nth(1).scrollIntoViewIfNeeded();
  await auditScreen(page, 'detail-steps');
  await pressButton('recipes:detail.more');
  await auditSheet('detail-menu');
  await pressButton('recipes:detail.share');
  await page.getByTestId('recipe-link').waitFor();
  await auditSheet('share');
  await pressButton('recipes:detail.log');
  await page.getByRole('tab', { name: t('recipes:log.byWeight') }).click();
  await auditSheet('log');

  await pressButton('recipes:detail.cook');
  await page.getByRole('button', { name: t('recipes:cook.startTimer', { duration: '' }) }).click();
  await pressButton('recipes:cook.next');
  await auditScreen(page, 'cook');
  await pressButton('recipes:ingredients');
  await auditSheet('cook-ingredients');
  await pressButton('actions.back');
  await pressButton('recipes:detail.lighten');
  await getButton(page, t('recipes:saveCopy')).waitFor();
  await auditScreen(page, 'lighter');
  await pressButton('actions.back');
  await chooseMenuItem(
    page,
    t(`recipes:detail.translateTo.${language === 'en' ? 'ru' : 'en'}`),
    t('recipes:detail.more'),
  );
  await getButton(page, t('recipes:saveCopy')).waitFor();
  await auditScreen(page, 'translation');
  await pressButton('actions.back');
  await pressButton('actions.back');

  await page.getByRole('checkbox', { name: t('recipes:collections.family') }).click();
  await auditScreen(page, 'library-empty');
  await pressButton('recipes:library.create');
  await getField(page, t('recipes:editor.name')).waitFor();
  await auditScreen(page, 'editor-empty');
  await getField(page, t('recipes:editor.name')).fill(texts.title);
  for (const number of [1, 2]) {
    await pressButton('media:addPhoto');
    await chooseGalleryPhoto(getButton(page, t('media:chooseFromGallery')));
    await getButton(page, t('recipes:editor.removePhoto', { number })).waitFor();
  }
  await auditScreen(page, 'editor-photos');
  await getField(page, t('recipes:editor.newIngredients')).fill(texts.lines);
  await pressButton('recipes:editor.addIngredients');
  await getVisibleTestId(page, 'ingredient-row').last().scrollIntoViewIfNeeded();
  await auditScreen(page, 'editor-ingredients');
  await getVisibleTestId(page, 'ingredient-row').last().click();
  await auditSheet('editor-ingredient');
  await getField(page, t('recipes:stepNumber', { number: 1 })).fill(texts.step);
  await pressButton('recipes:editor.stepActions', { number: 1 });
  await auditSheet('editor-step-menu');
  await getField(page, t('recipes:editor.newTag')).scrollIntoViewIfNeeded();
  await auditScreen(page, 'editor-tags');
  await pressButton('recipes:editor.save');
  await getButton(page, t('recipes:detail.cook')).waitFor();
  await auditScreen(page, 'detail-saved');

  await page.goto(new URL(url).pathname);
  await getButton(page, t('recipes:link.save')).waitFor();
  await auditScreen(page, 'link');
  await page.goto('/link/recipe/revoked');
  await page.getByText(t('recipes:link.unavailableTitle')).waitFor();
  await auditScreen(page, 'link-revoked');
  await page.goto(url);
  await auditScreen(page, 'link-web-page');
});
