import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { AssetServices } from '../../src/services/platform/assets/types';

const GENERATED_DIRECTORY = path.resolve(__dirname, '../../../../packages/catalog/generated');

export function createAssetTestServices(): AssetServices {
  return {
    readTextAsset: async (name) =>
      readFileSync(path.join(GENERATED_DIRECTORY, `${name}.catalog`), 'utf8'),
  };
}
