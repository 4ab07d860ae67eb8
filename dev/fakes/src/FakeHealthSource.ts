import {
  ENERGY_BUCKET_MINUTES,
  type EnergyBucket,
} from '@tarelka/core/health/metrics/energyBuckets';
import {
  EXPORT_KINDS,
  type ExportKind,
  type HealthExport,
} from '@tarelka/core/health/metrics/healthExports';
import type {
  HealthAvailability,
  HealthChanges,
  HealthProvider,
  HealthSource,
} from '@tarelka/core/health/metrics/HealthSource';
import {
  HEALTH_DATA_TYPES,
  type DailyTotalType,
  type DailyValue,
  type HealthDataType,
  type HealthSample,
  type RecordedType,
} from '@tarelka/core/health/metrics/samples';
import { MINUTE_MS, type Clock } from '@tarelka/core/platform/common/clock';
import {
  addDays,
  getLocalDate,
  listDates,
  type LocalDate,
} from '@tarelka/core/platform/common/dates';
import { sumBy } from '@tarelka/core/platform/common/numbers';
import { createSampleHealthDay } from './sampleHealthDay';

/** `notConnected` grants everything on request; `denied` refuses every request. */
export const HEALTH_SCENARIOS = [
  'full',
  'notConnected',
  'denied',
  'partial',
  'twoDays',
  'notInstalled',
  'unsupported',
  'iphone',
  'iphoneDenied',
] as const;
export type HealthScenario = (typeof HEALTH_SCENARIOS)[number];

/** The storage key under which the development app keeps its scenario. */
export const HEALTH_SCENARIO_KEY = 'tarelka.dev.health';

const FULL_DAY_COUNT = 35;
const PARTIAL_TYPES: HealthDataType[] = ['steps', 'restingHr'];
/** A watch, but no scale or thermometer. */
const IPHONE_TYPES = HEALTH_DATA_TYPES.filter(
  (type) => !['weight', 'bodyFat', 'leanMass', 'temp'].includes(type),
);
const DENIED_SCENARIOS: HealthScenario[] = ['denied', 'iphoneDenied'];

export class FakeHealthSource implements HealthSource {
  /** Includes the evening on which the first night starts. */
  readonly historyDayCount = FULL_DAY_COUNT + 1;
  readonly writtenRecords = new Map<string, HealthExport>();
  private isAccessAllowed: boolean | null = null;
  private isInstalled = false;
  private generated: { key: string; samples: HealthSample[] } = { key: '', samples: [] };

  constructor(
    private readonly clock: Clock,
    private readonly getScenario: () => HealthScenario | Promise<HealthScenario> = () => 'full',
  ) {}

  async getProvider(): Promise<HealthProvider> {
    return (await this.getScenario()).startsWith('iphone') ? 'appleHealth' : 'healthConnect';
  }

  async getAvailability(): Promise<HealthAvailability> {
    const scenario = await this.getScenario();
    if (scenario === 'unsupported') return 'unsupported';
    return scenario === 'notInstalled' && !this.isInstalled ? 'installRequired' : 'available';
  }

  async listGrantedTypes(): Promise<HealthDataType[]> {
    const scenario = await this.getScenario();
    const isAllowed =
      this.isAccessAllowed ?? (scenario !== 'notConnected' && scenario !== 'notInstalled');
    if (!isAllowed || DENIED_SCENARIOS.includes(scenario)) return [];
    if (scenario === 'iphone') return IPHONE_TYPES;
    return scenario === 'partial' ? PARTIAL_TYPES : [...HEALTH_DATA_TYPES];
  }

  async requestAccess(): Promise<void> {
    this.isAccessAllowed = true;
  }

  async revokeAccess(): Promise<void> {
    this.isAccessAllowed = false;
  }

  async listWritableKinds(): Promise<ExportKind[]> {
    return DENIED_SCENARIOS.includes(await this.getScenario()) ? [] : [...EXPORT_KINDS];
  }

  requestWriteAccess(): Promise<void> {
    return Promise.resolve();
  }

  async writeRecord(record: HealthExport): Promise<void> {
    this.writtenRecords.set(record.id, record);
  }

  async deleteRecord(_kind: ExportKind, id: string): Promise<void> {
    this.writtenRecords.delete(id);
  }

  openSettings(): Promise<void> {
    return Promise.resolve();
  }

  async openInstallPage(): Promise<void> {
    this.isInstalled = true;
  }

  async readSamples(type: RecordedType, startMs: number, endMs: number): Promise<HealthSample[]> {
    return (await this.listSamples(type)).filter(
      (sample) => sample.startMs >= startMs && sample.startMs < endMs,
    );
  }

  async readDailyTotals(
    type: DailyTotalType,
    startDate: LocalDate,
    endDate: LocalDate,
  ): Promise<DailyValue[]> {
    return (await this.listSamples(type)).filter(
      ({ date }) => date >= startDate && date <= endDate,
    );
  }

  /** Spreads the date's total over its elapsed time, with a peak during its exercise session. */
  async readEnergyBuckets(startMs: number, endMs: number): Promise<EnergyBucket[]> {
    const date = getLocalDate(startMs);
    const [total] = await this.readDailyTotals('activeKcal', date, date);
    const [exercise] = await this.readSamples('exercise', startMs, endMs);
    const bucketMs = ENERGY_BUCKET_MINUTES * MINUTE_MS;
    const length = Math.ceil((Math.min(endMs, this.clock.getTime()) - startMs) / bucketMs);
    const weights = Array.from({ length }, (_, index): number => {
      const timeMs = startMs + index * bucketMs;
      if (exercise && timeMs >= exercise.startMs && timeMs < exercise.endMs) return 250;
      return new Date(timeMs).getHours() >= 7 ? 10 : 1;
    });
    const kcalPerWeight = (total?.value ?? 0) / sumBy(weights, (weight) => weight);
    return weights.map((weight, index) => ({
      startMs: startMs + index * bucketMs,
      kcal: weight * kcalPerWeight,
    }));
  }

  /** A token expires when the date or the scenario changes, which makes the app read again. */
  async createChangeToken(): Promise<string> {
    return `${await this.getScenario()}:${getLocalDate(this.clock.getTime())}`;
  }

  async readChanges(_type: RecordedType, token: string): Promise<HealthChanges | null> {
    return token === (await this.createChangeToken())
      ? { upsertedSamples: [], deletedIds: [], nextToken: token }
      : null;
  }

  private async listSamples(type: HealthDataType): Promise<HealthSample[]> {
    const key = await this.createChangeToken();
    if (key !== this.generated.key) {
      const timeMs = this.clock.getTime();
      const today = getLocalDate(timeMs);
      const dayCount = (await this.getScenario()) === 'twoDays' ? 2 : FULL_DAY_COUNT;
      const startDate = addDays(today, 1 - dayCount);
      const samples = listDates(startDate, dayCount).flatMap((date) =>
        createSampleHealthDay(date, timeMs),
      );
      this.generated = { key, samples: samples.filter(({ date }) => date >= startDate) };
    }
    const samples = this.generated.samples.filter((sample) => sample.type === type);
    return type === 'hrv' && (await this.getProvider()) === 'appleHealth'
      ? samples.map((sample) => ({ ...sample, hrvMethod: 'sdnn' }))
      : samples;
  }
}
