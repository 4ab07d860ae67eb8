import type { HealthServices } from './types';

export function createHealthServices(): HealthServices {
  return {};
}
