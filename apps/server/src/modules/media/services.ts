import type { Settings } from '../../settings';

export interface MediaServices {}

export function createMediaServices(_settings: Settings): MediaServices {
  return {};
}
