import { buildSyncedTableSql } from '../syncedTableSql';

export const phraseCorrectionsMigration = buildSyncedTableSql('phrase_corrections');
