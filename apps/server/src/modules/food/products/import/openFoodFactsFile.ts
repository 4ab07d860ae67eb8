import { readTableRows } from './delimitedFile';
import { convertOpenFoodFactsRecord, OPEN_FOOD_FACTS_COLUMNS } from './openFoodFactsRecord';
import type { ImportResult } from './productValidation';
import { readLines, type ReadProgressListener, type SourceFile } from './sourceFile';

function parseJsonObject(line: string): Record<string, unknown> | null {
  try {
    return line.startsWith('{') ? (JSON.parse(line) as Record<string, unknown>) : null;
  } catch {
    return null;
  }
}

async function isJsonLinesFile(file: SourceFile): Promise<boolean> {
  if (/\.jsonl(\.gz)?$/i.test(file.path)) return true;
  for await (const line of readLines(file)) {
    if (line.trim()) return line.trim().startsWith('{');
  }
  return false;
}

/** Streams the object on each non-empty line; null is a line that holds anything else. */
async function* readJsonLines(
  file: SourceFile,
  onProgress: ReadProgressListener,
): AsyncGenerator<Record<string, unknown> | null> {
  for await (const line of readLines(file, onProgress)) {
    if (line.trim()) yield parseJsonObject(line.trim());
  }
}

/** Streams one result per record of an Open Food Facts CSV or JSONL export. */
export async function* readOpenFoodFactsFile(
  file: SourceFile,
  onProgress: ReadProgressListener,
): AsyncGenerator<ImportResult> {
  const records = (await isJsonLinesFile(file))
    ? readJsonLines(file, onProgress)
    : readTableRows(file, OPEN_FOOD_FACTS_COLUMNS, onProgress);
  let rowNumber = 0;
  for await (const record of records) {
    rowNumber++;
    yield record
      ? convertOpenFoodFactsRecord(record)
      : { reason: 'malformed row', reference: `row ${rowNumber}` };
  }
}
