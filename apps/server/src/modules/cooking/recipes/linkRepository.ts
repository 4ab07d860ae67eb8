import { randomBytes } from 'node:crypto';
import type { Language } from '@tarelka/core/platform/common/language';
import { and, eq, ne, sql, type SQL } from 'drizzle-orm';
import type { Database, Transaction } from '../../../database/connection';
import { appendJournalEntry, type JournalEntryType } from '../../platform/journal/journal';
import { users } from '../../platform/sessions/tables';
import { recipeLinks, recipes } from './tables';

const CODE_BYTE_COUNT = 16;

interface LinkKey {
  userId: string;
  recipeId: string;
}

interface LinkTarget {
  recipeId: string;
  language: Language;
  owner: { id: string; householdId: string; name: string };
}

function matchLink({ userId, recipeId }: LinkKey): SQL | undefined {
  return and(eq(recipeLinks.userId, userId), eq(recipeLinks.recipeId, recipeId));
}

export async function findLinkCode(database: Database, key: LinkKey): Promise<string | null> {
  const [link] = await database
    .select({ code: recipeLinks.code })
    .from(recipeLinks)
    .where(matchLink(key));
  return link?.code ?? null;
}

/** Lists the links that other members made to the family recipe `recipeId`, if `user` is its author. */
export function listMemberLinks(
  database: Database,
  user: LinkTarget['owner'],
  recipeId: string,
): Promise<{ userId: string; code: string }[]> {
  return database
    .select({ userId: recipeLinks.userId, code: recipeLinks.code })
    .from(recipeLinks)
    .innerJoin(users, eq(users.id, recipeLinks.userId))
    .innerJoin(
      recipes,
      and(eq(recipes.scopeId, user.householdId), eq(sql`${recipes.id}::text`, recipeId)),
    )
    .where(
      and(
        eq(recipeLinks.recipeId, recipeId),
        eq(recipes.authorId, user.id),
        eq(users.householdId, user.householdId),
        ne(users.id, user.id),
      ),
    )
    .orderBy(users.householdJoinedAt);
}

/** Returns the code of the link, which is new unless the link exists. */
export async function upsertLink(
  database: Database,
  key: LinkKey,
  language: Language,
): Promise<string> {
  const code = randomBytes(CODE_BYTE_COUNT).toString('hex');
  const [link] = await database
    .insert(recipeLinks)
    .values({ ...key, language, code })
    .onConflictDoUpdate({ target: [recipeLinks.userId, recipeLinks.recipeId], set: { language } })
    .returning({ code: recipeLinks.code });
  return link?.code ?? code;
}

export const linkRevocationEntry: JournalEntryType<LinkKey> = {
  name: 'linkRevocation',
  replayEntry: (transaction, _context, key) => deleteLink(transaction, key),
};

export async function deleteLink(transaction: Transaction, key: LinkKey): Promise<void> {
  const { rowCount } = await transaction.delete(recipeLinks).where(matchLink(key));
  if (rowCount) await appendJournalEntry(transaction, linkRevocationEntry, key);
}

export async function findLinkTarget(
  database: Database,
  code: string,
): Promise<LinkTarget | undefined> {
  const [target] = await database
    .select({
      recipeId: recipeLinks.recipeId,
      language: recipeLinks.language,
      owner: { id: users.id, householdId: users.householdId, name: users.name },
    })
    .from(recipeLinks)
    .innerJoin(users, eq(users.id, recipeLinks.userId))
    .where(eq(recipeLinks.code, code));
  return target;
}
