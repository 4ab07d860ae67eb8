import { bodyProfileSchema } from '@tarelka/core/diary/targets/targetInputs';
import { SAMPLE_PROFILE } from '@tarelka/dev-fakes/sampleRecords/profile';
import { randomUUID } from 'node:crypto';
import { updateAccountEndpoint } from '@tarelka/core/account/auth/endpoints';
import { redeemPointsEndpoint } from '@tarelka/core/account/billing/endpoints';
import { listPointsHistoryEndpoint } from '@tarelka/core/community/points/endpoints';
import { summarizeHistory } from '@tarelka/core/community/points/history';
import { getBadgesEndpoint, showBadgeEndpoint } from '@tarelka/core/community/rewards/endpoints';
import { DAY_MS } from '@tarelka/core/platform/common/clock';
import { createSampleEntry } from '@tarelka/dev-fakes/sampleRecords/diary';
import { creditSamplePoints } from '@tarelka/dev-server/sampleRewards';
import { startTestServer } from '@tarelka/dev-server/testServer';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { runTransaction } from '../../../database/connection';
import { buildShownBadgeSql } from '../rewards/badgeRepository';
import { creditChallenge, creditPublicRecipe, reverseCredit } from './credits';

const TODAY = '2026-06-12';

const reversePublicRecipe = (transaction, userId, refId, timeMs) =>
  reverseCredit(transaction, userId, { reason: 'recipe', refId }, timeMs);

const server = await startTestServer();
afterAll(() => server.close());

let user;
beforeEach(async () => {
  server.clock.setTime(`${TODAY}T12:00:00Z`);
  user = await server.createUser();
});

const readBalance = async () => (await user.getSessionUser()).points;
const readHistory = async () =>
  (await user.callEndpoint(listPointsHistoryEndpoint, { query: {} })).items;
const saveEntries = (...entries) => user.saveRecords('diaryEntries', entries);
const redeemReward = (reward, requestId?) =>
  user.callEndpoint(redeemPointsEndpoint, { body: { reward, requestId } });

function createEntry({ kcal = 100, ...overrides } = {}) {
  const entry = createSampleEntry({ date: TODAY, ...overrides });
  return {
    id: randomUUID(),
    ...entry,
    content: { portion: null, nutrients: { ...entry.content.nutrients, kcal } },
  };
}

let targetChangeCount = 0;

function saveTarget(date, kcal) {
  const createdAt = new Date(server.clock.getTime() + ++targetChangeCount).toISOString();
  const inputs = bodyProfileSchema.parse(SAMPLE_PROFILE);
  return user.saveRecords('targetChanges', [{ date, createdAt, inputs, overrides: { kcal } }]);
}

function runLedgerOperation(operation, refId) {
  return runTransaction(server.context.database, (transaction) =>
    operation(transaction, user.id, refId, server.clock.getTime()),
  );
}

