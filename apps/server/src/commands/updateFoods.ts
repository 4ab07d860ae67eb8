import path from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { openDatabase } from '../database/connection';
import { formatResourceUsage } from '../modules/food/products/import/reportFormat';
import { refreshSearchIndex } from '../modules/food/products/search/vocabulary';
import { FOOD_SOURCE_NAMES } from '../modules/food/products/update/foodSources';
import { PublisherClient } from '../modules/food/products/update/publisherClient';
import { updateSource } from '../modules/food/products/update/updateSource';
import { runEntryPoint } from '../runEntryPoint';
import { databaseSettingsSchema, parseSettings, StartupError } from '../settings';

const PROGRESS_INTERVAL_MS = 2000;
const UPDATE_LOCK_KEY = 7_267_414;
/** One connection each for the lock, the USDA staging table and the writes. */
const POOL_SIZE = 3;
const USAGE = `Usage: npm run foods:update -- [OPTION...]
Downloads and loads the releases that this database does not have yet.

  --source NAME     Update only this source; repeat it or separate names with commas:
                    ${FOOD_SOURCE_NAMES.join(', ')}
  --directory PATH  Where downloads are kept until they are loaded (.data/food-downloads)
  --mirror URL      Request the publishers' paths from this address instead
  --jsonl           Use the 13 GB JSONL export of Open Food Facts instead of the 1.3 GB CSV
  --force           Load the newest complete releases again
  --help            Print this text`;

const optionsSchema = z.object({
  source: z
    .array(z.string())
    .transform((values) => values.flatMap((value) => value.split(',')))
    .pipe(z.array(z.enum(FOOD_SOURCE_NAMES)))
    .default(FOOD_SOURCE_NAMES),
  // npm runs scripts in the package root and passes the caller's directory as INIT_CWD.
  directory: z
    .string()
    .transform((directory) => path.resolve(process.env.INIT_CWD ?? '', directory))
    .default(path.resolve('.data/food-downloads')),
  mirror: z.url({ protocol: /^https?$/ }).optional(),
  jsonl: z.boolean().default(false),
  force: z.boolean().default(false),
  help: z.boolean().default(false),
});

function parseOptions(): z.output<typeof optionsSchema> {
  try {
    const { values } = parseArgs({
      options: {
        source: { type: 'string', multiple: true },
        directory: { type: 'string' },
        mirror: { type: 'string' },
        jsonl: { type: 'boolean' },
        force: { type: 'boolean' },
        help: { type: 'boolean' },
      },
    });
    return optionsSchema.parse(values);
  } catch (error) {
    const message = error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message;
    throw new StartupError(`${message}\n\n${USAGE}`);
  }
}

await runEntryPoint(async () => {
  const options = parseOptions();
  if (options.help) return console.log(USAGE);
  const { DATABASE_URL, CONTACT_EMAIL } = parseSettings(
    databaseSettingsSchema.extend({ CONTACT_EMAIL: z.email().optional() }),
    process.env,
  );
  const database = await openDatabase(DATABASE_URL, { size: POOL_SIZE });
  const lockClient = await database.$client.connect();
  const lock = await lockClient.query('select where pg_try_advisory_lock($1)', [UPDATE_LOCK_KEY]);
  if (!lock.rowCount) throw new StartupError('Another foods:update is running on this database');
  const userAgent = CONTACT_EMAIL ? `Tarelka/1.0 (${CONTACT_EMAIL})` : 'Tarelka/1.0';

  const failedSources: string[] = [];
  for (const source of new Set(options.source)) {
    let formatStatus = (): string => 'looking for new releases';
    const timer = setInterval(
      () => console.error(`${source}: ${formatStatus()}`),
      PROGRESS_INTERVAL_MS,
    );
    try {
      await updateSource(source, {
        database,
        clock: { getTime: Date.now },
        client: new PublisherClient(userAgent, options.mirror),
        downloadDirectory: options.directory,
        prefersJsonLines: options.jsonl,
        isForced: options.force,
        onMessage: console.log,
        onProgress: (formatter) => (formatStatus = formatter),
      });
    } catch (error) {
      failedSources.push(source);
      console.error(`${source}: ${(error as Error).message}`);
    } finally {
      clearInterval(timer);
    }
  }

  console.log('Refreshing the search index');
  await refreshSearchIndex(database);
  lockClient.release();
  await database.$client.end();
  console.log(formatResourceUsage());
  if (failedSources.length > 0)
    throw new StartupError(
      `Not updated: ${failedSources.join(', ')}. Run the command again to resume.`,
    );
});
