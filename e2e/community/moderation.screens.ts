import { enterContestEndpoint } from '@tarelka/core/community/contests/endpoints';
import { decideReportsEndpoint } from '@tarelka/core/community/moderation/endpoints';
import { reportEndpoints } from '@tarelka/core/community/moderation/report';
import { createSampleRecipe } from '@tarelka/dev-fakes/sampleRecords/recipes';
import * as samples from '@tarelka/dev-server/sampleCommunity';
import { getButton, getField, getVisibleTestId, getVisibleText } from '../support/actions';
import { expect } from '../support/fixtures';
import { defineScreenTour } from '../support/screenAudit';
import { getDialogButton, getItem } from './communityActions';

defineScreenTour('posted-recipe', async ({ server, openApp, t, auditScreen }) => {
  const [user] = await samples.createMembers(server.fastify, 'Anna');
  const [recipeId] = await user.saveRecords('recipes', [createSampleRecipe()]);
  const mediaIds = [await samples.uploadSamplePhoto(server.context, user, 400)];
  await user.callEndpoint(enterContestEndpoint, {
    params: { id: await samples.createSampleContest(server.context) },
    body: { type: 'recipe', recipeId, body: 'Our Sunday breakfast', mediaIds },
  });
  await user.saveRecords('recipes', [{ id: recipeId, title: 'Maple granola' }]);
  const page = await openApp({ user, path: `/recipes/${recipeId}` });
  const pressButton = (key) => getButton(page, t(key)).click();

  await getButton(page, t('community:publication.update')).waitFor();
  await auditScreen(page, 'outdated');
  await pressButton('community:publication.update');
  await pressButton('community:publication.open');
  await getVisibleTestId(page, 'contest-link').scrollIntoViewIfNeeded();
  await auditScreen(page, 'entry-post');
  await getVisibleTestId(page, 'contest-link').click();
  await getItem(page, 'contest-entry', 'Maple granola').scrollIntoViewIfNeeded();
  await auditScreen(page, 'entry');
  for (const key of ['actions.back', 'actions.back', 'recipes:detail.more', 'actions.delete'])
    await pressButton(key);
  await getButton(page, t('community:publication.recipeDeletion.cancelLabel')).waitFor();
  await auditScreen(page, 'deletion');
});

defineScreenTour('moderation', async ({ server, openApp, t, auditScreen }) => {
  const [owner, ...reporters] = await samples.createMembers(
    server.fastify,
    'Boris',
    'Clara',
    'Denis',
    'Eva',
  );
  const group = await samples.createSampleGroup(owner, reporters);
  await samples.sendSampleMessage(
    owner,
    group.id,
    'Try https://recipes.example/soups/borscht-with-beans!',
  );
  const user = await server.createUser({ name: '' });
  const page = await openApp({ user, path: `/link/group/${group.code}` });
  const pressButton = (key) => getButton(page, t(key)).click();

  await pressButton('groups:join.action');
  await getField(page, t('community:profile.name')).fill('Anna');
  await auditScreen(page, 'name-step');
  await pressButton('community:terms.accept');
  await getField(page, t('groups:chat.field')).fill('Fucking beans');
  await pressButton('community:send');
  await expect(getVisibleText(page, /[“«]Fucking[”»]/)).toBeVisible();
  await auditScreen(page, 'blocked-word');
  await getItem(page, 'message', 'borscht').click();
  await getDialogButton(page, t('groups:chat.links.import')).waitFor();
  await auditScreen(page, 'link-menu');
  await pressButton('actions.close');

  const post = await samples.createSamplePost(user, 'Lose 10 kg in a week with our tea');
  for (const [targetType, params] of [
    ['group', group],
    ['post', post],
  ])
    for (const reporter of reporters)
      await reporter.callEndpoint(reportEndpoints[targetType], {
        params,
        body: { reason: 'harmful' },
      });
  const moderator = await server.createUser({ role: 'moderator' });
  await moderator.callEndpoint(decideReportsEndpoint, {
    body: { decision: 'suspend', targetType: 'post', targetId: post.id },
  });
  await pressButton('groups:info.title');
  await getVisibleText(page, t('groups:errors.group_under_review')).waitFor();
  await auditScreen(page, 'hidden-group');

  const secondPage = await openApp({ user, path: '/community' });
  await getVisibleText(secondPage, t('community:errors.account_suspended')).waitFor();
  await auditScreen(secondPage, 'suspended');
  await getButton(secondPage, t('community:notifications.title')).click();
  await getVisibleTestId(secondPage, 'notification').first().waitFor();
  await auditScreen(secondPage, 'notices');
});
