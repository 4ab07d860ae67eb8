import type { CaptureServices } from './types';

export function createCaptureServices(): CaptureServices {
  return {};
}
