export const userDataMigration = '';
