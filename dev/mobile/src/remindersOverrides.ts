import type { RemindersServices } from '@tarelka/mobile/src/services/reminders/types';

export function createRemindersOverrides(): Partial<RemindersServices> {
  return {};
}
