import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { FairQueue } from './FairQueue';

test("a user's task waits for one task of another user's backlog, also a failing one", async () => {
  const queue = new FairQueue(1);
  const order: string[] = [];
  await Promise.allSettled(
    [...'aaaabcb'].map((userId) =>
      queue.runTask(userId, async () => {
        order.push(userId);
        await setImmediate();
        if (userId === 'a') throw new Error('task failed');
      }),
    ),
  );
  expect(order.join('')).toBe('abcabaa');
  expect(queue.countTasks('a')).toBe(0);
});
