import '@expo/metro-runtime';
import { registerApp } from '@tarelka/mobile/src/Root';
import { createAppServices } from '@tarelka/mobile/src/services/shell/startup/createAppServices';
import { getApiUrl } from './src/apiUrl';
import { createBillingOverrides } from './src/billingOverrides';
import { createHealthOverrides } from './src/healthOverrides';
import { createRemindersOverrides } from './src/remindersOverrides';

const services = createAppServices(getApiUrl());

registerApp({
  ...services,
  ...createBillingOverrides(),
  ...createHealthOverrides(),
  ...createRemindersOverrides(),
});
