/**
 * Receives the completed fraction of a task between units of work. The task awaits it, so it can
 * yield to the event loop, or cancel the task by rejecting.
 */
export type ProgressReporter = (fraction: number) => Promise<void>;

const DEFAULT_BATCH_SIZE = 100;

/** Returns a reporter for the part of a task from fraction `start` to fraction `end`. */
export function scaleProgress(
  reportProgress: ProgressReporter,
  start: number,
  end: number,
): ProgressReporter {
  return (fraction) => reportProgress(start + (end - start) * fraction);
}

export async function visitInBatches<Item>(
  items: readonly Item[],
  reportProgress: ProgressReporter,
  visitItem: (item: Item, index: number) => void,
  batchSize = DEFAULT_BATCH_SIZE,
): Promise<void> {
  for (let start = 0; start < items.length; start += batchSize) {
    await reportProgress(start / items.length);
    items.slice(start, start + batchSize).forEach((item, index) => visitItem(item, start + index));
  }
}
