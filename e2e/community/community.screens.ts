import { setBlockEndpoint } from '@tarelka/core/community/feed/memberEndpoints';
import { getLocalDate } from '@tarelka/core/platform/common/dates';
import { getTestTime } from '@tarelka/dev-fakes/testTime';
import { createMembers } from '@tarelka/dev-server/sampleCommunity';
import { seedCommunity } from '@tarelka/dev-server/seed/seedCommunity';
import { seedDiary } from '@tarelka/dev-server/seed/seedDiary';
import { seedRecipes } from '@tarelka/dev-server/seed/seedRecipes';
import { getButton, getVisibleTestId, openTab } from '../support/actions';
import { expect } from '../support/fixtures';
import { defineScreenTour } from '../support/screenAudit';

async function seedMembers(server) {
  const [demoUser, secondUser] = await createMembers(
    server.fastify,
    'Anna',
    'Boris Konstantinopolsky-Rozhdestvensky',
  );
  const moderator = await server.createUser({ name: 'Maria', role: 'moderator' });
  const seed = {
    server: server.fastify,
    today: getLocalDate(getTestTime()),
    demoUser,
    secondUser,
    moderator,
  };
  await seedCommunity(seed);
  return seed;
}

defineScreenTour('community', async ({ server, openApp, t, auditScreen }) => {
  const seed = await seedMembers(server);
  await seedDiary(seed);
  await seedRecipes(seed);
  await seed.demoUser.callEndpoint(setBlockEndpoint, {
    params: seed.moderator,
    body: { isBlocked: true },
  });
  let page = await openApp({ user: seed.demoUser, path: '/community' });
  const pressButton = (key) => getButton(page, t(key)).first().click();
  const pressChoice = (role, key) => page.getByRole(role, { name: t(key), exact: true }).click();
  const pressItem = (testId, text = '') =>
    getVisibleTestId(page, testId).filter({ hasText: text }).first().click();

  async function auditAndCloseScreen(name, ...buttonKeys) {
    await auditScreen(page, name);
    for (const key of buttonKeys) await pressButton(key);
  }

  await auditAndCloseScreen('feed', 'community:menus.post');
  await auditAndCloseScreen('post-menu', 'community:report.titles.post');
  await auditAndCloseScreen('report', 'actions.close');
  for (const filter of ['saved', 'mealCard', 'progress', 'recipe']) {
    await pressChoice('radio', `community:feed.filters.${filter}`);
    await auditScreen(page, `feed-${filter}`);
  }
  await pressItem('recipe-card');
  await auditAndCloseScreen('recipe', 'actions.back', 'community:notifications.title');
  await auditScreen(page, 'notifications');
  await pressItem('notification');
  await auditAndCloseScreen('post', 'actions.back', 'actions.back', 'community:composer.title');
  await auditScreen(page, 'composer');
  for (const kind of ['recipe', 'summary', 'meal']) {
    await page.getByRole('button', { name: t(`community:composer.hints.${kind}`) }).click();
    await auditAndCloseScreen(`composer-${kind}`, 'community:composer.removeCard');
  }
  await pressButton('actions.back');
  await pressButton('community:member.ownPosts');
  await auditAndCloseScreen('member', 'community:member.editProfile');
  await auditAndCloseScreen('profile', 'community:block.listTitle');
  await auditAndCloseScreen('blocked', 'actions.back', 'actions.back', 'actions.back');

  await pressChoice('tab', 'community:views.groups');
  await auditAndCloseScreen('groups', 'groups:form.newTitle');
  await auditAndCloseScreen('group-form', 'actions.back');
  await pressItem('group', 'Easy runners');
  await auditAndCloseScreen('group-join', 'actions.back');
  await pressItem('group', 'Lunch club');
  await auditAndCloseScreen('chat', 'groups:chat.pickers.sticker');
  await auditAndCloseScreen(
    'chat-stickers',
    'actions.close',
    'groups:chat.pickers.meal',
    'diary:previousDay',
  );
  await auditAndCloseScreen('chat-meal', 'actions.close');
  await pressItem('message');
  await auditAndCloseScreen('chat-menu', 'actions.close', 'groups:info.title');
  await auditAndCloseScreen('group-info', 'actions.back', 'actions.back');

  await pressChoice('tab', 'community:views.challenges');
  await auditScreen(page, 'challenges');
  await pressItem('challenge');
  await auditAndCloseScreen('challenge', 'actions.back');
  await pressChoice('tab', 'community:views.contests');
  await auditScreen(page, 'contests');
  await pressItem('contest', t('contests:entryCount', { count: 2 }));
  await auditAndCloseScreen('battle', 'contests:rules.title');
  await auditAndCloseScreen('contest-rules', 'actions.close', 'actions.back');
  await openTab(page, t('tabs.home'));
  await expect(getVisibleTestId(page, 'skeleton')).toHaveCount(0);
  await page.getByTestId('contests-tile').click({ trial: true });
  await auditScreen(page, 'home');

  page = await openApp({
    user: await server.createUser(),
    path: '/community/new-post?recipeId=borscht',
  });
  await auditAndCloseScreen('composer-preview', 'community:composer.post');
  await auditScreen(page, 'terms');
});

defineScreenTour('admin', async ({ server, openApp, language, auditScreen }) => {
  const { moderator } = await seedMembers(server);
  const page = await openApp({
    path: `${server.url}/admin`,
    ...(language === 'en' && { width: 1100 }),
  });
  await auditScreen(page, 'sign-in');
  await page.getByRole('textbox').fill(moderator.email);
  await page.keyboard.press('Enter');
  const codeField = page.locator('[autocomplete="one-time-code"]');
  await codeField.waitFor();
  await codeField.fill(server.inbox.getLatestCode(moderator.email));
  await page.keyboard.press('Enter');
  for (const name of ['reports', 'removals', 'suspended', 'audit', 'challenges', 'contests']) {
    await page.locator(`a[href="#${name}"]`).click();
    await page.locator(`a[href="#${name}"][aria-current="page"]`).waitFor();
    await auditScreen(page, name);
    if (name !== 'challenges' && name !== 'contests') continue;
    await page.locator('button.primary').click();
    await auditScreen(page, `${name}-form`);
    await page.keyboard.press('Escape');
  }
});
