import type { BillingServices } from './types';

export function createBillingServices(): BillingServices {
  return {};
}
