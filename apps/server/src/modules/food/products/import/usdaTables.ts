import path from 'node:path';
import type { DatabasePool } from '../../../../database/connection';
import { StartupError } from '../../../../settings';
import { writeInBatches } from './batches';
import { readTableRows, type TableRow } from './delimitedFile';
import type { ImportResult, Rejection } from './productValidation';
import type { ReadProgressListener, SourceFile } from './sourceFile';
import { readCount } from './sourceValues';
import {
  convertUsdaRecord,
  IMPORTED_NUTRIENT_IDS,
  USDA_TABLES,
  type UsdaTableName,
} from './usdaRecord';

const REQUIRED_TABLES: readonly UsdaTableName[] = ['food', 'food_nutrient'];

/** PostgreSQL joins the tables on disk, so neither their size nor their row order matters. */
const CREATE_STAGING_TABLE = `
  create temporary table usda_rows (row_index bigserial, fdc_id bigint, is_food boolean, content text)`;
const INSERT_STAGED_ROWS = `
  insert into usda_rows (fdc_id, is_food, content)
  select * from unnest($1::bigint[], $2::boolean[], string_to_array($3, chr(10)))`;
const DECLARE_FOOD_CURSOR = `
  declare usda_foods cursor with hold for
  select '[' || string_agg(content, ',' order by row_index) || ']' as content
  from usda_rows group by fdc_id having bool_or(is_food) order by fdc_id desc`;

type StagedRow = [table: UsdaTableName, row: TableRow];

interface ReadListeners {
  onProgress: ReadProgressListener;
  onMalformedRow: (rejection: Rejection) => void;
}

/** The files of a ZIP archive or a directory. */
interface UsdaDownload {
  path: string;
  files: readonly SourceFile[];
}

function findTableFiles(download: UsdaDownload): { table: UsdaTableName; file: SourceFile }[] {
  return (Object.keys(USDA_TABLES) as UsdaTableName[]).flatMap((table) => {
    const file = download.files.find(
      (candidate) => path.basename(candidate.path, '.gz') === `${table}.csv`,
    );
    if (file) return [{ table, file }];
    if (!REQUIRED_TABLES.includes(table)) return [];
    throw new StartupError(
      `${download.path} has no ${table}.csv or ${table}.csv.gz. ` +
        'Expected a FoodData Central CSV download.',
    );
  });
}

async function* readStagedRows(
  download: UsdaDownload,
  listeners: ReadListeners,
): AsyncGenerator<StagedRow> {
  for (const { table, file } of findTableFiles(download)) {
    let rowNumber = 0;
    for await (const row of readTableRows(file, USDA_TABLES[table], listeners.onProgress)) {
      rowNumber++;
      if (!row || !readCount(row.fdc_id))
        listeners.onMalformedRow({
          reason: 'malformed row',
          reference: `${table} row ${rowNumber}`,
        });
      else if (table !== 'food_nutrient' || IMPORTED_NUTRIENT_IDS.has(Number(row.nutrient_id)))
        yield [table, row];
    }
  }
}

/** Streams one result per food of a FoodData Central CSV download. */
export async function* readUsdaTables(
  database: DatabasePool,
  download: UsdaDownload,
  listeners: ReadListeners,
): AsyncGenerator<ImportResult> {
  const client = await database.$client.connect();
  try {
    await client.query(CREATE_STAGING_TABLE);
    let foodCount = 0;
    await writeInBatches(readStagedRows(download, listeners), (batch) => {
      foodCount += batch.filter(([table]) => table === 'food').length;
      return client.query(INSERT_STAGED_ROWS, [
        batch.map(([, row]) => readCount(row.fdc_id)),
        batch.map(([table]) => table === 'food'),
        batch.map((stagedRow) => JSON.stringify(stagedRow)).join('\n'),
      ]);
    });
    await client.query(DECLARE_FOOD_CURSOR);
    for (let fetchedCount = 0; ;) {
      const { rows } = await client.query<{ content: string }>('fetch 1000 from usda_foods');
      if (rows.length === 0) return;
      listeners.onProgress(download.path, (fetchedCount += rows.length) / foodCount);
      for (const { content } of rows) {
        const stagedRows = JSON.parse(content) as StagedRow[];
        yield convertUsdaRecord((name) =>
          stagedRows.filter(([table]) => table === name).map(([, row]) => row),
        );
      }
    }
  } finally {
    // Destroying the connection drops the temporary table and the cursor.
    client.release(true);
  }
}
