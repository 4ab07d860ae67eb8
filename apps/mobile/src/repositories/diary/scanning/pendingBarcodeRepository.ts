import type { DiarySection } from '@tarelka/core/diary/entries/entry';
import type { SqlReader, SqlTransaction, SqlValue } from '../../../db/LocalDatabase';

export const PENDING_BARCODES_TOPIC = 'pendingBarcodes';

/** A barcode that was scanned while the server was unreachable. It stays on this device. */
export interface PendingBarcode extends DiarySection {
  /** Also the id of the diary entry that it resolves to. */
  id: string;
  barcode: string;
  /** Grams or milliliters; null stands for the product's default amount. */
  quantity: number | null;
  status: 'queued' | 'notFound';
  createdAt: string;
}

const COLUMNS = 'id, barcode, date, meal, quantity, status, created_at AS createdAt';

function runMutation(
  transaction: SqlTransaction,
  sql: string,
  parameters: readonly SqlValue[],
): Promise<PendingBarcode[]> {
  transaction.markChanged(PENDING_BARCODES_TOPIC);
  return transaction.query(`${sql} RETURNING ${COLUMNS}`, parameters);
}

export function listPendingBarcodes(reader: SqlReader): Promise<PendingBarcode[]> {
  return reader.query(`SELECT ${COLUMNS} FROM pending_barcodes ORDER BY created_at`);
}

/** Returns the stored row, which is the earlier one when its section already has the barcode. */
export async function insertPendingBarcode(
  transaction: SqlTransaction,
  pending: PendingBarcode,
): Promise<PendingBarcode> {
  const { id, barcode, date, meal, quantity, status, createdAt } = pending;
  const [stored = pending] = await runMutation(
    transaction,
    'INSERT INTO pending_barcodes VALUES (?, ?, ?, ?, ?, ?, ?) ON CONFLICT DO UPDATE SET status = excluded.status',
    [id, barcode, date, meal, quantity, status, createdAt],
  );
  return stored;
}

/** Returns false when the row no longer exists. A move replaces the same barcode in its section. */
export async function updatePendingBarcode(
  transaction: SqlTransaction,
  id: string,
  patch: Partial<Pick<PendingBarcode, 'date' | 'meal' | 'quantity' | 'status'>>,
): Promise<boolean> {
  const assignments = Object.keys(patch).map((column) => `${column} = ?`);
  const rows = await runMutation(
    transaction,
    `UPDATE OR REPLACE pending_barcodes SET ${assignments.join()} WHERE id = ?`,
    [...Object.values(patch), id],
  );
  return rows.length > 0;
}

/** Returns the deleted row, or null when it was already gone. */
export async function deletePendingBarcode(
  transaction: SqlTransaction,
  id: string,
): Promise<PendingBarcode | null> {
  const [deleted] = await runMutation(transaction, 'DELETE FROM pending_barcodes WHERE id = ?', [
    id,
  ]);
  return deleted ?? null;
}
