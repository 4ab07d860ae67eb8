import { startTestServer } from '@tarelka/dev-server/testServer';
import { afterAll, expect, test } from 'vitest';
import { openTestDevice } from '../../../../test/testDevice';
import { findTargets, saveTargetEdit } from './targetRepository';

const TODAY = '2027-01-08';
const timeMs = Date.parse(`${TODAY}T12:00:00Z`);
const server = await startTestServer({ timeMs });
afterAll(() => server.close());

test.each([
  [{ overrides: { kcal: 1800 } }, { inputs: { weightKg: 80 } }, { kcal: 1800, proteinG: 128 }],
  [{ inputs: { weightKg: 80 } }, { inputs: { goal: 'gain' } }, { kcal: 2342 }],
  [{ overrides: { fiberG: 40 } }, { overrides: { waterMl: 3000 } }, { fiberG: 40, waterMl: 3000 }],
])(
  'the offline edits %j and %j both apply on both devices',
  async (firstEdit, secondEdit, expected) => {
    const user = await server.createUser();
    const devices = [await openTestDevice(server, user), await openTestDevice(server, user)];
    for (const [index, edit] of [firstEdit, secondEdit].entries()) {
      await devices[index].syncRecords();
      await devices[index].records.runWrite((writer) =>
        saveTargetEdit(writer, edit, TODAY, timeMs),
      );
    }
    for (const index of [0, 1, 0]) await devices[index].syncRecords();
    for (const { records } of devices) {
      expect((await findTargets(records, TODAY)).values).toMatchObject(expected);
      expect((await findTargets(records, '2027-01-07')).values.kcal).toBe(1905);
    }
  },
);
