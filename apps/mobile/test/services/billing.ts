import { ServerBillingService } from '../../src/services/account/billing/ServerBillingService';
import type { BillingServices } from '../../src/services/account/billing/types';

export function createBillingTestServices(): BillingServices {
  return { createBillingService: (account) => new ServerBillingService(account) };
}
