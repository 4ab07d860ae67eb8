export const barcodesMigration = `
  CREATE TABLE cached_products (barcode TEXT PRIMARY KEY, product TEXT NOT NULL);

  CREATE TABLE pending_barcodes (
    id TEXT PRIMARY KEY,
    barcode TEXT NOT NULL,
    date TEXT NOT NULL,
    meal TEXT NOT NULL,
    quantity REAL,
    status TEXT NOT NULL CHECK (status IN ('queued', 'notFound')),
    created_at TEXT NOT NULL,
    UNIQUE (date, meal, barcode)
  );`;
