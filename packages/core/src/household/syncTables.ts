export const householdSyncTables = {};
