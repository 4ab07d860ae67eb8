import { convertWeightToKg } from '../../../account/profile/bodyUnits';
import type { UnitSystem } from '../../../account/profile/profile';
import { sanitizeText } from '../../../cooking/recipeImport/importDraft';
import type { ActivityType, ActivityValues } from '../../../health/workouts/activity';
import { getDistanceUnit, METERS_PER_UNIT } from '../../../health/workouts/endurance';
import type { Exercise } from '../../../health/workouts/exercise';
import {
  getExerciseKey,
  isSetValid,
  type LoggedExercise,
  type LoggedSet,
} from '../../../health/workouts/loggedExercise';
import { MINUTE_MS } from '../../../platform/common/clock';
import { formatInstant } from '../../../platform/common/dates';
import {
  createUntranslatedText,
  MAX_NAME_LENGTH,
  type LocalizedText,
} from '../../../platform/common/language';
import { sumBy } from '../../../platform/common/numbers';
import { normalizeText } from '../../../platform/common/text';
import { deriveRecordId } from '../../../platform/sync/registry';
import type { SkippedItem, SkipReason } from '../importTypes';
import { visitInBatches, type ProgressReporter } from '../progress';
import type { ScopeIds, TableRecord } from '../records/importRecord';
import type { SourceSet } from './setRows';

