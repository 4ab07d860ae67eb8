import { listWords } from './parsePage';

const MIN_SAME_NAME_SHARE = 0.7;
const MAX_COPY_COUNT = 4;
const CUSTOMARY_UNIT = /(?<![a-z])(?:oz|ounces?|lbs?|pounds?|cups?)\b/gi;

function listCustomaryUnits(lines: readonly string[]): string {
  return lines.map((line) => line.match(CUSTOMARY_UNIT)?.[0]?.slice(0, 1)).join();
}

/**
 * True when `copy` repeats `lines` for another screen size or in other units.
 * Two layers of a cake may have the same foods, but then they also have the same units.
 */
export function isRepeatedList(lines: readonly string[], copy: readonly string[]): boolean {
  if (lines.length < 2 || lines.length !== copy.length) return false;
  if (lines.join() === copy.join()) return true;
  const sameNameCount = lines.filter(
    (line, index) => listWords(line).at(-1) === listWords(copy[index] ?? '').at(-1),
  ).length;
  return (
    sameNameCount >= MIN_SAME_NAME_SHARE * lines.length &&
    listCustomaryUnits(lines) !== listCustomaryUnits(copy)
  );
}

/** Returns the first copy if `lines` consists of several copies of one list. */
export function removeRepetition(lines: string[]): string[] {
  for (let copyCount = MAX_COPY_COUNT; copyCount > 1; copyCount -= 1) {
    const [firstCopy = [], ...otherCopies] = Array.from({ length: copyCount }, (_, index) =>
      lines.slice((index * lines.length) / copyCount, ((index + 1) * lines.length) / copyCount),
    );
    if (otherCopies.every((copy) => isRepeatedList(firstCopy, copy))) return firstCopy;
  }
  return lines;
}
