import { getErrorCode } from '@tarelka/core/platform/api/errors';
import { groupBy, splitIntoChunks } from '@tarelka/core/platform/common/collections';
import type { ImportPlan } from '@tarelka/core/userData/import/importPlan';
import type { ProgressReporter } from '@tarelka/core/userData/import/progress';
import type { ImportRecord } from '@tarelka/core/userData/import/records/importRecord';
import {
  IMPORTS_TOPIC,
  insertImportBatch,
  listImports,
  revertImportBatch,
  type PastImport,
} from '../../../repositories/userData/import/importRepository';
import { getCurrentTime } from '../../platform/common/clockStore';
import { getServices } from '../../platform/common/servicesStore';
import { stagePhoto } from '../../platform/media/mediaActions';
import { getSession } from '../../platform/sessions/sessionStore';
import { defineLocalQuery } from '../../platform/sync/defineLocalQuery';

/** Each batch is one transaction, whose validation blocks the JavaScript thread. */
const BATCH_SIZE = 500;
const RECIPE_BATCH_SIZE = 25;

export const usePastImports = defineLocalQuery({
  topics: [IMPORTS_TOPIC],
  load: ({ database }) => listImports(database),
});

/** A recipe whose photo cannot be decoded is imported without it. */
async function attachPhoto(record: ImportRecord): Promise<ImportRecord> {
  if (record.table !== 'recipes' || !record.photoUrl) return record;
  try {
    return {
      ...record,
      values: { ...record.values, photoMediaIds: [await stagePhoto(record.photoUrl)] },
    };
  } catch (error) {
    if (getErrorCode(error) === 'media_unsupported') return record;
    throw error;
  }
}

/**
 * Saves the plan in batches. After an interruption the saved part can be undone, and importing
 * the file again adds the rest.
 */
export async function runImport(
  plan: ImportPlan,
  reportProgress: ProgressReporter,
): Promise<PastImport> {
  const { records } = getSession();
  const run = { id: getServices().createId(), source: plan.source, createdAtMs: getCurrentTime() };
  let savedCount = 0;
  for (const group of groupBy(plan.records, ({ table, scope }) => `${table}/${scope}`).values()) {
    const hasRecipes = group[0]?.table === 'recipes';
    for (const chunk of splitIntoChunks(group, hasRecipes ? RECIPE_BATCH_SIZE : BATCH_SIZE)) {
      await reportProgress(savedCount / plan.records.length);
      if (hasRecipes)
        for (const [index, record] of chunk.entries()) chunk[index] = await attachPhoto(record);
      await records.runWrite((writer) => insertImportBatch(writer, run, chunk));
      savedCount += chunk.length;
    }
  }
  return { ...run, recordCount: savedCount };
}

/** Deletes the records of the import, except those that were edited afterwards. */
export async function undoImport(importId: string): Promise<void> {
  const { records } = getSession();
  let revertedCount: number;
  do {
    revertedCount = await records.runWrite((writer) =>
      revertImportBatch(writer, importId, BATCH_SIZE),
    );
  } while (revertedCount > 0);
}
