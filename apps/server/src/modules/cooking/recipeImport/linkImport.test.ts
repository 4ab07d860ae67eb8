import { getAiStatusEndpoint } from '@tarelka/core/account/ai/endpoints';
import { importRecipeTask } from '@tarelka/core/cooking/recipeImport/endpoints';
import { getMediaEndpoint } from '@tarelka/core/platform/media/endpoints';
import { createPdf, createTextPhoto } from '@tarelka/dev-fakes/recipeImport/sampleDocuments';
import { buildBlogPage, buildJsonLd } from '@tarelka/dev-fakes/recipeImport/samplePages';
import { formatSampleText, SAMPLE_RECIPES } from '@tarelka/dev-fakes/recipeImport/sampleRecipes';
import {
  createFileListener,
  createRedirectListener,
  startLoopbackSite,
} from '@tarelka/dev-server/loopbackSite';
import { startTestServer } from '@tarelka/dev-server/testServer';
import { afterAll, describe, expect, test } from 'vitest';

const site = await startLoopbackSite();
const server = await startTestServer({ overrides: { fetchLink: site.fetchLink } });
const user = await server.createUser({ aiConsent: true, premiumUntil: new Date('2999-01-01') });
afterAll(() => Promise.all([site.close(), server.close()]));

const soup = SAMPLE_RECIPES.en;
const expectedSoup = { ...soup, ingredients: soup.ingredients.map((line) => ({ line })) };
const caption = formatSampleText('en');

function importLink(url: string, caller = user) {
  return caller.callEndpoint(importRecipeTask.endpoint, { body: { url } });
}

/** Serves `content` from the loopback site in place of `https://<address>`. */
function addPublicRoute(address: string, content: Parameters<typeof site.addRoute>[1]): string {
  site.addRoute(`/${address}`, content);
  return `https://${address}`;
}

function buildJsonScript(value: object): string {
  return `<script type="application/json">${JSON.stringify(value)}</script>`;
}

function buildYoutubePage(playerResponse: object): string {
  return `<script>var ytInitialPlayerResponse = ${JSON.stringify(playerResponse)};var other = 1;</script>`;
}

describe('a website', () => {
  test('becomes a draft with matched ingredients, meals, tags, its photo and its link', async () => {
    site.addRoute('/soup.jpg', createFileListener('image/jpeg', await createTextPhoto('Soup')));
    const overrides = {
      recipeYield: '6 servings',
      recipeCategory: ['Dinner', 'Soup'],
      image: 'soup.jpg',
    };
    const url = site.addRoute('/soup', buildJsonLd(soup, overrides));
    const { recipe, method, warnings } = await importLink(url);
    expect({ method, warnings }).toEqual({ method: 'page', warnings: [] });
    expect(recipe).toMatchObject({
      ...expectedSoup,
      servings: 6,
      meals: ['dinner'],
      tags: ['soup'],
      sourceUrl: url,
    });
    expect(recipe.ingredients[0]).toMatchObject({
      grams: 250,
      food: { name: { en: expect.stringMatching(/lentil/i) } },
    });
    const photo = await user.callEndpoint(getMediaEndpoint, {
      params: { id: recipe.photoMediaIds[0] },
    });
    expect(photo.kind).toBe('image');
  });

  test('is imported without its photo when that lies on a private address', async () => {
    const privateSite = await startLoopbackSite();
    const { recipe } = await importLink(
      site.addRoute('/soup', buildJsonLd(soup, { image: `${privateSite.origin}/a.jpg` })),
    );
    privateSite.close();
    expect([recipe.title, recipe.photoMediaIds, privateSite.requestedPaths]).toEqual([
      soup.title,
      [],
      [],
    ]);
  });

  test('is decoded from undeclared UTF-8 and from declared Windows-1251', async () => {
    const html = buildJsonLd(SAMPLE_RECIPES.ru);
    const legacyBytes = Uint8Array.from(html, (character) => character.charCodeAt(0) % 848);
    for (const content of [
      html,
      createFileListener('text/html; charset=windows-1251', legacyBytes),
    ]) {
      const { recipe } = await importLink(site.addRoute('/russian', content));
      expect(recipe).toMatchObject({ title: 'Сырники', language: 'ru' });
    }
  });

  test('may be a PDF', async () => {
    const url = site.addRoute(
      '/soup.pdf',
      createFileListener('application/pdf', await createPdf([caption])),
    );
    expect((await importLink(url)).recipe).toMatchObject(expectedSoup);
  });

  test('that fails to import uses no AI request', async () => {
    const freeUser = await server.createUser({ aiConsent: true });
    const failures = {
      link_invalid: 'lentil soup',
      link_unreachable: `${site.origin}/missing`,
      recipe_not_found: site.addRoute('/news', buildBlogPage('News', '')),
    };
    for (const [code, url] of Object.entries(failures)) {
      await expect(importLink(url, freeUser)).rejects.toMatchObject({ code });
    }
    expect((await freeUser.callEndpoint(getAiStatusEndpoint, {})).remainingCount).toBe(5);
  });
});

