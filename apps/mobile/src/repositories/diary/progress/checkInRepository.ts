import type { LocalDate } from '@tarelka/core/platform/common/dates';
import type { RecordReader } from '../../platform/sync/RecordReader';
import type { RecordWriter } from '../../platform/sync/RecordWriter';
import { findTargets } from '../targets/targetRepository';

export async function findLastCheckInDate(
  reader: RecordReader,
  today: LocalDate,
): Promise<LocalDate | null> {
  const [checkIn] = await reader.listRecords('checkIns', {
    where: 'date <= ?',
    parameters: [today],
    orderBy: 'date DESC',
    limit: 1,
  });
  return checkIn?.date ?? null;
}

/** Returns a list with the id of the record. */
export async function saveCheckIn(
  writer: RecordWriter,
  date: LocalDate,
  acceptedKcal: number | null,
): Promise<string[]> {
  return writer.saveRecords('checkIns', [{ date, acceptedKcal }]);
}

/** True when the kcal override in force on `today` was set by a check-in, not typed by the user. */
export async function hasCheckInOverride(reader: RecordReader, today: LocalDate): Promise<boolean> {
  const [checkIn] = await reader.listRecords('checkIns', {
    where: `fields ->> '$.acceptedKcal' IS NOT NULL`,
    orderBy: 'date DESC',
    limit: 1,
  });
  return (
    checkIn !== undefined &&
    checkIn.acceptedKcal === (await findTargets(reader, today))?.overrides.kcal
  );
}
