import { expect, test } from 'vitest';
import { defineCoalescedQuery } from './coalescedQuery';

const database = {};

test('concurrent calls share bounded batches and get their own outputs', async () => {
  const batchSizes = [];
  const negateNumber = defineCoalescedQuery(async (_database, inputs) => {
    batchSizes.push(inputs.length);
    return inputs.map((input) => -input);
  });
  const inputs = Array.from({ length: 130 }, (_, index) => index + 1);
  const outputs = await Promise.all(inputs.map((input) => negateNumber(database, input)));
  expect(outputs).toEqual(inputs.map((input) => -input));
  expect(batchSizes).toEqual([100, 30]);
});

test('neither a failed nor a stalled batch blocks the next one', async () => {
  const runOperation = defineCoalescedQuery((_database, operations) =>
    Promise.all(operations.map((operation) => operation())),
  );
  await expect(runOperation(database, () => Promise.reject(new Error('lost')))).rejects.toThrow(
    'lost',
  );
  await new Promise((markStarted) => {
    void runOperation(database, () => new Promise(() => markStarted()));
  });
  expect(await runOperation(database, () => 'completed')).toBe('completed');
});
