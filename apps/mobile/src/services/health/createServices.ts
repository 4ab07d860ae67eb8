import { exerciseVideos } from './exerciseVideos';
import { healthSource } from './healthSource';
import type { HealthServices } from './types';

export function createHealthServices(): HealthServices {
  return { healthSource, exerciseVideos };
}
