import { randomUUID } from 'node:crypto';
import { SAMPLE_PROFILE } from '@tarelka/dev-fakes/sampleRecords/profile';
import { insertProfile } from '../src/repositories/diary/targets/targetRepository';
import type { AppServices } from '../src/services/platform/common/AppServices';
import {
  openAccountRecords,
  writeCredentials,
} from '../src/services/platform/sessions/accountStorage';
import { installServices } from '../src/stores/platform/common/servicesStore';
import { useSessionStore } from '../src/stores/platform/sessions/sessionStore';
import { createTestServices } from './createTestServices';

/** Prepares a device with stored credentials and a profile, on which the app has not started. */
export async function openOfflineAccount(overrides: Partial<AppServices> = {}) {
  const services = createTestServices(overrides);
  const userId = randomUUID();
  installServices(services);
  useSessionStore.setState(useSessionStore.getInitialState());
  await writeCredentials(services, { userId, token: randomUUID() });
  const records = await openAccountRecords(services, userId);
  await records.runWrite((writer) => insertProfile(writer, SAMPLE_PROFILE, '2026-01-01'));
  return { services, records };
}
