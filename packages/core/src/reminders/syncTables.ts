export const remindersSyncTables = {};
