import type { Catalog } from '@tarelka/core/food/catalog/catalogTypes';
import { convertEntryRows, type EntryRow } from '@tarelka/core/health/findings/entryRows';
import {
  answerQuestions,
  FINDINGS_DAY_COUNT,
  type Answer,
} from '@tarelka/core/health/findings/findings';
import { buildObservedDays } from '@tarelka/core/health/findings/observedDays';
import { addDays, type LocalDate } from '@tarelka/core/platform/common/dates';
import type { SqlReader } from '../../../db/LocalDatabase';
import { listMetricValues } from '../metrics/metricRepository';

/** Answers the questions from the `FINDINGS_DAY_COUNT` dates before `today`. */
export async function loadAnswers(
  reader: SqlReader,
  catalog: Catalog,
  today: LocalDate,
  dayStartHour: number,
): Promise<Answer[]> {
  const startDate = addDays(today, -FINDINGS_DAY_COUNT);
  const [[result], sleepValues] = await Promise.all([
    reader.query<{ entries: string }>(
      `SELECT json_group_array(json_array(
         date, fields ->> '$.meal', fields ->> '$.time', createdAt, fields ->> '$.foodId',
         (fields ->> '$.content.portion.amount.quantity')
           * (fields ->> '$.content.portion.amount.unit.grams'),
         fields ->> '$.content.nutrients.kcal', fields ->> '$.content.nutrients.alcohol',
         fields ->> '$.content.nutrients.caffeine')) AS entries
       FROM diary_entries WHERE NOT deleted AND date >= ? AND date < ?`,
      [startDate, today],
    ),
    listMetricValues(reader, 'sleep', startDate, today),
  ]);
  const entries = convertEntryRows(JSON.parse(result?.entries ?? '[]') as EntryRow[], catalog);
  return answerQuestions(buildObservedDays(entries, sleepValues, dayStartHour));
}
