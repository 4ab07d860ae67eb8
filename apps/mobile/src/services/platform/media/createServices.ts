import { openMediaFiles } from './mediaFiles';
import { photos } from './photos';
import type { MediaServices } from './types';

export function createMediaServices(): MediaServices {
  return { openMediaFiles, photos };
}
