import {
  createInviteEndpoint,
  joinHouseholdEndpoint,
  removeMemberEndpoint,
} from '@tarelka/core/cooking/household/endpoints';
import {
  copySharedRecipeEndpoint,
  createRecipeLinkEndpoint,
  getRecipeLinkEndpoint,
  getSharedRecipeEndpoint,
  listMemberLinksEndpoint,
  revokeMemberLinkEndpoint,
  revokeRecipeLinkEndpoint,
} from '@tarelka/core/cooking/recipes/endpoints';
import { getMediaEndpoint } from '@tarelka/core/platform/media/endpoints';
import { createSampleRecipe } from '@tarelka/dev-fakes/sampleRecords/recipes';
import { createSamplePhoto } from '@tarelka/dev-server/samplePhoto';
import { addHouseholdMember } from '@tarelka/dev-server/samplePlans';
import { startTestServer } from '@tarelka/dev-server/testServer';
import { load as parseHtml } from 'cheerio';
import { afterAll, expect, test } from 'vitest';
import { saveImage } from '../../platform/media/service';

const server = await startTestServer();
const [author, reader] = [await server.createUser(), await server.createUser()];

afterAll(() => server.close());

async function createLink(user, id, language = 'en') {
  const { url } = await user.callEndpoint(createRecipeLinkEndpoint, {
    params: { id },
    body: { language },
  });
  return { id, url, params: { code: url.split('/').at(-1) } };
}

async function shareRecipe(overrides = {}) {
  const [id] = await author.saveRecords('recipes', [createSampleRecipe(overrides)]);
  return createLink(author, id);
}

async function fetchPage(url) {
  const $ = parseHtml(await (await fetch(url)).text());
  return { $, structuredData: JSON.parse($('script[type="application/ld+json"]').text()) };
}

async function getStatus(url) {
  return (await fetch(url)).status;
}

test('a link opens without a token as a page with schema.org markup', async () => {
  const { url, params } = await shareRecipe();
  expect(params.code).toMatch(/^[0-9a-f]{32}$/);
  const { $, structuredData } = await fetchPage(url);
  expect($('a.button').attr('href')).toBe(`tarelka://link/recipe/${params.code}`);
  expect(structuredData).toMatchObject({
    '@type': 'Recipe',
    name: 'Toasted granola',
    recipeYield: '2',
    totalTime: 'PT10M',
    recipeIngredient: ['200 g granola'],
    recipeInstructions: [{ '@type': 'HowToStep', text: 'Toast in a dry pan for 5 minutes.' }],
    nutrition: { calories: '400 kcal' },
  });
});

test('markup in any field stays text on the page', async () => {
  const markup = '</script></title>"><img src=x onerror=alert(1)><!-- &amp;';
  const [ingredient] = createSampleRecipe().ingredients;
  const { url } = await shareRecipe({
    title: markup,
    steps: [markup],
    ingredients: [{ ...ingredient, line: markup, section: markup }],
    sourceUrl: 'https://example.test/"><img/src=x>',
  });
  const { $, structuredData } = await fetchPage(url);
  expect($('img')).toHaveLength(0);
  expect(
    $('h1, h3, li')
      .map((_, element) => $(element).text())
      .get(),
  ).toEqual(Array(4).fill(markup));
  expect($('meta[property="og:title"]').attr('content')).toBe(markup);
  expect(structuredData.name).toBe(markup);
});

test('a link is stable until its creator revokes it, and a new one has another code', async () => {
  const { id, url, params } = await shareRecipe();
  expect((await createLink(author, id)).url).toBe(url);
  expect(await reader.callEndpoint(getRecipeLinkEndpoint, { params: { id } })).toEqual({
    url: null,
  });
  await reader.callEndpoint(revokeRecipeLinkEndpoint, { params: { id } });
  expect(await getStatus(url)).toBe(200);

  await author.callEndpoint(revokeRecipeLinkEndpoint, { params: { id } });
  expect((await createLink(author, id)).url).not.toBe(url);
  expect(await getStatus(url)).toBe(404);
  await expect(reader.callEndpoint(copySharedRecipeEndpoint, { params })).rejects.toMatchObject({
    code: 'recipe_link_not_found',
  });
});

test('a link follows edits and ends with the deletion of its recipe', async () => {
  const { id, url } = await shareRecipe();
  await author.saveRecords('recipes', [{ ...createSampleRecipe({ title: 'Edited' }), id }]);
  expect((await fetchPage(url)).structuredData.name).toBe('Edited');
  await author.saveRecords('recipes', [{ ...createSampleRecipe(), id, deleted: true }]);
  expect(await getStatus(url)).toBe(404);
});

