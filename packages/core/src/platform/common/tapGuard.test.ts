import { expect, test } from 'vitest';
import { createTapGuard } from './tapGuard';

test.each([
  ['the same repeatable control', { timeMs: 150 }, true],
  ['another control in its position', { timeMs: 399, repeatKey: 'other' }, false],
  ['a control that is not repeatable', { timeMs: 150, repeatKey: undefined }, false],
  ['another control after 400 ms', { timeMs: 400, repeatKey: 'other' }, true],
  ['the next row', { timeMs: 150, y: 144, repeatKey: 'other' }, true],
])('a second tap on %s', (_name, secondTap, expected) => {
  const acceptTap = createTapGuard();
  const firstTap = { timeMs: 0, x: 100, y: 100, repeatKey: 'water' };
  expect([acceptTap(firstTap), acceptTap({ ...firstTap, ...secondTap })]).toEqual([true, expected]);
});
