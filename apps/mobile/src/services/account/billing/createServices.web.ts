import { ServerBillingService } from './ServerBillingService';
import type { BillingServices } from './types';

export function createBillingServices(): BillingServices {
  return { createBillingService: (account) => new ServerBillingService(account) };
}
