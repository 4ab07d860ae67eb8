import { REDACTED_NAME } from '@tarelka/core/cooking/pantry/pantryItems';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { deriveCopyId } from '@tarelka/core/platform/sync/registry';
import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../../database/connection';
import type { ServerContext } from '../../../serverModule';
import {
  listRecords,
  writeRecords,
  type RecordWrite,
  type ServerRecord,
} from '../../platform/sync/serverRecords';
import { recipes } from '../recipes/tables';
import { listEaterCopies, listEaterRecords, listEaterTombstones } from './eaterTransfer';
import { countPeople, listHeadCountWrites } from './headCount';
import type { Member } from './repository';

export interface Transfer {
  /** The member as they were in the source household. */
  member: Member;
  isLastMember: boolean;
  targetId: string;
  /** Includes `member`. */
  targetMemberCount: number;
}

function writeAsMember(
  transaction: Transaction,
  context: ServerContext,
  member: Member,
  writes: readonly RecordWrite[],
): Promise<void> {
  return writeRecords(transaction, context, { ...member, tokenHash: '' }, writes);
}

/** A copy from an earlier departure is never overwritten, and is not repeated if it is equal. */
function listPersonalCopies(
  memberId: string,
  familyRecipes: readonly ServerRecord<'recipes'>[],
  personalRecipes: readonly ServerRecord<'recipes'>[],
): RecordWrite[] {
  const personalValuesById = new Map(personalRecipes.map(({ id, values }) => [id, values]));
  return familyRecipes
    .filter(({ authorId }) => authorId === memberId)
    .flatMap((recipe) => {
      const values = { ...recipe.values, visibility: 'private' } as const;
      const copyId = deriveCopyId(memberId, 'recipes', recipe.id);
      const earlierCopy = personalValuesById.get(copyId);
      if (isDeepStrictEqual(earlierCopy, values)) return [];
      return {
        table: 'recipes',
        scopeId: memberId,
        id: earlierCopy ? randomUUID() : copyId,
        values,
      };
    });
}

/** A copy is written with one timestamp, so any other one marks an edit. A move stamps only `deleted`. */
function isCopyUnedited({
  timestamps: { deleted, ...timestamps },
}: ServerRecord<'recipes'>): boolean {
  return new Set(Object.values(timestamps)).size === 1;
}

/** Lists the copies from an earlier departure that add nothing to the originals in `targetRecipes`. */
function listRedundantCopies(
  memberId: string,
  memberRecipes: readonly ServerRecord<'recipes'>[],
  targetRecipes: readonly ServerRecord<'recipes'>[],
): ServerRecord<'recipes'>[] {
  const copyIds = new Set(targetRecipes.map(({ id }) => deriveCopyId(memberId, 'recipes', id)));
  return memberRecipes.filter((recipe) => copyIds.has(recipe.id) && isCopyUnedited(recipe));
}

/** Typed items with their marks, and the staples and aisles that `targetId` has not set itself. */
async function listShoppingCopies(
  transaction: Transaction,
  context: ServerContext,
  sourceId: string,
  targetId: string,
): Promise<RecordWrite[]> {
  const writes: RecordWrite[] = [];
  for (const { id, values } of await listRecords(transaction, context, 'shoppingSources', sourceId))
    if (values.content.kind === 'manual')
      writes.push({ table: 'shoppingSources', scopeId: targetId, id, values });

  const typedSourceIds = new Set(writes.map(({ id }) => id));
  for (const { values } of await listRecords(transaction, context, 'shoppingMarks', sourceId)) {
    if (!typedSourceIds.has(values.sourceId)) continue;
    const id = context.syncRegistry.deriveId(targetId, 'shoppingMarks', values);
    writes.push({ table: 'shoppingMarks', scopeId: targetId, id, values });
  }

  const targetProducts = await listRecords(transaction, context, 'shoppingProducts', targetId);
  const targetValuesById = new Map(targetProducts.map(({ id, values }) => [id, values]));
  for (const { values } of await listRecords(transaction, context, 'shoppingProducts', sourceId)) {
    const id = context.syncRegistry.deriveId(targetId, 'shoppingProducts', values);
    const targetValues = targetValuesById.get(id);
    writes.push({
      table: 'shoppingProducts',
      scopeId: targetId,
      id,
      values: {
        product: values.product,
        isStaple: targetValues?.isStaple ?? values.isStaple,
        aisle: targetValues?.aisle ?? values.aisle,
      },
    });
  }
  return writes;
}

