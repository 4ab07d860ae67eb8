import { joinChallengeEndpoint } from '@tarelka/core/community/challenges/endpoints';
import { deletePostEndpoint } from '@tarelka/core/community/feed/postEndpoints';
import { getLocalDate } from '@tarelka/core/platform/common/dates';
import { createSampleActivity } from '@tarelka/dev-fakes/sampleRecords/workouts';
import { getTestTime } from '@tarelka/dev-fakes/testTime';
import {
  createMembers,
  createSampleChallenge,
  createSamplePost,
} from '@tarelka/dev-server/sampleCommunity';
import { getButton, getField, getVisibleText, openTab } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { getItem } from './communityActions';

test('a corrected retry posts once, a long feed refreshes, and a completed challenge is announced', async ({
  server,
  openApp,
}) => {
  const [user, ...authors] = await createMembers(server.fastify, 'Anna', 'Boris', 'Clara');
  const posts = [];
  for (let index = 0; index < 22; index += 1)
    posts.push(await createSamplePost(authors[index % 2], `Filler ${index}.`));
  const page = await openApp({ user, path: '/community' });

  await getButton(page, 'New post').click();
  await getField(page, 'Post text').fill('Lentil soup for lunhc');
  let isResponseLost = false;
  await page.route('**/posts', async (route) => {
    if (isResponseLost || route.request().method() !== 'POST') return route.fallback();
    await route.fetch();
    await route.abort();
    isResponseLost = true;
  });
  await getButton(page, 'Post').click();
  await expect.poll(() => isResponseLost).toBe(true);
  await getField(page, 'Post text').fill('Lentil soup for lunch');
  await getButton(page, 'Post').click();
  await expect(getItem(page, 'post', 'Lentil soup')).toContainText(['for lunch']);

  const scrollToPost = (text, deltaY) =>
    expect
      .poll(() => page.mouse.wheel(0, deltaY).then(() => getItem(page, 'post', text).count()), {
        intervals: [100],
      })
      .toBe(1);
  await page.mouse.move(150, 400);
  await scrollToPost('Filler 0.', 2000);
  await openTab(page, 'Home');
  await authors[0].callEndpoint(deletePostEndpoint, { params: posts[0] });
  await createSamplePost(authors[0], 'Posted meanwhile');
  await openTab(page, 'Community');
  await expect(getItem(page, 'post', 'Filler 0.')).toHaveCount(0);
  await page.mouse.move(150, 400);
  await scrollToPost('Posted meanwhile', -2000);

  const id = await createSampleChallenge(server.context, { goalType: 'workouts', goalValue: 1 });
  await user.callEndpoint(joinChallengeEndpoint, { params: { id } });
  await user.saveRecords('activities', [
    createSampleActivity({ date: getLocalDate(getTestTime()) }),
  ]);
  await expect(getVisibleText(page, /You completed .*\+20\spoints/)).toBeVisible();
});
