import type { SourceApp } from '../importTypes';

/** The headers of Strong and Hevy files, as `normalizeHeader` returns them. */
const SET_COLUMN_HEADERS = {
  date: ['date', 'starttime'],
  workoutName: ['workoutname', 'title'],
  endTime: ['endtime'],
  duration: ['duration', 'workoutduration'],
  durationSeconds: ['durationsec'],
  exerciseName: ['exercisename', 'exercisetitle'],
  setOrder: ['setorder'],
  setType: ['settype'],
  reps: ['reps'],
  setSeconds: ['seconds', 'durationseconds'],
  setWeight: ['weight'],
  setWeightUnit: ['weightunit'],
  setWeightKg: ['weightkg'],
  setWeightLb: ['weightlb', 'weightlbs'],
  distance: ['distance'],
  distanceUnit: ['distanceunit'],
  distanceMeters: ['distancemeters', 'distancem'],
  distanceKm: ['distancekm'],
  distanceMiles: ['distancemiles', 'distancemi'],
};
export type SetColumnName = keyof typeof SET_COLUMN_HEADERS;

export const DECIMAL_SET_COLUMNS: readonly SetColumnName[] = [
  'setWeight',
  'setWeightKg',
  'setWeightLb',
  'distance',
  'distanceMeters',
  'distanceKm',
  'distanceMiles',
];

interface SetLayout {
  source: SourceApp;
  columnIndexes: Partial<Record<SetColumnName, number>>;
}

function normalizeHeader(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^a-z]/g, '');
}

export function isSetTable({ source }: { source: SourceApp }): boolean {
  return source === 'strong' || source === 'hevy';
}

/** Null unless `headers` are those of a Strong or Hevy file. */
export function detectSetLayout(headers: readonly string[]): SetLayout | null {
  const labels = headers.map(normalizeHeader);
  const columnIndexes: SetLayout['columnIndexes'] = {};
  for (const [column, aliases] of Object.entries(SET_COLUMN_HEADERS)) {
    const index = labels.findIndex((label) => aliases.includes(label));
    if (index >= 0) columnIndexes[column as SetColumnName] = index;
  }
  const { date, exerciseName, reps, setOrder, setType, setWeight, setWeightKg, setWeightLb } =
    columnIndexes;
  if (
    [
      date,
      exerciseName,
      reps,
      setOrder ?? setType,
      setWeight ?? setWeightKg ?? setWeightLb,
    ].includes(undefined)
  )
    return null;
  return { source: setOrder === undefined ? 'hevy' : 'strong', columnIndexes };
}
