import { DAY_MS } from '../../platform/common/clock';
import type { LocalDate } from '../../platform/common/dates';

/** Rotates `items` by one index per day, so that equally good choices take turns. */
export function rotateByDate<Item>(items: readonly Item[], date: LocalDate): Item[] {
  const offset = (Date.parse(date) / DAY_MS) % items.length;
  return [...items.slice(offset), ...items.slice(0, offset)];
}
