export const workoutsSyncTables = {};
