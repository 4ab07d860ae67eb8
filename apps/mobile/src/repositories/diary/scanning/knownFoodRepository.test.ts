import { getProductId } from '@tarelka/core/food/products/product';
import { createSampleEntry, sampleRecords } from '@tarelka/dev-fakes/sampleRecords/diary';
import { expect, test, vi } from 'vitest';
import { openTestDevice } from '../../../../test/testDevice';
import { listRepeatedBarcodes } from './knownFoodRepository';

test('one statement lists the repeated products, and it returns no other entry', async () => {
  const { records } = await openTestDevice({ url: '' }, { id: crypto.randomUUID(), token: '' });
  const createProductEntry = (barcode: string) =>
    createSampleEntry({ date: '2026-01-01', foodId: getProductId(barcode) });
  await records.runWrite(async (writer) => {
    const ids = await writer.saveRecords('diaryEntries', [
      ...['00000017', '00000024', '00000024'].map(createProductEntry),
      ...Array.from({ length: 300 }, () => createSampleEntry()),
    ]);
    await writer.deleteRecords('diaryEntries', ids.slice(0, 1));
    await writer.saveRecords('favoriteFoods', [
      { food: { ...sampleRecords.favoriteFoods.food, id: getProductId('00000031') } },
    ]);
  });
  const query = vi.spyOn(records.database, 'query');

  expect(await listRepeatedBarcodes(records.database)).toEqual(['00000024', '00000031']);
  expect(query.mock.settledResults).toMatchObject([{ value: { length: 2 } }]);
});
