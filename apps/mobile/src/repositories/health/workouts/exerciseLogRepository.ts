import type { ExerciseLog } from '@tarelka/core/health/workouts/loggedExercise';
import { parseProgramWorkoutId } from '@tarelka/core/health/workouts/program';
import type { LocalDate } from '@tarelka/core/platform/common/dates';
import type { LocalizedText } from '@tarelka/core/platform/common/language';
import type { SqlReader } from '../../../db/LocalDatabase';

export interface ExerciseUsage {
  exerciseKey: string;
  name: LocalizedText;
  lastDate: LocalDate;
  sessionCount: number;
}

/** Newest first. The rows of an exercise that occurs twice in one activity become one log. */
export async function listExerciseLogs(
  reader: SqlReader,
  exerciseKey: string,
  maxRowCount = -1,
): Promise<ExerciseLog[]> {
  // One JSON document crosses the driver faster than hundreds of rows.
  const [result] = await reader.query<{ rows: string }>(
    `SELECT json_group_array(json_object(
       'activityId', activity_id, 'date', date, 'workoutId', workout_id, 'sets', json(sets)
     )) AS "rows" FROM (
       SELECT * FROM exercise_logs WHERE exercise_key = ?
       ORDER BY start DESC, activity_id, position LIMIT ?
     )`,
    [exerciseKey, maxRowCount],
  );
  const logs: ExerciseLog[] = [];
  for (const row of JSON.parse(result?.rows ?? '[]') as ExerciseLog[]) {
    const lastLog = logs.at(-1);
    if (lastLog?.activityId === row.activityId) lastLog.sets.push(...row.sets);
    else logs.push(row);
  }
  return logs;
}

export async function findExerciseName(
  reader: SqlReader,
  exerciseKey: string,
): Promise<LocalizedText | null> {
  const [row] = await reader.query<{ name: string }>(
    'SELECT name FROM exercise_logs WHERE exercise_key = ? ORDER BY start DESC LIMIT 1',
    [exerciseKey],
  );
  return row ? (JSON.parse(row.name) as LocalizedText) : null;
}

/** Lists the exercises that have sets, most recently trained first. */
export async function listExerciseUsages(reader: SqlReader): Promise<ExerciseUsage[]> {
  // With max(), SQLite takes the bare columns from the row that has the maximum.
  const rows = await reader.query<Omit<ExerciseUsage, 'name'> & { name: string }>(
    `SELECT exercise_key AS exerciseKey, name, date AS lastDate, max(start) AS lastStart,
       count(DISTINCT activity_id) AS sessionCount
     FROM exercise_logs GROUP BY exercise_key ORDER BY lastStart DESC, position`,
  );
  return rows.map((row) => ({ ...row, name: JSON.parse(row.name) as LocalizedText }));
}

/** The number of the program's most recently logged session, or 0. */
export async function findLastSessionNumber(reader: SqlReader, programId: string): Promise<number> {
  const [row] = await reader.query<{ workoutId: string }>(
    'SELECT workout_id AS workoutId FROM exercise_logs WHERE workout_id GLOB ? ORDER BY start DESC LIMIT 1',
    [`${programId}-*`],
  );
  return parseProgramWorkoutId(row?.workoutId ?? null)?.sessionNumber ?? 0;
}
