import { MEALS } from '@tarelka/core/diary/entries/meals';
import { DAY_MS } from '@tarelka/core/platform/common/clock';
import { FakeClock } from '@tarelka/dev-fakes/FakeClock';
import { createSampleEntry } from '@tarelka/dev-fakes/sampleRecords/diary';
import { getTestTime } from '@tarelka/dev-fakes/testTime';
import { startTestServer } from '@tarelka/dev-server/testServer';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { openTestDevice } from '../../../../test/testDevice';
import { countOutboxEntries } from '../../../repositories/platform/sync/outbox';
import { syncRecords } from './syncRecords';

const server = await startTestServer();
afterAll(() => server.close());

const deviceIndex = fc.nat(2);
const skewMs = fc.constantFrom(0, 1500, -90_000, 3_600_000, 400 * DAY_MS, -3000 * DAY_MS);
const stepArbitrary = fc.oneof(
  fc.record({ kind: fc.constant('create'), deviceIndex }),
  {
    weight: 4,
    arbitrary: fc.record({
      kind: fc.constantFrom('setMeal', 'setFoodId', 'delete', 'restore'),
      deviceIndex,
      choice: fc.nat(99),
    }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      kind: fc.constant('sync'),
      deviceIndex,
      faults: fc.array(fc.constantFrom('none', 'dropRequest', 'dropResponse', 'delay', 'repeat'), {
        maxLength: 2,
      }),
    }),
  },
  fc.record({ kind: fc.constant('deliverDelayed'), deviceIndex, choice: fc.nat(99) }),
  fc.record({ kind: fc.constant('setClock'), deviceIndex, skewMs }),
);

class NetworkFault extends Error {}

function createFaultyApi(api, faults, delayedRequests) {
  return {
    async callEndpoint(endpoint, input) {
      const sendRequest = () => api.callEndpoint(endpoint, input);
      const fault = faults.shift();
      if (fault === 'delay' || fault === 'repeat') delayedRequests.push(sendRequest);
      if (fault === 'delay' || fault === 'dropRequest') throw new NetworkFault();
      const response = await sendRequest();
      if (fault === 'dropResponse') throw new NetworkFault();
      return response;
    },
  };
}

function listRows(device) {
  return device.records.database
    .query('SELECT id, fields, timestamps FROM diary_entries ORDER BY createdAt')
    .then((rows) =>
      rows.map((row) => ({
        id: row.id,
        ...JSON.parse(row.fields),
        timestamps: JSON.parse(row.timestamps),
      })),
    );
}

async function editRecord(device, { kind, choice }) {
  const rows = await listRows(device);
  if (rows.length === 0) return;
  const { id } = rows[choice % rows.length];
  await device.records.runWrite((writer) => {
    if (kind === 'delete') return writer.deleteRecords('diaryEntries', [id]);
    if (kind === 'restore') return writer.restoreRecords('diaryEntries', [id]);
    return writer.updateRecord(
      'diaryEntries',
      id,
      kind === 'setMeal' ? { meal: MEALS[choice % 4] } : { foodId: `food-${choice}` },
    );
  });
}

test('three devices with skewed clocks converge despite dropped, repeated and reordered requests', async () => {
  const property = fc.asyncProperty(
    fc.tuple(skewMs, skewMs, skewMs),
    fc.array(stepArbitrary, { minLength: 25, maxLength: 50 }),
    async (skews, steps) => {
      const user = await server.createUser({ profile: null });
      const createdIds = await user.saveRecords('diaryEntries', [createSampleEntry()]);
      const clocks = skews.map((skew) => new FakeClock(skew));
      const devices = await Promise.all(clocks.map((clock) => openTestDevice(server, user, clock)));
      const delayedRequests = [];

      for (const [stepIndex, step] of steps.entries()) {
        const device = devices[step.deviceIndex];
        if (step.kind === 'create') {
          const entry = createSampleEntry({
            createdAt: new Date(Date.UTC(2026, 6, 1, 0, stepIndex)).toISOString(),
          });
          createdIds.push(
            ...(await device.records.runWrite((writer) =>
              writer.saveRecords('diaryEntries', [entry]),
            )),
          );
        } else if (step.kind === 'sync') {
          await syncRecords(
            device.records,
            createFaultyApi(device.api, [...step.faults], delayedRequests),
          ).catch((error) => expect(error).toBeInstanceOf(NetworkFault));
        } else if (step.kind === 'deliverDelayed') {
          await delayedRequests.splice(step.choice % delayedRequests.length, 1)[0]?.();
        } else if (step.kind === 'setClock') {
          clocks[step.deviceIndex].setTime(getTestTime() + step.skewMs);
        } else {
          await editRecord(device, step);
        }
      }

      for (const device of devices) await device.syncRecords();
      for (const sendRequest of delayedRequests.reverse()) await sendRequest();
      const newDevice = await openTestDevice(server, user);
      for (const device of [...devices, newDevice]) await device.syncRecords();

      const expectedRows = await listRows(newDevice);
      expect(expectedRows.map((row) => row.id)).toEqual(createdIds);
      for (const device of devices) {
        expect(await listRows(device)).toEqual(expectedRows);
        expect(await countOutboxEntries(device.records.database)).toEqual({
          pendingCount: 0,
          rejectedCount: 0,
        });
      }
    },
  );
  await fc.assert(property, { seed: 20_270_107, numRuns: 40 });
});
