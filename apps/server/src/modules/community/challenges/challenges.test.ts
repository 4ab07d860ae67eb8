import * as endpoints from '@tarelka/core/community/challenges/endpoints';
import { createWeeklyChallenge } from '@tarelka/core/community/challenges/weeklyChallenge';
import { listNotificationsEndpoint } from '@tarelka/core/community/feed/memberEndpoints';
import { createPostEndpoint } from '@tarelka/core/community/feed/postEndpoints';
import { createSampleEntry } from '@tarelka/dev-fakes/sampleRecords/diary';
import { createSampleActivity } from '@tarelka/dev-fakes/sampleRecords/workouts';
import { createMembers, createSampleChallenge } from '@tarelka/dev-server/sampleCommunity';
import { startTestServer } from '@tarelka/dev-server/testServer';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { recountDueProgress, deleteExpiredValues } from './progressService';
import { createWeeklyChallenges } from './service';
import { challengeParticipants } from './tables';

/** The sample challenge runs from 8 to 14 June. */
const TODAY = '2026-06-10';
const YESTERDAY = '2026-06-09';

const server = await startTestServer();
afterAll(() => server.close());

let user;
beforeEach(async () => {
  server.clock.setTime(`${TODAY}T11:00:00Z`);
  [user] = await createMembers(server.fastify, 'Anna');
});

const createWaterLog = (date, ml) => ({ date, ml, createdAt: `${date}T08:00:00.000Z` });
const getProgress = async (params) =>
  (await user.callEndpoint(endpoints.getChallengeEndpoint, { params })).progress;
const reportSteps = (days) => user.callEndpoint(endpoints.reportStepsEndpoint, { body: { days } });

async function joinNewChallenge(goalType, goalValue) {
  const id = await createSampleChallenge(server.context, { goalType, goalValue });
  return user.callEndpoint(endpoints.joinChallengeEndpoint, { params: { id } });
}

function createMeals(date, meals, overrides = {}) {
  const content = {
    portion: null,
    nutrients: { kcal: 500, protein: 30, fat: null, carbs: null, sugar: null, fiber: null },
  };
  return meals.map((meal) => createSampleEntry({ date, meal, content, ...overrides }));
}

const ACTIVITIES = [YESTERDAY, TODAY, '2026-06-07'].map((date) => createSampleActivity({ date }));
const ENTRIES = [
  ...createMeals(YESTERDAY, ['breakfast', 'lunch', 'dinner']),
  ...createMeals(TODAY, ['breakfast', 'lunch', 'lunch']),
  ...createMeals('2026-06-08', ['breakfast', 'lunch', 'dinner'], { inputMethod: 'import' }),
];

test.each([
  ['loggedDays', 'diaryEntries', 1, ENTRIES],
  ['protein', 'diaryEntries', 180, ENTRIES],
  ['workouts', 'activities', 2, ACTIVITIES],
  ['activeMinutes', 'activities', 60, ACTIVITIES],
  ['water', 'waterLogs', 4250, [createWaterLog(YESTERDAY, 5000), createWaterLog(TODAY, 250)]],
])(
  'goal %s counts %s as %i, whether they sync before or after joining',
  async (goalType, table, expected, records) => {
    const earlyChallenge = await joinNewChallenge(goalType, 9000);
    await user.saveRecords(table, records);
    expect(await getProgress(earlyChallenge)).toBe(expected);
    expect(await joinNewChallenge(goalType, 9000)).toMatchObject({ progress: expected });
  },
);

test('progress follows a record that is moved out of the challenge, moved back and deleted', async () => {
  const challenge = await joinNewChallenge('water', 9000);
  const [id] = await user.saveRecords('waterLogs', [
    createWaterLog(TODAY, 500),
    createWaterLog(YESTERDAY, 250),
  ]);
  const values = [];
  for (const patch of [{ date: '2026-06-01' }, { date: YESTERDAY }, { deleted: true }]) {
    await user.saveRecords('waterLogs', [{ id, ...patch }]);
    values.push(await getProgress(challenge));
  }
  expect(values).toEqual([250, 750, 250]);
});

test('a challenge completes once despite simultaneous pushes, deletions and rejoining', async () => {
  const challenge = await joinNewChallenge('water', 500);
  const ids = await Promise.all(
    Array.from({ length: 10 }, () => user.saveRecords('waterLogs', [createWaterLog(TODAY, 250)])),
  );
  await user.saveRecords(
    'waterLogs',
    ids.flat().map((id) => ({ id, deleted: true })),
  );
  await user.callEndpoint(endpoints.leaveChallengeEndpoint, { params: challenge });
  await user.callEndpoint(endpoints.joinChallengeEndpoint, { params: challenge });
  await user.saveRecords('waterLogs', [createWaterLog(TODAY, 500)]);
  expect(await user.getSessionUser()).toMatchObject({ points: 20 });
  expect(
    (await user.callEndpoint(endpoints.listParticipantsEndpoint, { params: challenge })).items,
  ).toMatchObject([{ name: 'Anna', percent: 100 }]);
});

