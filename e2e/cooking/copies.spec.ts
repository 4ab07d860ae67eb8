import { getRecipeLinkEndpoint } from '@tarelka/core/cooking/recipes/endpoints';
import { createSampleRecipe } from '@tarelka/dev-fakes/sampleRecords/recipes';
import { chooseGalleryPhoto } from '../diary/captureSupport';
import { getButton, getVisibleTestId, getVisibleText } from '../support/actions';
import { listServerValues } from '../support/diaryActions';
import { expect, test } from '../support/fixtures';
import { chooseMenuItem, getRow } from './recipeActions';

test('a second user saves a shared recipe with its photo before the link is revoked', async ({
  server,
  openApp,
}) => {
  const [author, reader] = [await server.createUser(), await server.createUser()];
  const [id] = await author.saveRecords('recipes', [createSampleRecipe()]);
  const authorPage = await openApp({
    user: author,
    path: `/recipes/${id}`,
    contextOptions: { permissions: ['clipboard-read', 'clipboard-write'] },
  });
  await chooseMenuItem(authorPage, 'Edit');
  await getButton(authorPage, 'Add a photo').click();
  await chooseGalleryPhoto(getButton(authorPage, 'Choose from gallery'));
  await getButton(authorPage, 'Remove photo 1').waitFor();
  await Promise.all([
    authorPage.waitForResponse('**/media*'),
    getButton(authorPage, 'Save recipe').click(),
  ]);
  await chooseMenuItem(authorPage, 'Create and send a link', 'Share a link');
  await expect(getVisibleText(authorPage, 'Copied to the clipboard')).toBeVisible();
  const url = await authorPage.evaluate(() => navigator.clipboard.readText());
  expect(await author.callEndpoint(getRecipeLinkEndpoint, { params: { id } })).toEqual({ url });

  const { pathname } = new URL(url);
  const readerPage = await openApp({ user: reader, path: pathname });
  await getButton(readerPage, 'Save to my recipes').click();
  await expect(getVisibleTestId(readerPage, 'media-image').locator('img')).toHaveJSProperty(
    'naturalWidth',
    800,
  );
  await expect
    .poll(() => listServerValues(server, 'recipes', reader.id))
    .toMatchObject([{ title: 'Toasted granola' }]);

  await chooseMenuItem(authorPage, 'Turn off the link', 'Share a link');
  await expect(getVisibleText(authorPage, 'The link no longer works')).toBeVisible();
  await readerPage.goto(pathname);
  await expect(getVisibleText(readerPage, 'This link no longer works')).toBeVisible();
});

test('a lighter version and its translation are saved as copies', async ({ server, openApp }) => {
  const user = await server.createUser({ aiConsent: true });
  const page = await openApp({ user, path: '/recipes/draniki' });
  await getButton(page, 'Make lighter').click();
  await page.getByRole('switch', { name: 'Was: 4 tbsp sour cream' }).click();
  await expect(page.getByRole('switch', { checked: true })).toHaveText([
    /^1\stbsp sunflower oil.*−60\skcal per serving/s,
  ]);
  const [kcalBefore, kcalAfter] = (await page.getByTestId('comparison-kcal').innerText())
    .match(/\d+/g)
    .map(Number);
  expect(kcalBefore - kcalAfter).toBeCloseTo(60, -1);
  await getButton(page, 'Save as a copy').click();
  await expect(getVisibleTestId(page, 'nutrient-summary')).toContainText(`${kcalAfter} kcal`);
  await expect(getRow(page, 'ingredient-line', '4 tbsp sour cream')).toBeVisible();

  await chooseMenuItem(page, 'Translate into Russian');
  await getButton(page, 'Save as a copy').click();
  await expect(getButton(page, 'Cook')).toBeVisible();
  await expect(getVisibleTestId(page, 'nutrient-summary')).toContainText(`${kcalAfter} kcal`);
  await expect
    .poll(async () =>
      (await listServerValues(server, 'recipes', user.id)).map(({ title }) => title).sort(),
    )
    .toEqual(['Draniki with sour cream (lighter)', 'Образец перевода']);
});
