const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const SOURCE_DIRECTORY = path.join(__dirname, '../src/i18n');
const OUTPUT_DIRECTORY = path.join(__dirname, '../generated');

function readNamespaces(language) {
  const directory = path.join(SOURCE_DIRECTORY, language);
  return Object.fromEntries(
    readdirSync(directory, { recursive: true })
      .filter((name) => name.endsWith('.json'))
      .map((name) => [
        path.basename(name, '.json'),
        JSON.parse(readFileSync(path.join(directory, name), 'utf8')),
      ]),
  );
}

/** Joins all translations into the asset that a phone reads at startup. */
function writeTranslationAsset() {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, 'translations.catalog'),
    JSON.stringify({ en: readNamespaces('en'), ru: readNamespaces('ru') }),
  );
}

exports.writeTranslationAsset = writeTranslationAsset;
if (require.main === module) writeTranslationAsset();
