import type { BillingServices } from '@tarelka/mobile/src/services/billing/types';

export function createBillingOverrides(): Partial<BillingServices> {
  return {};
}
