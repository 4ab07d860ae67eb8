export const mediaMigration = '';
