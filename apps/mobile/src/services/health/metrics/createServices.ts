import { LoopingVideoPlayer } from '../workouts/LoopingVideoPlayer';
import { healthSource } from './healthSource';
import type { HealthServices } from './types';

export function createHealthServices(): HealthServices {
  return { healthSource, LoopingVideoPlayer };
}
