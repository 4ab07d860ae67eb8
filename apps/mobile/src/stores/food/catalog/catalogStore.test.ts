import { expect, test, vi } from 'vitest';
import { createTestServices } from '../../../../test/createTestServices';
import { installServices } from '../../platform/common/servicesStore';
import { getCatalog } from './catalogStore';

test('retries after a failed or corrupt read, then keeps the catalog in memory', async () => {
  const services = createTestServices();
  const readTextAsset = vi
    .fn(services.readTextAsset)
    .mockRejectedValueOnce(new Error('read failed'))
    .mockResolvedValueOnce('<!doctype html>');
  installServices({ ...services, readTextAsset });

  await expect(getCatalog()).rejects.toThrow('read failed');
  await expect(getCatalog()).rejects.toThrow(SyntaxError);
  const [first, second] = await Promise.all([getCatalog(), getCatalog()]);

  expect(first.getFood('egg')?.name).toEqual({ en: 'Egg', ru: 'Яйцо' });
  expect(second).toBe(first);
  expect(await getCatalog()).toBe(first);
  expect(readTextAsset).toHaveBeenCalledTimes(3);
});
