import { FakeHealthSource } from '@tarelka/dev-fakes/FakeHealthSource';
import { getTestTime } from '@tarelka/dev-fakes/testTime';
import type { HealthServices } from '../../src/services/health/metrics/types';

export function createHealthTestServices(): HealthServices {
  return {
    healthSource: new FakeHealthSource({ getTime: getTestTime }),
    LoopingVideoPlayer: () => null,
  };
}
