export const coachSyncTables = {};
