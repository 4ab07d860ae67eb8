import { createTextPhoto, createVideo } from '@tarelka/dev-fakes/recipeImport/sampleDocuments';
import { buildJsonLd } from '@tarelka/dev-fakes/recipeImport/samplePages';
import { formatSampleText, SAMPLE_RECIPES } from '@tarelka/dev-fakes/recipeImport/sampleRecipes';
import { getButton, getField } from '../support/actions';
import { defineScreenTour } from '../support/screenAudit';
import { chooseFile, runWithSite, selectSegment } from './importActions';

defineScreenTour('recipeImport', ({ server, openApp, language, t, auditScreen }) =>
  runWithSite(server, async (site) => {
    const page = await openApp({
      user: await server.createUser({ aiConsent: true }),
      path: '/recipes/import',
    });

    async function importLink(url: string): Promise<void> {
      await getField(page, t('recipeImport:link.label')).fill(url);
      await getButton(page, t('recipeImport:submit')).click();
    }

    async function auditDraft(name: string): Promise<void> {
      await getField(page, t('recipes:editor.name')).waitFor({ timeout: 60_000 });
      await auditScreen(page, `${name}-draft`);
      await selectSegment(page, t('recipes:detail.source'));
      await auditScreen(page, `${name}-source`);
      await page.reload();
    }

    for (const kind of ['text', 'image', 'pdf', 'video', 'link']) {
      await selectSegment(page, t(`recipeImport:${kind}.tab`));
      await auditScreen(page, kind);
    }
    await importLink(`${site.origin}/missing`);
    await page.getByRole('alert').waitFor();
    await auditScreen(page, 'failure');

    const progressAudit = Promise.resolve()
      .then(() => getButton(page, t('common:actions.cancel')).waitFor())
      .then(() => auditScreen(page, 'progress'));
    await page.route('**/ai/import-recipe', (route) => progressAudit.then(() => route.continue()), {
      times: 1,
    });
    await importLink(site.addRoute('/recipe', buildJsonLd(SAMPLE_RECIPES[language])));
    await auditDraft('link');

    await selectSegment(page, t('recipeImport:image.tab'));
    await chooseFile(
      page,
      t('media:chooseFromGallery'),
      'image/jpeg',
      await createTextPhoto(formatSampleText(language)),
    );
    await auditDraft('image');

    await selectSegment(page, t('recipeImport:video.tab'));
    await chooseFile(page, t('recipeImport:video.choose'), 'video/webm', await createVideo(6));
    await auditDraft('video');
  }),
);
