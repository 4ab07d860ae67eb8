import { buildSyncedTableSql } from '../syncedTableSql';

export const recipesMigration = buildSyncedTableSql('recipes', ['createdAt']);
