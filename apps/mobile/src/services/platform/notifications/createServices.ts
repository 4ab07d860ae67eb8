import { notifications } from './notifications';
import type { RemindersServices } from './types';

export function createRemindersServices(): RemindersServices {
  return { notifications };
}
