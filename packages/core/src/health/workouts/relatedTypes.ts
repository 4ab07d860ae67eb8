import type { ActivityType } from './activity';

/** Within a group, a person and a watch may give one session different types. */
const RELATED_TYPE_GROUPS: readonly (readonly ActivityType[])[] = [
  ['walking', 'briskWalking', 'jogging', 'running', 'cardio'],
  ['cycling', 'cardio'],
  ['swimming', 'cardio'],
  ['strength', 'cardio'],
  ['yoga', 'stretching'],
];

/** True when both types can describe the same session; `other` is an unknown type. */
export function areTypesRelated(first: ActivityType, second: ActivityType): boolean {
  return (
    first === second ||
    first === 'other' ||
    second === 'other' ||
    RELATED_TYPE_GROUPS.some((group) => group.includes(first) && group.includes(second))
  );
}
