// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- ambient modules cannot be imported
/// <reference path="./catalogAssets.d.ts" />
import foods from '@tarelka/catalog/generated/foods.catalog';
import legal from '@tarelka/catalog/generated/legal.catalog';
import recipes from '@tarelka/catalog/generated/recipes.catalog';
import workouts from '@tarelka/catalog/generated/workouts.catalog';
import { Asset } from 'expo-asset';
import { readAssetContent } from './readAssetContent';
import type { AssetServices, TextAssetName } from './types';

const ASSET_MODULES: Record<TextAssetName, number> = { foods, legal, recipes, workouts };

export function createAssetServices(): AssetServices {
  return { readTextAsset: (name) => readAssetContent(Asset.fromModule(ASSET_MODULES[name])) };
}
