import type { Transaction } from '../../../database/connection';
import type { ServerContext } from '../../../serverModule';
import {
  listRecords,
  type RecordWrite,
  type ServerRecord,
} from '../../platform/sync/serverRecords';
import type { Member } from './repository';

interface EaterRecords {
  eaters: ServerRecord<'eaters'>[];
  preferences: ServerRecord<'foodPreferences'>[];
}

/** Lists the eater records of `member`, or of their whole household, with their preferences. */
export async function listEaterRecords(
  transaction: Transaction,
  context: ServerContext,
  member: Member,
  isWholeHousehold: boolean,
): Promise<EaterRecords> {
  const allEaters = await listRecords(transaction, context, 'eaters', member.householdId);
  const eaters = allEaters.filter(({ values }) => isWholeHousehold || values.userId === member.id);
  const eaterIds = new Set(eaters.map(({ id }) => id));
  const preferences = await listRecords(
    transaction,
    context,
    'foodPreferences',
    member.householdId,
  );
  return {
    eaters,
    preferences: preferences.filter(({ values }) => eaterIds.has(values.eaterId ?? '')),
  };
}

export function listEaterCopies(
  { eaters, preferences }: EaterRecords,
  scopeId: string,
  { syncRegistry }: ServerContext,
): RecordWrite[] {
  return [
    ...eaters.map(({ id, values }): RecordWrite => ({ table: 'eaters', scopeId, id, values })),
    ...preferences.map(({ values }): RecordWrite => ({
      table: 'foodPreferences',
      scopeId,
      id: syncRegistry.deriveId(scopeId, 'foodPreferences', values),
      values,
    })),
  ];
}

/** A tombstone keeps its values, so the personal ones are overwritten. */
export function listEaterTombstones({ eaters, preferences }: EaterRecords): RecordWrite[] {
  return [
    ...eaters.map(({ scopeId, id }): RecordWrite => ({
      table: 'eaters',
      scopeId,
      id,
      values: { deleted: true, name: '-', userId: null, appetite: { kind: 'size', size: 'usual' } },
    })),
    ...preferences.map(({ scopeId, id }): RecordWrite => ({
      table: 'foodPreferences',
      scopeId,
      id,
      values: { deleted: true, term: { text: '-' } },
    })),
  ];
}
