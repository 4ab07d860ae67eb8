import type {
  HealthAvailability,
  HealthChanges,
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
import type { Clock } from '@tarelka/core/platform/common/clock';
import {
  addDays,
  getLocalDate,
  listDates,
  type LocalDate,
} from '@tarelka/core/platform/common/dates';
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
] as const;
export type HealthScenario = (typeof HEALTH_SCENARIOS)[number];

/** The storage key under which the development app keeps its scenario. */
export const HEALTH_SCENARIO_KEY = 'tarelka.dev.health';

const FULL_DAY_COUNT = 35;
const PARTIAL_TYPES: HealthDataType[] = ['steps', 'restingHr'];

export class FakeHealthSource implements HealthSource {
  /** Includes the evening on which the first night starts. */
  readonly historyDayCount = FULL_DAY_COUNT + 1;
  private isAccessAllowed: boolean | null = null;
  private isInstalled = false;
  private generated: { key: string; samples: HealthSample[] } = { key: '', samples: [] };

  constructor(
    private readonly clock: Clock,
    private readonly getScenario: () => HealthScenario | Promise<HealthScenario> = () => 'full',
  ) {}

  async getAvailability(): Promise<HealthAvailability> {
    const scenario = await this.getScenario();
    if (scenario === 'unsupported') return 'unsupported';
    return scenario === 'notInstalled' && !this.isInstalled ? 'installRequired' : 'available';
  }

  async listGrantedTypes(): Promise<HealthDataType[]> {
    const scenario = await this.getScenario();
    const isAllowed =
      this.isAccessAllowed ?? (scenario !== 'notConnected' && scenario !== 'notInstalled');
    if (!isAllowed || scenario === 'denied') return [];
    return scenario === 'partial' ? PARTIAL_TYPES : [...HEALTH_DATA_TYPES];
  }

  async requestAccess(): Promise<void> {
    this.isAccessAllowed = true;
  }

  async revokeAccess(): Promise<void> {
    this.isAccessAllowed = false;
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
    return this.generated.samples.filter((sample) => sample.type === type);
  }
}
