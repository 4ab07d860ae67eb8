import {
  listSessionsEndpoint,
  revokeSessionEndpoint,
  signOutEndpoint,
  type DeviceSession,
} from '@tarelka/core/platform/sessions/endpoints';
import { isNotFound, reloadQueries, useEndpointQuery } from '../api/serverQueries';
import type { QueryResult } from '../sync/defineLocalQuery';
import { getSession } from './sessionStore';

export function useDeviceSessions(): QueryResult<{ items: DeviceSession[] }> {
  return useEndpointQuery(listSessionsEndpoint, {});
}

export async function signOutDevice(id: string): Promise<void> {
  try {
    await getSession().api.callEndpoint(revokeSessionEndpoint, { params: { id } });
  } catch (error) {
    if (!isNotFound(error)) throw error;
  }
  await reloadQueries(listSessionsEndpoint);
}

export async function signOutOtherDevices(): Promise<void> {
  await getSession().api.callEndpoint(signOutEndpoint, { body: { sessions: 'others' } });
  await reloadQueries(listSessionsEndpoint);
}
