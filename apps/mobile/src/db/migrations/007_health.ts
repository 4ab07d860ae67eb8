export const healthMigration = '';
