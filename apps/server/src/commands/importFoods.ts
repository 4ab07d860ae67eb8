import path from 'node:path';
import { openDatabase } from '../database/connection';
import { createImportReport, importProducts } from '../modules/food/products/import/importProducts';
import { formatProgress, formatSummary } from '../modules/food/products/import/reportFormat';
import { runEntryPoint } from '../runEntryPoint';
import { databaseSettingsSchema, parseSettings, StartupError } from '../settings';

const PROGRESS_INTERVAL_MS = 2000;
const USAGE = `Usage: npm run foods:import -- PATH...
PATH is an Open Food Facts export (CSV or JSONL) or an unpacked USDA FoodData Central CSV
directory. Files may be gzipped.`;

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
    if (report.insertedCount + report.updatedCount + report.unchangedCount === 0)
      throw new StartupError(
        `${sourcePath} has no importable row. Expected UTF-8 CSV, or one JSON object per line.`,
      );
  }

  await database.$client.end();
  const peakMemoryMb = Math.round(process.resourceUsage().maxRSS / 1024);
  console.log(`Finished in ${process.uptime().toFixed(1)} s, peak memory ${peakMemoryMb} MB`);
});
