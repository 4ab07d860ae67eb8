import type { HealthSource } from '@tarelka/core/health/HealthSource';

export interface HealthServices {
  healthSource: HealthSource;
}
