import { getAccountEndpoint } from '@tarelka/core/account/auth/endpoints';
import { MEALS } from '@tarelka/core/diary/entries/meals';
import { addDays, getLocalDate } from '@tarelka/core/platform/common/dates';
import { sumBy } from '@tarelka/core/platform/common/numbers';
import { pushEndpoint } from '@tarelka/core/platform/sync/protocol';
import { createSampleEntry } from '@tarelka/dev-fakes/sampleRecords/diary';
import { getTestTime } from '@tarelka/dev-fakes/testTime';
import { startTestServer } from '@tarelka/dev-server/testServer';
import {
  findTargets,
  saveTargetEdit,
} from '@tarelka/mobile/src/repositories/diary/targets/targetRepository';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, expect, test, vi } from 'vitest';
import { openTestDevice } from '../../../../../mobile/test/testDevice';
import { pointsTransactions } from './tables';

const server = await startTestServer();
afterAll(() => server.close());

const today = getLocalDate(getTestTime());
const RECENT_DATES = [addDays(today, -1), addDays(today, -2)];
const LATE_DATE = addDays(today, -20);

const operationArbitrary = fc.record({
  kind: fc.constantFrom(
    'add',
    'add',
    'add',
    'add',
    'import',
    'resize',
    'move',
    'delete',
    'undo',
    'target',
    'sync',
    'sync',
    'replay',
  ),
  deviceIndex: fc.nat(1),
  index: fc.nat(50),
  date: fc.constantFrom(...RECENT_DATES, ...RECENT_DATES, LATE_DATE),
  meal: fc.constantFrom(...MEALS),
  kcal: fc.integer({ min: 0, max: 600 }),
});

function createContent(kcal) {
  return { portion: null, nutrients: { ...createSampleEntry().content.nutrients, kcal } };
}

/** Applies a local write and records in `eligibleIds` the entries that can earn points. */
async function applyWrite(device, { kind, index, date, meal, kcal }, eligibleIds) {
  const entries = await device.records.listRecords('diaryEntries', { orderBy: 'rowid' });
  const entry = entries[index % entries.length];
  await device.records.runWrite(async (writer) => {
    if (kind === 'add' || kind === 'import') {
      const inputMethod = kind === 'add' ? 'quickAdd' : 'import';
      const createdAt = new Date(getTestTime()).toISOString();
      const [id] = await writer.saveRecords('diaryEntries', [
        createSampleEntry({ date, meal, inputMethod, createdAt, content: createContent(kcal) }),
      ]);
      if (kind === 'add' && date !== LATE_DATE) eligibleIds.add(id);
    } else if (kind === 'target') {
      const overrides = { kcal: 1200 + 3 * kcal };
      await saveTargetEdit(writer, { overrides }, date, getTestTime());
    } else if (kind === 'undo') {
      await writer.restoreRecords('diaryEntries', device.deletedIds.splice(-1));
    } else if (kind === 'delete' && entry) {
      device.deletedIds.push(entry.id);
      await writer.deleteRecords('diaryEntries', [entry.id]);
    } else if (kind === 'resize' && entry) {
      await writer.updateRecord('diaryEntries', entry.id, { content: createContent(kcal) });
    } else if (eligibleIds.has(entry?.id)) {
      await writer.updateRecord('diaryEntries', entry.id, { date, meal });
    }
  });
}

/** The rules restated over a final diary, independently of the product's implementation. */
async function recountBalance({ records }, eligibleIds) {
  const entries = (await records.listRecords('diaryEntries')).filter(({ id }) =>
    eligibleIds.has(id),
  );
  let balance = 0;
  for (const date of RECENT_DATES) {
    const dayEntries = entries.filter((entry) => entry.date === date);
    const kcal = sumBy(dayEntries, ({ content }) => content.nutrients.kcal);
    const isLogged =
      new Set(dayEntries.map(({ meal }) => meal)).size >= 3 &&
      2 * kcal > (await findTargets(records, date)).values.kcal;
    balance += Math.min(10, 2 * dayEntries.length) + (isLogged ? 5 : 0);
  }
  return balance;
}

test(
  'after any edits and syncs on two devices, the balance equals a recount of the final diary',
  { timeout: 120_000 },
  async () => {
    const observedChanges = new Set();
    const property = fc.asyncProperty(
      fc.array(operationArbitrary, { minLength: 40, maxLength: 70 }),
      async (operations) => {
        const user = await server.createUser();
        const devices = await Promise.all(
          [0, 1].map(async () => ({ ...(await openTestDevice(server, user)), deletedIds: [] })),
        );
        const spies = devices.map(({ api }) => vi.spyOn(api, 'callEndpoint'));
        const eligibleIds = new Set();
        for (const operation of operations) {
          const { kind, deviceIndex, index } = operation;
          const pushes = spies[deviceIndex].mock.calls.filter(
            ([endpoint]) => endpoint === pushEndpoint,
          );
          if (kind === 'sync') await devices[deviceIndex].syncRecords();
          else if (kind !== 'replay')
            await applyWrite(devices[deviceIndex], operation, eligibleIds);
          else if (pushes.length > 0)
            await user.callEndpoint(pushEndpoint, pushes[index % pushes.length][1]);
        }
        for (const deviceIndex of [0, 1, 0]) await devices[deviceIndex].syncRecords();

        const expectedBalance = await recountBalance(devices[0], eligibleIds);
        const { points } = await user.callEndpoint(getAccountEndpoint, {});
        const ledger = await server.context.database
          .select()
          .from(pointsTransactions)
          .where(eq(pointsTransactions.userId, user.id));
        expect(points).toBe(expectedBalance);
        expect(sumBy(ledger, ({ delta }) => delta)).toBe(expectedBalance);
        for (const { refId, reason, delta } of ledger) {
          expect([0, Math.abs(delta)]).toContain(
            sumBy(ledger, (row) => (row.refId === refId ? row.delta : 0)),
          );
          observedChanges.add(`${reason} ${delta}`);
        }
      },
    );
    await fc.assert(property, { seed: 20_270_107, numRuns: 15 });
    expect(observedChanges).toEqual(new Set(['meal 2', 'meal -2', 'dayLogged 5', 'dayLogged -5']));
  },
);
