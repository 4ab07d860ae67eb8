export const progressSyncTables = {};
