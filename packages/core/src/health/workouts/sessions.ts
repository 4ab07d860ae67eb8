import { MINUTE_MS } from '../../platform/common/clock';
import { clampNumber, sumBy } from '../../platform/common/numbers';
import type { HealthSample, SessionMeasurements } from '../metrics/samples';
import { estimateNetKcal, MET_BY_ACTIVITY_TYPE, type Activity } from './activity';
import { areTypesRelated } from './relatedTypes';

const DEFAULT_FEELING = 3;

/** A logged activity or an exercise session from the health source. */
export interface TrainingSession
  extends
    Pick<Activity, 'id' | 'date' | 'type' | 'title' | 'minutes' | 'kcal' | 'feeling'>,
    Partial<Pick<Activity, 'bodyWeightKg' | 'exercises'>> {
  startMs: number;
  endMs: number;
  /** Excludes pauses. Unlike `minutes`, it includes an overlap with another session. */
  activeSeconds: number;
  isImported: boolean;
  /** Typed or from the health source. A duplicate import fills the values that were not typed. */
  measurements?: SessionMeasurements;
}

export interface SessionTotals {
  sessionCount: number;
  minutes: number;
  kcal: number;
}

function convertActivity({
  id,
  date,
  type,
  title,
  start,
  minutes,
  extraSeconds,
  kcal,
  feeling,
  bodyWeightKg,
  exercises,
  distanceMeters,
  averageHeartRate,
}: Activity): TrainingSession {
  const startMs = Date.parse(start);
  return {
    id,
    date,
    type,
    title,
    minutes,
    kcal,
    feeling,
    startMs,
    endMs: startMs + minutes * MINUTE_MS,
    activeSeconds: minutes * 60 + (extraSeconds ?? 0),
    isImported: false,
    bodyWeightKg,
    exercises,
    measurements:
      distanceMeters || averageHeartRate
        ? { distanceMeters, averageHeartRate, maxHeartRate: null }
        : undefined,
  };
}

function computeCoveredMs(sample: HealthSample, sessions: readonly TrainingSession[]): number {
  const overlapping = sessions
    .filter(({ startMs, endMs }) => startMs < sample.endMs && endMs > sample.startMs)
    .sort((first, second) => first.startMs - second.startMs);
  let coveredMs = 0;
  let cursorMs = sample.startMs;
  for (const session of overlapping) {
    const endMs = Math.min(session.endMs, sample.endMs);
    coveredMs += Math.max(0, endMs - Math.max(cursorMs, session.startMs));
    cursorMs = Math.max(cursorMs, endMs);
  }
  return coveredMs;
}

/** Copies missing values from `duplicate` to the session that shares most of its time range. */
function fillMeasurements(duplicate: HealthSample, sessions: readonly TrainingSession[]): void {
  const { measurements, startMs, endMs } = duplicate;
  const session = sessions.find(
    (candidate) =>
      computeCoveredMs(duplicate, [candidate]) * 2 >
      Math.max(endMs - startMs, candidate.endMs - candidate.startMs),
  );
  if (!session || !measurements) return;
  session.measurements = {
    distanceMeters: session.measurements?.distanceMeters ?? measurements.distanceMeters,
    averageHeartRate: session.measurements?.averageHeartRate ?? measurements.averageHeartRate,
    maxHeartRate: session.measurements?.maxHeartRate ?? measurements.maxHeartRate,
  };
}

/**
 * Combines logged and imported sessions, newest first, so that an overlap counts once. Logged
 * sessions take precedence, then longer imports. An import that is at least half covered by
 * sessions of a related type is a duplicate; otherwise only its uncovered minutes count.
 */
export function mergeSessions(
  activities: readonly Activity[],
  exerciseSamples: readonly HealthSample[],
): TrainingSession[] {
  const sessions = activities.map(convertActivity);
  for (const sample of [...exerciseSamples].sort((first, second) => second.value - first.value)) {
    const { id, date, startMs, endMs, value, measurements, activityType = 'other' } = sample;
    const relatedSessions = sessions.filter(
      (session) =>
        session.startMs < endMs &&
        session.endMs > startMs &&
        areTypesRelated(session.type, activityType),
    );
    const coveredMs = computeCoveredMs(sample, relatedSessions);
    if (coveredMs * 2 >= endMs - startMs) {
      fillMeasurements(sample, relatedSessions);
      continue;
    }
    const minutes = (value * (endMs - startMs - coveredMs)) / (endMs - startMs);
    sessions.push({
      id,
      date,
      startMs,
      endMs,
      minutes,
      type: activityType,
      title: null,
      kcal: null,
      feeling: null,
      activeSeconds: value * 60,
      isImported: true,
      measurements,
    });
  }
  return sessions.sort((first, second) => second.startMs - first.startMs);
}

/** Minutes times intensity, where intensity is `MET × (1.6 − 0.2 × feeling)` limited to 1-10. */
export function computeSessionLoad({ type, minutes, feeling }: TrainingSession): number {
  const feelingFactor = (8 - (feeling ?? DEFAULT_FEELING)) / 5;
  return minutes * clampNumber(MET_BY_ACTIVITY_TYPE[type] * feelingFactor, 1, 10);
}

/** `weightKg` applies to a session without `bodyWeightKg`. */
export function getSessionKcal(
  { type, minutes, kcal, bodyWeightKg }: TrainingSession,
  weightKg: number,
): number {
  return kcal ?? estimateNetKcal(type, minutes, bodyWeightKg ?? weightKg);
}

export function sumSessions(sessions: readonly TrainingSession[], weightKg: number): SessionTotals {
  return {
    sessionCount: sessions.length,
    minutes: sumBy(sessions, (session) => session.minutes),
    kcal: sumBy(sessions, (session) => getSessionKcal(session, weightKg)),
  };
}
