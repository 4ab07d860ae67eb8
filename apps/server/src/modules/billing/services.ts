import type { Environment } from '../../settings';

export interface BillingServices {}

export function createBillingServices(_environment: Environment): BillingServices {
  return {};
}
