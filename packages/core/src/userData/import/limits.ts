import { ImportError } from './importTypes';

const MEBIBYTE = 1024 * 1024;

export const IMPORT_LIMITS = {
  fileBytes: 200 * MEBIBYTE,
  /** Total over all members and nesting levels of one archive. */
  extractedBytes: 500 * MEBIBYTE,
  /** Extracted bytes per byte of the file, counted above `RATIO_EXEMPT_BYTES`. */
  compressionRatio: 100,
  memberCount: 20_000,
  /** A zipped Paprika export has three levels: ZIP, ZIP and gzip. */
  archiveDepth: 3,
  rowCount: 500_000,
  rowLength: 256 * 1024,
  recipeCount: 10_000,
};
export const RATIO_EXEMPT_BYTES = 32 * MEBIBYTE;

export function enforceImportLimit(limit: keyof typeof IMPORT_LIMITS, value: number): void {
  if (value > IMPORT_LIMITS[limit]) {
    throw new ImportError(
      'data_file_too_large',
      `${limit} is ${Math.ceil(value)}; the limit is ${IMPORT_LIMITS[limit]}`,
    );
  }
}
