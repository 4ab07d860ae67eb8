export const planningMigration = '';