describe('diary points', () => {
  test('entries earn 2 each up to 10 a date, and a deletion passes the credit on or reverses it', async () => {
    const entries = Array.from({ length: 6 }, (_, index) =>
      createEntry({ createdAt: `${TODAY}T08:0${index}:00.000Z` }),
    );
    await saveEntries(...entries);
    expect(await readBalance()).toBe(10);
    await saveEntries({ ...entries[0], deleted: true });
    expect(await readBalance()).toBe(10);
    await saveEntries({ ...entries[1], deleted: true });
    expect(await readBalance()).toBe(8);
    expect(summarizeHistory(await readHistory())).toMatchObject([
      { reason: 'meal', date: TODAY, delta: -2 },
      { reason: 'meal', date: TODAY, delta: 10 },
    ]);
  });

  test.each([
    { meals: ['breakfast', 'lunch', 'dinner'], lastKcal: 400.1, expected: 11 },
    { meals: ['breakfast', 'lunch', 'dinner'], lastKcal: 400, expected: 6 },
    { meals: ['breakfast', 'lunch', 'lunch'], lastKcal: 900, expected: 6 },
  ])(
    '$meals with 600 + $lastKcal of 2,000 kcal earn $expected',
    async ({ meals, lastKcal, expected }) => {
      await saveTarget(TODAY, 2000);
      await saveEntries(
        ...meals.map((meal, index) => createEntry({ meal, kcal: index < 2 ? 300 : lastKcal })),
      );
      expect(await readBalance()).toBe(expected);
    },
  );

  test('a target that arrives after the entries recounts their dates, earlier ones included', async () => {
    user = await server.createUser({ profile: null });
    await saveEntries(
      ...['breakfast', 'lunch', 'snack'].map((meal) =>
        createEntry({ date: '2026-06-10', meal, kcal: 300 }),
      ),
    );
    expect(await readBalance()).toBe(6);
    await saveTarget(TODAY, 1500);
    expect(await readBalance()).toBe(11);
    await saveTarget('2026-06-09', 2500);
    expect(await readBalance()).toBe(6);
  });

  test.each([
    ['7 days before its creation', '2026-06-05', TODAY, 2],
    ['8 days before its creation', '2026-06-04', TODAY, 0],
    ['1 day after its creation', '2026-06-13', TODAY, 2],
    ['2 days after its creation', TODAY, '2026-06-10', 0],
    ['30 days before its receipt', '2026-05-13', '2026-05-13', 2],
    ['31 days before its receipt', '2026-05-12', '2026-05-12', 0],
    ['2 days after its receipt', '2026-06-14', '2026-06-14', 0],
  ])(
    'an entry dated %s (%s, created %s) earns %i',
    async (_description, date, createdDate, expected) => {
      await saveEntries(createEntry({ date, createdAt: `${createdDate}T08:00:00.000Z` }));
      expect(await readBalance()).toBe(expected);
    },
  );

  test('an entry added to a fully credited date counts once others are deleted', async () => {
    const entries = ['breakfast', 'lunch', 'lunch', 'lunch', 'dinner'].map((meal) =>
      createEntry({ meal, kcal: 400 }),
    );
    await saveEntries(...entries);
    await saveEntries(createEntry({ meal: 'snack' }));
    await saveEntries({ ...entries[0], deleted: true });
    expect(await readBalance()).toBe(15);
    await saveEntries({ ...entries[4], deleted: true });
    expect(await readBalance()).toBe(8);
  });

  test('eligibility is fixed on first receipt', async () => {
    const [imported, logged] = [createEntry({ inputMethod: 'import' }), createEntry()];
    await saveEntries(imported, { ...logged, deleted: true });
    await saveEntries({ ...imported, inputMethod: 'search' });
    expect(await readBalance()).toBe(0);
    server.clock.advanceTime(90 * DAY_MS);
    await saveEntries(logged);
    expect(await readBalance()).toBe(2);
  });

  test('a moved entry keeps its points only within its eligible dates', async () => {
    const entry = createEntry();
    await saveEntries(entry);
    await saveEntries({ ...entry, date: '2026-06-11' });
    expect(await readBalance()).toBe(2);
    await saveEntries({ ...entry, date: '2025-01-01' });
    expect(await readBalance()).toBe(0);
  });
});

describe('community points', () => {
  test('20 simultaneous completions of one challenge are credited once', async () => {
    const challengeId = randomUUID();
    await Promise.all(
      Array.from({ length: 20 }, () => runLedgerOperation(creditChallenge, challengeId)),
    );
    expect(await readBalance()).toBe(20);
    expect(await readHistory()).toHaveLength(1);
  });

  test('3 recipes a day are credited, even when posted simultaneously or after a time zone change', async () => {
    await Promise.all(
      Array.from({ length: 8 }, () => runLedgerOperation(creditPublicRecipe, randomUUID())),
    );
    await user.callEndpoint(updateAccountEndpoint, { body: { timeZone: 'Pacific/Kiritimati' } });
    await runLedgerOperation(creditPublicRecipe, 'borscht');
    expect(await readBalance()).toBe(15);
    server.clock.advanceTime(DAY_MS);
    await runLedgerOperation(creditPublicRecipe, 'borscht');
    expect(await readBalance()).toBe(20);
  });

  test('posting and deleting one recipe repeatedly nets at most one credit', async () => {
    const balances = [];
    for (const operation of [
      reversePublicRecipe,
      creditPublicRecipe,
      creditPublicRecipe,
      reversePublicRecipe,
      reversePublicRecipe,
      creditPublicRecipe,
    ]) {
      await runLedgerOperation(operation, 'borscht');
      balances.push(await readBalance());
    }
    expect(balances).toEqual([0, 5, 5, 0, 0, 5]);
  });
});

