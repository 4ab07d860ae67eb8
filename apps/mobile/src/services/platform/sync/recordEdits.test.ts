import { createSampleEntry } from '@tarelka/dev-fakes/sampleRecords/diary';
import { startTestServer } from '@tarelka/dev-server/testServer';
import { afterAll, expect, test } from 'vitest';
import { openTestDevice } from '../../../../test/testDevice';
import { writeRecordEdit } from '../../../repositories/platform/sync/recordEdits';

const server = await startTestServer();
afterAll(() => server.close());

function createQuickContent(nutrients = {}) {
  const initialNutrients = {
    kcal: 300,
    protein: 10,
    fat: null,
    carbs: null,
    sugar: null,
    fiber: null,
  };
  return { portion: null, nutrients: { ...initialNutrients, ...nutrients } };
}

/** Two synced devices that both have the editor of one quick entry open. */
async function openEditors() {
  const user = await server.createUser();
  const [id] = await user.saveRecords('diaryEntries', [
    { ...createSampleEntry(), content: createQuickContent() },
  ]);
  const devices = [await openTestDevice(server, user), await openTestDevice(server, user)];
  for (const device of devices) await device.syncRecords();
  const original = await devices[0].records.findRecord('diaryEntries', id);
  function saveEdit(device, edited) {
    server.clock.advanceTime(1000);
    return device.records.runWrite((writer) =>
      writeRecordEdit(writer, 'diaryEntries', original, edited),
    );
  }
  async function expectEntry(syncOrder, expected) {
    for (const index of syncOrder) await devices[index].syncRecords();
    for (const { records } of devices)
      expect(await records.findRecord('diaryEntries', id)).toMatchObject(expected);
  }
  return { id, first: devices[0], second: devices[1], saveEdit, expectEntry };
}

const SYNC_ORDERS = [[[0, 1, 0]], [[1, 0, 1]]];

test.each(SYNC_ORDERS)(
  'offline edits of different nutrients both survive, in sync order %j',
  async (syncOrder) => {
    const { first, second, saveEdit, expectEntry } = await openEditors();
    await saveEdit(first, { content: createQuickContent({ kcal: 450, fat: 5 }) });
    await saveEdit(second, { content: createQuickContent({ protein: 25, fat: 8 }) });
    await expectEntry(syncOrder, {
      content: createQuickContent({ kcal: 450, protein: 25, fat: 8 }),
    });
  },
);

test('a nutrient that is pulled while the editor is open survives the save', async () => {
  const { first, second, saveEdit, expectEntry } = await openEditors();
  await saveEdit(first, { content: createQuickContent({ kcal: 450 }) });
  await expectEntry([0, 1], { content: createQuickContent({ kcal: 450 }) });
  await saveEdit(second, { content: createQuickContent({ protein: 25 }) });
  await expectEntry([1, 0], { content: createQuickContent({ kcal: 450, protein: 25 }) });
});

test.each(SYNC_ORDERS)(
  'an amount and its nutrients merge as a whole, in sync order %j',
  async (syncOrder) => {
    const { first, second, saveEdit, expectEntry } = await openEditors();
    const { content } = createSampleEntry();
    await saveEdit(first, { content: createQuickContent({ kcal: 450 }) });
    await saveEdit(second, { content });
    await expectEntry(syncOrder, { content });
  },
);

test.each([true, false])(
  'an edit restores an entry that was deleted earlier; deletion pulled: %s',
  async (isPulled) => {
    const { id, first, second, saveEdit, expectEntry } = await openEditors();
    await first.records.runWrite((writer) => writer.deleteRecords('diaryEntries', [id]));
    await first.syncRecords();
    if (isPulled) await second.syncRecords();
    expect(await saveEdit(second, { meal: 'snack' })).toBe(isPulled);
    await expectEntry([1, 0], { meal: 'snack' });
  },
);
