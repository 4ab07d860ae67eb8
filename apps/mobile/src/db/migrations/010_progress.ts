export const progressMigration = '';
