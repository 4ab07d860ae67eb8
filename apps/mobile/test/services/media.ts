import type { MediaServices } from '../../src/services/media/types';

export function createMediaTestServices(): MediaServices {
  return {};
}
