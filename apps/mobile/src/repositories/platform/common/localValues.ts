import type { SqlReader, SqlTransaction } from '../../../db/LocalDatabase';

/** Reads a JSON value that belongs to the account but stays on this device. */
export async function readLocalValue<Value>(reader: SqlReader, key: string): Promise<Value | null> {
  const [row] = await reader.query<{ value: string }>(
    'SELECT value FROM local_values WHERE key = ?',
    [key],
  );
  return row ? (JSON.parse(row.value) as Value) : null;
}

/** Stores `value` and reports `key` as a changed topic. */
export async function writeLocalValue(
  transaction: SqlTransaction,
  key: string,
  value: unknown,
): Promise<void> {
  await transaction.query('INSERT OR REPLACE INTO local_values VALUES (?, ?)', [
    key,
    JSON.stringify(value),
  ]);
  transaction.markChanged(key);
}
