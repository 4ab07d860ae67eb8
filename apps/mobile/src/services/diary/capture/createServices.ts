import { camera } from './camera';
import { speech } from './speech';
import type { CaptureServices } from './types';

export function createCaptureServices(): CaptureServices {
  return { camera, speech };
}
