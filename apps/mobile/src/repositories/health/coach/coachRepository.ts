import type { CoachDay } from '@tarelka/core/health/coach/coachDay';
import {
  createCheckMark,
  createRequestedRecords,
  getTaskKey,
  type CoachRecord,
  type CoachSuggestion,
} from '@tarelka/core/health/coach/coachItem';
import type { LocalDate } from '@tarelka/core/platform/common/dates';
import { sumBy } from '@tarelka/core/platform/common/numbers';
import { listWaterLogs } from '../../diary/entries/diaryRepository';
import type { LocalRecord, RecordReader } from '../../platform/sync/RecordReader';
import type { RecordRepository } from '../../platform/sync/RecordRepository';
import type { RecordWriter } from '../../platform/sync/RecordWriter';
import { listSamples } from '../metrics/sampleRepository';
import { listActivities } from '../workouts/activityRepository';

interface CoachInputs extends Pick<
  CoachDay,
  'playedWorkoutIds' | 'waterMl' | 'hasWeighIn' | 'plannedSession'
> {
  coachRecords: CoachRecord[];
}

function listCoachRecords(
  reader: RecordReader,
  date: LocalDate,
): Promise<LocalRecord<'coachItems'>[]> {
  return reader.listRecords('coachItems', {
    where: 'date = ?',
    parameters: [date],
    orderBy: "fields ->> '$.slot'",
  });
}

export function listPlannedSessions(
  reader: RecordReader,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<LocalRecord<'plannedSessions'>[]> {
  return reader.listRecords('plannedSessions', {
    where: 'date BETWEEN ? AND ?',
    parameters: [startDate, endDate],
    orderBy: 'date',
  });
}

export async function loadCoachInputs(
  records: RecordRepository,
  date: LocalDate,
): Promise<CoachInputs> {
  const [coachRecords, plannedSessions, activities, waterLogs, weights, deviceWeights] =
    await Promise.all([
      listCoachRecords(records, date),
      listPlannedSessions(records, date, date),
      listActivities(records, date, date),
      listWaterLogs(records, date, date),
      records.listRecords('weights', { where: 'date = ?', parameters: [date] }),
      listSamples(records.database, ['weight'], date, date),
    ]);
  return {
    coachRecords,
    plannedSession: plannedSessions[0] ?? null,
    playedWorkoutIds: activities.flatMap(({ workoutId }) => workoutId ?? []),
    waterMl: sumBy(waterLogs, ({ ml }) => ml),
    hasWeighIn: weights.length + deviceWeights.length > 0,
  };
}

export async function writeCheckMark(
  writer: RecordWriter,
  date: LocalDate,
  suggestion: CoachSuggestion,
  isChecked: boolean,
): Promise<void> {
  if (isChecked) {
    await writer.saveRecords('coachItems', [createCheckMark(date, suggestion)]);
    return;
  }
  const marks = (await listCoachRecords(writer, date)).filter(
    (record) => record.done && getTaskKey(record.suggestion) === getTaskKey(suggestion),
  );
  await writer.deleteRecords(
    'coachItems',
    marks.map(({ id }) => id),
  );
}

/** Replaces the requested items of `date` with `suggestions`, except those of `doneSuggestions`. */
export async function replaceRequestedItems(
  writer: RecordWriter,
  date: LocalDate,
  suggestions: readonly CoachSuggestion[],
  doneSuggestions: readonly CoachSuggestion[],
): Promise<void> {
  const doneKeys = new Set(doneSuggestions.map(getTaskKey));
  const isKept = ({ done, suggestion }: CoachRecord): boolean =>
    done || doneKeys.has(getTaskKey(suggestion));
  const storedRecords = await listCoachRecords(writer, date);
  await writer.deleteRecords(
    'coachItems',
    storedRecords.filter((record) => !isKept(record)).map(({ id }) => id),
  );
  await writer.saveRecords(
    'coachItems',
    createRequestedRecords(
      date,
      suggestions.filter((suggestion) => !doneKeys.has(getTaskKey(suggestion))),
      storedRecords.filter(isKept),
    ),
  );
}
