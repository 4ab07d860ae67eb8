import { getLocalDate } from '@tarelka/core/platform/common/dates';
import { createSampleEntry } from '@tarelka/dev-fakes/sampleRecords/diary';
import { createSampleRecipe } from '@tarelka/dev-fakes/sampleRecords/recipes';
import { getTestTime } from '@tarelka/dev-fakes/testTime';
import { createMembers, createSamplePost } from '@tarelka/dev-server/sampleCommunity';
import { userBadges } from '@tarelka/server/modules/community/rewards/tables';
import { chooseGalleryPhoto } from '../diary/captureSupport';
import { getButton, getField, getVisibleTestId, getVisibleText, openTab } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { getItem } from './communityActions';

test('a first post asks for the terms, keeps its draft offline, and can be edited and deleted', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const date = getLocalDate(getTestTime());
  await user.saveRecords('diaryEntries', [createSampleEntry({ date })]);
  const page = await openApp({ user, path: `/community/new-post?date=${date}&meal=breakfast` });
  await expect(page.getByTestId('meal-card')).toContainText('House granola');
  await page.context().setOffline(true);
  await getField(page, 'Post text').fill('Crunchy start');
  await getButton(page, 'Post').click();
  await getField(page, 'Display name').fill('Vera');
  await getButton(page, 'Accept the terms').click();
  await expect(page.getByTestId('sheet')).toContainText('This needs a connection');
  await expect(page.getByTestId('offline-banner')).toBeVisible();

  await page.context().setOffline(false);
  await page.reload();
  await expect(getField(page, 'Post text')).toHaveValue('Crunchy start');
  await getButton(page, 'Add a photo').click();
  await chooseGalleryPhoto(getButton(page, /gallery/));
  await getButton(page, 'Remove photo').waitFor();
  await getButton(page, 'Post').click();
  await getButton(page, 'Read the full terms').click();
  await expect(page).toHaveURL(/\/legal\/terms/);
  await getButton(page, 'Back').click();
  await getField(page, 'Display name').fill('Vera');
  await getButton(page, 'Accept the terms').click();
  await page.getByRole('tab', { name: 'Community' }).click();
  const post = getItem(page, 'post', 'Vera');
  await expect(post).toContainText(/Crunchy start.*120\skcal/);
  await expect(post.locator('img')).toHaveJSProperty('naturalWidth', 800);

  await getButton(post, 'Post options').click();
  await getButton(page, 'Edit').click();
  await getField(page, 'Post text').fill('A very crunchy start');
  await getButton(page, 'Save').click();
  await expect(post).toContainText(/edited.*A very crunchy start/);
  await getButton(post, 'Post options').click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete post').click();
  await expect(post).toHaveCount(0);
});

test('a posted recipe is liked, saved, copied and discussed, and its author can be blocked', async ({
  server,
  openApp,
}) => {
  const [author, reader, ...others] = await createMembers(
    server.fastify,
    'Nina',
    'Oleg',
    'Petr',
    'Rita',
  );
  for (let index = 0; index < 24; index += 1)
    await createSamplePost(others[index % 2], `Older post ${index}.`);
  const [recipeId] = await author.saveRecords('recipes', [
    createSampleRecipe({ title: 'Maple granola' }),
  ]);
  await server.context.database
    .insert(userBadges)
    .values({ userId: author.id, badgeId: 'sprout', isShown: true });
  const nina = await openApp({ user: author, path: `/recipes/${recipeId}` });
  await getButton(nina, 'More actions').click();
  await getButton(nina, /community/i).click();
  await getButton(nina, 'Post').click();
  await expect(getVisibleText(nina, 'Posted to the feed')).toBeVisible();
  await getButton(nina, 'Back').click();
  await openTab(nina, 'Community');
  await getButton(nina, 'Your posts').click();
  await getButton(nina, /^Edit name/).click();
  await getButton(nina, 'Choose a photo').click();
  await chooseGalleryPhoto(getButton(nina, /gallery/));
  await getButton(nina, 'Remove photo').waitFor();
  await getButton(nina, 'Save').click();
  await getButton(nina, /^Edit name/).waitFor();
  await getButton(nina, 'Back').click();
  await openTab(nina, 'Home');
  await expect(getButton(nina, 'Settings').locator('img')).toBeAttached();
  await openTab(nina, 'Community');

  const oleg = await openApp({ user: reader, path: '/community' });
  const post = getItem(oleg, 'post', 'Maple granola');
  await expect(post.locator('img')).toHaveJSProperty('naturalWidth', 512);
  await expect(post.getByTestId('badge-sprout')).toBeVisible();
  for (const name of ['Saved', 'All']) await oleg.getByRole('radio', { name }).click();
  for (const name of ['Like', 'Encourage', 'Save post'])
    await post.getByRole('checkbox', { name }).click();
  await getButton(post, 'Comments').click();
  await getField(oleg, 'Add a comment').fill('Does honey work too?');
  await getButton(oleg, 'Send').click();

  await expect(getVisibleTestId(nina, 'unread-badge')).toHaveText('3');
  await getButton(nina, 'Notifications').click();
  await getItem(nina, 'notification', 'Oleg commented').click();
  await getButton(nina, 'Reply').click();
  await getField(nina, 'Add a comment').fill('it does');
  await getButton(nina, 'Send').click();
  await expect(getItem(oleg, 'comment', 'Oleg, it does')).toBeVisible();

  await getButton(oleg, 'Back').click();
  await post.hover();
  await expect
    .poll(
      () => oleg.mouse.wheel(0, 2000).then(() => getItem(oleg, 'post', 'Older post 0.').count()),
      { intervals: [100] },
    )
    .toBe(1);
  await oleg.getByRole('radio', { name: 'Saved' }).click();
  await expect(getVisibleTestId(oleg, 'post')).toHaveCount(1);
  await expect(post.getByRole('checkbox', { name: 'Like: 1' })).toBeChecked();
  await getButton(post, 'Post options').click();
  await getButton(oleg, /Block Nina/).click();
  await expect(post).toHaveCount(0);
  await getButton(oleg, 'Undo').click();
  await post.getByTestId('recipe-card').click();
  await getButton(oleg, 'Save to my recipes').click();
  await expect(oleg).toHaveURL(/\/recipes\/[\w-]{36}$/);
});