describe('a social post', () => {
  test.each(
    Object.entries({
      'www.instagram.com/p/1/': `<meta property="og:description" content="5 likes - cook on May 3, 2026: &quot;${caption}&quot;. ">`,
      'www.tiktok.com/@cook/video/1': buildJsonScript({
        'webapp.video-detail': {
          itemInfo: { itemStruct: { desc: caption, author: { nickname: 'cook' } } },
        },
      }),
      'www.youtube.com/watch': buildYoutubePage({
        videoDetails: { title: soup.title, shortDescription: caption, author: 'cook' },
      }),
      'www.facebook.com/cook/posts/1':
        '<meta property="og:title" content="Red lentil soup | cook">' +
        '<meta property="og:description" content="Red lentil soup Serves...">' +
        buildJsonScript([{ message: { text: 'Another post' } }, { message: { text: caption } }]),
      'ru.pinterest.com/pin/1/': buildJsonScript({
        data: { gridTitle: '', description: caption, pinner: { fullName: 'cook' } },
      }),
    }),
  )('at %s is read from its caption and credits its author', async (address, html) => {
    const result = await importLink(addPublicRoute(address, html));
    expect(result).toMatchObject({ method: 'caption', sourceText: caption, recipe: expectedSoup });
    expect(result.recipe.sourceAuthor).toBe('cook');
  });

  test.each(
    Object.entries({
      'www.instagram.com/p/2/': createRedirectListener('/www.instagram.com/accounts/login/'),
      'www.tiktok.com/@cook/video/2': buildJsonScript({
        'webapp.video-detail': { statusCode: 10216 },
      }),
      'www.youtube.com/shorts/2': buildYoutubePage({
        playabilityStatus: { status: 'LOGIN_REQUIRED' },
      }),
      'consent.youtube.com/m': '<p>Before you continue</p>',
    }),
  )('at %s is reported as private', async (address, content) => {
    addPublicRoute('www.instagram.com/accounts/login/', '<p>Log in</p>');
    await expect(importLink(addPublicRoute(address, content))).rejects.toMatchObject({
      code: 'link_private',
    });
  });

  test.each([
    'Sign in to confirm you’re not a bot',
    'Войдите в аккаунт, чтобы подтвердить, что вы не бот',
  ])('behind "%s" is reported as a bot check', async (reason) => {
    const page = buildYoutubePage({ playabilityStatus: { status: 'LOGIN_REQUIRED', reason } });
    await expect(
      importLink(addPublicRoute(`www.youtube.com/shorts/${reason.length}`, page)),
    ).rejects.toMatchObject({ code: 'link_bot_check' });
  });

  test('is replaced by the recipe page that it links to', async () => {
    const sourceUrl = addPublicRoute('blog.example/soup', buildJsonLd(soup));
    const shortDescription = `My pans: https://shop.example/pans\nFull recipe: ${sourceUrl}`;
    addPublicRoute(
      'www.pinterest.com/pin/3/',
      `<meta property="og:see_also" content="${sourceUrl}">`,
    );
    for (const url of [
      addPublicRoute('youtu.be/3', buildYoutubePage({ videoDetails: { shortDescription } })),
      addPublicRoute('pin.it/3', createRedirectListener('/www.pinterest.com/pin/3/')),
    ]) {
      expect((await importLink(url)).recipe).toMatchObject({ ...expectedSoup, sourceUrl });
    }
    expect(site.requestedPaths).not.toContain('/shop.example/pans');
  });

  test('is read through oEmbed when its page has no caption', async () => {
    const html = `<blockquote><p>${caption.replaceAll('\n', '<br>')}</p>Posted by Cook</blockquote>`;
    addPublicRoute('graph.facebook.com/v25.0/oembed_video', JSON.stringify({ html }));
    const { recipe } = await importLink(
      addPublicRoute('www.facebook.com/cook/videos/4', '<div></div>'),
    );
    expect(recipe).toMatchObject(expectedSoup);
  });
});
