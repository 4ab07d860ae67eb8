import type { RemindersServices } from './types';

export function createRemindersServices(): RemindersServices {
  return {};
}
