import type { HealthSource } from '@tarelka/core/health/metrics/HealthSource';
import { CodedError } from '@tarelka/core/platform/api/errors';

function rejectCall(): Promise<never> {
  return Promise.reject(new CodedError('health_read_failed', 'Health Connect requires Android'));
}

/** The source on iOS and the web, which have no Health Connect. */
export const healthSource: HealthSource = {
  historyDayCount: 0,
  getAvailability: () => Promise.resolve('unsupported'),
  listGrantedTypes: rejectCall,
  requestAccess: rejectCall,
  revokeAccess: rejectCall,
  openSettings: rejectCall,
  openInstallPage: rejectCall,
  readSamples: rejectCall,
  readDailyTotals: rejectCall,
  createChangeToken: rejectCall,
  readChanges: rejectCall,
};
