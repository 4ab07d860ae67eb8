import type { RemindersServices } from '../../src/services/reminders/types';

export function createRemindersTestServices(): RemindersServices {
  return {};
}
