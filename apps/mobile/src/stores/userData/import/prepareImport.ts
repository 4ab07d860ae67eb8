import { FREE_LIMITS } from '@tarelka/core/account/premium/limits';
import type { UnitSystem } from '@tarelka/core/account/profile/profile';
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
} from '@tarelka/core/userData/import/records/buildImportRecords';
import type { DateOrder } from '@tarelka/core/userData/import/tables/dateCells';
import { countOwnRecipes } from '../../../repositories/cooking/recipes/recipeRepository';
import {
  listEntrySections,
  listRecordIds,
} from '../../../repositories/userData/import/recordPages';
import { readIsPremium } from '../../account/premium/paywallStore';
import { getCatalog } from '../../food/catalog/catalogStore';
import { getCurrentTime } from '../../platform/common/clockStore';
import { getServices } from '../../platform/common/servicesStore';
import { getSession } from '../../platform/sessions/sessionStore';
import { ensureCompleteHistory } from '../export/completeHistory';

export interface ImportQuestions {
  askDateOrder(example: string): Promise<DateOrder>;
  askUnitSystem(exampleWeight: number): Promise<UnitSystem>;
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
): Promise<ImportCandidates> {
  const session = getSession();
  const content = await readImportContent(
    file,
    questions.askDateOrder,
    scaleProgress(reportProgress, 0, 0.6),
  );
  const scopeIds = await ensureCompleteHistory(session);
  const environment = {
    registry: session.records.registry,
    scopeIds,
    timeMs: getCurrentTime(),
    getCatalog,
    askUnitSystem: questions.askUnitSystem,
  };
  return buildImportRecords(content, environment, scaleProgress(reportProgress, 0.6, 1));
}

async function readStoredData(candidates: ImportCandidates): Promise<StoredData> {
  const { records } = getSession();
  const { database } = records;
  const tables = new Set(candidates.records.map(({ table }) => table));
  const entries = tables.has('diaryEntries') ? await listEntrySections(database) : [];
  const recordIds = new Set<string>();
  for (const table of tables) {
    for (const { id } of table === 'diaryEntries' ? entries : await listRecordIds(database, table))
      recordIds.add(id);
  }
  const isLimited = tables.has('recipes') && !(await readIsPremium());
  const recipeCapacity = isLimited
    ? FREE_LIMITS.savedRecipes - (await countOwnRecipes(records))
    : Infinity;
  return { recordIds, entries, recipeCapacity };
}

export async function previewImport(
  candidates: ImportCandidates,
  reportProgress: ProgressReporter,
): Promise<ImportPlan> {
  return planImport(candidates, await readStoredData(candidates), reportProgress);
}
