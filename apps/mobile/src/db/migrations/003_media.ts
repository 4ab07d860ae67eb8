export const mediaMigration = `
  CREATE TABLE media_files (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('staged', 'pending', 'uploaded', 'rejected')),
    created_at INTEGER NOT NULL
  );`;
