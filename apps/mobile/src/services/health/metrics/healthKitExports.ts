import {
  AuthorizationStatus,
  authorizationStatusFor,
  deleteObjects,
  saveQuantitySample,
  saveWorkoutSample,
  type SampleTypeIdentifierWriteable,
} from '@kingstinct/react-native-healthkit';
import type { ExportKind, HealthExport } from '@tarelka/core/health/metrics/healthExports';
import type { ActivityType } from '@tarelka/core/health/workouts/activity';
import { QUANTITY_TYPES, WORKOUT_IDENTIFIER } from './healthKitSamples';
import { listNutrientAmounts } from './nutrientAmounts';

const WATER_IDENTIFIER = 'HKQuantityTypeIdentifierDietaryWater';

const NUTRIENT_IDENTIFIERS = {
  kcal: 'HKQuantityTypeIdentifierDietaryEnergyConsumed',
  protein: 'HKQuantityTypeIdentifierDietaryProtein',
  carbs: 'HKQuantityTypeIdentifierDietaryCarbohydrates',
  fat: 'HKQuantityTypeIdentifierDietaryFatTotal',
  sugar: 'HKQuantityTypeIdentifierDietarySugar',
  fiber: 'HKQuantityTypeIdentifierDietaryFiber',
  saturatedFat: 'HKQuantityTypeIdentifierDietaryFatSaturated',
  sodium: 'HKQuantityTypeIdentifierDietarySodium',
  cholesterol: 'HKQuantityTypeIdentifierDietaryCholesterol',
  caffeine: 'HKQuantityTypeIdentifierDietaryCaffeine',
  calcium: 'HKQuantityTypeIdentifierDietaryCalcium',
  iron: 'HKQuantityTypeIdentifierDietaryIron',
  magnesium: 'HKQuantityTypeIdentifierDietaryMagnesium',
  phosphorus: 'HKQuantityTypeIdentifierDietaryPhosphorus',
  potassium: 'HKQuantityTypeIdentifierDietaryPotassium',
  zinc: 'HKQuantityTypeIdentifierDietaryZinc',
  vitaminA: 'HKQuantityTypeIdentifierDietaryVitaminA',
  vitaminC: 'HKQuantityTypeIdentifierDietaryVitaminC',
  vitaminD: 'HKQuantityTypeIdentifierDietaryVitaminD',
  vitaminK: 'HKQuantityTypeIdentifierDietaryVitaminK',
  vitaminB12: 'HKQuantityTypeIdentifierDietaryVitaminB12',
  folate: 'HKQuantityTypeIdentifierDietaryFolate',
} as const;

export const EXPORT_IDENTIFIERS: Record<ExportKind, SampleTypeIdentifierWriteable[]> = {
  meal: Object.values(NUTRIENT_IDENTIFIERS),
  water: [WATER_IDENTIFIER],
  weight: [QUANTITY_TYPES.weight.identifier],
  workout: [WORKOUT_IDENTIFIER],
};

/** Values of `HKWorkoutActivityType`. */
const WORKOUT_TYPE_CODES: Record<ActivityType, number> = {
  walking: 52,
  briskWalking: 52,
  jogging: 37,
  running: 37,
  cycling: 13,
  swimming: 46,
  strength: 50,
  cardio: 73,
  yoga: 57,
  stretching: 62,
  other: 3000,
};

/** The user allows each nutrient separately. */
export function isWritable(identifier: SampleTypeIdentifierWriteable): boolean {
  return authorizationStatusFor(identifier) === AuthorizationStatus.sharingAuthorized;
}

/** HealthKit fails with `errorNoData` when a deletion matches nothing. */
function ignoreNoDataError(error: Error): void {
  if (!/com\.apple\.healthkit Code=11\b/.test(error.message)) throw error;
}

export async function deleteExport(kind: ExportKind, id: string): Promise<void> {
  const filter = { metadata: { withMetadataKey: 'HKExternalUUID', value: id } };
  await Promise.all(
    EXPORT_IDENTIFIERS[kind]
      .filter(isWritable)
      .map((identifier) => deleteObjects(identifier, filter).catch(ignoreNoDataError)),
  );
}

export async function saveExport(record: HealthExport, version: number): Promise<void> {
  const time = new Date(record.timeMs);
  // The library's typed key `HKSyncIdentifier` is not the one that HealthKit replaces samples by.
  const createMetadata = (part: string): Record<string, string | number | boolean> => ({
    HKExternalUUID: record.id,
    HKWasUserEntered: true,
    HKMetadataKeySyncIdentifier: `${record.id}/${part}`,
    HKMetadataKeySyncVersion: version,
  });
  const metadata = createMetadata(record.kind);
  switch (record.kind) {
    case 'meal':
      // An edit can remove a nutrient, whose sample nothing would replace.
      await deleteExport(record.kind, record.id);
      for (const { name, value, unit } of listNutrientAmounts(
        record.nutrients,
        NUTRIENT_IDENTIFIERS,
      ))
        if (isWritable(name))
          await saveQuantitySample(name, unit, value, time, time, {
            ...createMetadata(name),
            HKFoodType: record.name,
          });
      break;
    case 'water':
      await saveQuantitySample(WATER_IDENTIFIER, 'mL', record.ml, time, time, metadata);
      break;
    case 'weight':
      await saveQuantitySample(
        QUANTITY_TYPES.weight.identifier,
        'kg',
        record.weightKg,
        time,
        time,
        metadata,
      );
      break;
    case 'workout':
      // Energy samples are omitted, because they would return in the daily active calories.
      await saveWorkoutSample(
        WORKOUT_TYPE_CODES[record.type],
        [],
        time,
        new Date(record.timeMs + record.durationMs),
        undefined,
        metadata,
      );
  }
}