test('a user shares only readable recipes, and a family link ends when its creator leaves', async () => {
  const member = await server.createUser();
  const [id] = await author.saveRecords('recipes', [createSampleRecipe()], 'household');
  await expect(createLink(member, id)).rejects.toMatchObject({ status: 404 });
  const { code } = await author.callEndpoint(createInviteEndpoint, {});
  await member.callEndpoint(joinHouseholdEndpoint, { body: { code } });
  const { url } = await createLink(member, id);
  expect(await getStatus(url)).toBe(200);
  await author.callEndpoint(removeMemberEndpoint, { params: { id: member.id } });
  expect(await getStatus(url)).toBe(404);
});

test('only the author sees and revokes the links that other members made', async () => {
  const [host, member] = [await server.createUser(), await server.createUser()];
  const [id] = await host.saveRecords('recipes', [createSampleRecipe()], 'household');
  await addHouseholdMember(host, member);
  const [hostLink, memberLink] = [await createLink(host, id), await createLink(member, id)];
  const listLinks = async (user) =>
    (await user.callEndpoint(listMemberLinksEndpoint, { params: { id } })).links;
  const revokeLink = (user, userId) =>
    user.callEndpoint(revokeMemberLinkEndpoint, { params: { id, userId } });

  expect(await listLinks(host)).toEqual([{ userId: member.id, url: memberLink.url }]);
  // A personal recipe with the same id does not make its owner the author of the family one.
  await member.saveRecords('recipes', [{ ...createSampleRecipe(), id }]);
  expect(await listLinks(member)).toEqual([]);
  await expect(revokeLink(member, host.id)).rejects.toMatchObject({ status: 404 });
  await revokeLink(host, member.id);
  expect([await getStatus(hostLink.url), await getStatus(memberLink.url)]).toEqual([200, 404]);
});

test('a bundled recipe is shared in the chosen language', async () => {
  const { $ } = await fetchPage((await createLink(author, 'borscht', 'ru')).url);
  expect([$('html').attr('lang'), $('h1').text()]).toEqual(['ru', 'Борщ с курицей']);
});

test('a link shows only the photos of its owner, and a saved copy keeps them after revocation', async () => {
  const photo = await createSamplePhoto(64);
  const ownPhotoId = await saveImage(server.context, author.id, photo);
  const foreignPhotoId = await saveImage(server.context, (await server.createUser()).id, photo);
  const { id, params } = await shareRecipe({ photoMediaIds: [foreignPhotoId, ownPhotoId] });
  const readMedia = (mediaId) => reader.callEndpoint(getMediaEndpoint, { params: { id: mediaId } });

  const { photoUrls } = await reader.callEndpoint(getSharedRecipeEndpoint, { params });
  expect(photoUrls).toEqual([expect.stringContaining(ownPhotoId)]);
  expect(await getStatus(photoUrls[0])).toBe(200);
  await expect(readMedia(ownPhotoId)).rejects.toMatchObject({ status: 404 });

  expect((await reader.callEndpoint(copySharedRecipeEndpoint, { params })).photoMediaIds).toEqual([
    ownPhotoId,
  ]);
  await author.callEndpoint(revokeRecipeLinkEndpoint, { params: { id } });
  expect(await readMedia(ownPhotoId)).toMatchObject({ kind: 'image' });
  await expect(readMedia(foreignPhotoId)).rejects.toMatchObject({ status: 404 });
});

test('a link and its saved copy give no access to the video', async () => {
  const videoMediaId = await saveImage(server.context, author.id, await createSamplePhoto(64));
  const { params } = await shareRecipe({ videoMediaId });
  expect((await reader.callEndpoint(copySharedRecipeEndpoint, { params })).videoMediaId).toBeNull();
  await expect(
    reader.callEndpoint(getMediaEndpoint, { params: { id: videoMediaId } }),
  ).rejects.toMatchObject({ status: 404 });
});

test.each(['unknown', '%00', '%20'])('the code "%s" gives the unavailable page', async (code) => {
  const response = await fetch(`${server.url}/link/recipe/${code}`, {
    headers: { 'accept-language': 'ru' },
  });
  expect(response.status).toBe(404);
  expect(await response.text()).toContain('Эта ссылка больше не работает');
});
