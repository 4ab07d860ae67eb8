import type { BillingServices } from '../../src/services/billing/types';

export function createBillingTestServices(): BillingServices {
  return {};
}
