import type { LocalDate } from '../../platform/common/dates';
import type {
  DailyTotalType,
  DailyValue,
  HealthDataType,
  HealthSample,
  RecordedType,
} from './samples';

export type HealthAvailability = 'available' | 'installRequired' | 'unsupported';

export interface HealthChanges {
  upsertedSamples: HealthSample[];
  deletedIds: string[];
  nextToken: string;
}

/**
 * Read access to the device's health store. Calls reject with a CodedError whose code is
 * `health_permission_revoked`, `health_rate_limited` or `health_read_failed`.
 */
export interface HealthSource {
  /** The number of dates, today included, that can be read right after access is granted. */
  readonly historyDayCount: number;
  /** The read and permission methods require a preceding `available` result. */
  getAvailability(): Promise<HealthAvailability>;
  listGrantedTypes(): Promise<HealthDataType[]>;
  /** Shows the system's permission dialog. */
  requestAccess(): Promise<void>;
  revokeAccess(): Promise<void>;
  openSettings(): Promise<void>;
  openInstallPage(): Promise<void>;
  readSamples(type: RecordedType, startMs: number, endMs: number): Promise<HealthSample[]>;
  /** Totals without duplicates across devices; dates without data are omitted. */
  readDailyTotals(
    type: DailyTotalType,
    startDate: LocalDate,
    endDate: LocalDate,
  ): Promise<DailyValue[]>;
  /** Starts tracking the changes of `type` from now. */
  createChangeToken(type: RecordedType): Promise<string>;
  /** Resolves to null when `token` has expired. */
  readChanges(type: RecordedType, token: string): Promise<HealthChanges | null>;
}
