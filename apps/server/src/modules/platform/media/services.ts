import type { Settings } from '../../../settings';
import { createDiskMediaStore, type MediaStore } from './MediaStore';

export interface MediaServices {
  mediaStore: MediaStore;
}

export function createMediaServices(settings: Settings): MediaServices {
  return { mediaStore: createDiskMediaStore(settings.MEDIA_DIRECTORY) };
}
