import { reportEndpoints } from '@tarelka/core/moderation/report';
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
    const [author, ...reporters] = await createMembers(
      server.fastify,
      'Seller',
      'Anna',
      'Boris',
      'Clara',
    );
    const post = await createSamplePost(author, TEXT, [
      await uploadSamplePhoto(server.context, author),
    ]);
    let page;
    for (const user of reporters) {
      await page?.close();
      page = await openApp({ user, path: '/community' });
      await getButton(getItem(page, 'post', TEXT), 'Post options').click();
      await getButton(page, 'Report post').click();
      await page.getByRole('radio', { name: 'Unsafe advice' }).click();
      await getButton(page, 'Send report').click();
      await expect(getVisibleText(page, 'A moderator will take a look')).toBeVisible();
    }
    await expect(getItem(page, 'post', TEXT)).toHaveCount(0);
    await page.goto(`/community/posts/${post.id}`);
    await expect(getVisibleText(page, 'No longer available')).toBeVisible();

    const admin = await openAdminView(openApp, server);
    const queueItem = admin.getByRole('article').filter({ hasText: TEXT });
    await expect(queueItem).toContainText('Hidden');
    await expect(queueItem.getByText('Unsafe advice')).toHaveCount(3);
    await expect(queueItem.getByRole('img')).toHaveJSProperty('naturalWidth', 40);
    await getButton(queueItem, 'Restore').click();
    await getField(admin, 'Note for the audit log (optional)').fill('Reads as a joke');
    await getDialogButton(admin, 'Restore').click();
    await expect(queueItem).toHaveCount(0);
    await page.reload();
    await expect(getItem(page, 'post', TEXT)).toBeVisible();

    await (
      await server.createUser()
    ).callEndpoint(reportEndpoints.post, { params: post, body: { reason: 'spam' } });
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

test('the admin view refuses an account without the moderator role', async ({
  server,
  openApp,
}) => {
  const admin = await openAdminView(openApp, server, 'user');
  await expect(admin.getByRole('heading')).toHaveText('This page is for moderators');
  await getButton(admin, 'Sign out').click();
  await expect(getField(admin, 'Email')).toBeVisible();
});
