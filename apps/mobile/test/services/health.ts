import type { HealthServices } from '../../src/services/health/types';

export function createHealthTestServices(): HealthServices {
  return {};
}
