import type { LocalDate } from '../../platform/common/dates';
import type { EnergyBucket } from './energyBuckets';
import type { ExportKind, HealthExport } from './healthExports';
import type {
  DailyTotalType,
  DailyValue,
  HealthDataType,
  HealthSample,
  RecordedType,
} from './samples';

export type HealthProvider = 'healthConnect' | 'appleHealth';
export type HealthAvailability = 'available' | 'installRequired' | 'unsupported';

export interface HealthChanges {
  upsertedSamples: HealthSample[];
  deletedIds: string[];
  nextToken: string;
}

/**
 * Access to the device's health store. Calls reject with a CodedError whose code is
 * `health_permission_revoked`, `health_rate_limited` or `health_read_failed`.
 */
export interface HealthSource {
  /** The number of dates, today included, that can be read right after access is granted. */
  readonly historyDayCount: number;
  getProvider(): Promise<HealthProvider | null>;
  /** The read, write and permission methods require a preceding `available` result. */
  getAvailability(): Promise<HealthAvailability>;
  /** HealthKit hides which reads are granted, so it lists the types that have data. */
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
  /** The active energy of a time range of up to one day, without duplicates across devices. */
  readEnergyBuckets(startMs: number, endMs: number): Promise<EnergyBucket[]>;
  /** Starts tracking the changes of `type` from now. */
  createChangeToken(type: RecordedType): Promise<string>;
  /** Resolves to null when `token` has expired. */
  readChanges(type: RecordedType, token: string): Promise<HealthChanges | null>;
  listWritableKinds(): Promise<ExportKind[]>;
  requestWriteAccess(kind: ExportKind): Promise<void>;
  /** Inserts `record`, or replaces the one with its id and a lower `version`. No read returns it. */
  writeRecord(record: HealthExport, version: number): Promise<void>;
  /** Succeeds when the record does not exist. */
  deleteRecord(kind: ExportKind, id: string): Promise<void>;
}
