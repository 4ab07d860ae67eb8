import isDeepEqual from 'fast-deep-equal';
import type { z } from 'zod';

/** Every union in a synced schema discriminates on one of these keys. */
const DISCRIMINATORS = ['kind', 'type'];

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns the share of the non-null values of `first` that `second` repeats. */
function computeSimilarity(first: unknown, second: unknown): number {
  if (!isObject(first) || !isObject(second)) return Number(isDeepEqual(first, second));
  const keys = Object.keys(first).filter((key) => first[key] !== null || second[key] !== null);
  return keys.filter((key) => isDeepEqual(first[key], second[key])).length / keys.length;
}

/** Maps indexes of `edited` to indexes of `known`, most similar pairs first. */
function matchElements(known: readonly unknown[], edited: readonly unknown[]): Map<number, number> {
  const pairs = edited
    .flatMap((element, editedIndex) =>
      known.map((knownElement, knownIndex) => ({
        editedIndex,
        knownIndex,
        similarity: computeSimilarity(knownElement, element),
      })),
    )
    .filter(({ similarity }) => similarity >= 0.5)
    .sort((first, second) => second.similarity - first.similarity);
  const matches = new Map<number, number>();
  const matchedKnownIndexes = new Set<number>();
  for (const { editedIndex, knownIndex } of pairs) {
    if (matches.has(editedIndex) || matchedKnownIndexes.has(knownIndex)) continue;
    matches.set(editedIndex, knownIndex);
    matchedKnownIndexes.add(knownIndex);
  }
  return matches;
}

/** `known` is `stored` without its unknown keys. */
function copyUnknownKeys(stored: unknown, known: unknown, edited: unknown): unknown {
  if (isDeepEqual(stored, known)) return edited;
  if (Array.isArray(stored) && Array.isArray(known) && Array.isArray(edited)) {
    const matches = matchElements(known, edited);
    return edited.map((element: unknown, index) => {
      const match = matches.get(index);
      return match === undefined ? element : copyUnknownKeys(stored[match], known[match], element);
    });
  }
  if (!isObject(stored) || !isObject(known) || !isObject(edited)) return edited;
  if (DISCRIMINATORS.some((key) => known[key] !== edited[key])) return edited;
  const result = { ...edited };
  for (const [key, value] of Object.entries(stored)) {
    if (!(key in known)) result[key] = value;
    else if (key in edited) result[key] = copyUnknownKeys(value, known[key], edited[key]);
  }
  return result;
}

/** Returns `edited` plus the keys of `stored`, at any depth, that `schema` does not declare. */
export function keepUnknownKeys(schema: z.ZodType, stored: unknown, edited: unknown): unknown {
  if (typeof stored !== 'object') return edited;
  // A newer version may have stored a value that `schema` rejects, such as a new enum member.
  return copyUnknownKeys(stored, schema.safeParse(stored).data ?? edited, edited);
}
