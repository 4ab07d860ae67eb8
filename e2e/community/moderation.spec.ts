import {
  createPostEndpoint,
  getPostEndpoint,
  updatePostEndpoint,
} from '@tarelka/core/community/feed/postEndpoints';
import { reportEndpoints } from '@tarelka/core/community/moderation/report';
import {
  createMembers,
  createSamplePost,
  uploadSamplePhoto,
} from '@tarelka/dev-server/sampleCommunity';
import { getButton, getField, getVisibleText } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { getDialogButton, getItem, openAdminView } from './communityActions';

const TEXT = 'Lose 10 kg in a week with our tea';

test(
  'a post reported by 3 users disappears from the feed and appears in the admin queue',
  { tag: '@acceptance' },
  async ({ server, openApp }) => {
    const [author, user, ...otherUsers] = await createMembers(
      server.fastify,
      'Seller',
      'Anna',
      'Boris',
      'Clara',
      'Denis',
    );
    const post = await createSamplePost(author, TEXT, [
      await uploadSamplePhoto(server.context, author),
    ]);
    const submitReport = (reporter) =>
      reporter.callEndpoint(reportEndpoints.post, { params: post, body: { reason: 'harmful' } });
    await Promise.all(otherUsers.slice(1).map(submitReport));
    const page = await openApp({ user, path: '/community' });
    await getButton(getItem(page, 'post', TEXT), 'Comments').click();
    await getField(page, 'Add a comment').waitFor();
    await getButton(getItem(page, 'post', TEXT), 'Post options').click();
    await getButton(page, 'Report post').click();
    await page.getByRole('radio', { name: 'Unsafe advice' }).click();
    await getButton(page, 'Send report').click();
    await expect(getVisibleText(page, 'A moderator will take a look')).toBeVisible();
    await expect(getVisibleText(page, 'No longer available')).toBeVisible();
    await getButton(page, 'Back').click();
    await getButton(page, 'New post').waitFor();
    await expect(getItem(page, 'post', TEXT)).toHaveCount(0);

    const admin = await openAdminView(openApp, server);
    const queueItem = admin.getByRole('article').filter({ hasText: TEXT });
    await expect(queueItem).toContainText('Hidden');
    await expect(queueItem.getByText('Unsafe advice')).toHaveCount(3);
    await expect(queueItem.getByRole('img')).toHaveJSProperty('naturalWidth', 40);
    await getButton(queueItem, 'Restore').click();
    await getField(admin, 'Note for the audit log (optional)').fill('Reads as a joke');
    await getDialogButton(admin, 'Restore').click();
    await expect(queueItem).toHaveCount(0);

    await submitReport(otherUsers[0]);
    await admin.reload();
    await getButton(queueItem, 'Suspend the author').click();
    await getDialogButton(admin, 'Suspend the author').click();
    await admin.getByRole('link', { name: 'Suspended' }).click();
    await getButton(admin, 'Reinstate').click();
    await getDialogButton(admin, 'Reinstate').click();
    await admin.getByRole('link', { name: 'Audit log' }).click();
    await expect(admin.getByRole('article').filter({ hasText: 'Seller' })).toContainText([
      'Reinstated',
      'Suspended',
      'Reads as a joke',
    ]);
  },
);

test('a moderator sees the reported version with its card, removes the post and undoes that', async ({
  server,
  openApp,
}) => {
  const [author, reporter] = await createMembers(server.fastify, 'Editor', 'Anna');
  const mediaIds = [await uploadSamplePhoto(server.context, author)];
  const card = { kind: 'summary', dayCount: 7, values: { weightChangeKg: -9.5 } };
  const post = await author.callEndpoint(createPostEndpoint, {
    body: { type: 'progress', body: 'Eat nothing', mediaIds, card },
  });
  await reporter.callEndpoint(reportEndpoints.post, { params: post, body: { reason: 'harmful' } });
  await author.callEndpoint(updatePostEndpoint, {
    params: post,
    body: { body: 'A good week', mediaIds: [] },
  });

  const admin = await openAdminView(openApp, server);
  const item = admin.getByRole('article').filter({ hasText: 'Editor' });
  await expect(item).toContainText(
    /When reportedEat nothing.*Weight change: -9.5 kgNowA good week/,
  );
  await expect(item.getByRole('img')).toHaveJSProperty('naturalWidth', 40);
  let decisionCount = 0;
  admin.on('request', (request) => (decisionCount += Number(request.method() === 'POST')));
  await getButton(item, 'Remove').dblclick();
  await expect(admin.getByLabel('Reason shown to the author')).toHaveValue('harmful');
  await getDialogButton(admin, 'Remove').dblclick();
  await expect(item).toHaveCount(0);
  expect(decisionCount).toBe(1);
  await admin.getByRole('link', { name: 'Removed' }).click();
  await getButton(item, 'Undo the removal').click();
  await getDialogButton(admin, 'Undo the removal').click();
  await expect(item).toHaveCount(0);
  expect(await reporter.callEndpoint(getPostEndpoint, { params: post })).toMatchObject({
    body: 'A good week',
  });
});

test('the admin view refuses an account without the moderator role', async ({
  server,
  openApp,
}) => {
  const admin = await openAdminView(openApp, server, 'user');
  await expect(admin.getByRole('heading')).toHaveText('This page is for moderators');
  await getButton(admin, 'Sign out').click();
  await expect(getField(admin, 'Email')).toBeVisible();
});
