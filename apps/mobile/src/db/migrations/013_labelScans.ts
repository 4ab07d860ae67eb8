/** Each scan gets its own row, which may hold a label photo instead of a barcode. */
export const labelScansMigration = `
  CREATE TABLE pending_scans (
    id TEXT PRIMARY KEY,
    barcode TEXT,
    date TEXT NOT NULL,
    meal TEXT NOT NULL,
    quantity REAL,
    status TEXT NOT NULL CHECK (status IN ('queued', 'notFound')),
    created_at TEXT NOT NULL,
    name TEXT,
    photo_media_id TEXT,
    reading TEXT,
    is_offered INTEGER NOT NULL
  );
  INSERT INTO pending_scans SELECT *, NULL, NULL, NULL, 0 FROM pending_barcodes;
  DROP TABLE pending_barcodes;
  ALTER TABLE pending_scans RENAME TO pending_barcodes;`;
