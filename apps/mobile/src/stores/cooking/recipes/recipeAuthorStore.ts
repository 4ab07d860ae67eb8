import type { HouseholdMember } from '@tarelka/core/cooking/household/endpoints';
import type { RecordReader } from '../../../repositories/platform/sync/RecordReader';
import { defineLocalQuery } from '../../platform/sync/defineLocalQuery';
import { useMembers } from '../household/memberStore';

const useAuthorId = defineLocalQuery({
  topics: ['recipes'],
  load: (reader: RecordReader, id: string) => reader.findAuthorId('recipes', id),
});

/** The member who added a family recipe: null once they have left, and undefined while unknown. */
export function useRecipeAuthor(id: string): HouseholdMember | null | undefined {
  const authorId = useAuthorId(id).data;
  const members = useMembers().data;
  if (!authorId || !members) return undefined;
  return members.find((member) => member.id === authorId) ?? null;
}
