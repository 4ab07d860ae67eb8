import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { AssetServices } from '../../src/services/platform/assets/types';

const GENERATED_DIRECTORY = path.resolve(__dirname, '../../../../packages/catalog/generated');
const TRANSLATIONS_PATH = path.resolve(__dirname, '../../generated/translations.catalog');

export function createAssetTestServices(): AssetServices {
  return {
    readTextAsset: async (name) =>
      readFileSync(path.join(GENERATED_DIRECTORY, `${name}.catalog`), 'utf8'),
    readTranslations: async () => JSON.parse(readFileSync(TRANSLATIONS_PATH, 'utf8')),
  };
}
