import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORIES = [
  'apps/server/dist',
  'apps/admin/dist',
  'apps/mobile/dist/_expo/static/js/android',
  'apps/mobile/dist/_expo/static/js/ios',
  'apps/mobile/dist/_expo/static/js/web',
];
const PRODUCT_SOURCE_PATTERN = /(^|\/)packages\/core\/src\//;
const DEVELOPMENT_SOURCE_PATTERN = /(^|\/)dev\/(fakes|mobile|server)\/|@tarelka\/dev-/;

/** Lists the source files named by every source map under `outputDirectory`. */
function listBundledSources(outputDirectory: string): string[] {
  return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.map'))
    .flatMap(
      (file) =>
        (
          JSON.parse(readFileSync(path.join(outputDirectory, file), 'utf8')) as {
            sources: string[];
          }
        ).sources,
    );
}

for (const outputDirectory of OUTPUT_DIRECTORIES) {
  const sources = listBundledSources(outputDirectory);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (!sources.some((source) => PRODUCT_SOURCE_PATTERN.test(source)))
    throw new Error(`${outputDirectory} has no source map that lists packages/core`);
  if (developmentSources.length > 0)
    throw new Error(`${outputDirectory} bundles ${developmentSources.join(', ')}`);
  console.log(`${outputDirectory}: ${sources.length} source files, none from dev/`);
}
