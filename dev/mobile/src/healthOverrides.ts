import type { HealthServices } from '@tarelka/mobile/src/services/health/types';

export function createHealthOverrides(): Partial<HealthServices> {
  return {};
}
