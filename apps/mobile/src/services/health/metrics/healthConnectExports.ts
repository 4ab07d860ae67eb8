import {
  GRAMS_PER_NUTRIENT_UNIT,
  type NutrientKey,
} from '@tarelka/core/food/nutrition/nutrientRegistry';
import type { ExportKind, HealthExport } from '@tarelka/core/health/metrics/healthExports';
import type { ActivityType } from '@tarelka/core/health/workouts/activity';
import { SECOND_MS } from '@tarelka/core/platform/common/clock';
import { formatInstant } from '@tarelka/core/platform/common/dates';
import type { HealthConnectRecord, NutritionRecord, RecordType } from 'react-native-health-connect';
import { listNutrientAmounts } from './nutrientAmounts';

export const EXPORT_RECORD_TYPES = {
  meal: 'Nutrition',
  water: 'Hydration',
  weight: 'Weight',
  workout: 'ExerciseSession',
} as const satisfies Record<ExportKind, RecordType>;

const CLIENT_ID_PREFIX = 'tarelka:';
const MANUAL_RECORDING_METHOD = 3;
const MEAL_TYPE_CODES = { breakfast: 1, lunch: 2, dinner: 3, snack: 4 };

const NUTRIENT_FIELDS: Partial<Record<NutrientKey, keyof NutritionRecord>> = {
  kcal: 'energy',
  protein: 'protein',
  carbs: 'totalCarbohydrate',
  fat: 'totalFat',
  sugar: 'sugar',
  fiber: 'dietaryFiber',
  sodium: 'sodium',
  saturatedFat: 'saturatedFat',
  cholesterol: 'cholesterol',
  caffeine: 'caffeine',
  calcium: 'calcium',
  iron: 'iron',
  magnesium: 'magnesium',
  phosphorus: 'phosphorus',
  potassium: 'potassium',
  zinc: 'zinc',
  vitaminA: 'vitaminA',
  vitaminC: 'vitaminC',
  vitaminD: 'vitaminD',
  vitaminK: 'vitaminK',
  vitaminB12: 'vitaminB12',
  folate: 'folate',
};

/** Values of the library's `ExerciseType`. */
const EXERCISE_TYPE_CODES: Record<ActivityType, number> = {
  walking: 79,
  briskWalking: 79,
  jogging: 56,
  running: 56,
  cycling: 8,
  swimming: 74,
  strength: 70,
  cardio: 36,
  yoga: 83,
  stretching: 71,
  other: 0,
};

export function getClientRecordId(id: string): string {
  return CLIENT_ID_PREFIX + id;
}

/** Health Connect's filters cannot exclude an origin, so own records are dropped after a read. */
export function isOwnRecord({ metadata }: { metadata?: { clientRecordId?: string } }): boolean {
  return metadata?.clientRecordId?.startsWith(CLIENT_ID_PREFIX) ?? false;
}

export function convertExport(record: HealthExport, version: number): HealthConnectRecord {
  const metadata = {
    clientRecordId: getClientRecordId(record.id),
    clientRecordVersion: version,
    recordingMethod: MANUAL_RECORDING_METHOD,
  };
  const startTime = formatInstant(record.timeMs);
  // An interval must not be empty.
  const durationMs = record.kind === 'workout' ? record.durationMs : SECOND_MS;
  const interval = { metadata, startTime, endTime: formatInstant(record.timeMs + durationMs) };
  switch (record.kind) {
    case 'meal':
      return {
        ...Object.fromEntries(
          listNutrientAmounts(record.nutrients, NUTRIENT_FIELDS).map(({ name, value, unit }) => [
            name,
            {
              value: value * GRAMS_PER_NUTRIENT_UNIT[unit],
              unit: unit === 'kcal' ? 'kilocalories' : 'grams',
            },
          ]),
        ),
        ...interval,
        recordType: 'Nutrition',
        name: record.name,
        mealType: MEAL_TYPE_CODES[record.meal],
      };
    case 'water':
      return {
        ...interval,
        recordType: 'Hydration',
        volume: { value: record.ml, unit: 'milliliters' },
      };
    case 'weight':
      return {
        metadata,
        time: startTime,
        recordType: 'Weight',
        weight: { value: record.weightKg, unit: 'kilograms' },
      };
    case 'workout':
      return {
        ...interval,
        recordType: 'ExerciseSession',
        exerciseType: EXERCISE_TYPE_CODES[record.type],
        ...(record.title && { title: record.title }),
      };
  }
}