describe('redemption', () => {
  test('20 simultaneous redemptions of a 1,000-point balance succeed once', async () => {
    await creditSamplePoints(server.context, user.id, 1000);
    const results = await Promise.allSettled(
      Array.from({ length: 20 }, () => redeemReward('premiumMonth')),
    );
    expect(results.flatMap((result) => result.reason?.code ?? [])).toEqual(
      Array(19).fill('insufficient_points'),
    );
    const { points, premiumUntil } = await user.getSessionUser();
    expect([points, premiumUntil.toISOString().slice(0, 10)]).toEqual([0, '2026-07-12']);
  });

  test('a retried request is charged once, and a new one adds another month', async () => {
    await creditSamplePoints(server.context, user.id, 2000);
    const requestId = randomUUID();
    await redeemReward('premiumMonth', requestId);
    expect(await redeemReward('premiumMonth', requestId)).toMatchObject({ points: 1000 });
    expect(await redeemReward('premiumMonth')).toEqual({
      points: 0,
      premiumUntil: expect.stringContaining('2026-08-12'),
    });
  });

  test('a reversal after spending takes the balance below zero', async () => {
    const entries = Array.from({ length: 5 }, () => createEntry());
    await saveEntries(...entries);
    await creditSamplePoints(server.context, user.id, 20);
    await redeemReward('sprout');
    await saveEntries({ ...entries[0], deleted: true });
    expect(await readBalance()).toBe(-2);
  });

  test('a badge is charged once, is shown at once, and can be swapped only for an owned one', async () => {
    const showBadge = (badgeId) => user.callEndpoint(showBadgeEndpoint, { body: { badgeId } });
    const readShownBadge = async () =>
      (
        await server.context.database.$client.query(
          `select ${buildShownBadgeSql('users.id')} as id from users where id = $1`,
          [user.id],
        )
      ).rows[0].id;
    await creditSamplePoints(server.context, user.id, 200);
    await Promise.all([redeemReward('sprout'), redeemReward('sprout')]);
    expect(await redeemReward('egg')).toEqual({ points: 70, premiumUntil: null });
    await expect(redeemReward('carrot')).rejects.toMatchObject({ code: 'insufficient_points' });
    await expect(showBadge('carrot')).rejects.toMatchObject({ code: 'badge_not_owned' });
    expect(await readShownBadge()).toBe('egg');
    await showBadge('sprout');
    expect(await readShownBadge()).toBe('sprout');
    await showBadge(null);
    expect(await user.callEndpoint(getBadgesEndpoint, {})).toEqual({
      ownedBadgeIds: expect.arrayContaining(['sprout', 'egg']),
      shownBadgeId: null,
    });
  });
});

test('the history pages through every transaction once', async () => {
  await creditSamplePoints(server.context, user.id, 1400);
  const firstPage = await user.callEndpoint(listPointsHistoryEndpoint, { query: {} });
  const lastPage = await user.callEndpoint(listPointsHistoryEndpoint, {
    query: { cursor: firstPage.nextCursor },
  });
  expect(new Set([...firstPage.items, ...lastPage.items].map(({ id }) => id)).size).toBe(70);
  expect([lastPage.items.length, lastPage.nextCursor]).toEqual([10, null]);
});

test.each([{ points: 5000 }, { role: 'moderator' }, { premiumUntil: '2100-01-01T00:00:00.000Z' }])(
  'a client cannot write %o',
  async (body) => {
    await expect(user.callEndpoint(updateAccountEndpoint, { body })).rejects.toMatchObject({
      status: 400,
    });
    expect(await user.getSessionUser()).toMatchObject({
      points: 0,
      role: 'user',
      premiumUntil: null,
    });
  },
);
