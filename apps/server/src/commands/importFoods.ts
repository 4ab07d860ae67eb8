import path from 'node:path';
import { openDatabase } from '../database/connection';
import {
  countValidRows,
  createImportReport,
  importProducts,
} from '../modules/food/products/import/importProducts';
import {
  formatProgress,
  formatResourceUsage,
  formatSummary,
} from '../modules/food/products/import/reportFormat';
import { refreshSearchIndex } from '../modules/food/products/search/vocabulary';
import { runEntryPoint } from '../runEntryPoint';
import { databaseSettingsSchema, parseSettings, StartupError } from '../settings';

const PROGRESS_INTERVAL_MS = 2000;
const USAGE = `Usage: npm run foods:import -- PATH...
PATH is an Open Food Facts export (CSV or JSONL), a MenuStat CSV file, or a USDA FoodData
Central CSV download (ZIP or directory). Files may be gzipped.`;

await runEntryPoint(async () => {
  const sourcePaths = process.argv.slice(2);
  if (sourcePaths.length === 0 || sourcePaths.some((argument) => argument.startsWith('-')))
    throw new StartupError(USAGE);
  const database = await openDatabase(
    parseSettings(databaseSettingsSchema, process.env).DATABASE_URL,
  );

  for (const sourcePath of sourcePaths) {
    console.log(`Importing ${sourcePath}`);
    const report = createImportReport(sourcePath);
    const timer = setInterval(() => console.error(formatProgress(report)), PROGRESS_INTERVAL_MS);
    try {
      // npm runs scripts in the package root and passes the caller's directory as INIT_CWD.
      await importProducts(database, path.resolve(process.env.INIT_CWD ?? '', sourcePath), report);
    } finally {
      clearInterval(timer);
      if (report.rowCount > 0) console.log(formatSummary(report));
    }
    if (countValidRows(report) === 0)
      throw new StartupError(
        `${sourcePath} has no importable row. Expected UTF-8 CSV, or one JSON object per line.`,
      );
    await refreshSearchIndex(database);
  }

  await database.$client.end();
  console.log(formatResourceUsage());
});
