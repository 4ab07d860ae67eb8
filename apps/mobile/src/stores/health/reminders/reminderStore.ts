import {
  WEEKDAYS,
  type Reminder,
  type ReminderValues,
} from '@tarelka/core/health/reminders/reminder';
import { deriveRecordId } from '@tarelka/core/platform/sync/registry';
import { i18n } from '../../../i18n';
import type { OriginalRecord } from '../../../repositories/platform/sync/recordEdits';
import { showErrorToast } from '../../platform/common/toastStore';
import { requestNotificationPermission } from '../../platform/notifications/permissionStore';
import { getSession } from '../../platform/sessions/sessionStore';
import { defineLocalQuery } from '../../platform/sync/defineLocalQuery';
import { deleteRecordsWithUndo, saveRecordEdit } from '../../platform/sync/recordActions';

const DEFAULT_MEAL_TIMES = [
  { meal: 'breakfast', time: '09:00' },
  { meal: 'lunch', time: '13:30' },
  { meal: 'dinner', time: '19:30' },
] as const;

/** Lists the reminders by time of day. */
export const useReminders = defineLocalQuery({
  topics: ['reminders'],
  load: (records): Promise<Reminder[]> =>
    records.listRecords('reminders', { orderBy: "fields ->> '$.time', id" }),
});

export const useReminder = defineLocalQuery({
  topics: ['reminders'],
  load: (records, id: string): Promise<Reminder | null> => records.findRecord('reminders', id),
});

export async function createReminder(values: ReminderValues): Promise<void> {
  await getSession().records.runWrite((writer) => writer.saveRecords('reminders', [values]));
  requestNotificationPermission().catch(showErrorToast);
}

/** The ids derive from the meals, so that onboarding on two devices creates each reminder once. */
export async function createMealReminders(): Promise<void> {
  await getSession().records.runWrite((writer) =>
    writer.saveRecords(
      'reminders',
      DEFAULT_MEAL_TIMES.map(({ meal, time }) => ({
        id: deriveRecordId(writer.userId, 'reminders', meal),
        kind: 'meal',
        meal,
        text: '',
        time,
        days: [...WEEKDAYS],
        enabled: true,
      })),
    ),
  );
  requestNotificationPermission().catch(showErrorToast);
}

export async function updateReminder(
  original: OriginalRecord<'reminders'>,
  edited: Partial<ReminderValues>,
): Promise<void> {
  await saveRecordEdit('reminders', original, edited);
  if (edited.enabled && !original.enabled) requestNotificationPermission().catch(showErrorToast);
}

export function deleteReminder(id: string): Promise<void> {
  return deleteRecordsWithUndo('reminders', [id], i18n.t('reminders:deleted'));
}
