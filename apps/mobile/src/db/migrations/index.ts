import { syncMigration } from './001_sync';
import { diaryMigration } from './002_diary';
import { mediaMigration } from './003_media';
import { barcodesMigration } from './004_barcodes';
import { recipesMigration } from './005_recipes';
import { planningMigration } from './006_planning';
import { healthMigration } from './007_health';
import { workoutsMigration } from './008_workouts';
import { remindersMigration } from './009_reminders';
import { progressMigration } from './010_progress';
import { userDataMigration } from './011_userData';
import { phraseCorrectionsMigration } from './012_phraseCorrections';
import { labelScansMigration } from './013_labelScans';
import { targetChangesMigration } from './014_targetChanges';
import { healthDetailsMigration } from './015_healthDetails';
import { eatersMigration } from './016_eaters';
import { savedMealsMigration } from './017_savedMeals';
import { energyBucketsMigration } from './018_energyBuckets';
import { exerciseLogsMigration } from './019_exerciseLogs';
import { computedCoachMigration } from './020_computedCoach';
import { replacedRecordsMigration } from './021_replacedRecords';
import { loggedProductsMigration } from './022_loggedProducts';

/** Append only: a script's position is its schema version. */
export const migrations: readonly string[] = [
  syncMigration,
  diaryMigration,
  mediaMigration,
  barcodesMigration,
  recipesMigration,
  planningMigration,
  healthMigration,
  workoutsMigration,
  remindersMigration,
  progressMigration,
  userDataMigration,
  phraseCorrectionsMigration,
  labelScansMigration,
  targetChangesMigration,
  healthDetailsMigration,
  eatersMigration,
  savedMealsMigration,
  energyBucketsMigration,
  exerciseLogsMigration,
  computedCoachMigration,
  replacedRecordsMigration,
  loggedProductsMigration,
];
