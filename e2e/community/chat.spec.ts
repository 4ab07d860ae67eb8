import { getLocalDate } from '@tarelka/core/platform/common/dates';
import { createSampleEntry } from '@tarelka/dev-fakes/sampleRecords/diary';
import { getTestTime } from '@tarelka/dev-fakes/testTime';
import {
  createMembers,
  createSampleGroup,
  sendSampleMessage,
} from '@tarelka/dev-server/sampleCommunity';
import { chooseGalleryPhoto } from '../diary/captureSupport';
import { getButton, getField, openTab } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { getDialogButton, getItem } from './communityActions';

async function sendText(page, text) {
  await getField(page, 'Message').fill(text);
  await getButton(page, 'Send').click();
}

test('two users chat live with text, stickers, photos, meal cards and reactions, also across a lost connection', async ({
  server,
  openApp,
}) => {
  const users = await createMembers(server.fastify, 'Anna', 'Boris');
  await users[0].saveRecords('diaryEntries', [
    createSampleEntry({ date: getLocalDate(getTestTime()) }),
  ]);
  const [anna, boris] = await Promise.all(
    users.map((user) => openApp({ user, path: '/community?view=groups' })),
  );
  await getButton(anna, 'New group').click();
  await getField(anna, 'Name').fill('Porridge people');
  await getButton(anna, 'Create group').click();
  await getField(anna, 'Message').waitFor();
  await getField(boris, 'Search groups').fill('porridge');
  await getItem(boris, 'group', 'Porridge people').click();
  await getButton(boris, 'Join group').click();

  await sendText(boris, 'What was for breakfast?');
  await getItem(anna, 'message', 'What was for breakfast?').click();
  await anna.getByRole('radio', { name: 'Thumbs up' }).click();
  await expect(boris.getByTestId('reaction')).toHaveText('1');
  await getButton(anna, 'Share a meal').click();
  await anna.getByRole('radio', { name: 'Breakfast' }).click();
  await getButton(anna, 'Send').click();
  await expect(boris.getByTestId('meal-card')).toContainText(/120\skcal.*Protein 3\sg/);
  await getButton(boris, 'Stickers').click();
  await getButton(boris, 'Delicious').click();
  await expect(anna.getByRole('img', { name: 'Delicious' })).toBeVisible();
  await getButton(anna, 'Add a photo').click();
  await chooseGalleryPhoto(getButton(anna, /gallery/));
  await getButton(anna, 'Send').click();
  await expect(boris.getByRole('img', { name: 'Photo' })).toHaveJSProperty('naturalWidth', 800);

  await boris.context().setOffline(true);
  await sendText(boris, 'Written in a tunnel');
  await expect(getItem(boris, 'message', 'Written in a tunnel')).toContainText(
    'Sends when you’re online',
  );
  await sendText(anna, 'Are you there?');
  await expect(getItem(anna, 'message', 'Are you there?')).toContainText(/\d:\d\d/);
  await boris.context().setOffline(false);
  for (const page of [anna, boris])
    for (const text of ['Written in a tunnel', 'Are you there?'])
      await expect(getItem(page, 'message', text)).toHaveCount(1);

  await getButton(boris, 'Back').click();
  const unreadBadge = getItem(boris, 'group', 'Porridge people').getByTestId('unread-badge');
  await expect(unreadBadge).toHaveCount(0);
  await sendText(anna, 'See you');
  await expect(unreadBadge).toHaveText('1');
  await openTab(boris, 'Home');
  await expect(boris.getByTestId('groups-tile')).toContainText('1 group');
  await boris.getByTestId('groups-tile').click();
  await expect(getItem(boris, 'group', 'Anna: See you')).toBeVisible();
});

test('an invite link opens a private group, whose history loads while scrolling, and a member can leave', async ({
  server,
  openApp,
}) => {
  const [owner, user] = await createMembers(server.fastify, 'Anna', 'Boris');
  const group = await createSampleGroup(owner);
  for (let index = 0; index < 45; index += 1)
    await sendSampleMessage(owner, group.id, `Message ${index}.`);
  const page = await openApp({ user, path: `/link/group/${group.code}` });
  await getButton(page, 'Join group').click();
  await expect(getItem(page, 'message', 'Message 44.')).toBeInViewport();
  await page.getByTestId('message-list').hover();
  await expect
    .poll(
      () => page.mouse.wheel(0, -3000).then(() => getItem(page, 'message', 'Message 0.').count()),
      { intervals: [100] },
    )
    .toBe(1);

  await getButton(page, 'Group info').click();
  await expect(getItem(page, 'group-member', 'Anna')).toContainText('Owner');
  await getButton(page, 'Group options').click();
  await getDialogButton(page, 'Leave group').click();
  await getButton(page.getByTestId('dialog'), 'Leave group').click();
  await expect(getField(page, 'Search groups')).toBeVisible();
  await expect(getItem(page, 'group', 'Lunch club')).toHaveCount(0);
});
