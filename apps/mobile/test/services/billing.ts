import { ServerBillingService } from '../../src/services/billing/ServerBillingService';
import type { BillingServices } from '../../src/services/billing/types';

export function createBillingTestServices(): BillingServices {
  return { createBillingService: (account) => new ServerBillingService(account) };
}
