import { getButton, getVisibleTestId, getVisibleText, openTab } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { createScenarioOptions, getLocalNoon } from './healthActions';

const RING_NAMES = ['recovery', 'sleep', 'load'];
const SCORE_CARD_PATTERN = /^(recovery|sleep|load|fatigue|energy)-(card|score|ring|row)$/;

test(
  'with health access denied, Health shows the connect prompt and no scores',
  { tag: '@acceptance' },
  async ({ server, openApp }) => {
    const page = await openApp({
      user: await server.createUser(),
      ...createScenarioOptions('denied'),
    });
    await expect(page.getByTestId('coach-card')).toBeVisible();
    await openTab(page, 'Health');
    await expect(getVisibleText(page, 'Connect your health data')).toBeVisible();
    await expect(getVisibleText(page, 'not a medical device')).toBeVisible();
    await getButton(page, 'Connect').click();
    await expect(getVisibleText(page, 'Access wasn’t granted')).toBeVisible();
    await expect(page.getByTestId(SCORE_CARD_PATTERN)).toHaveCount(0);
  },
);

test('connecting shows scores, trends and Home rings, and disconnecting hides them', async ({
  server,
  openApp,
}) => {
  const page = await openApp({
    user: await server.createUser(),
    path: '/health',
    time: getLocalNoon(),
    ...createScenarioOptions('notInstalled'),
  });
  await getButton(page, 'Get Health Connect').click();
  await getButton(page, 'Connect').click();
  for (const name of RING_NAMES)
    await expect(getVisibleTestId(page, `${name}-score`)).toHaveText(/^\d+$/);
  await page.getByTestId('sleep-ring').click();
  await expect(page.getByTestId('sleep-stages')).toContainText(/REM.*Light.*Deep/);
  await getButton(page, 'Back').click();
  await getButton(page, /7-day fatigue/).click();
  await expect(page.getByTestId('fatigue-chart').locator('circle')).toHaveCount(7);
  await getButton(page, 'Back').click();
  await expect(page.getByTestId(/^metric-/)).toHaveCount(13);

  await page.getByTestId('metric-restingHr').click();
  await expect(getVisibleText(page, 'Your baseline')).toBeVisible();
  await page.getByRole('tab', { name: '7 days' }).click();
  await expect(page.getByTestId('trend-chart').getByRole('slider')).toHaveAttribute(
    'aria-valuemax',
    '7',
  );
  await getButton(page, 'Back').click();

  await openTab(page, 'Home');
  await page.getByTestId('score-rings').click();
  await getButton(page, 'Health data').click();
  await getButton(page, 'Disconnect').click();
  await getButton(page.getByRole('dialog'), 'Disconnect').click();
  await expect(getButton(page, 'Connect')).toBeVisible();
  await expect(page.getByTestId(SCORE_CARD_PATTERN)).toHaveCount(0);
});

test('partial permissions show only the granted metrics and the scores they allow', async ({
  server,
  openApp,
}) => {
  const page = await openApp({
    user: await server.createUser(),
    path: '/health',
    ...createScenarioOptions('partial'),
  });
  await expect(page.getByTestId(/^metric-/)).toHaveText([/Steps/, /Resting heart rate/]);
  await expect(getVisibleTestId(page, 'recovery-score')).toHaveText(/^\d+$/);
  await expect(page.getByTestId('sleep-ring')).toContainText('Not enough data');
  await page.getByTestId('recovery-ring').click();
  await expect(page.getByTestId('recovery-card')).not.toContainText('HRV');
  await getButton(page, 'Back').click();
  await getButton(page, /Connect more data.*2 of 14/).click();
  await expect(page.getByRole('heading', { name: 'Not allowed' })).toBeVisible();
});

test('two days of data show metrics but "Not enough data" for every score', async ({
  server,
  openApp,
}) => {
  const page = await openApp({
    user: await server.createUser(),
    path: '/health',
    ...createScenarioOptions('twoDays'),
  });
  await expect(getVisibleText(page, 'Days with data: 2 of 3')).toBeVisible();
  for (const name of RING_NAMES)
    await expect(page.getByTestId(`${name}-ring`)).toContainText('Not enough data');
  await expect(page.getByTestId('metric-sleep')).toContainText('No baseline yet');
  await openTab(page, 'Home');
  await expect(page.getByTestId('coach-card')).toBeVisible();
  await expect(page.getByTestId('score-rings')).toHaveCount(0);
});
