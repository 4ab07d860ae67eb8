import { rm } from 'node:fs/promises';
import path from 'node:path';
import { finished } from 'node:stream/promises';
import type { Clock } from '@tarelka/core/platform/common/clock';
import { and, eq } from 'drizzle-orm';
import type { DatabasePool } from '../../../../database/connection';
import { StartupError } from '../../../../settings';
import {
  countValidRows,
  createImportReport,
  importProducts,
  type ImportCheckpoint,
} from '../import/importProducts';
import { formatProgress, formatSummary } from '../import/reportFormat';
import { createDiskFile, hasFileSignature } from '../import/sourceFile';
import { foodImportCheckpoints, foodReleases } from '../tables';
import { FOOD_SOURCES, type FoodSourceName, type Release, type ReleaseQuery } from './foodSources';

const BYTES_PER_MEGABYTE = 1_000_000;

export interface UpdateOptions extends Omit<ReleaseQuery, 'loadedVersion'> {
  database: DatabasePool;
  clock: Clock;
  downloadDirectory: string;
  /** Loads the newest complete release even when it is loaded already. */
  isForced: boolean;
  onMessage(message: string): void;
  /** Receives a function that describes the current step; it is called for every chunk. */
  onProgress(formatStatus: () => string): void;
}

/** Reads a gzipped file to its checksum. A ZIP is verified while it is staged, before any write. */
async function verifyDownload(filePath: string, { compression }: Release): Promise<void> {
  if (compression && !(await hasFileSignature(filePath, compression)))
    throw new StartupError(`${filePath} is not a ${compression} file`);
  if (compression !== 'gzip') return;
  await finished((await createDiskFile(filePath).openStream()).resume()).catch((error: Error) => {
    throw new StartupError(`Cannot read ${filePath}: ${error.message}`);
  });
}

async function loadCheckpoint(
  database: DatabasePool,
  source: FoodSourceName,
  fileName: string,
): Promise<ImportCheckpoint> {
  const [row] = await database
    .select()
    .from(foodImportCheckpoints)
    .where(
      and(eq(foodImportCheckpoints.source, source), eq(foodImportCheckpoints.fileName, fileName)),
    );
  return {
    recordCount: row?.recordCount ?? 0,
    async saveRecordCount(recordCount) {
      await database
        .insert(foodImportCheckpoints)
        .values({ source, fileName, recordCount })
        .onConflictDoUpdate({
          target: foodImportCheckpoints.source,
          set: { fileName, recordCount },
        });
    },
  };
}

async function loadRelease(
  source: FoodSourceName,
  release: Release,
  options: UpdateOptions,
): Promise<void> {
  const { database, client, onMessage, onProgress } = options;
  const formatSize = (byteCount: number | null): string =>
    byteCount === null ? '?' : (byteCount / BYTES_PER_MEGABYTE).toFixed(1);
  onMessage(`${source}: loading release ${release.version}`);
  const filePath = await client.downloadFile(
    release,
    path.join(options.downloadDirectory, source),
    (byteCount, totalByteCount) =>
      onProgress(() => `downloaded ${formatSize(byteCount)} of ${formatSize(totalByteCount)} MB`),
  );
  async function discardDownload(): Promise<void> {
    await database.delete(foodImportCheckpoints).where(eq(foodImportCheckpoints.source, source));
    await rm(filePath);
  }

  const report = createImportReport(filePath);
  try {
    onProgress(() => 'verifying the download');
    await verifyDownload(filePath, release);
    onProgress(() => formatProgress(report));
    const checkpoint = await loadCheckpoint(database, source, path.basename(filePath));
    await importProducts(database, filePath, report, checkpoint);
    // A delta can consist of products that have no nutrition facts yet.
    if (countValidRows(report) === 0 && !release.baseVersion)
      throw new StartupError(`${filePath} has no importable row`);
  } catch (error) {
    // A StartupError is a fault of the file. After any other error the next run reuses the file.
    if (error instanceof StartupError) await discardDownload();
    throw error;
  }
  const values = { version: release.version, loadedAt: new Date(options.clock.getTime()) };
  await database
    .insert(foodReleases)
    .values({ source, ...values })
    .onConflictDoUpdate({ target: foodReleases.source, set: values });
  await discardDownload();
  onMessage(formatSummary(report));
}

/** Downloads and imports the releases of `source` that are newer than the loaded one. */
export async function updateSource(source: FoodSourceName, options: UpdateOptions): Promise<void> {
  const [loaded] = await options.database
    .select()
    .from(foodReleases)
    .where(eq(foodReleases.source, source));
  const loadedVersion = loaded && !options.isForced ? loaded.version : '';
  const releases: Release[] = await FOOD_SOURCES[source]({ ...options, loadedVersion });
  const newReleases = releases.filter(({ version }) => version > loadedVersion);
  if (newReleases.length === 0) options.onMessage(`${source}: up to date (${loadedVersion})`);
  for (const release of newReleases) await loadRelease(source, release, options);
}
