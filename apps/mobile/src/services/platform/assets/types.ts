/** The base name of a `.catalog` file in packages/catalog/generated. */
export type TextAssetName = 'foods' | 'legal' | 'recipes' | 'workouts';

export interface AssetServices {
  /** Reads data that ships with the app outside the JavaScript bundle. */
  readTextAsset: (name: TextAssetName) => Promise<string>;
}
