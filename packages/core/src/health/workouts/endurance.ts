import type { UnitSystem } from '../../account/profile/profile';
import { sumBy } from '../../platform/common/numbers';
import type { ActivityType } from './activity';
import type { TrainingSession } from './sessions';

const SPORTS = ['running', 'walking', 'cycling', 'swimming', 'other'] as const;
export type Sport = (typeof SPORTS)[number];

/** The activity types that have a distance. */
export const SPORT_BY_ACTIVITY_TYPE: Partial<Record<ActivityType, Sport>> = {
  walking: 'walking',
  briskWalking: 'walking',
  jogging: 'running',
  running: 'running',
  cycling: 'cycling',
  swimming: 'swimming',
  cardio: 'other',
  other: 'other',
};

export const METERS_PER_UNIT = { km: 1000, mi: 1609.344, m: 1, yd: 0.9144 };
type DistanceUnit = keyof typeof METERS_PER_UNIT;

/** A higher average speed is most likely a typing or GPS error. */
const MAX_METERS_PER_SECOND: Record<Sport, number> = {
  walking: 4.5,
  running: 8,
  cycling: 20,
  swimming: 2.2,
  other: 30,
};

export interface DistanceEffort {
  sport: Sport;
  distanceMeters: number;
  seconds: number;
}

export function getDistanceUnit(sport: Sport, unitSystem: UnitSystem): DistanceUnit {
  if (sport === 'swimming') return unitSystem === 'metric' ? 'm' : 'yd';
  return unitSystem === 'metric' ? 'km' : 'mi';
}

export function convertDistanceFromMeters(
  meters: number,
  sport: Sport,
  unitSystem: UnitSystem,
): number {
  return meters / METERS_PER_UNIT[getDistanceUnit(sport, unitSystem)];
}

/** Seconds per distance unit on foot, seconds per 100 units in water, and otherwise units per hour. */
export function computePace(
  { sport, distanceMeters, seconds }: DistanceEffort,
  unitSystem: UnitSystem,
): { kind: 'perUnit' | 'perHundred' | 'speed'; value: number } {
  const distance = convertDistanceFromMeters(distanceMeters, sport, unitSystem);
  if (sport === 'swimming')
    return { kind: 'perHundred', value: Math.round((100 * seconds) / distance) };
  if (sport === 'running' || sport === 'walking')
    return { kind: 'perUnit', value: Math.round(seconds / distance) };
  return { kind: 'speed', value: (distance * 3600) / seconds };
}

export function isSpeedPlausible({ sport, distanceMeters, seconds }: DistanceEffort): boolean {
  return distanceMeters <= seconds * MAX_METERS_PER_SECOND[sport];
}

export function getSessionEffort({
  type,
  measurements,
  activeSeconds,
}: TrainingSession): DistanceEffort | null {
  const sport = SPORT_BY_ACTIVITY_TYPE[type];
  const distanceMeters = measurements?.distanceMeters;
  return sport && distanceMeters ? { sport, distanceMeters, seconds: activeSeconds } : null;
}

/** Sessions without a distance are left out, so that they do not slow the average pace. */
export function sumEffortsBySport(sessions: readonly TrainingSession[]): DistanceEffort[] {
  const efforts = sessions.flatMap((session) => getSessionEffort(session) ?? []);
  return SPORTS.map((sport) => {
    const sportEfforts = efforts.filter((effort) => effort.sport === sport);
    return {
      sport,
      distanceMeters: sumBy(sportEfforts, (effort) => effort.distanceMeters),
      seconds: sumBy(sportEfforts, (effort) => effort.seconds),
    };
  }).filter(({ distanceMeters }) => distanceMeters > 0);
}
