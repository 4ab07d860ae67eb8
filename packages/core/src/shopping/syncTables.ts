export const shoppingSyncTables = {};
