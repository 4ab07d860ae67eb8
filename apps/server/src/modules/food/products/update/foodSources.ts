import { DAY_MS } from '@tarelka/core/platform/common/clock';
import { MENUSTAT_YEAR } from '../import/menuStatFile';
import type { PublisherClient, RemoteFile } from './publisherClient';

const USDA_URL = 'https://fdc.nal.usda.gov';
const OPEN_FOOD_FACTS_URL = 'https://static.openfoodfacts.org/data';
const MENUSTAT_URL = 'https://dataverse.harvard.edu/api/access/datafile/6191167?format=original';

export interface Release extends RemoteFile {
  /** Versions of one source sort as text in the order of their publication. */
  version: string;
  /** For a delta, the version to which it applies. */
  baseVersion?: string;
  compression: 'zip' | 'gzip' | null;
}

export interface ReleaseQuery {
  client: PublisherClient;
  /** Empty when the source was never loaded. */
  loadedVersion: string;
  /** Selects the JSONL export of Open Food Facts instead of the smaller CSV export. */
  prefersJsonLines: boolean;
}

/** Lists the files that bring a source up to date, oldest first. */
type ReleaseLister = (query: ReleaseQuery) => Promise<Release[]>;

function createUsdaLister(dataType: 'branded' | 'survey' | 'foundation'): ReleaseLister {
  const namePrefix = `FoodData_Central_${dataType}_food_csv_`;
  return async ({ client }) => {
    const page = await (await client.sendRequest(`${USDA_URL}/download-datasets`)).text();
    const datePattern = new RegExp(String.raw`(?<=${namePrefix})\d{4}-\d\d-\d\d(?=\.zip)`, 'g');
    const version = page.match(datePattern)?.sort().at(-1);
    if (!version) throw new Error(`The USDA download page links to no ${namePrefix}*.zip`);
    return [
      { url: `${USDA_URL}/fdc-datasets/${namePrefix}${version}.zip`, version, compression: 'zip' },
    ];
  };
}

function formatUnixTime(seconds: string | undefined): string {
  return new Date(Number(seconds) * 1000).toISOString();
}

/** A version is the instant up to which edits are included. */
async function listOpenFoodFactsReleases(query: ReleaseQuery): Promise<Release[]> {
  const { client, loadedVersion } = query;
  const index = await (await client.sendRequest(`${OPEN_FOOD_FACTS_URL}/delta/index.txt`)).text();
  const deltas = [...index.matchAll(/openfoodfacts_products_(\d{10})_(\d{10})\.json\.gz/g)]
    .map(([name, startSeconds, endSeconds]) => ({
      url: `${OPEN_FOOD_FACTS_URL}/delta/${name}`,
      baseVersion: formatUnixTime(startSeconds),
      version: formatUnixTime(endSeconds),
      compression: 'gzip' as const,
    }))
    .sort((first, second) => first.version.localeCompare(second.version));
  if (deltas.some(({ baseVersion }) => baseVersion <= loadedVersion)) return deltas;

  const url = `${OPEN_FOOD_FACTS_URL}/${query.prefersJsonLines ? 'openfoodfacts-products.jsonl.gz' : 'en.openfoodfacts.org.products.csv.gz'}`;
  const { headers } = await client.sendRequest(url, { method: 'HEAD' });
  const modifiedTimeMs = Date.parse(headers.get('last-modified') ?? '');
  if (Number.isNaN(modifiedTimeMs)) throw new Error(`${url} has no Last-Modified header`);
  // An export takes hours to write, so it can lack the edits of its last day.
  const version = new Date(modifiedTimeMs - DAY_MS).toISOString();
  return [
    { url, version, compression: 'gzip' },
    ...deltas.filter((delta) => delta.version > version),
  ];
}

/** The small sources come first, so that a first run gives results early. */
export const FOOD_SOURCES = {
  'usda-fndds': createUsdaLister('survey'),
  'usda-foundation': createUsdaLister('foundation'),
  menustat: async () => [{ url: MENUSTAT_URL, version: String(MENUSTAT_YEAR), compression: null }],
  'usda-branded': createUsdaLister('branded'),
  'open-food-facts': listOpenFoodFactsReleases,
} satisfies Record<string, ReleaseLister>;
export type FoodSourceName = keyof typeof FOOD_SOURCES;
export const FOOD_SOURCE_NAMES = Object.keys(FOOD_SOURCES) as FoodSourceName[];
