import { FakeHealthSource } from '@tarelka/dev-fakes/FakeHealthSource';
import type { HealthServices } from '../../src/services/health/metrics/types';

export function createHealthTestServices(): HealthServices {
  return {
    healthSource: new FakeHealthSource({ getTime: () => Date.now() }),
    LoopingVideoPlayer: () => null,
  };
}
