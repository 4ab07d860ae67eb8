export const remindersMigration = '';