test('a completion is reversed with its record while the challenge runs, and is final afterwards', async () => {
  const challenge = await joinNewChallenge('water', 1000);
  await user.saveRecords('waterLogs', [createWaterLog(YESTERDAY, 400)]);
  const [id] = await user.saveRecords('waterLogs', [createWaterLog(TODAY, 2500)]);
  const readState = async () => [
    await getProgress(challenge),
    (await user.getSessionUser()).points,
    (await user.callEndpoint(listNotificationsEndpoint, {})).items.map((item) => item.challenge.id),
  ];
  const completedState = [1000, 20, [challenge.id]];
  expect(await readState()).toEqual(completedState);
  await user.saveRecords('waterLogs', [{ id, deleted: true }]);
  expect(await readState()).toEqual([400, 0, []]);
  const [secondId] = await user.saveRecords('waterLogs', [createWaterLog(TODAY, 600)]);
  await user.saveRecords('waterLogs', [createWaterLog(TODAY, 100)]);
  expect(await readState()).toEqual(completedState);
  server.clock.setTime('2026-06-15T11:00:00Z');
  await user.saveRecords('waterLogs', [{ id: secondId, deleted: true }]);
  expect(await readState()).toEqual(completedState);
});

test('a record logged ahead counts when its date arrives', async () => {
  const challenge = await joinNewChallenge('water', 500);
  await user.saveRecords('waterLogs', [createWaterLog('2026-06-11', 500)]);
  await recountDueProgress(server.context);
  expect(await getProgress(challenge)).toBe(0);
  server.clock.setTime('2026-06-11T00:30:00Z');
  await recountDueProgress(server.context);
  expect(await getProgress(challenge)).toBe(500);
});

test('an ended challenge cannot be joined, and counts records that sync within a week', async () => {
  const challenge = await joinNewChallenge('water', 9000);
  for (const syncDate of ['2026-06-21', '2026-06-22']) {
    server.clock.setTime(`${syncDate}T11:00:00Z`);
    await user.saveRecords('waterLogs', [createWaterLog('2026-06-14', 250)]);
  }
  expect(await getProgress(challenge)).toBe(250);
  await expect(
    user.callEndpoint(endpoints.joinChallengeEndpoint, { params: challenge }),
  ).rejects.toMatchObject({ code: 'challenge_ended' });
});

test('step totals are kept only while in a step challenge, and a later total replaces an earlier one', async () => {
  await reportSteps([{ date: YESTERDAY, value: 9000 }]);
  const challenge = await joinNewChallenge('steps', 50_000);
  await reportSteps([{ date: TODAY, value: 1000 }]);
  await reportSteps([
    { date: TODAY, value: 6000 },
    { date: '2026-06-07', value: 8000 },
  ]);
  const post = await user.callEndpoint(createPostEndpoint, {
    body: { type: 'progress', card: { kind: 'challenge', id: challenge.id, progress: 49_000 } },
  });
  expect(post.card).toMatchObject({ progress: 6000, goalValue: 50_000 });
  await user.callEndpoint(endpoints.leaveChallengeEndpoint, { params: challenge });
  expect(
    await user.callEndpoint(endpoints.joinChallengeEndpoint, { params: challenge }),
  ).toMatchObject({ progress: 0 });
});

test('step totals of an uncompleted challenge are deleted once it stops counting', async () => {
  const challenge = await joinNewChallenge('steps', 50_000);
  await reportSteps([{ date: TODAY, value: 6000 }]);
  for (const [date, expectedValues] of [
    ['2026-06-21', { [TODAY]: 6000 }],
    ['2026-06-24', {}],
  ]) {
    server.clock.setTime(`${date}T11:00:00Z`);
    await deleteExpiredValues(server.context);
    const rows = await server.context.database.select().from(challengeParticipants);
    expect(rows.find(({ userId }) => userId === user.id).dailyValues).toEqual(expectedValues);
  }
  expect(await getProgress(challenge)).toBe(6000);
});

test('each week gets one challenge, which appears on Monday in the time zone of the user', async () => {
  server.clock.setTime('2100-01-10T15:00:00Z');
  await Promise.all([1, 2].map(() => createWeeklyChallenges(server.context)));
  const easternUser = await server.createUser({ timeZone: 'Asia/Vladivostok' });
  const lists = await Promise.all(
    [user, easternUser].map((viewer) => viewer.callEndpoint(endpoints.listChallengesEndpoint, {})),
  );
  expect(lists).toMatchObject([
    { items: [{ startDate: '2100-01-04' }] },
    { items: [{ startDate: '2100-01-11' }] },
  ]);
  expect(lists[0].items[0].goalType).not.toBe(lists[1].items[0].goalType);
});

test('a challenge with reversed dates or an unreachable goal is refused', async () => {
  const moderator = await server.createUser({ role: 'moderator' });
  for (const patch of [{ endDate: YESTERDAY }, { goalType: 'loggedDays', goalValue: 8 }])
    await expect(
      moderator.callEndpoint(endpoints.createChallengeEndpoint, {
        body: { ...createWeeklyChallenge(TODAY), ...patch },
      }),
    ).rejects.toMatchObject({ status: 400 });
});
