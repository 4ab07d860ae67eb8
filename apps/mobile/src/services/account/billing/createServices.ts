import * as iap from 'expo-iap';
import { Platform } from 'react-native';
import { StoreBillingService } from './StoreBillingService';
import type { BillingServices } from './types';

export function createBillingServices(): BillingServices {
  const store = Platform.OS === 'ios' ? 'apple' : 'google';
  return { createBillingService: (account) => new StoreBillingService(account, store, iap) };
}
