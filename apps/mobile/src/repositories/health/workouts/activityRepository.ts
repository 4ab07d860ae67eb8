import type { Activity, ActivityValues } from '@tarelka/core/health/workouts/activity';
import { mergeSessions, type TrainingSession } from '@tarelka/core/health/workouts/sessions';
import { addDays, type LocalDate } from '@tarelka/core/platform/common/dates';
import type { RecordReader } from '../../platform/sync/RecordReader';
import type { RecordRepository } from '../../platform/sync/RecordRepository';
import type { RecordWriter } from '../../platform/sync/RecordWriter';
import { listSamples } from '../metrics/sampleRepository';
import { loadBodyWeightResolver } from './bodyWeightHistory';

/** A null `bodyWeightKg` is stored as the weight on the activity's date. */
export async function insertActivity(
  writer: RecordWriter,
  activity: ActivityValues,
): Promise<void> {
  const bodyWeightKg =
    activity.bodyWeightKg ?? (await loadBodyWeightResolver(writer))(activity.date);
  await writer.saveRecords('activities', [{ ...activity, bodyWeightKg }]);
}

export function listActivities(
  reader: RecordReader,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<Activity[]> {
  return reader.listRecords('activities', {
    where: 'date BETWEEN ? AND ?',
    parameters: [startDate, endDate],
    orderBy: 'date',
  });
}

/** Lists logged and imported sessions without duplicates, newest first. */
export async function listSessions(
  records: RecordRepository,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<TrainingSession[]> {
  // A session of the previous date can run past midnight and cover an import.
  const range = [addDays(startDate, -1), endDate] as const;
  const [activities, samples, getBodyWeightKg] = await Promise.all([
    listActivities(records, ...range),
    listSamples(records.database, ['exercise'], ...range),
    loadBodyWeightResolver(records),
  ]);
  return mergeSessions(activities, samples)
    .filter(({ date }) => date >= startDate)
    .map((session) => ({
      ...session,
      bodyWeightKg: session.bodyWeightKg ?? getBodyWeightKg(session.date),
    }));
}
