import { buildJsonLd } from '@tarelka/dev-fakes/recipeImport/samplePages';
import { SAMPLE_RECIPES } from '@tarelka/dev-fakes/recipeImport/sampleRecipes';
import { createSampleRecipe } from '@tarelka/dev-fakes/sampleRecords/recipes';
import { createRedirectListener, startLoopbackSite } from '@tarelka/dev-server/loopbackSite';
import { startTestServer } from '@tarelka/dev-server/testServer';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { startTestSession } from '../../../../test/startTestSession';
import { importRecipe } from './importActions';

const server = await startTestServer();
const site = await startLoopbackSite();

afterAll(async () => {
  site.close();
  await server.close();
});

test('an address in the cookbook resolves to the saved recipe, also through a redirect', async () => {
  server.context.fetchLink = site.fetchLink;
  const sourceUrl = site.addRoute('/soup', buildJsonLd(SAMPLE_RECIPES.en));
  const shortUrl = site.addRoute('/s', createRedirectListener(sourceUrl));
  const user = await server.createUser({ aiConsent: true });
  const [savedRecipeId] = await user.saveRecords('recipes', [createSampleRecipe({ sourceUrl })]);
  onTestFinished((await startTestSession(server, user)).stopSession);
  const importLink = (text) =>
    importRecipe(
      { kind: 'link', text },
      { signal: new AbortController().signal, onProgress: vi.fn() },
    );

  expect(await importLink(`${sourceUrl}?utm_source=mail#recipe`)).toEqual({ savedRecipeId });
  expect(site.requestedPaths).toEqual([]);
  expect(await importLink(shortUrl)).toEqual({ savedRecipeId });
});