/**
 * Writes what a member takes to another household. Everyone takes the avoid list and their eater.
 * The last member also takes the other eaters, likes, family recipes, pantry, staples and typed
 * items; any other gets personal copies of their own family recipes. Returning to the originals
 * deletes the copies that were not edited.
 */
export async function transferRecords(
  transaction: Transaction,
  context: ServerContext,
  { member, isLastMember, targetId, targetMemberCount }: Transfer,
): Promise<void> {
  const sourceId = member.householdId;
  const eaterRecords = await listEaterRecords(transaction, context, member, isLastMember);
  const writes = listEaterCopies(eaterRecords, targetId, context);

  for (const { values } of await listRecords(transaction, context, 'foodPreferences', sourceId)) {
    if (values.eaterId !== null || (values.kind !== 'avoid' && !isLastMember)) continue;
    const id = context.syncRegistry.deriveId(targetId, 'foodPreferences', values);
    writes.push({ table: 'foodPreferences', scopeId: targetId, id, values });
  }

  const familyRecipes = await listRecords(transaction, context, 'recipes', sourceId);
  const personalRecipes = await listRecords(transaction, context, 'recipes', member.id);
  const targetRecipes = await listRecords(transaction, context, 'recipes', targetId);
  for (const { id } of listRedundantCopies(member.id, personalRecipes, targetRecipes))
    writes.push({ table: 'recipes', scopeId: member.id, id, values: { deleted: true } });
  if (isLastMember) {
    const redundantCopies = listRedundantCopies(member.id, familyRecipes, targetRecipes);
    for (const { id, values } of familyRecipes.filter(
      (recipe) => !redundantCopies.includes(recipe),
    ))
      writes.push({ table: 'recipes', scopeId: targetId, id, values });
    writes.push(...(await listShoppingCopies(transaction, context, sourceId, targetId)));
    for (const { id, values } of await listRecords(transaction, context, 'pantryItems', sourceId)) {
      const copyId = context.syncRegistry.deriveId(targetId, 'pantryItems', values) ?? id;
      // The recipe may have stayed personal; a member who can read it gets the name from it.
      const product = values.leftover ? { ...values.product, name: REDACTED_NAME } : values.product;
      writes.push({
        table: 'pantryItems',
        scopeId: targetId,
        id: copyId,
        values: { ...values, product },
      });
    }
  } else {
    writes.push(...listEaterTombstones(eaterRecords));
    writes.push(
      ...(await listHeadCountWrites(
        transaction,
        context,
        sourceId,
        (people) => people - eaterRecords.eaters.length,
      )),
    );
    writes.push(...listPersonalCopies(member.id, familyRecipes, personalRecipes));
  }

  const targetEaters = await listRecords(transaction, context, 'eaters', targetId);
  const minHeadCount = countPeople([...targetEaters, ...eaterRecords.eaters], targetMemberCount);
  writes.push(
    ...(await listHeadCountWrites(transaction, context, targetId, (people) =>
      Math.max(people, minHeadCount),
    )),
  );

  await writeAsMember(transaction, context, member, writes);
}

export async function deleteMemberEaters(
  transaction: Transaction,
  context: ServerContext,
  member: Member,
  successor: Member,
): Promise<void> {
  const eaterRecords = await listEaterRecords(transaction, context, member, false);
  await writeAsMember(transaction, context, successor, listEaterTombstones(eaterRecords));
}

/** Makes `successor` the author of the family recipes of `authorId`. */
export async function reassignFamilyRecipes(
  transaction: Transaction,
  context: ServerContext,
  authorId: string,
  successor: Member,
): Promise<void> {
  const scopeId = successor.householdId;
  const rows = await transaction
    .update(recipes)
    .set({ authorId: successor.id })
    .where(
      and(eq(recipes.scopeId, scopeId), eq(recipes.authorId, authorId), eq(recipes.deleted, false)),
    )
    .returning({ id: recipes.id });
  // An empty write gives each row a new version, so that devices pull the new author.
  const writes = rows.map(({ id }) => ({ table: 'recipes' as const, scopeId, id, values: {} }));
  await writeAsMember(transaction, context, successor, writes);
}
