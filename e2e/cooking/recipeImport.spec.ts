import type { Page } from '@playwright/test';
import {
  createPdf,
  createTextPhoto,
  createVideo,
} from '@tarelka/dev-fakes/recipeImport/sampleDocuments';
import { buildBlogPage, buildJsonLd } from '@tarelka/dev-fakes/recipeImport/samplePages';
import {
  formatSampleText,
  SAMPLE_RECIPES,
  type SampleRecipe,
} from '@tarelka/dev-fakes/recipeImport/sampleRecipes';
import { getButton, getField, getVisibleTestId, getVisibleText } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { chooseFile, runWithSite, selectSegment } from './importActions';

const IMPORT_PATH = '/recipes/import';
const soup = SAMPLE_RECIPES.en;

async function importLink(page: Page, url: string): Promise<void> {
  await getField(page, 'Recipe link').fill(url);
  await getButton(page, 'Import').click();
}

async function expectDraft(page: Page, { title, ingredients, steps }: SampleRecipe): Promise<void> {
  await expect(getField(page, 'Title')).toHaveValue(title, { timeout: 60_000 });
  for (const line of ingredients) await expect(getVisibleText(page, line).first()).toBeVisible();
  for (const [index, step] of steps.entries())
    await expect(getField(page, `Step ${index + 1}`)).toHaveValue(step);
}

function listUploads(page: Page): string[] {
  const urls: string[] = [];
  page.on('request', (request) => {
    if (request.method() === 'POST' && request.url().endsWith('/media')) urls.push(request.url());
  });
  return urls;
}

async function expectVideoToPlay(page: Page): Promise<void> {
  const video = getVisibleTestId(page, 'recipe-video').locator('video');
  await video.evaluate((element: HTMLVideoElement) =>
    Object.assign(element, { muted: true }).play(),
  );
  await expect
    .poll(() => video.evaluate((element: HTMLVideoElement) => element.currentTime))
    .toBeGreaterThan(0);
}

test(
  'a recipe imported from a website has a title, ingredients and steps, and can be tagged and deleted',
  { tag: '@acceptance' },
  ({ server, openApp }) =>
    runWithSite(server, async (site) => {
      const page = await openApp({ user: await server.createUser(), path: IMPORT_PATH });
      await importLink(
        page,
        site.addRoute(
          '/soup',
          buildBlogPage(soup.title, buildJsonLd(soup, { recipeYield: '6 servings' })),
        ),
      );
      await getButton(page, 'Don’t allow').click();
      await expectDraft(page, soup);
      await expect(getField(page, 'Servings')).toHaveValue('6');

      await getButton(page, 'Back').click();
      await getButton(page, 'Keep editing').click();
      await getField(page, 'New tag').fill('weeknight');
      await getField(page, 'New tag').press('Enter');
      await getButton(page, 'Save recipe').click();
      await expect(page.getByRole('heading', { name: soup.title })).toBeVisible();
      for (const text of ['weeknight', ...soup.ingredients, ...soup.steps])
        await expect(getVisibleText(page, text)).toBeVisible();

      const recipeUrl = page.url();
      await getButton(page, 'More actions').click();
      await getButton(page, 'Delete').click();
      await expect(getVisibleText(page, `Deleted “${soup.title}”`)).toBeVisible();
      await page.goto(recipeUrl);
      await expect(getVisibleText(page, /no longer/).first()).toBeVisible();
    }),
);

test('a social post is read from its caption, and a failed link leads to pasted text', ({
  server,
  openApp,
}) =>
  runWithSite(server, async (site) => {
    const page = await openApp({
      user: await server.createUser({ aiConsent: true }),
      path: IMPORT_PATH,
    });
    const failures = {
      'Enter a link': 'lentil soup',
      'We couldn’t open this link': `${server.url}/healthz`,
      'We found no recipe at this link': site.addRoute('/news', buildBlogPage('News', '')),
      'This page is private': site.addRoute('/members', (_, response) =>
        response.writeHead(403).end(),
      ),
    };
    for (const [message, url] of Object.entries(failures)) {
      await importLink(page, url);
      await expect(page.getByRole('alert')).toContainText(message);
    }
    await getButton(page, 'Paste text').click();
    await getField(page, 'Recipe text').fill(formatSampleText('ru'));

    await page.context().setOffline(true);
    await getButton(page, 'Import').click();
    await expect(page.getByRole('alert')).toContainText('This needs a connection');
    await expect(getField(page, 'Recipe text')).toHaveValue(formatSampleText('ru'));
    await page.context().setOffline(false);
    await expect(getVisibleTestId(page, 'offline-banner')).toHaveCount(0);
    await getButton(page, 'Try again').click();
    await expectDraft(page, SAMPLE_RECIPES.ru);

    site.addRoute(
      '/www.instagram.com/p/1',
      `<meta property="og:description" content='cook on May 3: "${formatSampleText('en')} #soup"'>`,
    );
    await page.goto(IMPORT_PATH);
    await importLink(page, 'Look! https://www.instagram.com/p/1');
    await expectDraft(page, soup);
    await selectSegment(page, 'Source');
    await expect(page.getByTestId('source-text')).toContainText('#soup');
  }));

test('a PDF and a photo become drafts beside their source; a PDF over 20 MB is not uploaded', async ({
  server,
  openApp,
}) => {
  const page = await openApp({
    user: await server.createUser({ aiConsent: true }),
    path: IMPORT_PATH,
  });
  const uploads = listUploads(page);
  await selectSegment(page, 'PDF');
  await chooseFile(page, 'Choose a PDF', 'application/pdf', Buffer.alloc(20 * 1024 * 1024 + 1));
  await expect(page.getByRole('alert')).toContainText('larger than 20 MB');
  expect(uploads).toEqual([]);
  await chooseFile(
    page,
    'Choose a PDF',
    'application/pdf',
    await createPdf([formatSampleText('en')]),
  );
  await expectDraft(page, soup);

  await page.goto(IMPORT_PATH);
  await selectSegment(page, 'Photo');
  await chooseFile(
    page,
    'Choose from gallery',
    'image/jpeg',
    await createTextPhoto(formatSampleText('en')),
  );
  await expectDraft(page, soup);
  await selectSegment(page, 'Source');
  await expect(page.getByRole('img', { name: 'The original photo' })).toBeVisible();
});

test('a video plays in its draft and on another device; one over 3 minutes is not uploaded', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser({ aiConsent: true });
  const page = await openApp({ user, path: IMPORT_PATH });
  const uploads = listUploads(page);
  await selectSegment(page, 'Video');
  await chooseFile(page, 'Choose a video', 'video/webm', await createVideo(185));
  await expect(page.getByRole('alert')).toContainText('longer than 3 minutes');
  expect(uploads).toEqual([]);

  await chooseFile(page, 'Choose a video', 'video/webm', await createVideo(6));
  await expect(getField(page, 'Title')).toHaveValue('Tomato omelette');
  expect(uploads).toHaveLength(7);
  await selectSegment(page, 'Source');
  await expectVideoToPlay(page);
  await getButton(page, 'Save recipe').click();
  await expect(page.getByRole('heading', { name: 'Tomato omelette' })).toBeVisible();
  await expectVideoToPlay(await openApp({ user, path: new URL(page.url()).pathname }));
});
