import type { CaptureServices } from '../../src/services/capture/types';

export function createCaptureTestServices(): CaptureServices {
  return {};
}
