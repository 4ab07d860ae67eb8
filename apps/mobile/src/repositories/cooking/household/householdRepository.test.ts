import { MINUTE_MS } from '@tarelka/core/platform/common/clock';
import { addHouseholdMember } from '@tarelka/dev-server/samplePlans';
import { startTestServer } from '@tarelka/dev-server/testServer';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { openTestDevice } from '../../../../test/testDevice';
import { writeRecordEdit } from '../../platform/sync/recordEdits';
import { findHousehold, initializeSchedule, patchSettings } from './householdRepository';

const server = await startTestServer();
afterAll(() => server.close());

let hostDevice;
let guestDevice;

async function syncDevices() {
  for (const device of [hostDevice, guestDevice, hostDevice]) await device.syncRecords();
}

beforeEach(async () => {
  const [host, guest] = [await server.createUser(), await server.createUser()];
  await addHouseholdMember(host, guest);
  hostDevice = await openTestDevice(server, host, server.clock);
  guestDevice = await openTestDevice(server, guest, server.clock);
  await syncDevices();
});

function writeLater(device, write) {
  server.clock.advanceTime(MINUTE_MS);
  return device.records.runWrite(write);
}

function editSchedule(device, field, patch) {
  return writeLater(device, async (writer) => {
    await initializeSchedule(writer, field);
    await patchSettings(writer, patch);
  });
}

async function expectHousehold(expected) {
  await syncDevices();
  for (const device of [hostDevice, guestDevice])
    expect(await findHousehold(device.records)).toMatchObject(expected);
}

test('offline edits of different cooking days both survive, also after a reset', async () => {
  await editSchedule(hostDevice, 'dayMinutes', { dayMinutes: [0, 45, 45, 45, 45, 45, 45] });
  await editSchedule(guestDevice, 'dayMinutes', { dayMinutes: [45, 45, 45, 45, 45, 45, 90] });
  await expectHousehold({ settings: { dayMinutes: [0, 45, 45, 45, 45, 45, 90] } });

  await writeLater(hostDevice, (writer) => patchSettings(writer, { dayMinutes: null }));
  await editSchedule(hostDevice, 'dayMinutes', {});
  await expectHousehold({ settings: { dayMinutes: [45, 45, 45, 45, 45, 45, 45] } });
});

test('offline edits of different standing rules all survive', async () => {
  await editSchedule(hostDevice, 'weekendMeals', {
    meals: ['breakfast', 'dinner', 'snack'],
    weekendMeals: ['lunch', 'dinner', 'snack'],
  });
  await editSchedule(guestDevice, 'weekendMeals', { meals: ['breakfast', 'lunch', 'dinner'] });
  await expectHousehold({
    settings: { meals: ['breakfast', 'dinner'], weekendMeals: ['lunch', 'dinner', 'snack'] },
  });
});

test('dinner remains when offline edits together remove every weekday meal', async () => {
  await editSchedule(hostDevice, 'weekendMeals', { meals: ['lunch'] });
  await editSchedule(guestDevice, 'weekendMeals', { meals: ['breakfast'] });
  await expectHousehold({ settings: { meals: ['dinner'] } });
});

test("offline edits of an eater's different meals both survive", async () => {
  const eater = {
    id: crypto.randomUUID(),
    name: 'Masha',
    userId: null,
    appetite: { kind: 'child', birthYear: 2018 },
    weekdayMeals: ['breakfast', 'lunch'],
    weekendMeals: [],
    createdAt: '2026-06-08T10:00:00.000Z',
  };
  await writeLater(hostDevice, (writer) => writer.saveRecords('eaters', [eater]));
  await syncDevices();
  const editMeals = (device, weekdayMeals) =>
    writeLater(device, (writer) => writeRecordEdit(writer, 'eaters', eater, { weekdayMeals }));
  await editMeals(hostDevice, ['breakfast']);
  await editMeals(guestDevice, ['breakfast', 'lunch', 'dinner']);
  await expectHousehold({ eaters: [{ weekdayMeals: ['breakfast', 'dinner'] }] });
});
