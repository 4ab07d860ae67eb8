import { groupBy, splitIntoChunks } from '@tarelka/core/platform/common/collections';
import type { ImportPlan } from '@tarelka/core/userData/import/importPlan';
import type { ProgressReporter } from '@tarelka/core/userData/import/progress';
import {
  IMPORTS_TOPIC,
  insertImportBatch,
  listImports,
  revertImportBatch,
  type PastImport,
} from '../../../repositories/userData/import/importRepository';
import { getCurrentTime } from '../../platform/common/clockStore';
import { getServices } from '../../platform/common/servicesStore';
import { getSession } from '../../platform/sessions/sessionStore';
import { defineLocalQuery } from '../../platform/sync/defineLocalQuery';
import { createPhotoAttacher } from './importPhotos';

/** Each batch is one transaction, whose validation blocks the JavaScript thread. */
const BATCH_SIZE = 500;
const RECIPE_BATCH_SIZE = 25;
/** Screens reload and the push starts once, after the last batch. */
const BULK_WRITE = { isPublishDeferred: true };

export const usePastImports = defineLocalQuery({
  topics: [IMPORTS_TOPIC],
  load: ({ database }) => listImports(database),
});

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
  const attachPhotos = createPhotoAttacher(plan.photos);
  let savedCount = 0;
  try {
    for (const group of groupBy(plan.records, ({ table, scope }) => `${table}/${scope}`).values()) {
      const hasRecipes = group[0]?.table === 'recipes';
      for (const chunk of splitIntoChunks(group, hasRecipes ? RECIPE_BATCH_SIZE : BATCH_SIZE)) {
        await reportProgress(savedCount / plan.records.length);
        for (const [index, record] of chunk.entries())
          chunk[index] = await attachPhotos(record, () =>
            reportProgress((savedCount + index) / plan.records.length),
          );
        await records.runWrite((writer) => insertImportBatch(writer, run, chunk), BULK_WRITE);
        savedCount += chunk.length;
      }
    }
  } finally {
    records.database.publishChanges();
  }
  return { ...run, recordCount: savedCount };
}

/** Deletes what the import added and restores what it replaced, except records edited since. */
export async function undoImport(importId: string): Promise<void> {
  const { records } = getSession();
  let revertedCount: number;
  try {
    do {
      revertedCount = await records.runWrite(
        (writer) => revertImportBatch(writer, importId, BATCH_SIZE),
        BULK_WRITE,
      );
    } while (revertedCount > 0);
  } finally {
    records.database.publishChanges();
  }
}
