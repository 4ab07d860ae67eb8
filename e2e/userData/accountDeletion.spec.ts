import { createSamplePost } from '@tarelka/dev-server/sampleCommunity';
import { getButton, getField, getVisibleText } from '../support/actions';
import { signIn } from '../support/diaryActions';
import { expect, test } from '../support/fixtures';

async function listPostAuthors(server, postId: string) {
  return (
    await server.context.database.$client.query('select author_id from posts where id = $1', [
      postId,
    ])
  ).rows;
}

test('deleting the account in the app signs out, and the address starts a new account', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser({ name: 'Vera', termsAccepted: true });
  const post = await createSamplePost(user);
  const page = await openApp({ user, path: '/data' });
  await getButton(page, 'Delete account').click();
  await page.getByRole('switch', { name: 'Also delete my posts' }).click();

  await page.context().setOffline(true);
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete for good').click();
  await expect(getVisibleText(page, /This needs a connection/)).toBeVisible();
  await page.context().setOffline(false);

  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete for good').click();
  await expect(getVisibleText(page, 'Your account is deleted')).toBeVisible();
  expect(await listPostAuthors(server, post.id)).toEqual([]);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(user.id);

  await getButton(page, 'Privacy').click();
  await expect(page.getByRole('heading', { name: 'Export and deletion' })).toBeAttached();
  await getButton(page, 'Back').click();
  await signIn(page, server.inbox, user.email);
  await expect(page.getByRole('radio', { name: 'Female', exact: true })).toBeVisible();
  await expect(page).not.toHaveURL(/delete-account/);
});

test('the web page deletes the account with a mailed code, and a connected device follows', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser({ name: 'Vera', termsAccepted: true });
  const post = await createSamplePost(user);
  let connection: Promise<unknown> | undefined;
  const phone = await openApp({
    user,
    preparePage: async (page) => {
      connection = page
        .waitForEvent('websocket')
        .then((socket) => socket.waitForEvent('framereceived'));
    },
  });
  await connection;

  const page = await openApp({ path: `${server.url}/legal/privacy` });
  await page.getByRole('link', { name: 'Delete your account' }).click();
  await getField(page, 'Email of your account').fill(user.email);
  await getButton(page, 'Send code').click();
  await getField(page, 'Code').fill('1');
  await getButton(page, 'Delete account for good').click();
  await expect(page.getByRole('alert')).toContainText('wrong or has expired');
  await getField(page, 'Code').fill(server.inbox.getLatestCode(user.email) ?? '');
  await getButton(page, 'Delete account for good').click();
  await expect(page.getByRole('heading')).toHaveText('Your account is deleted');
  expect(await listPostAuthors(server, post.id)).toEqual([{ author_id: null }]);
  await expect(getVisibleText(phone, 'Your account is deleted')).toBeVisible();
});
