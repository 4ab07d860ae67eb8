import type { RecipeImportServices } from '../../src/services/cooking/recipeImport/types';

export function createRecipeImportTestServices(): RecipeImportServices {
  return {
    pickImportFile: async () => null,
    readClipboardText: async () => '',
    subscribeToShares: () => () => undefined,
    videos: { readDurationSeconds: async () => 0, captureFrames: async () => [] },
    VideoPlayer: () => null,
  };
}
