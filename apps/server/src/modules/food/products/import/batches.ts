const BATCH_SIZE = 2000;

/**
 * Passes `items` to `writeBatch` in order. One batch is read while the previous one is written,
 * so at most two are in memory.
 */
export async function writeInBatches<Item>(
  items: AsyncIterable<Item>,
  writeBatch: (batch: Item[]) => Promise<unknown>,
): Promise<void> {
  let batch: Item[] = [];
  let activeWrite: Promise<unknown> = Promise.resolve();
  try {
    for await (const item of items) {
      if (batch.push(item) < BATCH_SIZE) continue;
      await activeWrite;
      activeWrite = writeBatch(batch);
      // Marks a rejection as handled until the next `await activeWrite` throws it.
      activeWrite.catch(() => undefined);
      batch = [];
    }
  } finally {
    await activeWrite;
  }
  if (batch.length > 0) await writeBatch(batch);
}
