import { FREE_LIMITS } from '@tarelka/core/account/premium/limits';
import {
  planImport,
  type ImportPlan,
  type StoredData,
} from '@tarelka/core/userData/import/importPlan';
import type { NamedFile } from '@tarelka/core/userData/import/importTypes';
import { enforceImportLimit } from '@tarelka/core/userData/import/limits';
import { scaleProgress, type ProgressReporter } from '@tarelka/core/userData/import/progress';
import { readImportContent } from '@tarelka/core/userData/import/readImportContent';
import {
  buildImportRecords,
  type ImportCandidates,
  type WeightSystem,
} from '@tarelka/core/userData/import/records/buildImportRecords';
import type { ColumnOverrides } from '@tarelka/core/userData/import/tables/layouts';
import type { ColumnQuestions } from '@tarelka/core/userData/import/tables/readTable';
import type { DateQuestions } from '@tarelka/core/userData/import/tables/resolveDates';
import { countOwnRecipes } from '../../../repositories/cooking/recipes/recipeRepository';
import { readStoredRecords } from '../../../repositories/userData/import/recordPages';
import { readIsPremium } from '../../account/premium/paywallStore';
import { getCatalog } from '../../food/catalog/catalogStore';
import { loadWorkoutBundle } from '../../health/workouts/workoutBundleStore';
import { getCurrentTime, getToday } from '../../platform/common/clockStore';
import { getServices } from '../../platform/common/servicesStore';
import { getSession } from '../../platform/sessions/sessionStore';
import { ensureCompleteHistory } from '../export/completeHistory';

export interface ImportQuestions extends ColumnQuestions, DateQuestions {
  askUnitSystem(exampleWeight: number, isLifted?: boolean): Promise<WeightSystem>;
}

/** Resolves to null if the user cancelled. An oversized file is refused before it is read. */
export async function pickFileToImport(): Promise<NamedFile | null> {
  const file = await getServices().pickDataFile();
  if (!file) return null;
  try {
    enforceImportLimit('fileBytes', file.byteCount ?? 0);
    return { name: file.name, bytes: await file.readBytes() };
  } finally {
    file.releaseCopy();
  }
}

export async function readImportCandidates(
  file: NamedFile,
  questions: ImportQuestions,
  reportProgress: ProgressReporter,
  overridesByFile?: ReadonlyMap<string, ColumnOverrides>,
): Promise<ImportCandidates> {
  const session = getSession();
  const content = await readImportContent(
    file,
    questions,
    scaleProgress(reportProgress, 0, 0.6),
    overridesByFile,
  );
  const scopeIds = await ensureCompleteHistory(session);
  const environment = {
    registry: session.records.registry,
    scopeIds,
    timeMs: getCurrentTime(),
    getCatalog,
    getExercises: async () => (await loadWorkoutBundle()).exercisesById,
    askUnitSystem: questions.askUnitSystem,
  };
  return buildImportRecords(content, environment, scaleProgress(reportProgress, 0.6, 1));
}

async function readStoredData(
  candidates: ImportCandidates,
  onPage: () => Promise<void>,
): Promise<StoredData> {
  const session = getSession();
  const { records, userId } = session;
  const scopeIds = await ensureCompleteHistory(session);
  const tables = new Set(candidates.records.map(({ table }) => table));
  if (tables.has('profiles')) tables.add('targetChanges');
  const storedRecords: StoredData['records'] = {};
  for (const table of tables)
    Object.assign(storedRecords, {
      [table]: await readStoredRecords(records, table, scopeIds, onPage),
    });
  const isLimited = tables.has('recipes') && !(await readIsPremium());
  const recipeCapacity = isLimited
    ? FREE_LIMITS.savedRecipes - (await countOwnRecipes(records))
    : Infinity;
  return {
    records: storedRecords,
    recipeCapacity,
    userId,
    today: getToday(),
    timeMs: getCurrentTime(),
  };
}

export async function previewImport(
  candidates: ImportCandidates,
  reportProgress: ProgressReporter,
): Promise<ImportPlan> {
  const stored = await readStoredData(candidates, () => reportProgress(0));
  return planImport(candidates, stored, reportProgress);
}
