export const planningSyncTables = {};
