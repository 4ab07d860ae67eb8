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
  setWeightKg: ['weightkg', 'kg'],
  setWeightLb: ['weightlb', 'weightlbs', 'lbs'],
  distance: ['distance'],
  distanceUnit: ['distanceunit'],
  distanceMeters: ['distancemeters', 'distancem'],
  distanceKm: ['distancekm', 'km'],
  distanceMiles: ['distancemiles', 'distancemi', 'mi'],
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

/** On iPhone, Strong translates every header but the last, `RPE`, and keeps this order. */
const STRONG_COLUMN_ORDER: readonly SetColumnName[] = [
  'date',
  'workoutName',
  'duration',
  'exerciseName',
  'setOrder',
  'setWeight',
  'reps',
  'distance',
  'setSeconds',
];
/** Matches a date, a name, a duration such as `35min`, a name and a set order, joined by tabs. */
const STRONG_ROW_PATTERN = new RegExp(
  String.raw`^\d[^\t]*\t[^\t]*\t\d+\s?\p{L}[^\t]*\t[^\t]+\t(\d+|\p{L})\t`,
  'u',
);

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

function detectTranslatedLayout(
  labels: readonly string[],
  samples: readonly string[],
): SetLayout | null {
  if (
    labels.indexOf('rpe') < STRONG_COLUMN_ORDER.length ||
    !STRONG_ROW_PATTERN.test(samples.join('\t'))
  )
    return null;
  return {
    source: 'strong',
    columnIndexes: Object.fromEntries(STRONG_COLUMN_ORDER.map((column, index) => [column, index])),
  };
}

/** Null unless the table is a Strong or Hevy file. `samples` holds the first value of each column. */
export function detectSetLayout(
  headers: readonly string[],
  samples: readonly string[] = [],
): SetLayout | null {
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
    return detectTranslatedLayout(labels, samples);
  return { source: setOrder === undefined ? 'hevy' : 'strong', columnIndexes };
}
