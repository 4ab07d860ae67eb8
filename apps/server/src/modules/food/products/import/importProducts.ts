import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { runTransaction, type DatabasePool } from '../../../../database/connection';
import { StartupError } from '../../../../settings';
import { saveMenuItems } from '../menuRepository';
import { saveProducts, type SaveCounts } from '../repository';
import { menuItems } from '../tables';
import { writeInBatches } from './batches';
import { isMenuStatFile, readMenuStatFile } from './menuStatFile';
import { readOpenFoodFactsFile } from './openFoodFactsFile';
import type { ImportResult, Rejection, RejectionReason } from './productValidation';
import {
  createDiskFile,
  hasFileSignature,
  type ReadProgressListener,
  type SourceFile,
} from './sourceFile';
import { readUsdaTables } from './usdaTables';
import { openZipArchive } from './zipArchive';

/** A menu file with a smaller share of the stored item count is taken to be truncated. */
const MIN_MENU_SIZE_RATIO = 0.5;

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

export function countValidRows(report: ImportReport): number {
  return report.insertedCount + report.updatedCount + report.unchangedCount;
}

/** Lets an import continue where an earlier import of the same file stopped. */
export interface ImportCheckpoint {
  /** The number of leading records that are already stored. */
  recordCount: number;
  saveRecordCount(recordCount: number): Promise<void>;
}

function countRejection(report: ImportReport, { reason, reference }: Rejection): void {
  report.rowCount++;
  (report.rejections[reason] ??= { count: 0, firstReference: reference }).count++;
}

function createProgressListener(report: ImportReport): ReadProgressListener {
  return (filePath, fraction) => {
    report.position = { filePath, fraction };
  };
}

async function saveBatch<Row extends { id: string }>(
  report: ImportReport,
  batch: readonly (Row | Rejection)[],
  saveRows: (rows: Row[]) => Promise<SaveCounts>,
): Promise<void> {
  const rows: Row[] = [];
  for (const result of batch) {
    if ('reason' in result) countRejection(report, result);
    else rows.push(result);
  }
  const { insertedCount, updatedCount } = await saveRows(rows);
  report.rowCount += rows.length;
  report.insertedCount += insertedCount;
  report.updatedCount += updatedCount;
  report.unchangedCount += rows.length - insertedCount - updatedCount;
}

/** Replaces all menus in one transaction. */
function importMenus(
  database: DatabasePool,
  file: SourceFile,
  report: ImportReport,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const storedCount = (await transaction.delete(menuItems)).rowCount ?? 0;
    await writeInBatches(readMenuStatFile(file, createProgressListener(report)), (batch) =>
      saveBatch(report, batch, (items) => saveMenuItems(transaction, items)),
    );
    if (report.insertedCount < storedCount * MIN_MENU_SIZE_RATIO)
      throw new StartupError(
        `${file.path} has ${report.insertedCount} menu items, too few to replace the ${storedCount} stored ones`,
      );
  });
}

async function* readProducts(
  database: DatabasePool,
  sourcePath: string,
  report: ImportReport,
): AsyncGenerator<ImportResult> {
  const listeners = {
    onProgress: createProgressListener(report),
    onMalformedRow: (rejection: Rejection) => countRejection(report, rejection),
  };
  if (statSync(sourcePath).isDirectory()) {
    const files = readdirSync(sourcePath).map((name) =>
      createDiskFile(path.join(sourcePath, name)),
    );
    yield* readUsdaTables(database, { path: sourcePath, files }, listeners);
  } else if (await hasFileSignature(sourcePath, 'zip')) {
    const archive = await openZipArchive(sourcePath);
    try {
      yield* readUsdaTables(database, { path: sourcePath, files: archive.files }, listeners);
    } finally {
      archive.close();
    }
  } else yield* readOpenFoodFactsFile(createDiskFile(sourcePath), listeners.onProgress);
}

/**
 * Imports the Open Food Facts file, MenuStat file or FoodData Central download at `sourcePath`,
 * updating `report` as it goes. Each batch of products commits by itself.
 */
export async function importProducts(
  database: DatabasePool,
  sourcePath: string,
  report = createImportReport(sourcePath),
  checkpoint?: ImportCheckpoint,
): Promise<ImportReport> {
  const stats = statSync(sourcePath, { throwIfNoEntry: false });
  if (!stats) throw new StartupError(`${sourcePath} does not exist`);
  const file = createDiskFile(sourcePath);
  if (stats.isFile() && (await isMenuStatFile(file))) {
    await importMenus(database, file, report);
    return report;
  }
  let recordCount = 0;
  await writeInBatches(readProducts(database, sourcePath, report), async (batch) => {
    recordCount += batch.length;
    const isStored = recordCount <= (checkpoint?.recordCount ?? 0);
    await saveBatch(report, batch, (rows) => saveProducts(database, isStored ? [] : rows));
    if (!isStored) await checkpoint?.saveRecordCount(recordCount);
  });
  return report;
}
