import { NIL as NIL_UUID, v5 as createNameBasedUuid } from 'uuid';
import type { FieldPartition } from './merge';

const KEY_LENGTH = 13;
const INDEX_SUFFIX = '@';

/**
 * Merges a list by element, so that concurrent additions both stay. An element is identified by
 * `getIdentity`; its index is a separate part, so that shifting it does not rewrite its value.
 */
export function createListPartition<Element>(
  getIdentity: (element: Element) => string,
  maxLength: number,
): FieldPartition<Element[]> {
  return {
    getParts(elements: Element[] | undefined) {
      if (!elements) return null;
      const parts: Record<string, unknown> = {};
      const countsByIdentity = new Map<string, number>();
      elements.forEach((element, index) => {
        const identity = getIdentity(element);
        const count = (countsByIdentity.get(identity) ?? 0) + 1;
        countsByIdentity.set(identity, count);
        const key = createNameBasedUuid(JSON.stringify([count, identity]), NIL_UUID).slice(
          0,
          KEY_LENGTH,
        );
        parts[key] = element;
        parts[key + INDEX_SUFFIX] = index;
      });
      return parts;
    },
    setParts(_elements, parts) {
      const getIndex = (key: string): number => Number(parts[key + INDEX_SUFFIX] ?? maxLength);
      return Object.keys(parts)
        .filter((key) => !key.endsWith(INDEX_SUFFIX) && parts[key] !== undefined)
        .sort((first, second) => getIndex(first) - getIndex(second))
        .slice(0, maxLength)
        .map((key) => parts[key] as Element);
    },
  };
}