const DEFAULT_TIME = '12:00';
const ESTIMATED_SET_MINUTES = 3;
/** A workout that exceeds its estimate by more than this was left running. */
const MAX_EXCESS_MINUTES = 180;
const ACTIVITY_TYPE_PATTERNS: readonly [RegExp, ActivityType][] = [
  [/^(running|treadmill|бег)( \(|$)/i, 'running'],
  [/^(walking|hiking|ходьба)( \(|$)/i, 'walking'],
  [/^(cycling|spinning|велосипед)( \(|$)/i, 'cycling'],
  [/^(swimming|плавание)( \(|$)/i, 'swimming'],
  [/^(rowing|elliptical|stair|aerobics|jump rope)( machine| trainer)?( \(|$)/i, 'cardio'],
  [/^(yoga|pilates|йога)$/i, 'yoga'],
  [/^(stretching|растяжка)$/i, 'stretching'],
];

interface WorkoutEnvironment {
  scopeIds: ScopeIds;
  timeMs: number;
  getExercises(): Promise<ReadonlyMap<string | null, Exercise>>;
  askUnitSystem(exampleWeight: number): Promise<UnitSystem>;
}

type ExerciseReference = Omit<LoggedExercise, 'sets'>;

interface SourceWorkout {
  firstSet: SourceSet;
  exercisesByKey: Map<string, LoggedExercise>;
}

function createName(text: string): LocalizedText {
  return createUntranslatedText(
    sanitizeText(text.normalize().replace(/[\s\p{Cc}]+/gu, ' '), MAX_NAME_LENGTH),
  );
}

function normalizeName(name: string): string {
  return normalizeText(name.normalize('NFKC')).replace(/[\s\p{Cc}()'’,.–—-]+/gu, '');
}

/** A name that is neither a bundled name nor a synonym becomes the user's own exercise. */
function createExerciseResolver(
  exercises: ReadonlyMap<string | null, Exercise>,
): (text: string) => ExerciseReference {
  const referencesByName = new Map<string, ExerciseReference>();
  exercises.forEach(({ name, synonyms }, exerciseId) => {
    for (const text of [name.en, name.ru, ...synonyms.en, ...synonyms.ru])
      referencesByName.set(normalizeName(text), {
        exerciseKey: getExerciseKey({ exerciseId, name }),
        name,
      });
  });
  return (text) => {
    const reference = referencesByName.get(normalizeName(text));
    if (reference) return reference;
    const name = createName(text);
    return { exerciseKey: getExerciseKey({ exerciseId: null, name }), name };
  };
}

/** A distance without a unit follows the unit of the weights. Null for a file without weights. */
async function resolveUnitSystem(
  sets: readonly SourceSet[],
  environment: WorkoutEnvironment,
): Promise<UnitSystem | null> {
  const weight = (
    sets.find((set) => set.weight?.unitFactor === null) ?? sets.find((set) => set.weight)
  )?.weight;
  if (!weight) return null;
  if (weight.unitFactor === null) return environment.askUnitSystem(weight.value);
  return weight.unitFactor === 1 ? 'metric' : 'imperial';
}

function convertSet(
  { type, weight, distance, reps, seconds }: SourceSet,
  unitSystem: UnitSystem | null,
): LoggedSet | SkipReason {
  if (!reps && !seconds && !distance) return 'missingValue';
  if (!unitSystem && distance?.unitFactor === null) return 'unknownUnit';
  const units = unitSystem ?? 'metric';
  const set: LoggedSet = {
    type,
    reps,
    seconds: seconds && Math.round(seconds),
    weightKg: weight && weight.value * (weight.unitFactor ?? convertWeightToKg(1, units)),
    ...(distance && {
      distanceMeters:
        distance.value * (distance.unitFactor ?? METERS_PER_UNIT[getDistanceUnit('other', units)]),
    }),
  };
  return isSetValid(set) ? set : 'outOfRange';
}

/** A workout whose only exercise names an activity type, such as a run, gets that type and no sets. */
function convertWorkout({ firstSet, exercisesByKey }: SourceWorkout): ActivityValues {
  const { date, startMs, workoutName, workoutMinutes, exerciseName } = firstSet;
  const exercises = [...exercisesByKey.values()];
  const sets = exercises.flatMap((exercise) => exercise.sets);
  const activityType =
    exercises.length === 1 && !firstSet.reps
      ? ACTIVITY_TYPE_PATTERNS.find(([pattern]) => pattern.test(exerciseName))?.[1]
      : undefined;
  const estimatedMinutes = sumBy(sets, ({ seconds }) =>
    seconds ? seconds / 60 : ESTIMATED_SET_MINUTES,
  );
  const usesEstimate =
    workoutMinutes === null ||
    workoutMinutes < 0 ||
    workoutMinutes > estimatedMinutes + MAX_EXCESS_MINUTES ||
    (activityType && sets.every(({ seconds }) => seconds));
  const title = createName(workoutName);
  const minutes = Math.max(1, usesEstimate ? estimatedMinutes : workoutMinutes);
  const seconds = activityType ? Math.round(minutes * 60) : Math.round(minutes) * 60;
  return {
    date,
    type: activityType ?? 'strength',
    title: title.en ? title : null,
    start: formatInstant(startMs ?? new Date(`${date}T${DEFAULT_TIME}:00`).getTime()),
    minutes: Math.floor(seconds / 60),
    extraSeconds: seconds % 60 || null,
    distanceMeters: (activityType && sumBy(sets, (set) => set.distanceMeters ?? 0)) || null,
    exercises: activityType ? [] : exercises,
    kcal: null,
    feeling: null,
    workoutId: null,
    bodyWeightKg: null,
    averageHeartRate: null,
  };
}

/** Groups `sets` into one activity per start time. */
export async function buildActivityRecords(
  sets: readonly SourceSet[],
  environment: WorkoutEnvironment,
  reportProgress: ProgressReporter,
  skipItem: (item: SkippedItem) => void,
): Promise<TableRecord<'activities'>[]> {
  if (sets.length === 0) return [];
  const unitSystem = await resolveUnitSystem(sets, environment);
  const resolveExercise = createExerciseResolver(await environment.getExercises());
  const workoutsByKey = new Map<string, SourceWorkout>();
  await visitInBatches(sets, reportProgress, (sourceSet) => {
    const { rowNumber, date, startMs, workoutName, exerciseName } = sourceSet;
    const set = convertSet(sourceSet, unitSystem);
    if (typeof set === 'string')
      return skipItem({ reason: set, rowNumber, text: `${date} · ${exerciseName}` });
    // The local time keeps the key equal on a device in another time zone.
    const time = startMs && new Date(startMs).toTimeString().slice(0, 5);
    // Changing this key would duplicate the workouts of every file that is imported again.
    const key = `import|${date}|${time ?? workoutName}`;
    const workout: SourceWorkout = workoutsByKey.get(key) ?? {
      firstSet: sourceSet,
      exercisesByKey: new Map(),
    };
    const reference = resolveExercise(exerciseName);
    const exercise: LoggedExercise = workout.exercisesByKey.get(reference.exerciseKey) ?? {
      ...reference,
      sets: [],
    };
    exercise.sets.push(set);
    workout.exercisesByKey.set(exercise.exerciseKey, exercise);
    workoutsByKey.set(key, workout);
  });
  const records: TableRecord<'activities'>[] = [];
  await visitInBatches([...workoutsByKey], reportProgress, ([key, workout]) => {
    const values = convertWorkout(workout);
    const { rowNumber, date, workoutName } = workout.firstSet;
    const origin = { rowNumber, text: `${date} · ${workoutName}` };
    const id = deriveRecordId(environment.scopeIds.user, 'activities', key);
    if (Date.parse(values.start) + values.minutes * MINUTE_MS > environment.timeMs + MINUTE_MS)
      skipItem({ ...origin, reason: 'outOfRange' });
    else records.push({ table: 'activities', id, scope: 'user', values, origin });
  });
  return records;
}
