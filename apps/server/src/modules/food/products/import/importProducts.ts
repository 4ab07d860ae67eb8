import { statSync } from 'node:fs';
import type { DatabasePool } from '../../../../database/connection';
import { StartupError } from '../../../../settings';
import { saveProducts } from '../repository';
import type { ProductRow } from '../tables';
import { writeInBatches } from './batches';
import { readOpenFoodFactsFile } from './openFoodFactsFile';
import type { Rejection, RejectionReason } from './productValidation';
import type { ReadProgressListener } from './sourceFile';
import { readUsdaDirectory } from './usdaDirectory';

export interface ImportReport {
  /** The file being read and the fraction (0-1) of it that was consumed. */
  position: { filePath: string; fraction: number };
  rowCount: number;
  insertedCount: number;
  updatedCount: number;
  /** Valid rows whose product is stored with the same, a newer or a preferred version. */
  unchangedCount: number;
  rejections: Partial<Record<RejectionReason, { count: number; firstReference: string }>>;
}

export function createImportReport(filePath: string): ImportReport {
  return {
    position: { filePath, fraction: 0 },
    rowCount: 0,
    insertedCount: 0,
    updatedCount: 0,
    unchangedCount: 0,
    rejections: {},
  };
}

/**
 * Imports the Open Food Facts file or FoodData Central directory at `sourcePath`, updating
 * `report` as it goes. Each batch commits by itself, so an interrupted run can be repeated.
 */
export async function importProducts(
  database: DatabasePool,
  sourcePath: string,
  report = createImportReport(sourcePath),
): Promise<ImportReport> {
  const stats = statSync(sourcePath, { throwIfNoEntry: false });
  if (!stats) throw new StartupError(`${sourcePath} does not exist`);
  if (/\.zip$/i.test(sourcePath))
    throw new StartupError(`${sourcePath} is a zip archive; unpack it and pass its directory`);

  const onProgress: ReadProgressListener = (filePath, fraction) => {
    report.position = { filePath, fraction };
  };
  function countRejection({ reason, reference }: Rejection): void {
    report.rowCount++;
    (report.rejections[reason] ??= { count: 0, firstReference: reference }).count++;
  }

  const results = stats.isDirectory()
    ? readUsdaDirectory(database, sourcePath, { onProgress, onMalformedRow: countRejection })
    : readOpenFoodFactsFile(sourcePath, onProgress);
  await writeInBatches(results, async (batch) => {
    const rows: ProductRow[] = [];
    for (const result of batch) {
      if ('reason' in result) countRejection(result);
      else rows.push(result);
    }
    const { insertedCount, updatedCount } = await saveProducts(database, rows);
    report.rowCount += rows.length;
    report.insertedCount += insertedCount;
    report.updatedCount += updatedCount;
    report.unchangedCount += rows.length - insertedCount - updatedCount;
  });
  // Merges the pending lists of the GIN indexes, which every search would otherwise scan.
  if (report.insertedCount + report.updatedCount > 0)
    await database.$client.query('vacuum analyze products');
  return report;
}
