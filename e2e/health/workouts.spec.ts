import { addDays, getLocalDate } from '@tarelka/core/platform/common/dates';
import { createVideo } from '@tarelka/dev-fakes/recipeImport/sampleDocuments';
import { getTestTime } from '@tarelka/dev-fakes/testTime';
import { createStrengthHistory } from '@tarelka/dev-server/seed/strengthHistory';
import { getButton, getField, getVisibleTestId, getVisibleText } from '../support/actions';
import { listServerValues } from '../support/diaryActions';
import { expect, test } from '../support/fixtures';
import { createScenarioOptions, getLocalNoon, openWorkout } from './healthActions';

const WORKOUTS_PATH = '/health?section=workouts';

test('a library workout survives a restart, ends with a rating and raises today’s load', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const page = await openApp({ user, path: '/health', time: getLocalNoon() });
  const phase = page.getByTestId('player-phase');
  await expect(getVisibleTestId(page, 'load-score')).toHaveText('0');
  await page.getByRole('tab', { name: 'Workouts' }).click();
  await page.getByRole('checkbox', { name: 'Strength' }).click();
  await page.getByRole('checkbox', { name: 'Intermediate' }).click();
  await expect(page.getByTestId('workout')).toHaveCount(2);
  await openWorkout(page, 'Dumbbell strength');
  await getButton(page, 'Workout actions').click();
  await getButton(page, 'Copy and customize').click();
  await expect(getField(page, 'Workout name')).toHaveValue('Dumbbell strength (copy)');
  await getButton(page, 'Back').click();
  await getButton(page, 'Follow with a timer').click();

  await expect(page.getByRole('heading', { name: 'Arm circles' })).toBeVisible();
  await page.clock.fastForward(4000);
  await expect(phase).toHaveText('Go');
  await page.clock.fastForward(45_000);
  await expect(phase).toHaveText('Rest');
  await getButton(page, 'Pause').click();
  await expect(phase).toHaveText('Paused');
  const pausedTime = await page.getByRole('timer').innerText();
  await page.clock.fastForward('10:00');

  await page.goto(WORKOUTS_PATH);
  await getButton(page, /Continue workout/).click();
  await expect(page.getByRole('timer')).toHaveText(pausedTime);
  await getButton(page, 'Resume').click();
  await expect(phase).toHaveText('Rest');
  for (const setNumber of [1, 2, 3]) {
    await getButton(page, 'Skip rest').click();
    await expect(getVisibleText(page, new RegExp(`^Set ${setNumber} of 3`))).toBeVisible();
    await page.clock.fastForward('04:00');
    await getButton(page, 'Set done').click();
  }
  await expect(page.getByRole('heading', { name: 'Bent-over row' })).toBeVisible();
  await getButton(page, 'Finish early').click();
  await getButton(page, 'Finish').click();
  await page.getByRole('radio', { name: 'Tired' }).click();
  await getButton(page, 'Save workout').click();

  await page.getByRole('tab', { name: 'Scores' }).click();
  await expect(getVisibleTestId(page, 'load-score')).toHaveText(/^[1-9]\d*$/);
  await getVisibleTestId(page, 'load-score').click();
  await expect(page.getByTestId('load-card')).toContainText(
    /Dumbbell strength1\d\smin at intensity 4/,
  );
  await expect
    .poll(() => listServerValues(server, 'activities', user.id))
    .toMatchObject([{ workoutId: 'dumbbellStrength', type: 'strength', feeling: 2 }]);
});

