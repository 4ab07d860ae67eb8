import { listWords } from './parsePage';

const MIN_SAME_NAME_SHARE = 0.7;
const MAX_COPY_COUNT = 4;
/** Captures a customary mass, a cup or a metric unit. Spoons occur in every system. */
const SYSTEM_UNIT = /(?<![a-z])(?:(oz|ounces?|lbs?|pounds?)|(cups?)|(k?g|grams?|m?l))\b/i;

/** Returns the index of the capture of `SYSTEM_UNIT` that `line` has first, or -1. */
function findUnitSystem(line: string | undefined): number {
  return (
    SYSTEM_UNIT.exec(line ?? '')
      ?.slice(1)
      .findIndex(Boolean) ?? -1
  );
}

/** True when most of the lines with a unit have one of another system in `copy`. */
function isConvertedList(lines: readonly string[], copy: readonly string[]): boolean {
  const systemPairs = lines
    .map((line, index) => [findUnitSystem(line), findUnitSystem(copy[index])])
    .filter((systems) => systems.some((system) => system >= 0));
  const convertedCount = systemPairs.filter(
    (systems) => !systems.includes(-1) && systems[0] !== systems[1],
  ).length;
  return convertedCount > 0 && convertedCount >= systemPairs.length / 2;
}

/**
 * True when `copy` repeats `lines` for another screen size or in other units.
 * Two layers of a cake may have the same foods, but then they use one system of units.
 */
export function isRepeatedList(lines: readonly string[], copy: readonly string[]): boolean {
  if (lines.length < 2 || lines.length !== copy.length) return false;
  if (lines.join() === copy.join()) return true;
  const sameNameCount = lines.filter(
    (line, index) => listWords(line).at(-1) === listWords(copy[index] ?? '').at(-1),
  ).length;
  return sameNameCount >= MIN_SAME_NAME_SHARE * lines.length && isConvertedList(lines, copy);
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
