import type { MediaServices } from './types';

export function createMediaServices(): MediaServices {
  return {};
}
