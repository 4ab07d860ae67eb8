import { runTransaction, type Database, type DatabasePool } from '../../../../database/connection';
import { prepareQuery } from '../../../../database/preparedQuery';
import type { searchWords } from '../tables';
import { computePhoneticKey } from './phoneticKey';

export const MAX_WORD_LENGTH = 24;

export type VocabularyWord = typeof searchWords.$inferSelect;

const DECLARE_WORD_CURSOR = `
  declare words cursor for
  select word, count(*)::int as "occurrenceCount"
  from (select search_text from products union all select search_text from menu_items) as texts,
    string_to_table(replace(search_text, chr(9), ' '), ' ') as word
  where length(word) between 2 and ${MAX_WORD_LENGTH} and ascii(word) > ascii('9')
  group by word`;

const insertWords = prepareQuery(`
  insert into search_words (word, phonetic_key, occurrence_count)
  select * from unnest($1::text[], $2::text[], $3::int[])`);

const selectWords = prepareQuery<VocabularyWord>(`
  select word, phonetic_key as "phoneticKey", occurrence_count as "occurrenceCount"
  from search_words where phonetic_key = any((select string_to_array($1, ' '))::text[])
  order by occurrence_count desc, word`);

const selectPhraseMatch = prepareQuery(`
  select from products
  where search_vector @@ (select to_tsquery('simple', $1)) and strpos(search_text, $2) > 0
  having count(*) >= $3`);

/** True when at least `minCount` products have `words` in sequence; the last may be incomplete. */
export async function hasPhraseInProducts(
  database: Database,
  words: readonly string[],
  minCount: number,
): Promise<boolean> {
  const values = [`${words.join(' & ')}:*`, words.join(' '), minCount];
  return (await selectPhraseMatch(database, values)).length > 0;
}

/** Returns the words that have one of `phoneticKeys`, the most frequent first. */
export function findWords(
  database: Database,
  phoneticKeys: readonly string[],
): Promise<VocabularyWord[]> {
  return selectWords(database, [phoneticKeys.join(' ')]);
}

/** Rebuilds the vocabulary and the planner's statistics; run it after a bulk change. */
export async function refreshSearchIndex(database: DatabasePool): Promise<void> {
  await runTransaction(database, async (transaction) => {
    const client = transaction.$client;
    // The lock serializes concurrent rebuilds and admits readers.
    await client.query('lock table search_words in exclusive mode; delete from search_words');
    await client.query(DECLARE_WORD_CURSOR);
    for (;;) {
      const { rows } =
        await client.query<Omit<VocabularyWord, 'phoneticKey'>>('fetch 10000 from words');
      if (rows.length === 0) return;
      await insertWords(transaction, [
        rows.map(({ word }) => word),
        rows.map(({ word }) => computePhoneticKey(word)),
        rows.map(({ occurrenceCount }) => occurrenceCount),
      ]);
    }
  });
  // Also merges the pending lists of the GIN indexes, which every search would otherwise scan.
  await database.$client.query('vacuum analyze products, menu_items, search_words');
}
