import { DEFAULT_HOUSEHOLD_SETTINGS, PEOPLE_RANGE } from '@tarelka/core/cooking/household/settings';
import { clampNumber } from '@tarelka/core/platform/common/numbers';
import type { Transaction } from '../../../database/connection';
import type { ServerContext } from '../../../serverModule';
import {
  listRecords,
  type RecordWrite,
  type ServerRecord,
} from '../../platform/sync/serverRecords';

/** Returns the fewest people that `eaters` and the members can be: any adult eater may be a member. */
export function countPeople(
  eaters: readonly ServerRecord<'eaters'>[],
  memberCount: number,
): number {
  const childCount = eaters.filter(
    ({ values }) => values.appetite.kind === 'child' && values.userId === null,
  ).length;
  return Math.max(eaters.length, memberCount + childCount);
}

/** Lists the write, if any, that applies `updateCount` to the head count of the household `scopeId`. */
export async function listHeadCountWrites(
  transaction: Transaction,
  context: ServerContext,
  scopeId: string,
  updateCount: (people: number) => number,
): Promise<RecordWrite[]> {
  const [settings] = await listRecords(transaction, context, 'householdSettings', scopeId);
  const storedCount = (settings?.values ?? DEFAULT_HOUSEHOLD_SETTINGS).people;
  const people = clampNumber(updateCount(storedCount), PEOPLE_RANGE.min, PEOPLE_RANGE.max);
  if (people === storedCount) return [];
  const id = context.syncRegistry.deriveId(
    scopeId,
    'householdSettings',
    DEFAULT_HOUSEHOLD_SETTINGS,
  );
  const values = { ...(!settings && DEFAULT_HOUSEHOLD_SETTINGS), people };
  return [{ table: 'householdSettings', scopeId, id, values }];
}
