export const workoutsMigration = '';
