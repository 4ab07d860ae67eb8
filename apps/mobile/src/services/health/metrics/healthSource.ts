import type { HealthSource } from '@tarelka/core/health/metrics/HealthSource';
import { CodedError } from '@tarelka/core/platform/api/errors';

function rejectCall(): Promise<never> {
  return Promise.reject(new CodedError('health_read_failed', 'a browser has no health store'));
}

/** The source on the web. */
export const healthSource: HealthSource = {
  historyDayCount: 0,
  getProvider: () => Promise.resolve(null),
  getAvailability: () => Promise.resolve('unsupported'),
  listGrantedTypes: rejectCall,
  requestAccess: rejectCall,
  revokeAccess: rejectCall,
  openSettings: rejectCall,
  openInstallPage: rejectCall,
  readSamples: rejectCall,
  readDailyTotals: rejectCall,
  readEnergyBuckets: rejectCall,
  createChangeToken: rejectCall,
  readChanges: rejectCall,
  listWritableKinds: rejectCall,
  requestWriteAccess: rejectCall,
  writeRecord: rejectCall,
  deleteRecord: rejectCall,
};
