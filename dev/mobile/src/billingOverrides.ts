import type { BillingServices } from '@tarelka/mobile/src/services/account/billing/types';
import { FakeBillingService } from './FakeBillingService';

export function createBillingOverrides(): Partial<BillingServices> {
  return { createBillingService: (account) => new FakeBillingService(account) };
}
