import type { DiarySection } from '@tarelka/core/diary/entries/entry';
import type { LabelReading } from '@tarelka/core/food/labels/endpoints';
import type { SqlReader, SqlTransaction, SqlValue } from '../../../db/LocalDatabase';

export const PENDING_BARCODES_TOPIC = 'pendingBarcodes';

/** One scan of a barcode or a label while the server was unreachable. It stays on this device. */
export interface PendingBarcode extends DiarySection {
  /** Also the id of the diary entry that it resolves to. */
  id: string;
  barcode: string | null;
  /** Grams or milliliters; null stands for the product's default amount. */
  quantity: number | null;
  /** `queued` waits for the server, and `notFound` for the user to confirm a label. */
  status: 'queued' | 'notFound';
  createdAt: string;
  name: string | null;
  photoMediaId: string | null;
  /** What the server read from the photo. */
  reading: LabelReading | null;
  /** The label is offered to everyone once the user confirms it. */
  isOffered: boolean;
}

type PendingBarcodeRow = Omit<PendingBarcode, 'reading' | 'isOffered'> & {
  reading: string | null;
  isOffered: number;
};

const COLUMNS =
  'id, barcode, date, meal, quantity, status, created_at AS createdAt, name, photo_media_id AS photoMediaId, reading, is_offered AS isOffered';

async function queryRows(
  reader: SqlReader,
  sql: string,
  parameters: readonly SqlValue[] = [],
): Promise<PendingBarcode[]> {
  const rows = await reader.query<PendingBarcodeRow>(sql, parameters);
  return rows.map((row) => ({
    ...row,
    reading: JSON.parse(row.reading ?? 'null') as LabelReading | null,
    isOffered: Boolean(row.isOffered),
  }));
}

export function listPendingBarcodes(reader: SqlReader): Promise<PendingBarcode[]> {
  return queryRows(reader, `SELECT ${COLUMNS} FROM pending_barcodes ORDER BY created_at`);
}

export async function findPendingBarcode(
  reader: SqlReader,
  id: string,
): Promise<PendingBarcode | null> {
  const [pending] = await queryRows(
    reader,
    `SELECT ${COLUMNS} FROM pending_barcodes WHERE id = ?`,
    [id],
  );
  return pending ?? null;
}

export async function upsertPendingBarcode(
  transaction: SqlTransaction,
  pending: PendingBarcode,
): Promise<void> {
  const { id, barcode, date, meal, quantity, status, createdAt, name, photoMediaId } = pending;
  const reading = pending.reading && JSON.stringify(pending.reading);
  transaction.markChanged(PENDING_BARCODES_TOPIC);
  await transaction.query(
    'INSERT OR REPLACE INTO pending_barcodes VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)',
    [
      id,
      barcode,
      date,
      meal,
      quantity,
      status,
      createdAt,
      name,
      photoMediaId,
      reading,
      Number(pending.isOffered),
    ],
  );
}

/** Returns the deleted row, or null when it was already gone. */
export async function deletePendingBarcode(
  transaction: SqlTransaction,
  id: string,
): Promise<PendingBarcode | null> {
  transaction.markChanged(PENDING_BARCODES_TOPIC);
  const [deleted] = await queryRows(
    transaction,
    `DELETE FROM pending_barcodes WHERE id = ? RETURNING ${COLUMNS}`,
    [id],
  );
  return deleted ?? null;
}
