import { convertWeightToKg } from '../../../account/profile/bodyUnits';
import type { UnitSystem } from '../../../account/profile/profile';
import type { Catalog } from '../../../food/catalog/catalogTypes';
import type { Exercise } from '../../../health/workouts/exercise';
import { type SyncRegistry } from '../../../platform/sync/registry';
import type { SkippedItem, SourceApp } from '../importTypes';
import { visitInBatches, type ProgressReporter } from '../progress';
import type { ImportContent } from '../readImportContent';
import { POUNDS_PER_STONE } from '../tables/rowValues';
import type { SourceWeight } from '../tables/weightRows';
import { buildActivityRecords } from '../workouts/activityRecords';
import { createEntryConverter } from './entryRecords';
import type { ImportRecord, ScopeIds, TableRecord } from './importRecord';
import { convertRecipe } from './recipeRecords';
import { createRecordRestorer, describeExportedItem, listExportedItems } from './restoredRecords';

export type WeightSystem = UnitSystem | 'stones';

export function convertToKilograms(value: number, system: WeightSystem): number {
  return system === 'stones'
    ? convertWeightToKg(value * POUNDS_PER_STONE, 'imperial')
    : convertWeightToKg(value, system);
}

export interface RecordEnvironment {
  registry: SyncRegistry;
  scopeIds: ScopeIds;
  timeMs: number;
  /** Called only for a file with recipes. */
  getCatalog(): Promise<Catalog>;
  /** Called only for a file with sets. */
  getExercises(): Promise<ReadonlyMap<string | null, Exercise>>;
  /** Called only when the file does not name the unit of a weight. */
  askUnitSystem(exampleWeight: number, isLifted?: boolean): Promise<WeightSystem>;
}

/** The user's choices in the preview. */
export interface ImportOptions {
  /** The file's version wins where the account has another one. */
  replacesConflicts: boolean;
  /** Records that the user deleted are added again. */
  restoresDeleted: boolean;
}

/** The valid records of a file, before they are compared with the stored ones. */
export interface ImportCandidates extends Pick<ImportContent, 'photos' | 'tableColumns'> {
  source: SourceApp;
  options: ImportOptions;
  records: ImportRecord[];
  skippedItems: SkippedItem[];
}

function convertWeight(
  weight: SourceWeight,
  { registry, scopeIds }: RecordEnvironment,
  unitSystem: WeightSystem,
): TableRecord<'weights'> {
  const { date, value, kilogramsPerUnit, rowNumber } = weight;
  const weightKg =
    kilogramsPerUnit === null ? convertToKilograms(value, unitSystem) : value * kilogramsPerUnit;
  return {
    table: 'weights',
    id: registry.deriveId(scopeIds.user, 'weights', { date, weightKg }),
    scope: 'user',
    values: { date, weightKg },
    origin: { rowNumber, text: `${date} · ${value}` },
  };
}

export async function buildImportRecords(
  content: ImportContent,
  environment: RecordEnvironment,
  reportProgress: ProgressReporter,
): Promise<ImportCandidates> {
  const { registry, scopeIds, timeMs } = environment;
  const records: ImportRecord[] = [];
  const skippedItems = [...content.skippedItems];
  function addRecord(record: ImportRecord): void {
    if (registry.tables[record.table].schema.safeParse(record.values).success) records.push(record);
    else skippedItems.push({ ...record.origin, reason: 'outOfRange' });
  }

  const unitlessWeight = content.weights.find(({ kilogramsPerUnit }) => kilogramsPerUnit === null);
  const unitSystem = unitlessWeight
    ? await environment.askUnitSystem(unitlessWeight.value)
    : 'metric';
  const convertEntry = createEntryConverter(scopeIds.user);
  await visitInBatches(content.entries, reportProgress, (entry) => addRecord(convertEntry(entry)));
  await visitInBatches(content.weights, reportProgress, (weight) =>
    addRecord(convertWeight(weight, environment, unitSystem)),
  );
  const askUnitSystem = async (example: number): Promise<UnitSystem> =>
    (await environment.askUnitSystem(example, true)) === 'metric' ? 'metric' : 'imperial';
  const activities = await buildActivityRecords(
    content.sets,
    { ...environment, askUnitSystem },
    reportProgress,
    (item) => skippedItems.push(item),
  );
  await visitInBatches(activities, reportProgress, addRecord);
  if (content.recipes.length > 0) {
    const catalog = await environment.getCatalog();
    await visitInBatches(
      content.recipes,
      reportProgress,
      (recipe) => addRecord(convertRecipe(recipe, scopeIds.user, catalog, timeMs)),
      1,
    );
  }
  for (const document of content.exportDocuments) {
    const restoreRecord = createRecordRestorer(registry, document, scopeIds, content.photos);
    await visitInBatches(listExportedItems(registry, document), reportProgress, (item) => {
      const record = restoreRecord(item);
      if (record) records.push(record);
      else skippedItems.push({ reason: 'invalidRecord', text: describeExportedItem(item) });
    });
  }
  const { source, photos, tableColumns, exportDocuments } = content;
  const options = {
    // In the account that made the export, a differing record is the newer one.
    replacesConflicts: exportDocuments.some(({ account }) => account.id !== scopeIds.user),
    restoresDeleted: exportDocuments.length > 0,
  };
  return { source, records, skippedItems, photos, tableColumns, options };
}