test('without health access, an activity is logged, totalled, edited and deleted with undo', async ({
  server,
  openApp,
}) => {
  const page = await openApp({
    user: await server.createUser(),
    path: WORKOUTS_PATH,
    time: getLocalNoon(),
    ...createScenarioOptions('denied'),
  });
  await getButton(page, 'Log an activity').click();
  await page.getByRole('radio', { name: 'Cycling' }).click();
  await getField(page, 'Duration').fill('0');
  await page.getByLabel('Time', { exact: true }).fill('23:00');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Enter a value from 1 to 1440.')).toBeVisible();
  await expect(getVisibleText(page, 'would end in the future')).toBeVisible();
  await getField(page, 'Duration').fill('45');
  await page.getByLabel('Time', { exact: true }).fill('08:00');
  await expect(getVisibleText(page, 'estimate of 315 kcal')).toBeVisible();
  await getField(page, 'Distance (optional)').fill('18');
  await page.getByRole('radio', { name: 'Great' }).click();
  await getButton(page, 'Save').click();
  await expect(getVisibleTestId(page, 'week-totals')).toContainText('45 min1 session · 315 kcal');
  await expect(getVisibleTestId(page, 'week-totals')).toContainText('Cycling18 km · 24 km/h');

  await getButton(page, 'History').click();
  await getButton(page, /Cycling.*8:00 AM.*Felt great/s).click();
  await getField(page, 'Active energy (optional)').fill('400');
  await getButton(page, 'Save').click();
  await getButton(page, /Cycling.*400/s).click();
  await getButton(page, 'Delete').click();
  await expect(getVisibleText(page, 'No activity yet')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(getVisibleTestId(page, 'session')).toHaveCount(1);
});

test('a built workout with its own video syncs to another device and plays to the end', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const page = await openApp({
    user,
    path: WORKOUTS_PATH,
    ...createScenarioOptions('unsupported'),
  });
  await getButton(page, 'Build your own workout').click();
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Add at least one exercise.')).toBeVisible();
  await getField(page, 'Workout name').fill('Garage');
  await getButton(page, 'Add an exercise').click();
  await getField(page, 'Search exercises').fill('push ups');
  await getButton(page, /^Push-up/).click();
  await getButton(page, 'Decrease: Sets').click({ clickCount: 2 });
  await getField(page, 'Video link (optional)').fill('not a link');

  await getButton(page, 'Add an exercise').click();
  await getField(page, 'Search exercises').fill('Tire flip');
  await getButton(page, 'Add “Tire flip” as your own').click();
  await getButton(page, 'Decrease: Sets').click({ clickCount: 2 });
  await getField(page, 'Reps per set').fill('6');
  const buffer = await createVideo(3);
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Use your own video').click(),
  ]);
  await fileChooser.setFiles({ name: 'flip.webm', mimeType: 'video/webm', buffer });
  await expect(getVisibleText(page, 'Video attached')).toBeVisible();
  await getButton(page, 'Move up').click();
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'This doesn’t look like a link')).toBeVisible();
  await getField(page, 'Video link (optional)').fill('videos.example.com/watch?v=1');
  await getButton(page, 'Save').click();
  await expect(getVisibleTestId(page, 'workout').first()).toContainText('Garage');

  const otherPage = await openApp({ user, path: WORKOUTS_PATH });
  await openWorkout(otherPage, 'Garage');
  await getButton(otherPage, 'Start workout').click();
  await expect(otherPage.getByRole('heading', { name: 'Tire flip' })).toBeVisible();
  await expect(otherPage.locator('video')).toHaveJSProperty('paused', false);
  await getButton(otherPage, 'Set done').click();
  await expect(getButton(otherPage, 'Watch the video')).toBeVisible();
  await getButton(otherPage, 'Skip rest').click();
  await getButton(otherPage, 'Set done').click();
  await getButton(otherPage, 'Save workout').click();
  await expect(getVisibleTestId(page, 'week-totals')).toContainText('1 session');
});

test('an empty workout repeats the last sets in one tap each and reports a record', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  await user.saveRecords(
    'activities',
    createStrengthHistory(addDays(getLocalDate(getTestTime()), -2), 1),
  );
  const page = await openApp({ user, path: WORKOUTS_PATH, time: getLocalNoon() });
  await getButton(page, 'Exercise records').waitFor();
  await getButton(page, 'Start an empty workout').click();
  await getButton(page, 'Add an exercise').click();
  await getField(page, 'Search exercises').fill('bench press');
  await getButton(page, /^Barbell bench press/).click();
  await page.getByRole('checkbox', { name: 'Set 1 done' }).click();
  await expect(page.getByRole('timer')).toHaveText(/^1:\d\d$/);
  await getField(page, 'Set 2: Weight, kg').fill('45');
  await expect(getField(page, 'Set 3: Weight, kg')).toHaveValue('45');

  await page.goto('/');
  await getButton(page, /Continue workout/).click();
  await page.getByRole('checkbox', { name: 'Set 2 done' }).click();
  await getButton(page, 'Actions: Barbell bench press').click();
  await getButton(page, 'Swap exercise').click();
  await getButton(page, /^Push-up/).click();
  await getButton(page, 'Actions: Push-up').click();
  await getButton(page, 'Skip exercise').click();
  await expect(page.getByTestId('set-log-totals')).toContainText(/425\skg.*2 of 2/);
  await getButton(page, 'Skip rest').click();
  await expect(page.getByRole('timer')).toBeHidden();
  await getButton(page, 'Finish workout').click();
  await expect(page.getByTestId('new-records')).toContainText('Estimated one-rep max: 52.5 kg');
  await page.getByRole('radio', { name: 'Good' }).click();
  await getButton(page, 'Back').click();
  await getButton(page, /Rate and save/).click();
  await expect(page.getByRole('radio', { name: 'Good' })).toBeChecked();
  await getButton(page, 'Save workout').click();
  await expect(getVisibleText(page, 'Added to your activity')).toBeVisible();

  await page.goto('/workouts/records');
  await getButton(page, /^Barbell bench press/).click();
  await getButton(page, /^Today/).click();
  await getField(page, 'Set 2: Reps').fill('10');
  await page.getByRole('radio', { name: 'Running' }).click();
  await expect(page.getByRole('heading', { name: 'Activity', exact: true })).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(page.getByTestId('personal-records')).toContainText('60 kg');
});
