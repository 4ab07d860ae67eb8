import type { Environment } from '../../settings';

export interface AiServices {}

export function createAiServices(_environment: Environment): AiServices {
  return {};
}
