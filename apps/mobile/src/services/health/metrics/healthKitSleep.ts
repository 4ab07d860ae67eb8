import type {
  HealthSample,
  SleepStage,
  SleepStageInterval,
} from '@tarelka/core/health/metrics/samples';
import { MAX_SLEEP_GAP_MS } from '@tarelka/core/health/scores/sleep';
import { MINUTE_MS } from '@tarelka/core/platform/common/clock';
import { groupBy } from '@tarelka/core/platform/common/collections';
import { getLocalDate } from '@tarelka/core/platform/common/dates';

/** Keys are values of `HKCategoryValueSleepAnalysis`; 0, in bed, names no stage. */
const STAGE_BY_VALUE: Record<number, SleepStage> = {
  1: 'asleep',
  2: 'awake',
  3: 'light',
  4: 'deep',
  5: 'rem',
};

/** HealthKit stores no sessions, only one sample per stage or period in bed. */
export interface SleepInterval {
  id: string;
  sourceId: string;
  value: number;
  startMs: number;
  endMs: number;
}

type TimeRange = Pick<SleepInterval, 'startMs' | 'endMs'>;

function hasOverlap(first: TimeRange, second: TimeRange): boolean {
  return first.startMs < second.endMs && first.endMs > second.startMs;
}

function isSpecificStage({ stage }: SleepStageInterval): boolean {
  return stage !== 'asleep' && stage !== 'awake';
}

/** Covers `range` with stages that do not overlap. Time without a sleep sample is awake. */
function buildStages(intervals: readonly SleepInterval[], range: TimeRange): SleepStageInterval[] {
  const recordedStages = intervals.flatMap(({ value, startMs, endMs }) => {
    const stage = STAGE_BY_VALUE[value];
    return stage && stage !== 'awake' ? [{ stage, startMs, endMs }] : [];
  });
  const specificStages = recordedStages.filter(isSpecificStage);
  const stages: SleepStageInterval[] = [];
  function extendStages(stage: SleepStage, endMs: number): void {
    const startMs = stages.at(-1)?.endMs ?? range.startMs;
    if (endMs > startMs) stages.push({ stage, startMs, endMs });
  }
  for (const recorded of recordedStages) {
    // Some apps write the whole night as unspecified sleep in addition to its stages.
    if (
      recorded.stage === 'asleep' &&
      specificStages.some((specific) => hasOverlap(specific, recorded))
    )
      continue;
    extendStages('awake', recorded.startMs);
    extendStages(recorded.stage, recorded.endMs);
  }
  extendStages('awake', range.endMs);
  return stages;
}

function buildSourceSessions(intervals: readonly SleepInterval[]): HealthSample[] {
  const sessions: (SleepInterval & { parts: SleepInterval[] })[] = [];
  for (const interval of [...intervals].sort((first, second) => first.startMs - second.startMs)) {
    const session = sessions.at(-1);
    if (session && interval.startMs - session.endMs <= MAX_SLEEP_GAP_MS) {
      session.endMs = Math.max(session.endMs, interval.endMs);
      session.parts.push(interval);
    } else {
      sessions.push({ ...interval, parts: [interval] });
    }
  }
  return sessions.map(({ id, startMs, endMs, parts }) => ({
    id,
    type: 'sleep',
    date: getLocalDate(endMs),
    startMs,
    endMs,
    value: (endMs - startMs) / MINUTE_MS,
    stages: buildStages(parts, { startMs, endMs }),
  }));
}

/** Keeps one source per night: one with sleep stages, then the longest. Time in bed is not sleep. */
export function buildSleepSessions(intervals: readonly SleepInterval[]): HealthSample[] {
  const getRank = ({ stages = [] }: HealthSample): number => Number(stages.some(isSpecificStage));
  const candidates = [...groupBy(intervals, ({ sourceId }) => sourceId).values()]
    .flatMap(buildSourceSessions)
    .filter(({ stages }) => stages?.some(({ stage }) => stage !== 'awake'))
    .sort((first, second) => getRank(second) - getRank(first) || second.value - first.value);
  const sessions: HealthSample[] = [];
  for (const candidate of candidates)
    if (!sessions.some((session) => hasOverlap(session, candidate))) sessions.push(candidate);
  return sessions;
}
