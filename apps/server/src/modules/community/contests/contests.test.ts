import * as endpoints from '@tarelka/core/community/contests/endpoints';
import { listNotificationsEndpoint } from '@tarelka/core/community/feed/memberEndpoints';
import { deletePostEndpoint, listPostsEndpoint } from '@tarelka/core/community/feed/postEndpoints';
import { DAY_MS } from '@tarelka/core/platform/common/clock';
import { getTestTime } from '@tarelka/dev-fakes/testTime';
import {
  createMembers,
  createSampleContest,
  enterSampleRecipe,
} from '@tarelka/dev-server/sampleCommunity';
import { startTestServer } from '@tarelka/dev-server/testServer';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { suspensions } from '../feed/tables';
import { createWeeklyContests } from './service';

const server = await startTestServer();
const moderator = await server.createUser({ role: 'moderator', termsAccepted: true });
afterAll(() => server.close());

let anna, boris, clara, id;
beforeEach(async () => {
  [anna, boris, clara] = await createMembers(server.fastify, 'Anna', 'Boris', 'Clara');
  id = await createSampleContest(server.context);
});

const castVote = (user, entry) =>
  user.callEndpoint(endpoints.castVoteEndpoint, { params: { id }, body: { entryId: entry.id } });
const pickWinner = (entry) =>
  moderator.callEndpoint(endpoints.pickWinnerEndpoint, {
    params: { id },
    body: { entryId: entry.id },
  });
const listOutcomes = async (attempts) =>
  (await Promise.allSettled(attempts)).map(({ reason }) => reason?.code ?? 'accepted').sort();

test('a battle takes two entries', async () => {
  expect(
    await listOutcomes([anna, boris, clara].map((user) => enterSampleRecipe(user, id))),
  ).toEqual(['accepted', 'accepted', 'battle_full']);
});

test('a user enters once with an own recipe, and a refused entry posts nothing', async () => {
  await expect(
    anna.callEndpoint(endpoints.enterContestEndpoint, {
      params: { id },
      body: { type: 'recipe', recipeId: 'borscht' },
    }),
  ).rejects.toMatchObject({ code: 'recipe_not_own' });
  expect(await listOutcomes([1, 2].map(() => enterSampleRecipe(anna, id)))).toEqual([
    'accepted',
    'already_entered',
  ]);
  expect(
    (await anna.callEndpoint(listPostsEndpoint, { query: { authorId: anna.id } })).items,
  ).toHaveLength(1);
});

test('a user has one movable vote, never for an own entry or one of another contest', async () => {
  const entries = [await enterSampleRecipe(anna, id), await enterSampleRecipe(boris, id)];
  const foreignEntry = await enterSampleRecipe(boris, await createSampleContest(server.context));
  expect(await listOutcomes([castVote(anna, entries[0]), castVote(anna, foreignEntry)])).toEqual([
    'not_found',
    'own_entry',
  ]);
  for (const entry of [...entries, entries[1]]) await castVote(clara, entry);
  expect(
    (await moderator.callEndpoint(endpoints.listStandingsEndpoint, { params: { id } })).items,
  ).toMatchObject([
    { author: { name: 'Boris' }, voteCount: 1 },
    { author: { name: 'Anna' }, voteCount: 0 },
  ]);
});

test('after the deadline only judging remains, and the prize is granted once', async () => {
  const [entry, otherEntry] = [
    await enterSampleRecipe(anna, id),
    await enterSampleRecipe(boris, id),
  ];
  server.clock.advanceTime(6 * DAY_MS);
  expect(await listOutcomes([castVote(clara, entry), enterSampleRecipe(clara, id)])).toEqual([
    'contest_closed',
    'contest_closed',
  ]);
  expect(await listOutcomes([1, 2, 3].map(() => pickWinner(entry)))).toEqual([
    'accepted',
    'contest_closed',
    'contest_closed',
  ]);
  const premiumDayCount = Math.round(
    ((await anna.getSessionUser()).premiumUntil - server.clock.getTime()) / DAY_MS,
  );
  expect([28, 29, 30, 31]).toContain(premiumDayCount);
  expect((await clara.callEndpoint(endpoints.listWinnersEndpoint, {})).items[0]).toMatchObject({
    id,
    phase: 'decided',
    winner: { author: { name: 'Anna' } },
  });
  expect((await anna.callEndpoint(listNotificationsEndpoint, {})).items).toMatchObject([
    { kind: 'prize', actor: null },
  ]);

  await anna.callEndpoint(deletePostEndpoint, { params: entry });
  await expect(pickWinner(otherEntry)).rejects.toMatchObject({ code: 'contest_closed' });
});

test('an ended contest whose only entrant is suspended counts no entry and awaits no winner', async () => {
  id = await createSampleContest(server.context, { kind: 'recipeOfWeek' });
  await enterSampleRecipe(anna, id);
  await server.context.database
    .insert(suspensions)
    .values({ userId: anna.id, createdAt: new Date(getTestTime()) });
  server.clock.advanceTime(6 * DAY_MS);
  expect
    .soft(await boris.callEndpoint(endpoints.getContestEndpoint, { params: { id } }))
    .toMatchObject({ entryCount: 0 });
  const { items } = await boris.callEndpoint(endpoints.listContestsEndpoint, {});
  expect(items.map((contest) => contest.id)).not.toContain(id);
});

test('a moderator cannot pick an own entry', async () => {
  await expect(pickWinner(await enterSampleRecipe(moderator, id))).rejects.toMatchObject({
    code: 'own_entry',
  });
});

test('recipe of the week recurs once a week without a gap', async () => {
  server.clock.setTime('2100-01-10T23:00:00Z');
  await Promise.all([1, 2].map(() => createWeeklyContests(server.context)));
  const listWeeklyContests = async () =>
    (await anna.callEndpoint(endpoints.listContestsEndpoint, {})).items.filter(
      ({ isRecurring }) => isRecurring,
    );
  expect(await listWeeklyContests()).toMatchObject([
    { phase: 'open', startsAt: '2100-01-04T00:00:00.000Z' },
  ]);
  server.clock.setTime('2100-01-11T00:00:01Z');
  expect(await listWeeklyContests()).toMatchObject([
    { phase: 'open', startsAt: '2100-01-11T00:00:00.000Z' },
  ]);
});
