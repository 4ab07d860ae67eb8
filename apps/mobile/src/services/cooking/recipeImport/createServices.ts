import { getStringAsync } from 'expo-clipboard';
import { pickImportFile } from './filePicker';
import { subscribeToShares } from './incomingShares';
import type { RecipeImportServices } from './types';
import { VideoPlayer } from './VideoPlayer';
import { videos } from './videos';

export function createRecipeImportServices(): RecipeImportServices {
  return {
    pickImportFile,
    readClipboardText: getStringAsync,
    subscribeToShares,
    videos,
    VideoPlayer,
  };
}
