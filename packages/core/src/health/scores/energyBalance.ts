import { sumBy } from '../../platform/common/numbers';
import type { HealthDay } from '../metrics/healthDays';
import { getSessionKcal } from '../workouts/sessions';

/** The sedentary activity factor, 1.2, minus rest. */
const NON_EXERCISE_ACTIVITY_FACTOR = 0.2;

export interface BodyEnergy {
  bmr: number;
  weightKg: number;
}

/** `balanceKcal` is intake minus resting, activity and everyday energy, and alone is rounded. */
export interface EnergyBalance {
  balanceKcal: number;
  intakeKcal: number;
  restingKcal: number;
  /** `deviceKcal` plus the energy of sessions that the device did not record. */
  activityKcal: number;
  deviceKcal: number;
  /** 0 when the device reports active calories, which include everyday movement. */
  everydayKcal: number;
}

function computeActivityKcal(day: HealthDay, weightKg: number): number {
  const deviceKcal = day.activeKcal ?? 0;
  const unrecordedKcal = sumBy([...day.sessions.entries()], ([index, session]) =>
    Math.max(0, getSessionKcal(session, weightKg) - (day.sessionDeviceKcal?.[index] ?? 0)),
  );
  // A daily total does not show whether it includes the sessions.
  return day.sessionDeviceKcal ? deviceKcal + unrecordedKcal : Math.max(deviceKcal, unrecordedKcal);
}

export function computeEnergyBalance(
  day: HealthDay | undefined,
  intakeKcal: number,
  { bmr, weightKg }: BodyEnergy,
): EnergyBalance {
  const deviceKcal = day?.activeKcal ?? 0;
  const activityKcal = day ? computeActivityKcal(day, weightKg) : 0;
  const everydayKcal = deviceKcal > 0 ? 0 : NON_EXERCISE_ACTIVITY_FACTOR * bmr;
  return {
    balanceKcal: Math.round(intakeKcal - bmr - activityKcal - everydayKcal),
    intakeKcal,
    restingKcal: bmr,
    activityKcal,
    deviceKcal,
    everydayKcal,
  };
}
