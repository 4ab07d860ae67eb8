import type { ServedMeal } from '@tarelka/core/cooking/planning/servedMeal';
import { getWeekEnd, type PlanSlot, type WeekStatus } from '@tarelka/core/cooking/planning/slots';
import { getWeekStart, type LocalDate } from '@tarelka/core/platform/common/dates';
import type { RecordReader } from '../../platform/sync/RecordReader';
import type { NewRecord, RecordWriter } from '../../platform/sync/RecordWriter';

const MAX_DATE = '9999-12-31';

export async function listSlots(
  reader: RecordReader,
  startDate: LocalDate,
  endDate: LocalDate = MAX_DATE,
): Promise<PlanSlot[]> {
  const filter = {
    where: 'date BETWEEN ? AND ?',
    parameters: [startDate, endDate],
    orderBy: 'date, id',
  };
  const records = await reader.listRecords('planSlots', filter);
  return records.map(({ id, scope, isOwn, ...slot }) => slot);
}

export function listServedMeals(
  reader: RecordReader,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<ServedMeal[]> {
  return reader.listRecords('servedMeals', {
    where: 'date BETWEEN ? AND ?',
    parameters: [startDate, endDate],
  });
}

/** Creates the new slots and writes only the changed fields of the stored ones. */
export async function saveSlots(writer: RecordWriter, slots: readonly PlanSlot[]): Promise<void> {
  const newRecords: NewRecord<'planSlots'>[] = [];
  for (const slot of slots) {
    const id = await writer.deriveId('planSlots', slot);
    const storedSlot = await writer.findRecord('planSlots', id);
    if (storedSlot) await writer.updateRecord('planSlots', id, slot);
    else newRecords.push({ ...slot, id });
    // Locking chooses the dish, so it must win over a generation on another device.
    if (slot.isLocked && storedSlot?.isLocked === false)
      await writer.restampFields('planSlots', id, {
        dish: slot.dish,
        replacement: slot.replacement,
      });
  }
  await writer.saveRecords('planSlots', newRecords);
}

/** Stores a generated draft without overwriting what another device chose meanwhile. */
export async function saveGeneratedWeek(
  writer: RecordWriter,
  weekStart: LocalDate,
  slots: readonly PlanSlot[],
): Promise<void> {
  await writer.saveGenerated('planSlots', slots);
  await writer.saveGenerated('planWeeks', [{ weekStart, status: 'draft' }]);
}

export async function findWeekStatus(
  reader: RecordReader,
  weekStart: LocalDate,
): Promise<WeekStatus | undefined> {
  const [week] = await reader.listRecords('planWeeks', {
    where: 'weekStart = ?',
    parameters: [weekStart],
  });
  return week?.status;
}

export async function saveWeekStatus(
  writer: RecordWriter,
  weekStart: LocalDate,
  status: WeekStatus,
): Promise<void> {
  await writer.saveRecords('planWeeks', [{ weekStart, status }]);
}

/** Counts the user's generations in the calendar week of `date`. */
export async function countGenerations(reader: RecordReader, date: LocalDate): Promise<number> {
  const weekStart = getWeekStart(date);
  const filter = { where: 'date BETWEEN ? AND ?', parameters: [weekStart, getWeekEnd(weekStart)] };
  return (await reader.listRecords('planGenerations', filter)).length;
}
