import { getAccountEndpoint } from '@tarelka/core/account/auth/endpoints';
import { joinChallengeEndpoint } from '@tarelka/core/community/challenges/endpoints';
import { getLocalDate } from '@tarelka/core/platform/common/dates';
import { createSampleEntry } from '@tarelka/dev-fakes/sampleRecords/diary';
import { getTestTime } from '@tarelka/dev-fakes/testTime';
import { createSampleChallenge } from '@tarelka/dev-server/sampleCommunity';
import { creditSamplePoints } from '@tarelka/dev-server/sampleRewards';
import { getButton, getVisibleText } from '../support/actions';
import { listServerValues } from '../support/diaryActions';
import { expect, test } from '../support/fixtures';

test('points follow the diary live, buy a badge and appear in the history', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  await creditSamplePoints(server.context, user.id, 20);
  const page = await openApp({ user, path: '/settings' });
  const balance = page.getByTestId('points-balance');
  await getButton(page, /^Rewards/).click();
  await getButton(page, 'Sprout, 30 points').click();
  await expect(getVisibleText(page, /^10 points to go/)).toBeVisible();
  await expect(getButton(page, 'Redeem for 30 points')).toBeDisabled();

  const entry = createSampleEntry({ date: getLocalDate(getTestTime()) });
  const [id] = await user.saveRecords('diaryEntries', Array(5).fill(entry));
  await getButton(page, 'Redeem for 30 points').click();
  await expect(balance).toHaveText('0');
  await getButton(page, 'Sprout, Shown').click();
  await getButton(page, 'Stop showing').click();
  await expect(getButton(page, 'Sprout, Yours')).toBeVisible();

  await page.getByRole('tab', { name: 'History' }).click();
  await user.saveRecords('diaryEntries', [{ ...entry, id, deleted: true }]);
  await expect(balance).toHaveText('-2');
  await expect(page.getByTestId('points-row')).toContainText([
    /Food deleted or moved−2$/,
    /Sprout badge−30$/,
    /Food logged\+10$/,
    /Challenge completed\+20$/,
  ]);
});

test(
  'a completed challenge adds 20 points exactly once, also after a restart',
  { tag: '@acceptance' },
  async ({ server, openApp }) => {
    const user = await server.createUser({ name: 'Anna', termsAccepted: true });
    const id = await createSampleChallenge(server.context, { goalType: 'water', goalValue: 500 });
    await user.callEndpoint(joinChallengeEndpoint, { params: { id } });
    const page = await openApp({ user });

    for (const [glassCount, expectedBalance] of [
      [1, 0],
      [2, 20],
      [3, 20],
    ]) {
      if (glassCount === 3) await page.reload();
      await getButton(page, 'Add a glass of water').click();
      await expect
        .poll(() => listServerValues(server, 'waterLogs', user.id), { intervals: [100] })
        .toHaveLength(glassCount);
      expect((await user.callEndpoint(getAccountEndpoint, {})).points).toBe(expectedBalance);
    }
    await getButton(page, 'Settings').click();
    await getButton(page, /^Rewards/).click();
    await expect(page.getByTestId('points-balance')).toHaveText('20');
    await page.getByRole('tab', { name: 'History' }).click();
    await expect(page.getByTestId('points-row')).toHaveText([/Challenge completed\+20$/]);
  },
);
