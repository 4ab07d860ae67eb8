import { packEnergyBuckets } from '@tarelka/core/health/metrics/energyBuckets';
import type { HealthChanges, HealthSource } from '@tarelka/core/health/metrics/HealthSource';
import {
  createDailyTotalSample,
  getDayStartMs,
  isDailyTotalType,
  type HealthDataType,
  type HealthSample,
} from '@tarelka/core/health/metrics/samples';
import { getErrorCode } from '@tarelka/core/platform/api/errors';
import { addDays, type LocalDate } from '@tarelka/core/platform/common/dates';
import type { ChangeTokens } from '../../../repositories/health/metrics/connectionRepository';

/** The dates that the source can read, inclusive. */
export interface ReadWindow {
  startDate: LocalDate;
  endDate: LocalDate;
}

export interface TypeUpdate extends Omit<HealthChanges, 'nextToken'> {
  type: HealthDataType;
  /** `upsertedSamples` replace the cached samples of the whole window. */
  isFullRead: boolean;
  nextToken?: string;
}

/** What earlier imports stored. */
interface ImportCache {
  tokens: ChangeTokens;
  energySamples: readonly HealthSample[];
}

/** Reads the buckets of each date whose total differs from that in `cachedSamples`. */
async function addEnergyBuckets(
  source: HealthSource,
  samples: readonly HealthSample[],
  cachedSamples: readonly HealthSample[],
): Promise<HealthSample[]> {
  return Promise.all(
    samples.map(async (sample) => {
      const { startMs, endMs, value } = sample;
      const bucketKcal =
        cachedSamples.find((cached) => cached.startMs === startMs && cached.value === value)
          ?.bucketKcal ??
        packEnergyBuckets(await source.readEnergyBuckets(startMs, endMs), startMs);
      return { ...sample, bucketKcal };
    }),
  );
}

async function readUpdate(
  source: HealthSource,
  type: HealthDataType,
  { tokens, energySamples }: ImportCache,
  { startDate, endDate }: ReadWindow,
): Promise<TypeUpdate> {
  const fullRead = { type, isFullRead: true, deletedIds: [] };
  if (isDailyTotalType(type)) {
    const totals = await source.readDailyTotals(type, startDate, endDate);
    const samples = totals.map((total) => createDailyTotalSample(type, total));
    return {
      ...fullRead,
      upsertedSamples:
        type === 'activeKcal' ? await addEnergyBuckets(source, samples, energySamples) : samples,
    };
  }
  const token = tokens[type];
  const changes = token && (await source.readChanges(type, token));
  if (changes) return { ...changes, type, isFullRead: false };
  // The token comes first, so that a record written during the read is not missed.
  const nextToken = await source.createChangeToken(type);
  const upsertedSamples = await source.readSamples(
    type,
    getDayStartMs(startDate),
    getDayStartMs(addDays(endDate, 1)),
  );
  return { ...fullRead, nextToken, upsertedSamples };
}

/** Reads each of `types`. A failure omits only its own type; a rate limit also omits the rest. */
export async function readUpdates(
  source: HealthSource,
  types: readonly HealthDataType[],
  cache: ImportCache,
  readWindow: ReadWindow,
): Promise<{ updates: TypeUpdate[]; errorCode: string | null }> {
  const updates: TypeUpdate[] = [];
  let errorCode: string | null = null;
  for (const type of types) {
    try {
      updates.push(await readUpdate(source, type, cache, readWindow));
    } catch (error) {
      errorCode = getErrorCode(error);
      if (errorCode === 'health_rate_limited') break;
    }
  }
  return { updates, errorCode };
}
